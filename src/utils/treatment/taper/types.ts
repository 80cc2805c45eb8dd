import type { DoseRegimen, TaperStep } from '../dose/types';

export const MAX_PLAN_STEPS = 500;
/** Bounds the per-day series of the preview chart and the review list. */
export const MAX_PLAN_YEARS = 20;

export interface CourseTaperStep extends TaperStep {
  courseId: string;
  courseName: string;
}

/** One line of a prescription. A decrease applies to `doseMg`, and `alternateDoseMg` stays fixed. */
export interface TaperPhase extends DoseRegimen {
  stepDayCount: number;
  /** Null for a phase of one step. `decrementMg` is positive and `targetMg` is at most `doseMg`. */
  decrease: { decrementMg: number; targetMg: number } | null;
}
