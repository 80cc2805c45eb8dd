import { redactError } from '../../utils/settings/diagnostics/redactError';
import { errorReporter } from './errorReporter';

interface RejectionTracking {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** Settles once the entry is written. */
async function logError(error: unknown): Promise<void> {
  errorReporter.reportError(error);
  await errorReporter.listEntries();
}

/** The default handler ends the process after a fatal error, so it runs only once the error is logged. */
export function installUncaughtErrorHandlers(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (!__DEV__) redactError(error);
    const runDefaultHandler = (): void => defaultHandler(error, isFatal);
    logError(error).then(runDefaultHandler, runDefaultHandler);
  });
  // Hermes has one tracker. React Native installs its own in a debug build, and none in a release build.
  if (!__DEV__) {
    (HermesInternal as RejectionTracking).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => errorReporter.reportError(error),
    });
  }
}
