import { createDateFormatter } from '../../../utils/date/dateFormatter';
import { buildReportHtml } from '../../../utils/export/template/buildReportHtml';
import { createReportContext } from '../../../utils/export/template/reportContext';
import type { ReportOptions } from '../../../utils/export/types';
import { createSubtask, reportProgress, type TaskOptions } from '../../../utils/task/task';
import type { JournalContext } from '../../JournalContext';
import { loadReportData } from './loadReportData';

/** Returns the document that the preview shows and the PDF prints. */
export async function createReportHtml(
  context: JournalContext,
  options: ReportOptions,
  task: TaskOptions,
): Promise<string> {
  const data = await loadReportData(context, options, createSubtask(task, 0, 0.4));
  await reportProgress(task, 0.4);
  const dateFormatter = createDateFormatter(context.device.getPreferences());
  return buildReportHtml(createReportContext(data, options, dateFormatter), createSubtask(task, 0.4, 1));
}
