import { getToday } from '../../../utils/date/recordTime';
import { createSubtask, type TaskOptions } from '../../../utils/task/task';
import { createTemporaryDirectory } from '../../files/paths';
import type { ArchiveOptions } from '../../platform/Archiver';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { OutgoingFile } from '../../platform/ShareSheet';

export interface ArchiveFile extends OutgoingFile {
  name: string;
  /** The temporary directory that holds only this file. */
  directory: string;
}

/**
 * Zips the files that `stageFiles` writes, as `<namePrefix>-<today>.zip` in the cache directory. The unencrypted
 * staged files are always removed, and so is a partial archive.
 */
export async function packDirectory<Result>(
  { archiver, clock, fileStore }: PlatformServices,
  namePrefix: string,
  { password, ...task }: ArchiveOptions,
  stageFiles: (stagingDirectory: string, task: TaskOptions) => Promise<Result>,
): Promise<[ArchiveFile, Result]> {
  const directory = await createTemporaryDirectory(fileStore);
  const stagingDirectory = `${directory}/staging`;
  const name = `${namePrefix}-${getToday(clock)}.zip`;
  const path = `${directory}/${name}`;
  try {
    await fileStore.createDirectory(stagingDirectory);
    const result = await stageFiles(stagingDirectory, createSubtask(task, 0, 0.5));
    await archiver.createArchive(stagingDirectory, path, { password, ...createSubtask(task, 0.5, 1) });
    await fileStore.removePath(stagingDirectory);
    return [{ name, directory, path, mimeType: 'application/zip' }, result];
  } catch (error) {
    await fileStore.removePath(directory);
    throw error;
  }
}
