import { packJournalFiles } from '../../api/backup/packJournalFiles';
import { isCorruptionError } from '../../api/database/corruption';
import { NewerSchemaError } from '../../api/database/migrations/migrateDatabase';
import { verifyOwner } from '../../api/settings/appLock/verifyOwner';
import { IncompleteDeletionError } from '../../api/settings/deletion/deleteAllData';
import type { AppThunk } from '../store';

export type StartupErrorCode = 'newer-schema' | 'incomplete-deletion' | 'damaged' | 'unreadable';

export function classifyStartupError(error: unknown): StartupErrorCode {
  if (isCorruptionError(error)) return 'damaged';
  if (error instanceof NewerSchemaError) return 'newer-schema';
  return error instanceof IncompleteDeletionError ? 'incomplete-deletion' : 'unreadable';
}

/** Resolves to whether the user passed the app lock, if it is on. No lock screen precedes a failed startup. */
export function applyAppLock(reason: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, context) => {
    const settings = await context.settingsStore.loadSettings().catch(context.errorReporter.reportError);
    return settings?.isAppLockEnabled === false || verifyOwner(context, reason);
  };
}

/** Shares the files of a journal that cannot be opened. */
export function shareJournalFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    if (!(await dispatch(applyAppLock('Share journal file')))) return;
    const { path, mimeType } = await packJournalFiles(context);
    await context.shareSheet.shareFile({ path, mimeType });
  };
}
