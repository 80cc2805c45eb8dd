import { openRestoreSession } from '../../src/api/backup/restore/openRestoreSession';
import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { getEntryById, upsertEntry } from '../../src/api/logging/entry/entryRepository';
import { handleWatchMessages } from '../../src/api/watch/handleWatchMessages';
import { createId } from '../../src/utils/record/createId';
import { removePeriod, stopPeriods, updatePeriod } from '../../src/utils/treatment/medication/periods';
import { buildDose, buildEntry, storeEntries, storeRecords } from '../builders';
import { appendPeriod, buildMedication } from '../medicationBuilders';
import { buildPlan } from '../steroidJournal';
import { ALL_RECORDS, createExportBytes, createPickedDocument } from './archiveFiles';
import { buildCatalogItem, writePhoto } from './fillJournal';
import { createPhone } from './twoPhones';

const THURSDAYS = { kind: 'weekdays', isoWeekdays: [4], times: ['08:00'] };
const TODAY = '2027-01-07';

const buildWeekly = (startDate, overrides) => buildMedication(startDate, { schedule: THURSDAYS, ...overrides });
const buildWeeklyPlan = (startDate, doses, id) =>
  buildPlan(
    startDate,
    doses.map(doseMg => [7, doseMg]),
    id,
  );
const answerWith = answer => ({ getAnswer: () => answer });

let oldPhone;
let newPhone;

beforeEach(() => {
  oldPhone = createPhone('2026-12-31');
  newPhone = createPhone(TODAY);
});

async function restoreOldPhone(options) {
  return newPhone.restoreTwice(await createExportBytes(oldPhone), options);
}

async function shareMedication(medication = buildWeekly('2026-10-01')) {
  await oldPhone.saveMedication(medication);
  await restoreOldPhone();
  oldPhone.setToday(TODAY, '08:30');
  return medication;
}

test.each([
  ['phone', [25, 25, 22.5, 22.5, 20, undefined]],
  ['backup', [20, 17.5, 15, 12.5, 10, 5]],
])('restore shows both tapers and plans exactly that of the %s', async (answer, expectedDoses) => {
  await oldPhone.savePlan(buildWeeklyPlan('2026-12-21', [40, 30, 20, 17.5, 15, 12.5, 10, 5], 'old'));
  await newPhone.savePlan(buildWeeklyPlan('2027-01-06', [25, 25, 22.5, 22.5, 20], 'revised'));
  const { preview } = await restoreOldPhone(answerWith(answer));

  expect(preview.questions).toMatchObject([
    {
      options: [
        { description: expect.stringContaining('22.5 mg') },
        { description: expect.stringContaining('17.5 mg') },
      ],
    },
  ]);
  const days = await newPhone.listSteroidDays(42);
  expect(days.filter((_, index) => index % 7 === 0).map(day => day.planned?.doseMg)).toEqual(expectedDoses);
  expect((await newPhone.loadDay('2026-12-22')).planned.doseMg).toBe(40);
  expect(preview.omissions).toEqual([
    expect.stringContaining('planned steps from'),
    expect.stringContaining('ends on'),
  ]);
});

test.each(['2027-01-05', '2026-10-01', '2026-03-01'])(
  'restore combines methotrexate re-entered from %s without a question, and keeps it taken',
  async startDate => {
    await oldPhone.saveMedication(
      appendPeriod(buildWeekly('2026-03-01', { dose: '10 mg' }), '2026-10-01', { dose: '15 mg' }),
    );
    await oldPhone.answerDueSlots();
    await newPhone.saveMedication(buildWeekly(startDate, { name: 'methotrexate', dose: '15mg' }));
    await newPhone.answerDueSlots();
    const { preview, tables } = await restoreOldPhone();

    expect(await newPhone.listMedications()).toMatchObject([
      {
        periods: [
          { dose: '10 mg', endDate: '2026-09-30' },
          { startDate: '2026-10-01', endDate: null },
        ],
      },
    ]);
    expect(await newPhone.listDueDoses(14)).toEqual(['2027-01-14 15 mg']);
    expect(tables.medication_intake).toHaveLength(2);
    expect(preview).toMatchObject({ treatmentChanges: [], omissions: [expect.stringContaining('becomes one')] });
  },
);

test.each([
  ['phone', ['2027-01-07 20 mg']],
  ['backup', ['2027-01-07 15 mg']],
  ['both', ['2027-01-07 15 mg', '2027-01-07 20 mg']],
])('restore asks about an equal name with another dose, and %s leaves %j due', async (answer, expectedDoses) => {
  await oldPhone.saveMedication(buildWeekly('2026-10-01'));
  await newPhone.saveMedication(buildWeekly('2027-01-05', { dose: '20 mg' }));
  await restoreOldPhone(answerWith(answer));
  expect((await newPhone.listDueDoses(7)).sort()).toEqual(expectedDoses);
});

test.each([
  ['one medication', shareMedication],
  [
    'a re-entered medication with another time',
    async () => {
      oldPhone.setToday(TODAY, '08:30');
      await oldPhone.saveMedication(buildWeekly('2026-10-01'));
      await newPhone.saveMedication(buildWeekly(TODAY, { schedule: { ...THURSDAYS, times: ['09:00'] } }));
    },
  ],
])('restore keeps one intake of a dose ticked on two phones, for %s', async (_name, setUpMedication) => {
  await setUpMedication();
  await oldPhone.answerDueSlots();
  await newPhone.answerDueSlots();
  expect((await restoreOldPhone(answerWith('phone'))).tables.medication_intake).toHaveLength(1);
});

test('restore does not offer a dose that was unticked here and then taken on the other phone', async () => {
  await shareMedication();
  await newPhone.answerDueSlots();
  await newPhone.deleteRecord('intake', (await newPhone.listComingSlots(1))[0].intake.id);
  for (const phone of [oldPhone, newPhone]) phone.setToday(TODAY, '12:00');
  await oldPhone.answerDueSlots();
  await restoreOldPhone();
  expect(await newPhone.listDueDoses(1)).toEqual([]);
});

test('restore brings back only the selected entry, and a drug stopped before its scheduled increase stays stopped', async () => {
  const medication = appendPeriod(buildWeekly('2026-10-01'), '2027-01-20', { dose: '20 mg' });
  const entries = [buildEntry('2027-01-01'), buildEntry('2027-01-02')];
  await newPhone.saveMedication(medication);
  await storeEntries(newPhone, entries);
  const bytes = await createExportBytes(newPhone);
  await newPhone.saveMedication(stopPeriods(medication, '2027-01-06', ''));
  for (const { id } of entries) await newPhone.deleteRecord('entry', id);

  const selections = { phone: { isAllSelected: false, toggledIds: [entries[1].id] } };
  const { tables } = await newPhone.restoreTwice(bytes, { ...answerWith('phone'), selections });
  expect(tables.symptom_entry).toMatchObject([{ id: entries[1].id }]);
  await newPhone.restoreTwice(bytes, { ...answerWith('phone'), selections: { phone: ALL_RECORDS } });
  expect(await newPhone.listDueDoses(60)).toEqual([]);
});

test('restore offers a newer backup’s deletion of a 150 mg period', async () => {
  const medication = await shareMedication(appendPeriod(buildWeekly('2026-10-01'), '2026-12-30', { dose: '150 mg' }));
  await oldPhone.saveMedication(removePeriod(medication, medication.periods[1]));
  const { preview } = await restoreOldPhone(answerWith('backup'));
  expect(preview.questions[0].options[1].description).toContain('Deleted: 150 mg');
  expect(await newPhone.listMedications()).toMatchObject([{ periods: [{ dose: '15 mg', endDate: null }] }]);
});

test('restore offers a newer backup’s deletion of a 150 mg steroid dose', async () => {
  const doses = [buildDose('2026-12-29', 15), buildDose('2026-12-30', 150)];
  await oldPhone.storeDoses(doses);
  await restoreOldPhone();
  await oldPhone.deleteRecord('dose', doses[1].id);
  const { preview } = await restoreOldPhone(answerWith('backup'));
  expect(preview.omissions).toEqual([
    'The dose record “Prednisone 150 mg” of 30 Dec 2026 is deleted, as in the backup.',
  ]);
  expect(preview.deletedRecords.backup).toEqual({ totalCount: 0, records: [] });
  expect((await newPhone.loadTotal('2026-12-29')).totalMg).toBe(10 * 15);
});

test('restore keeps the steroid dose picked from the phone although the backup has a later one', async () => {
  await newPhone.storeDoses([buildDose('2026-12-20', 10)]);
  await oldPhone.storeDoses([buildDose('2026-12-30', 20)]);
  await restoreOldPhone(answerWith('phone'));
  expect((await newPhone.loadDay()).due.doseMg).toBe(10);
});

test.each([
  ['backup', []],
  ['phone', ['2027-01-07 15 mg by injection']],
])('restore asks about a stop against a later text edit, and %s leaves %j due', async (answer, expectedDoses) => {
  const medication = await shareMedication();
  await oldPhone.saveMedication(stopPeriods(medication, '2027-01-06', ''));
  await newPhone.saveMedication(updatePeriod(medication, medication.periods[0].id, { dose: '15 mg by injection' }));
  expect((await restoreOldPhone(answerWith(answer))).preview.questions).toHaveLength(1);
  expect(await newPhone.listDueDoses(7)).toEqual(expectedDoses);
});

test('restore gives one name to a medication changed on one phone and renamed on the other', async () => {
  const medication = await shareMedication();
  await oldPhone.saveMedication(appendPeriod(medication, '2027-01-02', { dose: '20 mg' }));
  await newPhone.saveMedication({ ...medication, name: 'MTX' });
  await restoreOldPhone(answerWith('backup'));
  expect(await newPhone.listMedications()).toMatchObject([
    { name: 'MTX', periods: [{ dose: '15 mg' }, { dose: '20 mg' }] },
  ]);
});

test('restore makes one symptom of a watch tap, a re-created symptom and the backup’s', async () => {
  const symptom = buildCatalogItem('Ear ache');
  await storeRecords(oldPhone, symptomRepository, [symptom]);
  await storeEntries(oldPhone, [buildEntry('2026-12-30', { symptomId: symptom.id })]);
  await handleWatchMessages(newPhone, [
    { uuid: createId(), kind: 'symptom', symptomId: symptom.id, value: 4, at: '2027-01-06T09:00:00Z' },
  ]);
  const recreatedSymptom = buildCatalogItem('Ear ache');
  await storeRecords(newPhone, symptomRepository, [recreatedSymptom]);

  const { tables } = await restoreOldPhone();
  expect(tables.symptom_entry.map(row => row.symptom_id)).toEqual([recreatedSymptom.id, recreatedSymptom.id]);
  expect(tables.symptom.map(row => row.name)).not.toContain('Unknown symptom');
});

test.each(['phone', 'backup'])(
  'restore asks before an edit stamped a year ahead replaces the real one of the %s',
  async realSide => {
    const entry = buildEntry('2026-12-30');
    await storeEntries(oldPhone, [entry]);
    await restoreOldPhone();
    const [realPhone, wrongPhone] = realSide === 'phone' ? [newPhone, oldPhone] : [oldPhone, newPhone];
    wrongPhone.setToday('2028-01-01');
    await wrongPhone.runWrite(upsertEntry, { ...entry, severity: 9 });
    for (const phone of [oldPhone, newPhone]) phone.setToday(TODAY);
    await realPhone.runWrite(upsertEntry, { ...entry, severity: 2 });

    const { preview } = await restoreOldPhone(answerWith(realSide));
    expect(preview.questions[0].options.find(option => option.value === realSide).description).toContain('severity 2');
    expect((await getEntryById(newPhone.database, entry.id)).severity).toBe(2);
  },
);

test('the restore preview names a photo that the backup’s version of an entry removes', async () => {
  const entry = buildEntry('2026-12-30', { photos: [await writePhoto(oldPhone)] });
  await storeEntries(oldPhone, [entry]);
  await restoreOldPhone();
  await oldPhone.runWrite(upsertEntry, { ...entry, photos: [] });
  expect((await restoreOldPhone()).preview.omissions).toEqual([
    'Joint pain, 30 Dec 2026: the backup’s version of this entry removes 1 photo from this phone.',
  ]);
});

test.each([
  ['an open question', () => newPhone.saveMedication(buildWeekly(TODAY, { dose: '20 mg' })), () => undefined],
  ['a preview from before midnight', () => undefined, () => newPhone.setToday('2027-01-08')],
])('restoreJournal refuses %s', async (_name, runBeforePreview, runAfterPreview) => {
  await oldPhone.saveMedication(buildWeekly('2026-10-01'));
  await runBeforePreview();
  const { session, preview } = await openRestoreSession(
    newPhone,
    createPickedDocument(await createExportBytes(oldPhone)),
    {},
  );
  runAfterPreview();
  const medications = await newPhone.listMedications();
  await expect(session.restoreJournal(preview, {})).rejects.toMatchObject({ code: 'stale-preview' });
  expect(await newPhone.listMedications()).toEqual(medications);
});
