import { createTestContext } from '../../../test/createTestContext';
import { listColumnNames, listReferences, listTableNames } from './schemaInfo';
import { JOURNAL_TABLES, RECORD_TABLES } from './tableRegistry';

test('the registry lists every table of the schema, after the tables that it references', async () => {
  const { database } = createTestContext();
  expect([...JOURNAL_TABLES].sort()).toEqual(await listTableNames(database));
  for (const [index, table] of JOURNAL_TABLES.entries()) {
    const referencedTables = [...(await listReferences(database, table)).values()];
    expect(JOURNAL_TABLES.slice(0, index)).toEqual(expect.arrayContaining(referencedTables));
  }
});

test.each(RECORD_TABLES)('records of $name from two phones can conflict only by id', async ({ name }) => {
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
