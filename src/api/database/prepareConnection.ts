import type { Clock } from '../../utils/date/types';
import type { SqlConnection } from '../platform/SqlDatabase';
import { createExecutor } from './Database';
import { migrateDatabase } from './migrations/migrateDatabase';
import { getSchemaVersion, SCHEMA_VERSION } from './schemaInfo';
import { syncBuiltInNames } from './syncBuiltInNames';

const CONNECTION_PRAGMAS = [
  'secure_delete = ON',
  // Android before 13 gives SQLite no temporary directory, and a temporary file would hold health data.
  'temp_store = MEMORY',
  // With WAL, a durable commit costs one fsync.
  'journal_mode = WAL',
  'synchronous = FULL',
  // On Apple's systems, fsync leaves the data in the drive's cache. This selects F_FULLFSYNC.
  'fullfsync = ON',
  // A restore or import grows the log to the size of the journal, and by default it never shrinks.
  'journal_size_limit = 4194304',
];

/**
 * Configures and migrates `connection`. On failure it closes the connection and keeps the stored data.
 * `assertNewJournal` runs before anything is written to a database that has no schema.
 */
export async function prepareConnection(
  connection: SqlConnection,
  clock: Clock,
  assertNewJournal: () => Promise<void>,
): Promise<SqlConnection> {
  const executor = createExecutor(connection, clock);
  try {
    const storedVersion = await getSchemaVersion(executor);
    if (storedVersion === 0) await assertNewJournal();
    for (const pragma of CONNECTION_PRAGMAS) await executor.execute(`PRAGMA ${pragma}`);
    if (storedVersion !== SCHEMA_VERSION) await migrateDatabase(executor);
    await syncBuiltInNames(executor);
    await executor.execute('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
}
