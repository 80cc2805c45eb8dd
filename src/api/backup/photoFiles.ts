import type { SqlExecutor } from '../database/Database';
import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../files/paths';
import type { FileStore } from '../platform/FileStore';

/** Returns the size in bytes of each file in the photo directory, by its path relative to the journal directory. */
export async function listPhotoFiles(fileStore: FileStore): Promise<Map<string, number>> {
  const entries = await fileStore.listDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));
  return new Map(entries.map(({ name, sizeBytes }) => [`${PHOTO_DIRECTORY_NAME}/${name}`, sizeBytes]));
}

export async function listReferencedPhotoPaths(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ relative_path: string }>('SELECT relative_path FROM main.photo');
  return rows.map(row => row.relative_path);
}
