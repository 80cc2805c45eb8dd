import { ArchiveError } from '../../../utils/backup/ArchiveError';
import { listOpenQuestions } from '../../../utils/backup/describeRestore';
import type { MergeCounts, RestorePreview } from '../../../utils/backup/types';
import { isSameJson } from '../../../utils/form/isSameJson';
import { forEachWithProgress } from '../../../utils/task/forEachWithProgress';
import { createSubtask, type TaskOptions, throwIfAborted } from '../../../utils/task/task';
import { runInTransaction } from '../../database/Database';
import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { removeUnreferencedPhotos } from '../../logging/photo/removeUnreferencedPhotos';
import type { FileStore } from '../../platform/FileStore';
import type { UnpackedArchive } from '../archive/unpackArchive';
import { listPhotoFiles, listReferencedPhotoPaths } from '../photoFiles';
import { runWithArchive } from './attachArchive';
import { runMerge } from './runMerge';

async function copyPhoto(fileStore: FileStore, { directory, manifest }: UnpackedArchive, path: string): Promise<void> {
  const targetPath = getJournalPath(fileStore, path);
  await fileStore.removePath(targetPath);
  try {
    await fileStore.copyFile(`${directory}/${path}`, targetPath);
    if ((await fileStore.hashFile(targetPath)) !== manifest.files[path]) {
      throw new Error(`The SHA-256 of the copy of ${path} differs from manifest.files`);
    }
  } catch (error) {
    await fileStore.removePath(targetPath);
    throw error;
  }
}

/**
 * Merges `archive` as previewed, in one transaction.
 * New photo files precede its commit, and replaced ones are removed after it.
 */
export async function mergeArchive(
  context: JournalContext,
  archive: UnpackedArchive,
  { choices, treatmentChanges }: RestorePreview,
  task: TaskOptions,
): Promise<MergeCounts & { photoCount: number }> {
  const { database, fileStore } = context;
  await fileStore.createDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));
  const localFiles = await listPhotoFiles(fileStore);
  // A file without a row may be the partial copy of an interrupted restore, so it does not count.
  const localPaths = new Set((await listReferencedPhotoPaths(database)).filter(path => localFiles.get(path)));
  let addedPaths: string[] = [];
  try {
    return await runWithArchive(context, archive.attachName, executor =>
      runInTransaction(executor, async transaction => {
        const outcome = await runMerge(context, transaction, {
          archive,
          choices,
          isPreview: false,
          task: createSubtask(task, 0.1, 0.5),
        });
        const openCount = listOpenQuestions({ ...outcome, choices }).length;
        if (openCount > 0 || !isSameJson(outcome.treatmentChanges, treatmentChanges)) {
          throw new ArchiveError(
            'stale-preview',
            `treatmentChanges must equal the preview's with no open question, received ${openCount} open`,
          );
        }
        const mergedPaths = await listReferencedPhotoPaths(transaction);
        addedPaths = mergedPaths.filter(path => archive.manifest.files[path] && !localPaths.has(path));
        await forEachWithProgress(addedPaths, createSubtask(task, 0.5, 1), path => copyPhoto(fileStore, archive, path));
        throwIfAborted(task.signal);
        return { ...outcome.counts, photoCount: addedPaths.length };
      }),
    );
  } finally {
    await removeUnreferencedPhotos(context, [...localPaths, ...addedPaths]);
  }
}
