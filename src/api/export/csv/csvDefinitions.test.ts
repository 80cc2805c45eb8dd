import fs from 'node:fs';

import { createTestContext } from '../../../../test/createTestContext';
import { CSV_DEFINITIONS } from './csvDefinitions';

/** Bookkeeping, an unsaved form and preferences: none is a record of the journal. */
const UNEXPORTED_TABLES = [
  'catalog_alias',
  'entry_draft',
  'form_draft',
  'import_mapping',
  'import_match',
  'imported_record',
  'journal_property',
  'rejected_watch_message',
  'tombstone',
  'watch_receipt',
];

/** These only keep the question about a plan's step from being repeated. */
const PLAN_QUESTION_COLUMNS = ['acknowledged_step_key', 'acknowledged_plan_version'];

/** `name_key` derives from the name, `sort_index` is the row order, and a lookup's `updated_at` only serves restore. */
const OPTIONAL_COLUMNS = [...PLAN_QUESTION_COLUMNS, 'name_key', 'sort_index', 'updated_at'];

test('CSV_DEFINITIONS has a file for every table that holds records', async () => {
  const { database } = createTestContext();
  const tables = await database.queryRows(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
  );
  const exportedTables = CSV_DEFINITIONS.flatMap(({ table, joinTables = [] }) => [table, ...joinTables]);
  expect([...exportedTables, ...UNEXPORTED_TABLES].sort()).toEqual(tables.map(({ name }) => name).sort());
});

test('CSV_DEFINITIONS reads every column of each exported table', async () => {
  const { database } = createTestContext();
  for (const { table, columns } of CSV_DEFINITIONS) {
    const usedNames = Object.values(columns).flatMap(column => (column.expression ?? column).match(/\w+/g));
    const tableColumns = await database.queryRows('SELECT name FROM pragma_table_info(?)', [table]);
    const missingColumns = tableColumns.filter(({ name }) => ![...usedNames, ...OPTIONAL_COLUMNS].includes(name));
    expect({ table, missingColumns }).toEqual({ table, missingColumns: [] });
  }
});

test('docs/export-columns.md gives each file’s header row and describes exactly its columns', () => {
  const sections = fs.readFileSync(`${__dirname}/../../../../docs/export-columns.md`, 'utf8').split(/^## /m);
  const listDescribedColumns = section =>
    [...section.matchAll(/^\| (`[^|]+)/gm)].flatMap(([, cell]) => cell.match(/\w+/g));
  const sharedColumns = listDescribedColumns(sections.find(section => section.startsWith('Shared columns')));

  const documentedFiles = sections
    .filter(section => /^\w+\.csv/.test(section))
    .map(section => ({
      fileName: /^\S+/.exec(section)[0],
      headerRow: /```\s+(\S+)/.exec(section)[1],
      ownColumns: listDescribedColumns(section),
    }));
  expect(documentedFiles).toEqual(
    CSV_DEFINITIONS.map(({ fileName, columns }) => ({
      fileName,
      headerRow: Object.keys(columns).join(','),
      ownColumns: Object.keys(columns).filter(header => !sharedColumns.includes(header)),
    })),
  );
});
