import type { SqlExecutor, SqlOperation } from '../../database/Database';
import { JOURNAL_TABLES } from '../../database/tableRegistry';
import type { JournalContext } from '../../JournalContext';

const WORK_SCHEMA = [
  `CREATE TABLE work.change (table_name TEXT, id TEXT, status TEXT NOT NULL, PRIMARY KEY (table_name, id)) WITHOUT ROWID`,
  `CREATE TABLE work.alias (table_name TEXT, id TEXT, local_id TEXT NOT NULL, PRIMARY KEY (table_name, id)) WITHOUT ROWID`,
];

/** Runs `operation` with exclusive use of the journal, the database `attachName` as `archive`, and scratch tables in `work`. */
export function runWithArchive<Result>(
  { database, errorReporter }: JournalContext,
  attachName: string,
  operation: SqlOperation<Result>,
): Promise<Result> {
  return database.runExclusive(async executor => {
    try {
      await executor.execute('ATTACH ? AS archive', [attachName]);
      await executor.execute(`ATTACH ':memory:' AS work`);
      for (const statement of WORK_SCHEMA) await executor.execute(statement);
      return await operation(executor);
    } finally {
      // DETACH fails if the name is not attached, and must not turn a committed merge into a failure.
      for (const name of ['archive', 'work']) await executor.execute(`DETACH ${name}`).catch(errorReporter.reportError);
    }
  });
}

/** Returns an executor whose queries read the attached archive, so that the journal's own loaders serve both sides. */
export function createArchiveReader(executor: SqlExecutor): SqlExecutor {
  const views = JOURNAL_TABLES.map(table => `${table} AS NOT MATERIALIZED (SELECT * FROM archive.${table})`).join();
  const redirectQuery = (sql: string): string => `WITH ${views} SELECT * FROM (${sql})`;
  return {
    clock: executor.clock,
    queryRows: (sql, parameters) => executor.queryRows(redirectQuery(sql), parameters),
    queryRow: (sql, parameters) => executor.queryRow(redirectQuery(sql), parameters),
    execute: sql => Promise.reject(new Error(`sql must be a query, received ${sql}`)),
  };
}
