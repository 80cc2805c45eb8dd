import type { DoseRegimen, StoredTaperStep } from '../dose/types';

export const MAX_PLAN_STEPS = 500;
/** Bounds the per-day series of the preview chart and the review list. */
export const MAX_PLAN_YEARS = 20;

export type CourseTaperStep = Omit<StoredTaperStep, 'key' | 'planVersion'>;

/** One line of a prescription. A decrease applies to `doseMg`, and `alternateDoseMg` stays fixed. */
export interface TaperPhase extends DoseRegimen {
  stepDayCount: number;
  /** Null for a phase of one step. `decrementMg` is positive and `targetMg` is at most `doseMg`. */
  decrease: { decrementMg: number; targetMg: number } | null;
  /** The steps of the phase that start with the other amount than the alternate-day parity gives. */
  swappedStepIndexes: number[];
}
