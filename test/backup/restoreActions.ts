import { selectEntries, upsertEntry } from '../../src/api/logging/entry/entryRepository';
import { saveEntry } from '../../src/api/logging/entry/saveEntry';
import { listAllCourses } from '../../src/api/treatment/course/courseRepository';
import { listCourseSteps } from '../../src/api/treatment/course/taperStepRepository';
import { addDays } from '../../src/utils/date/localDate';
import { getCurrentRecordTime } from '../../src/utils/date/recordTime';
import { createId } from '../../src/utils/record/createId';
import { createDose } from '../../src/utils/treatment/dose/createDose';
import { getLastPeriod, removePeriod, stopPeriods, updatePeriod } from '../../src/utils/treatment/medication/periods';
import { truncatePlan } from '../../src/utils/treatment/taper/planEdits';
import { buildEntry } from '../builders';
import { logDay } from '../dayLogSteps';
import { importContent } from '../importOperations';
import { appendPeriod, buildMedication } from '../medicationBuilders';
import { buildPlan } from '../steroidJournal';
import { writePhoto } from './fillJournal';

const NAMES = ['Methotrexate', 'Folic acid', 'Infliximab'];
const DOSES = ['5 mg', '15 mg'];
const SCHEDULES = [
  { kind: 'daily', times: ['08:00', '20:00'] },
  { kind: 'weekdays', isoWeekdays: [4], times: ['08:00'] },
  { kind: 'every-n-weeks', weekCount: 2, time: '08:00' },
];

function pickRegimen(pickItem, startDate) {
  const schedule = pickItem(SCHEDULES);
  return { dose: pickItem(DOSES), schedule, dueDate: schedule.kind === 'every-n-weeks' ? startDate : null };
}

/** `getEditedMedication` returns a falsy value where the forms would refuse the edit. */
function createMedicationEdit(getEditedMedication) {
  return async step => {
    const medication = step.pickItem(await step.phone.listMedications());
    const editedMedication = medication && getEditedMedication(medication, step);
    if (editedMedication) await step.phone.saveMedication(editedMedication);
  };
}

function createDeletion(kind, table) {
  return async ({ phone, pickItem }) => {
    const row = pickItem(await phone.database.queryRows(`SELECT id FROM ${table} ORDER BY rowid`));
    if (row) await phone.deleteRecord(kind, row.id);
  };
}

/** What a user can do on one phone. `date` is a few days before or after `today`. */
export const ACTIONS = {
  addMedication: ({ phone, pickItem, date }) =>
    phone.saveMedication(buildMedication(date, { name: pickItem(NAMES), ...pickRegimen(pickItem, date) })),
  changeDose: createMedicationEdit(
    (medication, { pickItem, date }) =>
      date > getLastPeriod(medication).startDate && appendPeriod(medication, date, pickRegimen(pickItem, date)),
  ),
  stopMedication: createMedicationEdit(
    (medication, { date }) => date >= medication.periods[0].startDate && stopPeriods(medication, date, ''),
  ),
  editPeriod: createMedicationEdit((medication, { pickItem }) =>
    updatePeriod(medication, pickItem(medication.periods).id, { dose: pickItem(DOSES) }),
  ),
  renameMedication: createMedicationEdit((medication, { pickItem }) => ({ ...medication, name: pickItem(NAMES) })),
  deletePeriod: createMedicationEdit(
    (medication, { pickItem }) =>
      medication.periods.length > 1 && removePeriod(medication, pickItem(medication.periods)),
  ),
  takeDoses: ({ phone }) => phone.answerDueSlots(),
  skipDoses: ({ phone }) => phone.answerDueSlots('skipped'),
  recordSteroid: ({ phone, pickItem }) =>
    phone.storeDoses([
      createDose(
        { drug: 'prednisone', doseMg: pickItem([0, 10, 20]), alternateDoseMg: pickItem([null, null, 5]) },
        getCurrentRecordTime(phone.clock),
      ),
    ]),
  async replacePlan({ phone, pickItem, date }) {
    const courses = await listAllCourses(phone.database);
    for (const course of courses) {
      await phone.savePlan({
        course,
        steps: truncatePlan(await listCourseSteps(phone.database, course.id), addDays(date, -1)),
      });
    }
    const plan = buildPlan(
      date,
      [40, 30, 20].map(doseMg => [pickItem([3, 7]), doseMg, pickItem([null, 0])]),
      createId(),
    );
    const course = pickItem([...courses, plan.course]);
    await phone.savePlan({ course, steps: [...(await listCourseSteps(phone.database, course.id)), ...plan.steps] });
  },
  async addEntry({ phone, today }) {
    await phone.runWrite(upsertEntry, buildEntry(addDays(today, -1), { photos: [await writePhoto(phone)] }));
  },
  async editEntry({ phone, pickItem }) {
    const entry = pickItem(await selectEntries(phone.database, 'ORDER BY rowid'));
    if (entry) await saveEntry(phone, { ...entry, severity: pickItem([1, 9]), photos: [await writePhoto(phone)] });
  },
  async logDay({ phone, pickItem, today }) {
    const date = addDays(today, pickItem([0, 0, -3]));
    // The form has a row for each recently logged symptom.
    await phone.runWrite(upsertEntry, buildEntry(addDays(today, -12), { symptomId: 'headache' }));
    const answers = { notes: pickItem(['', 'Walked', 'Slept', 'Worked']), sleepQuality: pickItem([null, 2, 4]) };
    await logDay(phone, date, { headache: pickItem([2, 7]) }, answers);
  },
  importDiary: ({ phone, pickItem }) =>
    importContent(phone, `Date,Cough,Prednisone (mg)\n2026-12-0${pickItem([1, 2, 3])},4,30\n2026-12-15,6,25`),
  deleteMedication: createDeletion('medication', 'medication'),
  deleteIntake: createDeletion('intake', 'medication_intake'),
  deleteDose: createDeletion('dose', 'steroid_dose'),
  deleteCourse: createDeletion('course', 'treatment_course'),
  deleteDayLog: createDeletion('day-log', 'day_log'),
  deleteEntry: createDeletion('entry', 'symptom_entry'),
};
