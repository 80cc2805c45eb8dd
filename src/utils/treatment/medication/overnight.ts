import { addDays } from '../../date/localDate';
import { getLocalTime } from '../../date/recordTime';
import type { LocalDate, LocalTime, RecordTime } from '../../date/types';
import type { MedicationIntake } from './types';

const EVENING_START_TIME: LocalTime = '18:00';
const OVERNIGHT_END_TIME: LocalTime = '04:00';

export function isEveningTime(time: LocalTime): boolean {
  return time >= EVENING_START_TIME;
}

export function isOvernight(time: RecordTime): boolean {
  return getLocalTime(time) < OVERNIGHT_END_TIME;
}

/** Returns the day whose schedule `intake` answers. A bedtime dose taken after midnight must not close the next one. */
export function getScheduledDate({ time, scheduledTime }: MedicationIntake): LocalDate {
  return scheduledTime && isEveningTime(scheduledTime) && isOvernight(time)
    ? addDays(time.localDate, -1)
    : time.localDate;
}
