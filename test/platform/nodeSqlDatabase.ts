import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import { DATABASE_FILE_NAME, getJournalPath } from '../../src/api/files/paths';
import type { FileStore } from '../../src/api/platform/FileStore';
import type { SqlConnection, SqlDatabase, SqlRow } from '../../src/api/platform/SqlDatabase';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

function openConnection(path: string): SqlConnection {
  const sqlite = new Sqlite(path, { nativeBinding: process.env.FIRN_SQLITE_ADDON });
  // Unlike SQLite's own default, better-sqlite3 starts with foreign keys and defensive mode on.
  sqlite.pragma('foreign_keys = OFF');
  sqlite.unsafeMode(true);

  const execute: SqlConnection['execute'] = async (sql, values) => {
    // better-sqlite3 binds every number as REAL. The phone binds a whole number as INTEGER.
    const parameters = values.map(value => (Number.isSafeInteger(value) ? BigInt(value as number) : value));
    try {
      const statement = sqlite.prepare<unknown[], SqlRow>(sql);
      if (!statement.reader) return { rows: [], changedRowCount: statement.run(parameters).changes };
      const rows = statement.all(parameters);
      return { rows, changedRowCount: statement.readonly ? 0 : rows.length };
    } catch (error) {
      // The addon keeps the error class of the first Jest realm that loaded it, which fails `instanceof Error`.
      throw new Error((error as Error).message, { cause: error });
    }
  };
  return {
    execute,
    exportSnapshot: async targetPath => void (await execute('VACUUM INTO ?', [targetPath])),
    close: async () => void sqlite.close(),
  };
}

export function createNodeSqlDatabase(fileStore: FileStore): SqlDatabase {
  const journalPath = getJournalPath(fileStore, DATABASE_FILE_NAME);
  return {
    async openJournal() {
      fs.mkdirSync(dirname(journalPath), { recursive: true });
      return openConnection(journalPath);
    },
    async openSnapshot(sourcePath) {
      const attachName = `${fileStore.cacheDirectory}/snapshot-${randomUUID()}.sqlite`;
      fs.copyFileSync(sourcePath, attachName);
      return {
        attachName,
        connection: openConnection(attachName),
        async dispose() {
          for (const suffix of DATABASE_FILE_SUFFIXES) fs.rmSync(attachName + suffix, { force: true });
        },
      };
    },
    async removeJournalFiles() {
      for (const suffix of DATABASE_FILE_SUFFIXES) fs.rmSync(journalPath + suffix, { force: true });
    },
    async copyJournalFiles(targetDirectory) {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        if (fs.existsSync(journalPath + suffix)) {
          fs.copyFileSync(journalPath + suffix, `${targetDirectory}/${DATABASE_FILE_NAME}${suffix}`);
        }
      }
    },
  };
}
