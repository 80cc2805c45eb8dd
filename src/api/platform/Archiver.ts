import type { TaskOptions } from '../../utils/task/task';

export interface ArchiveEntry {
  /** Relative to the archive root, with `/` separators. */
  path: string;
  isDirectory: boolean;
  isEncrypted: boolean;
  uncompressedBytes: number;
}

export interface ArchiveOptions extends TaskOptions {
  /** Selects WinZip AES-256. */
  password?: string;
}

export type ArchiverErrorCode = 'wrong-password' | 'unreadable';

export class ArchiverError extends Error {
  override name = 'ArchiverError';
  /** iOS also reports `wrong-password` for a corrupt encrypted entry. */
  readonly code: ArchiverErrorCode;

  constructor(code: ArchiverErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Streams zip files. A cancelled call rejects with AbortError. The caller removes partial output. */
export interface Archiver {
  /** Archives the contents of `sourceDirectory` at the archive root. `targetPath` must not exist. */
  createArchive(sourceDirectory: string, targetPath: string, options: ArchiveOptions): Promise<void>;
  /** Rejects with ArchiverError `unreadable` if `archivePath` is truncated or not a zip file. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(archivePath: string, targetDirectory: string, options: ArchiveOptions): Promise<void>;
}
