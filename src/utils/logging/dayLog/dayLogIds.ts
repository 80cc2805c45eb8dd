import type { LocalDate } from '../../date/types';
import { v5 } from '../../libraries/uuid';
import { getNameKey } from '../../text/names';
import type { Symptom } from '../entry/types';

const ENTRY_ID_NAMESPACE = '6f0c1d52-8a3e-4b7d-9c41-2e5b7a90d3f8';

export function getDayLogId(date: LocalDate): string {
  return `day-log-${date}`;
}

/**
 * Returns the same id on every phone, so that a restore merges two ratings of `symptom` on `date`. A custom symptom
 * has a different id on each phone, so its name is used. The hash keeps the name out of the entry's tombstone.
 */
export function getDayLogEntryId(date: LocalDate, symptom: Pick<Symptom, 'id' | 'name' | 'isCustom'>): string {
  return v5(`${date} ${symptom.isCustom ? `custom ${getNameKey(symptom.name)}` : symptom.id}`, ENTRY_ID_NAMESPACE);
}
