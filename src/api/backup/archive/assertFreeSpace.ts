import { InsufficientSpaceError } from '../../../utils/backup/ArchiveError';
import type { FileStore } from '../../platform/FileStore';

/** Left free, so that the journal can still be written to. */
const RESERVED_BYTES = 20e6;

export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  const minimumBytes = requiredBytes + RESERVED_BYTES;
  if (freeBytes < minimumBytes) throw new InsufficientSpaceError(minimumBytes, freeBytes);
}
