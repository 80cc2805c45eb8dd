import { groupBy } from '../../../utils/collection/groupBy';
import type { SqlExecutor } from '../../database/Database';
import { NEVER_EDITED } from '../../database/recordRepository';
import { CATALOG_TABLES, JOURNAL_TABLES, RECORD_TABLES } from '../../database/tableRegistry';

interface KeyColumn {
  id: number;
  parent: string;
  source: string;
  target: string;
  is_required: number;
}

/** Returns the statement that makes one foreign key of `table` hold, keeping the row wherever it can stand alone. */
function createRepairStatement(
  table: string,
  { parent, source, is_required }: KeyColumn,
  columns: KeyColumn[],
): string {
  const isMatch = columns.map(column => `${parent}.${column.target} = ${table}.${column.source}`).join(' AND ');
  const isDangling = `${source} IS NOT NULL AND NOT EXISTS (SELECT 1 FROM ${parent} WHERE ${isMatch})`;
  if (CATALOG_TABLES.includes(parent)) {
    // The placeholder has the lost id, so that a restore gives it its name.
    const name = `'Lost name ' || substr(${source}, -6)`;
    return `INSERT INTO ${parent} (id, updated_at, name, name_key, is_custom)
      SELECT DISTINCT ${source}, ${NEVER_EDITED}, ${name}, 'lost name ' || ${source}, 1 FROM ${table} WHERE ${isDangling}`;
  }
  if (is_required || !RECORD_TABLES.some(({ name }) => name === table))
    return `DELETE FROM ${table} WHERE ${isDangling}`;
  // The lower version lets a restore bring the reference back.
  return `UPDATE ${table} SET ${source} = NULL, updated_at = max(updated_at - 1, ${NEVER_EDITED}) WHERE ${isDangling}`;
}

/** Resolves every reference to a lost row. */
export async function repairReferences(transaction: SqlExecutor): Promise<void> {
  for (const table of JOURNAL_TABLES) {
    const keyColumns = await transaction.queryRows<KeyColumn>(
      `SELECT list.id, list.[table] AS parent, list.[from] AS source, list.[to] AS target, info.[notnull] AS is_required
       FROM pragma_foreign_key_list(?) AS list JOIN pragma_table_info(?) AS info ON info.name = list.[from]`,
      [table, table],
    );
    for (const columns of groupBy(keyColumns, column => column.id).values()) {
      await transaction.execute(createRepairStatement(table, columns[0], columns));
    }
  }
}

/** Gives each entry whose organ rows were lost the row that stands for no organ. */
export async function insertMissingOrganRows(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(
    `INSERT INTO entry_organ (entry_id, local_date, occurred_at, severity)
     SELECT id, local_date, occurred_at, severity FROM symptom_entry WHERE id NOT IN (SELECT entry_id FROM entry_organ)`,
  );
}
