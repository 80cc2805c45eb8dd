import { createId } from '../../../utils/record/createId';
import { assertIntegrity } from '../../database/corruption';
import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { filterRemovablePaths, removeUnreferencedPhotos } from './removeUnreferencedPhotos';

/** Removes the photo files that earlier launches left without an entry or a draft. Call it before any user input. */
export async function removeOrphanedPhotos(context: JournalContext): Promise<void> {
  const { fileStore } = context;
  // A photo that is added during the listing may have no draft yet. Ids increase within a process, so its file name
  // lies between these two.
  const startId = createId();
  const files = await fileStore.listDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));
  const endId = createId();
  const paths = await filterRemovablePaths(
    context,
    files.filter(({ name }) => name < startId || name > endId).map(({ name }) => `${PHOTO_DIRECTORY_NAME}/${name}`),
  );
  if (paths.length === 0) return;
  // A damaged index can hide a photo's row without an error.
  await context.database.runExclusive(assertIntegrity);
  await removeUnreferencedPhotos(context, paths);
}
