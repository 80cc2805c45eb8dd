import { normalizeName } from '../text/names';
import { findSteroidDrug } from '../treatment/dose/steroidDrugs';
import { toKeyword } from './cellText';
import { HEADER_SCALE_PATTERN } from './headerScales';

export const COLUMN_ROLE_LABELS = {
  ignored: 'Not imported',
  rating: 'Ratings of this symptom',
  dose: 'Daily dose of this steroid, in mg',
  date: 'Date',
  time: 'Time',
  symptom: 'Symptom name',
  severity: 'Severity',
  organs: 'Organs',
  triggers: 'Triggers',
  notes: 'Notes',
  category: 'Category: only “Symptom” rows are imported',
} as const;

export type ColumnRole = keyof typeof COLUMN_ROLE_LABELS;

const REPEATABLE_ROLES: readonly ColumnRole[] = ['ignored', 'rating', 'dose', 'time', 'notes', 'triggers', 'organs'];

/** For each role, its header names in order of preference. */
export const HEADER_NAMES_BY_ROLE = {
  date: ['date', 'date formatted', 'date time', 'date and time', 'datetime', 'timestamp', 'entry date', 'datum', 'day'],
  time: ['time', 'time of day'],
  symptom: ['symptom', 'symptom name', 'symptoms'],
  severity: ['severity', 'rating', 'rating amount', 'symptom severity', 'intensity', 'score', 'level', 'value'],
  organs: ['organs', 'organ'],
  triggers: ['triggers', 'trigger', 'tags'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks'],
} as const satisfies Partial<Record<ColumnRole, readonly string[]>>;

/** Returns the words of `header` without brackets or punctuation: `severity` for `Severity (0–10):`. */
export function getHeaderName(header: string): string {
  return normalizeName(toKeyword(header).replace(/[([].*[)\]]|\d+ ?[-–] ?\d+|[_/:.*&-]/g, ' '));
}

export function getColumnTitle(header: string | undefined, columnIndex: number): string {
  return header || `Column ${columnIndex + 1}`;
}

export function isDateHeader(cell: string): boolean {
  return (HEADER_NAMES_BY_ROLE.date as readonly string[]).includes(getHeaderName(cell));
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

/** Returns the drug that a dose column is named for: `prednisolone` for `Prednisolone dose (mg)`. */
export function getColumnDrug(header: string): { drug: string; isKnownSteroid: boolean } {
  const name = normalizeName(
    toKeyword(header)
      .replace(/[()[\]_/,:]/g, ' ')
      .replace(/\b(?:mgs?|daily|dose|dosage|per|day|total)\b/g, ' '),
  );
  const knownDrug = findSteroidDrug(name);
  // A header with further words, such as `Prednisone tablets` or `Prednisone side effects`, may not hold mg.
  return { drug: knownDrug ?? (name || 'steroid'), isKnownSteroid: knownDrug === name.replace(/[ -]/g, '') };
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
