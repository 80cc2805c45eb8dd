import type { DeletedRecord, RestorePreview } from '../../../utils/backup/types';
import type { DateRange } from '../../../utils/date/types';
import type { Database, SqlExecutor } from '../../database/Database';
import { listReferences } from '../../database/schemaInfo';
import { RECORD_TABLES, TIMED_TABLES } from '../../database/tableRegistry';
import type { UnpackedArchive } from '../archive/unpackArchive';
import { compareWithArchive, countChanges, selectChangedIds } from './compareWithArchive';

const MAX_LISTED_RECORDS = 500;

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

async function listDeletedRecords(executor: SqlExecutor): Promise<DeletedRecord[]> {
  const selects: string[] = [];
  for (const { name: table, kind, dateColumn, nameColumn = 'NULL' } of RECORD_TABLES) {
    const nameTable = (await listReferences(executor, table)).get(nameColumn);
    const name = nameTable ? `(SELECT name FROM archive.${nameTable} WHERE id = record.${nameColumn})` : nameColumn;
    selects.push(
      `SELECT id, '${kind}' AS kind, ${dateColumn} AS date, ${name} AS name FROM archive.${table} AS record
       WHERE id IN ${selectChangedIds(table, 'deleted')}`,
    );
  }
  return executor.queryRows(`${selects.join(' UNION ALL ')} ORDER BY date DESC, id DESC LIMIT ${MAX_LISTED_RECORDS}`);
}

export function loadRestorePreview(database: Database, archive: UnpackedArchive): Promise<RestorePreview> {
  return compareWithArchive(database, archive.attachName, async executor => {
    const recordCounts: RestorePreview['recordCounts'] = [];
    for (const { name, kind } of RECORD_TABLES) {
      const count = await countArchiveRows(executor, name);
      if (count > 0) recordCounts.push({ kind, count });
    }
    return {
      createdAt: Date.parse(archive.manifest.createdAt),
      range: await getArchiveRange(executor),
      recordCounts,
      photoCount: await countArchiveRows(executor, 'photo'),
      changeCounts: await countChanges(executor),
      deletedRecords: await listDeletedRecords(executor),
    };
  });
}
