import { createBackup, createFullExport, type JournalArchive } from '../../api/backup/createArchives';
import type { TaskOptions } from '../../utils/task/task';
import { updateSettingsMutation } from '../settings/settingsEndpoints';
import type { AppThunk } from '../store';

export type DeliveryMethod = 'save' | 'share';

export function runBackup(recoveryCode: string, task: TaskOptions): AppThunk<Promise<JournalArchive>> {
  return (_dispatch, _getState, context) => createBackup(context, recoveryCode, task);
}

export function runFullExport(task: TaskOptions): AppThunk<Promise<JournalArchive>> {
  return (_dispatch, _getState, context) => createFullExport(context, task);
}

/** Resolves to false if the user cancels. */
export function deliverArchive({ path, mimeType }: JournalArchive, method: DeliveryMethod): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { documentPicker, shareSheet }) => {
    const file = { path, mimeType };
    return (await (method === 'save' ? documentPicker.saveDocument(file) : shareSheet.shareFile(file))) === 'completed';
  };
}

/** Call it only once the file has left the phone. It is delivered even if this write fails, so it never rejects. */
export function recordBackup({ createdAt }: JournalArchive): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { errorReporter }) =>
    dispatch(updateSettingsMutation({ lastBackupAt: createdAt })).catch(errorReporter.reportError);
}
