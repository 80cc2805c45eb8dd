import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../../src/api/files/paths';
import type { FileStore } from '../../src/api/platform/FileStore';
import type { SymptomEntry } from '../../src/utils/logging/entry/types';
import type { TemporaryImage } from '../../src/utils/logging/photo/types';
import type { Timeline } from './timeline';

/** Returns a JPEG in the cache directory. The sample takes ownership of the file. */
export type CreateSampleImage = (index: number) => Promise<TemporaryImage>;

/** Writes one photo for each of the latest `photoCount` skin entries, and adds it to that entry. */
export async function attachSamplePhotos(
  fileStore: FileStore,
  timeline: Timeline,
  entries: readonly SymptomEntry[],
  { photoCount, createImage }: { photoCount: number; createImage: CreateSampleImage },
): Promise<void> {
  await fileStore.createDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));
  const skinEntries = entries.filter(entry => entry.organIds.includes('skin')).reverse();
  for (const [index, entry] of skinEntries.slice(0, photoCount).entries()) {
    const { path, width, height } = await createImage(index);
    const id = timeline.createId(entry.time.localDate);
    const relativePath = `${PHOTO_DIRECTORY_NAME}/${id}.jpg`;
    const targetPath = getJournalPath(fileStore, relativePath);
    // An interrupted load with the same seed leaves a file of the same name.
    await fileStore.removePath(targetPath);
    await fileStore.moveFile(path, targetPath);
    entry.photos.push({ id, relativePath, width, height, takenAt: entry.time.instant });
  }
}
