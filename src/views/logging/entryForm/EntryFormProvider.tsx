import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';

import type { EntryFormData } from '../../../api/logging/entry/loadEntryForm';
import { createRequiredContext } from '../../../component/platform/createRequiredContext';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  formClosed,
  formOpened,
  selectHasChanges,
  selectIsAddingPhotos,
  selectOpenForm,
} from '../../../redux/logging/entryDraftSlice';
import {
  advanceDraftTime,
  changeDraft,
  checkIsDoseAdded,
  discardOpenDraft,
  storeDraft,
} from '../../../redux/logging/entryDraftThunks';
import { shallowEqual } from '../../../utils/libraries/reduxToolkit';
import type { EntryDraft } from '../../../utils/logging/entry/entryDraft';
import { useClockTick } from '../../hooks/useClockTick';
import { useCloseGuard } from '../../hooks/useCloseGuard';

const DOSE_RETAINED_MESSAGE =
  'Only the symptom entry is discarded. The steroid dose that you recorded stays in your journal.';

interface EntryFormContext extends EntryFormData {
  formId: string;
  /** Closes the screen without asking about changes. */
  closeForm(): void;
}

const [FormContext, useEntryForm] = createRequiredContext<EntryFormContext>('EntryFormProvider');

export { useEntryForm };

/** Re-renders the caller only when the result of `selectValue` changes by shallow comparison. */
export function useDraftSelector<Value>(selectValue: (draft: EntryDraft) => Value): Value {
  const { formId, initialDraft } = useEntryForm();
  // The first render precedes `formOpened`.
  return useAppSelector(state => selectValue(selectOpenForm(state, formId)?.draft ?? initialDraft), shallowEqual);
}

export function useDraftField<Name extends keyof EntryDraft>(
  name: Name,
): [EntryDraft[Name], (value: EntryDraft[Name]) => void] {
  const { formId } = useEntryForm();
  const dispatch = useAppDispatch();
  return [useDraftSelector(draft => draft[name]), value => void dispatch(changeDraft(formId, { [name]: value }))];
}

/** Owns the lifetime of one draft. The values live in the store, so that each field subscribes to its own. */
export function EntryFormProvider({
  formId,
  data,
  children,
}: PropsWithChildren<{ formId: string; data: EntryFormData }>): ReactNode {
  const dispatch = useAppDispatch();
  const hasChanges = useAppSelector(state => selectHasChanges(state, formId) || selectIsAddingPhotos(state, formId));
  const closeForm = useCloseGuard(hasChanges, {
    keepDraft: () => dispatch(storeDraft(formId)),
    discardDraft: () => dispatch(discardOpenDraft(formId, data.initialDraft.id)),
    loadMessage: async () => ((await dispatch(checkIsDoseAdded(data.lastDoseId))) ? DOSE_RETAINED_MESSAGE : undefined),
  });
  useClockTick(() => void dispatch(advanceDraftTime(formId)));

  useEffect(() => {
    dispatch(formOpened({ formId, data }));
    return () => void dispatch(formClosed({ formId }));
  }, [data, dispatch, formId]);

  const context = useMemo(() => ({ ...data, formId, closeForm }), [closeForm, data, formId]);
  return <FormContext value={context}>{children}</FormContext>;
}
