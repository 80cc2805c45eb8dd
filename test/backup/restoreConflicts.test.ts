import { eventRepository } from '../../src/api/care/event/eventRepository';
import { loadProfile } from '../../src/api/care/profile/profileRepository';
import { visitRepository } from '../../src/api/care/visit/visitRepository';
import { getEntryById, upsertEntry } from '../../src/api/logging/entry/entryRepository';
import { courseRepository, listAllCourses } from '../../src/api/treatment/course/courseRepository';
import { stopPeriods, updatePeriod } from '../../src/utils/treatment/medication/periods';
import { buildEntry, storeEntries } from '../builders';
import { buildEvent, buildVisit, storeProfile } from '../careBuilders';
import { logDay } from '../dayLogSteps';
import { appendPeriod, buildMedication } from '../medicationBuilders';
import { buildPlan } from '../steroidJournal';
import { ALL_RECORDS, createExportBytes } from './archiveFiles';
import { createPhone } from './twoPhones';

const TODAY = '2027-01-07';

const buildDaily = (startDate, ...times) => buildMedication(startDate, { schedule: { kind: 'daily', times } });

let oldPhone;
let newPhone;

beforeEach(() => {
  [oldPhone, newPhone] = [createPhone(TODAY), createPhone(TODAY)];
});

function setClocks(time, date = TODAY) {
  for (const phone of [oldPhone, newPhone]) phone.setToday(date, time);
}

async function restoreOldPhone(answer, selections) {
  return newPhone.restoreTwice(await createExportBytes(oldPhone), { getAnswer: () => answer, selections });
}

test.each([
  ['phone', '2027-01-05', { old: '2027-01-04', revised: null }],
  ['backup', '2027-01-05', { old: null, revised: '2027-01-05' }],
  ['backup', TODAY, { old: null }],
])(
  'restore with the plan of the %s against one from %s leaves the course ends %j',
  async (answer, startDate, expectedEnds) => {
    await oldPhone.savePlan(buildPlan('2026-12-21', [[40, 20]], 'old'));
    await newPhone.savePlan(buildPlan(startDate, [[14, 25]], 'revised'));
    await restoreOldPhone(answer);
    const courses = await listAllCourses(newPhone.database);
    expect(Object.fromEntries(courses.map(({ id, endDate }) => [id, endDate]))).toEqual(expectedEnds);
  },
);

test('restore keeps the backup’s stop and restart of a medication that this phone renamed later', async () => {
  const medication = buildDaily('2026-10-01', '08:00');
  await oldPhone.saveMedication(medication);
  await restoreOldPhone();
  setClocks('10:00');
  await oldPhone.saveMedication(appendPeriod(stopPeriods(medication, '2026-12-01', 'Infection'), '2026-12-20'));
  setClocks('11:00');
  await newPhone.saveMedication({ ...medication, name: 'MTX' });
  await restoreOldPhone();
  expect(await newPhone.listMedications()).toMatchObject([
    { name: 'MTX', periods: [{ endDate: '2026-12-01', endReason: 'Infection' }, { startDate: '2026-12-20' }] },
  ]);
});

test.each([
  ['phone', '2027-01-15'],
  ['backup', '2027-01-12'],
])('restore asks about a due date moved on both sides, and %s leaves %s due', async (answer, expectedDate) => {
  const schedule = { kind: 'every-n-weeks', weekCount: 6, time: '08:00' };
  const medication = buildMedication('2026-10-01', { schedule, dueDate: '2027-01-12' });
  await oldPhone.saveMedication(medication);
  setClocks('10:00');
  await newPhone.saveMedication(updatePeriod(medication, medication.periods[0].id, { dueDate: '2027-01-15' }));
  await restoreOldPhone(answer);
  expect(await newPhone.listDueDoses(14)).toEqual([`${expectedDate} 15 mg`]);
});

test.each([
  ['09:00 21:00', 2],
  ['09:00', 2],
  ['09:00 14:00 21:00', 3],
])('restore of doses at 08:00 and 20:00 over the same day’s at %s keeps %d intakes', async (times, expectedCount) => {
  setClocks('22:00');
  await oldPhone.saveMedication(buildDaily('2026-10-01', '08:00', '20:00'));
  await newPhone.saveMedication(buildDaily(TODAY, ...times.split(' ')));
  for (const phone of [oldPhone, newPhone]) await phone.answerDueSlots();
  expect((await restoreOldPhone('phone')).tables.medication_intake).toHaveLength(expectedCount);
  expect(await newPhone.listDueDoses(1)).toEqual([]);
});

test('restore does not offer to delete a dose taken here after the backup unticked it', async () => {
  await oldPhone.saveMedication(buildDaily('2026-10-01', '08:00'));
  await restoreOldPhone();
  await oldPhone.answerDueSlots();
  await oldPhone.deleteRecord('intake', (await oldPhone.listComingSlots(1))[0].intake.id);
  setClocks('10:00');
  await newPhone.answerDueSlots();
  await restoreOldPhone(undefined, { backup: ALL_RECORDS });
  expect(await newPhone.listDueDoses(1)).toEqual([]);
});

test.each([TODAY, '2027-01-05'])(
  'restore combines two logs of %s with both notes, and names the replaced rating',
  async date => {
    for (const phone of [oldPhone, newPhone]) await storeEntries(phone, [buildEntry('2027-01-02')]);
    await logDay(oldPhone, date, { 'joint-pain': 4 }, { notes: 'Knees', sleepQuality: 2, activityLevel: 'usual' });
    setClocks('20:00');
    await logDay(newPhone, date, { 'joint-pain': 6 }, { notes: 'Ankles', activityLevel: 'reduced' });

    const { preview, tables } = await restoreOldPhone();
    expect(tables.day_log).toMatchObject([{ notes: 'Knees\n\nAnkles', sleep_quality: 2, activity_level: 'reduced' }]);
    expect(tables.symptom_entry.filter(row => row.day_log_id)).toMatchObject([{ severity: 6, sleep_quality: 2 }]);
    expect(preview.omissions).toEqual([expect.stringContaining('logged twice'), expect.stringContaining('severity 4')]);
    expect((await oldPhone.restoreTwice(await createExportBytes(newPhone))).tables.day_log).toEqual(tables.day_log);
  },
);

test('restore names a day log’s note that a later edit replaced, and does not bring it back', async () => {
  await logDay(oldPhone, TODAY, {}, { notes: 'Knees' });
  await restoreOldPhone();
  await logDay(newPhone, TODAY, {}, { notes: 'Ankles' });
  const { preview, tables } = await restoreOldPhone();
  expect(tables.day_log).toMatchObject([{ notes: 'Ankles' }]);
  expect(preview.omissions).toEqual(['Day log, 7 Jan 2027: a later version replaces the note “Knees”.']);
});

test.each([
  ['Joint pain', upsertEntry, buildEntry('2027-01-03'), 'notes'],
  ['Pulmonology visit', visitRepository.saveRecord, buildVisit('2027-01-03', 'pulmonology'), 'questions'],
  ['Pulmonology visit', visitRepository.saveRecord, buildVisit('2027-01-03', 'pulmonology'), 'notes'],
  ['Flare', eventRepository.saveRecord, buildEvent('2027-01-03', { kind: 'flare', title: '' }), 'note'],
  ['Taper', courseRepository.saveRecord, buildPlan('2027-01-03', [], 'Taper').course, 'taperNotes'],
])(
  'restore names the text of %s that a later edit replaces, but not one that it extends',
  async (title, saveRecord, record, key) => {
    async function restoreText(text, time) {
      setClocks(time);
      await oldPhone.runWrite(saveRecord, { ...record, [key]: text });
      return (await restoreOldPhone()).preview.omissions;
    }
    await newPhone.runWrite(saveRecord, { ...record, [key]: 'Knees' });
    expect(await restoreText('Ankles', '10:00')).toEqual([
      `${title}, 3 Jan 2027: the backup’s version replaces “Knees”.`,
    ]);
    expect(await restoreText('Ankles and wrists', '11:00')).toEqual([]);
  },
);

test('the restore preview ends two overlapping plans on the last day of either', async () => {
  await oldPhone.savePlan(
    buildPlan(
      TODAY,
      [
        [3, 20],
        [21, 10],
      ],
      'long',
    ),
  );
  await oldPhone.savePlan(
    buildPlan(
      TODAY,
      [
        [6, 40],
        [7, 30],
      ],
      'short',
    ),
  );
  const { preview } = await restoreOldPhone();
  expect(preview.treatmentChanges.flatMap(change => change.summaryLines)).toContain('3 more steps, until 30 Jan');
});

test('restore asks before a profile item stamped a year ahead replaces a real edit, and keeps a deleted one out', async () => {
  oldPhone.setToday('2028-01-07');
  await storeProfile(oldPhone, { diagnosis: 'Asthma', name: 'Typo' });
  setClocks('10:00');
  await storeProfile(newPhone, { diagnosis: 'Sarcoidosis', name: 'Typo' });
  await storeProfile(newPhone, { name: '' });
  const { preview } = await restoreOldPhone('phone');
  expect(preview.questions).toMatchObject([{ options: [{ description: 'Sarcoidosis' }, { description: 'Asthma' }] }]);
  expect(await loadProfile(newPhone.database)).toMatchObject({ diagnosis: 'Sarcoidosis', name: '' });
});

test('restore asks about an edit stamped a day ahead, also once that day has passed', async () => {
  const entry = buildEntry('2026-12-30');
  oldPhone.setToday('2027-01-08');
  await oldPhone.runWrite(upsertEntry, { ...entry, severity: 9 });
  setClocks('10:00');
  const bytes = await createExportBytes(oldPhone);
  await newPhone.runWrite(upsertEntry, { ...entry, severity: 2 });
  setClocks('10:00', '2027-01-10');
  await newPhone.restoreTwice(bytes, { getAnswer: () => 'phone' });
  expect((await getEntryById(newPhone.database, entry.id)).severity).toBe(2);
});

test.each([
  ['entered separately', async () => undefined],
  [
    'deleted and entered again',
    medication => oldPhone.saveMedication(medication).then(() => oldPhone.deleteRecord('medication', medication.id)),
  ],
])('a repeated restore keeps this phone’s period of a medication that the backup %s', async (_name, runAction) => {
  const schedule = { kind: 'every-n-weeks', weekCount: 2, time: '08:00' };
  const medication = buildMedication('2026-12-01', { schedule, dueDate: '2026-12-01' });
  await newPhone.saveMedication(medication);
  await runAction(medication);
  setClocks('10:00');
  await oldPhone.saveMedication(buildMedication(TODAY, { schedule, dueDate: TODAY }));
  await restoreOldPhone();
  expect(await newPhone.listMedications()).toEqual([medication]);
});
