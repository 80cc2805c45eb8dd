import { useRoute } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import type { ToastContent } from '../../component/feedback/Toast';
import { usePlatform } from '../../component/platform/PlatformProvider';
import { useAppDispatch } from '../../redux/hooks';
import { trackEvent } from '../../redux/settings/analytics';
import type { AnalyticsEvent } from '../../utils/settings/analyticsEvents';
import { getAnalyticsScreen } from '../routes/analyticsScreens';
import { useErrorReporter } from './useErrorReporter';

const SAVE_FAILURE_MESSAGE = 'Could not save. Nothing was changed, so you can try again.';
const UNDO_FAILURE_MESSAGE = 'Could not undo that. Try again.';

interface ActionOptions<Result> {
  successMessage?: string;
  failureMessage?: string;
  /** The button of the failure toast, for an action that has no button on the screen. */
  failureAction?: ToastContent['action'];
  /** Defaults to `saved`. */
  event?: AnalyticsEvent;
  /** Adds "Undo" to the success toast. It receives the result of the action. */
  undo?(result: Result): Promise<unknown>;
}

/** `action` resolves to false if the user backed out. The result is whether the action took effect. */
export type ActionRunner = <Result>(
  action: () => Promise<Result | false>,
  options?: ActionOptions<Result>,
) => Promise<boolean>;

/** Returns a runner for writes. It ignores a tap while one is running, and reports the outcome in a toast. */
export function useAction(): ActionRunner {
  const { showToast } = useFeedback();
  const { device } = usePlatform();
  const dispatch = useAppDispatch();
  const screen = getAnalyticsScreen(useRoute().name);
  const reportError = useErrorReporter();
  const isRunningRef = useRef(false);

  return useCallback(
    async function runAction<Result>(
      action: () => Promise<Result | false>,
      {
        successMessage,
        failureMessage = SAVE_FAILURE_MESSAGE,
        failureAction,
        event = 'saved',
        undo,
      }: ActionOptions<Result> = {},
    ): Promise<boolean> {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      try {
        const result = await action();
        if (result === false) return false;
        dispatch(trackEvent(screen, event));
        if (successMessage) {
          device.triggerHaptic('success');
          const undoAction: ToastContent['action'] = undo && {
            label: 'Undo',
            onPress: () =>
              void runAction(() => undo(result), {
                successMessage: 'Undone',
                failureMessage: UNDO_FAILURE_MESSAGE,
                failureAction: undoAction,
              }),
          };
          showToast({ message: successMessage, action: undoAction });
        }
        return true;
      } catch (error) {
        reportError(error);
        showToast({ message: failureMessage, isError: true, action: failureAction });
        return false;
      } finally {
        isRunningRef.current = false;
      }
    },
    [device, dispatch, reportError, screen, showToast],
  );
}
