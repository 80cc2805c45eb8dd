import { createSideOptions, describeCarriedDose, describeSteps } from '../../../utils/backup/describeTreatment';
import { listRemainingSteps, mergePlans, type PlanVersions } from '../../../utils/backup/mergePlans';
import type { RestoreSide } from '../../../utils/backup/types';
import { MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../../../utils/date/localDate';
import { toRecordTime } from '../../../utils/date/recordTime';
import { isSameJson } from '../../../utils/form/isSameJson';
import { formatCount } from '../../../utils/text/format';
import { createDose } from '../../../utils/treatment/dose/createDose';
import { findRegularDose } from '../../../utils/treatment/dose/effectiveDoses';
import { getCarriedRegimen, isSameRegimen } from '../../../utils/treatment/dose/regimen';
import type { SteroidDose, StoredTaperStep, TaperStep } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { listAllCourses } from '../../treatment/course/courseRepository';
import { saveTaperPlan } from '../../treatment/course/saveCourse';
import { listTaperSteps } from '../../treatment/course/taperStepRepository';
import { doseRepository } from '../../treatment/dose/doseRepository';
import { loadSteroidRecords } from '../../treatment/dose/loadSteroidRecords';
import { askQuestion, type Merge, setStatus } from './Merge';

/** One side's steroid, as it is before records are copied. */
export interface SteroidState {
  dose: SteroidDose | null;
  courseIds: string[];
  steps: StoredTaperStep[];
}

type SteroidStates = Record<RestoreSide, SteroidState>;

async function loadLatestDose(executor: SqlExecutor, { today }: Merge): Promise<SteroidDose | null> {
  return findRegularDose(
    (await loadSteroidRecords(executor, { startDate: today, endDate: MAX_LOCAL_DATE })).doses,
    MAX_LOCAL_DATE,
  );
}

export async function loadSteroidState(executor: SqlExecutor, merge: Merge): Promise<SteroidState> {
  return {
    dose: await loadLatestDose(executor, merge),
    courseIds: (await listAllCourses(executor)).map(course => course.id),
    steps: await listTaperSteps(executor, { startDate: MIN_LOCAL_DATE, endDate: MAX_LOCAL_DATE }),
  };
}

function getCourseSteps({ courseIds, steps }: SteroidState, id: string): TaperStep[] | null {
  if (!courseIds.includes(id)) return null;
  return steps.filter(step => step.courseId === id).map(({ courseId, courseName, key, planVersion, ...step }) => step);
}

/** Returns null if the plans agree, or if one side has nothing to say about the other's. */
function choosePlan(merge: Merge, { phone, backup }: SteroidStates): RestoreSide | null {
  const { today } = merge;
  const [phoneSteps, backupSteps] = [listRemainingSteps(phone.steps, today), listRemainingSteps(backup.steps, today)];
  const isPhoneUnused = phone.dose === null && phone.courseIds.length === 0;
  const isPlanNewer =
    backupSteps.length === 0 &&
    !phone.steps.some(step => step.endDate >= today && backup.courseIds.includes(step.courseId));
  if (isSameJson(phoneSteps, backupSteps) || isPhoneUnused || isPlanNewer) return null;
  const options = createSideOptions({
    phone: describeSteps(phoneSteps, merge),
    backup: describeSteps(backupSteps, merge),
  });
  return askQuestion(merge, { id: 'steroid-plan', title: 'Which steroid plan is current?', options }) === 'backup'
    ? 'backup'
    : 'phone';
}

async function mergeCoursePlans(merge: Merge, { phone, backup: archived }: SteroidStates): Promise<void> {
  const { transaction, dateFormatter, now, today, omissions } = merge;
  const merged = await loadSteroidState(transaction, merge);
  // A course that stays deleted has no plan.
  const backup = { ...archived, steps: archived.steps.filter(step => merged.courseIds.includes(step.courseId)) };
  const plans = merged.courseIds.map((courseId): PlanVersions => ({
    courseId,
    phone: getCourseSteps(phone, courseId),
    backup: getCourseSteps(backup, courseId),
    latest: getCourseSteps(merged, courseId) ?? [],
  }));
  const stepsByCourseId = mergePlans(plans, choosePlan(merge, { phone, backup }), today);
  for (const course of await listAllCourses(transaction)) {
    const plan = plans.find(({ courseId }) => courseId === course.id);
    const steps = stepsByCourseId.get(course.id) ?? [];
    if (!isSameJson(steps, plan?.latest)) await saveTaperPlan(transaction, { course, steps }, now);
    if (plan?.phone && !isSameJson(steps, plan.phone))
      await setStatus(transaction, 'treatment_course', course.id, 'combined');
    for (const side of ['phone', 'backup'] as const) {
      const [firstLostStep, ...others] =
        plan?.[side]?.filter(step => !steps.some(kept => isSameJson(kept, step))) ?? [];
      if (!firstLostStep) continue;
      const stepText = `${formatCount(others.length + 1, 'planned step')} from ${dateFormatter.formatMediumDate(firstLostStep.startDate)}`;
      omissions.push(
        side === 'phone'
          ? `${course.name} on this phone: ${stepText} will be shortened or left out.`
          : `${course.name} in the backup: ${stepText} will be shortened or left out.`,
      );
    }
  }
}

/** Makes the dose that the user picks the latest one: by the backup's own deletions, or else by recording it today. */
async function mergeCurrentDose(merge: Merge, { phone, backup }: SteroidStates): Promise<void> {
  const { transaction, archiveReader, dateFormatter, now, today } = merge;
  if (!phone.dose || !backup.dose) return;
  const regimens = { phone: getCarriedRegimen(phone.dose, today), backup: getCarriedRegimen(backup.dose, today) };
  if (isSameRegimen(regimens.phone, regimens.backup)) return;
  const describeDose = (dose: SteroidDose): string[] => [
    describeCarriedDose(getCarriedRegimen(dose, today)),
    `Recorded ${dateFormatter.formatMediumDate(dose.time.localDate)}`,
  ];
  const options = createSideOptions({ phone: describeDose(phone.dose), backup: describeDose(backup.dose) });
  const isBackupPicked =
    askQuestion(merge, { id: 'steroid-dose', title: 'Which steroid dose do you take now?', options }) === 'backup';
  const regimen = isBackupPicked ? regimens.backup : regimens.phone;

  let dose = await loadLatestDose(transaction, merge);
  while (isBackupPicked && dose && (await archiveReader.queryRow('SELECT 1 FROM tombstone WHERE id = ?', [dose.id]))) {
    await doseRepository.deleteById(transaction, dose.id, now);
    await setStatus(transaction, 'steroid_dose', dose.id, 'removed');
    merge.omissions.push(
      `The dose record “${describeCarriedDose(dose)}” of ${dateFormatter.formatMediumDate(dose.time.localDate)} is deleted, as in the backup.`,
    );
    dose = await loadLatestDose(transaction, merge);
  }
  if (dose && isSameRegimen(getCarriedRegimen(dose, today), regimen)) return;
  const pickedDose = createDose(regimen, toRecordTime(Math.max(now, (dose?.time.instant ?? 0) + 1), transaction.clock));
  await doseRepository.saveRecord(transaction, pickedDose, now);
  await setStatus(transaction, 'steroid_dose', pickedDose.id, 'added');
  merge.omissions.push('The steroid dose that you chose is recorded for today, in place of the other one.');
}

/** Settles the plan and the dose from today on. Call it after the records are copied, with the `phone` of before. */
export async function mergeSteroid(merge: Merge, phone: SteroidState): Promise<void> {
  const states = { phone, backup: await loadSteroidState(merge.archiveReader, merge) };
  await mergeCoursePlans(merge, states);
  await mergeCurrentDose(merge, states);
}
