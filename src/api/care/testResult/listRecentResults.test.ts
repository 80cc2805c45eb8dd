import { storeRecords } from '../../../../test/builders';
import { buildTestResult } from '../../../../test/careBuilders';
import { createTestContext } from '../../../../test/createTestContext';
import { listRecentResults, testResultRepository } from './testResultRepository';

test('listRecentResults omits a result dated a month ahead', async () => {
  const context = createTestContext();
  const buildResult = (localDate, value) => buildTestResult(localDate, 'ace', value, 'U/L');
  await storeRecords(context, testResultRepository, [buildResult('2027-01-05', 60), buildResult('2027-02-07', 90)]);
  expect(await listRecentResults(context.database, 2)).toMatchObject([{ results: [{ value: 60 }] }]);
});
