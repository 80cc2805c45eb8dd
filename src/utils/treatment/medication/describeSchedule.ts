import type { DateFormatter } from '../../date/dateFormatter';
import { WEEKDAY_OPTIONS } from '../../date/weekdays';
import { joinDetails } from '../../text/format';
import type { MedicationPeriod, MedicationSchedule } from './types';

export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

function formatWeekdays(isoWeekdays: readonly number[]): string {
  return formatList(WEEKDAY_OPTIONS.filter(day => isoWeekdays.includes(day.value)).map(day => `${day.label}s`));
}

function formatTimesPerDay(count: number): string {
  return count === 2 ? 'twice a day' : `${count} times a day`;
}

/** Returns `schedule` in the user's words, such as `Mondays and Thursdays at 08:00`. */
export function describeSchedule(schedule: MedicationSchedule, formatTime: DateFormatter['formatTime']): string {
  switch (schedule.kind) {
    case 'daily':
      return `Every day at ${formatList(schedule.times.map(formatTime))}`;
    case 'weekdays':
      return `${formatWeekdays(schedule.isoWeekdays)} at ${formatList(schedule.times.map(formatTime))}`;
    case 'every-n-weeks':
      return `Every ${schedule.weekCount === 1 ? 'week' : `${schedule.weekCount} weeks`} at ${formatTime(schedule.time)}`;
    case 'as-needed':
      return 'As needed';
  }
}

/** Returns how often a dose is due, such as `daily` or `on Thursdays`. Typed text stands in for a missing schedule. */
export function describeFrequency({ frequency, schedule }: Pick<MedicationPeriod, 'frequency' | 'schedule'>): string {
  switch (schedule?.kind) {
    case undefined:
      return frequency;
    case 'daily':
      return schedule.times.length > 1 ? formatTimesPerDay(schedule.times.length) : 'daily';
    case 'weekdays': {
      const days = formatWeekdays(schedule.isoWeekdays);
      return schedule.times.length > 1 ? `${formatTimesPerDay(schedule.times.length)} on ${days}` : `on ${days}`;
    }
    case 'every-n-weeks':
      return schedule.weekCount === 1 ? 'every week' : `every ${schedule.weekCount} weeks`;
    case 'as-needed':
      return 'as needed';
  }
}

/** Returns the dose and the schedule of `period`, such as `15 mg · Mondays at 19:00`. */
export function describePeriod(
  { dose, frequency, schedule }: MedicationPeriod,
  formatTime: DateFormatter['formatTime'],
): string {
  return joinDetails([dose, schedule ? describeSchedule(schedule, formatTime) : frequency]);
}
