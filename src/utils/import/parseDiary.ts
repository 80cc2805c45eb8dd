import type { Clock } from '../date/types';
import { processInBatches } from '../task/processInBatches';
import type { TaskOptions } from '../task/task';
import { type CellResult, cleanText, memoizeParser, quoteCell, splitList, toKeyword } from './cellText';
import { isDateHeader } from './columnRoles';
import { createTimeReader, type RowTime } from './createTimeReader';
import { createImportIdFactory } from './importIds';
import { assertCountWithinLimit, ImportRefusedError, MAX_IMPORT_ENTRIES } from './importLimits';
import { inferDateOrder } from './inferDateOrder';
import { resolveColumns } from './resolveColumns';
import { type DoseCandidate, selectDailyDoses } from './selectDailyDoses';
import type { ImportMapping, ImportRow, ImportTable, ParsedDiary, ParsedEntry, SkippedRow } from './types';
import { createNameReader, readDoseMg, readOrganId } from './valueReaders';

/** The rows below a different header would otherwise be read under the wrong column names. */
function assertNoNewHeader({ cells, lineNumber }: ImportRow, headers: readonly string[]): void {
  if (cells.some(isDateHeader) && cells.some((cell, index) => toKeyword(cell) !== toKeyword(headers[index] ?? ''))) {
    throw new ImportRefusedError(
      `Line ${lineNumber} starts a table with different columns. Save each table as its own file.`,
    );
  }
}

/** Reads every row of `table` into records or a reason. Throws ImportRefusedError where the user must act first. */
export async function parseDiary(
  { headers, rows }: ImportTable,
  mapping: ImportMapping,
  clock: Clock,
  task: TaskOptions = {},
): Promise<ParsedDiary> {
  const { getText, listRatings, listDoseCells } = resolveColumns(headers, mapping);
  const dateOrder = mapping.dateOrder ?? inferDateOrder(rows, mapping.columnRoles.indexOf('date'));
  const readTime = createTimeReader(dateOrder ?? 'day-first', clock);
  const readSymptomName = createNameReader('symptoms');
  const readTriggerName = createNameReader('triggers');
  const readOrgans = memoizeParser(cell => splitList(cell).map(readOrganId));
  const readTriggers = memoizeParser(cell => splitList(cell).map(readTriggerName));
  const isOtherCategory = memoizeParser(
    cell => mapping.columnRoles.includes('category') && !/^symptoms?\.?$/.test(toKeyword(cell)),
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
    const ratings = listRatings(row);
    if (ratings.length === 0) return false;
    const organIds = takeValues(row, readOrgans(getText(row, 'organs')));
    const triggerNames = takeValues(row, readTriggers(getText(row, 'triggers')));
    let notes = cleanText(getText(row, 'notes'));
    for (const rating of ratings) {
      const symptomName = takeValue(row, readSymptomName(rating.name));
      if (symptomName === undefined) continue;
      const severity = takeValue(row, rating.severity, symptomName);
      if (severity === undefined) continue;
      const id = createEntryId(time.localDate, sourceTime, symptomName);
      entries.push({ id, lineNumber: row.lineNumber, time, symptomName, severity, organIds, triggerNames, notes });
      notes = '';
    }
    return true;
  }

  /** Returns whether `row` has any dose, valid or not. */
  function readDoses(row: ImportRow, { time }: RowTime): boolean {
    const doseCells = listDoseCells(row);
    for (const { drug, cell } of doseCells) {
      const doseMg = takeValue(row, readDoseMg(cell));
      if (doseMg !== undefined) doseCandidates.push({ lineNumber: row.lineNumber, time, drug, doseMg });
    }
    return doseCells.length > 0;
  }

  function readRow(row: ImportRow): void {
    const timeResult = readTime(getText(row, 'date'), getText(row, 'time'));
    if (timeResult.error) assertNoNewHeader(row, headers);
    if (row.cells.length > headers.length && row.cells.slice(headers.length).join('').trim()) {
      return reportSkipped(row, 'The row has more values than there are column names.');
    }
    const category = getText(row, 'category');
    if (isOtherCategory(category)) return reportSkipped(row, `The category ${quoteCell(category)} is not a symptom.`);
    const rowTime = takeValue(row, timeResult);
    if (!rowTime) return;
    const hasDose = readDoses(row, rowTime);
    if (readEntries(row, rowTime)) return;
    if (!hasDose) return reportSkipped(row, 'The row has no symptom rating.');
    const hasText = (getText(row, 'notes') + getText(row, 'triggers')).trim() !== '';
    if (hasText) reportSkipped(row, 'The row has no symptom rating to keep its note or tags with.');
  }

  await processInBatches(rows, task, batch => {
    batch.forEach(readRow);
    assertCountWithinLimit(entries.length + skippedRows.length, MAX_IMPORT_ENTRIES, 'ratings');
  });
  return { entries, doses: selectDailyDoses(doseCandidates, skippedRows, clock), skippedRows, dateOrder };
}
