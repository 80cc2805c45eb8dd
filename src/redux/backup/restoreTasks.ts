import { openRestoreSession, type OpenedFile, type RestoreSession } from '../../api/backup/restore/openRestoreSession';
import type { PickedDocument } from '../../api/platform/DocumentPicker';
import type { RestoreOptions, RestoreResult } from '../../utils/backup/types';
import type { TaskOptions } from '../../utils/task/task';
import { JOURNAL_TAGS, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

export function openBackupFile(pickedDocument: PickedDocument, task: TaskOptions): AppThunk<Promise<OpenedFile>> {
  return (_dispatch, _getState, context) => openRestoreSession(context, pickedDocument, task);
}

export function runRestore(
  session: RestoreSession,
  options: RestoreOptions,
  task: TaskOptions,
): AppThunk<Promise<RestoreResult>> {
  return async dispatch => {
    const result = await session.restoreJournal(options, task);
    dispatch(journalApi.util.invalidateTags([...JOURNAL_TAGS, 'Settings', 'Reminders', 'Watch', 'Backup']));
    return result;
  };
}
