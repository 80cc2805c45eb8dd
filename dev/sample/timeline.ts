import { v7 } from 'uuid';

import { addDays, MS_PER_DAY, MS_PER_MINUTE } from '../../src/utils/date/localDate';
import { createRecordTime, getCurrentRecordTime } from '../../src/utils/date/recordTime';
import type { Clock, LocalDate } from '../../src/utils/date/types';
import type { TimedRecord } from '../../src/utils/record/types';
import { createRandom, type Random } from './random';

export interface SampleDay {
  localDate: LocalDate;
  daysAgo: number;
  utcOffsetMinutes: number;
  /** In [0, 1]: near 0 in remission and near 1 at the peak of a flare. */
  activity: number;
  kind: 'logged' | 'symptom-free' | 'gap';
}

export interface Timeline {
  random: Random;
  today: LocalDate;
  /** Oldest first, ending today. */
  days: SampleDay[];
  /** For each flare, newest first, the number of days since its peak. A taper starts at each peak. */
  flarePeaks: number[];
  /** Returns a UUID that depends only on the seed and on `date`. */
  createId(date: LocalDate): string;
  /** Returns an id and a time on `day` between two hours of the day, never later than now. */
  createTimedRecord(day: SampleDay, startHour: number, endHour: number): TimedRecord;
}

/** The latest flare's rise and taper both fall inside the 90-day range. */
const LATEST_PEAK_DAYS_AGO = 68;
const FLARE_RISE_DAYS = 11;
const FLARE_DECAY_DAYS = 48;

function createFlarePeaks(random: Random, dayCount: number): number[] {
  const peaks: number[] = [];
  for (let daysAgo = LATEST_PEAK_DAYS_AGO; peaks.length === 0 || daysAgo < dayCount;) {
    peaks.push(daysAgo);
    daysAgo += random.nextInteger(240, 480);
  }
  return peaks;
}

function getActivity(daysAgo: number, flarePeaks: readonly number[]): number {
  const flareLevels = flarePeaks.map(peak =>
    Math.exp(daysAgo > peak ? (peak - daysAgo) / FLARE_RISE_DAYS : (daysAgo - peak) / FLARE_DECAY_DAYS),
  );
  return 0.06 + 0.06 * Math.sin(daysAgo / 5) + 0.88 * Math.max(...flareLevels);
}

export function createTimeline(clock: Clock, seed: number, dayCount: number): Timeline {
  const random = createRandom(seed);
  const now = getCurrentRecordTime(clock);
  const flarePeaks = createFlarePeaks(random, dayCount);

  function chooseKind(daysAgo: number, activity: number): SampleDay['kind'] {
    if (daysAgo < 3) return 'logged';
    const isInLongGap = daysAgo % 190 >= 118 && daysAgo % 190 < 130;
    if (isInLongGap || random.nextBoolean(0.07)) return 'gap';
    return activity < 0.15 && random.nextBoolean(0.16) ? 'symptom-free' : 'logged';
  }

  const days = Array.from({ length: dayCount }, (_, index): SampleDay => {
    const daysAgo = dayCount - 1 - index;
    const localDate = addDays(now.localDate, -daysAgo);
    const activity = getActivity(daysAgo, flarePeaks);
    const localNoon = Date.parse(localDate) + MS_PER_DAY / 2 - now.utcOffsetMinutes * MS_PER_MINUTE;
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(localNoon);
    return { localDate, daysAgo, utcOffsetMinutes, activity, kind: chooseKind(daysAgo, activity) };
  });

  const createUuid = (msecs: number): string =>
    v7({ msecs, random: new Uint8Array(16).map(() => random.nextInteger(0, 255)) });

  return {
    random,
    today: now.localDate,
    days,
    flarePeaks,
    createId: date => createUuid(Date.parse(date)),
    createTimedRecord({ localDate, utcOffsetMinutes }, startHour, endHour) {
      const midnight = Date.parse(localDate) - utcOffsetMinutes * MS_PER_MINUTE;
      const endMinute = Math.min(endHour * 60, Math.floor((now.instant - midnight) / MS_PER_MINUTE));
      const instant = midnight + random.nextInteger(Math.min(startHour * 60, endMinute), endMinute) * MS_PER_MINUTE;
      return { id: createUuid(instant), time: createRecordTime(instant, utcOffsetMinutes) };
    },
  };
}
