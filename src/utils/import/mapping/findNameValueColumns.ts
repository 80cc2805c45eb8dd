import { validateCatalogName } from '../../record/catalogNames';
import { toKeyword } from '../cellText';
import type { SymptomFinder } from './createSymptomFinder';
import { CATEGORY_HEADER_PATTERN, getHeaderName, HEADER_NAMES, ITEM_HEADER_PATTERN } from './headerNames';
import { type ColumnProfile, isTypical } from './profileColumn';
import type { NameValueColumns } from './types';

/** Bounds the search in a table of hundreds of text columns. */
const MAX_TEXT_COLUMN_COUNT = 6;

type RowSamples = readonly (readonly string[])[];

export interface NameValueLayout {
  columns: NameValueColumns;
  categoryIndex: number | undefined;
  /** False if the values could as well be the ratings of the symptom that their header names. */
  isCertain: boolean;
}

/** Returns the column whose header comes first in `names`. */
export function findNamedColumn(
  columns: readonly ColumnProfile[],
  names: readonly string[],
): ColumnProfile | undefined {
  return names.map(name => columns.find(column => column.name === name)).find(Boolean);
}

export function isSymptomWord(text: string): boolean {
  return HEADER_NAMES.symptom.includes(getHeaderName(text));
}

function countDistinctCells({ samples }: ColumnProfile): number {
  return new Set(samples.map(toKeyword)).size;
}

/** Returns whether each name has one value in `column`, and some names share theirs. */
function isGroupingOf(column: ColumnProfile, nameColumn: ColumnProfile, rows: RowSamples): boolean {
  const categoriesByName = new Map(rows.map(cells => [cells[nameColumn.index], cells[column.index]]));
  const categoryCount = new Set(categoriesByName.values()).size;
  return (
    categoryCount > 1 &&
    categoryCount < categoriesByName.size &&
    rows.every(cells => cells[column.index] && categoriesByName.get(cells[nameColumn.index]) === cells[column.index])
  );
}

/** Finds, among `columns` without another role, those of a table that has one row per name and value. */
export function findNameValueColumns(
  columns: readonly ColumnProfile[],
  rows: RowSamples,
  findSymptom: SymptomFinder,
): NameValueLayout | null {
  const symptomColumn = findNamedColumn(columns, HEADER_NAMES.symptom);
  const severityColumn = findNamedColumn(columns, HEADER_NAMES.severity);
  const unknownColumns = columns.filter(({ subject }) => subject === 'unknown');
  const ratingColumns = unknownColumns.filter(({ content }) => content === 'rating');
  const valueColumn = severityColumn ?? ratingColumns[0] ?? unknownColumns.find(({ content }) => content === 'number');
  const hasColumnPerSymptom = columns.some(
    column => column !== valueColumn && column.subject === 'symptom' && column.content === 'rating',
  );
  if (!valueColumn || (hasColumnPerSymptom && !(symptomColumn && severityColumn))) return null;

  const textColumns = columns
    .filter(column => column.content === 'text' && column !== valueColumn && !/^units?$/.test(column.name))
    .filter(({ index }) => rows.filter(cells => cells[index]).length * 4 > rows.length * 3)
    .slice(0, MAX_TEXT_COLUMN_COUNT)
    .filter(({ samples }) => isTypical(samples, cell => !validateCatalogName(cell)))
    .sort((left, right) => countDistinctCells(right) - countDistinctCells(left));
  const hasSymptomNames = ({ samples }: ColumnProfile): boolean =>
    samples.filter(findSymptom).length * 4 >= samples.length;
  const detectedNameColumn =
    symptomColumn ??
    textColumns.find(({ name }) => ITEM_HEADER_PATTERN.test(name)) ??
    textColumns.find(hasSymptomNames);
  const nameColumn =
    detectedNameColumn ?? textColumns.find(({ name }) => !CATEGORY_HEADER_PATTERN.test(name)) ?? textColumns[0];
  if (!nameColumn) return null;

  const otherColumns = textColumns.filter(column => column !== nameColumn);
  // Under the header Symptom every row is one, whatever its category.
  const groupingColumns = symptomColumn ? [] : otherColumns;
  const categoryColumn =
    otherColumns.find(({ samples }) => samples.some(isSymptomWord)) ??
    groupingColumns.find(({ name }) => CATEGORY_HEADER_PATTERN.test(name)) ??
    groupingColumns.find(column => isGroupingOf(column, nameColumn, rows));
  // The plural often heads free text.
  const hasDetectedNames =
    detectedNameColumn !== undefined && (nameColumn.name !== 'symptoms' || hasSymptomNames(nameColumn));
  const otherRatingIndexes = ratingColumns.filter(column => column !== valueColumn).map(({ index }) => index);
  if (otherRatingIndexes.length > 0 && !hasDetectedNames && !(symptomColumn && severityColumn)) return null;
  return {
    columns: { nameIndex: nameColumn.index, valueIndex: valueColumn.index, otherRatingIndexes },
    categoryIndex: categoryColumn?.index,
    isCertain: Boolean(
      otherRatingIndexes.length > 0 ? symptomColumn && severityColumn : hasDetectedNames || severityColumn,
    ),
  };
}
