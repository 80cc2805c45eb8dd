import { DAYS_PER_WEEK } from '../../date/recurrence';
import type { MedicationSchedule } from './types';

/** Returns the days between the doses of `schedule`: 1 if it is more frequent than weekly, null if it has no slots. */
export function getIntervalDays(schedule: MedicationSchedule | null): number | null {
  switch (schedule?.kind) {
    case 'daily':
      return 1;
    case 'weekdays':
      return schedule.isoWeekdays.length === 1 ? DAYS_PER_WEEK : 1;
    case 'every-n-weeks':
      return schedule.weekCount * DAYS_PER_WEEK;
    case 'as-needed':
    case undefined:
      return null;
  }
}

export function isInfrequentSchedule(schedule: MedicationSchedule | null): boolean {
  return (getIntervalDays(schedule) ?? 0) >= DAYS_PER_WEEK;
}
