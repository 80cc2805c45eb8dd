import type { LocalDate } from '../../date/types';
import { v5 as createNameUuid } from '../../libraries/uuid';
import { getNameKey } from '../../text/names';

const NAME_NAMESPACE = '6f1c7c0e-52b5-4a0d-9d55-0b8f3f6f1e21';
const OCCURRENCE_DIGIT_COUNT = 5;

/** The position of the name's hash in an id. */
export const NAME_HASH_OFFSET = 14;
export const NAME_HASH_LENGTH = 17;

/** Returns the part of an id that derives from the name in the file. SHA-1 is slow without a JIT, so call it once per name. */
export function hashName(subject: 'entry' | 'dose' | 'headers', name: string): string {
  const uuid = createNameUuid(`${subject}:${getNameKey(name)}`, NAME_NAMESPACE);
  return `8${uuid.slice(NAME_HASH_OFFSET + 1, NAME_HASH_OFFSET + NAME_HASH_LENGTH)}`;
}

/** Returns the start of the id of every record that a file dates `sourceDate`. */
export function getDatePrefix(sourceDate: LocalDate): string {
  return `${sourceDate.replaceAll('-', '')}-`;
}

/**
 * Returns a version 8 UUID that every phone derives alike for a row. Changing this layout would duplicate the rows of
 * a file that a released version has imported.
 */
export function toImportId(
  sourceDate: LocalDate,
  timeNumber: number,
  nameHash: string,
  occurrenceIndex: number,
): string {
  const occurrence = occurrenceIndex.toString(16).padStart(OCCURRENCE_DIGIT_COUNT, '0');
  return `${getDatePrefix(sourceDate)}${String(timeNumber).padStart(4, '0')}-${nameHash}${occurrence}`;
}

export function parseImportId(id: string): { sourceDate: LocalDate; timeNumber: number; nameHash: string } {
  return {
    sourceDate: `${id.slice(0, 4)}-${id.slice(4, 6)}-${id.slice(6, 8)}`,
    timeNumber: Number(id.slice(9, 13)),
    nameHash: id.slice(NAME_HASH_OFFSET, NAME_HASH_OFFSET + NAME_HASH_LENGTH),
  };
}
