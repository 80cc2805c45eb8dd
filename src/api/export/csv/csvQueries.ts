import type { DateRange } from '../../../utils/date/types';
import type { SqlExecutor } from '../../database/Database';
import type { SqlRow } from '../../platform/SqlDatabase';
import { CSV_DEFINITIONS, type CsvDefinition } from './csvDefinitions';
import type { RowScope } from './csvScopes';

export const CSV_PAGE_SIZE = 500;

function buildSourceClauses(table: string, { keyColumns, condition }: RowScope): string {
  return `FROM ${table} WHERE (${keyColumns.join(', ')}) > (${keyColumns.map(() => '?').join(', ')}) AND (${condition})`;
}

/** Returns, by table, the value of the subquery that `buildSubquery` builds from its file's FROM and WHERE clauses. */
async function queryEachTable(
  executor: SqlExecutor,
  range: DateRange | null,
  buildSubquery: (sourceClauses: string) => string,
): Promise<Record<string, number>> {
  const sources = CSV_DEFINITIONS.map(({ table, getScope }) => ({ table, scope: getScope(range) }));
  const selections = sources.map(
    ({ table, scope }) => `${buildSubquery(buildSourceClauses(table, scope))} AS ${table}`,
  );
  const parameters = sources.flatMap(({ scope }) => [...scope.startKey, ...scope.parameters]);
  return (await executor.queryRow<Record<string, number>>(`SELECT ${selections.join(', ')}`, parameters)) ?? {};
}

export async function countCsvRows(executor: SqlExecutor, range: DateRange | null): Promise<number> {
  const rowCounts = await queryEachTable(executor, range, sourceClauses => `(SELECT count(*) ${sourceClauses})`);
  return Object.values(rowCounts).reduce((total, rowCount) => total + rowCount, 0);
}

/** Returns the tables whose file would have a row for `range`. */
export async function listNonEmptyTables(executor: SqlExecutor, range: DateRange): Promise<string[]> {
  const hasRowsByTable = await queryEachTable(executor, range, sourceClauses => `EXISTS (SELECT 1 ${sourceClauses})`);
  return Object.keys(hasRowsByTable).filter(table => hasRowsByTable[table]);
}

/** Calls `processPage` at least once, with rows whose properties include the file's headers. */
export async function forEachCsvPage(
  executor: SqlExecutor,
  { table, columns, getScope }: CsvDefinition,
  range: DateRange | null,
  processPage: (rows: SqlRow[]) => Promise<void>,
): Promise<void> {
  const scope = getScope(range);
  const selections = [
    ...Object.entries(columns).map(
      ([header, column]) => `${typeof column === 'string' ? column : column.expression} AS ${header}`,
    ),
    ...scope.keyColumns.filter(keyColumn => columns[keyColumn] !== keyColumn),
  ];
  const sql = `SELECT ${selections.join(', ')} ${buildSourceClauses(table, scope)}
    ORDER BY ${scope.keyColumns.join(', ')} LIMIT ${CSV_PAGE_SIZE}`;

  let startKey: RowScope['startKey'] | undefined = scope.startKey;
  while (startKey) {
    const rows: SqlRow[] = await executor.queryRows(sql, [...startKey, ...scope.parameters]);
    const lastRowOfFullPage = rows[CSV_PAGE_SIZE - 1];
    startKey = lastRowOfFullPage && scope.keyColumns.map(keyColumn => lastRowOfFullPage[keyColumn] ?? null);
    for (const [header, column] of Object.entries(columns)) {
      if (typeof column === 'string') continue;
      for (const row of rows) row[header] = column.formatValue(row[header] ?? null);
    }
    await processPage(rows);
  }
}
