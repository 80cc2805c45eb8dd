import { buildSummaryHtml } from '../../../utils/care/summary/buildSummaryHtml';
import { createDateFormatter } from '../../../utils/date/dateFormatter';
import { getDefaultPaperSize } from '../../../utils/export/paper';
import { reportProgress, type TaskOptions } from '../../../utils/task/task';
import { createOutgoingFile } from '../../export/createOutgoingFile';
import { writePdf } from '../../export/writePdf';
import type { JournalContext } from '../../JournalContext';
import type { OutgoingFile } from '../../platform/ShareSheet';
import { loadMedicalSummary } from './loadMedicalSummary';

export async function createSummaryFile(context: JournalContext, task: TaskOptions): Promise<OutgoingFile> {
  const summary = await loadMedicalSummary(context);
  const preferences = context.device.getPreferences();
  const paperSize = getDefaultPaperSize(preferences.locale);
  const html = buildSummaryHtml(summary, createDateFormatter(preferences), paperSize);
  await reportProgress(task, 0.5);
  return createOutgoingFile(context.fileStore, `firn-summary-${summary.today}`, 'pdf', targetPath =>
    writePdf(context.pdfRenderer, { html, paperSize, targetPath }, task),
  );
}
