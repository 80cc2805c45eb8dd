import { createExportFile, type ExportRequest } from '../../api/export/createExportFile';
import type { DeliveryOutcome, OutgoingFile } from '../../api/platform/ShareSheet';
import type { TaskOptions } from '../../utils/task/task';
import type { AppThunk } from '../store';

export function runExport(request: ExportRequest, task: TaskOptions): AppThunk<Promise<OutgoingFile>> {
  return (_dispatch, _getState, context) => createExportFile(context, request, task);
}

export function shareExport(file: OutgoingFile): AppThunk<Promise<DeliveryOutcome>> {
  return (_dispatch, _getState, { shareSheet }) => shareSheet.shareFile(file);
}
