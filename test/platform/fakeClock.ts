import type { Clock, Instant } from '../../src/utils/date/types';

export interface FakeClock extends Clock {
  /** `now` is an Instant or an ISO 8601 string with an offset. */
  setNow(now: Instant | string): void;
  advanceTime(milliseconds: number): void;
  /** `timeZone` is an IANA name. */
  setTimeZone(timeZone: string): void;
}

function createOffsetFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
}

/** Returns a clock that moves only when it is set. */
export function createFakeClock(initialNow: Instant | string, initialTimeZone: string): FakeClock {
  let now = new Date(initialNow).getTime();
  let offsetFormat = createOffsetFormat(initialTimeZone);
  return {
    getNow: () => now,
    getUtcOffsetMinutes(instant) {
      const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(instant)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
    setNow(nextNow) {
      now = new Date(nextNow).getTime();
    },
    advanceTime(milliseconds) {
      now += milliseconds;
    },
    setTimeZone(timeZone) {
      offsetFormat = createOffsetFormat(timeZone);
    },
  };
}
