import { buildDose, buildEntry, storeEntries, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { resolveRangePreset } from '../../utils/date/dateRange';
import { doseRepository } from '../treatment/dose/doseRepository';
import { getJournalRange } from './getJournalRange';

test('getJournalRange omits an entry, a dose and a test result dated a year ahead, so "30 days" spans 30', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-02'), buildEntry('2028-01-07')]);
  await storeRecords(context, doseRepository, [buildDose('2028-01-07', 10)]);
  await context.database.execute(
    `INSERT INTO test_result (id, updated_at, local_date, measure_id, value, unit) VALUES ('a', 0, '2028-01-07', 'ace', 1, '')`,
  );
  const journalRange = await getJournalRange(context.database);
  expect(journalRange).toEqual({ startDate: '2027-01-02', endDate: '2027-01-02' });
  expect(resolveRangePreset('30-days', '2027-01-07', journalRange)).toEqual({
    startDate: '2026-12-09',
    endDate: '2027-01-07',
  });
});

test('getJournalRange includes a past entry that is dated tomorrow after westward travel', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-08T01:00+13:00')]);
  expect(await getJournalRange(context.database)).toEqual({ startDate: '2027-01-08', endDate: '2027-01-08' });
});
