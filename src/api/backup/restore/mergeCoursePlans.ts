import { createSideOptions, describeSteps } from '../../../utils/backup/describeTreatment';
import { listRemainingSteps, mergePlans, type PlanVersions } from '../../../utils/backup/mergePlans';
import type { RestoreSide } from '../../../utils/backup/types';
import type { LocalDate } from '../../../utils/date/types';
import { isSameJson } from '../../../utils/form/isSameJson';
import { formatCount } from '../../../utils/text/format';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import type { TaperStep } from '../../../utils/treatment/dose/types';
import { saveTaperPlan, type TaperPlanUpdate } from '../../treatment/course/saveCourse';
import { loadSteroidState, type SteroidState, type SteroidStates } from './loadSteroidState';
import { askQuestion, type Merge, setStatus } from './Merge';

const TABLE = 'treatment_course';

function getCourseSteps({ coursesById, steps }: SteroidState, id: string): TaperStep[] | null {
  if (!coursesById.has(id)) return null;
  return steps.filter(step => step.courseId === id).map(({ courseId, courseName, key, planVersion, ...step }) => step);
}

/** Returns null if the plans agree, or if one side has nothing to say about the other's. */
function choosePlan(merge: Merge, { phone, backup }: SteroidStates): RestoreSide | null {
  const { today } = merge;
  const [phoneSteps, backupSteps] = [listRemainingSteps(phone.steps, today), listRemainingSteps(backup.steps, today)];
  const isPhoneUnused = phone.dose === null && phone.coursesById.size === 0;
  const isPlanNewer =
    backupSteps.length === 0 &&
    !phone.steps.some(step => step.endDate >= today && backup.coursesById.has(step.courseId));
  if (isSameJson(phoneSteps, backupSteps) || isPhoneUnused || isPlanNewer) return null;
  const options = createSideOptions({
    phone: describeSteps(phoneSteps, merge),
    backup: describeSteps(backupSteps, merge),
  });
  const answer = askQuestion(merge, { id: 'steroid-plan', title: 'Which steroid plan is current?', options });
  return answer === 'backup' ? 'backup' : 'phone';
}

/** Returns the end of a course whose plan gave way: its end on the picked side, or else its last remaining day. */
function getSupersededEndDate(
  { course, steps }: TaperPlanUpdate,
  pickedCourse: TreatmentCourse | undefined,
): LocalDate | null {
  const lastDate = steps.at(-1)?.endDate ?? course.startDate;
  return pickedCourse && (pickedCourse.endDate ?? lastDate) >= lastDate ? pickedCourse.endDate : lastDate;
}

function describeLostSteps({ dateFormatter }: Merge, plan: PlanVersions, { course, steps }: TaperPlanUpdate): string[] {
  return (['phone', 'backup'] as const).flatMap(side => {
    const [firstLostStep, ...others] = plan[side]?.filter(step => !steps.some(kept => isSameJson(kept, step))) ?? [];
    if (!firstLostStep) return [];
    const stepText = `${formatCount(others.length + 1, 'planned step')} from ${dateFormatter.formatMediumDate(firstLostStep.startDate)}`;
    return side === 'phone'
      ? `${course.name} on this phone: ${stepText} will be shortened or left out.`
      : `${course.name} in the backup: ${stepText} will be shortened or left out.`;
  });
}

/** Leaves one plan from today on, and ends the course of any other. Call it after the courses are copied. */
export async function mergeCoursePlans(merge: Merge, { phone, backup: archived }: SteroidStates): Promise<void> {
  const { transaction, dateFormatter, now, today, omissions } = merge;
  const merged = await loadSteroidState(transaction, merge);
  // A course that stays deleted has no plan.
  const backup = { ...archived, steps: archived.steps.filter(step => merged.coursesById.has(step.courseId)) };
  const plans = [...merged.coursesById.values()].map(course => ({
    course,
    courseId: course.id,
    phone: getCourseSteps(phone, course.id),
    backup: getCourseSteps(backup, course.id),
    latest: getCourseSteps(merged, course.id) ?? [],
  }));
  const pickedSide = choosePlan(merge, { phone, backup });
  const stepsByCourseId = mergePlans(plans, pickedSide, today);
  const isCurrent = (steps: readonly TaperStep[] | null): boolean => listRemainingSteps(steps ?? [], today).length > 0;

  for (const plan of plans) {
    let { course } = plan;
    const steps = stepsByCourseId.get(course.id) ?? [];
    omissions.push(...describeLostSteps(merge, plan, { course, steps }));
    if ([plan.phone, plan.backup].some(isCurrent) && !isCurrent(steps)) {
      const pickedCourse = { phone, backup }[pickedSide ?? 'phone'].coursesById.get(course.id);
      if (!pickedCourse && course.startDate >= today) {
        // It leaves no tombstone, so that a later restore asks about its plan again.
        await transaction.execute(`DELETE FROM main.${TABLE} WHERE id = ?`, [course.id]);
        await setStatus(transaction, TABLE, course.id, plan.phone && 'removed');
        omissions.push(`That plan’s course, “${course.name}”, is left out with any notes.`);
        continue;
      }
      course = { ...course, endDate: getSupersededEndDate({ course, steps }, pickedCourse) };
      if (course.endDate && course.endDate !== plan.course.endDate)
        omissions.push(
          `That plan’s course, “${course.name}”, ends on ${dateFormatter.formatMediumDate(course.endDate)}.`,
        );
    }
    if (!isSameJson([course, steps], [plan.course, plan.latest]))
      await saveTaperPlan(transaction, { course, steps }, now);
    if (plan.phone && !isSameJson(steps, plan.phone)) await setStatus(transaction, TABLE, course.id, 'combined');
  }
}
