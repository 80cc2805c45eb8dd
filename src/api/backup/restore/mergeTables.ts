import { forEachWithProgress } from '../../../utils/task/forEachWithProgress';
import type { TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import { syncBuiltInNames } from '../../database/syncBuiltInNames';
import { CATALOG_TABLES, RECORD_TABLES, type RecordTable } from '../../database/tableRegistry';
import { releaseSurplusSlots } from '../../treatment/medication/intakeRepository';
import { selectChangedIds } from './compareWithArchive';
import { copyArchiveRows } from './copyArchiveRows';
import { mergeCatalog } from './mergeCatalog';
import { mergeImportChoices } from './mergeImportChoices';
import { mergeMetadata } from './mergeMetadata';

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
  await syncBuiltInNames(transaction);
  await forEachWithProgress(RECORD_TABLES, task, table => mergeRecords(transaction, table));
  await releaseSurplusSlots(transaction);
  await mergeImportChoices(transaction);
  await mergeMetadata(transaction);
}
