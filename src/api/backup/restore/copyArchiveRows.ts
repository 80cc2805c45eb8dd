import type { SqlExecutor } from '../../database/Database';
import { listColumnNames, listReferences } from '../../database/schemaInfo';
import { CATALOG_TABLES } from '../../database/tableRegistry';
import type { SqlValue } from '../../platform/SqlDatabase';

/**
 * Copies the rows of `archive.<table>` that match `condition` into the journal, and points their catalog references
 * at the ids in `work.alias`. A table with `updated_at` is upserted; in any other, a conflict fails the restore.
 * All SQL text comes from the journal's schema, never from the archive's.
 */
export async function copyArchiveRows(
  transaction: SqlExecutor,
  table: string,
  condition: string,
  parameters?: readonly SqlValue[],
): Promise<void> {
  const columns = await listColumnNames(transaction, table);
  const references = await listReferences(transaction, table);
  const values = columns.map(column => {
    const catalog = CATALOG_TABLES.find(name => name === references.get(column));
    if (!catalog) return column;
    return `ifnull((SELECT local_id FROM work.alias WHERE table_name = '${catalog}' AND id = ${column}), ${column})`;
  });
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
