/** A calendar day as `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;

/** A wall-clock time as 24-hour `HH:mm`. */
export type LocalTime = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A range of calendar days that includes both `startDate` and `endDate`. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Includes both dates. A null `endDate` means that it continues. */
export interface DateInterval {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

/** When a record happened. Fixed at save time, so travel and daylight saving never move a record. */
export interface RecordTime {
  instant: Instant;
  /** Minutes east of UTC. */
  utcOffsetMinutes: number;
  localDate: LocalDate;
}

export interface Clock {
  getNow(): Instant;
  /** Returns the offset, in minutes east of UTC, of the device's current time zone at `instant`. */
  getUtcOffsetMinutes(instant: Instant): number;
}
