import fs from 'node:fs';

import { backupExcludedPaths } from '../../../test/native/modules/blobUtil';
import { nitroSqliteModule } from '../../../test/native/modules/nitroSqlite';
import { isIos, listSandboxFiles, sandbox, writeSandboxFile } from '../../../test/native/sandbox';
import { getTemporaryRoot } from '../files/paths';
import type { SqlConnection } from '../platform/SqlDatabase';
import { fileStore } from './fileStore';
import { sqlDatabase } from './sqlDatabase';

const journalDirectory = `${sandbox.documentDirectory}/journal`;
const EXPECTED_ROWS = [{ text: 'Löfgren', value: null }];

let connection: SqlConnection;

async function readNotes(schemaName = 'main') {
  return (await connection.execute(`SELECT * FROM ${schemaName}.note`, [])).rows;
}

beforeEach(async () => {
  backupExcludedPaths.clear();
  connection = await sqlDatabase.openJournal();
  await connection.execute('CREATE TABLE note (text TEXT, value INTEGER) STRICT', []);
  await connection.execute('INSERT INTO note VALUES (?, ?)', ['Löfgren', null]);
});

afterEach(() => connection.close());

test('returns rows and the changed row count', async () => {
  expect(await readNotes()).toEqual(EXPECTED_ROWS);
  expect(await connection.execute('DELETE FROM note', [])).toMatchObject({ changedRowCount: 1 });
});

test('stores the database in the journal directory, which every open excludes from iCloud backup', () => {
  expect(listSandboxFiles()).toEqual([`${journalDirectory}/journal.sqlite`]);
  expect([...backupExcludedPaths]).toEqual(isIos ? [journalDirectory] : []);
});

test('close waits for a pending statement', async () => {
  const [rows] = await Promise.all([readNotes(), connection.close()]);
  expect(rows).toEqual(EXPECTED_ROWS);
});

test('a second open invalidates the first connection', async () => {
  const firstConnection = connection;
  connection = await sqlDatabase.openJournal();

  await expect(firstConnection.execute('DELETE FROM note', [])).rejects.toThrow('closed');
  await firstConnection.close();
  expect(await readNotes()).toEqual(EXPECTED_ROWS);
});

test('replaces a native connection that outlived a JavaScript reload', async () => {
  await connection.close();
  nitroSqliteModule.open('journal.sqlite', 'journal');

  connection = await sqlDatabase.openJournal();
  expect(await readNotes()).toEqual(EXPECTED_ROWS);
});

test('a snapshot is an attachable working copy under the temporary root', async () => {
  const exportPath = `${sandbox.cacheDirectory}/journal.sqlite`;
  await connection.exportSnapshot(exportPath);
  const exportHash = await fileStore.hashFile(exportPath);
  const initialFiles = listSandboxFiles();

  const snapshot = await sqlDatabase.openSnapshot(exportPath);
  await snapshot.connection.execute('UPDATE note SET value = ?', [7]);
  await snapshot.connection.close();
  await connection.execute('ATTACH ? AS snapshot', [snapshot.attachName]);
  expect(await readNotes('snapshot')).toMatchObject([{ value: 7 }]);
  await connection.execute('DETACH snapshot', []);
  await snapshot.dispose();

  expect(snapshot.attachName).toContain(getTemporaryRoot(fileStore));
  expect(await fileStore.hashFile(exportPath)).toBe(exportHash);
  expect(listSandboxFiles()).toEqual(initialFiles);
});

test('copyJournalFiles includes the write-ahead log and no photo', async () => {
  await connection.close();
  writeSandboxFile(`${journalDirectory}/journal.sqlite-wal`, 'frames');
  writeSandboxFile(`${journalDirectory}/photos/photo.jpg`, 'pixels');

  await sqlDatabase.copyJournalFiles(sandbox.cacheDirectory);
  expect(fs.readdirSync(sandbox.cacheDirectory)).toEqual(['journal.sqlite', 'journal.sqlite-wal']);
});
