import { validateRecordTime } from '../../date/recordTime';
import type { Instant, RecordTime } from '../../date/types';
import { toValidationResult, type ValidationResult } from '../../form/validation';
import { createId } from '../../record/createId';
import type { TimedRecord } from '../../record/types';
import { FSS_ITEM_COUNT } from './fss';
import type { FssCheckIn } from './types';

/** The values of the check-in form. An unanswered item is null. */
export interface FssAnswers extends TimedRecord {
  items: (number | null)[];
}

export function createEmptyFssAnswers(time: RecordTime): FssAnswers {
  return { id: createId(), time, items: Array<null>(FSS_ITEM_COUNT).fill(null) };
}

/** Returns the first unanswered item after `index`, else the first one that was skipped, else null. */
export function findNextUnansweredIndex(items: FssAnswers['items'], index: number): number | null {
  return [items.indexOf(null, index), items.indexOf(null)].find(foundIndex => foundIndex >= 0) ?? null;
}

export function validateFssAnswers(answers: FssAnswers, now: Instant): ValidationResult<FssCheckIn, 'items' | 'time'> {
  const items = answers.items.filter(item => item !== null);
  const errors = {
    items: items.length < FSS_ITEM_COUNT ? 'Rate all nine statements.' : undefined,
    time: validateRecordTime(answers.time, now),
  };
  return toValidationResult(errors, () => ({ ...answers, items }));
}
