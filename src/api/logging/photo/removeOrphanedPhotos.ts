import { createId } from '../../../utils/record/createId';
import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { removeUnreferencedPhotos } from './removeUnreferencedPhotos';

/** Removes the photo files that earlier launches left without an entry or a draft. Call it before any user input. */
export async function removeOrphanedPhotos(context: JournalContext): Promise<void> {
  const { fileStore } = context;
  // A photo that is added during the listing may have no draft yet. Ids increase within a process, so its file name
  // lies between these two.
  const startId = createId();
  const files = await fileStore.listDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));
  const endId = createId();
  await removeUnreferencedPhotos(
    context,
    files.filter(({ name }) => name < startId || name > endId).map(({ name }) => `${PHOTO_DIRECTORY_NAME}/${name}`),
  );
}
