import { createTemporaryDirectory, getJournalPath } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';

/** Holds a directory for each repair, with the database files as they were and the photos that lost their entry. */
export const DAMAGED_COPIES_DIRECTORY_NAME = 'damaged';

export async function hasDamagedCopies({ fileStore }: JournalContext): Promise<boolean> {
  return (await fileStore.listDirectory(getJournalPath(fileStore, DAMAGED_COPIES_DIRECTORY_NAME))).length > 0;
}

/** Resolves to false if the user cancels. */
export async function shareDamagedCopies({ archiver, fileStore, shareSheet }: JournalContext): Promise<boolean> {
  const path = `${await createTemporaryDirectory(fileStore)}/firn-damaged-journal.zip`;
  await archiver.createArchive(getJournalPath(fileStore, DAMAGED_COPIES_DIRECTORY_NAME), path, {});
  return (await shareSheet.shareFile({ path, mimeType: 'application/zip' })) === 'completed';
}

export function removeDamagedCopies({ fileStore }: JournalContext): Promise<void> {
  return fileStore.removePath(getJournalPath(fileStore, DAMAGED_COPIES_DIRECTORY_NAME));
}
