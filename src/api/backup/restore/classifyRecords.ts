import { createSideOptions } from '../../../utils/backup/describeTreatment';
import type { DeletedRecord } from '../../../utils/backup/types';
import { joinDetails } from '../../../utils/text/format';
import type { RecordTable } from '../../database/tableRegistry';
import { listArchiveColumns } from './copyArchiveRows';
import { describeRecords } from './describeRecords';
import { askQuestion, matchUnorderedVersions, type Merge, selectChangedIds, setStatus } from './Merge';
import { applyLocalDeletions } from './mergeDeletions';

/** Returns the condition that the journal lacks `source`, a row of `archive.<table>`, in any version. */
async function matchAbsentRow({ transaction }: Merge, table: string, source: string): Promise<string> {
  const conditions = (await listArchiveColumns(transaction, table, source))
    .filter(({ name }) => name !== 'updated_at')
    .map(({ name, value }) => `${name} IS ${value}`);
  return `NOT EXISTS (SELECT 1 FROM main.${table} WHERE ${conditions.join(' AND ')})`;
}

/** Returns the condition that the archive's record `incoming` has a child row that the journal lacks. */
async function matchAbsentChildren(merge: Merge, { children = [] }: RecordTable): Promise<string> {
  const conditions = ['FALSE'];
  for (const { name, parentColumn } of children) {
    conditions.push(
      `EXISTS (SELECT 1 FROM archive.${name} AS child WHERE ${parentColumn} = incoming.id AND ${await matchAbsentRow(merge, name, 'child')})`,
    );
  }
  return `(${conditions.join(' OR ')})`;
}

/** Lists in `work.change` the archive's records of `table` that the journal lacks or has in an older version. */
export async function classifyRecords(merge: Merge, table: RecordTable): Promise<void> {
  const { name } = table;
  // An identical row is incomplete if a repair lost its children. Two imports of one line share only their version.
  await merge.transaction.execute(
    `INSERT OR IGNORE INTO work.change SELECT '${name}', incoming.id, iif(local.id IS NULL, 'added', 'updated')
     FROM archive.${name} AS incoming LEFT JOIN main.${name} AS local USING (id)
     WHERE local.id IS NULL OR incoming.updated_at > local.updated_at
       OR (incoming.updated_at = local.updated_at AND iif(${await matchAbsentChildren(merge, table)}, NOT ${await matchAbsentRow(merge, name, 'incoming')}, FALSE))`,
  );
  await applyLocalDeletions(merge, table);
}

/** Asks about each differing record of which one version is stamped in the future, since that stamp orders nothing. */
export async function askAboutFutureVersions(merge: Merge, table: RecordTable): Promise<void> {
  const { transaction, dateFormatter } = merge;
  const { kind, name } = table;
  // With AND in place of iif, SQLite compares the content of every row first.
  const rows = await transaction.queryRows<{ id: string }>(
    `SELECT id FROM archive.${name} AS incoming JOIN main.${name} AS local USING (id)
     WHERE iif(${matchUnorderedVersions(merge)}, ${await matchAbsentRow(merge, name, 'incoming')} OR ${await matchAbsentChildren(merge, table)}, FALSE)`,
  );
  const ids = rows.map(row => row.id);
  const incomingRecords = await describeRecords(merge, 'backup', kind, ids);
  const formatRecord = ({ title, date, details }: DeletedRecord): string =>
    joinDetails([title, dateFormatter.formatMediumDate(date), details]);
  for (const record of await describeRecords(merge, 'phone', kind, ids)) {
    const answer = askQuestion(merge, {
      id: `version-${record.id}`,
      title: `${record.title} was edited while a phone’s date was wrong. Which is right?`,
      options: createSideOptions({
        phone: [formatRecord(record)],
        backup: incomingRecords.filter(({ id }) => id === record.id).map(formatRecord),
      }),
    });
    await setStatus(transaction, name, record.id, answer === 'backup' ? 'updated' : null);
  }
}

/** Names each text of `column` that this phone loses to the archive's version of its record. */
export async function listReplacedTexts(merge: Merge, { kind, name }: RecordTable, column: string): Promise<void> {
  const rows = await merge.transaction.queryRows<{ id: string; text: string }>(
    `SELECT id, local.${column} AS text FROM archive.${name} AS incoming JOIN main.${name} AS local USING (id)
     WHERE id IN ${selectChangedIds(name, 'updated')} AND NOT instr(incoming.${column}, local.${column})`,
  );
  const textsById = new Map(rows.map(row => [row.id, row.text]));
  for (const { id, title, date } of await describeRecords(merge, 'phone', kind, [...textsById.keys()])) {
    merge.omissions.push(
      `${title}, ${merge.dateFormatter.formatMediumDate(date)}: the backup’s version replaces “${textsById.get(id)}”.`,
    );
  }
}
