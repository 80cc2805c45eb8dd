import { buildEntry, buildTime, storeEntries, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { getDayLogId } from '../../utils/logging/dayLog/dayLogIds';
import { dayLogRepository } from '../logging/dayLog/dayLogRepository';
import { fatigueRatingRepository } from '../watch/fatigueRatingRepository';
import { loadTodayEntries } from './loadTodayEntries';

const DATE = '2027-01-06';

test('loadTodayEntries returns the newest 30 of 30 entries and a later fatigue rating', async () => {
  const context = createTestContext();
  const entries = Array.from({ length: 30 }, (_, index) => buildEntry(`${DATE}T08:${59 - index}`));
  await storeEntries(context, entries);
  await storeRecords(context, fatigueRatingRepository, [
    { id: 'rating', time: buildTime(`${DATE}T09:00`), rating: 4, source: 'watch' },
  ]);

  const { items, isTruncated } = await loadTodayEntries(context.database, DATE);
  expect(items.map(item => item.record.id)).toEqual(['rating', ...entries.slice(0, 29).map(({ id }) => id)]);
  expect(isTruncated).toBe(true);
});

test('loadTodayEntries returns a morning entry after an evening day log of 30 ratings', async () => {
  const context = createTestContext();
  const dayLogId = getDayLogId(DATE);
  await storeRecords(context, dayLogRepository, [
    { id: dayLogId, time: buildTime(`${DATE}T20:00`), activityLevel: null, sleepQuality: null, notes: '' },
  ]);
  const entry = buildEntry(`${DATE}T08:00`);
  await storeEntries(context, [entry, ...Array.from({ length: 30 }, () => buildEntry(`${DATE}T20:00`, { dayLogId }))]);

  expect(await loadTodayEntries(context.database, DATE)).toMatchObject({
    items: [{ record: { id: entry.id } }],
    isTruncated: false,
  });
});
