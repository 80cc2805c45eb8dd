import type { DateRange } from '../../utils/date/types';
import type { ReportOptions, StaticChartRenderer } from '../../utils/export/types';
import type { TaskOptions } from '../../utils/task/task';
import { createTemporaryDirectory } from '../files/paths';
import type { JournalContext } from '../JournalContext';
import type { OutgoingFile } from '../platform/ShareSheet';
import { writeCsvZip } from './csv/writeCsvZip';
import { writePdfReport } from './report/writePdfReport';

const FILE_TYPES = {
  pdf: { baseName: 'firn-report', extension: 'pdf', mimeType: 'application/pdf' },
  csv: { baseName: 'firn-csv', extension: 'zip', mimeType: 'application/zip' },
} as const;

export type ExportRequest =
  { type: 'csv'; range: DateRange } | ({ type: 'pdf'; chartRenderer: StaticChartRenderer } & ReportOptions);

/** Writes the file to the cache directory. Its name holds only dates, since share targets display and log it. */
export async function createExportFile(
  context: JournalContext,
  request: ExportRequest,
  task: TaskOptions,
): Promise<OutgoingFile> {
  const { baseName, extension, mimeType } = FILE_TYPES[request.type];
  const directory = await createTemporaryDirectory(context.fileStore);
  const path = `${directory}/${baseName}-${request.range.startDate}-to-${request.range.endDate}.${extension}`;
  try {
    if (request.type === 'csv') await writeCsvZip(context, request.range, path, task);
    else await writePdfReport(context, request, request.chartRenderer, path, task);
    return { path, mimeType };
  } catch (error) {
    await context.fileStore.removePath(directory);
    throw error;
  }
}
