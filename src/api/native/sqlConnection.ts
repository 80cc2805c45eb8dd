import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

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
  let lastStatement: Promise<unknown> | undefined;
  let closePromise: Promise<void> | undefined;

  const execute: SqlConnection['execute'] = (sql, parameters) => {
    if (closePromise) return Promise.reject(new Error(`The connection to ${name} is closed`));
    const statement = nativeConnection.executeAsync<SqlRow>(sql, [...parameters]);
    lastStatement = statement;
    return statement.then(result => ({ rows: result.rows._array, changedRowCount: result.rowsAffected }));
  };

  return {
    execute,
    async exportSnapshot(targetPath) {
      await execute('VACUUM INTO ?', [targetPath]);
    },
    // The library runs statements in order, and its `close` throws while one is pending.
    close: () => (closePromise ??= Promise.allSettled([lastStatement]).then(() => nativeConnection.close())),
  };
}
