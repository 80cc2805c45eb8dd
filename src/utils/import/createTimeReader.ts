import { getCurrentRecordTime, isBeyondFutureLimit, resolveRecordTime } from '../date/recordTime';
import type { Clock, LocalTime, RecordTime } from '../date/types';
import { type CellResult, memoizeParser, quoteCell } from './cellText';
import { isSerialDate, parseDateText, splitDateCell } from './parseDateCell';
import { convertSerialTime, parseTimeCell } from './parseTimeCell';
import type { DateOrder } from './types';

export interface RowTime {
  time: RecordTime;
  /** The time as the file gives it, which unlike `time` is the same in every time zone and at every hour. */
  sourceTime: LocalTime;
}

export function createTimeReader(
  dateOrder: DateOrder,
  clock: Clock,
): (dateCell: string, timeCell: string) => CellResult<RowTime> {
  const now = getCurrentRecordTime(clock);
  const parseDate = memoizeParser(dateText => parseDateText(dateText, dateOrder));
  const parseTime = memoizeParser(parseTimeCell);

  return (dateCell, timeCell) => {
    const [dateText, embeddedTimeText] = splitDateCell(dateCell);
    const localDate = parseDate(dateText);
    if (!localDate)
      return { error: dateCell.trim() ? `${quoteCell(dateCell)} is not a date.` : 'The row has no date.' };
    const timeText = timeCell.trim() || embeddedTimeText;
    const parsedTime = parseTime(isSerialDate(dateText) ? convertSerialTime(timeText) : timeText);
    if (!parsedTime) return { error: `${quoteCell(timeText)} is not a time.` };

    const { localTime: sourceTime, utcOffsetMinutes, isApproximate } = parsedTime;
    const time = resolveRecordTime(
      localDate,
      sourceTime,
      utcOffsetMinutes === null ? clock : { ...clock, getUtcOffsetMinutes: () => utcOffsetMinutes },
    );
    if (time.instant <= now.instant || !isBeyondFutureLimit(time.instant, now.instant))
      return { value: { time, sourceTime } };
    // Today's row without a clock time is not in the future merely because it is imported before noon.
    return isApproximate && localDate === now.localDate
      ? { value: { time: now, sourceTime } }
      : { error: 'The date and time are in the future.' };
  };
}
