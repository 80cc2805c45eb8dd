import { groupBy } from '../collection/groupBy';
import { compareByName } from '../text/names';
import { type CellResult, memoizeParser } from './cellText';
import { type ColumnRole, getColumnDrug, getColumnSymptomName } from './columnRoles';
import { getHeaderScale, getSharedScale } from './headerScales';
import { ImportRefusedError } from './importLimits';
import type { ImportMapping, ImportRow } from './types';
import { readSeverity } from './valueReaders';

/** Bearable appends the rating's word to the name: `Cough (Moderate)`. */
const BEARABLE_RATING_WORD = /\((?:none|mild|moderate|severe|unbearable)\)\W*$/i;

interface Rating {
  name: string;
  severity: CellResult<number>;
}

interface TableColumns {
  /** Returns the cells of `row` that have `role`, joined by line breaks. */
  getText(row: ImportRow, role: ColumnRole): string;
  listRatings(row: ImportRow): Rating[];
  listDoseCells(row: ImportRow): { drug: string; cell: string }[];
}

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

/** Returns accessors that hide whether a table has a row per entry or a row per day. */
export function resolveColumns(
  headers: readonly string[],
  { columnRoles, layout, scale }: ImportMapping,
): TableColumns {
  assertUsableRoles(columnRoles);
  const columnsByRole = groupBy(
    headers.map((header, index) => ({ header, index })),
    ({ index }) => columnRoles[index],
  );

  // A scale that all headers share is the proposed `scale`, which the user can overrule.
  const hasSharedScale = getSharedScale(headers, columnRoles) !== undefined;
  function createSeverityReader(header = ''): (cell: string) => CellResult<number> {
    const columnScale = hasSharedScale ? scale : (getHeaderScale(header) ?? scale);
    return memoizeParser(cell => readSeverity(cell, columnScale));
  }
  const readRowSeverity = createSeverityReader();
  // Sorted, so that the order of the columns does not decide which entry holds the day's note.
  const ratingColumns = (columnsByRole.get('rating') ?? [])
    .map(({ header, index }) => ({ name: getColumnSymptomName(header), index, readCell: createSeverityReader(header) }))
    .sort(compareByName);
  const doseColumns = (columnsByRole.get('dose') ?? []).map(({ header, index }) => ({
    drug: getColumnDrug(header).drug,
    index,
  }));

  const getText: TableColumns['getText'] = ({ cells }, role) => {
    const columns = columnsByRole.get(role);
    if (!columns) return '';
    return columns.length === 1
      ? (cells[columns[0].index] ?? '')
      : columns.flatMap(({ index }) => cells[index] || []).join('\n');
  };

  return {
    getText,
    listRatings(row) {
      const ratings = ratingColumns
        .filter(({ index }) => row.cells[index]?.trim())
        .map(({ name, index, readCell }) => ({ name, severity: readCell(row.cells[index] ?? '') }));
      const name = getText(row, 'symptom');
      const severityCell = getText(row, 'severity');
      if (name.trim() || severityCell.trim()) {
        ratings.push({
          name: layout === 'bearable' ? name.replace(BEARABLE_RATING_WORD, '') : name,
          severity: readRowSeverity(severityCell),
        });
      }
      return ratings;
    },
    listDoseCells: ({ cells }) =>
      doseColumns.map(({ drug, index }) => ({ drug, cell: cells[index] ?? '' })).filter(({ cell }) => cell.trim()),
  };
}
