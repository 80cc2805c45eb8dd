import { isCorruptionError } from '../../database/corruption';
import type { SqlExecutor } from '../../database/Database';
import type { SqlRow, SqlValue } from '../../platform/SqlDatabase';

const BATCH_SIZE = 512;

/** The number of consecutive unreadable rowids after which a table counts as ended. An interior page spans fewer. */
const MAX_ROWID_GAP = 20_000;

/** Seeks spread out as a gap grows, so a long one costs a few hundred of them. */
const GAP_GROWTH = 1.02;

type RowConsumer = (rows: SqlRow[]) => Promise<void>;

export interface ScannedTable {
  name: string;
  /** The primary key of a WITHOUT ROWID table, or null. */
  keyColumns: string[] | null;
}

/** Resolves to null if the statement meets damage. A table whose schema row is lost does not exist. */
export async function queryReadableRows<Row = SqlRow>(
  source: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row[] | null> {
  try {
    return await source.queryRows<Row>(sql, parameters);
  } catch (error) {
    if (isCorruptionError(error) || String(error).includes('no such table')) return null;
    throw error;
  }
}

/** Reads in key order from beyond `startKey`, until the table ends or the next row is unreadable. `lastKey` is the last one read. */
async function scanUntilDamage(
  source: SqlExecutor,
  { name, keyColumns }: ScannedTable,
  { order, startKey }: { order: 'ASC' | 'DESC'; startKey?: SqlValue[] },
  consumeRows: RowConsumer,
): Promise<{ isComplete: boolean; lastKey?: SqlValue[] }> {
  const columns = keyColumns ?? ['rowid'];
  const condition = `WHERE (${columns.join()}) ${order === 'ASC' ? '>' : '<'} (${columns.map(() => '?').join()})`;
  const ordering = columns.map(column => `${column} ${order}`).join();
  const visitedKeys = new Set<string>();
  let lastKey: SqlValue[] | undefined;
  // A failed statement returns none of its rows, so the limit shrinks until it fits before the damage.
  for (let limit = 1; limit >= 1;) {
    const rows = await queryReadableRows(
      source,
      `SELECT ${keyColumns ? '*' : 'rowid, *'} FROM ${name} NOT INDEXED ${(lastKey ?? startKey) ? condition : ''} ORDER BY ${ordering} LIMIT ${limit}`,
      lastKey ?? startKey,
    );
    if (rows?.length === 0) return { isComplete: true, lastKey };
    if (rows) {
      lastKey = columns.map(column => rows.at(-1)?.[column] ?? null);
      // A damaged page can return keys out of order, and so lead back to rows already read.
      if (visitedKeys.has(String(lastKey))) break;
      visitedKeys.add(String(lastKey));
      await consumeRows(rows.map(({ rowid, ...row }) => row));
    }
    limit = rows ? Math.min(2 * limit, BATCH_SIZE) : limit / 2;
  }
  return { isComplete: false, lastKey };
}

/** Passes every row of `table` that can be reached to `consumeRows`, some twice. Resolves to whether it met no damage. */
export async function scanReadableRows(
  source: SqlExecutor,
  table: ScannedTable,
  consumeRows: RowConsumer,
): Promise<boolean> {
  const head = await scanUntilDamage(source, table, { order: 'ASC' }, consumeRows);
  if (head.isComplete) return true;
  const tail = await scanUntilDamage(source, table, { order: 'DESC' }, consumeRows);
  // A text key cannot be guessed, and with neither end readable the root page is lost.
  if (table.keyColumns || !(head.lastKey ?? tail.lastKey)) return false;

  // Between two damaged pages lie readable ones, which a seek by rowid reaches.
  const endRowid = Number(tail.lastKey?.[0] ?? Infinity);
  let lastReadRowid = Number(head.lastKey?.[0] ?? 0);
  for (
    let gap = 1;
    gap < MAX_ROWID_GAP && lastReadRowid + gap + 1 < endRowid;
    gap = Math.ceil((gap + 1) * GAP_GROWTH)
  ) {
    const startRowid = lastReadRowid + gap;
    const { lastKey } = await scanUntilDamage(source, table, { order: 'ASC', startKey: [startRowid] }, consumeRows);
    if (!lastKey || Number(lastKey[0]) <= startRowid) continue;
    await scanUntilDamage(source, table, { order: 'DESC', startKey: [startRowid + 1] }, consumeRows);
    lastReadRowid = Number(lastKey[0]);
    gap = 0;
  }
  return false;
}
