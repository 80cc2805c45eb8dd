import { createExportBytes, restoreBytes } from '../../../test/backup/archiveFiles';
import { buildEntry, storeEntries } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { selectEntries } from '../logging/entry/entryRepository';
import { BUILT_IN_ITEMS_BY_TABLE } from './syncBuiltInNames';
import { CATALOG_TABLES } from './tableRegistry';

async function createContextWithOutdatedName() {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2026-10-01', { symptomId: 'cough' })]);
  await context.database.execute(
    `UPDATE symptom SET name = 'Tussis', name_key = 'tussis', updated_at = 1 WHERE id = 'cough'`,
  );
  return context;
}

test.each(CATALOG_TABLES)('MIGRATIONS insert into %s exactly the built-in ids', async table => {
  const rows = await createTestContext().database.queryRows(`SELECT id FROM ${table} ORDER BY id`);
  expect(rows.map(row => row.id)).toEqual(Object.keys(BUILT_IN_ITEMS_BY_TABLE[table]).sort());
});

test('syncBuiltInNames on opening replaces another stored name of a built-in id', async () => {
  const { database } = await createContextWithOutdatedName();
  await database.close();
  expect(await selectEntries(database, '')).toMatchObject([{ symptomName: 'Cough' }]);
});

test('syncBuiltInNames after a restore replaces the backup’s name of a built-in id', async () => {
  const target = createTestContext();
  await restoreBytes(target, await createExportBytes(await createContextWithOutdatedName()));
  expect(await selectEntries(target.database, '')).toMatchObject([{ symptomName: 'Cough' }]);
});
