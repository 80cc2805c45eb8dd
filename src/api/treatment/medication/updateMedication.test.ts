import { storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { appendPeriod, buildIntake, buildMedication, storeMedications } from '../../../../test/medicationBuilders';
import { findNextSlot } from '../../../utils/treatment/medication/slots';
import { countRecordsByPeriod, listFutureIntakes } from './intakeQueries';
import { addIntake, deduplicateSlotAnswers, intakeRepository, updateIntake } from './intakeRepository';
import { loadCurrentLogs } from './loadMedicationLogs';
import { loadMedicationSummaries } from './loadMedicationSummaries';
import { listMedications } from './medicationRepository';
import { deletePeriod, stopMedication } from './updateMedication';

const TODAY = '2027-01-07';
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const MORNING = { date: TODAY, time: '08:00' };

const medication = appendPeriod(
  buildMedication('2026-12-01', { schedule: { kind: 'daily', times: ['08:00', '20:00'] } }),
  '2027-01-04',
  { dose: '20 mg' },
);
const [firstPeriod, secondPeriod] = medication.periods;

let context;
const runWrite = (operation, argument) =>
  context.database.runTransaction(transaction => operation(transaction, argument, context.clock.getNow()));
const loadIntakes = () => intakeRepository.selectRecords(context.database, 'ORDER BY occurred_at');
const loadNextSlot = async () => findNextSlot((await loadCurrentLogs(context.database, TODAY))[0], TODAY);

beforeEach(async () => {
  context = createTestContext({ now: `${TODAY}T14:32Z` });
  await storeMedications(context, [medication]);
});

test('saveMedication rejects overlapping periods and stores nothing', async () => {
  const periods = [{ ...firstPeriod, endDate: '2027-01-04' }, secondPeriod];
  await expect(storeMedications(context, [{ ...medication, periods }])).rejects.toThrow('must not overlap');
  expect(await listMedications(context.database)).toEqual([medication]);
});

test('deletePeriod of a dose change gives its intakes to the previous dose', async () => {
  await runWrite(addIntake, buildIntake(medication, '2027-01-05'));
  await runWrite(deletePeriod, { medication, period: secondPeriod });
  expect(await countRecordsByPeriod(context.database, medication.id)).toEqual([
    { periodId: firstPeriod.id, takenCount: 1, skippedCount: 0 },
  ]);
  expect(await context.database.queryRows('SELECT id FROM tombstone')).toEqual([{ id: secondPeriod.id }]);
});

test('loadMedicationSummaries counts the slots that have come due in each period', async () => {
  await storeRecords(context, intakeRepository, [
    buildIntake(medication, '2027-01-04T00:30', { slot: { date: '2027-01-03', time: '20:00' } }),
    buildIntake(medication, '2027-01-05T08:00', { status: 'skipped' }),
    buildIntake(medication, '2027-01-06T15:00', { isExtra: true }),
  ]);
  expect((await loadMedicationSummaries(context.database, JANUARY))[0].periodCounts).toMatchObject([
    { scheduledCount: 6, takenCount: 1, skippedCount: 0, unansweredCount: 5, unscheduledCount: 0 },
    { scheduledCount: 7, takenCount: 0, skippedCount: 1, unansweredCount: 6, unscheduledCount: 1 },
  ]);
});

test('stopMedication before an intake keeps it, and loadMedicationSummaries counts it apart', async () => {
  await runWrite(addIntake, buildIntake(medication, '2027-01-05'));
  await runWrite(stopMedication, { medication, stopDate: '2027-01-02', reason: 'Rash', skippedSlots: [] });
  expect(await loadMedicationSummaries(context.database, JANUARY)).toMatchObject([
    { periodCounts: [{ scheduledCount: 4, takenCount: 0, unscheduledCount: 0 }], outsideCount: 1 },
  ]);
});

test('addIntake rejects a second intake of one slot', async () => {
  const intake = buildIntake(medication, `${TODAY}T08:00`, { slot: MORNING });
  await runWrite(addIntake, intake);
  await expect(runWrite(addIntake, buildIntake(medication, `${TODAY}T08:01`, { slot: MORNING }))).rejects.toThrow(
    'must be open',
  );
  expect(await loadIntakes()).toEqual([intake]);
});

test('updateIntake to another slot frees the first slot and its id', async () => {
  const intake = buildIntake(medication, `${TODAY}T01:00`, { slot: MORNING });
  await runWrite(addIntake, intake);
  await runWrite(updateIntake, { ...intake, slot: { date: '2027-01-06', time: '20:00' } });
  expect(await runWrite(addIntake, buildIntake(medication, `${TODAY}T08:00`, { slot: MORNING }))).toBe(intake.id);
  expect(await loadIntakes()).toHaveLength(2);
});

test('deduplicateSlotAnswers keeps both intakes of the morning and leaves the evening due', async () => {
  await storeRecords(
    context,
    intakeRepository,
    ['08:00', '08:05'].map(time => buildIntake(medication, `${TODAY}T${time}`, { id: time, slot: MORNING })),
  );
  await runWrite(deduplicateSlotAnswers);
  expect(await loadIntakes()).toMatchObject([{ slot: MORNING }, { slot: null }]);
  expect(await loadNextSlot()).toMatchObject({ date: TODAY, time: '20:00' });
});

test('a future-dated intake is in listFutureIntakes, but in no log or count, and addIntake takes its slot', async () => {
  const futureIntake = buildIntake(medication, `${TODAY}T14:38`, { slot: MORNING });
  await storeRecords(context, intakeRepository, [futureIntake]);
  expect(await listFutureIntakes(context.database, TODAY)).toEqual([futureIntake]);
  expect(await loadNextSlot()).toMatchObject(MORNING);
  expect(await countRecordsByPeriod(context.database, medication.id)).toEqual([]);
  expect((await loadMedicationSummaries(context.database, JANUARY))[0].lastTakenDate).toBeNull();

  await runWrite(addIntake, buildIntake(medication, `${TODAY}T14:32`, { slot: MORNING }));
  expect(await loadIntakes()).toMatchObject([{ slot: MORNING }, { id: futureIntake.id, slot: null }]);
});
