import { createHash } from 'node:crypto';
import fs from 'node:fs';

import JSZip from 'jszip';

import { createExportBytes, RECOVERY_CODE, restoreBytes } from '../../../test/backup/archiveFiles';
import { DISTINCTIVE_TEXT, fillJournal, writePhoto } from '../../../test/backup/fillJournal';
import { findFilesContaining, listFiles, readJournalState } from '../../../test/backup/journalState';
import { buildEntry, storeEntries } from '../../../test/builders';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { InsufficientSpaceError } from '../../utils/backup/ArchiveError';
import { AbortError } from '../../utils/task/task';
import { getJournalPath } from '../files/paths';
import { createBackup } from './createArchives';
import { listPhotoFiles } from './photoFiles';
import { confirmRecoveryCode, loadUnconfirmedCode } from './recoveryCodeStore';

let context: TestContext;

beforeEach(async () => {
  context = createTestContext();
  await fillJournal(context, 10);
});

async function readZip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const files = Object.values((await JSZip.loadAsync(bytes)).files);
  return Object.fromEntries(await Promise.all(files.map(async file => [file.name, await file.async('nodebuffer')])));
}

test('createFullExport packs the database, CSV files and referenced photos, each with its hash in the manifest', async () => {
  const { photoHashes } = await readJournalState(context);
  const unreferencedPhoto = await writePhoto(context);
  const { 'manifest.json': manifestBytes, ...files } = await readZip(await createExportBytes(context));
  const manifest = JSON.parse(manifestBytes.toString());

  const hashes = Object.entries(files).map(([path, bytes]) => [path, createHash('sha256').update(bytes).digest('hex')]);
  expect(manifest.files).toEqual(Object.fromEntries(hashes));
  expect(manifest).toMatchObject({
    format: 'firn-archive',
    formatVersion: 1,
    createdAt: '2027-01-07T14:32:00.000Z',
    counts: { symptom_entry: 11, photo: 2 },
    files: photoHashes,
  });
  expect(Object.keys(manifest.settings).sort()).toEqual([
    'analyticsOptOut',
    'doseUnit',
    'isAppLockEnabled',
    'reminders',
  ]);
  expect(files['journal.sqlite'].includes(DISTINCTIVE_TEXT)).toBe(true);
  expect(files['csv/symptom_entries.csv'].includes(DISTINCTIVE_TEXT)).toBe(true);
  expect(files[unreferencedPhoto.relativePath]).toBeUndefined();
});

test('createFullExport omits an entry stored after the snapshot from every file', async () => {
  const lateEntry = buildEntry('2027-01-07', { photos: [await writePhoto(context)] });
  let pendingWrite: Promise<void> | undefined;
  const onProgress = () => void (pendingWrite ??= storeEntries(context, [lateEntry]));
  const files = await readZip(await createExportBytes(context, { onProgress }));

  expect((await readJournalState(context)).tables.symptom_entry).toHaveLength(12);
  expect(JSON.parse(files['manifest.json'].toString()).counts).toMatchObject({ symptom_entry: 11, photo: 2 });
  expect(files[lateEntry.photos[0].relativePath]).toBeUndefined();
  expect(Object.keys(files).filter(path => files[path].includes(lateEntry.id))).toEqual([]);
});

test('loadUnconfirmedCode generates one code, and stores it only in the journal directory', async () => {
  const code = await loadUnconfirmedCode(context.fileStore);
  expect(await loadUnconfirmedCode(context.fileStore)).toBe(code);
  await confirmRecoveryCode(context.fileStore, code);

  const files = await readZip(await createExportBytes(context));
  expect(Object.keys(files).filter(path => files[path].includes(code))).toEqual([]);
  expect([...context.keyValueStore.items.values()].join()).not.toContain(code);
  expect(findFilesContaining(context.rootDirectory, code)).toEqual(['documents/journal/recovery-code.txt']);
});

test('createBackup encrypts every entry, leaves no other file, and reports increasing progress', async () => {
  const fractions: number[] = [];
  const backup = await createBackup(context, RECOVERY_CODE, { onProgress: fraction => fractions.push(fraction) });

  expect(backup).toMatchObject({ name: 'firn-backup-2027-01-07.zip', missingPhotoCount: 0 });
  expect((await context.archiver.listEntries(backup.path)).filter(entry => !entry.isEncrypted)).toEqual([]);
  expect(listFiles(context.fileStore.cacheDirectory)).toEqual([expect.stringContaining(backup.name)]);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test('createBackup with a missing photo file reports it, and the rest restores', async () => {
  const [missingPath, keptPath] = (await listPhotoFiles(context.fileStore)).keys();
  fs.rmSync(getJournalPath(context.fileStore, missingPath));
  const backup = await createBackup(context, RECOVERY_CODE, {});
  expect(backup.missingPhotoCount).toBe(1);

  const target = createTestContext();
  await restoreBytes(target, fs.readFileSync(backup.path));
  expect([...(await listPhotoFiles(target.fileStore)).keys()]).toEqual([keptPath]);
});

describe('createBackup', () => {
  const expectEmptyCache = () => expect(listFiles(context.fileStore.cacheDirectory)).toEqual([]);

  test.each([0, 0.1, 0.25, 0.5, 0.7, 0.9, 0.99])('cancelled at progress %d leaves no file', async threshold => {
    const controller = new AbortController();
    const onProgress = fraction => fraction >= threshold && controller.abort();
    const task = { signal: controller.signal, onProgress };
    await expect(createBackup(context, RECOVERY_CODE, task)).rejects.toThrow(AbortError);
    expectEmptyCache();
  });

  test('with a silently truncated photo copy rejects and leaves no file', async () => {
    jest
      .spyOn(context.fileStore, 'copyFile')
      .mockImplementationOnce(async (_source, path) => fs.writeFileSync(path, 'Q'));
    await expect(createBackup(context, RECOVERY_CODE, {})).rejects.toMatchObject({ code: 'damaged' });
    expectEmptyCache();
  });

  test('with too little free space rejects and leaves no file', async () => {
    jest.spyOn(context.fileStore, 'getFreeBytes').mockResolvedValue(1000);
    await expect(createBackup(context, RECOVERY_CODE, {})).rejects.toThrow(InsufficientSpaceError);
    expectEmptyCache();
  });
});
