import { useRef } from 'react';

import type { DayLogSnapshot } from '../../../api/logging/dayLog/saveDayLog';
import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { useAppDispatch } from '../../../redux/hooks';
import { revertDayLogMutation, saveDayLogMutation } from '../../../redux/logging/dayLogEndpoints';
import type { FieldErrors } from '../../../utils/form/validation';
import {
  type DayLogField,
  type DayLogSubmission,
  validateDayLog,
} from '../../../utils/logging/dayLog/dayLogSubmission';
import { useAction } from '../../hooks/useAction';
import { useInvalidSubmit } from '../../recordForm/useInvalidSubmit';
import { useDayLog, useDayLogSelector } from './DayLogProvider';

const PHOTO_REMOVAL_QUESTION = {
  title: 'Delete the photos too?',
  message: 'A symptom that you unticked has photos, which are deleted with its rating. This cannot be undone.',
  confirmLabel: 'Save and delete photos',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface DayLogSubmit {
  invalidSubmitCount: number;
  /** Empty until the first invalid submit, and from then on updated with each change. */
  errors: FieldErrors<DayLogField>;
  submitDayLog(): Promise<void>;
}

export function useDayLogSubmit(): DayLogSubmit {
  const { data, getDraft, finishDraft, closeForm } = useDayLog();
  const { formatDate } = useDateFormatter();
  const { clock } = usePlatform();
  const { requestConfirmation } = useFeedback();
  const today = useToday();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const snapshotRef = useRef<DayLogSnapshot>(null);
  const { invalidSubmitCount, reportInvalidSubmit } = useInvalidSubmit();
  const errors = useDayLogSelector((base, draft) => {
    const result = invalidSubmitCount > 0 ? validateDayLog(base, draft, clock) : null;
    return result?.isValid === false ? result.errors : {};
  });

  async function saveSubmission(submission: DayLogSubmission): Promise<void> {
    snapshotRef.current = await finishDraft(() => dispatch(saveDayLogMutation(submission)));
  }

  async function revertSave(): Promise<void> {
    const snapshot = snapshotRef.current;
    if (snapshot) await dispatch(revertDayLogMutation(snapshot));
  }

  async function submitDayLog(): Promise<void> {
    if (snapshotRef.current) return;
    const result = validateDayLog(data, getDraft(), clock);
    if (!result.isValid) return reportInvalidSubmit();
    const isReversible = result.value.removedEntries.every(entry => entry.photos.length === 0);
    if (!isReversible && !(await requestConfirmation(PHOTO_REMOVAL_QUESTION))) return;
    const successMessage = data.date === today ? 'Day saved' : `Day saved for ${formatDate(data.date, today)}`;
    const undo = isReversible ? revertSave : undefined;
    if (await runAction(() => saveSubmission(result.value), { successMessage, undo })) closeForm();
  }

  return { invalidSubmitCount, errors, submitDayLog };
}
