import type { DateRange } from '../../../utils/date/types';
import type { SqlValue } from '../../platform/SqlDatabase';

/** The rows of one file: those that match `condition` and whose key is greater than `startKey`, in key order. */
export interface RowScope {
  /** Unique together. */
  keyColumns: readonly string[];
  startKey: readonly SqlValue[];
  condition: string;
  parameters: readonly SqlValue[];
}

/** A null `range` selects every row. */
export type ScopeFactory = (range: DateRange | null) => RowScope;

/**
 * Scopes a table whose index starts with `local_date` and continues with `tieBreakColumns`.
 * The range's start is part of the key: given a second lower bound, SQLite may seek to that one on every page.
 */
export function createDatedScope(...tieBreakColumns: string[]): ScopeFactory {
  return range => ({
    keyColumns: ['local_date', ...tieBreakColumns],
    // SQLite sorts every number before every text, so this value precedes keys of both types.
    startKey: [range?.startDate ?? '', ...tieBreakColumns.map(() => Number.MIN_SAFE_INTEGER)],
    condition: range ? 'local_date <= ?' : 'TRUE',
    parameters: range ? [range.endDate] : [],
  });
}

export const getTimedScope = createDatedScope('occurred_at', 'id');

/** Scopes the rows that match any of `conditions`, each of which binds the range's start and then its end. */
export function createFilteredScope(keyColumns: string[], ...conditions: string[]): ScopeFactory {
  return range => ({
    keyColumns,
    startKey: keyColumns.map(() => Number.MIN_SAFE_INTEGER),
    condition: range ? conditions.join(' OR ') : 'TRUE',
    parameters: range ? conditions.flatMap(() => [range.startDate, range.endDate]) : [],
  });
}

/** Returns the condition for periods from `start_date` to the nullable `endColumn` that overlap the range. */
export function matchOverlap(endColumn: string): string {
  return `((${endColumn} IS NULL OR ${endColumn} >= ?) AND start_date <= ?)`;
}

/** Returns the condition for rows to which a row of `source` in the range is joined by `joinCondition`. */
export function matchReference(source: string, joinCondition: string): string {
  return `EXISTS (SELECT 1 FROM ${source} WHERE ${joinCondition} AND local_date BETWEEN ? AND ?)`;
}
