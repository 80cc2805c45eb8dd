import { createHash } from 'node:crypto';
import fs from 'node:fs';

import JSZip from 'jszip';

import {
  createBackupBytes,
  createExportBytes,
  createPickedDocument,
  editArchive,
  executeUnchecked,
  restoreBytes,
} from '../../../../test/backup/archiveFiles';
import { fillJournal, writePhoto } from '../../../../test/backup/fillJournal';
import { listFiles, readJournalState } from '../../../../test/backup/journalState';
import { buildEntry, storeEntries } from '../../../../test/builders';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { describeRestoreFailure } from '../../../utils/backup/failureMessages';
import { openRestoreSession } from './openRestoreSession';

const DAMAGED = 'damaged or changed since Firn made it';
const FOREIGN = 'not a Firn backup';
const NEWER = 'made by a newer version of Firn';
const TOO_LARGE = 'Firn restores up to 20 GB and 100,000 files.';
const UNEXPECTED = 'files that do not belong in a Firn backup';
const UNREADABLE = 'incomplete, or is not a zip file';

let backupBytes: Buffer;
let exportBytes: Buffer;
let context: TestContext;

beforeAll(async () => {
  const source = createTestContext();
  await fillJournal(source);
  backupBytes = await createBackupBytes(source);
  exportBytes = await createExportBytes(source);
});

beforeEach(async () => {
  context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-01', { photos: [await writePhoto(context)] })]);
});

/** Asserts that restoring `bytes` fails with `expectedMessage`, changes no store and leaves no file. */
async function expectRefusal(bytes: Uint8Array, expectedMessage: string, options = {}) {
  const readStores = async () => [
    await readJournalState(context),
    listFiles(context.rootDirectory),
    [...context.keyValueStore.items],
  ];
  const storesBefore = await readStores();
  const message = await restoreBytes(context, bytes, options).then(() => 'Restored', describeRestoreFailure);
  expect(message).toContain(expectedMessage);
  expect(await readStores()).toEqual(storesBefore);
}

const editExport = (edit: Parameters<typeof editArchive>[1]) => editArchive(exportBytes, edit);

/** Alters the export's database file and updates its hash, as anyone can in an unencrypted archive. */
function editDatabase(editFile: (path: string) => void): Promise<Buffer> {
  return editExport(async (zip, manifest) => {
    const path = `${context.rootDirectory}/edited.sqlite`;
    fs.writeFileSync(path, await zip.file('journal.sqlite').async('nodebuffer'));
    editFile(path);
    const bytes = fs.readFileSync(path);
    zip.file('journal.sqlite', bytes);
    manifest.files['journal.sqlite'] = createHash('sha256').update(bytes).digest('hex');
  });
}

test('openRestoreSession accepts a rezipped export with directory entries', async () => {
  expect(await restoreBytes(context, await editExport(zip => zip.folder('photos')))).toMatchObject({ photoCount: 2 });
  expect(await restoreBytes(context, await editDatabase(() => undefined))).toMatchObject({ addedCount: 0 });
});

test('openRestoreSession rejects a wrong recovery code', () =>
  expectRefusal(backupBytes, 'This code does not open the backup', { recoveryCode: 'ZZZZ-ZZZZ-ZZZZ-ZZZZ-ZZZZ' }));

test.each([
  ['an empty file', () => Buffer.alloc(0), UNREADABLE],
  ['a text file', () => Buffer.from('date,symptom\n'), UNREADABLE],
  ['a truncated backup', () => backupBytes.subarray(0, backupBytes.length >> 1), UNREADABLE],
  [
    'a backup with one altered byte',
    () => {
      const alteredOffset = backupBytes.indexOf('journal.sqlite') + 500;
      return backupBytes.map((byte, offset) => (offset === alteredOffset ? ~byte : byte));
    },
    DAMAGED,
  ],
  ['an altered photo', () => editExport(zip => zip.file(zip.file(/\.jpg$/)[0].name, 'other')), DAMAGED],
  ['a removed photo', () => editExport(zip => zip.remove(zip.file(/\.jpg$/)[0].name)), DAMAGED],
  ['a malformed manifest', () => editExport((_zip, manifest) => (manifest.createdAt = 'soon')), DAMAGED],
  ["another app's zip", () => new JSZip().file('data.json', '{}').generateAsync({ type: 'nodebuffer' }), FOREIGN],
  ["another app's manifest", () => editExport((_zip, manifest) => (manifest.format = 'other')), FOREIGN],
  ['a newer archive format', () => editExport((_zip, manifest) => (manifest.formatVersion = 99)), NEWER],
  ['a newer schema', () => editDatabase(path => executeUnchecked(path, 'PRAGMA user_version = 99')), NEWER],
  ['a database that is not SQLite', () => editDatabase(path => fs.writeFileSync(path, 'text')), DAMAGED],
  ['an empty database', () => editDatabase(path => fs.truncateSync(path)), DAMAGED],
  [
    'a corrupt page',
    () => editDatabase(path => fs.writeFileSync(path, fs.readFileSync(path).fill(7, 8192, 12_288))),
    DAMAGED,
  ],
])('openRestoreSession rejects %s', async (_name, createBytes, expectedMessage) =>
  expectRefusal(await createBytes(), expectedMessage),
);

test.each([
  '../escape.txt',
  '/absolute.txt',
  'photos/../../escape.jpg',
  'photos\\a.jpg',
  'notes.txt',
  'photos/unlisted.jpg',
])('openRestoreSession rejects an entry named %s', async path =>
  expectRefusal(await editExport(zip => zip.file(path, 'text', { createFolders: false })), UNEXPECTED),
);

test.each([
  ['a trigger', 'CREATE TRIGGER erase AFTER INSERT ON visit BEGIN DELETE FROM symptom_entry; END'],
  ['a view in place of a table', 'ALTER TABLE visit RENAME TO other; CREATE VIEW visit AS SELECT * FROM other'],
  [
    'a virtual table',
    `PRAGMA writable_schema = ON;
     INSERT INTO sqlite_schema VALUES ('table', 'search', 'search', 0, 'CREATE VIRTUAL TABLE search USING fts5(notes)')`,
  ],
  ['a table named after a pragma function', 'CREATE TABLE pragma_foreign_key_check (id)'],
  ['a missing table', 'DROP TABLE visit'],
  ['an extra column', 'ALTER TABLE visit ADD COLUMN clinic TEXT'],
  ['a severity of 11', 'UPDATE symptom_entry SET severity = 11; UPDATE entry_organ SET severity = 11'],
  ['a dangling reference', `UPDATE symptom_entry SET symptom_id = 'missing'`],
  ['a photo outside its directory', `UPDATE photo SET relative_path = 'photos/../../' || id`],
  ['an instant that no date can hold', 'UPDATE steroid_dose SET occurred_at = 9000000000000000'],
  ['a malformed schedule', `UPDATE medication_period SET schedule = '{"kind":"daily"}'`],
])('openRestoreSession rejects a database with %s', async (_name, sql) =>
  expectRefusal(await editDatabase(path => executeUnchecked(path, sql)), DAMAGED),
);

describe('openRestoreSession before extraction', () => {
  const buildEntries = (count, overrides) =>
    Array.from({ length: count }, (_, index) => ({
      path: `photos/${index}.jpg`,
      isDirectory: false,
      isEncrypted: true,
      uncompressedBytes: 1,
      ...overrides,
    }));

  test.each([
    ['over 100,000 files', 100_000, {}, TOO_LARGE],
    ['over 20 GB', 1, { uncompressedBytes: 20e9 }, TOO_LARGE],
    ['a duplicate name', 1, { path: 'journal.sqlite' }, UNEXPECTED],
    ['an unencrypted entry', 1, { isEncrypted: false }, DAMAGED],
    ['more than the free space', 1, { uncompressedBytes: 1e9 }, 'Free up about 1.1 GB'],
  ])('rejects a backup that lists %s', async (_name, count, overrides, expectedMessage) => {
    const { listEntries } = context.archiver;
    context.archiver.listEntries = async path => (await listEntries(path)).concat(buildEntries(count, overrides));
    context.fileStore.getFreeBytes = async () => 1e9;
    const extractArchive = jest.spyOn(context.archiver, 'extractArchive');
    await expectRefusal(backupBytes, expectedMessage);
    expect(extractArchive).not.toHaveBeenCalled();
  });

  test.each([
    [21e9, TOO_LARGE],
    [2e9, 'not enough free space'],
  ])('rejects a file of %d bytes without copying it', async (sizeBytes, expectedMessage) => {
    context.fileStore.getFreeBytes = async () => 1e9;
    const pickedDocument = { ...createPickedDocument(backupBytes), sizeBytes, copyToPath: jest.fn() };
    expect(await openRestoreSession(context, pickedDocument, {}).catch(describeRestoreFailure)).toContain(
      expectedMessage,
    );
    expect(pickedDocument.copyToPath).not.toHaveBeenCalled();
  });
});

test('openRestoreSession with a full disk during validation offers a retry instead of reporting damage', async () => {
  jest.spyOn(context.sqlDatabase, 'openSnapshot').mockRejectedValue(new Error('database or disk is full'));
  await expectRefusal(backupBytes, 'Could not restore from this file');
});
