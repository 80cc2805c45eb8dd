import { DATABASE_FILE_NAME } from '../../src/api/files/paths';
import type { SqlConnection, SqlDatabase } from '../../src/api/platform/SqlDatabase';
import { openFile, writeFile } from './opfs';
import type { SqliteMethods, SqliteRequest, SqliteResponse } from './sqliteWorker';

type CallWorker = <Method extends keyof SqliteMethods>(
  method: Method,
  ...args: Parameters<SqliteMethods[Method]>
) => Promise<Awaited<ReturnType<SqliteMethods[Method]>>>;

const JOURNAL_NAME = `/${DATABASE_FILE_NAME}`;
const SNAPSHOT_PREFIX = '/snapshot-';

function startWorker(): CallWorker {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  const responseHandlers = new Map<number, (response: SqliteResponse) => void>();
  let nextRequestId = 0;

  worker.onmessage = ({ data }: MessageEvent<SqliteResponse>) => {
    responseHandlers.get(data.id)?.(data);
    responseHandlers.delete(data.id);
  };
  return (method, ...args) =>
    new Promise((resolve, reject) => {
      const id = nextRequestId++;
      responseHandlers.set(id, ({ result, errorMessage }) =>
        errorMessage === undefined ? resolve(result as never) : reject(new Error(errorMessage)),
      );
      worker.postMessage({ id, method, args } satisfies SqliteRequest);
    });
}

export function createWasmSqlDatabase(): SqlDatabase {
  const callWorker = startWorker();
  const createSnapshotName = (): string => SNAPSHOT_PREFIX + crypto.randomUUID();

  // Snapshots left by a closed page would otherwise fill the pool.
  void callWorker('removeFilesWithPrefix', SNAPSHOT_PREFIX);

  async function copyPoolFile(name: string, targetPath: string): Promise<void> {
    const bytes = await callWorker('exportFile', name);
    if (bytes) await writeFile(targetPath, bytes);
  }

  async function openConnection(name: string): Promise<SqlConnection> {
    const connectionId = await callWorker('openDatabase', name);
    return {
      execute: (sql, parameters) => callWorker('execute', connectionId, sql, parameters),
      async exportSnapshot(targetPath) {
        const snapshotName = createSnapshotName();
        try {
          await callWorker('execute', connectionId, 'VACUUM INTO ?', [snapshotName]);
          await copyPoolFile(snapshotName, targetPath);
        } finally {
          await callWorker('removeFilesWithPrefix', snapshotName);
        }
      },
      close: () => callWorker('closeDatabase', connectionId),
    };
  }

  return {
    openJournal: () => openConnection(JOURNAL_NAME),
    async openSnapshot(sourcePath) {
      const attachName = createSnapshotName();
      await callWorker('importFile', attachName, await (await openFile(sourcePath)).arrayBuffer());
      return {
        attachName,
        connection: await openConnection(attachName),
        dispose: () => callWorker('removeFilesWithPrefix', attachName),
      };
    },
    async copyJournalFiles(targetDirectory) {
      for (const name of [JOURNAL_NAME, `${JOURNAL_NAME}-wal`]) await copyPoolFile(name, targetDirectory + name);
    },
    removeJournalFiles: () => callWorker('removeFilesWithPrefix', JOURNAL_NAME),
  };
}
