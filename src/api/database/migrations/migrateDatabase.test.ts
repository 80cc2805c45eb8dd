import fs from 'node:fs';

import { executeUnchecked } from '../../../../test/backup/archiveFiles';
import { fillJournal } from '../../../../test/backup/fillJournal';
import { readJournalState } from '../../../../test/backup/journalState';
import { createTestContext } from '../../../../test/createTestContext';
import { openJournal } from '../../app/openJournal';
import { DATABASE_FILE_NAME, getJournalPath } from '../../files/paths';
import { getSchemaVersion } from '../schemaInfo';
import { migrateDatabase, NewerSchemaError } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

async function createFilledContext() {
  const context = createTestContext();
  await fillJournal(context, 10);
  const applyStep = step => context.database.runExclusive(executor => migrateDatabase(executor, [...MIGRATIONS, step]));
  return { context, applyStep, stateBefore: await readJournalState(context) };
}

test('migrateDatabase with a rebuilt entry table keeps its organ, trigger and photo rows', async () => {
  const { context, applyStep, stateBefore } = await createFilledContext();
  const [table, ...indexes] = await context.database.queryRows<{ sql: string }>(
    `SELECT sql FROM sqlite_schema WHERE tbl_name = 'symptom_entry' AND sql IS NOT NULL ORDER BY type DESC`,
  );
  await applyStep([
    table.sql.replace('symptom_entry', 'rebuilt_entry'),
    'INSERT INTO rebuilt_entry SELECT * FROM symptom_entry',
    'DROP TABLE symptom_entry',
    'ALTER TABLE rebuilt_entry RENAME TO symptom_entry',
    ...indexes.map(index => index.sql),
  ]);
  expect(await getSchemaVersion(context.database)).toBe(MIGRATIONS.length + 1);
  expect(await readJournalState(context)).toEqual(stateBefore);
});

test.each([
  ['fails', 'SELECT missing_column FROM visit', 'no such column'],
  ['loses rows', 'DELETE FROM photo', 'reduced table photo from 2 to 0 rows'],
  ['breaks a reference', `UPDATE symptom_entry SET symptom_id = 'missing'`, 'foreign key of table symptom_entry'],
])(
  'migrateDatabase with a migration that %s half-way leaves the journal unchanged',
  async (_name, statement, message) => {
    const { context, applyStep, stateBefore } = await createFilledContext();
    const step = ['ALTER TABLE visit ADD COLUMN clinic TEXT', `UPDATE symptom_entry SET notes = ''`, statement];
    await expect(applyStep(step)).rejects.toThrow(message);
    expect(await getSchemaVersion(context.database)).toBe(MIGRATIONS.length);
    expect(await readJournalState(context)).toEqual(stateBefore);
  },
);

test.each([
  ['from a newer version', path => executeUnchecked(path, 'PRAGMA user_version = 999'), NewerSchemaError],
  ['with a corrupt header', path => fs.writeFileSync(path, 'corrupt', { flag: 'r+' }), 'not a database'],
])('migrateDatabase rejects a database %s and changes no byte of it', async (_name, alterFile, expectedError) => {
  const { context } = await createFilledContext();
  await context.database.close();
  const path = getJournalPath(context.fileStore, DATABASE_FILE_NAME);
  alterFile(path);
  const hashBefore = await context.fileStore.hashFile(path);
  await expect(openJournal(context)).rejects.toThrow(expectedError);
  expect(await context.fileStore.hashFile(path)).toBe(hashBefore);
});
