import type { Instant } from '../../utils/date/types';
import type { SqlRow, SqlValue } from '../platform/SqlDatabase';
import type { SqlExecutor } from './Database';
import { insertRows } from './insertRows';

/** The `updated_at` of a row that the user has never saved. Any edit wins over it on restore. */
export const NEVER_EDITED: Instant = 0;

/** An upsert's assignment of `updated_at`. Restore keeps the higher value, so it increases even if the clock was set back. */
export const INCREASE_VERSION = 'updated_at = max(excluded.updated_at, updated_at + 1)';

/** A watch or imported row can reach a second phone after it was edited on the first, and must not count as newer. */
export function addInitialVersion(row: SqlRow, now: Instant): SqlRow {
  // The spread comes last, because a key added after it costs a new hidden class per row.
  return { updated_at: row.source === 'watch' || row.source === 'import' ? NEVER_EDITED : now, ...row };
}

export interface RecordMapping<Value, Row> {
  table: string;
  /** Returns every column but `updated_at`. */
  toRow(record: Value): Row;
  fromRow(row: Row): Value;
}

export interface RecordRepository<Value, Row> extends RecordMapping<Value, Row> {
  getById(executor: SqlExecutor, id: string): Promise<Value | null>;
  /** `clauses` is the SQL after `FROM <table>`. */
  selectRecords(executor: SqlExecutor, clauses: string, parameters?: readonly SqlValue[]): Promise<Value[]>;
  /** Inserts or updates `record`. */
  saveRecord(transaction: SqlExecutor, record: Value, now: Instant): Promise<void>;
  /** Inserts new `records` in bulk. */
  insertRecords(transaction: SqlExecutor, records: readonly Value[], now: Instant): Promise<void>;
  deleteById(transaction: SqlExecutor, id: string, now: Instant): Promise<void>;
}

/** Inserts `row`, or updates the row with its id while keeping `created_at`, and removes any tombstone of that id. */
export async function upsertRow(
  transaction: SqlExecutor,
  table: string,
  row: SqlRow & { id: string },
  now: Instant,
): Promise<void> {
  const assignments = Object.keys(row)
    .filter(column => column !== 'id' && column !== 'created_at')
    .map(column => `${column} = excluded.${column}`);
  await insertRows(
    transaction,
    table,
    [{ ...row, updated_at: now }],
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}, ${INCREASE_VERSION}`,
  );
  await transaction.execute('DELETE FROM tombstone WHERE id = ?', [row.id]);
}

/** Deletes the rows of `table` that match `condition`, and leaves a tombstone for each, for restore and import. */
export async function deleteRows(
  transaction: SqlExecutor,
  table: string,
  condition: string,
  parameters: readonly SqlValue[],
  now: Instant,
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO tombstone (id, deleted_at) SELECT id, ? FROM ${table} WHERE ${condition}`,
    [now, ...parameters],
  );
  await transaction.execute(`DELETE FROM ${table} WHERE ${condition}`, parameters);
}

export function createRecordRepository<Value, Row extends SqlRow & { id: string }>(
  mapping: RecordMapping<Value, Row>,
): RecordRepository<Value, Row> {
  const { table, toRow, fromRow } = mapping;

  const selectRecords: RecordRepository<Value, Row>['selectRecords'] = (executor, clauses, parameters) =>
    executor.queryRows<Row>(`SELECT * FROM ${table} ${clauses}`, parameters).then(rows => rows.map(fromRow));

  return {
    ...mapping,
    selectRecords,
    getById: async (executor, id) => (await selectRecords(executor, 'WHERE id = ?', [id]))[0] ?? null,
    saveRecord: (transaction, record, now) => upsertRow(transaction, table, toRow(record), now),
    insertRecords: async (transaction, records, now) => {
      await insertRows(
        transaction,
        table,
        records.map(record => addInitialVersion(toRow(record), now)),
      );
    },
    deleteById: (transaction, id, now) => deleteRows(transaction, table, 'id = ?', [id], now),
  };
}
