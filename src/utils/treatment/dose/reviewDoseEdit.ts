import { getLargeChangeQuestion } from './largeChange';
import { getCarriedRegimen, isContinuation, isSameRegimen } from './regimen';
import type { SteroidDose, TimedRegimen } from './types';

/** The stored records around a new or edited one. */
export interface DoseNeighbors {
  /** The record before the edit, or null for a new record. */
  original: SteroidDose | null;
  previousDose: SteroidDose | null;
  /** The uninterrupted confirmations that follow, oldest first. */
  laterConfirmations: readonly SteroidDose[];
}

export interface DoseEditReview {
  dose: SteroidDose;
  /** A new record may be a one-day exception, such as a missed dose, and not a correction. */
  isNewRecord: boolean;
  largeChangeQuestion: string | null;
  /** The confirmations that were copied from the superseded value, rewritten to continue `dose`. */
  correctedCopies: SteroidDose[];
}

/** Returns the record to store for `edit`, and what to ask the user before storing it. */
export function reviewDoseEdit(
  edit: TimedRegimen,
  { original, previousDose, laterConfirmations }: DoseNeighbors,
): DoseEditReview {
  const isUnchanged = original !== null && isSameRegimen(original, edit);
  const continuesPrevious = previousDose !== null && isContinuation(previousDose, edit);
  const dose: SteroidDose = {
    ...edit,
    confirmedFromPrevious: isUnchanged ? original.confirmedFromPrevious : continuesPrevious,
    source: original?.source ?? 'phone',
  };

  if (isUnchanged && original.time.localDate === edit.time.localDate) {
    return { dose, isNewRecord: false, largeChangeQuestion: null, correctedCopies: [] };
  }

  const correctedCopies: SteroidDose[] = [];
  for (const confirmation of laterConfirmations) {
    if (![original, previousDose].some(source => source && isContinuation(source, confirmation))) break;
    if (isContinuation(dose, confirmation)) continue;
    correctedCopies.push({ ...confirmation, ...getCarriedRegimen(dose, confirmation.time.localDate) });
  }

  const baseline = previousDose ?? original;
  const largeChangeQuestion = baseline && !isUnchanged ? getLargeChangeQuestion(baseline, edit) : null;
  return { dose, isNewRecord: original === null, largeChangeQuestion, correctedCopies };
}
