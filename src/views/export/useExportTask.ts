import type { ReactNode } from 'react';

import type { ExportRequest } from '../../api/export/createExportFile';
import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { runExport, shareExport } from '../../redux/export/exportTasks';
import { useAppDispatch } from '../../redux/hooks';
import { trackEvent } from '../../redux/settings/analytics';
import type { ReportOptions } from '../../utils/export/types';
import { useTask } from '../hooks/useTask';

export type ReportType = ExportRequest['type'];

const TASK_TEXTS: Record<ReportType, { title: string; failure: string }> = {
  pdf: { title: 'Creating the PDF', failure: 'Could not export the PDF.' },
  csv: { title: 'Creating the CSV files', failure: 'Could not export the CSV files.' },
};

/** The errors whose `message` is written for the user. */
const USER_FACING_ERROR_NAMES = ['PdfRendererUnavailableError', 'AppendixLimitError'];

async function createRequest(type: ReportType, options: ReportOptions): Promise<ExportRequest> {
  if (type === 'csv') return { type, range: options.range };
  // It loads React's server renderer, which nothing else needs.
  return { type, ...options, chartRenderer: await import('../../component/chart/renderStaticChart') };
}

interface ExportTask {
  progressDialog: ReactNode;
  exportFile(options: ReportOptions): Promise<void>;
}

export function useExportTask(type: ReportType): ExportTask {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const { progressDialog, runTask } = useTask(error =>
    error instanceof Error && USER_FACING_ERROR_NAMES.includes(error.name) ? error.message : TASK_TEXTS[type].failure,
  );

  async function exportFile(options: ReportOptions): Promise<void> {
    const message = await runTask(async runWithProgress => {
      const file = await runWithProgress(TASK_TEXTS[type].title, async task =>
        dispatch(runExport(await createRequest(type, options), task)),
      );
      if ((await dispatch(shareExport(file))) === 'completed') dispatch(trackEvent('export', 'shared'));
    });
    if (message)
      showToast({ message, isError: true, action: { label: 'Retry', onPress: () => void exportFile(options) } });
  }

  return { progressDialog, exportFile };
}
