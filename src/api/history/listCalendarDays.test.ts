import { buildTime, storeRecords } from '../../../test/builders';
import { createHistoryJournal } from '../../../test/historyJournal';
import { createSymptomFreeDay } from '../../utils/logging/entry/createSymptomFreeDay';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { listCalendarDays } from './listCalendarDays';

test.each([
  [{}, { 2: 0, 4: null, 5: null, 6: 7, 7: 2, 21: null }],
  [{ symptomId: 'cough' }, { 6: 4 }],
  [{ organ: 'skin' }, { 7: 2 }],
  [{ kinds: ['intake'] }, { 5: null, 6: null }],
  [{ searchText: 'cough' }, { 6: 4, 21: null }],
])('listCalendarDays with the filter %j gives the January severities %j', async (filter, expectedSeverities) => {
  const context = await createHistoryJournal();
  await storeRecords(context, symptomFreeDayRepository, [createSymptomFreeDay(buildTime('2027-01-02'))]);
  const range = { startDate: '2027-01-01', endDate: '2027-01-31' };
  const days = await listCalendarDays(context.database, { ...filter, range });
  expect(Object.fromEntries(days.map(day => [Number(day.localDate.slice(8)), day.highestSeverity]))).toEqual(
    expectedSeverities,
  );
});
