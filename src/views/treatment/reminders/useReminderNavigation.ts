import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import { useFeedback, useIsDialogOpen } from '../../../component/feedback/FeedbackProvider';
import { getSlotKey } from '../../../utils/treatment/medication/intakes';
import {
  REMINDER_TEXTS,
  type ReminderKind,
  type ReminderOccurrence,
} from '../../../utils/treatment/reminders/reminderKinds';
import { hasUnsavedChanges } from '../../hooks/useCloseGuard';
import type { RootParams } from '../../routes/routeParams';

/** The form that each reminder opens above Today. */
const FORM_ROUTES_BY_KIND: Record<ReminderKind, 'DayLog' | 'FssCheckIn' | null> = {
  log: 'DayLog',
  'check-in': 'FssCheckIn',
  due: null,
  question: null,
  plan: null,
  'plan-end': null,
  paused: null,
};

function getAnchorId(reminder: ReminderOccurrence): string | undefined {
  const { kind } = reminder;
  if (kind === 'due') return getSlotKey(reminder);
  if (kind === 'plan') return 'taper-plan';
  return kind === 'question' || kind === 'plan-end' ? 'steroid-questions' : undefined;
}

/**
 * Returns a function that opens the screen of a reminder, unless that would close unsaved input or a dialog, such as
 * that of a running task. The caller must be in a screen of the root stack.
 */
export function useReminderNavigation(): (reminder: ReminderOccurrence) => void {
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  const isDialogOpen = useIsDialogOpen();
  const { showToast } = useFeedback();

  return reminder => {
    const { kind } = reminder;
    const formRoute = FORM_ROUTES_BY_KIND[kind];
    if (navigation.getState().routes.at(-1)?.name === formRoute) return;
    if (isDialogOpen || hasUnsavedChanges()) {
      showToast({ message: `${REMINDER_TEXTS[kind].title}. Go to Today when you have finished here.` });
    } else {
      navigation.popTo('Tabs', { screen: 'Today', params: { anchorId: getAnchorId(reminder) } });
      if (formRoute) navigation.navigate(formRoute);
    }
  };
}
