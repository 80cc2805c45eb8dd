import type { Device } from '../../utils/device/types';

interface RejectionTracking {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

export const subscribeToUncaughtErrors: Device['subscribeToUncaughtErrors'] = listener => {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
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
