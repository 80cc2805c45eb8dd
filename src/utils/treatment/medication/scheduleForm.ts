import type { LocalTime } from '../../date/types';
import type { FieldErrors } from '../../form/validation';
import { parseInteger } from '../../text/parseDecimal';
import type { MedicationSchedule } from './types';

const MAX_WEEK_COUNT = 52;
const FIRST_TIME: LocalTime = '08:00';

/** The initial values of successive time inputs. */
const INITIAL_TIMES: LocalTime[] = [FIRST_TIME, '20:00', '14:00', '22:00', '12:00', '18:00', '10:00', '16:00'];

export const MAX_TIMES_PER_DAY = INITIAL_TIMES.length;

/** Holds the inputs of every kind, so that switching between kinds loses nothing. */
export interface ScheduleValues {
  scheduleKind: MedicationSchedule['kind'] | 'none';
  times: LocalTime[];
  isoWeekdays: number[];
  weekCountText: string;
}

export type ScheduleField = 'isoWeekdays' | 'weekCountText' | 'times';

export function toScheduleValues(schedule: MedicationSchedule | null): ScheduleValues {
  const isInterval = schedule?.kind === 'every-n-weeks';
  return {
    scheduleKind: schedule?.kind ?? 'none',
    times: schedule && 'times' in schedule ? schedule.times : [isInterval ? schedule.time : FIRST_TIME],
    isoWeekdays: schedule?.kind === 'weekdays' ? schedule.isoWeekdays : [],
    weekCountText: isInterval ? String(schedule.weekCount) : '',
  };
}

/** Returns the initial value of one more time input, or undefined if `times` is at its limit. */
export function getAdditionalTime(times: readonly LocalTime[]): LocalTime | undefined {
  return times.length < MAX_TIMES_PER_DAY ? INITIAL_TIMES.find(time => !times.includes(time)) : undefined;
}

export function getScheduleErrors(values: ScheduleValues): FieldErrors<ScheduleField> {
  const { scheduleKind, times, isoWeekdays, weekCountText } = values;
  const errors: FieldErrors<ScheduleField> = {};
  if (scheduleKind === 'weekdays' && isoWeekdays.length === 0) errors.isoWeekdays = 'Choose at least one day.';
  if (scheduleKind === 'every-n-weeks') {
    const weekCount = parseInteger(weekCountText) ?? 0;
    if (weekCount < 1 || weekCount > MAX_WEEK_COUNT) {
      errors.weekCountText = `The interval must be a whole number of weeks from 1 to ${MAX_WEEK_COUNT}.`;
    }
  }
  if ((scheduleKind === 'daily' || scheduleKind === 'weekdays') && new Set(times).size < times.length) {
    errors.times = 'Two of the times are the same. Change or remove one.';
  }
  return errors;
}

/** `values` must have no schedule errors. */
export function toSchedule(values: ScheduleValues): MedicationSchedule | null {
  const { scheduleKind: kind, times, isoWeekdays, weekCountText } = values;
  switch (kind) {
    case 'none':
      return null;
    case 'as-needed':
      return { kind };
    case 'daily':
      return { kind, times: [...times].sort() };
    case 'weekdays':
      return { kind, isoWeekdays: [...isoWeekdays].sort(), times: [...times].sort() };
    case 'every-n-weeks':
      return { kind, weekCount: parseInteger(weekCountText) ?? 0, time: times[0] ?? FIRST_TIME };
  }
}
