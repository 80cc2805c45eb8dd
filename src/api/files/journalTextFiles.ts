import type { FileStore } from '../platform/FileStore';
import { getJournalPath } from './paths';

/** Resolves to null if the journal directory has no file named `fileName`. */
export async function readJournalText(fileStore: FileStore, fileName: string): Promise<string | null> {
  const path = getJournalPath(fileStore, fileName);
  return (await fileStore.getFileSize(path)) === null ? null : fileStore.readText(path);
}

/** Creates the journal directory if it is missing. */
export async function writeJournalText(fileStore: FileStore, fileName: string, text: string): Promise<void> {
  await fileStore.createDirectory(getJournalPath(fileStore, ''));
  await fileStore.writeText(getJournalPath(fileStore, fileName), text);
}
