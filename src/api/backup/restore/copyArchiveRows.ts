import type { SqlExecutor } from '../../database/Database';
import { listColumnNames, listReferences } from '../../database/schemaInfo';
import type { SqlValue } from '../../platform/SqlDatabase';

/** Returns an expression for each of `columns` of the archive's row `source`, with references mapped by `work.alias`. */
export async function selectArchiveValues(
  executor: SqlExecutor,
  table: string,
  columns: readonly string[],
  source: string,
): Promise<string[]> {
  const references = await listReferences(executor, table);
  const aliasedTables = await executor.queryRows<{ table_name: string }>('SELECT DISTINCT table_name FROM work.alias');
  return columns.map(column => {
    const value = `${source}.${column}`;
    const referencedTable = references.get(column);
    return aliasedTables.some(row => row.table_name === referencedTable)
      ? `ifnull((SELECT local_id FROM work.alias WHERE table_name = '${referencedTable}' AND id = ${value}), ${value})`
      : value;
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
  const columns = await listColumnNames(transaction, table);
  const values = await selectArchiveValues(transaction, table, columns, table);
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
