import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../src/api/files/paths';
import { storePhotos } from '../src/api/logging/photo/storePhotos';
import type { Photo, TemporaryImage } from '../src/utils/logging/photo/types';
import { createId } from '../src/utils/record/createId';
import type { TestContext } from './createTestContext';

/** Writes `count` files to the cache directory, as the camera and the picker do. Their content is not an image. */
export function writeTemporaryImages({ fileStore }: TestContext, count: number): Promise<TemporaryImage[]> {
  return Promise.all(
    Array.from({ length: count }, async () => {
      const path = `${fileStore.cacheDirectory}/${createId()}.jpg`;
      await fileStore.writeText(path, path);
      return { path, width: 1200, height: 1600 };
    }),
  );
}

/** Writes `count` files to the photo directory, without rows. */
export async function writePhotoFiles(context: TestContext, count: number): Promise<Photo[]> {
  // A photo beside an empty database would count as damage.
  await context.database.open();
  return storePhotos(context, await writeTemporaryImages(context, count));
}

/** Returns the relative paths of the files in the photo directory, oldest first. */
export async function listPhotoFiles({ fileStore }: TestContext): Promise<string[]> {
  const files = await fileStore.listDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));
  return files.map(file => `${PHOTO_DIRECTORY_NAME}/${file.name}`).sort();
}
