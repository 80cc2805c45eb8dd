import Sqlite from 'better-sqlite3';

import { DATABASE_FILE_NAME } from '../../../src/api/files/paths';
import { createNoOpMethods } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

/** Real SQLite behind the interface of react-native-nitro-sqlite. */
export function createNitroSqliteFake({ sandbox, terminationListeners }: OperatingSystem) {
  const connections = new Map<string, Sqlite.Database>();
  const connectionsWithChanges = new WeakSet<Sqlite.Database>();

  function getConnection(name: string): Sqlite.Database {
    const connection = connections.get(name);
    if (!connection) throw new Error(`${name} is not open`);
    return connection;
  }

  /** A transaction stays in the page cache, so a full disk fails its commit, and SQLite then rolls it back. */
  function failIfDiskIsFull(connection: Sqlite.Database, { source, readonly }: Sqlite.Statement): void {
    const isWrite = !readonly && !/^\s*(BEGIN|PRAGMA)/i.test(source);
    if (!connection.inTransaction) connectionsWithChanges.delete(connection);
    if (isWrite) connectionsWithChanges.add(connection);
    const isCommit = !connection.inTransaction || /^\s*COMMIT/i.test(source);
    if (sandbox.freeBytes > 0 || !isCommit || !connectionsWithChanges.has(connection)) return;
    if (connection.inTransaction) connection.exec('ROLLBACK');
    throw new Error('database or disk is full');
  }

  function executeStatement(name: string, sql: string, parameters: unknown[]) {
    const connection = getConnection(name);
    const statement = connection.prepare(sql);
    failIfDiskIsFull(connection, statement);
    // The library binds a whole number as INTEGER, and better-sqlite3 does so only for a BigInt.
    const values = Array.from(parameters, value => (Number.isInteger(value) ? BigInt(value as number) : value));
    if (values.includes(undefined)) throw new Error(`parameters must not contain undefined: ${sql}`);
    if (!statement.reader) return { results: [], rowsAffected: statement.run(values).changes };
    const results = statement.all(values);
    return { results, rowsAffected: statement.readonly ? 0 : results.length };
  }

  const NitroSQLite = {
    open(name: string, location: string) {
      if (connections.has(name)) throw new Error(`Database ${name} is already open.`);
      const connection = new Sqlite(sandbox.resolvePath(`${sandbox.documentDirectory}/${location}/${name}`));
      connections.set(name, connection);
      // Unlike SQLite's own default, better-sqlite3 starts with foreign keys on.
      connection.pragma('foreign_keys = OFF');
    },

    close(name: string) {
      getConnection(name).close();
      connections.delete(name);
    },

    async executeAsync(name: string, sql: string, parameters: unknown[] = []) {
      try {
        return executeStatement(name, sql, parameters);
      } catch (error) {
        // The library passes on SQLite's message without its code.
        throw new Error(`[NativeNitroSQLiteException][SqlExecutionError] ${(error as Error).message}`);
      }
    },
  };
  terminationListeners.push(() => [...connections.keys()].forEach(NitroSQLite.close));
  const queryJournal = (sql: string) => getConnection(DATABASE_FILE_NAME).prepare(sql).all();
  return { queryJournal, hybridObjects: { NitroSQLite, NitroSQLiteOnLoad: createNoOpMethods('init') } };
}
