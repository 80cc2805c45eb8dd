import { getCurrentRecordTime, getFutureLimit, resolveRecordTime, toRecordTime } from '../../date/recordTime';
import type { Clock, LocalDate, LocalTime, RecordTime } from '../../date/types';
import { type CellResult, memoizeParser, quoteCell } from '../cellText';
import type { DateOrder } from './dateFormats';
import { isSerialDate, parseDateText, splitDateCell } from './parseDateCell';
import { convertSerialTime, parseTimeCell } from './parseTimeCell';

/** `sourceDate` and `sourceTime` are the file's own, which unlike `time` are the same in every zone and at every hour. */
export interface RowTime {
  time: RecordTime;
  sourceDate: LocalDate;
  sourceTime: LocalTime;
}

type TimeReader = (dateCell: string, timeCell: string) => CellResult<RowTime>;

export function createTimeReader(dateOrder: DateOrder, clock: Clock): TimeReader {
  const now = getCurrentRecordTime(clock);
  const futureLimit = getFutureLimit(now.instant);
  const parseDate = memoizeParser(dateText => parseDateText(dateText, dateOrder));
  const parseTime = memoizeParser(parseTimeCell);

  const readTime: TimeReader = (dateCell, timeCell) => {
    const [dateText, embeddedTimeText] = splitDateCell(dateCell);
    const localDate = parseDate(dateText);
    if (!localDate) {
      return {
        error: dateText ? `${quoteCell(dateCell)} is not one date with a day, month and year.` : 'The row has no date.',
      };
    }
    const timeText = timeCell.trim() || embeddedTimeText;
    const parsedTime = parseTime(isSerialDate(dateText) ? convertSerialTime(timeText) : timeText);
    if (!parsedTime) return { error: `${quoteCell(timeText)} is not a time.` };

    const { localTime: sourceTime, utcOffsetMinutes, isApproximate } = parsedTime;
    const statedTime = resolveRecordTime(
      localDate,
      sourceTime,
      utcOffsetMinutes === null ? clock : { ...clock, getUtcOffsetMinutes: () => utcOffsetMinutes },
    );
    const sourceDate = statedTime.localDate;
    // Apps export UTC wherever their user was, whereas any other offset is the user's own.
    const time = utcOffsetMinutes === 0 ? toRecordTime(statedTime.instant, clock) : statedTime;
    if (time.instant <= futureLimit) return { value: { time, sourceDate, sourceTime } };
    // Today's row without a clock time is not in the future merely because it is imported before noon.
    return isApproximate && localDate === now.localDate
      ? { value: { time: now, sourceDate, sourceTime } }
      : { error: 'The date and time are in the future.' };
  };

  // Consecutive rows mostly share their date and time.
  let previous: { dateCell: string; timeCell: string; result: CellResult<RowTime> } | undefined;
  return (dateCell, timeCell) => {
    if (previous?.dateCell !== dateCell || previous.timeCell !== timeCell) {
      previous = { dateCell, timeCell, result: readTime(dateCell, timeCell) };
    }
    return previous.result;
  };
}
