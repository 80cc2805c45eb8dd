import { forEachWithProgress } from '../../../utils/backup/forEachWithProgress';
import type { RestoreOptions, RestoreResult } from '../../../utils/backup/types';
import { createSubtask, type TaskOptions } from '../../../utils/task/task';
import { runInTransaction } from '../../database/Database';
import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import type { FileStore } from '../../platform/FileStore';
import type { UnpackedArchive } from '../archive/unpackArchive';
import { listPhotoFiles, listReferencedPhotoPaths } from '../photoFiles';
import { compareWithArchive, countChanges } from './compareWithArchive';
import { mergeTables } from './mergeTables';

async function copyPhoto(fileStore: FileStore, { directory, manifest }: UnpackedArchive, path: string): Promise<void> {
  const targetPath = getJournalPath(fileStore, path);
  await fileStore.removePath(targetPath);
  await fileStore.copyFile(`${directory}/${path}`, targetPath);
  if ((await fileStore.hashFile(targetPath)) !== manifest.files[path]) {
    throw new Error(`The SHA-256 of the copy of ${path} differs from manifest.files`);
  }
}

/** A file that cannot be removed has no row, so the next launch removes it. */
async function removePhotos(fileStore: FileStore, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => fileStore.removePath(getJournalPath(fileStore, path))));
}

/** Merges `archive` in one transaction. New photo files precede its commit, and replaced ones are removed after it. */
export function mergeArchive(
  { database, fileStore }: JournalContext,
  archive: UnpackedArchive,
  { shouldRestoreDeleted }: RestoreOptions,
  task: TaskOptions,
): Promise<RestoreResult> {
  return compareWithArchive(database, archive.attachName, async executor => {
    if (!shouldRestoreDeleted) await executor.execute(`DELETE FROM work.change WHERE status = 'deleted'`);
    const { missing, newer, deleted } = await countChanges(executor);
    const localFiles = await listPhotoFiles(fileStore);
    // A file without a row may be the partial copy of an interrupted restore.
    const intactPaths = new Set((await listReferencedPhotoPaths(executor)).filter(path => localFiles.get(path)));
    await fileStore.createDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));

    let addedPaths: string[] = [];
    try {
      const mergedPaths = await runInTransaction(executor, async transaction => {
        await mergeTables(transaction, createSubtask(task, 0.1, 0.5));
        const paths = await listReferencedPhotoPaths(transaction);
        addedPaths = paths.filter(path => archive.manifest.files[path] && !intactPaths.has(path));
        await forEachWithProgress(addedPaths, createSubtask(task, 0.5, 1), path => copyPhoto(fileStore, archive, path));
        return new Set(paths);
      });
      await removePhotos(
        fileStore,
        [...intactPaths].filter(path => !mergedPaths.has(path)),
      );
    } catch (error) {
      await removePhotos(fileStore, addedPaths);
      throw error;
    }
    return { addedCount: missing + deleted, updatedCount: newer, photoCount: addedPaths.length };
  });
}
