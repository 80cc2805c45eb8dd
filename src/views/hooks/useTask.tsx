import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ProgressDialog } from '../../component/feedback/ProgressDialog';
import { createObservable } from '../../utils/state/observable';
import { isAbortError, type TaskOptions } from '../../utils/task/task';
import { useErrorReporter } from './useErrorReporter';

/** Shows the progress dialog while `operation` runs. It rejects with AbortError if the user cancels. */
type ProgressRunner = <Result>(title: string, operation: (options: TaskOptions) => Promise<Result>) => Promise<Result>;

interface TaskRunner {
  /** Render this in the screen. It is the progress dialog while a task runs. */
  progressDialog: ReactNode;
  /** Describes the last task's failure, until the next task starts. */
  failureMessage: string | undefined;
  setFailureMessage(message: string | undefined): void;
  /** Resolves to the failure message, if any. It does nothing while another task is running. */
  runTask(task: (runWithProgress: ProgressRunner) => Promise<unknown>): Promise<string | undefined>;
}

/** Runs one long task at a time, with progress and Cancel, and logs and describes its failure. Unmounting cancels it. */
export function useTask(describeFailure: (error: unknown) => string): TaskRunner {
  const reportError = useErrorReporter();
  const [runningTitle, setRunningTitle] = useState<string | null>(null);
  const [progress] = useState(() => createObservable(0));
  const [failureMessage, setFailureMessage] = useState<string>();
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runWithProgress: ProgressRunner = async (title, operation) => {
    Keyboard.dismiss();
    progress.set(0);
    setRunningTitle(title);
    try {
      return await operation({ signal: controllerRef.current?.signal, onProgress: progress.set });
    } finally {
      setRunningTitle(null);
    }
  };

  return {
    progressDialog: runningTitle !== null && (
      <ProgressDialog title={runningTitle} progress={progress} onCancel={() => controllerRef.current?.abort()} />
    ),
    failureMessage,
    setFailureMessage,
    runTask: async task => {
      if (controllerRef.current) return undefined;
      controllerRef.current = new AbortController();
      setFailureMessage(undefined);
      try {
        await task(runWithProgress);
        return undefined;
      } catch (error) {
        if (isAbortError(error)) return undefined;
        reportError(error);
        const message = describeFailure(error);
        setFailureMessage(message);
        return message;
      } finally {
        controllerRef.current = null;
      }
    },
  };
}
