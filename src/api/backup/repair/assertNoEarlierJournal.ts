import { DamagedJournalError } from '../../database/corruption';
import type { FileStore } from '../../platform/FileStore';
import { hasLocalMarker } from '../journalMarker';
import { listPhotoFiles } from '../photoFiles';

/** Rejects if the journal directory has files that only a journal in use writes, so a lost database is never replaced unseen. */
export async function assertNoEarlierJournal(fileStore: FileStore): Promise<void> {
  const { size: photoCount } = await listPhotoFiles(fileStore);
  const hasMarker = await hasLocalMarker(fileStore);
  if (photoCount > 0 || hasMarker) {
    throw new DamagedJournalError(
      `The database is empty, but photoCount is ${photoCount} and hasMarker is ${hasMarker}`,
    );
  }
}
