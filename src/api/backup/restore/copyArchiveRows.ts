import type { SqlExecutor } from '../../database/Database';
import type { SqlValue } from '../../platform/SqlDatabase';

interface ArchiveColumn {
  name: string;
  /** The SQL expression of the archive's value, with a reference mapped by `work.alias`. */
  value: string;
}

/** Returns the SQL expression of the journal's id for `archiveId`, an expression that refers to `table`. */
export function selectLocalId(table: string, archiveId: string): string {
  return `ifnull((SELECT local_id FROM work.alias WHERE table_name = '${table}' AND id = ${archiveId}), ${archiveId})`;
}

/** Returns the journal's columns of `table`, each with its value in the archive's row `source`. */
export async function listArchiveColumns(
  executor: SqlExecutor,
  table: string,
  source: string,
): Promise<ArchiveColumn[]> {
  const rows = await executor.queryRows<{ name: string; aliasedTable: string | null }>(
    `SELECT name, (SELECT "table" FROM pragma_foreign_key_list(?, 'main')
       WHERE "from" = name AND "to" = 'id' AND "table" IN (SELECT table_name FROM work.alias)) AS aliasedTable
     FROM pragma_table_info(?, 'main')`,
    [table, table],
  );
  return rows.map(({ name, aliasedTable }) => {
    const value = `${source}.${name}`;
    return { name, value: aliasedTable === null ? value : selectLocalId(aliasedTable, value) };
  });
}

/**
 * Copies the rows of `archive.<table>` that match `condition` into the journal. A table with `updated_at` is upserted;
 * in any other, a conflict fails the restore. All SQL text comes from the journal's schema, never from the archive's.
 */
export async function copyArchiveRows(
  transaction: SqlExecutor,
  table: string,
  condition: string,
  parameters?: readonly SqlValue[],
): Promise<void> {
  const archiveColumns = await listArchiveColumns(transaction, table, table);
  const columns = archiveColumns.map(({ name }) => name);
  const values = archiveColumns.map(({ value }) => value);
  const assignments = columns.filter(column => column !== 'id').map(column => `${column} = excluded.${column}`);
  const isUpserted = columns.includes('updated_at');
  // Two triggers of one entry can have the same alias.
  const quantifier = isUpserted ? 'ALL' : 'DISTINCT';
  const conflictClause = isUpserted ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}` : '';
  await transaction.execute(
    `INSERT INTO main.${table} (${columns.join()})
     SELECT ${quantifier} ${values.join()} FROM archive.${table} WHERE ${condition} ${conflictClause}`,
    parameters,
  );
}
