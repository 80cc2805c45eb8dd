import type { Instant } from '../../../utils/date/types';
import { type Database, runInTransaction, type SqlExecutor } from '../../database/Database';
import { runMigrationSteps } from '../../database/migrations/migrateDatabase';
import { MIGRATIONS } from '../../database/migrations/migrations';
import { setProperty } from '../../database/propertyRepository';
import { listTableNames } from '../../database/schemaInfo';
import { syncBuiltInNames } from '../../database/syncBuiltInNames';
import { RETAINED_TABLES } from '../../database/tableRegistry';

async function recreateTables(transaction: SqlExecutor): Promise<void> {
  for (const table of RETAINED_TABLES) {
    await transaction.execute(`CREATE TEMP TABLE retained_${table} AS SELECT * FROM ${table}`);
  }
  for (const table of await listTableNames(transaction)) await transaction.execute(`DROP TABLE ${table}`);
  await runMigrationSteps(transaction, MIGRATIONS.flat());
  await syncBuiltInNames(transaction);
  for (const table of RETAINED_TABLES) {
    await transaction.execute(`INSERT INTO ${table} SELECT * FROM retained_${table}`);
    await transaction.execute(`DROP TABLE retained_${table}`);
  }
}

/** Returns the database to its installed state, and leaves no deleted byte in its file or write-ahead log. */
export async function resetDatabase(database: Database, deletedAt: Instant): Promise<void> {
  await database.runExclusive(async executor => {
    // With foreign keys on, DROP TABLE deletes row by row and fails on a referenced table.
    await executor.execute('PRAGMA foreign_keys = OFF');
    try {
      await runInTransaction(executor, async transaction => {
        await recreateTables(transaction);
        await setProperty(transaction, 'all-data-deleted-at', String(deletedAt));
      });
    } finally {
      await executor.execute('PRAGMA foreign_keys = ON');
    }
    await executor.execute('VACUUM');
    const checkpoint = await executor.queryRow<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)');
    if (checkpoint?.busy) throw new Error(`wal_checkpoint(TRUNCATE) must return busy 0, received ${checkpoint.busy}`);
  });
}
