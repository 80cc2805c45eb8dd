import { isInRange } from '../../date/dateRange';
import { getDayDifference } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { getPlannedRegimen } from '../taper/plannedDoses';
import { findPlanOverlap, type PlanOverlap } from '../taper/planOverlap';
import { createStatusResolver } from './carryOver';
import { findDayRecord, findRegularDose, getLastConfirmedDate } from './effectiveDoses';
import { getCarriedRegimen, isSameRegimen, isStopped } from './regimen';
import { listSteroidSlots, type SteroidSlot } from './steroidSlots';
import type { DoseRegimen, DoseStatus, SteroidDose, SteroidRecords, StoredTaperStep } from './types';

/** The number of whole days without a record after which the user is asked whether they still take the dose. */
const STALE_DAY_COUNT = 3;

export interface SteroidDay {
  localDate: LocalDate;
  /** Null if the day neither has a record nor follows a regular dose. */
  status: DoseStatus | null;
  /** The day's own last record. */
  record: SteroidDose | null;
  /** The latest regular dose on or before the day. */
  regularDose: SteroidDose | null;
  /** The regimen of `regularDose` as it reads on the day. */
  carried: DoseRegimen | null;
  /** Two plans that share this or a later day. Neither applies until the user says which is current. */
  planOverlap: PlanOverlap<StoredTaperStep> | null;
  step: StoredTaperStep | null;
  planned: DoseRegimen | null;
  /** The last step of a plan that has ended since `regularDose` was last confirmed, if the day has no step. */
  endedStep: StoredTaperStep | null;
  /** `planned` differs from `carried`, and the user has not chosen since the step began or the plan was edited. */
  isPlanUnanswered: boolean;
  /** The user must say whether they still take `carried` before it is recorded together with other drugs. */
  isStale: boolean;
  /** No dose is offered until the user says what follows `endedStep`, or which plan of `planOverlap` is current. */
  isAwaitingAnswer: boolean;
  /** The dose that the day offers: the recorded one, or else an unanswered plan's, or else the carried one. */
  due: DoseRegimen | null;
  slots: SteroidSlot[];
}

/** Returns whether `step` plans another regimen for `date` than `dose` gives, without the user having chosen `dose`. */
export function isStepUnanswered(step: StoredTaperStep, dose: SteroidDose | null, date: LocalDate): boolean {
  if (!dose) return true;
  const isAcknowledged = dose.acknowledgedStepKey === step.key && dose.acknowledgedPlanVersion === step.planVersion;
  return !isAcknowledged && !isSameRegimen(getPlannedRegimen(step, date), getCarriedRegimen(dose, date));
}

/** Returns whether the plan of `step` starts or resumes after `dose`. A stop recorded during a plan ends that plan's doses. */
function isPlanAfterDose(step: StoredTaperStep, steps: readonly StoredTaperStep[], dose: SteroidDose | null): boolean {
  return !dose || !steps.some(other => other.courseId === step.courseId && isInRange(dose.time.localDate, other));
}

/** Returns the recorded, carried and planned dose of `date`, and its slots. `records` must cover `date`. */
export function getSteroidDay({ doses, steps, times }: SteroidRecords, date: LocalDate): SteroidDay {
  const record = findDayRecord(doses, date);
  const regularDose = findRegularDose(doses, date);
  const carried = regularDose && getCarriedRegimen(regularDose, date);
  const activeDose = regularDose && !isStopped(regularDose) ? regularDose : null;
  const confirmedDate = activeDose ? getLastConfirmedDate(activeDose) : date;

  const planOverlap = findPlanOverlap(steps.filter(({ endDate }) => endDate >= date));
  const dateStep = steps.find(candidate => isInRange(date, candidate));
  const isPlanAmbiguous = planOverlap?.steps.some(({ courseId }) => courseId === dateStep?.courseId) ?? false;
  const step = dateStep && !isPlanAmbiguous ? dateStep : null;
  const planned = step && getPlannedRegimen(step, date);
  const endedSteps = dateStep ? [] : steps.filter(({ endDate }) => endDate >= confirmedDate && endDate < date);
  const endedStep = endedSteps.at(-1) ?? null;
  const isPlanUnanswered = step !== null && isStepUnanswered(step, regularDose, date);

  const isConfirmed = activeDose !== null && confirmedDate >= date;
  const isAwaitingAnswer = activeDose !== null && !isConfirmed && (endedStep !== null || isPlanAmbiguous);
  const isOffered = activeDose ? !isAwaitingAnswer : step !== null && isPlanAfterDose(step, steps, regularDose);
  const offered = isPlanUnanswered && !isConfirmed ? planned : carried;
  const regularRegimen = isOffered ? offered : null;
  const due = record ? getCarriedRegimen(record, date) : regularRegimen;
  const isOld = getDayDifference(confirmedDate, date) > STALE_DAY_COUNT;

  return {
    localDate: date,
    status: record ? 'recorded' : regularDose && createStatusResolver(regularDose, steps)(date),
    record,
    regularDose,
    carried,
    planOverlap,
    step,
    planned,
    endedStep,
    isPlanUnanswered,
    isStale:
      activeDose !== null &&
      !record &&
      !isConfirmed &&
      (isOld || endedStep !== null || activeDose.isContinuationUnknown),
    isAwaitingAnswer: isAwaitingAnswer && !record,
    due,
    slots: listSteroidSlots({
      date,
      times,
      dayDoses: doses.filter(dose => dose.time.localDate === date),
      due,
      regularRegimen,
    }),
  };
}

/** Returns whether the user has stated the dose of `day`, and no later edit of the plan puts it in question. */
export function isDayDoseStated({ status, record, isPlanUnanswered }: SteroidDay): boolean {
  return (status === 'recorded' || status === 'confirmed') && (record?.isSingleDay === true || !isPlanUnanswered);
}

/** Returns `today`, or the date of the latest record if westward travel has made that later. */
export function getCurrentDoseDate({ doses }: SteroidRecords, today: LocalDate): LocalDate {
  const latestDate = doses.at(-1)?.time.localDate ?? today;
  return latestDate > today ? latestDate : today;
}

/** Returns `range` without the days that have not begun, to which no dose may carry over. */
export function getElapsedRange(records: SteroidRecords, range: DateRange, today: LocalDate): DateRange {
  const currentDate = getCurrentDoseDate(records, today);
  return range.endDate > currentDate ? { ...range, endDate: currentDate } : range;
}
