import type { Instant } from '../../../utils/date/types';
import type { SqlExecutor } from '../../database/Database';
import { deleteRows } from '../../database/recordRepository';
import type { JournalContext } from '../../JournalContext';
import { deleteDayLogIfEmpty } from '../dayLog/dayLogMembership';
import { listEntryPhotoPaths } from '../photo/photoRepository';
import { removeUnreferencedPhotos } from '../photo/removeUnreferencedPhotos';
import { deleteDraft } from './draftRepository';
import { getEntryById } from './entryRepository';

/** Deletes `entries` and their drafts. Returns the paths of their photos, whose files must outlive the transaction. */
export async function deleteEntries(
  transaction: SqlExecutor,
  entries: readonly { id: string }[],
  now: Instant,
): Promise<string[]> {
  const photoPaths: string[] = [];
  for (const { id } of entries) {
    photoPaths.push(...(await listEntryPhotoPaths(transaction, id)));
    await deleteDraft(transaction, id);
    await deleteRows(transaction, 'symptom_entry', 'id = ?', [id], now);
  }
  return photoPaths;
}

export async function deleteEntry(context: JournalContext, id: string): Promise<void> {
  const now = context.clock.getNow();
  const photoPaths = await context.database.runTransaction(async transaction => {
    const dayLogId = (await getEntryById(transaction, id))?.dayLogId;
    const paths = await deleteEntries(transaction, [{ id }], now);
    if (dayLogId) await deleteDayLogIfEmpty(transaction, dayLogId, now);
    return paths;
  });
  await removeUnreferencedPhotos(context, photoPaths);
}
