import { ArchiveError } from '../../../utils/backup/ArchiveError';
import { forEachWithProgress } from '../../../utils/task/forEachWithProgress';
import { createSubtask, type TaskOptions } from '../../../utils/task/task';
import { discardPaths } from '../../files/discardPaths';
import { createTemporaryDirectory, DATABASE_FILE_NAME } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { type ArchiveOptions, type Archiver, ArchiverError } from '../../platform/Archiver';
import { type FileStore, InvalidEncodingError } from '../../platform/FileStore';
import { type ArchiveLayout, MANIFEST_FILE_NAME, validateArchiveEntries } from './archiveEntries';
import { type Manifest, parseManifest } from './manifest';
import { prepareSnapshot } from './prepareSnapshot';

export interface InspectedArchive extends ArchiveLayout {
  path: string;
}

/** The decrypted and verified content of an archive. */
export interface UnpackedArchive {
  directory: string;
  manifest: Manifest;
  /** The name with which the migrated database can be attached. */
  attachName: string;
  /** Removes every decrypted file. It never rejects, because the next launch repeats the removal. */
  dispose(): Promise<void>;
}

function throwArchiveError(error: unknown): never {
  if (error instanceof ArchiverError || error instanceof InvalidEncodingError) {
    const isWrongCode = error instanceof ArchiverError && error.code === 'wrong-password';
    throw new ArchiveError(isWrongCode ? 'wrong-code' : 'damaged', error.message);
  }
  throw error;
}

/** Validates the entry list of the zip file at `path`, without extracting anything. */
export async function inspectArchive(archiver: Archiver, path: string): Promise<InspectedArchive> {
  try {
    return { path, ...validateArchiveEntries(await archiver.listEntries(path)) };
  } catch (error) {
    throw error instanceof ArchiverError ? new ArchiveError('unreadable', error.message) : error;
  }
}

/** The hashes replace the AES authentication code, which the iOS archiver does not check. */
async function verifyFiles(
  fileStore: FileStore,
  directory: string,
  filePaths: readonly string[],
  task: TaskOptions,
): Promise<Manifest> {
  const manifest = parseManifest(await fileStore.readText(`${directory}/${MANIFEST_FILE_NAME}`));
  const paths = filePaths.filter(path => path !== MANIFEST_FILE_NAME);
  const unlistedPath = paths.find(path => manifest.files[path] === undefined);
  if (unlistedPath !== undefined) {
    throw new ArchiveError('unexpected-entries', `manifest.files must list ${unlistedPath}`);
  }
  const listedCount = Object.keys(manifest.files).length;
  if (listedCount !== paths.length) {
    throw new ArchiveError('damaged', `manifest.files must list ${paths.length} paths, received ${listedCount}`);
  }
  await forEachWithProgress(paths, task, async path => {
    if ((await fileStore.hashFile(`${directory}/${path}`)) !== manifest.files[path]) {
      throw new ArchiveError('damaged', `The SHA-256 of ${path} differs from manifest.files`);
    }
  });
  return manifest;
}

/** Extracts and verifies `archive`. After a rejection, no extracted file remains. */
export async function unpackArchive(
  context: JournalContext,
  archive: InspectedArchive,
  { password, ...task }: ArchiveOptions,
): Promise<UnpackedArchive> {
  const { archiver, fileStore } = context;
  const directory = await createTemporaryDirectory(fileStore);
  try {
    await archiver.extractArchive(archive.path, directory, { password, ...createSubtask(task, 0, 0.6) });
    const manifest = await verifyFiles(fileStore, directory, archive.filePaths, createSubtask(task, 0.6, 0.85));
    const snapshot = await prepareSnapshot(context, `${directory}/${DATABASE_FILE_NAME}`, createSubtask(task, 0.85, 1));
    return {
      directory,
      manifest,
      attachName: snapshot.attachName,
      async dispose() {
        await snapshot.dispose().catch(context.errorReporter.reportError);
        await discardPaths(context, [directory]);
      },
    };
  } catch (error) {
    await fileStore.removePath(directory);
    return throwArchiveError(error);
  }
}
