import { deleteDraft, upsertDraft } from '../../api/logging/entry/draftRepository';
import type { EntryDraft } from '../../utils/logging/entry/entryDraft';
import type { AppThunk } from '../store';
import { draftChanged, selectHasChanges, selectOpenForm, statusChanged } from './entryDraftSlice';

/**
 * Applies `changes` to an open, unlocked form and stores its draft. There is no debounce, because the app can be
 * killed at any moment. A write that a newer change supersedes while it waits for the connection is skipped.
 */
export function changeDraft(formId: string, changes: Partial<EntryDraft>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, database, errorReporter }) => {
    if (selectOpenForm(getState(), formId)?.isLocked) return;
    dispatch(draftChanged({ formId, changes }));
    const draft = selectOpenForm(getState(), formId)?.draft;
    if (!draft) return;
    const hasChanges = selectHasChanges(getState(), formId);
    await database
      .runExclusive(async executor => {
        const latestDraft = selectOpenForm(getState(), formId)?.draft ?? draft;
        if (latestDraft !== draft) return;
        await (hasChanges ? upsertDraft(executor, draft, clock.getNow()) : deleteDraft(executor, draft.id));
      })
      // The values remain in the form, and Save reports the failure if it persists.
      .catch(errorReporter.reportError);
  };
}

/** Runs `operation`, which deletes the stored draft. The form accepts changes again only if it rejects. */
export function finishDraft(formId: string, operation: () => Promise<unknown>): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(statusChanged({ formId, isLocked: true }));
    try {
      await operation();
    } catch (error) {
      dispatch(statusChanged({ formId, isLocked: false }));
      throw error;
    }
  };
}
