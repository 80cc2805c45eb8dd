import { buildEntry, storeEntries } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { listRecentSymptoms } from './symptomRepository';

test('listRecentSymptoms ignores a rating of 0 and a future-dated entry, and orders a tie by first use', async () => {
  const context = createTestContext();
  await storeEntries(context, [
    buildEntry('2027-01-01', { symptomId: 'rash' }),
    buildEntry('2027-01-05', { symptomId: 'rash' }),
    buildEntry('2027-01-05', { symptomId: 'cough' }),
    buildEntry('2027-01-06', { symptomId: 'fever', severity: 0 }),
    buildEntry('2028-01-06', { symptomId: 'thirst' }),
  ]);
  expect((await listRecentSymptoms(context.database, 4)).map(symptom => symptom.id)).toEqual(['rash', 'cough']);
});
