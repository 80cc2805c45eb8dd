import { type OpenedFile, openRestoreSession, type RestoreSession } from '../../api/backup/restore/openRestoreSession';
import type { PickedDocument } from '../../api/platform/DocumentPicker';
import type { RestoreChoices, RestorePreview, RestoreResult } from '../../utils/backup/types';
import type { TaskOptions } from '../../utils/task/task';
import { invalidateQueries } from '../journalApi';
import type { AppThunk } from '../store';

export function openBackupFile(pickedDocument: PickedDocument, task: TaskOptions): AppThunk<Promise<OpenedFile>> {
  return (_dispatch, _getState, context) => openRestoreSession(context, pickedDocument, task);
}

export function unlockBackupFile(
  session: RestoreSession,
  recoveryCode: string,
  task: TaskOptions,
): AppThunk<Promise<RestorePreview>> {
  return () => session.loadPreview(recoveryCode, task);
}

export function updateRestorePreview(
  session: RestoreSession,
  choices: RestoreChoices,
): AppThunk<Promise<RestorePreview>> {
  return () => session.updatePreview(choices);
}

export function closeBackupFile(session: RestoreSession): AppThunk<Promise<void>> {
  return () => session.dispose();
}

export function runRestore(
  session: RestoreSession,
  preview: RestorePreview,
  task: TaskOptions,
): AppThunk<Promise<RestoreResult>> {
  return async dispatch => {
    const result = await session.restoreJournal(preview, task);
    dispatch(invalidateQueries());
    return result;
  };
}
