import type { DateFormatter } from '../../date/dateFormatter';
import type { Medication, MedicationSchedule } from './types';
import { WEEKDAY_OPTIONS } from './weekdays';

function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Returns `schedule` in the user's words, such as `Mondays and Thursdays at 08:00`. */
export function describeSchedule(schedule: MedicationSchedule, formatTime: DateFormatter['formatTime']): string {
  switch (schedule.kind) {
    case 'daily':
      return `Every day at ${formatList(schedule.times.map(formatTime))}`;
    case 'weekdays': {
      const days = WEEKDAY_OPTIONS.filter(day => schedule.isoWeekdays.includes(day.value)).map(day => `${day.label}s`);
      return `${formatList(days)} at ${formatList(schedule.times.map(formatTime))}`;
    }
    case 'every-n-weeks':
      return `Every ${schedule.weekCount === 1 ? 'week' : `${schedule.weekCount} weeks`} at ${formatTime(schedule.time)}`;
    case 'as-needed':
      return 'As needed';
  }
}

/** Returns the free-text frequency of `medication` or, if that is blank, its schedule. */
export function describeFrequency(
  { frequency, schedule }: Medication,
  formatTime: DateFormatter['formatTime'],
): string {
  return frequency || (schedule ? describeSchedule(schedule, formatTime) : '');
}
