import type { SqlExecutor } from '../../src/api/database/Database';
import { symptomFreeDayRepository } from '../../src/api/logging/entry/symptomFreeDayRepository';
import { fssRepository } from '../../src/api/logging/fss/fssRepository';
import { fatigueRatingRepository } from '../../src/api/watch/fatigueRatingRepository';
import type { Instant } from '../../src/utils/date/types';
import { createSymptomFreeDay } from '../../src/utils/logging/entry/createSymptomFreeDay';
import type { FatigueRating } from '../../src/utils/logging/scales/types';
import type { Timeline } from './timeline';

/** Inserts weekly FSS check-ins, the watch's fatigue ratings and symptom-free days. */
export async function insertSampleCheckIns(transaction: SqlExecutor, timeline: Timeline, now: Instant): Promise<void> {
  const { random, createTimedRecord } = timeline;
  const days = timeline.days.filter(day => day.kind !== 'gap');

  const checkIns = days
    .filter(day => day.daysAgo % 7 === 2)
    .map(day => ({
      ...createTimedRecord(day, 18, 21),
      items: Array.from({ length: 9 }, () => random.nextScore(2.8 + 3.2 * day.activity, 1, 7)),
    }));
  const ratings = days
    .filter(day => day.kind === 'logged' && random.nextBoolean(0.3))
    .map((day): FatigueRating => ({
      ...createTimedRecord(day, 13, 20),
      rating: random.nextScore(1.8 + 2.8 * day.activity, 1, 5),
      source: 'watch',
    }));
  const symptomFreeDays = days
    .filter(day => day.kind === 'symptom-free')
    .map(day => createSymptomFreeDay(createTimedRecord(day, 20, 22).time));

  await fssRepository.insertRecords(transaction, checkIns, now);
  await fatigueRatingRepository.insertRecords(transaction, ratings, now);
  await symptomFreeDayRepository.insertRecords(transaction, symptomFreeDays, now);
}
