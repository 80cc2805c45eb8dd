import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, usePlatform } from '../../../component/platform/PlatformProvider';
import { useAppStore } from '../../../redux/hooks';
import { selectIsAddingPhotos, selectOpenForm } from '../../../redux/logging/entryDraftSlice';
import { advanceDraftTime, finishDraft } from '../../../redux/logging/entryDraftThunks';
import { saveEntryMutation } from '../../../redux/logging/entryEndpoints';
import { getToday } from '../../../utils/date/recordTime';
import type { FieldErrors } from '../../../utils/form/validation';
import type { EntryDraft } from '../../../utils/logging/entry/entryDraft';
import { type ValidatedEntryField, validateEntryDraft } from '../../../utils/logging/entry/validateEntryDraft';
import { useAction } from '../../hooks/useAction';
import { useInvalidSubmit } from '../../recordForm/useInvalidSubmit';
import { useDraftSelector, useEntryForm } from './EntryFormProvider';

const PENDING_PHOTOS_QUESTION = {
  title: 'Photos are still being added',
  message: 'Any that are not ready will be left out if you save now.',
  confirmLabel: 'Save now',
  cancelLabel: 'Wait',
};

interface EntrySubmit {
  invalidSubmitCount: number;
  /** Empty until the first invalid submit, and from then on updated with each change. */
  errors: FieldErrors<ValidatedEntryField>;
  /** Calls `onSaved` at most once per form, with the values that a further entry shares with this one. */
  submitEntry(onSaved: (sharedValues: Partial<EntryDraft>) => void): Promise<void>;
}

export function useEntrySubmit(): EntrySubmit {
  const { formId, storedValues } = useEntryForm();
  const { formatDate } = useDateFormatter();
  const { clock } = usePlatform();
  const { requestConfirmation } = useFeedback();
  const store = useAppStore();
  const runAction = useAction();
  const { invalidSubmitCount, reportInvalidSubmit } = useInvalidSubmit();
  const errors = useDraftSelector(draft => {
    const result = invalidSubmitCount > 0 ? validateEntryDraft(draft, storedValues, clock.getNow()) : null;
    return result?.isValid === false ? result.errors : {};
  });

  async function submitEntry(onSaved: (sharedValues: Partial<EntryDraft>) => void): Promise<void> {
    const isAddingPhotos = selectIsAddingPhotos(store.getState(), formId);
    if (isAddingPhotos && !(await requestConfirmation(PENDING_PHOTOS_QUESTION))) return;

    void store.dispatch(advanceDraftTime(formId));
    const form = selectOpenForm(store.getState(), formId);
    if (!form || form.isLocked) return;
    const result = validateEntryDraft(form.draft, storedValues, clock.getNow());
    if (!result.isValid) return reportInvalidSubmit();

    // Today does not list an entry of another day, which could otherwise seem lost.
    const { localDate } = result.value.time;
    const today = getToday(clock);
    const successMessage =
      storedValues || localDate === today ? 'Entry saved' : `Entry saved for ${formatDate(localDate, today)}`;
    const saveThunk = finishDraft(formId, () => store.dispatch(saveEntryMutation(result.value)));
    if (!(await runAction(() => store.dispatch(saveThunk), { successMessage }))) return;
    const { time, triggerIds, sleepQuality } = result.value;
    onSaved({ triggerIds, sleepQuality, ...(!form.isTimeLive && { time }) });
  }

  return { invalidSubmitCount, errors, submitEntry };
}
