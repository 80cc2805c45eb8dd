import { type CatalogVersion, planCatalogMerge } from '../../../utils/backup/planCatalogMerge';
import { forEachWithProgress } from '../../../utils/task/forEachWithProgress';
import type { TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import { insertRows } from '../../database/insertRows';
import { CATALOG_TABLES, RECORD_TABLES, type RecordTable } from '../../database/tableRegistry';
import { selectChangedIds } from './compareWithArchive';
import { copyArchiveRows } from './copyArchiveRows';
import { mergeMetadata } from './mergeMetadata';
import { removeMedicationOverlaps } from './removeMedicationOverlaps';

async function mergeCatalog(transaction: SqlExecutor, table: string): Promise<void> {
  const listVersions = (schema: string): Promise<CatalogVersion[]> =>
    transaction.queryRows(`SELECT id, name_key AS nameKey, updated_at AS updatedAt FROM ${schema}.${table}`);
  const plan = planCatalogMerge(await listVersions('main'), await listVersions('archive'));

  const isAccepted = 'id IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(plan.acceptedIds)];
  // UNIQUE is checked row by row, so two items that swap names first release them. No real key starts with a space.
  await transaction.execute(`UPDATE main.${table} SET name_key = ' ' || id WHERE ${isAccepted}`, parameters);
  await copyArchiveRows(transaction, table, isAccepted, parameters);
  const aliases = [...plan.localIdsByIncomingId].map(([id, localId]) => ({ table_name: table, id, local_id: localId }));
  await insertRows(transaction, 'work.alias', aliases);
}

async function mergeRecords(transaction: SqlExecutor, { name: table, children = [] }: RecordTable): Promise<void> {
  for (const { name, parentColumn } of children) {
    await transaction.execute(`DELETE FROM main.${name} WHERE ${parentColumn} IN ${selectChangedIds(table)}`);
  }
  await copyArchiveRows(transaction, table, `id IN ${selectChangedIds(table)}`);
  for (const { name, parentColumn } of children) {
    await copyArchiveRows(transaction, name, `${parentColumn} IN ${selectChangedIds(table)}`);
  }
}

/** Merges the catalogs, the metadata and every record that `work.change` lists. Rows never enter JavaScript. */
export async function mergeTables(transaction: SqlExecutor, task: TaskOptions): Promise<void> {
  for (const table of CATALOG_TABLES) await mergeCatalog(transaction, table);
  await forEachWithProgress(RECORD_TABLES, task, table => mergeRecords(transaction, table));
  await removeMedicationOverlaps(transaction);
  await mergeMetadata(transaction);
}
