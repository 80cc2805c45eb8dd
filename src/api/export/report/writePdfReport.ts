import { createDateFormatter } from '../../../utils/date/dateFormatter';
import { PAGE_MARGIN_POINTS, PAPER_SIZES } from '../../../utils/export/paper';
import { buildReportHtml } from '../../../utils/export/template/buildReportHtml';
import { createReportContext } from '../../../utils/export/template/reportContext';
import type { ReportOptions, StaticChartRenderer } from '../../../utils/export/types';
import { createSubtask, reportProgress, type TaskOptions, throwIfAborted } from '../../../utils/task/task';
import type { JournalContext } from '../../JournalContext';
import { loadReportData } from './loadReportData';

export async function writePdfReport(
  context: JournalContext,
  options: ReportOptions,
  chartRenderer: StaticChartRenderer,
  targetPath: string,
  task: TaskOptions,
): Promise<void> {
  const data = await loadReportData(context, options, createSubtask(task, 0, 0.3));
  await reportProgress(task, 0.3);
  const dateFormatter = createDateFormatter(context.device.getPreferences());
  const reportContext = createReportContext(data, options, chartRenderer, dateFormatter);
  const html = await buildReportHtml(reportContext, createSubtask(task, 0.3, 0.7));
  await reportProgress(task, 0.7);

  const { width: pageWidth, height: pageHeight } = PAPER_SIZES[options.paperSize];
  // The renderer cannot be interrupted, so cancellation only stops waiting for it.
  await Promise.race([
    new Promise(resolve => task.signal?.addEventListener('abort', resolve)),
    context.pdfRenderer.renderPdf({ html, pageWidth, pageHeight, pageMargin: PAGE_MARGIN_POINTS, targetPath }),
  ]);
  throwIfAborted(task.signal);
}
