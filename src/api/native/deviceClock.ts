import { getTimeZone } from 'react-native-localize';

import { MS_PER_DAY } from '../../utils/date/localDate';
import type { Clock, Instant } from '../../utils/date/types';

const MINUTES_PER_DAY = 1440;

/**
 * Returns the offset function of the system's current time zone. Hermes delegates `Intl` to the system, and a
 * formatter takes the zone at construction. It gets no `timeZone` option, which rejects some names that systems use.
 */
function createOffsetReader(): Clock['getUtcOffsetMinutes'] {
  // Separate formats, because `formatToParts` on iOS mislabels the parts after a separator of two characters.
  const dayFormat = new Intl.DateTimeFormat('en-US', { day: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: 'numeric', hour12: false });
  const offsetsByDayNumber = new Map<number, number>();

  function readOffset(instant: Instant): number {
    const parts = Object.fromEntries(timeFormat.formatToParts(instant).map(({ type, value }) => [type, value]));
    // The 12-hour setting of iOS can override `hour12`, and midnight can be hour 24.
    const hour = (Number(parts.hour) % (parts.dayPeriod ? 12 : 24)) + (parts.dayPeriod === 'PM' ? 12 : 0);
    const utcDate = new Date(instant);
    const difference = (hour - utcDate.getUTCHours()) * 60 + Number(parts.minute) - utcDate.getUTCMinutes();
    const isSameDay = Number(dayFormat.format(instant)) === utcDate.getUTCDate();
    return isSameDay ? difference : difference - Math.sign(difference) * MINUTES_PER_DAY;
  }

  function getOffsetAtDayStart(dayNumber: number): number {
    const offset = offsetsByDayNumber.get(dayNumber) ?? readOffset(dayNumber * MS_PER_DAY);
    offsetsByDayNumber.set(dayNumber, offset);
    return offset;
  }

  // Formatting is a native call, so only a day that contains a transition is read per instant.
  return (instant: Instant) => {
    const dayNumber = Math.floor(instant / MS_PER_DAY);
    const offset = getOffsetAtDayStart(dayNumber);
    return offset === getOffsetAtDayStart(dayNumber + 1) ? offset : readOffset(instant);
  };
}

let currentZone: { name: string; getOffset: Clock['getUtcOffsetMinutes'] } | undefined;

/** Hermes caches the UTC offset of `Date` for the life of the process, so after travel only the system has it right. */
export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getUtcOffsetMinutes(instant) {
    const name = getTimeZone();
    if (currentZone?.name !== name) currentZone = { name, getOffset: createOffsetReader() };
    return currentZone.getOffset(instant);
  },
};
