import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { createEmptyFssAnswers, type FssAnswers } from '../../../utils/logging/scales/fssAnswers';
import type { SqlExecutor } from '../../database/Database';
import { fssDraftStore } from './fssDraftStore';
import { fssRepository } from './fssRepository';

export interface FssFormData {
  initialAnswers: FssAnswers;
  origin: 'stored' | 'draft' | 'new';
}

/** Returns the check-in `checkInId`. If that is null, returns the unfinished check-in, or else an empty one. */
export async function loadFssForm(executor: SqlExecutor, checkInId: string | null): Promise<FssFormData> {
  if (checkInId !== null) {
    const checkIn = await fssRepository.getById(executor, checkInId);
    if (!checkIn) throw new Error(`checkInId must identify a check-in, received ${checkInId}`);
    return { initialAnswers: checkIn, origin: 'stored' };
  }
  const [draft] = await fssDraftStore.listDrafts(executor);
  if (draft) return { initialAnswers: draft, origin: 'draft' };
  return { initialAnswers: createEmptyFssAnswers(getCurrentRecordTime(executor.clock)), origin: 'new' };
}
