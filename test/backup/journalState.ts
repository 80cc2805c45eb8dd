import fs from 'node:fs';
import { join } from 'node:path';

import { listPhotoFiles } from '../../src/api/backup/photoFiles';
import type { SqlExecutor } from '../../src/api/database/Database';
import { listColumnNames, listTableNames } from '../../src/api/database/schemaInfo';
import { getJournalPath } from '../../src/api/files/paths';
import type { FileStore } from '../../src/api/platform/FileStore';
import type { SqlRow } from '../../src/api/platform/SqlDatabase';

export interface JournalState {
  tables: Record<string, SqlRow[]>;
  /** The SHA-256 of each file in the photo directory, by relative path. */
  photoHashes: Record<string, string>;
}

/** Returns every row and photo file of the journal, in a stable order. */
export async function readJournalState({
  database,
  fileStore,
}: {
  database: SqlExecutor;
  fileStore: FileStore;
}): Promise<JournalState> {
  const state: JournalState = { tables: {}, photoHashes: {} };
  for (const table of await listTableNames(database)) {
    const columns = await listColumnNames(database, table);
    state.tables[table] = await database.queryRows(`SELECT * FROM ${table} ORDER BY ${columns.join()}`);
  }
  for (const path of [...(await listPhotoFiles(fileStore)).keys()].sort()) {
    state.photoHashes[path] = await fileStore.hashFile(getJournalPath(fileStore, path));
  }
  return state;
}

/** Returns the path, relative to `directory`, of each file under it. */
export function listFiles(directory: string): string[] {
  const paths = fs.readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return paths.filter(path => fs.statSync(join(directory, path)).isFile()).sort();
}

export function findFilesContaining(directory: string, text: string): string[] {
  return listFiles(directory).filter(path => fs.readFileSync(join(directory, path)).includes(text));
}
