import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../files/paths';
import type { JournalContext } from '../JournalContext';
import { type ArchiveFile, packDirectory } from './archive/packDirectory';
import { listPhotoFiles } from './photoFiles';

/** Zips the database files and photos byte for byte, for a journal that cannot be opened. */
export async function packJournalFiles(context: JournalContext): Promise<ArchiveFile> {
  const { database, fileStore, sqlDatabase } = context;
  const [file] = await packDirectory(context, 'firn-journal-files', {}, async directory => {
    await database.close();
    await sqlDatabase.copyJournalFiles(directory);
    await fileStore.createDirectory(`${directory}/${PHOTO_DIRECTORY_NAME}`);
    for (const path of (await listPhotoFiles(fileStore)).keys()) {
      await fileStore.copyFile(getJournalPath(fileStore, path), `${directory}/${path}`);
    }
  });
  return file;
}
