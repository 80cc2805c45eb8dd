import type { TaskOptions } from '../../../utils/task/task';
import { createExecutor, runInTransaction, type SqlExecutor } from '../../database/Database';
import { migrateDatabase } from '../../database/migrations/migrateDatabase';
import { MIGRATIONS } from '../../database/migrations/migrations';
import { countRowsByTable } from '../../database/schemaInfo';
import type { JournalContext } from '../../JournalContext';
import { copyReadableRows } from './copyReadableRows';
import { insertMissingOrganRows, repairReferences } from './repairReferences';
import { queryReadableRows } from './scanReadableRows';

/** The number of rows that each table lost, or null where it is unknown. A table that lost none is absent. */
export type LostRowCounts = Map<string, number | null>;

/** Returns the schema version of `source`, or null if its header is unreadable. */
async function getReadableVersion(source: SqlExecutor): Promise<number | null> {
  // With writable_schema, SQLite loads as much of a damaged schema as it can read.
  for (const pragma of ['writable_schema', 'cell_size_check']) await queryReadableRows(source, `PRAGMA ${pragma} = ON`);
  const version = (await queryReadableRows<{ user_version: number }>(source, 'PRAGMA user_version'))?.[0]?.user_version;
  return version && MIGRATIONS[version - 1] ? version : null;
}

async function copyAndRepairRows(
  source: SqlExecutor,
  transaction: SqlExecutor,
  task: TaskOptions,
): Promise<LostRowCounts> {
  const damagedRowCounts = await copyReadableRows(source, transaction, task);
  const copiedCounts = await countRowsByTable(transaction);
  const originalCounts = { ...copiedCounts, ...Object.fromEntries(damagedRowCounts) };
  await repairReferences(transaction);
  const lostRowCounts: LostRowCounts = new Map();
  for (const [table, finalCount] of Object.entries(await countRowsByTable(transaction))) {
    // A placeholder does not count as a row that was read.
    const rowCount = Math.min(finalCount, copiedCounts[table] ?? 0);
    const originalCount = originalCounts[table] ?? null;
    if (originalCount === null || originalCount > rowCount)
      lostRowCounts.set(table, originalCount && originalCount - rowCount);
  }
  await insertMissingOrganRows(transaction);
  return lostRowCounts;
}

/**
 * Replaces the closed journal with a new one that holds the readable rows of the database at `damagedPath`, in that
 * database's schema version. Resolves to null if nothing can be read.
 */
export async function rebuildJournal(
  { clock, sqlDatabase }: JournalContext,
  damagedPath: string | null,
  task: TaskOptions,
): Promise<LostRowCounts | null> {
  await sqlDatabase.removeJournalFiles();
  const snapshot = damagedPath === null ? null : await sqlDatabase.openSnapshot(damagedPath);
  const connection = await sqlDatabase.openJournal();
  try {
    const source = snapshot && createExecutor(snapshot.connection, clock);
    const version = source && (await getReadableVersion(source));
    const target = createExecutor(connection, clock);
    await target.execute('PRAGMA temp_store = MEMORY');
    await migrateDatabase(target, MIGRATIONS.slice(0, version ?? undefined));
    return source && version
      ? await runInTransaction(target, transaction => copyAndRepairRows(source, transaction, task))
      : null;
  } finally {
    await connection.close();
    await snapshot?.connection.close().finally(snapshot.dispose);
  }
}
