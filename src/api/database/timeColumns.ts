import type { LocalDate, RecordTime } from '../../utils/date/types';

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
