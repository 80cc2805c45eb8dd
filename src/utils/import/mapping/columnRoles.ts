import { toKeyword } from '../cellText';
import type { ImportTable } from '../table/types';
import { HEADER_SCALE_PATTERN } from './headerScales';
import { type ImportMapping, NO_STEROID } from './types';

export const COLUMN_ROLE_LABELS = {
  ignored: 'Not imported',
  rating: 'Ratings of this symptom',
  dose: 'Daily dose of this steroid, in mg',
  date: 'Date',
  time: 'Time',
  symptom: 'Symptom name',
  severity: 'Severity',
  category: 'Category of each row',
  organs: 'Organs',
  triggers: 'Triggers',
  notes: 'Notes',
  sleep: 'Sleep quality, from 1 (worst) to 5 (best)',
} as const;

export type ColumnRole = keyof typeof COLUMN_ROLE_LABELS;

const REPEATABLE_ROLES: readonly ColumnRole[] = ['ignored', 'rating', 'dose', 'time', 'notes', 'triggers', 'organs'];

export function getColumnTitle(header: string | undefined, columnIndex: number): string {
  return header || `Column ${columnIndex + 1}`;
}

/** Returns the symptom that a rating column is named for: `Cough` for `Cough severity (0-10)`. */
export function getColumnSymptomName(header: string): string {
  return (
    header
      .replace(HEADER_SCALE_PATTERN, '')
      .replace(/\s(?:severity|rating|score)\s*$/i, '')
      .trim() || header
  );
}

/** Omits a column that has neither a header nor a value, such as the margin of a sheet. */
export function listIgnoredColumns(
  { headers, columnSamples }: ImportTable,
  { columnRoles, steroidDrugs }: ImportMapping,
): string[] {
  return headers
    .map(getColumnTitle)
    .filter(
      (title, index) =>
        (columnRoles[index] === 'ignored' && (headers[index] || columnSamples[index]?.length)) ||
        (columnRoles[index] === 'dose' && steroidDrugs.get(toKeyword(title)) === NO_STEROID),
    );
}

/** Gives the column at `columnIndex` its `role`, and takes a role that only one column can have from any other. */
export function assignColumnRole(
  columnRoles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  return columnRoles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && !REPEATABLE_ROLES.includes(role) ? 'ignored' : currentRole;
  });
}
