import moment from 'moment';

import { fromDayNumber, MS_PER_DAY, MS_PER_MINUTE } from './localDate';
import type { Clock, Instant, LocalDate, LocalTime, RecordTime } from './types';

const FUTURE_LIMIT_MS = moment.duration(5, 'minutes').asMilliseconds();

export function createRecordTime(instant: Instant, utcOffsetMinutes: number): RecordTime {
  const dayNumber = Math.floor((instant + utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY);
  return { instant, utcOffsetMinutes, localDate: fromDayNumber(dayNumber) };
}

/** Returns `instant` in the time zone of `clock`. */
export function toRecordTime(instant: Instant, clock: Clock): RecordTime {
  return createRecordTime(instant, clock.getUtcOffsetMinutes(instant));
}

export function getCurrentRecordTime(clock: Clock): RecordTime {
  return toRecordTime(clock.getNow(), clock);
}

/** Returns the calendar day of `instant` in the time zone of `clock`. */
export function getLocalDate(instant: Instant, clock: Clock): LocalDate {
  return toRecordTime(instant, clock).localDate;
}

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock.getNow(), clock);
}

/**
 * Resolves a wall-clock `date` and `time` in the time zone of `clock`. A time that daylight saving repeats
 * resolves to its first occurrence, and a time that it skips moves forward by the length of the gap.
 */
export function resolveRecordTime(date: LocalDate, time: LocalTime, clock: Clock): RecordTime {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const toInstant = (offset: number): Instant => wallClockMs - offset * MS_PER_MINUTE;
  const earlierOffset = clock.getUtcOffsetMinutes(wallClockMs - MS_PER_DAY);
  const actualOffset = clock.getUtcOffsetMinutes(toInstant(earlierOffset));
  const isSkipped =
    actualOffset !== earlierOffset && clock.getUtcOffsetMinutes(toInstant(actualOffset)) !== actualOffset;
  return isSkipped
    ? createRecordTime(toInstant(earlierOffset), actualOffset)
    : { instant: toInstant(actualOffset), utcOffsetMinutes: actualOffset, localDate: date };
}

/** Returns whether `time` was recorded at another offset than the time zone of `clock` has at that instant. */
export function hasDifferentOffset(time: RecordTime, clock: Clock): boolean {
  return clock.getUtcOffsetMinutes(time.instant) !== time.utcOffsetMinutes;
}

/**
 * Returns `original` moved to the wall-clock `date` and `time` in its own offset. A record of the present time zone
 * follows that zone across a change of daylight saving.
 */
export function moveRecordTime(original: RecordTime, date: LocalDate, time: LocalTime, clock: Clock): RecordTime {
  const moved = resolveRecordTime(date, time, { ...clock, getUtcOffsetMinutes: () => original.utcOffsetMinutes });
  return hasDifferentOffset(moved, clock) && !hasDifferentOffset(original, clock)
    ? resolveRecordTime(date, time, clock)
    : moved;
}

export function isSameMinute(left: RecordTime, right: RecordTime): boolean {
  return (
    left.utcOffsetMinutes === right.utcOffsetMinutes &&
    Math.floor(left.instant / MS_PER_MINUTE) === Math.floor(right.instant / MS_PER_MINUTE)
  );
}

/** Returns the wall-clock time at which the record was logged, whatever the current time zone. */
export function getLocalTime({ instant, utcOffsetMinutes }: RecordTime): LocalTime {
  return new Date(instant + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(11, 16);
}

/** Returns the offset at the end of `text`, such as `+01:00`, `-0530` or `+1`, in minutes. Without one it returns 0. */
export function parseUtcOffsetMinutes(text: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d{1,2}):?(\d{2})?$/.exec(text) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** Returns the latest instant that a record of a past event can have. */
export function getFutureLimit(now: Instant): Instant {
  return now + FUTURE_LIMIT_MS;
}

export function isBeyondFutureLimit(instant: Instant, now: Instant): boolean {
  return instant > getFutureLimit(now);
}

/** Returns the user-facing error for the `time` of a past event, or undefined if it is valid. */
export function validateRecordTime(time: RecordTime, now: Instant): string | undefined {
  return isBeyondFutureLimit(time.instant, now) ? 'The date and time cannot be in the future.' : undefined;
}
