import type { SqlRow, SqlValue } from '../platform/SqlDatabase';
import type { SqlExecutor } from './Database';

const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows`, which all have the same keys, with few statements. Returns the number of changed rows.
 * `table`, the keys and `conflictClause` are SQL text and must never come from user input.
 */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly SqlRow[],
  conflictClause = '',
): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(',')})`;
  let changedRowCount = 0;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const parameters: SqlValue[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column] ?? null);
    changedRowCount += await executor.execute(
      `INSERT INTO ${table} (${columns.join(',')}) VALUES ${batch.map(() => placeholders).join(',')} ${conflictClause}`,
      parameters,
    );
  }
  return changedRowCount;
}
