import { createExportFile, type ExportRequest } from '../../api/export/createExportFile';
import { createReportHtml } from '../../api/export/report/createReportHtml';
import type { OutgoingFile } from '../../api/platform/ShareSheet';
import { createPreviewDocument, type PreviewDocument } from '../../utils/export/previewDocument';
import type { ReportOptions } from '../../utils/export/types';
import type { TaskOptions } from '../../utils/task/task';
import type { AppThunk } from '../store';

export function runExport(request: ExportRequest, task: TaskOptions): AppThunk<Promise<OutgoingFile>> {
  return (_dispatch, _getState, context) => createExportFile(context, request, task);
}

export function loadReportPreview(options: ReportOptions, task: TaskOptions): AppThunk<Promise<PreviewDocument>> {
  return async (_dispatch, _getState, context) =>
    createPreviewDocument(await createReportHtml(context, options, task), options.paperSize);
}
