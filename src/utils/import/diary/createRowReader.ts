import type { Clock } from '../../date/types';
import type { OrganId } from '../../logging/entry/organs';
import { type CellResult, cleanText, isBlankCell, memoizeParser, splitList, toKeyword } from '../cellText';
import { createTimeReader, type RowTime } from '../date/createTimeReader';
import { ImportRefusedError, MAX_IMPORT_COLUMNS, MAX_IMPORT_LIST_LENGTH } from '../importLimits';
import { isDateHeader } from '../mapping/headerNames';
import type { ImportMapping } from '../mapping/types';
import type { ImportRow } from '../table/types';
import { createRowClassifier } from './createRowClassifier';
import type { TableColumns } from './resolveColumns';
import type { TableSurvey } from './surveyTable';
import { createNameReader, readOrganId, readSleepQuality } from './valueReaders';

/** Bearable appends the rating's word to the name: `Cough (Moderate)`. */
const BEARABLE_RATING_WORD = /\((?:none|mild|moderate|severe|unbearable)\)\W{0,9}$/i;

/** What one row holds, whether its table has a row per entry or a row per day. */
export interface RowContent {
  /** Null if the whole row is left out. */
  rowTime: RowTime | null;
  /** `name` is the first spelling in the file. */
  ratings: { name: string; severity: number }[];
  /** `isIntake` marks one of a day's amounts that add up, as opposed to its total. */
  doseCells: { name: string; cell: string; isIntake: boolean }[];
  sleepQuality: number | null;
  organIds: OrganId[];
  triggerNames: string[];
  notes: string;
  /** The user-facing reason for the row, or for each of its values, that is left out. */
  errors: string[];
}

function takeValue<Value>(content: RowContent, result: CellResult<Value>): Value | undefined {
  if (result.error) content.errors.push(result.error);
  return result.value;
}

function createListReader<Value>(
  readItem: (text: string) => CellResult<Value>,
): (content: RowContent, cell: string) => Value[] {
  const readItems = memoizeParser((cell): CellResult<Value>[] => {
    const items = splitList(cell, MAX_IMPORT_LIST_LENGTH + 1);
    return items.length > MAX_IMPORT_LIST_LENGTH
      ? [{ error: `The row lists more than ${MAX_IMPORT_LIST_LENGTH} tags or organs, so its entries go without them.` }]
      : items.map(readItem);
  });
  return (content, cell) =>
    isBlankCell(cell) ? [] : [...new Set(readItems(cell).flatMap(result => takeValue(content, result) ?? []))];
}

/** Returns a reader that gives equal results each time that it reads a row. */
export function createRowReader(
  headers: readonly string[],
  mapping: ImportMapping,
  { getText, readRowSeverity, ratingColumns, doseColumns }: TableColumns,
  survey: TableSurvey,
  clock: Clock,
): (row: ImportRow) => RowContent {
  const readTime = createTimeReader(mapping.dateOrder ?? survey.dateInference?.order ?? 'day-first', clock);
  const classifyRow = createRowClassifier(mapping, survey);
  const readSymptomName = createNameReader('symptoms');
  const readOrgans = createListReader(memoizeParser(readOrganId));
  const readTriggers = createListReader(createNameReader('triggers'));
  const isDateName = memoizeParser(isDateHeader);

  /** The rows below a different header would otherwise be read under the wrong column names. */
  function assertNoNewHeader({ cells, lineNumber }: ImportRow): void {
    const isHeader = cells.slice(0, MAX_IMPORT_COLUMNS).some(isDateName);
    if (isHeader && cells.some((cell, index) => toKeyword(cell) !== toKeyword(headers[index] ?? ''))) {
      throw new ImportRefusedError(
        `Line ${lineNumber} starts a table with different columns. Save each table as its own file.`,
      );
    }
  }

  function addRating(content: RowContent, nameCell: string, severity: CellResult<number>): void {
    const name = takeValue(content, readSymptomName(nameCell));
    if (name === undefined) return;
    if (severity.value === undefined) content.errors.push(`${name}: ${severity.error}`);
    else content.ratings.push({ name, severity: severity.value });
  }

  function readColumns(content: RowContent, row: ImportRow): void {
    for (const { name, index, readCell } of ratingColumns) {
      const cell = row.cells[index];
      const severity = cell ? readCell(cell) : undefined;
      if (cell && severity && !(severity.error && isBlankCell(cell))) addRating(content, name, severity);
    }
    for (const { header, index } of doseColumns) {
      const cell = row.cells[index] ?? '';
      if (!isBlankCell(cell)) content.doseCells.push({ name: header, cell, isIntake: false });
    }
    const sleepCell = getText(row, 'sleep');
    if (!isBlankCell(sleepCell)) content.sleepQuality = takeValue(content, readSleepQuality(sleepCell)) ?? null;
  }

  function readDetails(content: RowContent, row: ImportRow): void {
    if (content.ratings.length > 0) {
      content.organIds = readOrgans(content, getText(row, 'organs'));
      content.triggerNames = readTriggers(content, getText(row, 'triggers'));
      content.notes = cleanText(getText(row, 'notes'));
    } else if (content.errors.length > 0) {
      return;
    } else if (content.doseCells.length === 0 && content.sleepQuality === null) {
      content.errors.push('The row has no symptom rating.');
    } else if ((getText(row, 'notes') + getText(row, 'triggers')).trim()) {
      content.errors.push('The row has no symptom rating to keep its note or tags with.');
    }
  }

  return row => {
    const timeResult = readTime(getText(row, 'date'), getText(row, 'time'));
    if (timeResult.error) assertNoNewHeader(row);
    const content: RowContent = {
      rowTime: timeResult.value ?? null,
      ratings: [],
      doseCells: [],
      sleepQuality: null,
      organIds: [],
      triggerNames: [],
      notes: '',
      errors: [],
    };
    if (row.cells.length > headers.length && row.cells.slice(headers.length).join('').trim()) {
      return { ...content, rowTime: null, errors: ['The row has more values than there are column names.'] };
    }
    const name = getText(row, 'symptom');
    const cell = getText(row, 'severity');
    const rowClass = name.trim() || cell.trim() ? classifyRow(getText(row, 'category'), name) : undefined;
    if (typeof rowClass === 'object') content.errors.push(rowClass.reason);
    else takeValue(content, timeResult);
    if (!content.rowTime) return content;

    readColumns(content, row);
    if (rowClass === 'symptom') {
      const symptomName = mapping.layout === 'bearable' ? name.trimEnd().replace(BEARABLE_RATING_WORD, '') : name;
      addRating(content, symptomName, readRowSeverity(cell));
    } else if (rowClass === 'sleep') {
      content.sleepQuality = takeValue(content, readSleepQuality(cell)) ?? null;
    } else if (rowClass === 'dose') {
      content.doseCells.push({ name, cell, isIntake: true });
    }
    readDetails(content, row);
    return content;
  };
}
