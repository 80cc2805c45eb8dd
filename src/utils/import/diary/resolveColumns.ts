import { groupBy } from '../../collection/groupBy';
import { compareByName } from '../../text/names';
import { type CellResult, memoizeParser } from '../cellText';
import { ImportRefusedError } from '../importLimits';
import { type ColumnRole, getColumnSymptomName, getColumnTitle } from '../mapping/columnRoles';
import { getHeaderScale, getSharedScale } from '../mapping/headerScales';
import type { RatingScale } from '../mapping/ratingScales';
import type { ImportMapping } from '../mapping/types';
import type { ImportRow } from '../table/types';
import { readSeverity } from './valueReaders';

type SeverityReader = (cell: string) => CellResult<number>;

export interface TableColumns {
  /** Returns the cells of `row` that have `role`, joined by line breaks. */
  getText(row: ImportRow, role: ColumnRole): string;
  readRowSeverity: SeverityReader;
  /** Sorted by name, so that the order of the columns does not decide which entry holds the day's note. */
  ratingColumns: { name: string; index: number; readCell: SeverityReader }[];
  doseColumns: { header: string; index: number }[];
}

function assertUsableRoles(roles: readonly ColumnRole[]): void {
  if (!roles.includes('date')) throw new ImportRefusedError('Choose the column that holds the date.');
  if (roles.includes('symptom') !== roles.includes('severity')) {
    throw new ImportRefusedError(
      roles.includes('symptom')
        ? 'Choose the column that holds the severity.'
        : 'Choose the column that holds the symptom name.',
    );
  }
  if (!roles.some(role => role === 'symptom' || role === 'rating' || role === 'dose')) {
    throw new ImportRefusedError('Choose the columns that hold symptom ratings or steroid doses.');
  }
}

/** Returns the columns of each role. Throws ImportRefusedError if the roles cannot give any record. */
export function resolveColumns(headers: readonly string[], { columnRoles, scale }: ImportMapping): TableColumns {
  assertUsableRoles(columnRoles);
  const columnsByRole = groupBy(
    headers.map((header, index) => ({ header: getColumnTitle(header, index), index })),
    ({ index }) => columnRoles[index],
  );
  const getSeverityReader = memoizeParser((columnScale): SeverityReader =>
    memoizeParser(cell => readSeverity(cell, columnScale as RatingScale)),
  );
  // A scale that all headers share is the proposed `scale`, which the user can overrule.
  const hasSharedScale = getSharedScale(headers, columnRoles) !== undefined;

  return {
    getText({ cells }, role) {
      const columns = columnsByRole.get(role);
      if (!columns) return '';
      return columns.length === 1
        ? (cells[columns[0].index] ?? '')
        : columns.flatMap(({ index }) => cells[index]?.trim() || []).join('\n');
    },
    readRowSeverity: getSeverityReader(scale),
    ratingColumns: (columnsByRole.get('rating') ?? [])
      .map(({ header, index }) => ({
        name: getColumnSymptomName(header),
        index,
        readCell: getSeverityReader(hasSharedScale ? scale : (getHeaderScale(header) ?? scale)),
      }))
      .sort(compareByName),
    doseColumns: columnsByRole.get('dose') ?? [],
  };
}
