import { type DirectoryEntry, type FileStore, InvalidEncodingError } from '../../src/api/platform/FileStore';
import { createFileUrl, getDirectoryHandle, getFileHandle, openFile, splitPath, writeFile } from './opfs';

const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function getFileSize(path: string): Promise<number | null> {
  try {
    return (await openFile(path)).size;
  } catch (error) {
    const isDirectory = error instanceof DOMException && error.name === 'TypeMismatchError';
    return isDirectory ? 0 : ignoreNotFound(error);
  }
}

async function appendToFile(path: string, content: string | Uint8Array): Promise<void> {
  const handle = await getFileHandle(path, { create: true });
  const { size } = await handle.getFile();
  const writable = await handle.createWritable({ keepExistingData: true });
  await writable.write({ type: 'write', position: size, data: content as string | Uint8Array<ArrayBuffer> });
  await writable.close();
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  if ((await getFileSize(targetPath)) !== null) throw new Error(`targetPath must not exist, received ${targetPath}`);
  await writeFile(targetPath, await openFile(sourcePath));
}

async function removePath(path: string): Promise<void> {
  const { parentPath, name } = splitPath(path);
  await getDirectoryHandle(parentPath)
    .then(parent => parent.removeEntry(name, { recursive: true }))
    .catch(ignoreNotFound);
}

async function readBase64(path: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await openFile(path));
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
  });
}

export async function createOpfsFileStore(): Promise<FileStore> {
  const createDirectory = async (path: string): Promise<void> =>
    void (await getDirectoryHandle(path, { create: true }));
  await Promise.all([DOCUMENT_DIRECTORY, CACHE_DIRECTORY].map(createDirectory));

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectory,
    async listDirectory(path) {
      const directory = await getDirectoryHandle(path).catch(ignoreNotFound);
      const entries: DirectoryEntry[] = [];
      for await (const handle of directory?.values() ?? []) {
        const sizeBytes = handle instanceof FileSystemFileHandle ? (await handle.getFile()).size : 0;
        entries.push({ name: handle.name, isDirectory: handle.kind === 'directory', sizeBytes });
      }
      return entries;
    },
    getFileSize,
    async readText(path) {
      const bytes = await (await openFile(path)).arrayBuffer();
      try {
        return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
      } catch {
        throw new InvalidEncodingError(`${path} is not valid UTF-8`);
      }
    },
    readBase64,
    writeText: writeFile,
    appendText: appendToFile,
    appendBytes: appendToFile,
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await removePath(sourcePath);
    },
    removePath,
    async hashFile(path) {
      const digest = await crypto.subtle.digest('SHA-256', await (await openFile(path)).arrayBuffer());
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getImageUri: path => createFileUrl(path),
  };
}
