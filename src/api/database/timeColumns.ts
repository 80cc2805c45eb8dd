import { createRecordTime, getFutureLimit } from '../../utils/date/recordTime';
import type { DateRange, LocalDate, RecordTime } from '../../utils/date/types';
import type { SqlValue } from '../platform/SqlDatabase';
import type { SqlExecutor } from './Database';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Wider than the dates that a form accepts, since a wrong clock can store any. */
export const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

export type TimeColumns = {
  occurred_at: number;
  utc_offset_minutes: number;
  local_date: LocalDate;
};

/** The ORDER BY terms of every timed table. The id breaks ties, and ids are time-ordered. */
export const OLDEST_FIRST = 'local_date, occurred_at, id';
export const NEWEST_FIRST = 'local_date DESC, occurred_at DESC, id DESC';

export function toTimeColumns(time: RecordTime): TimeColumns {
  return { occurred_at: time.instant, utc_offset_minutes: time.utcOffsetMinutes, local_date: time.localDate };
}

export function fromTimeColumns(row: TimeColumns): RecordTime {
  return { instant: row.occurred_at, utcOffsetMinutes: row.utc_offset_minutes, localDate: row.local_date };
}

/** Returns the SQL condition that omits future-dated rows, which count in no range, total, due list or reminder. */
export function excludeFutureDated({ clock }: SqlExecutor, instantColumn = 'occurred_at'): string {
  return `${instantColumn} <= ${getFutureLimit(clock.getNow())}`;
}

/** `excludeFutureDated` for rows without an instant. Such a row is future-dated if its date has begun in no time zone. */
export function excludeFutureLocalDates({ clock }: SqlExecutor, dateColumn = 'local_date'): string {
  return `${dateColumn} <= '${createRecordTime(clock.getNow(), MAX_UTC_OFFSET_MINUTES).localDate}'`;
}

/** Selects `column`, an `updated_at`. One from a wrong clock ranks below every real edit, and above no edit. */
export function selectTrustedVersion(executor: SqlExecutor, column = 'updated_at'): string {
  return `iif(${excludeFutureDated(executor, column)}, ${column}, 1)`;
}

/** Returns the condition for the timed rows that count in a range. It binds the start date and then the end date. */
export function matchTimedRange(executor: SqlExecutor): string {
  return `local_date BETWEEN ? AND ? AND ${excludeFutureDated(executor)}`;
}

/** Returns the parameters of `count` consecutive conditions from `matchTimedRange`. */
export function bindRange({ startDate, endDate }: DateRange, count = 1): SqlValue[] {
  return Array.from({ length: count }, () => [startDate, endDate]).flat();
}
