import type { SqlExecutor } from './Database';

/** The texts of SQLITE_CORRUPT and SQLITE_NOTADB. The phone's library passes on no result code. */
const CORRUPTION_PATTERN = /database disk image is malformed|malformed database schema|file is not a database/;

export class DamagedJournalError extends Error {
  override name = 'DamagedJournalError';
}

export function isCorruptionError(error: unknown): boolean {
  return error instanceof DamagedJournalError || CORRUPTION_PATTERN.test(String(error));
}

/** Reads every page and index of the journal. Run it through `Database.runExclusive`, which reports the damage. */
export async function assertIntegrity(executor: SqlExecutor): Promise<void> {
  const row = await executor.queryRow<{ integrity_check: string }>('PRAGMA main.integrity_check(1)');
  if (row?.integrity_check !== 'ok') {
    throw new DamagedJournalError(`integrity_check must return ok, received ${row?.integrity_check}`);
  }
}
