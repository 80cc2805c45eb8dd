import { getDayDifference } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { getPlannedRegimen } from '../taper/plannedDoses';
import type { CourseTaperStep } from '../taper/types';
import { getCarriedRegimen, isSameRegimen, isStopped } from './regimen';
import type { DoseRegimen, SteroidDose } from './types';

const STALE_DOSE_DAYS = 14;

/** The records and plan around one moment. */
export interface DoseContext {
  /** The record in effect at that moment. */
  previousDose: SteroidDose | null;
  /** The last record of the same day, if it is later. It would replace a record made at that moment. */
  laterDose: SteroidDose | null;
  step: CourseTaperStep | null;
}

/** Returns the planned regimen of `date` if it differs from the carried-over one, and otherwise null. */
export function getDifferingPlan({ previousDose, step }: DoseContext, date: LocalDate): DoseRegimen | null {
  if (!step) return null;
  const planned = getPlannedRegimen(step, date);
  return previousDose && isSameRegimen(planned, getCarriedRegimen(previousDose, date)) ? null : planned;
}

/** Returns the differing plan of `date` if no dose has been recorded since its step began, and otherwise null. */
export function getUnansweredPlanChange(context: DoseContext, date: LocalDate): DoseRegimen | null {
  const { previousDose, step } = context;
  return step && previousDose && previousDose.time.localDate >= step.startDate ? null : getDifferingPlan(context, date);
}

/** Returns whether to ask if `latestDose` is still being taken. */
export function isDoseStale(latestDose: SteroidDose, today: LocalDate, hasPlanEnded: boolean): boolean {
  const isOld = getDayDifference(latestDose.time.localDate, today) > STALE_DOSE_DAYS;
  return !isStopped(latestDose) && (isOld || hasPlanEnded);
}

/** Returns the user-facing error for `stopDate`, the first day without steroids, or undefined if it is valid. */
export function validateStopDate(stopDate: LocalDate, latestDose: SteroidDose, today: LocalDate): string | undefined {
  if (stopDate > today) return 'The date cannot be in the future.';
  return stopDate <= latestDose.time.localDate ? 'Choose a day after your last dose record.' : undefined;
}
