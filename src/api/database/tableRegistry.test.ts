import { createTestContext } from '../../../test/createTestContext';
import { listColumnNames, listReferences, listTableNames } from './schemaInfo';
import { JOURNAL_TABLES, RECORD_TABLES } from './tableRegistry';

test('JOURNAL_TABLES lists every table of the schema, after the tables that it references', async () => {
  const { database } = createTestContext();
  expect([...JOURNAL_TABLES].sort()).toEqual(await listTableNames(database));
  for (const [index, table] of JOURNAL_TABLES.entries()) {
    const referencedTables = [...(await listReferences(database, table)).values()];
    expect(JOURNAL_TABLES.slice(0, index)).toEqual(expect.arrayContaining(referencedTables));
  }
});

test.each(RECORD_TABLES)('table $name has updated_at and no unique index without id', async ({ name }) => {
  const { database } = createTestContext();
  const columns = await listColumnNames(database, name);
  expect(columns).toEqual(expect.arrayContaining(['id', 'updated_at']));
  const uniqueIndexesWithoutId = await database.queryRows(
    `SELECT name FROM pragma_index_list(?) AS list
     WHERE [unique] AND 'id' NOT IN (SELECT name FROM pragma_index_info(list.name))`,
    [name],
  );
  expect(uniqueIndexesWithoutId).toEqual([]);
});
