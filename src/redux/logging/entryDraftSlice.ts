import type { EntryFormData } from '../../api/logging/entry/loadEntryForm';
import type { RecordTime } from '../../utils/date/types';
import { isSameJson } from '../../utils/form/isSameJson';
import { createSlice, type PayloadAction, prepareAutoBatched } from '../../utils/libraries/reduxToolkit';
import type { EntryDraft } from '../../utils/logging/entry/entryDraft';
import { copyMmrc, type MmrcChoice } from '../../utils/logging/scales/mmrc';

interface OpenForm extends Pick<EntryFormData, 'storedValues' | 'isTimeLive' | 'isMmrcCopied' | 'lastMmrc'> {
  draft: EntryDraft;
  /** The values that need no saving, or null if the form resumed a draft. */
  baseline: EntryDraft | null;
  /** True from the start of a save, deletion or discard until it fails, so that no later change recreates the draft. */
  isLocked: boolean;
  isAddingPhotos: boolean;
}

type FormAction<Payload = object> = PayloadAction<Payload & { formId: string }>;

/** Keyed by form id, because a closing form is still mounted while the next one opens. */
const initialState: Record<string, OpenForm> = {};

/** Applies `defaults` to the draft without counting them as the user's changes. */
function applyDefaults(form: OpenForm, defaults: Partial<EntryDraft>): void {
  Object.assign(form.draft, defaults);
  if (form.baseline) Object.assign(form.baseline, defaults);
}

export const entryDraftSlice = createSlice({
  name: 'entryDraft',
  initialState,
  reducers: {
    formOpened: {
      // The form already shows these values, so React need not hear of them at once.
      prepare: prepareAutoBatched<{ formId: string; data: EntryFormData }>(),
      reducer(forms, { payload: { formId, data } }: FormAction<{ data: EntryFormData }>) {
        const { initialDraft: draft, storedValues, isResumed, isTimeLive, isMmrcCopied, lastMmrc } = data;
        const status = { isTimeLive, isMmrcCopied, isLocked: false, isAddingPhotos: false };
        forms[formId] = { draft, baseline: isResumed ? null : draft, storedValues, lastMmrc, ...status };
      },
    },
    draftChanged(forms, { payload: { formId, changes } }: FormAction<{ changes: Partial<EntryDraft> }>) {
      const form = forms[formId];
      if (!form) return;
      Object.assign(form.draft, changes);
      if (changes.time) form.isTimeLive = false;
      if (changes.mmrc === undefined) return;
      form.isMmrcCopied = false;
      form.draft.mmrcChosenDate = null;
    },
    clockAdvanced(forms, { payload: { formId, time } }: FormAction<{ time: RecordTime }>) {
      const form = forms[formId];
      if (form) applyDefaults(form, { time });
    },
    latestMmrcLoaded(forms, { payload: { formId, latest } }: FormAction<{ latest: MmrcChoice | null }>) {
      const form = forms[formId];
      if (!form) return;
      form.lastMmrc = latest?.grade ?? null;
      if (form.isMmrcCopied) applyDefaults(form, copyMmrc(latest, form.draft.time.localDate));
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
      return form !== undefined && !isSameJson(form.draft, form.baseline);
    },
  },
});

export const { formOpened, draftChanged, clockAdvanced, latestMmrcLoaded, statusChanged, formClosed } =
  entryDraftSlice.actions;
export const { selectOpenForm, selectIsAddingPhotos, selectHasChanges } = entryDraftSlice.selectors;
