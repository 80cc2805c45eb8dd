import { createId } from '../../utils/record/createId';
import type { FileStore } from '../platform/FileStore';

export const JOURNAL_DIRECTORY_NAME = 'journal';
export const DATABASE_FILE_NAME = 'journal.sqlite';
export const PHOTO_DIRECTORY_NAME = 'photos';

/** Resolves `relativePath` in the journal directory, which holds all health data and is excluded from cloud backups. */
export function getJournalPath(fileStore: FileStore, relativePath: string): string {
  return `${fileStore.documentDirectory}/${JOURNAL_DIRECTORY_NAME}/${relativePath}`;
}

/** Returns the parent of every export and working file. It is removed at each launch. */
export function getTemporaryRoot(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/temporary`;
}

export async function createTemporaryDirectory(fileStore: FileStore): Promise<string> {
  const directory = `${getTemporaryRoot(fileStore)}/${createId()}`;
  await fileStore.createDirectory(directory);
  return directory;
}
