import { dayLogDraftStore } from '../../api/logging/dayLog/dayLogDraftStore';
import { fssDraftStore } from '../../api/logging/fss/fssDraftStore';
import type { LocalDate } from '../../utils/date/types';
import type { DayLogDraft } from '../../utils/logging/dayLog/dayLogDraft';
import type { FssAnswers } from '../../utils/logging/scales/fssAnswers';
import type { AppThunk } from '../store';

// These run on every change, so they reload no query. A null `draft` deletes the stored one.

export function storeDayLogDraft(date: LocalDate, draft: DayLogDraft | null): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { database }) => dayLogDraftStore.setDraft(database, date, draft);
}

export function storeFssDraft(checkInId: string, draft: FssAnswers | null): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { database }) => fssDraftStore.setDraft(database, checkInId, draft);
}
