import { ArchiveError } from '../../../utils/backup/ArchiveError';
import { isAbortError, reportProgress, type TaskOptions } from '../../../utils/task/task';
import { createExecutor, type SqlExecutor } from '../../database/Database';
import { assertSupportedVersion, migrateDatabase, NewerSchemaError } from '../../database/migrations/migrateDatabase';
import { getSchemaVersion } from '../../database/schemaInfo';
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

/** The texts of SQLITE_FULL and ENOSPC, which say nothing about the archive. */
const DISK_FULL_PATTERN = /database or disk is full|ENOSPC/;

async function assertNoRows(snapshot: SqlExecutor, source: string, constraint: string): Promise<void> {
  const row = await snapshot.queryRow(`SELECT * FROM ${source} LIMIT 1`);
  if (row) throw new Error(`${constraint}, received ${JSON.stringify(row)}`);
}

interface SchemaColumn {
  table_name: string;
  name: string;
}

/** Describes structure, not SQL text, which ALTER TABLE may rewrite differently in another SQLite version. */
function listSchemaColumns(executor: SqlExecutor): Promise<SchemaColumn[]> {
  return executor.queryRows(
    `SELECT list.name AS table_name, list.strict, info.name, info.type, info.[notnull], info.pk, info.hidden
     FROM pragma_table_list AS list, pragma_table_xinfo(list.name, 'main') AS info
     WHERE list.schema = 'main' AND list.name NOT GLOB 'sqlite_*' ORDER BY list.name, info.cid`,
  );
}

function assertEqualColumns(columns: readonly SchemaColumn[], expectedColumns: readonly SchemaColumn[]): void {
  for (let index = 0; index < Math.max(columns.length, expectedColumns.length); index++) {
    const [actual, expected] = [columns, expectedColumns].map(list => JSON.stringify(list[index] ?? null));
    if (actual !== expected) throw new Error(`Schema column ${index} must be ${expected}, received ${actual}`);
  }
}

async function validateTimes(snapshot: SqlExecutor, columns: readonly SchemaColumn[]): Promise<void> {
  const selects = columns.flatMap(({ table_name: table, name }) => {
    const select = `SELECT '${table}.${name}' AS column_name, ${name} AS value FROM ${table}`;
    if (name.endsWith('_at')) return `${select} WHERE ${name} NOT BETWEEN ${INSTANT_BOUNDS}`;
    return name.endsWith('_date') ? `${select} WHERE ${name} IS NOT date(${name})` : [];
  });
  await assertNoRows(snapshot, `(${selects.join(' UNION ALL ')})`, 'Every instant and date must be valid');
}

async function validateAndMigrate(snapshot: SqlExecutor, journal: SqlExecutor, task: TaskOptions): Promise<void> {
  for (const pragma of SNAPSHOT_PRAGMAS) await snapshot.execute(`PRAGMA ${pragma}`);
  const version = await getSchemaVersion(snapshot);
  if (version < 1) throw new Error(`user_version must be at least 1, received ${version}`);
  assertSupportedVersion(version);
  // Views, triggers and virtual tables have no root page. A migration or a SELECT would run their SQL.
  // A table named after a pragma function would replace that function in the checks below.
  await assertNoRows(
    snapshot,
    `sqlite_schema WHERE type NOT IN ('table', 'index') OR NOT ifnull(rootpage, 0) OR name LIKE 'pragma%'`,
    'sqlite_schema must list only tables and indexes',
  );
  await migrateDatabase(snapshot);

  const columns = await listSchemaColumns(journal);
  assertEqualColumns(await listSchemaColumns(snapshot), columns);
  await assertNoRows(
    snapshot,
    `pragma_integrity_check WHERE integrity_check <> 'ok'`,
    'integrity_check must return ok',
  );
  await reportProgress(task, 0.6);
  await assertNoRows(snapshot, 'pragma_foreign_key_check', 'foreign_key_check must return no row');
  await validateTimes(snapshot, columns);
  await validateSchedules(snapshot);
  await reportProgress(task, 1);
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
    await validateAndMigrate(createExecutor(snapshot.connection, database.clock), database, task).finally(
      snapshot.connection.close,
    );
    return snapshot;
  } catch (error) {
    await snapshot?.dispose();
    if (isAbortError(error) || DISK_FULL_PATTERN.test(String(error))) throw error;
    throw new ArchiveError(error instanceof NewerSchemaError ? 'newer-format' : 'damaged', String(error));
  }
}
