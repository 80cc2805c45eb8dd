import { isInRange } from '../../date/dateRange';
import { compareDates } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import type { Medication, MedicationPeriod } from './types';

export interface MedicationChange {
  kind: 'started' | 'restarted' | 'changed' | 'stopped';
  /** The first day of `period` or, for a stop, its last day. */
  date: LocalDate;
  medication: Medication;
  period: MedicationPeriod;
  previousPeriod: MedicationPeriod | null;
}

function listChanges(medication: Medication): MedicationChange[] {
  return medication.periods.flatMap((period, index): MedicationChange[] => {
    const previousPeriod = medication.periods[index - 1] ?? null;
    const laterKind = previousPeriod?.endKind === 'changed' ? 'changed' : 'restarted';
    const kind = previousPeriod ? laterKind : 'started';
    const start: MedicationChange = { kind, date: period.startDate, medication, period, previousPeriod };
    return period.endKind === 'stopped' && period.endDate
      ? [start, { ...start, kind: 'stopped', date: period.endDate }]
      : [start];
  });
}

/** Returns the starts, dose changes and stops of `medications`, oldest first. */
export function listMedicationChanges(medications: readonly Medication[], range?: DateRange): MedicationChange[] {
  return medications
    .flatMap(listChanges)
    .filter(change => !range || isInRange(change.date, range))
    .sort((left, right) => compareDates(left.date, right.date));
}
