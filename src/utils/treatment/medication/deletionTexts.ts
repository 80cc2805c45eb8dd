import { findChangedPeriod } from './periods';
import type { Medication } from './types';

interface DeletionText {
  recordName: string;
  message: string;
}

export const MEDICATION_DELETION_TEXT: DeletionText = {
  recordName: 'medication',
  message:
    'Its dose history and its taken and skipped records are deleted too. This cannot be undone. ' +
    'To keep them in your reports, stop the medication instead.',
};

/** Says what deleting the period `periodId` does. */
export function getPeriodDeletionText(medication: Medication, periodId: string): DeletionText {
  if (medication.periods.length === 1) return MEDICATION_DELETION_TEXT;
  return findChangedPeriod(medication, periodId)
    ? { recordName: 'dose change', message: 'The previous dose takes over its days and its taken and skipped records.' }
    : {
        recordName: 'dose',
        message: 'Nothing will be due on its days. The other doses and all taken and skipped records stay.',
      };
}
