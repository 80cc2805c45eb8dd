import { packJournalFiles } from '../../api/backup/packJournalFiles';
import { NewerSchemaError } from '../../api/database/migrations/migrateDatabase';
import { verifyOwner } from '../../api/settings/appLock/verifyOwner';
import { IncompleteDeletionError } from '../../api/settings/deletion/deleteAllData';
import type { AppThunk } from '../store';

export type StartupErrorCode = 'newer-schema' | 'incomplete-deletion' | 'unreadable';

export function classifyStartupError(error: unknown): StartupErrorCode {
  if (error instanceof NewerSchemaError) return 'newer-schema';
  return error instanceof IncompleteDeletionError ? 'incomplete-deletion' : 'unreadable';
}

/** Shares the files of a journal that cannot be opened. No lock screen precedes this, so it applies the lock itself. */
export function shareJournalFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, context) => {
    const settings = await context.settingsStore.loadSettings().catch(() => null);
    const isLocked = settings?.isAppLockEnabled ?? true;
    if (isLocked && !(await verifyOwner(context.authenticator, 'Share journal file'))) return;
    const { path, mimeType } = await packJournalFiles(context);
    await context.shareSheet.shareFile({ path, mimeType });
  };
}
