import { NEVER_EDITED } from '../../database/recordRepository';
import type { SqlValue } from '../../platform/SqlDatabase';

/** An SQL expression, or one whose value `formatValue` converts. */
export type CsvColumn = string | { expression: string; formatValue(value: SqlValue): SqlValue };

export const LIST_SEPARATOR = ';';

/** Selects the instant in `column` as `2027-01-07T08:05:00-05:00`, at the row's `utc_offset_minutes`. */
export function selectOffsetTime(column: string): string {
  return `strftime('%Y-%m-%dT%H:%M:%S', ${column} / 1000.0 + utc_offset_minutes * 60, 'unixepoch') ||
    printf('%s%02d:%02d', iif(utc_offset_minutes < 0, '-', '+'), abs(utc_offset_minutes) / 60, abs(utc_offset_minutes) % 60)`;
}

/** Selects the instant in `column`, for which no offset is stored, as `2027-01-07T13:05:00+00:00`. */
export function selectUtcTime(column: string): string {
  return `strftime('%Y-%m-%dT%H:%M:%S+00:00', ${column} / 1000.0, 'unixepoch')`;
}

export function selectBoolean(column: string): string {
  return `iif(${column}, 'true', 'false')`;
}

/** Selects `column` of the rows of `source` that belong to the current entry, as one list. */
export function selectEntryList(column: string, source: string): string {
  return `(SELECT group_concat(${column}, '${LIST_SEPARATOR}') FROM ${source} WHERE entry_id = symptom_entry.id)`;
}

export function selectName(table: string, idColumn: string): string {
  return `(SELECT name FROM ${table} WHERE ${table}.id = ${idColumn})`;
}

export const occurredAt = selectOffsetTime('occurred_at');
export const updatedAt = selectUtcTime(`nullif(updated_at, ${NEVER_EDITED})`);
export const CATALOG_FLAG_COLUMNS = { isCustom: selectBoolean('is_custom'), isHidden: selectBoolean('is_hidden') };
