import type { SqlExecutor } from './Database';

/** Single values that must stay inside the journal. Instants are stored as decimal text. */
export type PropertyKey =
  | 'steroid-times'
  | 'watch-last-sync-at'
  | 'all-data-deleted-at'
  | 'latest-import'
  | 'timeline-rows'
  | 'repeat-symptoms';

export async function getProperty(executor: SqlExecutor, key: PropertyKey): Promise<string | null> {
  const row = await executor.queryRow<{ value: string }>('SELECT value FROM journal_property WHERE key = ?', [key]);
  return row?.value ?? null;
}

export async function setProperty(executor: SqlExecutor, key: PropertyKey, value: string): Promise<void> {
  await executor.execute('INSERT OR REPLACE INTO journal_property (key, value) VALUES (?, ?)', [key, value]);
}

export async function deleteProperty(executor: SqlExecutor, key: PropertyKey): Promise<void> {
  await executor.execute('DELETE FROM journal_property WHERE key = ?', [key]);
}
