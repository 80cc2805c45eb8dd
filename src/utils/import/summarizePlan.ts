import type { DateRange } from '../date/types';
import type { Symptom } from '../logging/entry/types';
import { findItemByName } from '../record/catalogNames';
import { formatCount } from '../text/format';
import type { ImportRecords, SymptomMatch, SymptomMatches } from './types';

export function getDiaryRange({ entries, doses }: ImportRecords): DateRange | null {
  let range: DateRange | null = null;
  for (const {
    time: { localDate },
  } of [...entries, ...doses]) {
    range ??= { startDate: localDate, endDate: localDate };
    if (localDate < range.startDate) range.startDate = localDate;
    if (localDate > range.endDate) range.endDate = localDate;
  }
  return range;
}

export function countEntriesBySymptom({ entries }: ImportRecords): Map<string, number> {
  const entryCounts = new Map<string, number>();
  for (const { symptomName } of entries) entryCounts.set(symptomName, (entryCounts.get(symptomName) ?? 0) + 1);
  return entryCounts;
}

/** Returns the user's correction for `symptomName`, or else the journal's symptom of that name, or else a new one. */
export function getSymptomMatch(
  symptomName: string,
  symptoms: readonly Symptom[],
  corrections?: SymptomMatches,
): SymptomMatch {
  return (
    corrections?.get(symptomName) ?? { symptomId: findItemByName(symptoms, symptomName)?.id ?? null, organIds: [] }
  );
}

/** Returns `5 entries` or `5 entries and 3 steroid doses`. */
export function describeRecordCounts(entryCount: number, doseCount: number): string {
  const entryText = formatCount(entryCount, 'entry', 'entries');
  return doseCount === 0 ? entryText : `${entryText} and ${formatCount(doseCount, 'steroid dose')}`;
}
