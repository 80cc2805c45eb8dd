import { createExportFile, type ExportRequest, type ReportRequest } from '../../api/export/createExportFile';
import { createReportHtml } from '../../api/export/report/createReportHtml';
import type { OutgoingFile } from '../../api/platform/ShareSheet';
import { createPreviewDocument, type PreviewDocument } from '../../utils/export/previewDocument';
import type { TaskOptions } from '../../utils/task/task';
import type { AppThunk } from '../store';

export function runExport(request: ExportRequest, task: TaskOptions): AppThunk<Promise<OutgoingFile>> {
  return (_dispatch, _getState, context) => createExportFile(context, request, task);
}

export function loadReportPreview(request: ReportRequest, task: TaskOptions): AppThunk<Promise<PreviewDocument>> {
  return async (_dispatch, _getState, context) =>
    createPreviewDocument(await createReportHtml(context, request, request.chartRenderer, task), request.paperSize);
}
