import { ArchiveError } from '../../../utils/backup/ArchiveError';
import { forEachWithProgress } from '../../../utils/backup/forEachWithProgress';
import { isAbortError, type TaskOptions } from '../../../utils/task/task';
import { createExecutor, type SqlExecutor } from '../../database/Database';
import { assertSupportedVersion, migrateDatabase, NewerSchemaError } from '../../database/migrations/migrateDatabase';
import { getSchemaVersion, listColumns } from '../../database/schemaInfo';
import { JOURNAL_TABLES } from '../../database/tableRegistry';
import type { JournalContext } from '../../JournalContext';
import type { SqlSnapshot } from '../../platform/SqlDatabase';
import { validateSchedules } from './validateSchedules';

/** The first two harden SQLite against a crafted file. */
const SNAPSHOT_PRAGMAS = [
  'trusted_schema = OFF',
  'cell_size_check = ON',
  'temp_store = MEMORY',
  'journal_mode = MEMORY',
];

/** Outside these bounds, an instant has no four-digit year and cannot be formatted. */
const INSTANT_BOUNDS = `${Date.parse('0001-01-01')} AND ${Date.parse('9999-01-01')}`;

async function assertNoRows(snapshot: SqlExecutor, source: string, message: string): Promise<void> {
  if (await snapshot.queryRow(`SELECT 1 FROM ${source} LIMIT 1`)) throw new Error(message);
}

/** Compares structure, not SQL text, which ALTER TABLE may rewrite differently in another SQLite version. */
async function validateTable(snapshot: SqlExecutor, journal: SqlExecutor, table: string): Promise<void> {
  const columns = await listColumns(journal, table);
  if (JSON.stringify(await listColumns(snapshot, table)) !== JSON.stringify(columns)) {
    throw new Error(`The columns of table ${table} differ from the schema`);
  }
  await assertNoRows(snapshot, `pragma_table_list('${table}') WHERE NOT strict`, `Table ${table} is not STRICT`);
  const result = await snapshot.queryRow<{ integrity_check: string }>(`PRAGMA integrity_check(${table})`);
  if (result?.integrity_check !== 'ok') throw new Error(`Table ${table} failed integrity_check`);
  for (const { name } of columns) {
    const message = `Column ${table}.${name} has an invalid value`;
    if (name.endsWith('_at'))
      await assertNoRows(snapshot, `${table} WHERE ${name} NOT BETWEEN ${INSTANT_BOUNDS}`, message);
    if (name.endsWith('_date')) await assertNoRows(snapshot, `${table} WHERE ${name} IS NOT date(${name})`, message);
  }
}

async function validateAndMigrate(snapshot: SqlExecutor, journal: SqlExecutor, task: TaskOptions): Promise<void> {
  for (const pragma of SNAPSHOT_PRAGMAS) await snapshot.execute(`PRAGMA ${pragma}`);
  const version = await getSchemaVersion(snapshot);
  if (version < 1) throw new Error(`user_version must be at least 1, received ${version}`);
  assertSupportedVersion(version);
  // Views, triggers and virtual tables have no root page. A migration or a SELECT would run their SQL.
  await assertNoRows(
    snapshot,
    `sqlite_schema WHERE type NOT IN ('table', 'index') OR NOT ifnull(rootpage, 0)`,
    'The schema must have only tables and indexes',
  );
  await migrateDatabase(snapshot);
  await forEachWithProgress(JOURNAL_TABLES, task, table => validateTable(snapshot, journal, table));
  await assertNoRows(snapshot, 'pragma_foreign_key_check', 'The database failed foreign_key_check');
  await validateSchedules(snapshot);
}

/**
 * Returns a closed working copy of the untrusted database at `path`, at the current schema version.
 * The journal's own constraints check its values again when they are merged.
 */
export async function prepareSnapshot(
  { database, sqlDatabase }: JournalContext,
  path: string,
  task: TaskOptions,
): Promise<SqlSnapshot> {
  let snapshot: SqlSnapshot | undefined;
  try {
    snapshot = await sqlDatabase.openSnapshot(path);
    await validateAndMigrate(createExecutor(snapshot.connection), database, task).finally(snapshot.connection.close);
    return snapshot;
  } catch (error) {
    await snapshot?.dispose();
    if (isAbortError(error)) throw error;
    throw new ArchiveError(error instanceof NewerSchemaError ? 'newer-format' : 'damaged', String(error));
  }
}
