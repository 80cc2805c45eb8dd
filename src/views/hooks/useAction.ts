import { useRoute } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { usePlatform } from '../../component/platform/PlatformProvider';
import { useAppDispatch } from '../../redux/hooks';
import { trackEvent } from '../../redux/settings/analytics';
import type { AnalyticsEvent } from '../../utils/settings/analyticsEvents';
import { getAnalyticsScreen } from '../routes/analyticsScreens';
import { useErrorReporter } from './useErrorReporter';

const SAVE_FAILURE_MESSAGE = 'Could not save. Nothing was changed, so you can try again.';

export interface ActionOptions {
  successMessage?: string;
  failureMessage?: string;
  /** Defaults to `saved`. */
  event?: AnalyticsEvent;
  /** Adds "Undo" to the success toast. */
  undo?(): Promise<unknown>;
}

/** `action` resolves to false if the user backed out. The result is whether the action took effect. */
export type ActionRunner = (action: () => Promise<unknown>, options?: ActionOptions) => Promise<boolean>;

/** Returns a runner for writes. It ignores a tap while one is running, and reports the outcome in a toast. */
export function useAction(): ActionRunner {
  const { showToast } = useFeedback();
  const { device } = usePlatform();
  const dispatch = useAppDispatch();
  const screen = getAnalyticsScreen(useRoute().name);
  const reportError = useErrorReporter();
  const isRunningRef = useRef(false);

  return useCallback<ActionRunner>(
    async function runAction(
      action,
      { successMessage, failureMessage = SAVE_FAILURE_MESSAGE, event = 'saved', undo } = {},
    ): Promise<boolean> {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      try {
        if ((await action()) === false) return false;
        dispatch(trackEvent(screen, event));
        if (successMessage) {
          device.triggerHaptic('success');
          const undoAction = undo && {
            label: 'Undo',
            onPress: () => void runAction(undo, { successMessage: 'Undone' }),
          };
          showToast({ message: successMessage, action: undoAction });
        }
        return true;
      } catch (error) {
        reportError(error);
        showToast({ message: failureMessage, isError: true });
        return false;
      } finally {
        isRunningRef.current = false;
      }
    },
    [device, dispatch, reportError, screen, showToast],
  );
}
