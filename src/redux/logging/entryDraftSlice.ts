import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryDraft } from '../../utils/logging/entry/entryDraft';

interface OpenForm {
  draft: EntryDraft;
  /** The JSON of the values that need no saving, or null if the form resumed a draft. */
  baselineJson: string | null;
  /** True from the start of a save, deletion or discard until it fails, so that no later change recreates the draft. */
  isLocked: boolean;
  isAddingPhotos: boolean;
}

type FormAction<Payload = object> = PayloadAction<Payload & { formId: string }>;

/** Keyed by form id, because a closing form is still mounted while the next one opens. */
const initialState: Record<string, OpenForm> = {};

export const entryDraftSlice = createSlice({
  name: 'entryDraft',
  initialState,
  reducers: {
    formOpened(forms, { payload }: FormAction<{ draft: EntryDraft; isResumed: boolean }>) {
      const baselineJson = payload.isResumed ? null : JSON.stringify(payload.draft);
      forms[payload.formId] = { draft: payload.draft, baselineJson, isLocked: false, isAddingPhotos: false };
    },
    draftChanged(forms, { payload }: FormAction<{ changes: Partial<EntryDraft> }>) {
      const form = forms[payload.formId];
      if (form) Object.assign(form.draft, payload.changes);
    },
    statusChanged(forms, { payload }: FormAction<Partial<Pick<OpenForm, 'isLocked' | 'isAddingPhotos'>>>) {
      const { formId, ...status } = payload;
      const form = forms[formId];
      if (form) Object.assign(form, status);
    },
    formClosed(forms, { payload }: FormAction) {
      delete forms[payload.formId];
    },
  },
  selectors: {
    selectOpenForm: (forms, formId: string): OpenForm | undefined => forms[formId],
    selectIsAddingPhotos: (forms, formId: string): boolean => forms[formId]?.isAddingPhotos === true,
    selectHasChanges(forms, formId: string): boolean {
      const form = forms[formId];
      return form !== undefined && JSON.stringify(form.draft) !== form.baselineJson;
    },
  },
});

export const { formOpened, draftChanged, statusChanged, formClosed } = entryDraftSlice.actions;
export const { selectOpenForm, selectIsAddingPhotos, selectHasChanges } = entryDraftSlice.selectors;
