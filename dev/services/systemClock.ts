import type { Clock } from '../../src/utils/date/types';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  // Subtraction from 0 avoids -0 in UTC.
  getUtcOffsetMinutes: instant => 0 - new Date(instant).getTimezoneOffset(),
};
