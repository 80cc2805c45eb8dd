import type { RestoreSide } from '../../../utils/backup/types';
import { compareDates } from '../../../utils/date/localDate';
import type { Instant } from '../../../utils/date/types';
import type { SqlExecutor } from '../../database/Database';
import { deleteRows } from '../../database/recordRepository';
import { listReferences } from '../../database/schemaInfo';
import { RECORD_TABLES, type RecordTable } from '../../database/tableRegistry';
import { describeRecords } from './describeRecords';
import { matchSelection, type Merge, selectChangedIds } from './Merge';

const MAX_LISTED_RECORDS_PER_KIND = 500;

/** Returns the columns of `table` that refer to another record, such as an intake's medication, with its table. */
async function listOwnerReferences(executor: SqlExecutor, table: string): Promise<[column: string, owner: string][]> {
  return [...(await listReferences(executor, table))].filter(([, owner]) =>
    RECORD_TABLES.some(({ name }) => name === owner),
  );
}

/** Ids derive from dates and slots, so a `record` that happened after `deleted_at` is a new one with the same id. */
function excludeRecreated({ timing }: RecordTable, latestInstant: Instant): string {
  return timing === 'timed' ? `record.occurred_at NOT BETWEEN deleted_at + 1 AND ${latestInstant}` : 'TRUE';
}

/** Lists the records of `source`, a FROM clause, as deleted by `deletingSide`. */
async function listDeletedRecords(
  merge: Merge,
  deletingSide: RestoreSide,
  { kind, dateColumn }: RecordTable,
  source: string,
): Promise<void> {
  const rows = await merge.transaction.queryRows<{ id: string; total_count: number }>(
    `SELECT id, count(*) OVER () AS total_count FROM ${source} ORDER BY ${dateColumn} DESC, id DESC LIMIT ${MAX_LISTED_RECORDS_PER_KIND}`,
  );
  const list = merge.deletedRecords[deletingSide];
  list.totalCount += rows[0]?.total_count ?? 0;
  list.records.push(
    ...(await describeRecords(
      merge,
      deletingSide === 'phone' ? 'backup' : 'phone',
      kind,
      rows.map(row => row.id),
    )),
  );
  list.records.sort((left, right) => compareDates(right.date, left.date));
}

/** Offers to delete the records that the backup deleted, and deletes the selected ones with those that belong to them. */
export async function applyArchiveDeletions(merge: Merge): Promise<void> {
  const { transaction, choices, now } = merge;
  const selection = choices.selections.backup;
  const matchDeleted = (table: string, id: string): string =>
    `(${id} IN (SELECT id FROM archive.tombstone) AND ${id} NOT IN (SELECT id FROM archive.${table})
      AND ${id} NOT IN (SELECT id FROM archive.catalog_alias))`;
  for (const table of RECORD_TABLES) {
    const { name } = table;
    const owners = await listOwnerReferences(transaction, name);
    const conditions = owners.map(([column, owner]) => `${matchDeleted(owner, column)} IS NOT TRUE`);
    conditions.push(
      `EXISTS (SELECT 1 FROM archive.tombstone WHERE id = record.id AND ${excludeRecreated(table, now)})`,
    );
    const source = `main.${name} AS record WHERE ${[matchDeleted(name, 'id'), ...conditions].join(' AND ')}`;
    await listDeletedRecords(merge, 'backup', table, source);
    const insert = `INSERT OR IGNORE INTO work.change SELECT '${name}', id, 'removed' FROM`;
    await transaction.execute(`${insert} ${source} AND ${matchSelection(selection)}`, [
      JSON.stringify(selection.toggledIds),
    ]);
    for (const [column, owner] of owners) {
      await transaction.execute(`${insert} main.${name} WHERE ${column} IN ${selectChangedIds(owner, 'removed')}`);
    }
  }
  await transaction.execute(
    `DELETE FROM main.entry_draft WHERE entry_id IN ${selectChangedIds('symptom_entry', 'removed')}`,
  );
  for (const { name } of [...RECORD_TABLES].reverse()) {
    await deleteRows(transaction, name, `id IN ${selectChangedIds(name, 'removed')}`, [], now);
  }
}

/** Removes the record `id` from those that the backup deleted, once an answer has decided about it. */
export function removeDeletionOffer({ deletedRecords }: Merge, id: string): void {
  const { records, totalCount } = deletedRecords.backup;
  if (records.some(record => record.id === id))
    deletedRecords.backup = { records: records.filter(record => record.id !== id), totalCount: totalCount - 1 };
}

/**
 * Offers to bring back the added records of `table` that this phone deleted, and excludes the others. A record that was
 * deleted with the one it belongs to, or that belongs to an excluded one, follows that record and is not offered.
 */
export async function applyLocalDeletions(merge: Merge, table: RecordTable): Promise<void> {
  const { transaction, choices, archiveCreatedAt, now } = merge;
  const { name } = table;
  const selection = choices.selections.phone;
  const exclude = `UPDATE work.change SET status = 'excluded' WHERE table_name = '${name}' AND id IN`;
  const conditions = [
    `tombstone.id IN (record.id, (SELECT item_id FROM main.catalog_alias WHERE table_name = '${name}' AND id = record.id
       AND item_id NOT IN (SELECT id FROM main.${name})))`,
    excludeRecreated(table, Math.min(archiveCreatedAt, now)),
  ];
  for (const [column, owner] of await listOwnerReferences(transaction, name)) {
    await transaction.execute(
      `${exclude} (SELECT id FROM archive.${name} WHERE ${column} IN ${selectChangedIds(owner, 'excluded')})`,
    );
    conditions.push(`NOT EXISTS (SELECT 1 FROM main.tombstone AS owner
      WHERE owner.id = record.${column} AND owner.deleted_at = tombstone.deleted_at AND owner.id IN ${selectChangedIds(owner, 'added')})`);
  }
  // The unary plus makes SQLite loop over the few tombstones, and not over every added record.
  const source = `archive.${name} AS record WHERE id IN (SELECT id FROM main.tombstone UNION SELECT id FROM main.catalog_alias)
    AND +id IN ${selectChangedIds(name, 'added')} AND EXISTS (SELECT 1 FROM main.tombstone WHERE ${conditions.join(' AND ')})`;
  await listDeletedRecords(merge, 'phone', table, source);
  await transaction.execute(`${exclude} (SELECT id FROM ${source} AND NOT ${matchSelection(selection)})`, [
    JSON.stringify(selection.toggledIds),
  ]);
}
