import { deleteDraft, upsertDraft } from '../../api/logging/entry/draftRepository';
import { getLatestMmrc } from '../../api/logging/entry/getLatestMmrc';
import { getLastInsertedDoseId } from '../../api/logging/entry/loadEntryForm';
import { runEntryTransaction } from '../../api/logging/entry/runEntryTransaction';
import { getCurrentRecordTime, isSameMinute } from '../../utils/date/recordTime';
import { isSameJson } from '../../utils/form/isSameJson';
import type { EntryDraft } from '../../utils/logging/entry/entryDraft';
import type { AppThunk } from '../store';
import { clockAdvanced, draftChanged, latestMmrcLoaded, selectOpenForm, statusChanged } from './entryDraftSlice';

/** Stores the draft of an open, unlocked form. There is no debounce, because the app can be killed at any moment. */
export function storeDraft(formId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, database }) => {
    const form = selectOpenForm(getState(), formId);
    if (!form || form.isLocked) return;
    await database.runExclusive(async executor => {
      const { draft, baseline, storedValues } = selectOpenForm(getState(), formId) ?? form;
      await (isSameJson(draft, baseline)
        ? deleteDraft(executor, draft.id)
        : upsertDraft(executor, draft, clock.getNow(), storedValues));
    });
  };
}

function reloadLatestMmrc(formId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, errorReporter }) => {
    const draft = selectOpenForm(getState(), formId)?.draft;
    if (!draft) return;
    // After a failed read nothing is copied, and the form asks for a grade.
    const latest = (await getLatestMmrc(database, draft.time, draft.id).catch(errorReporter.reportError)) ?? null;
    dispatch(latestMmrcLoaded({ formId, latest }));
  };
}

/** Moves the time of the form to the present, unless the user has set it. */
export function advanceDraftTime(formId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const form = selectOpenForm(getState(), formId);
    const time = getCurrentRecordTime(clock);
    if (!form?.isTimeLive || form.isLocked || isSameMinute(form.draft.time, time)) return;
    dispatch(clockAdvanced({ formId, time }));
    await dispatch(reloadLatestMmrc(formId));
  };
}

/** Applies `changes` to an open, unlocked form and stores its draft. */
export function changeDraft(formId: string, changes: Partial<EntryDraft>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { errorReporter }) => {
    if (selectOpenForm(getState(), formId)?.isLocked) return;
    dispatch(draftChanged({ formId, changes }));
    await dispatch(changes.time ? reloadLatestMmrc(formId) : advanceDraftTime(formId));
    // The values remain in the form, and Save reports the failure if it persists.
    await dispatch(storeDraft(formId)).catch(errorReporter.reportError);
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

export function discardOpenDraft(formId: string, entryId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => dispatch(finishDraft(formId, () => runEntryTransaction(context, entryId)));
}

/** Resolves to whether a dose was recorded after the one with `lastDoseId`, and not undone. */
export function checkIsDoseAdded(lastDoseId: string | null): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { database, errorReporter }) => {
    const doseId = await getLastInsertedDoseId(database).catch(errorReporter.reportError);
    return Boolean(doseId) && doseId !== lastDoseId;
  };
}
