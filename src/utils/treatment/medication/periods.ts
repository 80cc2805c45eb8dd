import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import type { Medication, MedicationPeriod, PeriodEnd } from './types';

export const NO_END: PeriodEnd = { endDate: null, endKind: null, endReason: '' };

/** Returns the last period that starts on or before `date`, or the first period if none does. */
export function getPeriodForDate({ periods }: Medication, date: LocalDate): MedicationPeriod {
  return periods.filter(period => period.startDate <= date).at(-1) ?? periods[0];
}

/** Returns the period whose dates include `date`. */
export function findActivePeriod(medication: Medication, date: LocalDate): MedicationPeriod | undefined {
  const period = getPeriodForDate(medication, date);
  return period.startDate <= date && date <= (period.endDate ?? date) ? period : undefined;
}

export function getLastPeriod({ periods }: Medication): MedicationPeriod {
  return periods.at(-1) ?? periods[0];
}

/** Returns `period` and the dose changes that follow it, up to the next stop. */
export function listPeriodsUntilStop({ periods }: Medication, period: MedicationPeriod): MedicationPeriod[] {
  const laterPeriods = periods.slice(periods.indexOf(period));
  return laterPeriods.slice(0, laterPeriods.findIndex(({ endKind }) => endKind !== 'changed') + 1 || undefined);
}

function replacePeriods(medication: Medication, [first, ...others]: readonly MedicationPeriod[]): Medication {
  if (!first) throw new Error(`Medication ${medication.id} must keep at least one period`);
  return { ...medication, periods: [first, ...others] };
}

/**
 * Returns `medication` with `period` at `index`, in place of any period with its id. The previous period ends as
 * `changed` on the day before, unless it was stopped before `period` starts.
 */
export function upsertPeriod(medication: Medication, period: MedicationPeriod, index: number): Medication {
  const periods = medication.periods.filter(({ id }) => id !== period.id);
  const previous = periods[index - 1];
  const isRestart = previous?.endKind === 'stopped' && previous.endDate !== null && previous.endDate < period.startDate;
  if (previous && !isRestart) {
    const endReason = previous.endKind === 'changed' ? previous.endReason : '';
    periods[index - 1] = { ...previous, endDate: addDays(period.startDate, -1), endKind: 'changed', endReason };
  }
  periods.splice(index, 0, period);
  return replacePeriods(medication, periods);
}

export function updatePeriod(medication: Medication, periodId: string, changes: Partial<MedicationPeriod>): Medication {
  return replacePeriods(
    medication,
    medication.periods.map(period => (period.id === periodId ? { ...period, ...changes } : period)),
  );
}

/** Returns the period that ended as `changed` when the period `periodId` started. */
export function findChangedPeriod({ periods }: Medication, periodId: string): MedicationPeriod | undefined {
  const previous = periods[periods.findIndex(({ id }) => id === periodId) - 1];
  return previous?.endKind === 'changed' ? previous : undefined;
}

/** Returns `medication` without `period`. If that was a dose change, the previous period takes its days and its end. */
export function removePeriod(medication: Medication, period: MedicationPeriod): Medication {
  const { id, endDate, endKind, endReason } = period;
  const previous = findChangedPeriod(medication, id);
  const remainder = replacePeriods(
    medication,
    medication.periods.filter(other => other.id !== id),
  );
  return previous ? updatePeriod(remainder, previous.id, { endDate, endKind, endReason }) : remainder;
}

/** Returns the dose changes that a stop on `stopDate` removes. A later restart is not among them. */
export function listCancelledPeriods(medication: Medication, stopDate: LocalDate): MedicationPeriod[] {
  return listPeriodsUntilStop(medication, getPeriodForDate(medication, stopDate)).slice(1);
}

/** Returns `medication` with `stopDate` as its last day, and without the dose changes that were to follow. */
export function stopPeriods(medication: Medication, stopDate: LocalDate, endReason: string): Medication {
  const cancelledPeriods = listCancelledPeriods(medication, stopDate);
  const remainder = replacePeriods(
    medication,
    medication.periods.filter(period => !cancelledPeriods.includes(period)),
  );
  const { id } = getPeriodForDate(medication, stopDate);
  return updatePeriod(remainder, id, { endDate: stopDate, endKind: 'stopped', endReason });
}
