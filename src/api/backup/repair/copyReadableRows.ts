import { forEachWithProgress } from '../../../utils/task/forEachWithProgress';
import type { TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import { insertRows } from '../../database/insertRows';
import { listColumnNames, listTableNames } from '../../database/schemaInfo';
import type { SqlRow } from '../../platform/SqlDatabase';
import { queryReadableRows, scanReadableRows } from './scanReadableRows';

const REJECTED_ROW_PATTERN = /constraint failed|cannot store/;

/** The number of rows that each damaged table had, or null where the damage hides it. */
export type DamagedRowCounts = Map<string, number | null>;

async function getKeyColumns(target: SqlExecutor, table: string): Promise<string[] | null> {
  const columns = await target.queryRows<{ name: string }>(
    `SELECT info.name FROM pragma_table_list(?) AS list, pragma_table_info(list.name) AS info
     WHERE list.wr AND info.pk ORDER BY info.pk`,
    [table],
  );
  return columns.length > 0 ? columns.map(column => column.name) : null;
}

/** Resolves to whether every row of `table` was read and accepted. */
async function copyTable(source: SqlExecutor, target: SqlExecutor, table: string): Promise<boolean> {
  const assignments = (await listColumnNames(target, table)).map(column => `${column} = excluded.${column}`);
  let hasRejectedRow = false;

  async function upsertRows(rows: SqlRow[]): Promise<void> {
    try {
      await insertRows(target, table, rows, `ON CONFLICT DO UPDATE SET ${assignments.join()}`);
    } catch (error) {
      if (!REJECTED_ROW_PATTERN.test(String(error))) throw error;
      hasRejectedRow = true;
      if (rows.length > 1) for (const row of rows) await upsertRows([row]);
    }
  }

  const isComplete = await scanReadableRows(
    source,
    { name: table, keyColumns: await getKeyColumns(target, table) },
    upsertRows,
  );
  return isComplete && !hasRejectedRow;
}

/** Copies what can be read of the damaged `source` into `target`, which has the same schema and foreign keys off. */
export async function copyReadableRows(
  source: SqlExecutor,
  target: SqlExecutor,
  task: TaskOptions,
): Promise<DamagedRowCounts> {
  const rowCounts: DamagedRowCounts = new Map();
  await forEachWithProgress(await listTableNames(target), task, async table => {
    if (await copyTable(source, target, table)) return;
    // count(*) reads an index, which can be intact.
    const rows = await queryReadableRows<{ row_count: number }>(source, `SELECT count(*) AS row_count FROM ${table}`);
    rowCounts.set(table, rows?.[0]?.row_count ?? null);
  });
  return rowCounts;
}
