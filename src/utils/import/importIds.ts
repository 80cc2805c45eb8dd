import { v5 as createNameUuid } from 'uuid';

import type { LocalDate, LocalTime } from '../date/types';
import { getNameKey } from '../text/names';
import { memoizeParser } from './cellText';

const NAME_NAMESPACE = '6f1c7c0e-52b5-4a0d-9d55-0b8f3f6f1e21';
const OCCURRENCE_DIGIT_COUNT = 5;

type ImportIdFactory = (date: LocalDate, time: LocalTime, name: string) => string;

/** Returns the part of `id` that all occurrences of one date, time and name share. */
export function getImportIdPrefix(id: string): string {
  return id.slice(0, -OCCURRENCE_DIGIT_COUNT);
}

export function toImportId(prefix: string, occurrenceIndex: number): string {
  return prefix + occurrenceIndex.toString(16).padStart(OCCURRENCE_DIGIT_COUNT, '0');
}

/**
 * Returns a function that derives a version 8 UUID from a record's source date, time, name and occurrence index, so
 * that every phone gives a row the same id. Only the name is hashed, once, because SHA-1 is slow without a JIT.
 * Changing this layout would duplicate the rows of a file that a released version has imported.
 */
export function createImportIdFactory(recordKind: 'entry' | 'dose'): ImportIdFactory {
  const occurrenceCounts = new Map<string, number>();
  const getNamePart = memoizeParser(name => {
    const uuid = createNameUuid(`${recordKind}:${getNameKey(name)}`, NAME_NAMESPACE);
    return `8${uuid.slice(15, 31)}`;
  });
  return (date, time, name) => {
    const prefix = `${date.replaceAll('-', '')}-${time.replace(':', '')}-${getNamePart(name)}`;
    const occurrenceIndex = occurrenceCounts.get(prefix) ?? 0;
    occurrenceCounts.set(prefix, occurrenceIndex + 1);
    return toImportId(prefix, occurrenceIndex);
  };
}
