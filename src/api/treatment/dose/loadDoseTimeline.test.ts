import { buildDose } from '../../../../test/builders';
import { buildPlan, createSteroidJournal } from '../../../../test/steroidJournal';
import { addDays } from '../../../utils/date/localDate';
import { describeCumulativeDose } from '../../../utils/treatment/dose/cumulativeDose';
import { loadDoseTimeline } from './loadDoseTimeline';

async function loadTimeline(doses, startDate, endDate, plan = null) {
  const journal = createSteroidJournal('2027-01-07');
  await journal.storeDoses(doses);
  if (plan) await journal.savePlan(plan);
  return loadDoseTimeline(journal.database, { startDate, endDate });
}

test('loadDoseTimeline counts only the last record of a day, and converts methylprednisolone', async () => {
  const { cumulativeDose } = await loadTimeline(
    [
      buildDose('2026-06-01T08:00', 200),
      buildDose('2026-06-01T09:00', 20),
      buildDose('2026-06-11', 8, { drug: 'methylprednisolone' }),
    ],
    '2026-06-01',
    '2026-06-15',
  );
  expect(describeCumulativeDose(cumulativeDose)).toEqual({
    total: '250 mg on 15 of 15 days, 13 of them carried over (prednisone-equivalent, tablets only).',
    notes: [],
  });
});

test('loadDoseTimeline totals 30 days of 20 mg as 600 mg, despite an equal record a year earlier', async () => {
  const doses = Array.from({ length: 30 }, (_, index) => buildDose(`${addDays('2027-01-07', -index)}T08:00`, 20));
  const { cumulativeDose } = await loadTimeline([...doses, buildDose('2026-01-07', 20)], '2026-10-10', '2027-01-07');
  expect(describeCumulativeDose(cumulativeDose).total).toBe(
    '600 mg on 30 of 90 days, with 60 unconfirmed days left out (prednisone-equivalent, tablets only).',
  );
});

test('loadDoseTimeline totals 30 days of 10 and 0 mg as 150 mg in one run, also if confirmed on a 0 mg day', async () => {
  const { cumulativeDose, runs } = await loadTimeline(
    [buildDose('2026-06-01', 10, { alternateDoseMg: 0 }), buildDose('2026-06-08', 0, { alternateDoseMg: 10 })],
    '2026-06-01',
    '2026-06-30',
  );
  expect(cumulativeDose).toMatchObject({ totalMg: 150, doseDayCount: 15, carriedDayCount: 14 });
  expect(runs).toMatchObject([{ doseMg: 10, alternateDoseMg: 0, dayCount: 30, lastRecordDate: '2026-06-08' }]);
});

test.each([
  ['no later record', {}, [], null, 9],
  ['an equal later dose', {}, [buildDose('2026-06-01', 5)], null, 9],
  ['a skip on day 20', {}, [buildDose('2026-01-20', 0, { isSingleDay: true })], null, 9],
  ['5 confirmed days', { confirmedUntilDate: '2026-01-05' }, [], null, 5],
  ['a confirmation made under a wrong clock', { confirmedUntilDate: '2028-01-05' }, [], null, 9],
  ['"Not sure"', { isContinuationUnknown: true }, [], null, 39],
  ['a stop', { doseMg: 0 }, [], null, 0],
  ['the 0 mg day of alternate days', { doseMg: 0, alternateDoseMg: 5 }, [], null, 9],
  [
    'a plan that changes on day 11',
    {},
    [],
    [
      [10, 5],
      [90, 2.5],
    ],
    30,
  ],
  [
    'a plan whose amount first differs on day 12',
    {},
    [],
    [
      [10, 5],
      [90, 5, 0],
    ],
    29,
  ],
  ['a plan that ends on day 10', {}, [], [[10, 5]], 30],
  [
    'a plan of two equal steps',
    {},
    [],
    [
      [10, 5],
      [90, 5],
    ],
    9,
  ],
])(
  'loadDoseTimeline counts the unconfirmed days among the first 40 of 5 mg, with %s',
  async (_name, overrides, laterDoses, lines, expectedCount) => {
    const doses = [buildDose('2026-01-01', 5, overrides), ...laterDoses];
    const { cumulativeDose } = await loadTimeline(
      doses,
      '2026-01-01',
      '2026-02-09',
      lines && buildPlan('2026-01-01', lines),
    );
    expect(cumulativeDose.unconfirmedDayCount).toBe(expectedCount);
  },
);

test('loadDoseTimeline resumes 10 mg after a skip and an "Only today" dose, also if the range starts after them', async () => {
  const doses = [
    buildDose('2026-06-01', 10),
    buildDose('2026-06-02', 0, { isSingleDay: true }),
    buildDose('2026-06-04', 40, { isSingleDay: true }),
  ];
  const listAmounts = async startDate =>
    (await loadTimeline(doses, startDate, '2026-06-06')).dailyDoses.map(day => day.doseMg);
  expect(await listAmounts('2026-06-01')).toEqual([10, 0, 10, 40, 10, 10]);
  expect(await listAmounts('2026-06-05')).toEqual([10, 10]);
});

test('loadDoseTimeline gives two lone "Only today" doses a run each, and no days between', async () => {
  const doses = ['2026-06-01', '2026-06-05'].map(date => buildDose(date, 40, { isSingleDay: true }));
  const { runs, cumulativeDose } = await loadTimeline(doses, '2026-06-01', '2026-06-10');
  expect(runs.map(run => run.dayCount)).toEqual([1, 1]);
  expect(cumulativeDose.totalMg).toBe(80);
});

test('loadDoseTimeline gives 10 and 5 mg of 15 December as recorded, for a range from the 16th', async () => {
  const { lastDose } = await loadTimeline(
    [buildDose('2026-12-15', 10, { alternateDoseMg: 5 })],
    '2026-12-16',
    '2027-01-07',
  );
  expect(lastDose).toMatchObject({ doseMg: 10, alternateDoseMg: 5, time: { localDate: '2026-12-15' } });
});

test('loadDoseTimeline counts neither a future-dated dose nor the days after today', async () => {
  const doses = [buildDose('2027-01-01', 10), buildDose('2027-01-07T20:00', 40), buildDose('2028-01-07', 40)];
  const { cumulativeDose, lastDose } = await loadTimeline(doses, '2027-01-01', '2028-01-07');
  expect(cumulativeDose).toMatchObject({ totalMg: 70, rangeDayCount: 7 });
  expect(lastDose.doseMg).toBe(10);
});

test('describeCumulativeDose names a drug without a conversion factor, and gives no total rather than 0 mg', async () => {
  const { cumulativeDose } = await loadTimeline(
    [buildDose('2026-06-01', 6, { drug: 'deflazacort' })],
    '2026-06-01',
    '2026-06-10',
  );
  expect(describeCumulativeDose(cumulativeDose)).toEqual({
    total: 'No total.',
    notes: ['Left out for lack of a conversion factor: deflazacort.'],
  });
});

test('loadDoseTimeline is empty for a range before the first record', async () => {
  expect(await loadTimeline([buildDose('2026-06-01', 20)], '2026-05-01', '2026-05-31')).toEqual({
    dailyDoses: [],
    plannedDoses: [],
    runs: [],
    cumulativeDose: null,
    lastDose: null,
  });
});
