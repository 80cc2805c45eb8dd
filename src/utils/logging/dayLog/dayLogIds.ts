import type { LocalDate } from '../../date/types';
import { v5 } from '../../libraries/uuid';

const ENTRY_ID_NAMESPACE = '6f0c1d52-8a3e-4b7d-9c41-2e5b7a90d3f8';

export function getDayLogId(date: LocalDate): string {
  return `day-log-${date}`;
}

/** Returns the same id on every phone. The hash keeps `symptomId` out of the entry's tombstone. */
export function getDayLogEntryId(date: LocalDate, symptomId: string): string {
  return v5(`${date} ${symptomId}`, ENTRY_ID_NAMESPACE);
}
