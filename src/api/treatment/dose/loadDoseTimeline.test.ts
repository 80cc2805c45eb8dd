import { buildDose, storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { describeCumulativeDose } from '../../../utils/treatment/dose/cumulativeDose';
import { doseRepository } from './doseRepository';
import { loadDoseTimeline } from './loadDoseTimeline';

async function loadTimeline(doses, startDate, endDate) {
  const context = createTestContext();
  await storeRecords(context, doseRepository, doses);
  return loadDoseTimeline(context.database, { startDate, endDate });
}

test('20 mg for 10 days, then 8 mg methylprednisolone for 5 days, is 250 mg however often it was confirmed', async () => {
  const { cumulativeDose } = await loadTimeline(
    [
      buildDose('2026-06-01', 20),
      buildDose('2026-06-03T08:00', 20, { confirmedFromPrevious: true }),
      buildDose('2026-06-03T20:00', 20, { confirmedFromPrevious: true }),
      buildDose('2026-06-11', 8, { drug: 'methylprednisolone' }),
    ],
    '2026-05-01',
    '2026-06-15',
  );
  expect(describeCumulativeDose(cumulativeDose)).toEqual({
    total: '250 mg prednisone-equivalent',
    notes: [
      '3 days recorded, 12 days carried over, 0 days unconfirmed.',
      'Infusions and other medications are not included.',
    ],
  });
});

test('thirty days of 10 and 0 mg are 150 mg and one run, also when confirmed on a 0 mg day', async () => {
  const { cumulativeDose, runs } = await loadTimeline(
    [buildDose('2026-06-01', 10, { alternateDoseMg: 0 }), buildDose('2026-06-08', 0, { alternateDoseMg: 10 })],
    '2026-06-01',
    '2026-06-30',
  );
  expect(cumulativeDose.totalMg).toBe(150);
  expect(runs).toMatchObject([{ doseMg: 10, alternateDoseMg: 0, dayCount: 30, lastRecordDate: '2026-06-08' }]);
});

test('10 mg recorded 40 days ago and confirmed today is flat across the last 30 days', async () => {
  const { dailyDoses, runs } = await loadTimeline(
    [buildDose('2026-11-28', 10), buildDose('2027-01-07', 10, { confirmedFromPrevious: true })],
    '2026-12-09',
    '2027-01-07',
  );
  expect(dailyDoses.map(day => day.doseMg)).toEqual(Array(30).fill(10));
  expect(runs).toMatchObject([{ startDate: '2026-12-09', endDate: '2027-01-07', isUnconfirmed: false }]);
});

test.each([
  ['no later record', buildDose('2026-01-01', 5), [], 9],
  ['a different later dose', buildDose('2026-01-01', 5), [buildDose('2026-06-01', 0)], 9],
  ['the same dose after the range', buildDose('2026-01-01', 5), [buildDose('2026-06-01', 5)], 0],
  [
    'a replaced confirmation',
    buildDose('2026-01-01', 5),
    [buildDose('2026-06-01T08:00', 5), buildDose('2026-06-01', 0)],
    9,
  ],
  ['a record of 0 mg', buildDose('2026-01-01', 0), [], 0],
  ['the 0 mg day of an alternate-day regimen', buildDose('2026-01-01', 0, { alternateDoseMg: 5 }), [], 9],
])('unconfirmed days among the first 40, with %s', async (_name, firstDose, laterDoses, expectedCount) => {
  const { cumulativeDose } = await loadTimeline([firstDose, ...laterDoses], '2026-01-01', '2026-02-09');
  expect(cumulativeDose.dayCounts.unconfirmed).toBe(expectedCount);
});

test('a drug without a conversion factor is named, and gives no total rather than 0 mg', async () => {
  const { cumulativeDose } = await loadTimeline(
    [buildDose('2026-06-01', 6, { drug: 'deflazacort' })],
    '2026-06-01',
    '2026-06-10',
  );
  expect(describeCumulativeDose(cumulativeDose)).toEqual({
    total: 'No total',
    notes: expect.arrayContaining(['Left out for lack of a conversion factor: deflazacort.']),
  });
});

test('a range before the first record is empty', async () => {
  expect(await loadTimeline([buildDose('2026-06-01', 20)], '2026-05-01', '2026-05-31')).toEqual({
    dailyDoses: [],
    plannedDoses: [],
    runs: [],
    cumulativeDose: null,
  });
});
