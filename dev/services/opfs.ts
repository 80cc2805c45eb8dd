/** Path-based access to the origin private file system. */

export function splitPath(path: string): { parentPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { parentPath: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}

export async function getDirectoryHandle(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) handle = await handle.getDirectoryHandle(name, options);
  return handle;
}

export async function getFileHandle(path: string, options?: FileSystemGetFileOptions): Promise<FileSystemFileHandle> {
  const { parentPath, name } = splitPath(path);
  return (await getDirectoryHandle(parentPath)).getFileHandle(name, options);
}

export async function openFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function openWritable(path: string): Promise<FileSystemWritableFileStream> {
  return (await getFileHandle(path, { create: true })).createWritable();
}

export async function writeFile(path: string, content: FileSystemWriteChunkType): Promise<void> {
  const writable = await openWritable(path);
  await writable.write(content);
  await writable.close();
}

/** Returns a URL for an in-memory copy of the file, which stays valid if the file is moved or removed. */
export async function createFileUrl(path: string, mimeType?: string): Promise<string> {
  const file = await openFile(path);
  return URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: mimeType ?? file.type }));
}
