import type { SqlDatabase } from '../../src/api/platform/SqlDatabase';
import { createObservable, type Observable } from '../../src/utils/state/observable';
import { consumeFlag } from './consumeFlag';

export interface FailableSqlDatabase extends SqlDatabase {
  /** If true, the journal's next COMMIT fails once. Statements outside a transaction are unaffected. */
  shouldFailNextWrite: Observable<boolean>;
  /** If true, the journal's next COMMIT reports corruption once. The file stays intact. */
  shouldCorruptNextWrite: Observable<boolean>;
}

export function injectWriteFailure(sqlDatabase: SqlDatabase): FailableSqlDatabase {
  const shouldFailNextWrite = createObservable(false);
  const shouldCorruptNextWrite = createObservable(false);
  return {
    ...sqlDatabase,
    shouldFailNextWrite,
    shouldCorruptNextWrite,
    async openJournal() {
      const connection = await sqlDatabase.openJournal();
      return {
        ...connection,
        async execute(sql, parameters) {
          if (sql === 'COMMIT' && consumeFlag(shouldFailNextWrite))
            throw new Error('SQLITE_FULL: database or disk is full');
          if (sql === 'COMMIT' && consumeFlag(shouldCorruptNextWrite))
            throw new Error('SQLITE_CORRUPT: database disk image is malformed');
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}
