import { type ReactNode, useEffect, useRef } from 'react';

import type { OutgoingFile } from '../../api/platform/ShareSheet';
import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { shareExport } from '../../redux/export/shareExport';
import { useAppDispatch } from '../../redux/hooks';
import type { TaskOptions } from '../../utils/task/task';
import { useTask } from '../hooks/useTask';

export type ReportType = 'pdf' | 'csv';

const TASK_TEXTS: Record<ReportType, { title: string; failure: string }> = {
  pdf: { title: 'Creating the PDF', failure: 'Could not export the PDF.' },
  csv: { title: 'Creating the CSV files', failure: 'Could not export the CSV files.' },
};

/** The errors whose `message` is written for the user. */
const USER_FACING_ERROR_NAMES = ['PdfRendererUnavailableError', 'AppendixLimitError'];

type FileFactory = (task: TaskOptions) => Promise<OutgoingFile>;

interface ShareTask {
  progressDialog: ReactNode;
  shareFile(): Promise<void>;
}

/**
 * Creates a file and opens the share sheet. Every attempt, Retry included, calls the `prepareFile` of the latest
 * render, so that it shares what the screen shows. `prepareFile` returns null to refuse the attempt.
 */
export function useShareTask(type: ReportType, prepareFile: () => FileFactory | null): ShareTask {
  const dispatch = useAppDispatch();
  const { showToast, dismissToast } = useFeedback();
  const { progressDialog, failureMessage, runTask } = useTask(error =>
    error instanceof Error && USER_FACING_ERROR_NAMES.includes(error.name) ? error.message : TASK_TEXTS[type].failure,
  );
  const retryRef = useRef<ShareTask['shareFile'] | null>(null);

  async function shareFile(): Promise<void> {
    const createFile = prepareFile();
    if (!createFile) return;
    await runTask(async runWithProgress =>
      dispatch(shareExport(await runWithProgress(TASK_TEXTS[type].title, createFile))),
    );
  }

  useEffect(() => {
    retryRef.current = shareFile;
  });

  // The toast ends with the failure or the screen, so Retry never outlives the choices that it uses.
  useEffect(() => {
    if (!failureMessage) return undefined;
    showToast({
      message: failureMessage,
      isError: true,
      action: { label: 'Retry', onPress: () => void retryRef.current?.() },
    });
    return dismissToast;
  }, [failureMessage, showToast, dismissToast]);

  return { progressDialog, shareFile };
}
