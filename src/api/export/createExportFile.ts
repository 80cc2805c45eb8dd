import type { DateRange } from '../../utils/date/types';
import type { ReportOptions } from '../../utils/export/types';
import { createSubtask, reportProgress, type TaskOptions } from '../../utils/task/task';
import type { JournalContext } from '../JournalContext';
import type { OutgoingFile } from '../platform/ShareSheet';
import { createOutgoingFile } from './createOutgoingFile';
import { writeCsvZip } from './csv/writeCsvZip';
import { createReportHtml } from './report/createReportHtml';
import { writePdf } from './writePdf';

export type ExportRequest =
  | ({ type: 'pdf' } & ReportOptions)
  /** With `isWholeJournal`, `range` only names the file, which also has the profile and what is still to come. */
  | { type: 'csv'; range: DateRange; isWholeJournal?: boolean };

/** Writes the file to the cache directory. Its name holds only dates, since share targets display and log it. */
export function createExportFile(
  context: JournalContext,
  request: ExportRequest,
  task: TaskOptions,
): Promise<OutgoingFile> {
  const dates = `${request.range.startDate}-to-${request.range.endDate}`;
  if (request.type === 'csv') {
    return createOutgoingFile(context.fileStore, `firn-csv-${dates}`, 'zip', path =>
      writeCsvZip(context, request.isWholeJournal ? null : request.range, path, task),
    );
  }
  return createOutgoingFile(context.fileStore, `firn-report-${dates}`, 'pdf', async targetPath => {
    const html = await createReportHtml(context, request, createSubtask(task, 0, 0.7));
    await reportProgress(task, 0.7);
    await writePdf(context.pdfRenderer, { html, paperSize: request.paperSize, targetPath }, task);
  });
}
