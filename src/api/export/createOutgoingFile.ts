import { createTemporaryDirectory } from '../files/paths';
import type { FileStore } from '../platform/FileStore';
import type { OutgoingFile } from '../platform/ShareSheet';

const MIME_TYPES = { pdf: 'application/pdf', zip: 'application/zip' };

/** Calls `writeFile` with a path in the cache directory, and leaves nothing there if it rejects. */
export async function createOutgoingFile(
  fileStore: FileStore,
  baseName: string,
  extension: keyof typeof MIME_TYPES,
  writeFile: (path: string) => Promise<void>,
): Promise<OutgoingFile> {
  const directory = await createTemporaryDirectory(fileStore);
  const path = `${directory}/${baseName}.${extension}`;
  try {
    await writeFile(path);
    return { path, mimeType: MIME_TYPES[extension] };
  } catch (error) {
    await fileStore.removePath(directory);
    throw error;
  }
}
