import type { SqlOperation } from '../../database/Database';
import type { JournalContext } from '../../JournalContext';
import { saveRepeatOrder } from '../../today/listRepeatSymptoms';
import { listEntryPhotoPaths } from '../photo/photoRepository';
import { removeUnreferencedPhotos } from '../photo/removeUnreferencedPhotos';
import { deleteDraft } from './draftRepository';

/**
 * Deletes the draft of `entryId` and runs `operation` in one transaction. After the commit, it removes the files of
 * the photos that the entry or its draft had and the entry no longer has.
 */
export async function runEntryTransaction(
  context: JournalContext,
  entryId: string,
  operation?: SqlOperation<void>,
): Promise<void> {
  const previousPaths = await context.database.runTransaction(async transaction => {
    const paths = await listEntryPhotoPaths(transaction, entryId);
    await deleteDraft(transaction, entryId);
    if (operation) await saveRepeatOrder(transaction);
    await operation?.(transaction);
    return paths;
  });
  await removeUnreferencedPhotos(context, previousPaths);
}
