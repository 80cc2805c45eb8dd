import { buildDose } from '../../../../test/builders';
import { buildPeriod, buildPlan, createSteroidJournal } from '../../../../test/steroidJournal';
import { createPeriodValues, validateEarlierDoses } from '../../../utils/treatment/doseReview/earlierDosesForm';
import { confirmAllSpans } from '../../../utils/treatment/doseReview/reviewSpans';

const YEARLY_AMOUNTS = [40, 30, 20, 15, 10, 7.5, 5, 2.5];
// 2020 and 2024 are leap years.
const EIGHT_YEAR_TOTAL_MG = 130 * 365 + 30 + 7.5;

async function confirmAll(journal, answer) {
  const spans = await journal.loadSpans();
  await journal.runCommand(await journal.loadRecords('2019-01-01'), async (records, { clock }) => ({
    records: confirmAllSpans(records, spans, answer, clock),
  }));
}

test('confirmAllSpans gives the whole total of eight years stored as one record per change', async () => {
  const journal = createSteroidJournal('2026-12-31');
  await journal.storeDoses(YEARLY_AMOUNTS.map((doseMg, index) => buildDose(`${2019 + index}-01-01`, doseMg)));
  await confirmAll(journal, 'every-day');
  expect(await journal.loadTotal('2019-01-01')).toMatchObject({ totalMg: EIGHT_YEAR_TOTAL_MG, carriedDayCount: 0 });
});

test('confirmAllSpans records planned days before the first record and after a stop', async () => {
  const journal = createSteroidJournal('2026-03-05');
  await journal.savePlan(buildPlan('2026-01-01', [[5, 40]], 'first'));
  await journal.savePlan(buildPlan('2026-03-01', [[5, 20]], 'second'));
  await journal.storeDoses([buildDose('2026-01-06', 0)]);
  await confirmAll(journal, 'as-planned');
  expect((await journal.loadTotal('2026-01-01')).totalMg).toBe(300);
});

test('addEarlierDoses totals eight years of rows without a question', async () => {
  const journal = createSteroidJournal('2026-12-31');
  await journal.addEarlierDoses(
    YEARLY_AMOUNTS.map((doseMg, index) => buildPeriod(`${2019 + index}-01-01`, `${2019 + index}-12-31`, doseMg)),
  );
  expect((await journal.loadTotal('2019-01-01')).totalMg).toBe(EIGHT_YEAR_TOTAL_MG);
});

test.each([
  ['stopped', 0],
  ['not-sure', 355],
])(
  'addEarlierDoses carries no dose beyond a row, and the answer %s leaves %d days unconfirmed',
  async (answer, unconfirmedDayCount) => {
    const journal = createSteroidJournal('2026-12-31');
    await journal.addEarlierDoses(
      [buildPeriod('2026-01-01', '2026-01-05', 40), buildPeriod('2026-10-01', '2026-10-05', 40)],
      [['askAboutPeriodEnds', answer]],
    );
    expect(await journal.loadTotal('2026-01-01')).toMatchObject({ totalMg: 400, unconfirmedDayCount });
  },
);

test.each([
  ['confirmed days of 5 mg', buildDose('2026-01-01', 5, { confirmedUntilDate: '2026-12-31' }), 360 * 5 + 200],
  ['a stop', buildDose('2026-01-01', 0), 200],
])('addEarlierDoses inside %s resumes that after the row', async (_name, dose, totalMg) => {
  const journal = createSteroidJournal('2026-12-31');
  await journal.storeDoses([dose]);
  await journal.addEarlierDoses([buildPeriod('2026-03-01', '2026-03-05', 40)]);
  expect(await journal.loadTotal('2026-01-01')).toMatchObject({ totalMg, carriedDayCount: 0, unconfirmedDayCount: 0 });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'addEarlierDoses until yesterday, with still taken being %j, leaves %d slots due today',
  async (isStillTaken, expectedCount) => {
    const journal = createSteroidJournal('2026-01-06');
    await journal.addEarlierDoses([buildPeriod('2026-01-01', '2026-01-05', 40)], [['askIfStillTaken', isStillTaken]]);
    expect((await journal.loadDay()).slots).toHaveLength(expectedCount);
  },
);

test('addEarlierDoses asks before it replaces a different record, and keeps a skip', async () => {
  const journal = createSteroidJournal('2026-01-10');
  await journal.storeDoses([buildDose('2026-01-01', 0, { isSingleDay: true }), buildDose('2026-01-05', 15)]);
  const periods = [buildPeriod('2026-01-01', '2026-01-10', 20)];
  expect(await journal.addEarlierDoses(periods, [['confirmReplacement', false]])).toBeNull();
  await journal.addEarlierDoses(periods, [['confirmReplacement', true]]);
  expect((await journal.loadTotal('2026-01-01')).totalMg).toBe(180);
});

test.each([
  ['2026-01-05', '2026-01-09', '5', 'These days overlap period 1. A day can have only one dose.'],
  ['2026-01-09', '2026-01-06', '5', 'The “To” date is before the “From” date.'],
  ['2026-01-06', '2026-01-11', '5', 'The date cannot be in the future.'],
  ['2026-01-06', '2026-01-10', '', 'The dose is missing.'],
])('validateEarlierDoses refuses a second row from %s to %s of %j mg', (startDate, endDate, dose, expectedError) => {
  const rows = [
    { ...createPeriodValues('prednisone', { startDate: '2026-01-01', endDate: '2026-01-05' }), dose: '10' },
    { ...createPeriodValues('prednisone', { startDate, endDate }), dose },
  ];
  expect(Object.values(validateEarlierDoses(rows, '2026-01-10').errors).filter(Boolean)).toEqual([expectedError]);
});
