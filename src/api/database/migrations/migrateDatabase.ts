import { runInTransaction, type SqlExecutor } from '../Database';
import { countRowsByTable, getSchemaVersion } from '../schemaInfo';
import { type Migration, MIGRATIONS, MOVED_TABLES } from './migrations';

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

export function assertSupportedVersion(version: number, latestVersion = MIGRATIONS.length): void {
  if (version > latestVersion) {
    throw new NewerSchemaError(`user_version must be at most ${latestVersion}, received ${version}`);
  }
}

export async function runMigrationSteps(executor: SqlExecutor, steps: Migration): Promise<void> {
  for (const step of steps) await executor.execute(step);
}

async function applyMigration(executor: SqlExecutor, steps: Migration, version: number): Promise<void> {
  const countsBefore = await countRowsByTable(executor);
  await runMigrationSteps(executor, steps);
  const countsAfter = await countRowsByTable(executor);
  for (const [table, countBefore] of Object.entries(countsBefore)) {
    const countAfter = countsAfter[MOVED_TABLES[version]?.[table] ?? table] ?? 0;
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
  const storedVersion = await getSchemaVersion(executor);
  assertSupportedVersion(storedVersion, migrations.length);
  for (const [index, steps] of migrations.entries()) {
    if (index < storedVersion) continue;
    // With foreign keys on, rebuilding a parent table cascades to its children and deletes them.
    await executor.execute('PRAGMA foreign_keys = OFF');
    await runInTransaction(executor, transaction => applyMigration(transaction, steps, index + 1));
  }
}
