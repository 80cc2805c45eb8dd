import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';

/**
 * Asks before Cancel, the back button or a swipe closes a screen that `hasChanges`, and calls `onDiscard` if the
 * user agrees. Returns a function that closes the screen once without asking, for use after a save.
 */
export function useCloseGuard(hasChanges: boolean, onDiscard?: () => void): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isClosingRef.current) {
      const shouldDiscard = await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!shouldDiscard) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(
    (navigate = navigation.goBack) => {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      navigate();
    },
    [navigation],
  );
}
