import type { RestoreChoices, RestorePreview } from '../../../utils/backup/types';
import type { DateRange } from '../../../utils/date/types';
import { runInTransaction, type SqlExecutor } from '../../database/Database';
import { RECORD_TABLES, TIMED_TABLES } from '../../database/tableRegistry';
import type { JournalContext } from '../../JournalContext';
import type { UnpackedArchive } from '../archive/unpackArchive';
import { hasRecords } from '../recordQueries';
import { runWithArchive } from './attachArchive';
import { runMerge } from './runMerge';

async function countArchiveRows(executor: SqlExecutor, table: string): Promise<number> {
  const row = await executor.queryRow<{ row_count: number }>(`SELECT count(*) AS row_count FROM archive.${table}`);
  return row?.row_count ?? 0;
}

function getArchiveRange(executor: SqlExecutor): Promise<DateRange | null> {
  const selects = TIMED_TABLES.map(({ name }) => `SELECT local_date FROM archive.${name}`);
  return executor.queryRow<DateRange>(
    `SELECT min(local_date) AS startDate, max(local_date) AS endDate FROM (${selects.join(' UNION ALL ')})
     HAVING startDate IS NOT NULL`,
  );
}

/** Returns what a restore with `choices` would do, by running the merge and rolling it back. */
export function loadRestorePreview(
  context: JournalContext,
  archive: UnpackedArchive,
  choices: RestoreChoices,
): Promise<RestorePreview> {
  return runWithArchive(context, archive.attachName, async executor => {
    const recordCounts: RestorePreview['recordCounts'] = [];
    for (const { name, kind } of RECORD_TABLES) {
      const count = await countArchiveRows(executor, name);
      if (count > 0) recordCounts.push({ kind, count });
    }
    const request = { archive, choices, isPreview: true, task: {} };
    return {
      ...(await runInTransaction(executor, transaction => runMerge(context, transaction, request), 'ROLLBACK')),
      choices,
      isNewJournal: !(await hasRecords(executor)),
      createdAt: Date.parse(archive.manifest.createdAt),
      range: await getArchiveRange(executor),
      recordCounts,
      photoCount: await countArchiveRows(executor, 'photo'),
    };
  });
}
