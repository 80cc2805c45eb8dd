import { useEffect, useRef, useState, type ReactNode } from 'react';

import { ProgressDialog } from '../../component/feedback/ProgressDialog';
import { isAbortError, type TaskOptions } from '../../utils/task/task';

interface TaskRunner {
  /** Render this in the screen. It is the progress dialog while a task runs. */
  progressDialog: ReactNode;
  /** Resolves to undefined if the user cancels or another task is running. Any other error is rethrown. */
  runTask<Result>(title: string, task: (options: TaskOptions) => Promise<Result>): Promise<Result | undefined>;
}

/** Runs one long operation at a time, with progress and Cancel. Unmounting cancels it. */
export function useTask(): TaskRunner {
  const [runningTitle, setRunningTitle] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  const [pendingClose, setPendingClose] = useState<{ resolve(): void }>();

  useEffect(() => () => controllerRef.current?.abort(), []);

  // iOS presents a share sheet on the topmost modal, and would then dismiss the sheet in place of the dialog.
  // A task therefore settles only after the commit that removes its dialog.
  useEffect(() => {
    if (pendingClose) setTimeout(pendingClose.resolve, 0);
  }, [pendingClose]);

  return {
    progressDialog: runningTitle !== null && (
      <ProgressDialog title={runningTitle} fraction={percent / 100} onCancel={() => controllerRef.current?.abort()} />
    ),
    runTask: async (title, task) => {
      if (controllerRef.current) return undefined;
      controllerRef.current = new AbortController();
      setPercent(0);
      setRunningTitle(title);
      try {
        return await task({
          signal: controllerRef.current.signal,
          onProgress: fraction => setPercent(Math.floor(fraction * 100)),
        });
      } catch (error) {
        if (isAbortError(error)) return undefined;
        throw error;
      } finally {
        controllerRef.current = null;
        setRunningTitle(null);
        await new Promise<void>(resolve => setPendingClose({ resolve }));
      }
    },
  };
}
