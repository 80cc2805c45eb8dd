import { formatCount } from '../text/format';
import type { RestorePreview, RestoreResult } from './types';

export function describePlannedChanges({ missing, newer }: RestorePreview['changeCounts']): string {
  if (missing + newer === 0) return 'This file has no new or newer records.';
  return [
    missing > 0 && `${formatCount(missing, 'record')} will be added.`,
    newer > 0 && `${formatCount(newer, 'record')} will be updated to the file’s newer version.`,
    'Everything else on this phone stays as it is.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeRestoreResult({ addedCount, updatedCount, photoCount }: RestoreResult): string {
  const additions = [
    addedCount > 0 && formatCount(addedCount, 'record'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  const sentences = [
    additions.length > 0 && `${additions.join(' and ')} added.`,
    updatedCount > 0 && `${formatCount(updatedCount, 'record')} updated.`,
  ].filter(Boolean);
  return sentences.join(' ') || 'No record needed to change.';
}
