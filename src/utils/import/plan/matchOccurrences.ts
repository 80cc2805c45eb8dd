import { groupBy } from '../../collection/groupBy';
import type { LocalTime } from '../../date/types';

/** The time of a row without one. */
const DEFAULT_TIME_NUMBER = 1200;

/** Notes are compared by this many characters at each end. */
export const NOTES_END_LENGTH = 60;

/** What a record of one day is compared by. */
export interface Occurrence {
  nameIndex: number;
  /** The source time as HHMM. */
  timeNumber: number;
  /** A severity or a dose. A deleted record has none. */
  value: number | null;
  notesHash: number;
}

/** A record of an earlier import. */
export interface StoredOccurrence extends Occurrence {
  state: 'unedited' | 'edited' | 'deleted';
}

export type OccurrenceStatus = 'new' | 'existing' | 'different' | 'deleted';

export function toTimeNumber(time: LocalTime): number {
  return Number(time.replace(':', ''));
}

/** Returns 0 for empty `notes`. */
export function hashNotes(notes: string): number {
  const text = notes && notes.slice(0, NOTES_END_LENGTH) + notes.slice(-NOTES_END_LENGTH);
  let hash = 0;
  for (let index = 0; index < text.length; index++) hash = (hash * 31 + text.charCodeAt(index)) & 0xffffff;
  return hash;
}

function getSlotKey({ nameIndex, timeNumber }: Occurrence): number {
  return nameIndex * 10_000 + timeNumber;
}

/** A row's note is stored on only one of its entries, so notes are compared by time and not by name. */
export function getNotesKey({ notesHash, timeNumber }: Pick<Occurrence, 'notesHash' | 'timeNumber'>): number {
  return notesHash * 10_000 + timeNumber;
}

/** From the strictest to the loosest. */
const MATCH_RULES: { getKey(occurrence: Occurrence): unknown; appliesTo?(stored: StoredOccurrence): boolean }[] = [
  { getKey: occurrence => `${getSlotKey(occurrence)} ${occurrence.value} ${occurrence.notesHash}` },
  { getKey: occurrence => `${getSlotKey(occurrence)} ${occurrence.value}` },
  { getKey: getSlotKey },
  // An earlier import may have left the time column out.
  {
    getKey: ({ nameIndex, value }) => `${nameIndex} ${value}`,
    appliesTo: stored => stored.timeNumber === DEFAULT_TIME_NUMBER,
  },
  {
    getKey: ({ nameIndex }) => nameIndex,
    appliesTo: stored => stored.timeNumber === DEFAULT_TIME_NUMBER && stored.state !== 'unedited',
  },
];

/**
 * Pairs one day's `records` with its `storedOccurrences`, and returns the status of each record. Content decides
 * before position, because an export that lists the newest row first shifts every occurrence index.
 */
export function matchOccurrences(
  records: readonly Occurrence[],
  storedOccurrences: readonly StoredOccurrence[],
): OccurrenceStatus[] {
  const statuses = records.map((): OccurrenceStatus => 'new');
  const unmatchedOccurrences = new Set(storedOccurrences);
  const storedNotesKeys = new Set(storedOccurrences.map(getNotesKey));
  const timesWithChanges = new Set(
    storedOccurrences.filter(({ state }) => state !== 'unedited').map(({ timeNumber }) => timeNumber),
  );

  function getStatus(record: Occurrence, stored: StoredOccurrence): OccurrenceStatus {
    if (stored.state !== 'unedited') return stored.state === 'edited' ? 'existing' : 'deleted';
    const isNoteEqual =
      stored.notesHash === record.notesHash ||
      (stored.notesHash === 0 &&
        (timesWithChanges.has(stored.timeNumber) ||
          storedNotesKeys.has(getNotesKey({ notesHash: record.notesHash, timeNumber: stored.timeNumber }))));
    return stored.value === record.value && isNoteEqual ? 'existing' : 'different';
  }

  for (const { getKey, appliesTo = Boolean } of MATCH_RULES) {
    if (unmatchedOccurrences.size === 0) break;
    const occurrencesByKey = groupBy([...unmatchedOccurrences].filter(appliesTo).reverse(), getKey);
    records.forEach((record, index) => {
      const stored = statuses[index] === 'new' && occurrencesByKey.get(getKey(record))?.pop();
      if (!stored) return;
      statuses[index] = getStatus(record, stored);
      unmatchedOccurrences.delete(stored);
    });
  }
  return statuses;
}
