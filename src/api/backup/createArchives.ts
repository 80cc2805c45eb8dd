import type { Instant } from '../../utils/date/types';
import { createSubtask, type TaskOptions } from '../../utils/task/task';
import type { JournalContext } from '../JournalContext';
import type { ArchiveOptions } from '../platform/Archiver';
import { type ArchiveFile, packDirectory } from './archive/packDirectory';
import { stageJournal } from './archive/stageJournal';
import { inspectArchive, unpackArchive } from './archive/unpackArchive';

export interface JournalArchive extends ArchiveFile {
  createdAt: Instant;
  sizeBytes: number;
  /** The number of photos that were left out because their file is no longer on the phone. */
  missingPhotoCount: number;
}

async function archiveJournal(
  context: JournalContext,
  namePrefix: string,
  options: ArchiveOptions,
): Promise<JournalArchive> {
  const createdAt = context.clock.getNow();
  const [file, missingPhotoCount] = await packDirectory(context, namePrefix, options, (directory, task) =>
    stageJournal(context, directory, task),
  );
  return { ...file, createdAt, missingPhotoCount, sizeBytes: (await context.fileStore.getFileSize(file.path)) ?? 0 };
}

/** Writes the unencrypted archive of "Export everything". */
export function createFullExport(context: JournalContext, task: TaskOptions): Promise<JournalArchive> {
  return archiveJournal(context, 'firn-export', task);
}

/** Writes an encrypted archive, and resolves only after it has passed every check that restore applies. */
export async function createBackup(
  context: JournalContext,
  recoveryCode: string,
  task: TaskOptions,
): Promise<JournalArchive> {
  const password = recoveryCode;
  const backup = await archiveJournal(context, 'firn-backup', { password, ...createSubtask(task, 0, 0.65) });
  try {
    const archive = await inspectArchive(context.archiver, backup.path);
    if (!archive.isEncrypted) throw new Error('The archiver ignored password and wrote an unencrypted archive');
    const content = await unpackArchive(context, archive, { password, ...createSubtask(task, 0.65, 1) });
    await content.dispose();
    return backup;
  } catch (error) {
    await context.fileStore.removePath(backup.directory);
    throw error;
  }
}
