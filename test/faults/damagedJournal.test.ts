import fs from 'node:fs';

import { openJournal } from '../../src/api/app/openJournal';
import { updateMarkers } from '../../src/api/backup/journalMarker';
import { finishRepair, repairJournal } from '../../src/api/backup/repair/repairJournal';
import { assertIntegrity, isCorruptionError } from '../../src/api/database/corruption';
import { CATALOG_TABLES, RECORD_TABLES } from '../../src/api/database/tableRegistry';
import { DATABASE_FILE_NAME, getJournalPath } from '../../src/api/files/paths';
import { createJournalContext } from '../../src/api/JournalContext';
import { removeOrphanedPhotos } from '../../src/api/logging/photo/removeOrphanedPhotos';
import { deleteAllData } from '../../src/api/settings/deletion/deleteAllData';
import { listRepairLosses } from '../../src/utils/backup/repairReport';
import { createExportBytes, restoreBytes } from '../backup/archiveFiles';
import { DISTINCTIVE_TEXT, fillJournal, writePhoto } from '../backup/fillJournal';
import { findFilesContaining, listFiles, readJournalState } from '../backup/journalState';
import { buildEntry, storeEntries } from '../builders';
import { createTestContext } from '../createTestContext';
import { FORMATS_DIRECTORY } from '../fixtures/formats/fixturePaths';
import { importContent, listStoredEntries } from '../importOperations';
import { injectFaults } from './injectFaults';

const PAGE_SIZE = 4096;
const CONTENT_TABLES = [
  ...CATALOG_TABLES,
  ...RECORD_TABLES.flatMap(table => [table, ...(table.children ?? [])]).map(({ name }) => name),
];

const getDatabasePath = ({ fileStore }) => getJournalPath(fileStore, DATABASE_FILE_NAME);

async function readContent(context) {
  const { tables, photoHashes } = await readJournalState(context);
  return { photoHashes, ...Object.fromEntries(CONTENT_TABLES.map(table => [table, tables[table]])) };
}

async function zeroPages(context, pageNumbers) {
  await context.database.close();
  const bytes = fs.readFileSync(getDatabasePath(context));
  for (const pageNumber of pageNumbers) bytes.fill(0, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
  fs.writeFileSync(getDatabasePath(context), bytes);
  return bytes;
}

async function zeroRootPage(context, table) {
  const { rootpage } = await context.database.queryRow('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table]);
  await zeroPages(context, [rootpage]);
}

/** Zeroes the table leaf pages that contain any of `texts`. Returns the number of rows on them. */
async function zeroPagesContaining(context, ...texts) {
  await context.database.close();
  const bytes = fs.readFileSync(getDatabasePath(context));
  const pageIndexes = texts.map(text => Math.floor(bytes.indexOf(text) / PAGE_SIZE));
  await zeroPages(
    context,
    pageIndexes.map(index => index + 1),
  );
  return pageIndexes.reduce((sum, index) => sum + bytes.readUInt16BE(index * PAGE_SIZE + 3), 0);
}

async function createNumberedJournal(entryCount) {
  const context = createTestContext();
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildEntry('2027-01-05', { notes: `${DISTINCTIVE_TEXT} <${index}>` }),
  );
  entries[50].photos = [await writePhoto(context)];
  await storeEntries(context, entries);
  await updateMarkers(context);
  return context;
}

test('repairJournal and a restore return every record and photo, whichever page is zeroed', async () => {
  const template = createTestContext();
  await fillJournal(template, 12);
  const archiveBytes = await createExportBytes(template);
  const expectedContent = await readContent(template);
  await template.database.execute('VACUUM');
  await template.database.close();
  const pageCount = fs.statSync(getDatabasePath(template)).size / PAGE_SIZE;
  expect(pageCount).toBeGreaterThan(50);

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const context = createTestContext();
    fs.cpSync(template.rootDirectory, context.rootDirectory, { recursive: true });
    const damagedBytes = await zeroPages(context, [pageNumber]);
    expect([pageNumber, await createExportBytes(context).catch(isCorruptionError)]).toEqual([pageNumber, true]);
    await expect(openJournal(context)).rejects.toThrow('received damaged');

    const report = await repairJournal(context, {});
    await openJournal(context);
    await removeOrphanedPhotos(context);
    const repairedContent = await readContent(context);
    expect(repairedContent.photoHashes).toEqual(expectedContent.photoHashes);
    if (listRepairLosses(report).length === 0) expect(repairedContent).toEqual(expectedContent);
    const { copyDirectory } = await context.repairStore.loadState();
    expect(
      damagedBytes.equals(fs.readFileSync(getJournalPath(context.fileStore, `${copyDirectory}/${DATABASE_FILE_NAME}`))),
    ).toBe(true);

    await restoreBytes(context, archiveBytes, { getAnswer: () => 'backup' });
    expect({ pageNumber, ...(await readContent(context)) }).toEqual({ pageNumber, ...expectedContent });
    expect(await context.repairStore.loadState()).toBeNull();
    await context.database.close();
  }
}, 900_000);

test.each([
  ['medication_period', 'medication'],
  ['photo', 'symptom_entry'],
])(
  'restore after a repair returns the lost %s rows of a %s that was edited since the backup',
  async (table, parentTable) => {
    const context = createTestContext();
    await fillJournal(context, 12);
    const archiveBytes = await createExportBytes(context);
    const { photoHashes, [table]: expectedRows } = await readContent(context);
    await context.database.execute(`UPDATE ${parentTable} SET updated_at = updated_at + 1`);
    await zeroRootPage(context, table);
    await repairJournal(context, {});
    await restoreBytes(context, archiveBytes);
    expect(await readContent(context)).toMatchObject({ photoHashes, [table]: expectedRows });
  },
);

test('restore after a repair returns the lost name of an imported symptom', async () => {
  const context = createTestContext();
  await importContent(context, 'Date,Ear ache\n2027-01-04,2');
  const archiveBytes = await createExportBytes(context);
  await zeroRootPage(context, 'symptom');
  await repairJournal(context, {});
  await restoreBytes(context, archiveBytes);
  expect(await listStoredEntries(context)).toMatchObject([{ symptomName: 'Ear ache' }]);
});

test('repairJournal copies the rows between two damaged pages and counts the lost entries', async () => {
  const context = await createNumberedJournal(1000);
  const lostCount = await zeroPagesContaining(context, '<300>', '<700>');
  const report = await repairJournal(context, {});
  expect(report.copiedRecordCount).toBe(1000 - lostCount);
  expect(listRepairLosses(report)).toEqual([`${lostCount} symptom entries could not be read.`]);
  await context.database.runExclusive(assertIntegrity);
  expect(await context.database.queryRows('PRAGMA foreign_key_check')).toEqual([]);
});

test('repairJournal migrates a damaged journal of schema 1', async () => {
  const context = createTestContext();
  fs.cpSync(`${FORMATS_DIRECTORY}/schema-1-archive-1/${DATABASE_FILE_NAME}`, getDatabasePath(context));
  const lostCount = await zeroPagesContaining(context, '=1+1');
  expect((await repairJournal(context, {})).recordLosses).toEqual([{ kind: 'entry', lostCount }]);
  expect((await readContent(context)).symptom_entry).toHaveLength(91 - lostCount);
});

test.each([
  ['missing', path => fs.rmSync(path)],
  ['empty', path => fs.truncateSync(path)],
])(
  'openJournal reports a %s database beside photos as damage, and no photo is ever removed',
  async (_name, damageFile) => {
    const context = await createNumberedJournal(60);
    await context.database.close();
    damageFile(getDatabasePath(context));
    const listPhotos = () => listFiles(context.rootDirectory).filter(path => path.endsWith('.jpg'));

    await expect(openJournal(context)).rejects.toThrow('photoCount is 1');
    expect(listRepairLosses(await repairJournal(context, {}))).toEqual([
      'Nothing in the journal file could be read.',
      'No entry was found for 1 photo. No photo has been deleted.',
    ]);
    await openJournal(context);
    await removeOrphanedPhotos(context);
    expect(listPhotos()).toEqual([expect.stringContaining('journal/photos/')]);
    await finishRepair(context);
    await removeOrphanedPhotos(context);
    expect(listPhotos()).toEqual([expect.stringContaining('journal/damaged/')]);
  },
);

test('repairJournal copies the same rows when it is repeated after a crash', async () => {
  const template = await createNumberedJournal(100);
  const lostCount = await zeroPagesContaining(template, '<40>');
  // The steps grow, so that every file operation at the start is covered, and a sample of the statements after them.
  for (let operationIndex = 0, hasFailed = true; hasFailed; operationIndex += 1 + Math.floor(operationIndex / 12)) {
    const context = createTestContext();
    fs.cpSync(template.rootDirectory, context.rootDirectory, { recursive: true });
    const injector = injectFaults(context);
    injector.scheduleFault(operationIndex, 'crash');
    const [outcome] = await Promise.allSettled([repairJournal(createJournalContext(injector.services), {})]);
    await injector.closeConnections();
    hasFailed = outcome.status === 'rejected';
    const report = outcome.value ?? (await repairJournal(context, {}));
    expect(report).toMatchObject({ copiedRecordCount: 100 - lostCount, recordLosses: [{ kind: 'entry', lostCount }] });
  }
});

test.each([false, true])(
  'deleteAllData leaves no byte of a damaged journal when isRepaired is %s',
  async isRepaired => {
    const context = await createNumberedJournal(100);
    await zeroPagesContaining(context, '<40>');
    if (isRepaired) await repairJournal(context, {});
    await deleteAllData(context);
    expect(findFilesContaining(context.rootDirectory, DISTINCTIVE_TEXT)).toEqual([]);
    await context.database.close();
    await openJournal(context);
    expect(await readContent(context)).toEqual(await readContent(createTestContext()));
  },
);
