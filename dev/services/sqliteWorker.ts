import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

import type { SqlResult, SqlRow, SqlValue } from '../../src/api/platform/SqlDatabase';
import { acquireLock } from './acquireLock';

/** `name` is a file name in the pool, whose files are invisible to the FileStore. */
export interface SqliteMethods {
  openDatabase(name: string): number;
  closeDatabase(connectionId: number): void;
  execute(connectionId: number, sql: string, parameters: readonly SqlValue[]): SqlResult;
  importFile(name: string, bytes: ArrayBuffer): Promise<void>;
  /** Resolves to null if the file does not exist. */
  exportFile(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  removeFilesWithPrefix(prefix: string): void;
}

export interface SqliteRequest {
  id: number;
  method: keyof SqliteMethods;
  args: unknown[];
}

export interface SqliteResponse {
  id: number;
  result?: unknown;
  errorMessage?: string;
}

/** Each database, with its WAL or rollback journal, takes two of the pool's files. */
const POOL_CAPACITY = 8;

function createMethods(pool: SAHPoolUtil): SqliteMethods {
  const connections = new Map<number, Database>();
  let nextConnectionId = 0;
  return {
    openDatabase(name) {
      const database = new pool.OpfsSAHPoolDb(name);
      // The pool has no shared memory, so WAL works only with exclusive locking.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      // In a private window, and so in Playwright, each OPFS read or write is a call to another process.
      database.exec('PRAGMA page_size = 32768');
      connections.set(nextConnectionId, database);
      return nextConnectionId++;
    },
    closeDatabase(connectionId) {
      connections.get(connectionId)?.close();
      connections.delete(connectionId);
    },
    execute(connectionId, sql, parameters) {
      const database = connections.get(connectionId);
      if (!database) throw new Error(`Connection ${connectionId} is closed`);
      const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as SqlRow[];
      return { rows, changedRowCount: database.changes() };
    },
    importFile: async (name, bytes) => void (await pool.importDb(name, bytes)),
    exportFile: async name =>
      pool.getFileNames().includes(name) ? ((await pool.exportFile(name)) as Uint8Array<ArrayBuffer>) : null,
    removeFilesWithPrefix(prefix) {
      for (const name of pool.getFileNames()) if (name.startsWith(prefix)) pool.unlink(name);
    },
  };
}

async function loadMethods(): Promise<SqliteMethods> {
  // After a reload, the previous page's worker holds the pool's files until it terminates.
  const [sqlite] = await Promise.all([initializeSqlite(), acquireLock('firn-sqlite-pool')]);
  return createMethods(await sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_CAPACITY }));
}

const methodsPromise = loadMethods();

self.onmessage = async ({ data: { id, method, args } }: MessageEvent<SqliteRequest>) => {
  try {
    const result: unknown = await Reflect.apply((await methodsPromise)[method], undefined, args);
    self.postMessage({ id, result } satisfies SqliteResponse);
  } catch (error) {
    self.postMessage({ id, errorMessage: (error as Error).message } satisfies SqliteResponse);
  }
};
