import { buildEntry, storeEntries } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { getToday } from '../../utils/date/recordTime';
import { listRepeatSymptoms } from './listRepeatSymptoms';

async function listRepeatIds(entries) {
  const context = createTestContext();
  await storeEntries(
    context,
    entries.map(([date, symptomId]) => buildEntry(date, { symptomId })),
  );
  return (await listRepeatSymptoms(context.database, getToday(context.clock))).map(({ id }) => id);
}

test('listRepeatSymptoms returns the four of five symptoms that were logged last, in order of first entry', async () => {
  const ids = await listRepeatIds([
    ['2026-12-31', 'joint-pain'],
    ['2027-01-01', 'cough'],
    ['2027-01-02', 'fatigue'],
    ['2027-01-03', 'headache'],
    ['2027-01-04', 'flank-pain'],
    ['2027-01-05', 'joint-pain'],
    ['2027-01-06', 'joint-pain'],
  ]);
  expect(ids).toEqual(['joint-pain', 'fatigue', 'headache', 'flank-pain']);
});

test('listRepeatSymptoms adds the latest older symptoms if the last 14 days have only one', async () => {
  const ids = await listRepeatIds([
    ['2026-11-01', 'cough'],
    ['2026-11-02', 'joint-pain'],
    ['2026-11-03', 'headache'],
    ['2026-11-04', 'flank-pain'],
    ['2027-01-06', 'fatigue'],
  ]);
  expect(ids).toEqual(['joint-pain', 'headache', 'flank-pain', 'fatigue']);
});
