import { PAGE_MARGIN_POINTS, PAPER_SIZES } from '../../../utils/export/paper';
import type { ReportOptions, StaticChartRenderer } from '../../../utils/export/types';
import { createSubtask, reportProgress, type TaskOptions, throwIfAborted } from '../../../utils/task/task';
import type { JournalContext } from '../../JournalContext';
import { createReportHtml } from './createReportHtml';

export async function writePdfReport(
  context: JournalContext,
  options: ReportOptions,
  chartRenderer: StaticChartRenderer,
  targetPath: string,
  task: TaskOptions,
): Promise<void> {
  const html = await createReportHtml(context, options, chartRenderer, createSubtask(task, 0, 0.7));
  await reportProgress(task, 0.7);

  const { width: pageWidth, height: pageHeight } = PAPER_SIZES[options.paperSize];
  // The renderer cannot be interrupted, so cancellation only stops waiting for it.
  await Promise.race([
    new Promise(resolve => task.signal?.addEventListener('abort', resolve)),
    context.pdfRenderer.renderPdf({ html, pageWidth, pageHeight, pageMargin: PAGE_MARGIN_POINTS, targetPath }),
  ]);
  throwIfAborted(task.signal);
}
