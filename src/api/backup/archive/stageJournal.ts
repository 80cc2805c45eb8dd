import { forEachWithProgress } from '../../../utils/task/forEachWithProgress';
import { createSubtask, reportProgress, type TaskOptions } from '../../../utils/task/task';
import { assertIntegrity } from '../../database/corruption';
import { createExecutor } from '../../database/Database';
import { countRowsByTable } from '../../database/schemaInfo';
import { writeCsvFiles } from '../../export/csv/writeCsvFiles';
import { DATABASE_FILE_NAME, getJournalPath, PHOTO_DIRECTORY_NAME } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { loadReminderSettings } from '../../treatment/reminders/reminderSettingsStore';
import { listPhotoFiles, listReferencedPhotoPaths } from '../photoFiles';
import { CSV_DIRECTORY_NAME, MANIFEST_FILE_NAME } from './archiveEntries';
import { assertFreeSpace } from './assertFreeSpace';
import { ARCHIVE_FORMAT_NAME, ARCHIVE_FORMAT_VERSION, type Manifest } from './manifest';

/** The staged files and their archive exist at the same time. The CSV files are no larger than the database. */
async function estimateRequiredBytes({ database, fileStore }: JournalContext): Promise<number> {
  const row = await database.queryRow<{ byte_count: number }>(
    'SELECT page_count * page_size AS byte_count FROM pragma_page_count, pragma_page_size',
  );
  const photoBytes = [...(await listPhotoFiles(fileStore)).values()].reduce((sum, size) => sum + size, 0);
  return 2 * (photoBytes + 2 * (row?.byte_count ?? 0));
}

/** Reads the snapshot in `directory`, never the live journal, to which a watch entry can be added meanwhile. */
async function exportSnapshotContent(
  { clock, fileStore, sqlDatabase }: JournalContext,
  directory: string,
  task: TaskOptions,
): Promise<{ counts: Manifest['counts']; photoPaths: string[] }> {
  const snapshot = await sqlDatabase.openSnapshot(`${directory}/${DATABASE_FILE_NAME}`);
  try {
    const executor = createExecutor(snapshot.connection, clock);
    await executor.execute('PRAGMA temp_store = MEMORY');
    await writeCsvFiles(executor, fileStore, `${directory}/${CSV_DIRECTORY_NAME}`, null, task);
    return { counts: await countRowsByTable(executor), photoPaths: await listReferencedPhotoPaths(executor) };
  } finally {
    await snapshot.connection.close().finally(snapshot.dispose);
  }
}

/** Writes the files of an archive into `directory`. Returns the number of photos whose file is missing. */
export async function stageJournal(context: JournalContext, directory: string, task: TaskOptions): Promise<number> {
  const { clock, database, fileStore, keyValueStore, settingsStore } = context;
  await database.runExclusive(assertIntegrity);
  await assertFreeSpace(fileStore, await estimateRequiredBytes(context));
  const createdAt = new Date(clock.getNow()).toISOString();
  await database.exportSnapshot(`${directory}/${DATABASE_FILE_NAME}`);
  await reportProgress(task, 0.1);
  const { counts, photoPaths } = await exportSnapshotContent(context, directory, createSubtask(task, 0.1, 0.6));

  // One lost photo must not prevent every later backup.
  const photoFiles = await listPhotoFiles(fileStore);
  const availablePaths = photoPaths.filter(path => photoFiles.get(path));
  if (availablePaths.length > 0) await fileStore.createDirectory(`${directory}/${PHOTO_DIRECTORY_NAME}`);
  const csvFiles = await fileStore.listDirectory(`${directory}/${CSV_DIRECTORY_NAME}`);
  const paths = [DATABASE_FILE_NAME, ...csvFiles.map(({ name }) => `${CSV_DIRECTORY_NAME}/${name}`), ...availablePaths];

  const files: Manifest['files'] = {};
  await forEachWithProgress(paths, createSubtask(task, 0.6, 1), async path => {
    // Hashing a photo's source, not its copy, lets verification detect an incomplete copy.
    const sourcePath = photoFiles.has(path) ? getJournalPath(fileStore, path) : `${directory}/${path}`;
    if (photoFiles.has(path)) await fileStore.copyFile(sourcePath, `${directory}/${path}`);
    files[path] = await fileStore.hashFile(sourcePath);
  });

  const { doseUnit, analyticsOptOut, isAppLockEnabled } = await settingsStore.loadSettings();
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT_NAME,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    createdAt,
    settings: { doseUnit, analyticsOptOut, isAppLockEnabled, reminders: await loadReminderSettings(keyValueStore) },
    counts,
    files,
  };
  await fileStore.writeText(`${directory}/${MANIFEST_FILE_NAME}`, JSON.stringify(manifest, null, 2));
  return photoPaths.length - availablePaths.length;
}
