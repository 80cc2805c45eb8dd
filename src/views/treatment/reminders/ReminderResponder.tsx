import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';

import { CoverContext } from '../../../component/feedback/Concealable';
import { useFeedback, useIsDialogOpen } from '../../../component/feedback/FeedbackProvider';
import { useAppDispatch } from '../../../redux/hooks';
import { subscribeToReminderResponses } from '../../../redux/treatment/reminderEndpoints';
import { createReminderId, type ReminderResponse } from '../../../utils/treatment/reminders/reminderKinds';
import { useReminderNavigation } from './useReminderNavigation';
import { useReminderRecording } from './useReminderRecording';

function getResponseKey(response: ReminderResponse): string {
  return `${createReminderId(response)} ${response.action}`;
}

/** Calls `callback` after the first render in which `isReady` holds, and never again. */
function useEffectOnceReady(isReady: boolean, callback: () => void): void {
  const hasRunRef = useRef(false);
  useEffect(() => {
    if (!isReady || hasRunRef.current) return;
    hasRunRef.current = true;
    callback();
  });
}

function ResponseHandler({ response, onDone }: { response: ReminderResponse; onDone(): void }): ReactNode {
  const isUnlocked = useContext(CoverContext) === null;
  const isDialogOpen = useIsDialogOpen();
  const { showToast } = useFeedback();
  const openReminder = useReminderNavigation();
  const recordReminder = useReminderRecording();
  const isAllTaken = response.action === 'all-taken';

  useEffectOnceReady(isUnlocked, () => {
    if (response.action === 'snooze') showToast({ message: 'Firn will remind you again in 30 minutes' });
    else if (response.kind === 'paused') showToast({ message: 'Your reminders are running again' });
    else openReminder(response);
    if (!isAllTaken) onDone();
  });
  // Recording can ask a question, which must not replace one that is open.
  useEffectOnceReady(isAllTaken && isUnlocked && !isDialogOpen, () => void recordReminder(response).then(onDone));
  return null;
}

/** Acts on the responses to reminders one at a time, once the app is unlocked. */
export function ReminderResponder(): ReactNode {
  const dispatch = useAppDispatch();
  const [queue, setQueue] = useState<readonly ReminderResponse[]>([]);

  useEffect(
    () => dispatch(subscribeToReminderResponses(response => setQueue(others => [...others, response]))),
    [dispatch],
  );

  const [response] = queue;
  if (!response) return null;
  const key = getResponseKey(response);
  // A response that launched the app can be delivered twice.
  const removeResponse = (): void => setQueue(responses => responses.filter(other => getResponseKey(other) !== key));
  return <ResponseHandler key={key} response={response} onDone={removeResponse} />;
}
