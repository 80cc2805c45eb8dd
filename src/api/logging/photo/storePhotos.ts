import type { Photo, TemporaryImage } from '../../../utils/logging/photo/types';
import { createId } from '../../../utils/record/createId';
import { discardPaths } from '../../files/discardPaths';
import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';

/** Moves all of `images` into the journal. If one move fails, it removes every file and rejects. */
export async function storePhotos(context: JournalContext, images: readonly TemporaryImage[]): Promise<Photo[]> {
  const { clock, fileStore } = context;
  const photos: Photo[] = [];
  try {
    await fileStore.createDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));
    for (const { path, width, height } of images) {
      const id = createId();
      const relativePath = `${PHOTO_DIRECTORY_NAME}/${id}.jpg`;
      photos.push({ id, relativePath, width, height, takenAt: clock.getNow() });
      await fileStore.moveFile(path, getJournalPath(fileStore, relativePath));
    }
    return photos;
  } catch (error) {
    const targetPaths = photos.map(photo => getJournalPath(fileStore, photo.relativePath));
    await discardPaths(context, [...images.map(image => image.path), ...targetPaths]);
    throw error;
  }
}
