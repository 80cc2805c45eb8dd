import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { ExportRequest } from '../../api/export/createExportFile';
import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { trackEvent } from '../../redux/settings/analytics';
import { runExport, shareExport } from '../../redux/export/exportTasks';
import { useAppDispatch } from '../../redux/hooks';
import type { ReportOptions } from '../../utils/export/types';
import { useTask } from '../hooks/useTask';

export type ReportType = ExportRequest['type'];

const FILE_DESCRIPTIONS: Record<ReportType, string> = { pdf: 'the PDF', csv: 'the CSV files' };

/** The errors whose `message` is written for the user. */
const USER_FACING_ERROR_NAMES = ['PdfRendererUnavailableError', 'AppendixLimitError'];

async function createRequest(type: ReportType, options: ReportOptions): Promise<ExportRequest> {
  if (type === 'csv') return { type, range: options.range };
  // It loads React's server renderer, which nothing else needs.
  return { type, ...options, chartRenderer: await import('../../component/chart/renderStaticChart') };
}

interface ExportTask {
  progressDialog: ReactNode;
  createAndShare(type: ReportType, options: ReportOptions): Promise<void>;
}

export function useExportTask(): ExportTask {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const { progressDialog, runTask } = useTask();

  async function createAndShare(type: ReportType, options: ReportOptions): Promise<void> {
    Keyboard.dismiss();
    let file;
    try {
      file = await runTask(`Creating ${FILE_DESCRIPTIONS[type]}`, async task =>
        dispatch(runExport(await createRequest(type, options), task)),
      );
      if (file && (await dispatch(shareExport(file))) === 'completed') dispatch(trackEvent('export', 'shared'));
    } catch (error) {
      dispatch(trackEvent('export', 'failed'));
      const isUserFacing = error instanceof Error && USER_FACING_ERROR_NAMES.includes(error.name);
      showToast({
        message: isUserFacing ? error.message : `Could not ${file ? 'share' : 'create'} ${FILE_DESCRIPTIONS[type]}.`,
        isError: true,
        action: { label: 'Retry', onPress: () => void createAndShare(type, options) },
      });
    }
  }

  return { progressDialog, createAndShare };
}
