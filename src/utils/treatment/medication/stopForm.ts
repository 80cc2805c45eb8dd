import type { DateFormatter } from '../../date/dateFormatter';
import { addDays, MAX_LOCAL_DATE } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { listCancelledPeriods, listPeriodsUntilStop } from './periods';
import type { Medication, MedicationPeriod } from './types';

type FormatDate = DateFormatter['formatFullDate'];

export const STOP_REASONS = ['Side effects', 'Did not help', 'Course finished', 'No longer needed'];

/** Returns the first period after the stop that ends `period` or the dose changes that follow it. */
function findRestart(medication: Medication, period: MedicationPeriod): MedicationPeriod | undefined {
  const { periods } = medication;
  return periods[periods.indexOf(period) + listPeriodsUntilStop(medication, period).length];
}

/** Returns the user-facing error if `stopDate` is not between the start and any restart that surround `period`. */
export function validateStopDate(
  medication: Medication,
  period: MedicationPeriod,
  stopDate: LocalDate,
  formatDate: FormatDate,
): string | undefined {
  const { startDate } =
    medication.periods.find(other => listPeriodsUntilStop(medication, other).includes(period)) ?? period;
  if (stopDate < startDate) return `The stop date is before the start date, ${formatDate(startDate)}.`;
  const restart = findRestart(medication, period);
  return restart && stopDate >= restart.startDate
    ? `The stop date must be before ${formatDate(restart.startDate)}, when it starts again.`
    : undefined;
}

/** Says what stopping `period` on `stopDate` does to each later period. */
export function describeStopEffects(
  medication: Medication,
  period: MedicationPeriod,
  stopDate: LocalDate,
  formatDate: FormatDate,
): string[] {
  const restart = findRestart(medication, period);
  return [
    ...listCancelledPeriods(medication, stopDate).map(({ dose, startDate }) =>
      dose
        ? `The change to ${dose} from ${formatDate(startDate)} will be deleted.`
        : `The change from ${formatDate(startDate)} will be deleted.`,
    ),
    ...(restart ? [`It still starts again on ${formatDate(restart.startDate)}.`] : []),
  ];
}

/** Returns the days after `stopDate` that precede any restart. */
export function getPauseRange(medication: Medication, period: MedicationPeriod, stopDate: LocalDate): DateRange {
  const restart = findRestart(medication, period);
  return { startDate: addDays(stopDate, 1), endDate: restart ? addDays(restart.startDate, -1) : MAX_LOCAL_DATE };
}
