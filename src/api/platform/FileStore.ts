export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

export class InvalidEncodingError extends Error {
  override name = 'InvalidEncodingError';
}

/** App-private files. Paths are plain absolute paths, never URLs. Writes require the parent directory to exist. */
export interface FileStore {
  /** Persistent. On iOS, everything in it but `journal/` is part of the phone's own backup. */
  documentDirectory: string;
  cacheDirectory: string;
  /** Creates `path` and its parents. Resolves if it exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns an empty list if `path` does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns the size in bytes, or null if `path` does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Rejects with InvalidEncodingError if the file is not UTF-8. A byte-order mark may remain in the result. */
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file if it does not exist. */
  appendText(path: string, text: string): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. Resolves if `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Returns the file's SHA-256 in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI from which `Image` can load the file. */
  getImageUri(path: string): Promise<string>;
}
