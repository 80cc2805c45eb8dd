import { createTestContext } from '../../../test/createTestContext';
import { logDay } from '../../../test/dayLogSteps';
import { listSymptomFrequencies } from './severitySeries';

test('listSymptomFrequencies orders symptoms of equal days present by severity, and keeps one outside the range', async () => {
  const context = createTestContext();
  await logDay(context, '2026-12-01', { rash: 9 });
  await logDay(context, '2027-01-06', { bruising: 2, fatigue: 7, fever: 0 });
  expect(
    await listSymptomFrequencies(context.database, { startDate: '2027-01-01', endDate: '2027-01-07' }),
  ).toMatchObject([
    { id: 'fatigue', dayCount: 1, presentDayCount: 1 },
    { id: 'bruising', dayCount: 1, presentDayCount: 1 },
    { id: 'fever', dayCount: 1, presentDayCount: 0 },
    { id: 'rash', dayCount: 0, presentDayCount: 0 },
  ]);
});
