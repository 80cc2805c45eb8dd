import { isLocalTime, parseUtcOffsetMinutes } from '../../date/recordTime';
import type { LocalTime } from '../../date/types';
import { toKeyword } from '../cellText';

export interface ParsedTime {
  localTime: LocalTime;
  /** True for an empty cell or a part of the day, whose `localTime` is a convention. */
  isApproximate: boolean;
  /** Null if the cell names no offset. */
  utcOffsetMinutes: number | null;
}

const MINUTES_PER_DAY = 1440;

const TIMES_BY_DAY_PART = new Map([
  ['', '12:00'],
  ['-', '12:00'],
  ['n/a', '12:00'],
  ['all day', '12:00'],
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['pre', '03:00'],
  ['am', '09:00'],
  ['morning', '09:00'],
  ['mid', '15:00'],
  ['afternoon', '15:00'],
  ['pm', '21:00'],
  ['evening', '21:00'],
  ['night', '23:00'],
  ['bedtime', '23:00'],
]);

/** A zone abbreviation such as EST has several meanings, so its time is read in the phone's zone. */
const CLOCK_TIME =
  /^(\d{1,2})(?:[:.h]?(\d{2})(?:[:.]\d{2}(?:[.,]\d+)?)?)?h? ?(?:([ap])\.? ?m)? ?(?:(z|utc|gmt|(?:(?:utc|gmt)[+-]\d{1,2}|[+-]\d{2})(?::?\d{2})?)|uhr|[a-z]{1,2}[sde]t)?$/;

/** Converts a spreadsheet's serial time, such as `0.25`, to `6:00`. Any other `cell` is returned as it is. */
export function convertSerialTime(cell: string): string {
  if (!/^0?[.,]\d+$/.test(cell)) return cell;
  const minuteOfDay = Math.min(Math.round(Number(cell.replace(',', '.')) * MINUTES_PER_DAY), MINUTES_PER_DAY - 1);
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

/** Parses `08:30`, `8.30`, `8:30:00 PM`, `8pm`, `08:30+01:00` or a part of the day. */
export function parseTimeCell(cell: string): ParsedTime | null {
  const keyword = toKeyword(cell).replace(/\.$/, '');
  const conventionalTime = TIMES_BY_DAY_PART.get(keyword);
  if (conventionalTime) return { localTime: conventionalTime, isApproximate: true, utcOffsetMinutes: null };

  const [, hourText, minuteText = '00', meridiem, offsetText] = CLOCK_TIME.exec(keyword) ?? [];
  if (hourText === undefined || (meridiem && Number(hourText) > 12)) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const localTime = `${String(hour).padStart(2, '0')}:${minuteText}`;
  const utcOffsetMinutes = offsetText ? parseUtcOffsetMinutes(offsetText) : null;
  return isLocalTime(localTime) && Math.abs(utcOffsetMinutes ?? 0) <= 14 * 60
    ? { localTime, isApproximate: false, utcOffsetMinutes }
    : null;
}
