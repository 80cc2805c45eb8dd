import { useNavigation, usePreventRemoveContext } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import { useFeedback, useIsDialogOpen } from '../../../component/feedback/FeedbackProvider';
import { REMINDER_TEXTS, type ReminderKind } from '../../../utils/treatment/reminders/reminderKinds';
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

/**
 * Returns a function that opens the screen of a reminder, unless that would close unsaved input or a dialog, such as
 * that of a running task. The caller must be in a screen of the root stack.
 */
export function useReminderNavigation(): (kind: ReminderKind) => void {
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  const { preventedRoutes } = usePreventRemoveContext();
  const isDialogOpen = useIsDialogOpen();
  const { showToast } = useFeedback();

  return kind => {
    const formRoute = FORM_ROUTES_BY_KIND[kind];
    const { routes } = navigation.getState();
    if (routes.at(-1)?.name === formRoute) return;
    if (isDialogOpen || routes.some(route => preventedRoutes[route.key]?.preventRemove)) {
      showToast({ message: `${REMINDER_TEXTS[kind].title}. Go to Today when you have finished here.` });
    } else {
      const shouldScrollToTop = kind === 'question' || kind === 'plan-end';
      navigation.popTo('Tabs', { screen: 'Today', params: { shouldScrollToTop } });
      if (formRoute) navigation.navigate(formRoute);
    }
  };
}
