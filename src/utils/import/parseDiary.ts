import type { Clock } from '../date/types';
import { processInBatches } from '../task/processInBatches';
import type { TaskOptions } from '../task/task';
import { compareByName } from '../text/names';
import { cleanText, memoizeParser, quoteCell, splitList, toKeyword, type CellResult } from './cellText';
import { getColumnDrug, getColumnSymptomName, type ColumnRole } from './columnRoles';
import { createImportIdFactory } from './createImportIdFactory';
import { createTimeReader, type RowTime } from './createTimeReader';
import { assertCountWithinLimit, ImportRefusedError, MAX_IMPORT_ENTRIES } from './importLimits';
import { inferDateOrder } from './inferDateOrder';
import { selectDailyDoses, type DoseCandidate } from './selectDailyDoses';
import type { ImportMapping, ImportRow, ImportTable, ParsedDiary, ParsedEntry, SkippedRow } from './types';
import { createNameReader, readDoseMg, readOrganId, readSeverity } from './valueReaders';

/** Bearable appends the rating's word to the name: `Cough (Moderate)`. */
const BEARABLE_RATING_WORD = /\((?:none|mild|moderate|severe|unbearable)\)\W*$/i;

function assertUsableRoles(roles: readonly ColumnRole[]): void {
  if (!roles.includes('date')) throw new ImportRefusedError('Choose the column that holds the date.');
  if (roles.includes('symptom') !== roles.includes('severity')) {
    throw new ImportRefusedError(
      `Choose the column that holds the ${roles.includes('symptom') ? 'severity' : 'symptom name'}.`,
    );
  }
  if (!roles.some(role => role === 'symptom' || role === 'rating' || role === 'dose')) {
    throw new ImportRefusedError('Choose the columns that hold symptoms or steroid doses.');
  }
}

/** Reads every row of `table` into records or a reason. Throws ImportRefusedError where the user must correct `mapping`. */
export async function parseDiary(
  { headers, rows }: ImportTable,
  mapping: ImportMapping,
  clock: Clock,
  task: TaskOptions = {},
): Promise<ParsedDiary> {
  const { columnRoles, layout, scale } = mapping;
  assertUsableRoles(columnRoles);

  const listColumns = (role: ColumnRole): { header: string; index: number }[] =>
    headers.map((header, index) => ({ header, index })).filter(({ index }) => columnRoles[index] === role);
  function createCellGetter(role: ColumnRole): (row: ImportRow) => string {
    const indexes = listColumns(role).map(column => column.index);
    const [firstIndex] = indexes;
    if (firstIndex === undefined) return () => '';
    return indexes.length === 1
      ? row => row.cells[firstIndex] ?? ''
      : row =>
          indexes
            .map(index => row.cells[index])
            .filter(Boolean)
            .join('\n');
  }
  const getDate = createCellGetter('date');
  const getTime = createCellGetter('time');
  const getCategory = createCellGetter('category');
  const getSymptom = createCellGetter('symptom');
  const getSeverity = createCellGetter('severity');
  const getOrgans = createCellGetter('organs');
  const getTriggers = createCellGetter('triggers');
  const getNotes = createCellGetter('notes');
  // Sorted, so that the order of the columns does not decide which entry holds the day's note.
  const ratingColumns = listColumns('rating')
    .map(({ header, index }) => ({ name: getColumnSymptomName(header), index }))
    .sort(compareByName);
  const doseColumns = listColumns('dose').map(({ header, index }) => ({ drug: getColumnDrug(header).drug, index }));

  const readTime = createTimeReader(mapping.dateOrder ?? inferDateOrder(rows, columnRoles.indexOf('date')), clock);
  const readRating = memoizeParser(cell => readSeverity(cell, scale));
  const readSymptomName = createNameReader('symptoms');
  const readTriggerName = createNameReader('triggers');
  const readOrgans = memoizeParser(cell => splitList(cell).map(readOrganId));
  const readTriggers = memoizeParser(cell => splitList(cell).map(readTriggerName));
  const isOtherCategory = memoizeParser(
    cell => columnRoles.includes('category') && !/^symptoms?\.?$/.test(toKeyword(cell)),
  );
  const createEntryId = createImportIdFactory('entry');

  const entries: ParsedEntry[] = [];
  const doseCandidates: DoseCandidate[] = [];
  const skippedRows: SkippedRow[] = [];

  function reportSkipped({ lineNumber }: ImportRow, reason: string): void {
    skippedRows.push({ lineNumber, reason });
  }

  function takeValue<Value>(row: ImportRow, { value, error }: CellResult<Value>, subject?: string): Value | undefined {
    if (error) reportSkipped(row, subject ? `${subject}: ${error}` : error);
    return value;
  }

  function takeValues<Value>(row: ImportRow, results: CellResult<Value>[]): Value[] {
    return results.length === 0 ? [] : [...new Set(results.flatMap(result => takeValue(row, result) ?? []))];
  }

  /** Returns whether `row` has any rating, valid or not. */
  function readEntries(row: ImportRow, { time, sourceTime }: RowTime): boolean {
    const ratings = ratingColumns
      .map(({ name, index }) => ({ name, cell: row.cells[index] ?? '' }))
      .filter(({ cell }) => cell.trim());
    const name = layout === 'bearable' ? getSymptom(row).replace(BEARABLE_RATING_WORD, '') : getSymptom(row);
    if (name.trim() || getSeverity(row).trim()) ratings.push({ name, cell: getSeverity(row) });
    if (ratings.length === 0) return false;

    const organIds = takeValues(row, readOrgans(getOrgans(row)));
    const triggerNames = takeValues(row, readTriggers(getTriggers(row)));
    let notes = cleanText(getNotes(row));
    for (const rating of ratings) {
      const symptomName = takeValue(row, readSymptomName(rating.name));
      if (symptomName === undefined) continue;
      const severity = takeValue(row, readRating(rating.cell), symptomName);
      if (severity === undefined) continue;
      const id = createEntryId(time.localDate, sourceTime, symptomName);
      entries.push({ id, lineNumber: row.lineNumber, time, symptomName, severity, organIds, triggerNames, notes });
      notes = '';
    }
    return true;
  }

  /** Returns whether `row` has any dose, valid or not. */
  function readDoses(row: ImportRow, { time }: RowTime): boolean {
    const filledColumns = doseColumns.filter(({ index }) => row.cells[index]?.trim());
    for (const { drug, index } of filledColumns) {
      const doseMg = takeValue(row, readDoseMg(row.cells[index] ?? ''));
      if (doseMg !== undefined) doseCandidates.push({ lineNumber: row.lineNumber, time, drug, doseMg });
    }
    return filledColumns.length > 0;
  }

  function readRow(row: ImportRow): void {
    if (row.cells.length > headers.length && row.cells.slice(headers.length).join('').trim()) {
      return reportSkipped(row, 'The row has more values than there are column names.');
    }
    if (isOtherCategory(getCategory(row)))
      return reportSkipped(row, `The category ${quoteCell(getCategory(row))} is not a symptom.`);
    const rowTime = takeValue(row, readTime(getDate(row), getTime(row)));
    if (!rowTime) return;
    const hasDose = readDoses(row, rowTime);
    if (readEntries(row, rowTime)) return;
    if (!hasDose) reportSkipped(row, 'The row has no symptom rating.');
    else if ((getNotes(row) + getTriggers(row)).trim())
      reportSkipped(row, 'The row has no symptom rating to keep its note or tags with.');
  }

  await processInBatches(rows, task, batch => {
    batch.forEach(readRow);
    assertCountWithinLimit(entries.length + skippedRows.length, MAX_IMPORT_ENTRIES, 'ratings');
  });
  return { entries, doses: selectDailyDoses(doseCandidates, skippedRows), skippedRows };
}
