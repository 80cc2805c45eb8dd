import { getOverdueRange } from '../../utils/backup/backupReminder';
import type { LocalDate } from '../../utils/date/types';
import type { JournalContext } from '../JournalContext';
import { isJournalOnPreviousPhone } from './journalMarker';
import { hasEditsAfter, hasRecordsAfter } from './recordQueries';
import type { RepairState } from './repair/repairStore';

/** What decides Today's notices about backing up and restoring. */
export interface BackupStatus {
  isBackupOverdue: boolean;
  isOnPreviousPhone: boolean;
  repairState: RepairState | null;
}

export async function loadBackupStatus(context: JournalContext, today: LocalDate): Promise<BackupStatus> {
  const { clock, database, fileStore, repairStore, settingsStore } = context;
  const [settings, isOnPreviousPhone, repairState] = await Promise.all([
    settingsStore.loadSettings(),
    isJournalOnPreviousPhone(fileStore),
    repairStore.loadState(),
  ]);
  const range = getOverdueRange(settings, today, clock);
  const isBackupOverdue =
    range !== null &&
    ((await hasRecordsAfter(database, range.lastBackupAt, range)) ||
      (await hasEditsAfter(database, range.lastBackupAt, range.endDate)));
  return { isBackupOverdue, isOnPreviousPhone, repairState };
}
