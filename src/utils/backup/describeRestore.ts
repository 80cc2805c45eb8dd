import { formatCount } from '../text/format';
import type { RestorePreview, RestoreQuestion, RestoreResult } from './types';

export function listOpenQuestions({
  questions,
  choices,
}: Pick<RestorePreview, 'questions' | 'choices'>): RestoreQuestion[] {
  return questions.filter(({ id, options }) => !options.some(option => option.value === choices.answers[id]));
}

export function describePlannedChanges({ counts, questions, omissions }: RestorePreview): string {
  const sentences = [
    counts.addedCount > 0 && `${formatCount(counts.addedCount, 'record')} will be added.`,
    counts.updatedCount > 0 && `${formatCount(counts.updatedCount, 'record')} will be updated from the file.`,
    counts.deletedCount > 0 && `${formatCount(counts.deletedCount, 'record')} will be deleted.`,
  ].filter(Boolean);
  if (sentences.length === 0) sentences.push('This file has no new or newer records.');
  else if (questions.length + omissions.length === 0)
    sentences.push('Every other record on this phone stays as it is.');
  return sentences.join(' ');
}

export function describeRestoreResult({ addedCount, updatedCount, deletedCount, photoCount }: RestoreResult): string {
  const additions = [
    addedCount > 0 && formatCount(addedCount, 'record'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  const sentences = [
    additions.length > 0 && `${additions.join(' and ')} added.`,
    updatedCount > 0 && `${formatCount(updatedCount, 'record')} updated.`,
    deletedCount > 0 && `${formatCount(deletedCount, 'record')} deleted.`,
  ].filter(Boolean);
  return sentences.join(' ') || 'No record needed to change.';
}
