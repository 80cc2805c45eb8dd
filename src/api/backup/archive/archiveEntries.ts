import { ArchiveError } from '../../../utils/backup/ArchiveError';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_FILE_COUNT } from '../../../utils/backup/archiveLimits';
import { DATABASE_FILE_NAME, PHOTO_DIRECTORY_NAME } from '../../files/paths';
import type { ArchiveEntry } from '../../platform/Archiver';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const CSV_DIRECTORY_NAME = 'csv';

/** The manifest is the only entry that is read into memory. This holds the hashes of MAX_ARCHIVE_FILE_COUNT files. */
const MAX_MANIFEST_BYTES = 20e6;

const DIRECTORY_NAMES = `(${CSV_DIRECTORY_NAME}|${PHOTO_DIRECTORY_NAME})`;
const DIRECTORY_PATTERN = new RegExp(`^${DIRECTORY_NAMES}/?$`);
const NESTED_FILE_PATTERN = new RegExp(`^${DIRECTORY_NAMES}/[\\w-]{1,100}\\.\\w{1,5}$`);

export interface ArchiveLayout {
  isEncrypted: boolean;
  filePaths: string[];
  totalBytes: number;
  databaseBytes: number;
}

function isAllowedEntry({ path, isDirectory }: ArchiveEntry): boolean {
  if (isDirectory) return DIRECTORY_PATTERN.test(path);
  return path === MANIFEST_FILE_NAME || path === DATABASE_FILE_NAME || NESTED_FILE_PATTERN.test(path);
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new ArchiveError('too-large', `${name} must be at most ${limit}, received ${value}`);
}

/** Throws ArchiveError unless `entries` are those of a Firn archive that is safe to extract. */
export function validateArchiveEntries(entries: readonly ArchiveEntry[]): ArchiveLayout {
  const files = entries.filter(entry => !entry.isDirectory);
  const manifest = files.find(file => file.path === MANIFEST_FILE_NAME);
  const database = files.find(file => file.path === DATABASE_FILE_NAME);
  if (!manifest || !database) {
    throw new ArchiveError(
      'unrecognized-format',
      `entries must include ${MANIFEST_FILE_NAME} and ${DATABASE_FILE_NAME}`,
    );
  }

  const totalBytes = files.reduce((sum, file) => sum + Math.abs(file.uncompressedBytes), 0);
  assertWithinLimit('fileCount', files.length, MAX_ARCHIVE_FILE_COUNT);
  assertWithinLimit('totalBytes', totalBytes, MAX_ARCHIVE_BYTES);
  assertWithinLimit('manifestBytes', manifest.uncompressedBytes, MAX_MANIFEST_BYTES);

  const filePaths = files.map(file => file.path);
  const unexpectedEntry = entries.find(entry => !isAllowedEntry(entry));
  if (unexpectedEntry) {
    throw new ArchiveError(
      'unexpected-entries',
      `path must be in the archive layout, received ${unexpectedEntry.path}`,
    );
  }
  const duplicateCount = filePaths.length - new Set(filePaths).size;
  if (duplicateCount > 0) {
    throw new ArchiveError('unexpected-entries', `filePaths must be unique, received ${duplicateCount} duplicates`);
  }
  // Anyone can replace an entry of an encrypted archive with an unencrypted one.
  const mismatchedFile = files.find(file => file.isEncrypted !== manifest.isEncrypted);
  if (mismatchedFile) {
    throw new ArchiveError('damaged', `isEncrypted of ${mismatchedFile.path} must be ${manifest.isEncrypted}`);
  }
  return { isEncrypted: manifest.isEncrypted, filePaths, totalBytes, databaseBytes: database.uncompressedBytes };
}
