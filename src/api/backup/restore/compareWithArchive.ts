import type { ChangeStatus } from '../../../utils/backup/types';
import type { Database, SqlExecutor, SqlOperation } from '../../database/Database';
import { listReferences } from '../../database/schemaInfo';
import { RECORD_TABLES } from '../../database/tableRegistry';

const WORK_SCHEMA = [
  `CREATE TABLE work.change (table_name TEXT, id TEXT, status TEXT NOT NULL, PRIMARY KEY (table_name, id)) WITHOUT ROWID`,
  `CREATE TABLE work.alias (table_name TEXT, id TEXT, local_id TEXT NOT NULL, PRIMARY KEY (table_name, id)) WITHOUT ROWID`,
];

/** Returns the subquery of the ids that `work.change` lists for `table`, with `status` if given. */
export function selectChangedIds(table: string, status?: ChangeStatus): string {
  return `(SELECT id FROM work.change WHERE table_name = '${table}'${status ? ` AND status = '${status}'` : ''})`;
}

export async function countChanges(executor: SqlExecutor): Promise<Record<ChangeStatus, number>> {
  const rows = await executor.queryRows<{ status: ChangeStatus; row_count: number }>(
    'SELECT status, count(*) AS row_count FROM work.change GROUP BY status',
  );
  return { missing: 0, newer: 0, deleted: 0, ...Object.fromEntries(rows.map(row => [row.status, row.row_count])) };
}

async function classifyRecords(executor: SqlExecutor, table: string): Promise<void> {
  // A record cannot return without the record that it refers to, such as an intake's medication.
  const deletedParentCases = [...(await listReferences(executor, table))].map(
    ([column, parentTable]) => `WHEN incoming.${column} IN ${selectChangedIds(parentTable, 'deleted')} THEN 'deleted'`,
  );
  await executor.execute(
    `INSERT INTO work.change SELECT '${table}', incoming.id,
       CASE ${deletedParentCases.join(' ')}
         WHEN local.id IS NOT NULL THEN 'newer'
         WHEN incoming.id IN (SELECT id FROM main.tombstone) THEN 'deleted'
         ELSE 'missing' END
     FROM archive.${table} AS incoming LEFT JOIN main.${table} AS local USING (id)
     WHERE local.id IS NULL OR incoming.updated_at > local.updated_at`,
  );
}

async function detachDatabases(executor: SqlExecutor): Promise<void> {
  // DETACH fails if the name is not attached, and must not turn a committed merge into a failure.
  for (const name of ['archive', 'work']) await executor.execute(`DETACH ${name}`).catch(() => undefined);
}

/**
 * Runs `operation` with exclusive use of the journal, the database `attachName` attached as `archive`, and the
 * ChangeStatus of each of its differing records in `work.change`.
 */
export function compareWithArchive<Result>(
  database: Database,
  attachName: string,
  operation: SqlOperation<Result>,
): Promise<Result> {
  return database.runExclusive(async executor => {
    try {
      await executor.execute('ATTACH ? AS archive', [attachName]);
      await executor.execute(`ATTACH ':memory:' AS work`);
      for (const statement of WORK_SCHEMA) await executor.execute(statement);
      for (const { name } of RECORD_TABLES) await classifyRecords(executor, name);
      return await operation(executor);
    } finally {
      await detachDatabases(executor);
    }
  });
}
