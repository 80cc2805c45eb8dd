import { formatCount } from '../../text/format';
import type { UndoResult } from './types';

const MAX_LISTED_NAME_COUNT = 10;

/** Returns `5 entries`, `3 steroid doses` or `5 entries and 3 steroid doses`. */
export function describeRecordCounts(entryCount: number, doseCount: number): string {
  const entryText = formatCount(entryCount, 'entry', 'entries');
  const doseText = formatCount(doseCount, 'steroid dose');
  if (doseCount === 0) return entryText;
  return entryCount === 0 ? doseText : `${entryText} and ${doseText}`;
}

export function describeUndoResult(result: UndoResult): string {
  const { removedEntryCount, removedDoseCount, keptEntryCount, keptDoseCount, keptNames } = result;
  const sentences = [`Removed ${describeRecordCounts(removedEntryCount, removedDoseCount)}.`];
  if (keptEntryCount + keptDoseCount > 0) {
    sentences.push(`Kept ${describeRecordCounts(keptEntryCount, keptDoseCount)} that you edited or are still editing.`);
  }
  if (keptNames.length > MAX_LISTED_NAME_COUNT) {
    sentences.push(`Kept ${keptNames.length} symptoms and triggers that you have used or changed.`);
  } else if (keptNames.length > 0) {
    sentences.push(`Kept in your lists, because you have used or changed them: ${keptNames.join(', ')}.`);
  }
  if (sentences.length === 1) sentences.push('No record of that import is left.');
  return sentences.join(' ');
}
