import type { Device } from '../../utils/device/types';
import { redactError } from '../../utils/settings/diagnostics/redactError';

interface RejectionTracking {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** The default handler ends the process after a fatal error, so it runs only once `listener` has settled. */
export const subscribeToUncaughtErrors: Device['subscribeToUncaughtErrors'] = listener => {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (!__DEV__) redactError(error);
    const runDefaultHandler = (): void => defaultHandler(error, isFatal);
    listener(error).then(runDefaultHandler, runDefaultHandler);
  });
  // Hermes has one tracker. React Native installs its own in a debug build, and none in a release build.
  if (!__DEV__) {
    (HermesInternal as RejectionTracking).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => void listener(error).catch(() => undefined),
    });
  }
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
};
