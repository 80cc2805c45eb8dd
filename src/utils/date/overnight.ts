import { getLocalTime } from './recordTime';
import type { LocalTime, RecordTime } from './types';

const EVENING_START_TIME: LocalTime = '18:00';
const OVERNIGHT_END_TIME: LocalTime = '04:00';

export function isEveningTime(time: LocalTime): boolean {
  return time >= EVENING_START_TIME;
}

/** Overnight, the previous evening's slots are still due, so that a dose after midnight does not answer the next. */
export function isOvernightTime(time: LocalTime): boolean {
  return time < OVERNIGHT_END_TIME;
}

export function isOvernight(time: RecordTime): boolean {
  return isOvernightTime(getLocalTime(time));
}
