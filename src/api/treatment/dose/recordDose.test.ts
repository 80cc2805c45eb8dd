import { buildDose, buildTime } from '../../../../test/builders';
import { buildPlan, createSteroidJournal } from '../../../../test/steroidJournal';
import { createDateFormatter } from '../../../utils/date/dateFormatter';
import { addDays } from '../../../utils/date/localDate';
import { describeCurrentDose } from '../../../utils/treatment/dose/describeDose';
import { stopDose } from '../../../utils/treatment/dose/recordDose';
import { keepCurrentPlan } from '../course/saveCourse';
import { loadSteroidSummary } from './loadSteroidSummary';

const formatter = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });

async function confirmDaily(journal, firstDate, dayCount) {
  for (let index = 0; index < dayCount; index++) {
    journal.setToday(addDays(firstDate, index));
    await journal.confirmDose();
  }
}

async function recordStop(journal, today, answers) {
  journal.setToday(today);
  return journal.runCommand(
    await journal.loadDayRecords(),
    (records, context) => stopDose(records, today, context),
    answers,
  );
}

async function createJournalAfterJanuaryCourse() {
  const journal = createSteroidJournal('2026-01-01');
  await journal.editDose(buildDose('2026-01-01T08:00', 40));
  await confirmDaily(journal, '2026-01-02', 4);
  journal.setToday('2026-10-01');
  return journal;
}

async function createJournalOnPlan(lines, overrides = {}) {
  const journal = createSteroidJournal('2026-01-01');
  await journal.savePlan(buildPlan('2026-01-01', lines));
  await journal.editDose(buildDose('2026-01-01T08:00', lines[0][1], overrides));
  return journal;
}

test('confirmDose totals 40 mg on 1–5 January and 1–5 October as 400 mg once the stops are given', async () => {
  const journal = await createJournalAfterJanuaryCourse();
  await journal.confirmDose([
    ['askAboutSpan', 'stopped'],
    ['askStopDate', '2026-01-06'],
  ]);
  await confirmDaily(journal, '2026-10-02', 4);
  await recordStop(journal, '2026-12-31', [['askStopDate', '2026-10-06']]);
  expect(await journal.loadTotal('2026-01-01')).toMatchObject({
    totalMg: 400,
    doseDayCount: 10,
    unconfirmedDayCount: 0,
  });
});

test.each([
  ['every-day', 274 * 40, 0],
  ['not-sure', 6 * 40, 1],
])(
  'confirmDose with the answer %s totals %d mg, asks once, and leaves %d spans to review',
  async (answer, expectedMg, expectedCount) => {
    const journal = await createJournalAfterJanuaryCourse();
    await journal.confirmDose([['askAboutSpan', answer]]);
    expect((await journal.loadTotal('2026-01-01')).totalMg).toBe(expectedMg);
    await journal.answerSlot('08:00', 'taken');
    await confirmDaily(journal, '2026-10-02', 1);
    expect(await journal.loadSpans()).toHaveLength(expectedCount);
  },
);

test('confirmDose with a stop on 1 April asks again about the days before it, and its Undo restores everything', async () => {
  const journal = await createJournalAfterJanuaryCourse();
  const recordsBefore = await journal.loadRecords('2026-01-01');
  const { undoCommand } = await journal.confirmDose([
    ['askAboutSpan', 'stopped'],
    ['askStopDate', '2026-04-01'],
    ['askAboutSpan', 'every-day'],
  ]);
  expect((await journal.loadTotal('2026-01-01')).totalMg).toBe(91 * 40);
  await undoCommand();
  expect(await journal.loadRecords('2026-01-01')).toEqual(recordsBefore);
});

test('confirmDose on a day inside confirmed days keeps the later ones confirmed', async () => {
  const journal = await createJournalAfterJanuaryCourse();
  await journal.confirmDose([['askAboutSpan', 'every-day']]);
  await journal.confirmDose([], buildTime('2026-03-01'));
  expect(await journal.loadTotal('2026-01-01')).toMatchObject({ totalMg: 274 * 40, carriedDayCount: 0 });
});

test('stopDose after a plan of 40, 30, 20 and 10 mg with only day 1 recorded totals 500 mg as planned', async () => {
  const journal = await createJournalOnPlan([
    [5, 40],
    [5, 30],
    [5, 20],
    [5, 10],
  ]);
  expect(await journal.loadDay('2026-01-25')).toMatchObject({ isStale: true, due: null, slots: [] });
  await recordStop(journal, '2026-01-25', [
    ['askStopDate', question => question.initialDate],
    ['askAboutSpan', 'as-planned'],
  ]);
  expect(await journal.loadTotal('2026-01-01')).toMatchObject({ totalMg: 500, doseDayCount: 20, carriedDayCount: 0 });
});

test('confirmDose after a plan has ended offers its last dose, and asks separately about the days since its end', async () => {
  const journal = await createJournalOnPlan([
    [5, 40],
    [5, 10],
  ]);
  journal.setToday('2026-01-15');
  await journal.confirmDose([
    ['askWhichDose', 'planned'],
    ['askAboutSpan', 'as-planned'],
    ['askAboutSpan', 'every-day'],
  ]);
  expect((await journal.loadTotal('2026-01-01')).totalMg).toBe(300);
});

test('describeCurrentDose on the last day of a 10/0 mg step before 5/0 mg says 5 mg tomorrow', async () => {
  const journal = await createJournalOnPlan(
    [
      [6, 10, 0],
      [6, 5, 0],
    ],
    { alternateDoseMg: 0 },
  );
  journal.setToday('2026-01-06');
  expect(describeCurrentDose(await journal.loadRecords(), '2026-01-06', 'as-taken', formatter)).toMatchObject({
    value: '0',
    caption: '5 mg tomorrow\nRecorded 1 January',
  });
});

test('confirmDose asks which dose after a same-day plan replacement, then not until the next edit or step', async () => {
  const journal = await createJournalOnPlan([[30, 20]]);
  await confirmDaily(journal, '2026-01-02', 1);
  await journal.savePlan(
    buildPlan('2026-01-01', [
      [1, 20],
      [5, 40],
      [5, 30],
    ]),
  );
  expect((await journal.loadDay('2026-01-03')).status).toBe('unconfirmed');

  journal.setToday('2026-01-03');
  await journal.confirmDose([['askWhichDose', 'carried']]);
  await confirmDaily(journal, '2026-01-04', 1);
  await journal.savePlan(
    buildPlan('2026-01-01', [
      [1, 20],
      [5, 40],
      [5, 35],
    ]),
  );
  journal.setToday('2026-01-05');
  await journal.confirmDose([['askWhichDose', 'carried']]);
  journal.setToday('2026-01-07');
  await journal.confirmDose([['askWhichDose', 'planned']]);
  expect((await journal.loadTotal('2026-01-01')).totalMg).toBe(6 * 20 + 35);
});

test('getSteroidDay follows neither of two overlapping plans until keepCurrentPlan picks one', async () => {
  const journal = await createJournalOnPlan([
    [7, 20],
    [7, 15],
    [28, 10],
  ]);
  await journal.savePlan(buildPlan('2026-01-05', [[14, 25]], 'revised'));
  journal.setToday('2026-01-09');
  expect(await journal.loadDay()).toMatchObject({ planOverlap: {}, planned: null, slots: [] });

  await journal.runWrite(keepCurrentPlan, { currentCourseId: 'revised', otherCourseId: 'course' });
  expect(await journal.loadDay()).toMatchObject({ planOverlap: null, slots: [{ doseMg: 25 }] });
  expect((await journal.loadDay('2026-01-19')).planned).toBeNull();
  expect((await journal.loadDay('2026-01-04')).planned.doseMg).toBe(20);
});

test('loadSteroidSummary and getSteroidDay ignore a future-dated 40 mg after 10 mg is recorded', async () => {
  const journal = createSteroidJournal('2026-01-02');
  await journal.storeDoses([buildDose('2027-01-01', 40), buildDose('2026-01-02T08:00', 10)]);
  expect((await loadSteroidSummary(journal.database, '2026-01-02')).regimen.doseMg).toBe(10);
  expect(describeCurrentDose(await journal.loadRecords(), '2026-01-02', 'as-taken', formatter).value).toBe('10');
});

test('loadSteroidSummary gives the last dose above 0 and the first stop after it, which a skip is not', async () => {
  const journal = createSteroidJournal('2026-02-01');
  await journal.storeDoses([
    buildDose('2026-01-01', 5),
    buildDose('2026-01-03', 0, { isSingleDay: true }),
    buildDose('2026-01-10', 0),
    buildDose('2026-01-11', 0),
  ]);
  expect(await loadSteroidSummary(journal.database, '2026-02-01')).toMatchObject({
    regimen: { doseMg: 5 },
    stopDate: '2026-01-10',
  });
  expect((await loadSteroidSummary(journal.database, '2026-01-03')).stopDate).toBeNull();
});
