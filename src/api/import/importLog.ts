import type { Instant } from '../../utils/date/types';
import type { LatestImport, UndoResult } from '../../utils/import/plan/types';
import * as v from '../../utils/libraries/valibot';
import { parseJson } from '../../utils/text/parseJson';
import type { SqlExecutor } from '../database/Database';
import { deleteProperty, getProperty, setProperty } from '../database/propertyRepository';
import { NEVER_EDITED } from '../database/recordRepository';

const importLogSchema = v.object({
  fileName: v.string(),
  localDate: v.string(),
  entryCount: v.number(),
  doseCount: v.number(),
});

/** For each table that an import writes to, in deletion order, the condition under which nothing else needs a row. */
const UNREFERENCED_CONDITIONS = {
  symptom_entry: 'TRUE',
  steroid_dose: 'TRUE',
  symptom: 'NOT EXISTS (SELECT 1 FROM symptom_entry WHERE symptom_id = symptom.id)',
  symptom_trigger: 'id NOT IN (SELECT trigger_id FROM entry_trigger)',
};

export async function getLatestImport(executor: SqlExecutor): Promise<LatestImport | null> {
  return parseJson((await getProperty(executor, 'latest-import')) ?? '', importLogSchema);
}

/** Replaces the log of the previous import. */
export async function beginImportLog(transaction: SqlExecutor, summary: LatestImport): Promise<void> {
  await transaction.execute('DELETE FROM imported_record');
  await setProperty(transaction, 'latest-import', JSON.stringify(summary));
}

export async function logImportedRecords(
  transaction: SqlExecutor,
  table: keyof typeof UNREFERENCED_CONDITIONS,
  records: readonly { id: string }[],
): Promise<void> {
  await transaction.execute('INSERT INTO imported_record (table_name, record_id) SELECT ?, value FROM json_each(?)', [
    table,
    JSON.stringify(records.map(record => record.id)),
  ]);
}

function createLoggedCondition(table: string): string {
  return `id IN (SELECT record_id FROM imported_record WHERE table_name = '${table}')`;
}

async function countLoggedRecords(executor: SqlExecutor, table: string): Promise<number> {
  const row = await executor.queryRow<{ count: number }>(
    `SELECT count(*) AS count FROM ${table} WHERE ${createLoggedCondition(table)}`,
  );
  return row?.count ?? 0;
}

/**
 * Deletes the records of the latest import that the user has not edited, used or opened in a draft.
 * Restore honours their tombstones and import ignores them, so the file can be imported again with other choices.
 */
export async function undoLatestImport(transaction: SqlExecutor, now: Instant): Promise<UndoResult> {
  const removedCounts: Record<string, number> = {};
  for (const [table, isUnreferenced] of Object.entries(UNREFERENCED_CONDITIONS)) {
    const condition = `${createLoggedCondition(table)} AND updated_at = ${NEVER_EDITED} AND ${isUnreferenced}
      AND NOT EXISTS (SELECT 1 FROM (SELECT content FROM entry_draft UNION ALL SELECT content FROM form_draft)
        WHERE instr(content, ${table}.id))`;
    await transaction.execute(
      `INSERT OR REPLACE INTO tombstone (id, deleted_at, is_undone_import) SELECT id, ?, 1 FROM ${table} WHERE ${condition}`,
      [now],
    );
    const loggedCount = await countLoggedRecords(transaction, table);
    await transaction.execute(`DELETE FROM ${table} WHERE ${condition}`);
    removedCounts[table] = loggedCount - (await countLoggedRecords(transaction, table));
  }
  const keptItems = await transaction.queryRows<{ name: string }>(
    `SELECT name FROM symptom WHERE ${createLoggedCondition('symptom')}
     UNION SELECT name FROM symptom_trigger WHERE ${createLoggedCondition('symptom_trigger')}`,
  );
  const result = {
    removedEntryCount: removedCounts.symptom_entry ?? 0,
    removedDoseCount: removedCounts.steroid_dose ?? 0,
    keptEntryCount: await countLoggedRecords(transaction, 'symptom_entry'),
    keptDoseCount: await countLoggedRecords(transaction, 'steroid_dose'),
    keptNames: keptItems.map(({ name }) => name),
  };
  await transaction.execute('DELETE FROM imported_record');
  await deleteProperty(transaction, 'latest-import');
  return result;
}
