import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useAppDispatch } from '../../../redux/hooks';
import { subscribeToReminderTaps } from '../../../redux/treatment/reminderEndpoints';
import { REMINDER_TEXTS, type ReminderKind } from '../../../utils/treatment/reminders/reminderKinds';
import type { RootParams, RouteName } from '../../routes/routeParams';

const FORM_ROUTES_BY_KIND: Partial<Record<ReminderKind, 'EntryForm' | 'FssCheckIn'>> = {
  log: 'EntryForm',
  'check-in': 'FssCheckIn',
};

/** The routes that hold no unsaved input and run no task. An unlisted route is never closed by a reminder. */
const CLOSABLE_ROUTES: readonly RouteName[] = [
  'Tabs',
  'Treatments',
  'Medication',
  'Reminders',
  'Visits',
  'TestResults',
  'Photos',
  'Settings',
  'Disclaimer',
  'Credits',
];

/** Opens the screen of each tapped reminder. The caller must be a screen of the root stack. */
export function useReminderNavigation(): void {
  const navigation = useNavigation<StackNavigationProp<RootParams>>();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();

  useEffect(() => {
    function openReminder(kind: ReminderKind): void {
      const formRoute = FORM_ROUTES_BY_KIND[kind];
      const openRoutes = navigation.getState().routes.map(route => route.name);
      if (kind === 'paused') {
        showToast({ message: 'Your reminders are running again' });
      } else if (openRoutes.every(name => CLOSABLE_ROUTES.includes(name))) {
        navigation.popTo('Tabs', { screen: 'Today' });
        if (formRoute) navigation.navigate(formRoute);
      } else if (openRoutes.at(-1) !== formRoute) {
        showToast({ message: `${REMINDER_TEXTS[kind].title}. Go to Today when you have finished here.` });
      }
    }
    return dispatch(subscribeToReminderTaps(openReminder));
  }, [dispatch, navigation, showToast]);
}
