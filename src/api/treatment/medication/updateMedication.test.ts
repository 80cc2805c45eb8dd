import fc from 'fast-check';

import { buildMedication, storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { buildIntake, buildNextRow } from '../../../../test/medicationBuilders';
import { addDays } from '../../../utils/date/localDate';
import { toMedicationValues, validateMedication } from '../../../utils/treatment/medication/medicationForm';
import { getRowForDate } from '../../../utils/treatment/medication/seriesRows';
import { countIntakes, intakeRepository } from './intakeRepository';
import { listMedicationSeries } from './listMedicationSeries';
import { listMedications, medicationRepository } from './medicationRepository';
import { deleteMedicationRow, deleteMedicationSeries, saveMedication, stopMedication } from './updateMedication';

const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };
const JULY = { startDate: '2026-07-01', endDate: '2026-07-31' };
const juneRow = buildMedication('2026-06-01', { dose: '10 mg' });
const julyRow = buildNextRow(juneRow, '2026-07-01', { dose: '15 mg' });
const intakes = [
  buildIntake(juneRow, '2026-06-23', { status: 'skipped' }),
  buildIntake(juneRow, '2026-06-30T23:50'),
  buildIntake(juneRow, '2026-07-01T00:10'),
];

let context;
const runUpdate = (update, argument) =>
  context.database.runTransaction(transaction => update(transaction, argument, context.clock.getNow()));
const loadRows = () => medicationRepository.selectRecords(context.database, 'ORDER BY start_date');
const loadIntakes = () => intakeRepository.selectRecords(context.database, 'ORDER BY local_date');

async function storeBackdatedDoseChange() {
  await runUpdate(saveMedication, juneRow);
  await storeRecords(context, intakeRepository, intakes);
  await runUpdate(saveMedication, julyRow);
}

beforeEach(() => {
  context = createTestContext();
  return storeBackdatedDoseChange();
});

test('after a dose change in July, June has the June dose and its own intakes', async () => {
  const { database } = context;
  expect(await listMedications(database, JUNE)).toEqual([{ ...juneRow, stopDate: '2026-06-30' }]);
  expect(await countIntakes(database, JUNE)).toEqual([{ medicationId: juneRow.id, takenCount: 1, skippedCount: 1 }]);
  expect(await listMedications(database, JULY)).toEqual([julyRow]);
  expect(await countIntakes(database, JULY)).toEqual([{ medicationId: julyRow.id, takenCount: 1, skippedCount: 0 }]);
});

test('a series has the last intake dates of all its rows', async () => {
  expect(await listMedicationSeries(context.database, '2026-07-02')).toMatchObject([
    { lastTakenDate: '2026-07-01', lastSkippedDate: '2026-06-23', recentIntakes: [{ id: intakes[2].id }] },
  ]);
});

test('a new name applies to every row, and a later change date extends the previous row', async () => {
  await runUpdate(saveMedication, { ...julyRow, name: 'Metoject', startDate: '2026-07-05' });
  expect(await loadRows()).toMatchObject([{ name: 'Metoject', stopDate: '2026-07-04' }, { name: 'Metoject' }]);
  expect(await loadIntakes()).toEqual(intakes);
});

test('an edit leaves updated_at of the other rows unchanged', async () => {
  context.clock.advanceTime(1000);
  await runUpdate(saveMedication, { ...julyRow, dose: '20 mg' });
  expect(
    await context.database.queryRows('SELECT id FROM medication WHERE updated_at = ?', [context.clock.getNow()]),
  ).toEqual([{ id: julyRow.id }]);
});

test('a stop date before a planned dose change cancels the change', async () => {
  await runUpdate(stopMedication, { seriesId: juneRow.seriesId, stopDate: '2026-06-25', skippedIntakes: [] });
  expect(await loadRows()).toEqual([{ ...juneRow, stopDate: '2026-06-25' }]);
  expect(await loadIntakes()).toEqual(intakes);
});

test('deleting a dose change restores the previous row and keeps the intakes', async () => {
  await runUpdate(deleteMedicationRow, julyRow);
  expect(await loadRows()).toEqual([juneRow]);
  expect(await loadIntakes()).toEqual(intakes);
});

test('deleting the first row deletes only its own intakes', async () => {
  await runUpdate(deleteMedicationRow, juneRow);
  expect(await loadRows()).toEqual([julyRow]);
  expect(await loadIntakes()).toEqual([{ ...intakes[2], medicationId: julyRow.id }]);
});

test('deleting a series leaves a tombstone per row and intake, and keeps other series', async () => {
  const otherRow = buildMedication('2026-06-01');
  await runUpdate(saveMedication, otherRow);
  await runUpdate(deleteMedicationSeries, juneRow.seriesId);
  expect(await loadRows()).toEqual([otherRow]);
  expect(await context.database.queryRows('SELECT id FROM tombstone')).toHaveLength(5);
});

test('after any valid edits, rows do not overlap and every intake refers to the row of its date', async () => {
  const date = fc.nat(90).map(dayOffset => addDays('2026-05-20', dayOffset));
  const edit = fc.record({ rowIndex: fc.nat(3), startDate: date, stopDate: fc.option(date, { freq: 2 }) });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 10, maxLength: 20 }), async edits => {
      await runUpdate(deleteMedicationSeries, juneRow.seriesId);
      await storeBackdatedDoseChange();
      for (const { rowIndex, ...dates } of edits) {
        const storedRows = await loadRows();
        const row = { ...(storedRows[rowIndex] ?? buildNextRow(juneRow, dates.startDate)), ...dates };
        const result = validateMedication(toMedicationValues(row), storedRows, String);
        if (result.isValid) await runUpdate(saveMedication, result.value);
      }
      const rows = await loadRows();
      expect(rows.slice(1).filter((row, index) => !(rows[index].stopDate < row.startDate))).toEqual([]);
      expect(await loadIntakes()).toEqual(
        intakes.map(intake => ({ ...intake, medicationId: getRowForDate({ rows }, intake.time.localDate).id })),
      );
    }),
    { seed: 62, numRuns: 40 },
  );
});
