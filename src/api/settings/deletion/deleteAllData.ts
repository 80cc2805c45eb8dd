import { removePortableMarker } from '../../backup/journalMarker';
import { isCorruptionError } from '../../database/corruption';
import { DATABASE_FILE_NAME, getJournalPath, getTemporaryRoot } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import type { FileStore } from '../../platform/FileStore';
import { SETTINGS_KEY } from '../settingsStore';
import { resetDatabase } from './resetDatabase';

/** Holds the time of a deletion that has not finished. */
const DELETION_MARKER_KEY = 'deletion-requested-at';

export class IncompleteDeletionError extends Error {
  override name = 'IncompleteDeletionError';
}

async function removeFiles(fileStore: FileStore): Promise<void> {
  await removePortableMarker(fileStore);
  for (const { name } of await fileStore.listDirectory(getJournalPath(fileStore, ''))) {
    if (!name.startsWith(DATABASE_FILE_NAME)) await fileStore.removePath(getJournalPath(fileStore, name));
  }
  await fileStore.removePath(getTemporaryRoot(fileStore));
  // Image and web view caches are here too. The system protects some entries of its own from removal.
  const cacheEntries = await fileStore.listDirectory(fileStore.cacheDirectory);
  await Promise.allSettled(cacheEntries.map(({ name }) => fileStore.removePath(`${fileStore.cacheDirectory}/${name}`)));
}

/** A damaged database cannot drop its tables, so its files are replaced. Its watch receipts are lost with them. */
async function clearDatabase({ database, repairStore, sqlDatabase }: JournalContext, deletedAt: number): Promise<void> {
  try {
    await resetDatabase(database, deletedAt);
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    await database.close();
    await sqlDatabase.removeJournalFiles();
    await resetDatabase(database, deletedAt);
    await repairStore.clearState();
  }
}

/** Every step is idempotent. Files go before the database, whose reset needs free space for its write-ahead log. */
async function clearStores(context: JournalContext, deletedAt: number): Promise<void> {
  const { analytics, errorReporter, fileStore, keyValueStore, notificationScheduler, settingsStore } = context;
  try {
    await analytics.disableTracking();
    await errorReporter.clearEntries();
    await removeFiles(fileStore);
    await clearDatabase(context, deletedAt);
    for (const key of await keyValueStore.getAllKeys()) {
      if (key !== SETTINGS_KEY && key !== DELETION_MARKER_KEY) await keyValueStore.removeItem(key);
    }
    await settingsStore.resetSettings();
    await notificationScheduler.replaceSchedule([]);
    await keyValueStore.removeItem(DELETION_MARKER_KEY);
  } catch (error) {
    errorReporter.reportError(error);
    throw new IncompleteDeletionError(`The deletion failed after its marker was written: ${String(error)}`);
  }
}

/**
 * Rejects with IncompleteDeletionError once deletion has begun. The journal must then stay unused until
 * `finishInterruptedDeletion` resolves. After any other rejection, nothing has changed.
 */
export async function deleteAllData(context: JournalContext): Promise<void> {
  const now = context.clock.getNow();
  await context.keyValueStore.setItem(DELETION_MARKER_KEY, String(now));
  await clearStores(context, now);
}

export async function finishInterruptedDeletion(context: JournalContext): Promise<void> {
  const marker = await context.keyValueStore.getItem(DELETION_MARKER_KEY);
  if (marker !== null) await clearStores(context, Number(marker));
}
