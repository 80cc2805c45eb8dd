import { groupBy } from '../collection/groupBy';
import { getImportIdPrefix, toImportId } from './importIds';
import type { ParsedRecord } from './types';

/** What a row says beyond its date, time and name: a severity with notes, or a dose. */
export interface RowContent {
  value: number | null;
  notes: string;
}

/** An earlier import's record. A deleted one has no `value`. */
export interface StoredOccurrence extends RowContent {
  id: string;
  state: 'unedited' | 'edited' | 'deleted';
}

export type OccurrenceStatus = 'new' | 'existing' | 'different' | 'deleted';

/** From the strictest to the loosest. */
const MATCH_KEYS: ((content: RowContent) => unknown)[] = [
  ({ value, notes }) => `${value} ${notes}`,
  ({ value }) => value,
  () => null,
];

function getMatchStatus(content: RowContent, stored: StoredOccurrence): OccurrenceStatus {
  if (stored.state === 'deleted') return 'deleted';
  return stored.state === 'edited' || (stored.value === content.value && stored.notes === content.notes)
    ? 'existing'
    : 'different';
}

/**
 * Pairs `records` that share a date, time and name with their `storedOccurrences`. Content decides before position,
 * because an export that lists the newest row first shifts every occurrence index. A new record gets a free id.
 */
export function matchOccurrences<Value extends ParsedRecord>(
  records: readonly Value[],
  storedOccurrences: readonly StoredOccurrence[],
  getContent: (record: Value) => RowContent,
): { record: Value; status: OccurrenceStatus }[] {
  if (storedOccurrences.length === 0) return records.map(record => ({ record, status: 'new' }));
  const unmatchedOccurrences = new Set(storedOccurrences);
  const matches = new Map<Value, StoredOccurrence>();
  for (const getKey of MATCH_KEYS) {
    if (unmatchedOccurrences.size === 0) break;
    const occurrencesByKey = groupBy([...unmatchedOccurrences].reverse(), getKey);
    for (const record of records) {
      const stored = matches.has(record) ? undefined : occurrencesByKey.get(getKey(getContent(record)))?.pop();
      if (!stored) continue;
      matches.set(record, stored);
      unmatchedOccurrences.delete(stored);
    }
  }

  const storedIds = new Set(storedOccurrences.map(stored => stored.id));
  let freeIndex = 0;
  return records.map(record => {
    const stored = matches.get(record);
    if (stored) return { record, status: getMatchStatus(getContent(record), stored) };
    const prefix = getImportIdPrefix(record.id);
    while (storedIds.has(toImportId(prefix, freeIndex))) freeIndex += 1;
    return { record: { ...record, id: toImportId(prefix, freeIndex++) }, status: 'new' };
  });
}
