import type { SqlExecutor } from './Database';

/** The number of migrations. It is declared apart from them, so that opening a current journal evaluates none. */
export const SCHEMA_VERSION = 2;

export async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  return (await executor.queryRow<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
}

export async function listTableNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`,
  );
  return rows.map(row => row.name);
}

export async function listColumnNames(executor: SqlExecutor, table: string): Promise<string[]> {
  const rows = await executor.queryRows<{ name: string }>(`SELECT name FROM pragma_table_info(?, 'main')`, [table]);
  return rows.map(row => row.name);
}

/** Returns the referenced table of each column of `table` that refers to an `id`. */
export async function listReferences(executor: SqlExecutor, table: string): Promise<Map<string, string>> {
  const rows = await executor.queryRows<{ from: string; table: string; to: string }>(
    `SELECT * FROM pragma_foreign_key_list(?, 'main')`,
    [table],
  );
  return new Map(rows.filter(row => row.to === 'id').map(row => [row.from, row.table]));
}

export async function countRowsByTable(executor: SqlExecutor): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};
  for (const table of await listTableNames(executor)) {
    // The names of a restored database are untrusted.
    const row = await executor.queryRow<{ row_count: number }>(
      `SELECT count(*) AS row_count FROM "${table.replaceAll('"', '""')}"`,
    );
    rowCounts[table] = row?.row_count ?? 0;
  }
  return rowCounts;
}
