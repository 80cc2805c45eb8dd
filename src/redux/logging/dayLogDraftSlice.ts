import { createSlice, type PayloadAction } from '../../utils/libraries/reduxToolkit';
import type { DayLogDraft } from '../../utils/logging/dayLog/dayLogDraft';

/** The draft of each open form that the user has changed, by form id. */
const initialState: Record<string, DayLogDraft> = {};

export const dayLogDraftSlice = createSlice({
  name: 'dayLogDraft',
  initialState,
  reducers: {
    dayLogChanged(drafts, { payload }: PayloadAction<{ formId: string; draft: DayLogDraft }>) {
      drafts[payload.formId] = payload.draft;
    },
    dayLogClosed(drafts, { payload: formId }: PayloadAction<string>) {
      delete drafts[formId];
    },
  },
  selectors: {
    selectDayLogDraft: (drafts, formId: string): DayLogDraft | undefined => drafts[formId],
  },
});

export const { dayLogChanged, dayLogClosed } = dayLogDraftSlice.actions;
export const { selectDayLogDraft } = dayLogDraftSlice.selectors;
