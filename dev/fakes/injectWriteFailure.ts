import type { SqlDatabase } from '../../src/api/platform/SqlDatabase';
import { consumeFlag, createObservable, type Observable } from './observable';

export interface FailableSqlDatabase extends SqlDatabase {
  /** If true, the journal's next COMMIT fails once. Statements outside a transaction are unaffected. */
  shouldFailNextWrite: Observable<boolean>;
}

export function injectWriteFailure(sqlDatabase: SqlDatabase): FailableSqlDatabase {
  const shouldFailNextWrite = createObservable(false);
  return {
    ...sqlDatabase,
    shouldFailNextWrite,
    async openJournal() {
      const connection = await sqlDatabase.openJournal();
      return {
        ...connection,
        execute: (sql, parameters) =>
          sql === 'COMMIT' && consumeFlag(shouldFailNextWrite)
            ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
            : connection.execute(sql, parameters),
      };
    },
  };
}
