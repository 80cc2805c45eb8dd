import { findReplacedRow } from './seriesRows';
import type { Medication } from './types';

interface DeletionText {
  recordName: string;
  message: string;
}

export const SERIES_DELETION_TEXT: DeletionText = {
  recordName: 'medication',
  message:
    'Its dose history and its taken and skipped records are deleted too. This cannot be undone. ' +
    'To keep them in your reports, stop the medication instead.',
};

/** Says what deleting the row `medicationId` of `rows` does. */
export function getRowDeletionText(rows: readonly Medication[], medicationId: string): DeletionText {
  if (rows.length === 1) return SERIES_DELETION_TEXT;
  return findReplacedRow(rows, medicationId)
    ? { recordName: 'dose change', message: 'The previous dose takes over its days and its taken and skipped records.' }
    : { recordName: 'dose', message: 'Its taken and skipped records are deleted too. The other doses stay.' };
}
