import fc from 'fast-check';

import { loadDoseTimeline } from '../../src/api/treatment/dose/loadDoseTimeline';
import { saveSteroidTimes } from '../../src/api/treatment/dose/steroidTimes';
import { tickCurrentSlot } from '../../src/utils/treatment/dose/answerSlot';
import { reviewSpan } from '../../src/utils/treatment/doseReview/reviewSpans';
import { buildDose } from '../builders';
import { createSteroidJournal } from '../steroidJournal';
import {
  createTruthfulAnswers,
  historyArbitrary,
  isRegularRegimen,
  listTruePeriods,
  toDate,
  toDayIndex,
} from './steroidHistory';

const COURSE = { id: 'course', name: 'Taper', startDate: toDate(0), endDate: null, taperNotes: '' };
const TIME_OPTIONS = [['08:00'], ['07:00', '19:00'], ['09:30']];

async function completeFollowUp(journal, days, update) {
  const followUp = update?.followUp;
  const answers = createTruthfulAnswers(days);
  if (followUp?.kind === 'earlier-doses') await journal.addEarlierDoses(listTruePeriods(days, followUp.range), answers);
  if (followUp?.kind === 'other-dose') {
    const { time, slotTime } = followUp;
    const dose = buildDose(time.localDate, 0, { ...days[toDayIndex(time.localDate)].regularAmounts, time });
    await completeFollowUp(journal, days, await journal.editDose(dose, answers, slotTime));
  }
}

async function reviewAllSpans(journal, days) {
  const answers = createTruthfulAnswers(days);
  for (let answerCount = 0, span; (span = (await journal.loadSpans())[0]); answerCount++) {
    expect(answerCount).toBeLessThan(days.length);
    const answer = await answers.askAboutSpan(span);
    const command = (records, context) => reviewSpan(records, span, answer, context);
    await completeFollowUp(
      journal,
      days,
      await journal.runCommand(await journal.loadRecords(span.startDate, span.endDate), command, answers),
    );
  }
}

/** Nothing asks about the days after a stop, so a patient who restarted without the app adds them as earlier doses. */
async function addOmittedRestart(journal, days, lastIndex) {
  const { regularDose } = await journal.loadDay(toDate(lastIndex));
  if (regularDose?.doseMg || regularDose?.alternateDoseMg) return;
  const startDate = toDate(regularDose ? toDayIndex(regularDose.time.localDate) + 1 : 0);
  const periods = listTruePeriods(days, { startDate, endDate: toDate(lastIndex) });
  if (periods.some(period => period.doseMg > 0)) await journal.addEarlierDoses(periods, createTruthfulAnswers(days));
}

/** Nor does anything ask about the 0 mg day between two alternate-day doses, so a dose taken then is back-dated. */
async function addOmittedExtraDoses(journal, days) {
  const range = { startDate: toDate(0), endDate: toDate(days.length - 1) };
  for (const { localDate, status, doseMg } of (await loadDoseTimeline(journal.database, range)).dailyDoses) {
    const { takenMg } = days[toDayIndex(localDate)];
    if (status !== 'carried-over' || doseMg > 0 || takenMg === 0) continue;
    await journal.editDose(
      buildDose(`${localDate}T08:00`, takenMg, { isSingleDay: true }),
      createTruthfulAnswers(days),
    );
  }
}

async function simulateDay(journal, days, dayIndex) {
  const day = days[dayIndex];
  const { action, exceptionMg, regularAmounts, takenMg } = day;
  const answers = createTruthfulAnswers(days, day.isAnswerUnknown);
  const runAction = async update => completeFollowUp(journal, days, await update);
  const buildTodayDose = overrides => buildDose(`${toDate(dayIndex)}T09:00`, 0, overrides);
  const listDueSlots = async () => (await journal.loadDay()).slots.filter(slot => slot.status === 'due');
  await addOmittedRestart(journal, days, dayIndex - 1);

  if (exceptionMg === 0 && (await listDueSlots()).length > 0) {
    await runAction(journal.answerSlot((await listDueSlots())[0].time, 'skipped', answers));
  } else if (exceptionMg !== null) {
    await runAction(journal.editDose(buildTodayDose({ doseMg: exceptionMg, isSingleDay: true }), answers));
  } else if (action === 'mistype') {
    const dose = buildTodayDose({ doseMg: 200 });
    await runAction(journal.editDose(dose, answers));
    await runAction(journal.confirmDose(answers));
    await runAction(journal.editDose({ ...dose, ...regularAmounts }, answers));
  } else {
    const { due, isPlanUnanswered, slots } = await journal.loadDay();
    if (!isPlanUnanswered && !isRegularRegimen(day, due))
      await runAction(journal.editDose(buildTodayDose(regularAmounts), answers));
    else if (action === 'confirm' || slots.length === 0) await runAction(journal.confirmDose(answers));
  }

  for (const slot of await listDueSlots()) {
    const tickWithOthers = (records, context) => tickCurrentSlot(records, slot, context);
    if (action === 'all-taken')
      await runAction(journal.runCommand(await journal.loadDayRecords(), tickWithOthers, answers));
    for (const status of action === 'retick' ? ['taken', null, 'taken'] : ['taken']) {
      await runAction(journal.answerSlot(slot.time, status, answers));
    }
  }

  const { due, slots, step } = await journal.loadDay();
  expect(due.doseMg).toBe(takenMg);
  expect(await listDueSlots()).toEqual([]);
  expect(slots.some(slot => slot.status === 'taken')).toBe(takenMg > 0);
  if (exceptionMg === null && regularAmounts.doseMg === 0 && regularAmounts.alternateDoseMg === null) {
    const laterDays = await Promise.all([1, 2, 10].map(offset => journal.loadDay(toDate(dayIndex + offset))));
    // A plan that starts after the stop ends it.
    const stoppedDays = laterDays.filter(laterDay => step !== null || laterDay.step === null);
    expect(stoppedDays.flatMap(laterDay => laterDay.slots)).toEqual([]);
  }
  if (action === 'edit-times') {
    const times = TIME_OPTIONS[dayIndex % TIME_OPTIONS.length];
    await journal.runWrite(saveSteroidTimes, times);
    expect(await listDueSlots()).toHaveLength(takenMg > 0 ? Math.max(times.length - slots.length, 0) : 0);
  }
  if (action === 'review') await reviewAllSpans(journal, days);
}

test('loadDoseTimeline equals the true intake once every question and review is answered truthfully', async () => {
  const journal = createSteroidJournal(toDate(0));
  const property = fc.asyncProperty(historyArbitrary, fc.boolean(), async ({ days, steps }, isPlannedAhead) => {
    for (const table of ['steroid_dose', 'treatment_course', 'journal_property'])
      await journal.database.execute(`DELETE FROM ${table}`);
    let savedStepCount = 0;
    for (const [dayIndex, day] of days.entries()) {
      journal.setToday(toDate(dayIndex));
      if (day.action === 'none') continue;
      const knownSteps = steps.filter(step => isPlannedAhead || step.startDate <= toDate(dayIndex));
      if (knownSteps.length > savedStepCount) await journal.savePlan({ course: COURSE, steps: knownSteps });
      savedStepCount = knownSteps.length;
      await simulateDay(journal, days, dayIndex);
    }
    await addOmittedRestart(journal, days, days.length - 1);
    await reviewAllSpans(journal, days);
    await addOmittedExtraDoses(journal, days);

    const { dailyDoses, cumulativeDose } = await loadDoseTimeline(journal.database, {
      startDate: toDate(0),
      endDate: toDate(days.length - 1),
    });
    const amountsByDate = new Map(dailyDoses.map(day => [day.localDate, day.doseMg]));
    expect(days.map((_day, dayIndex) => amountsByDate.get(toDate(dayIndex)) ?? 0)).toEqual(
      days.map(day => day.takenMg),
    );
    expect(cumulativeDose?.totalMg ?? 0).toBe(days.reduce((totalMg, day) => totalMg + day.takenMg, 0));
  });
  await fc.assert(property, { seed: 20270108, numRuns: 100, endOnFailure: true });
}, 120_000);
