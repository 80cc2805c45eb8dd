import { createRandom } from '../../../../dev/sample/random';
import { createTestContext } from '../../../../test/createTestContext';
import { addDays, getDayDifference } from '../../../utils/date/localDate';
import { getCurrentRecordTime, getLocalTime, getToday } from '../../../utils/date/recordTime';
import { toIntake } from '../../../utils/treatment/medication/intakeForm';
import { createIntake } from '../../../utils/treatment/medication/intakes';
import {
  startNewMedication,
  startNextPeriod,
  startPeriodEdit,
} from '../../../utils/treatment/medication/medicationEdit';
import { toMedicationValues, validateMedication } from '../../../utils/treatment/medication/medicationForm';
import { getLastPeriod } from '../../../utils/treatment/medication/periods';
import { listRoutineGroups } from '../../../utils/treatment/routine/routineGroups';
import { addIntake } from '../medication/intakeRepository';
import { loadLogForDate } from '../medication/loadIntakeForm';
import { loadCurrentLogs } from '../medication/loadMedicationLogs';
import { loadMedicationSummaries } from '../medication/loadMedicationSummaries';
import { saveMedication } from '../medication/medicationRepository';
import { deletePeriod, stopMedication } from '../medication/updateMedication';
import { loadRoutine } from './loadRoutine';
import { saveRoutineChanges } from './saveRoutineChanges';

const START_DATE = '2027-01-07';

/** `minGapDays` is the least safe distance between two dosing days, and `maxGapDays` the longest wait for an offer. */
const PRESCRIPTIONS = [
  {
    name: 'twice-daily',
    dayCount: 60,
    dosesPerDay: 2,
    minGapDays: 1,
    maxGapDays: 0,
    values: { scheduleKind: 'daily', times: ['08:00', '22:00'] },
  },
  {
    name: 'weekly',
    dayCount: 120,
    dosesPerDay: 1,
    minGapDays: 4,
    maxGapDays: 12,
    values: { scheduleKind: 'weekdays', isoWeekdays: [4], times: ['19:00'] },
  },
  {
    name: '4-weekly',
    dayCount: 200,
    dosesPerDay: 1,
    minGapDays: 14,
    maxGapDays: 28,
    values: { scheduleKind: 'every-n-weeks', weekCountText: '4' },
  },
];

/** Simulates a patient who takes whatever Today offers, and returns the dosing day of each dose that they took. */
async function simulatePatient({ database, clock }, prescription, random) {
  const expected = {
    doseDates: [],
    isStopped: false,
    restartDate: null,
    lastOfferDate: START_DATE,
    lastEditDate: START_DATE,
  };
  const runWrite = (operation, argument) =>
    database.runTransaction(transaction => operation(transaction, argument, clock.getNow()));
  const loadLog = async () => (await loadCurrentLogs(database, getToday(clock)))[0];

  async function submitForm(edit, changes) {
    const result = validateMedication({ ...toMedicationValues(edit), ...changes }, edit, getToday(clock), String);
    expect(result.errors).toBeUndefined();
    await runWrite(saveMedication, result.value);
  }

  async function editLastPeriod(changes) {
    const log = await loadLog();
    await submitForm(startPeriodEdit(log, getLastPeriod(log.medication).id), changes);
  }

  async function listDueSlots() {
    const now = getCurrentRecordTime(clock);
    const groups = listRoutineGroups(await loadRoutine(database, now.localDate), now.localDate, getLocalTime(now));
    return groups.flatMap(group => group.slots).filter(slot => slot.status === 'due');
  }

  async function recordAnswer({ medication, ...slot }, status, isOnlySlot) {
    const time = getCurrentRecordTime(clock);
    if (isOnlySlot && random.nextBoolean(0.3)) {
      const log = await loadLogForDate(database, { medication, date: time.localDate });
      return runWrite(addIntake, toIntake({ status, time, slotKey: null }, log, null));
    }
    const changes = { deletedIntakes: [], addedIntakes: [createIntake(medication.id, slot, status, time)] };
    if (random.nextBoolean(0.2)) await runWrite(saveRoutineChanges, await runWrite(saveRoutineChanges, changes));
    return runWrite(saveRoutineChanges, changes);
  }

  async function followToday(date, maxTime) {
    const slots = (await listDueSlots()).filter(slot => slot.date <= date && slot.time <= maxTime);
    for (const slot of slots) {
      const gapDays = getDayDifference(expected.doseDates.findLast(other => other < date) ?? '2000-01-01', date);
      expect({ date, isStopped: expected.isStopped }).toEqual({ date, isStopped: false });
      expect(expected.doseDates.filter(other => other === date).length).toBeLessThan(prescription.dosesPerDay);
      expect(gapDays).toBeGreaterThanOrEqual(prescription.minGapDays);
      expected.lastOfferDate = date;
      if (random.nextBoolean(0.3)) continue;
      const status = random.nextBoolean(0.85) ? 'taken' : 'skipped';
      if (status === 'taken') expected.doseDates.push(date);
      await recordAnswer(slot, status, slots.length === 1 && slot.time < '12:00' === maxTime < '13:00');
    }
  }

  async function pauseTreatment(date) {
    const { medication } = await loadLog();
    await runWrite(stopMedication, { medication, stopDate: date, reason: '', skippedSlots: await listDueSlots() });
    Object.assign(expected, { isStopped: true, restartDate: addDays(date, random.nextInteger(1, 20)) });
    await submitForm(startNextPeriod(await loadLog(), date), {});
    if (random.nextBoolean(0.5)) return editLastPeriod({ startDate: expected.restartDate });
    const restarted = (await loadLog()).medication;
    await runWrite(deletePeriod, { medication: restarted, period: getLastPeriod(restarted) });
    return submitForm(startNextPeriod(await loadLog(), date), { startDate: expected.restartDate });
  }

  const edits = [
    pauseTreatment,
    () =>
      editLastPeriod({
        times: [`0${random.nextInteger(6, 9)}:30`, `2${random.nextInteger(0, 3)}:00`].slice(-prescription.dosesPerDay),
      }),
    async date =>
      submitForm(startNextPeriod(await loadLog(), date), { dose: date, isoWeekdays: [random.nextInteger(1, 7)] }),
  ];

  await submitForm(startNewMedication(START_DATE), { name: 'Drug', ...prescription.values });
  for (let dayIndex = 0; dayIndex < prescription.dayCount; dayIndex++) {
    const date = addDays(START_DATE, dayIndex);
    if (date === expected.restartDate) Object.assign(expected, { isStopped: false, lastOfferDate: date });
    clock.setNow(`${date}T09:00Z`);
    await followToday(date, '12:00');
    clock.setNow(`${date}T20:00Z`);
    await followToday(date, '23:59');
    if (!expected.isStopped && expected.lastOfferDate > expected.lastEditDate && random.nextBoolean(0.25)) {
      expected.lastEditDate = date;
      await edits[random.nextInteger(0, edits.length - 1)](date);
    }
    for (const time of [`${date}T23:00Z`, `${addDays(date, 1)}T00:30Z`]) {
      clock.setNow(time);
      await followToday(date, '23:59');
    }
    const waitDays = expected.isStopped ? 0 : getDayDifference(expected.lastOfferDate, date);
    expect(waitDays).toBeLessThanOrEqual(prescription.maxGapDays);
  }
  return expected.doseDates;
}

describe.each(PRESCRIPTIONS)('a simulated patient on a $name drug', prescription => {
  test.each([1, 2, 3, 4, 5, 6])(
    'loadRoutine with seed %i offers no dose twice or during a stop, and the count is true',
    async seed => {
      const context = createTestContext({ now: `${START_DATE}T07:00Z` });
      const doseDates = await simulatePatient(context, prescription, createRandom(seed));
      const range = { startDate: START_DATE, endDate: getToday(context.clock) };
      const [{ periodCounts, outsideCount }] = await loadMedicationSummaries(context.database, range);
      expect(doseDates.length).toBeGreaterThan(2);
      expect(periodCounts.reduce((total, counts) => total + counts.takenCount + counts.unscheduledCount, 0)).toBe(
        doseDates.length,
      );
      expect(outsideCount).toBe(0);
    },
  );
});
