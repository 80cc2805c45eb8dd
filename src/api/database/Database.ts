import type { Clock } from '../../utils/date/types';
import { createSerialQueue } from '../../utils/task/createSerialQueue';
import type { SqlConnection, SqlValue } from '../platform/SqlDatabase';
import { isCorruptionError } from './corruption';

/** Runs statements, either on the database or inside one of its transactions. */
export interface SqlExecutor {
  /** Decides which rows are future-dated. */
  clock: Clock;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Returns the first row, or null if there is none. */
  queryRow<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
  /** Returns the number of changed rows. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
}

export type SqlOperation<Result> = (executor: SqlExecutor) => Promise<Result>;

/**
 * One connection behind a FIFO queue, so that no read observes an open transaction.
 * An operation must use the executor that it receives: awaiting the Database inside it deadlocks.
 */
export interface Database extends SqlExecutor {
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Runs `operation` with exclusive use of the connection and no transaction, as ATTACH and VACUUM require. */
  runExclusive<Result>(operation: SqlOperation<Result>): Promise<Result>;
  exportSnapshot(targetPath: string): Promise<void>;
  /** Opens the connection now. Otherwise the first statement opens it. */
  open(): Promise<void>;
  close(): Promise<void>;
}

export function createExecutor(connection: SqlConnection, clock: Clock): SqlExecutor {
  return {
    clock,
    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      connection.execute(sql, parameters).then(({ rows }) => rows as Row[]),
    queryRow: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      connection.execute(sql, parameters).then(({ rows }) => (rows[0] ?? null) as Row | null),
    execute: (sql, parameters = []) => connection.execute(sql, parameters).then(result => result.changedRowCount),
  };
}

/** Runs `operation` between BEGIN and `finalStatement`. `executor` must have exclusive use of its connection. */
export async function runInTransaction<Result>(
  executor: SqlExecutor,
  operation: SqlOperation<Result>,
  finalStatement: 'COMMIT' | 'ROLLBACK' = 'COMMIT',
): Promise<Result> {
  try {
    await executor.execute('BEGIN IMMEDIATE');
    const result = await operation(executor);
    await executor.execute(finalStatement);
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK then fails.
    await executor.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Any operation that meets corruption awaits `onCorruption` before it rejects. */
export function createDatabase(
  openConnection: () => Promise<SqlConnection>,
  clock: Clock,
  onCorruption: () => Promise<void>,
): Database {
  const enqueue = createSerialQueue();
  let connection: SqlConnection | null = null;

  const runOnConnection = <Result>(operation: (openedConnection: SqlConnection) => Promise<Result>): Promise<Result> =>
    enqueue(async () => {
      try {
        return await operation((connection ??= await openConnection()));
      } catch (error) {
        if (isCorruptionError(error)) await onCorruption();
        throw error;
      }
    });

  const runExclusive: Database['runExclusive'] = operation =>
    runOnConnection(opened => operation(createExecutor(opened, clock)));

  const queuedConnection: SqlConnection = {
    execute: (sql, parameters) => runOnConnection(opened => opened.execute(sql, parameters)),
    exportSnapshot: targetPath => runOnConnection(opened => opened.exportSnapshot(targetPath)),
    close: () =>
      enqueue(async () => {
        await connection?.close();
        connection = null;
      }),
  };

  return {
    ...queuedConnection,
    ...createExecutor(queuedConnection, clock),
    runExclusive,
    runTransaction: operation => runExclusive(executor => runInTransaction(executor, operation)),
    open: () => runOnConnection(() => Promise.resolve()),
  };
}
