import { deleteRows } from '../database/recordRepository';
import { getEntryById } from '../database/repositories/entryRepository';
import { getJournalPath } from '../files/paths';
import type { JournalContext } from '../JournalContext';

export async function deleteEntry({ clock, database, fileStore }: JournalContext, entryId: string): Promise<void> {
  const photos = await database.runTransaction(async transaction => {
    const entry = await getEntryById(transaction, entryId);
    await deleteRows(transaction, 'symptom_entry', 'id = ?', [entryId], clock.getNow());
    return entry?.photos ?? [];
  });
  await Promise.allSettled(photos.map(photo => fileStore.removePath(getJournalPath(fileStore, photo.relativePath))));
}
