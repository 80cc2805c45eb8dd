import { saveTaperPlan } from '../src/api/treatment/course/saveCourse';
import { loadRecordsForEdit } from '../src/api/treatment/dose/doseEditing';
import { doseRepository, saveDoseChanges } from '../src/api/treatment/dose/doseRepository';
import { loadDoseTimeline } from '../src/api/treatment/dose/loadDoseTimeline';
import { loadSteroidRecords } from '../src/api/treatment/dose/loadSteroidRecords';
import { loadDoseSpans } from '../src/api/treatment/doseReview/loadDoseSpans';
import { addDays, MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../src/utils/date/localDate';
import { getCurrentRecordTime, getToday } from '../src/utils/date/recordTime';
import { answerSlot } from '../src/utils/treatment/dose/answerSlot';
import { diffDoses } from '../src/utils/treatment/dose/doseChanges';
import { editDose } from '../src/utils/treatment/dose/editDose';
import { confirmDose } from '../src/utils/treatment/dose/recordDose';
import { getSteroidDay } from '../src/utils/treatment/dose/steroidDay';
import { addEarlierDoses } from '../src/utils/treatment/doseReview/addEarlierDoses';
import { storeRecords } from './builders';
import { createTestContext } from './createTestContext';

export function buildPeriod(startDate, endDate, doseMg, alternateDoseMg = null) {
  return { startDate, endDate, drug: 'prednisone', doseMg, alternateDoseMg };
}

/** `lines` are `[dayCount, doseMg, alternateDoseMg]`. */
export function buildPlan(startDate, lines, id = 'course') {
  const steps = [];
  for (const [dayCount, ...amounts] of lines) {
    const stepDate = steps.length > 0 ? addDays(steps.at(-1).endDate, 1) : startDate;
    steps.push(buildPeriod(stepDate, addDays(stepDate, dayCount - 1), ...amounts));
  }
  return { course: { id, name: id, startDate, endDate: null, taperNotes: '' }, steps };
}

/** Returns questions that resolve to the `[name, answer]` pairs of `script` in order, and fail on any other question. */
function createScriptedQuestions(script) {
  const getAnswer = async (name, parameters) => {
    const [expectedName, answer] = script.shift() ?? [];
    expect(name).toBe(expectedName);
    return typeof answer === 'function' ? answer(...parameters) : answer;
  };
  return new Proxy(
    {},
    {
      get:
        (_target, name) =>
        (...parameters) =>
          getAnswer(name, parameters),
    },
  );
}

/** Drives the steroid commands on a real database. `answers` is a script, or an object that implements the questions. */
export function createSteroidJournal(today, context = createTestContext()) {
  const { clock, database } = context;
  const runWrite = (operation, argument) =>
    database.runTransaction(transaction => operation(transaction, argument, clock.getNow()));
  const loadRecords = (startDate = getToday(clock), endDate = MAX_LOCAL_DATE) =>
    loadSteroidRecords(database, { startDate, endDate });
  const loadDayRecords = (date = getToday(clock)) => loadRecords(date, date);

  async function runCommand(records, command, answers = []) {
    const script = Array.isArray(answers) ? [...answers] : [];
    const questions = Array.isArray(answers) ? createScriptedQuestions(script) : answers;
    const update = await command(records, { clock, questions });
    expect(script).toEqual([]);
    const inverseChanges = update && (await runWrite(saveDoseChanges, diffDoses(records, update.records)));
    return update && { ...update, undoCommand: () => runWrite(saveDoseChanges, inverseChanges) };
  }

  const journal = {
    ...context,
    runWrite,
    runCommand,
    loadRecords,
    loadDayRecords,
    setToday: (date, time = '09:00') => clock.setNow(`${date}T${time}:00Z`),
    storeDoses: doses => storeRecords(context, doseRepository, doses),
    savePlan: plan => runWrite(saveTaperPlan, plan),
    loadDay: async (date = getToday(clock)) => getSteroidDay(await loadRecords(date), date),
    loadTotal: async (startDate, endDate = getToday(clock)) =>
      (await loadDoseTimeline(database, { startDate, endDate })).cumulativeDose,
    loadSpans: () => loadDoseSpans(database, { startDate: MIN_LOCAL_DATE, endDate: getToday(clock) }),
    confirmDose: async (answers, time = getCurrentRecordTime(clock)) =>
      runCommand(
        await loadDayRecords(time.localDate),
        (records, commandContext) => confirmDose(records, time, commandContext),
        answers,
      ),
    answerSlot: async (time, status, answers, date = getToday(clock)) =>
      runCommand(
        await loadDayRecords(date),
        (records, commandContext) => answerSlot(records, { date, time }, status, commandContext),
        answers,
      ),
    editDose: async (
      { id, time, drug, doseMg, alternateDoseMg, isSingleDay, confirmedUntilDate },
      answers,
      slotTime,
    ) => {
      const edit = { id, time, drug, doseMg, alternateDoseMg, isSingleDay, confirmedUntilDate };
      const command = (records, commandContext) =>
        editDose(records, { edit, slotTime, editQuestions: commandContext.questions }, commandContext);
      return runCommand(await loadRecordsForEdit(database, edit), command, answers);
    },
    addEarlierDoses: async (periods, answers) =>
      runCommand(
        await loadRecords(periods[0].startDate),
        (records, { questions }) => addEarlierDoses(records, periods, questions, clock),
        answers,
      ),
  };
  journal.setToday(today);
  return journal;
}
