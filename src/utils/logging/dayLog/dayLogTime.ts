import { addDays } from '../../date/localDate';
import { isOvernight } from '../../date/overnight';
import { getCurrentRecordTime, resolveRecordTime } from '../../date/recordTime';
import type { Clock, LocalDate, RecordTime } from '../../date/types';

/** Returns the day that "Log my day" opens. Someone who is still awake after midnight means the day that has ended. */
export function getDefaultLogDate(clock: Clock): LocalDate {
  const now = getCurrentRecordTime(clock);
  return isOvernight(now) ? addDays(now.localDate, -1) : now.localDate;
}

/** Returns the time of a new rating for `date`: the present, or the end of a day that has passed. */
export function getRatingTime(date: LocalDate, storedTime: RecordTime | undefined, clock: Clock): RecordTime {
  const now = getCurrentRecordTime(clock);
  return date === now.localDate ? now : (storedTime ?? resolveRecordTime(date, '23:59', clock));
}
