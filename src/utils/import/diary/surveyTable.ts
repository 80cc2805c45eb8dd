import type { LocalDate } from '../../date/types';
import type { TaskOptions } from '../../task/task';
import { normalizeName } from '../../text/names';
import { MAX_KEYWORD_LENGTH, memoizeParser, toKeyword } from '../cellText';
import { createDateOrderSurvey, type DateOrderInference } from '../date/createDateOrderSurvey';
import { hasDateFormat } from '../date/parseDateCell';
import { assertCountWithinLimit, MAX_IMPORT_NAMES } from '../importLimits';
import type { SymptomFinder } from '../mapping/createSymptomFinder';
import { isSymptomWord } from '../mapping/findNameValueColumns';
import { parseSteroidName } from '../mapping/parseSteroidName';
import type { ImportMapping } from '../mapping/types';
import type { ImportTable } from '../table/types';
import type { TableColumns } from './resolveColumns';

/** The rows of one category or, in a table without categories, of one name. */
export interface RowGroup {
  /** The key in `ImportMapping.symptomGroups`. */
  key: string;
  label: string;
  hasKnownSymptom: boolean;
  /** Whether only the user can tell if these rows are symptoms. */
  isUncertain: boolean;
}

/** What must be known of all rows before any can be read. */
export interface TableSurvey {
  dateInference: DateOrderInference | null;
  /** Null if the layout or the header of the names says which rows are symptoms. */
  rowGroups: RowGroup[] | null;
}

export async function surveyTable(
  table: ImportTable,
  { layout, columnRoles }: ImportMapping,
  { getText }: TableColumns,
  context: { today: LocalDate; findSymptom: SymptomFinder },
  task: TaskOptions,
): Promise<TableSurvey> {
  const hasCategories = columnRoles.includes('category');
  const nameHeader = table.headers[columnRoles.indexOf('symptom')];
  const isKnownApp = layout === 'bearable' || layout === 'visible';
  const hasGroups = nameHeader !== undefined && (hasCategories ? !isKnownApp : !isSymptomWord(nameHeader));

  const dateSurvey = createDateOrderSurvey(context.today);
  const groupsByKey = new Map<string, RowGroup>();
  const getKey = memoizeParser(toKeyword);
  const isDate = memoizeParser(hasDateFormat);
  const classifyName = memoizeParser(name => {
    if (!name.trim() || parseSteroidName(name)) return 'other';
    return context.findSymptom(toKeyword(name)) ? 'known' : 'unknown';
  });

  await table.forEachRow(task, row => {
    const dateCell = getText(row, 'date');
    dateSurvey.addCell(dateCell, row.lineNumber);
    const nameClass = hasGroups ? classifyName(getText(row, 'symptom')) : 'other';
    if (nameClass === 'other') return;
    const cell = getText(row, hasCategories ? 'category' : 'symptom');
    const key = getKey(cell);
    let group = groupsByKey.get(key);
    if (!group) {
      // A repeated header or a row of totals is no group.
      if (!isDate(dateCell)) return;
      const label = normalizeName(cell.slice(0, MAX_KEYWORD_LENGTH)) || 'No category';
      groupsByKey.set(key, (group = { key, label, hasKnownSymptom: false, isUncertain: false }));
      assertCountWithinLimit(groupsByKey.size, MAX_IMPORT_NAMES, 'different names', 'Check the columns below.');
    }
    group.hasKnownSymptom ||= nameClass === 'known';
    group.isUncertain ||= nameClass === 'unknown';
  });

  let rowGroups = [...groupsByKey.values()];
  // A file that calls some rows symptoms has said that the others are not.
  if (hasCategories && rowGroups.some(({ key }) => isSymptomWord(key))) {
    rowGroups = rowGroups.map(group => ({ ...group, hasKnownSymptom: isSymptomWord(group.key), isUncertain: false }));
  }
  return { dateInference: dateSurvey.inferOrder(), rowGroups: hasGroups ? rowGroups : null };
}

/** Returns the keys of the `rowGroups` that are read as symptoms: the user's choice, or else those that Firn knows. */
export function listSymptomGroupKeys(rowGroups: readonly RowGroup[], { symptomGroups }: ImportMapping): string[] {
  return rowGroups.filter(group => symptomGroups.get(group.key) ?? group.hasKnownSymptom).map(({ key }) => key);
}

/** Returns `mapping` with the answer that, of `rowGroups`, exactly those with one of `keys` are symptoms. */
export function selectSymptomGroups(
  mapping: ImportMapping,
  rowGroups: readonly RowGroup[],
  keys: readonly string[],
): ImportMapping {
  const answers = rowGroups.map(({ key }) => [key, keys.includes(key)] as const);
  return { ...mapping, symptomGroups: new Map([...mapping.symptomGroups, ...answers]) };
}
