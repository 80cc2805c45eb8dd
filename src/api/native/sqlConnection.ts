import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import { createSerialQueue } from '../../utils/task/createSerialQueue';
import type { SqlConnection, SqlRow } from '../platform/SqlDatabase';

function openNativeConnection(name: string, location: string): NitroSQLiteConnection {
  try {
    return open({ name, location });
  } catch (error) {
    // A native connection outlives a JavaScript reload.
    if (!String(error).includes('already open')) throw error;
    NitroSQLite.native.close(name);
    return open({ name, location });
  }
}

/**
 * Opens the file `name` in `location`, which is relative to the document directory.
 * The library identifies a connection by `name` alone, so two open connections must have different names.
 */
export function openSqlConnection(name: string, location: string): SqlConnection {
  const nativeConnection = openNativeConnection(name, location);
  // The library's `close` throws while a statement is pending, so it shares a queue with the statements.
  const enqueue = createSerialQueue();
  let isOpen = true;

  const execute: SqlConnection['execute'] = (sql, parameters) =>
    enqueue(async () => {
      if (!isOpen) throw new Error(`The connection to ${name} is closed`);
      const result = await nativeConnection.executeAsync<SqlRow>(sql, [...parameters]);
      return { rows: result.rows._array, changedRowCount: result.rowsAffected };
    });

  return {
    execute,
    async exportSnapshot(targetPath) {
      await execute('VACUUM INTO ?', [targetPath]);
    },
    close: () =>
      enqueue(async () => {
        if (isOpen) nativeConnection.close();
        isOpen = false;
      }),
  };
}
