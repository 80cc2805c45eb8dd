import { runInTransaction, type SqlExecutor } from '../Database';
import { MIGRATIONS, type Migration } from './migrations';

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

export async function listTableNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
  );
  return rows.map(row => row.name);
}

async function countRowsByTable(executor: SqlExecutor): Promise<Map<string, number>> {
  const rowCounts = new Map<string, number>();
  for (const table of await listTableNames(executor)) {
    const row = await executor.queryRow<{ row_count: number }>(
      `SELECT count(*) AS row_count FROM "${table.replaceAll('"', '""')}"`,
    );
    rowCounts.set(table, row?.row_count ?? 0);
  }
  return rowCounts;
}

async function applyMigration(executor: SqlExecutor, statements: Migration, version: number): Promise<void> {
  const countsBefore = await countRowsByTable(executor);
  for (const statement of statements) await executor.execute(statement);
  const countsAfter = await countRowsByTable(executor);
  for (const [table, countBefore] of countsBefore) {
    const countAfter = countsAfter.get(table) ?? 0;
    if (countAfter < countBefore) {
      throw new Error(`Migration ${version} reduced table ${table} from ${countBefore} to ${countAfter} rows`);
    }
  }
  const violation = await executor.queryRow<{ table: string }>('PRAGMA foreign_key_check');
  if (violation) throw new Error(`Migration ${version} violated a foreign key of table ${violation.table}`);
  await executor.execute(`PRAGMA user_version = ${version}`);
}

/** Applies each pending step of `migrations` in its own transaction. The caller enables foreign keys afterwards. */
export async function migrateDatabase(
  executor: SqlExecutor,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = (await executor.queryRow<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(`user_version must be at most ${migrations.length}, received ${storedVersion}`);
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    // With foreign keys on, rebuilding a parent table cascades to its children and deletes them.
    await executor.execute('PRAGMA foreign_keys = OFF');
    await runInTransaction(executor, transaction => applyMigration(transaction, statements, index + 1));
  }
}
