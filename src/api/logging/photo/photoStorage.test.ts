import { buildEntry, buildTime, storeEntries } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { listPhotoFiles, writePhotoFiles, writeTemporaryImages } from '../../../../test/photoFiles';
import { createEmptyDraft } from '../../../utils/logging/entry/entryDraft';
import { deleteEntry } from '../entry/deleteEntry';
import { upsertDraft } from '../entry/draftRepository';
import { saveEntry } from '../entry/saveEntry';
import { listPhotoOrgans, loadPhotoPage } from './photoRepository';
import { removeOrphanedPhotos } from './removeOrphanedPhotos';
import { storePhotos } from './storePhotos';

const listPaths = photos => photos.map(photo => photo.relativePath);

function storeDraft({ database }, values) {
  return upsertDraft(database, { ...createEmptyDraft(buildTime('2027-01-07')), ...values }, 1);
}

test('removeOrphanedPhotos keeps the files of entries, of drafts and of this launch', async () => {
  const context = createTestContext();
  const [entryPhoto, draftPhoto] = await writePhotoFiles(context, 3);
  await storeEntries(context, [buildEntry('2027-01-06', { photos: [entryPhoto] })]);
  await storeDraft(context, { photos: [draftPhoto] });

  let concurrentPhotos;
  const listDirectory = async path => {
    concurrentPhotos = await writePhotoFiles(context, 1);
    return context.fileStore.listDirectory(path);
  };
  await removeOrphanedPhotos({ ...context, fileStore: { ...context.fileStore, listDirectory } });
  expect(await listPhotoFiles(context)).toEqual(listPaths([entryPhoto, draftPhoto, ...concurrentPhotos]));
});

test('removeOrphanedPhotos removes nothing if the references cannot be read', async () => {
  const context = createTestContext();
  const photos = await writePhotoFiles(context, 1);
  jest.spyOn(context.database, 'queryRows').mockRejectedValue(new Error('SQLITE_IOERR'));
  await expect(removeOrphanedPhotos(context)).rejects.toThrow('SQLITE_IOERR');
  expect(await listPhotoFiles(context)).toEqual(listPaths(photos));
});

test('saveEntry and deleteEntry remove no file if they fail, and a deletion also removes those of the draft', async () => {
  const context = createTestContext();
  const photos = await writePhotoFiles(context, 2);
  const entry = buildEntry('2027-01-06', { photos: [photos[0]] });
  await storeEntries(context, [entry]);
  await storeDraft(context, { id: entry.id, photos: [photos[1]] });

  for (const writeEntry of [() => saveEntry(context, { ...entry, photos: [] }), () => deleteEntry(context, entry.id)]) {
    context.sqlDatabase.shouldFailNextWrite.set(true);
    await expect(writeEntry()).rejects.toThrow('SQLITE_FULL');
    expect(await listPhotoFiles(context)).toEqual(listPaths(photos));
  }
  await deleteEntry(context, entry.id);
  expect(await listPhotoFiles(context)).toEqual([]);
});

test('storePhotos after a failed move leaves no file in the journal or the cache', async () => {
  const context = createTestContext();
  const [first, last] = await writeTemporaryImages(context, 2);
  await expect(storePhotos(context, [first, { ...first, path: `${first.path}.missing` }, last])).rejects.toThrow(
    'ENOENT',
  );
  expect(await listPhotoFiles(context)).toEqual([]);
  expect(await context.fileStore.listDirectory(context.fileStore.cacheDirectory)).toEqual([]);
});

test('loadPhotoPage returns each photo once, newest entry first, and filters by organ', async () => {
  const context = createTestContext();
  const organLists = [['skin', 'eyes'], [], ...Array(8).fill(['skin'])];
  const entries = await Promise.all(
    organLists.map(async (organIds, index) =>
      buildEntry(`2026-12-${30 - index}`, { organIds, photos: await writePhotoFiles(context, 5) }),
    ),
  );
  await storeEntries(context, [...entries, buildEntry('2027-01-01', { organIds: ['heart'] })]);
  const listPhotos = page => page.items.map(item => item.photo);

  const pages = [await loadPhotoPage(context.database, null, 0), await loadPhotoPage(context.database, null, 1)];
  expect(pages.map(page => page.hasNextPage)).toEqual([true, false]);
  expect(pages.flatMap(listPhotos)).toEqual(entries.flatMap(entry => entry.photos));
  expect(await listPhotoOrgans(context.database)).toEqual(['skin', 'eyes', 'none']);
  expect(listPhotos(await loadPhotoPage(context.database, 'eyes', 0))).toEqual(entries[0].photos);
  expect(listPhotos(await loadPhotoPage(context.database, 'none', 0))).toEqual(entries[1].photos);
});
