import type { RecordLoss, RepairReport } from '../../../utils/backup/repairReport';
import { createId } from '../../../utils/record/createId';
import type { TaskOptions } from '../../../utils/task/task';
import { countRowsByTable } from '../../database/schemaInfo';
import { CATALOG_TABLES, RECORD_TABLES } from '../../database/tableRegistry';
import { DATABASE_FILE_NAME, getJournalPath, PHOTO_DIRECTORY_NAME } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { filterUnreferencedPaths } from '../../logging/photo/photoRepository';
import { listPhotoFiles } from '../photoFiles';
import { DAMAGED_COPIES_DIRECTORY_NAME } from './damagedCopies';
import { type LostRowCounts, rebuildJournal } from './rebuildJournal';

/** Returns the directory, relative to the journal's, of the damaged files. A resumed repair reuses its copy. */
async function copyDamagedFiles({ fileStore, repairStore, sqlDatabase }: JournalContext): Promise<string> {
  const state = await repairStore.loadState();
  if (state?.status === 'copied') return state.copyDirectory;
  const copyDirectory = `${DAMAGED_COPIES_DIRECTORY_NAME}/${createId()}`;
  const path = getJournalPath(fileStore, copyDirectory);
  await fileStore.createDirectory(path);
  try {
    await sqlDatabase.copyJournalFiles(path);
  } catch (error) {
    await fileStore.removePath(path);
    throw error;
  }
  await repairStore.saveState({ status: 'copied', copyDirectory });
  return copyDirectory;
}

async function createReport(
  { database, fileStore }: JournalContext,
  lostRowCounts: LostRowCounts | null,
): Promise<RepairReport> {
  const rowCounts = await countRowsByTable(database);
  const otherTables = new Set(lostRowCounts?.keys());
  const hasLoss = (tables: readonly string[]): boolean => tables.filter(table => otherTables.delete(table)).length > 0;
  const recordLosses = RECORD_TABLES.flatMap(({ kind, name, children = [] }): RecordLoss[] => {
    const lostCount = lostRowCounts?.get(name);
    return hasLoss([name, ...children.map(child => child.name)])
      ? [{ kind, lostCount: lostCount === undefined ? 0 : lostCount }]
      : [];
  });
  return {
    isFileUnreadable: lostRowCounts === null,
    copiedRecordCount: RECORD_TABLES.reduce((sum, { name }) => sum + (rowCounts[name] ?? 0), 0),
    recordLosses,
    hasLostNames: hasLoss(CATALOG_TABLES),
    hasOtherLosses: otherTables.size > 0,
    orphanedPhotoPaths: await filterUnreferencedPaths(database, [...(await listPhotoFiles(fileStore)).keys()]),
  };
}

/** Keeps a copy of the damaged journal, and replaces it with one that holds every readable row. It can be repeated. */
export async function repairJournal(context: JournalContext, task: TaskOptions): Promise<RepairReport> {
  const { database, fileStore, repairStore } = context;
  await database.close();
  const copyDirectory = await copyDamagedFiles(context);
  const damagedPath = getJournalPath(fileStore, `${copyDirectory}/${DATABASE_FILE_NAME}`);
  const lostRowCounts = await rebuildJournal(
    context,
    (await fileStore.getFileSize(damagedPath)) ? damagedPath : null,
    task,
  );
  const report = await createReport(context, lostRowCounts);
  await repairStore.saveState({ status: 'repaired', copyDirectory, report, isReportShown: false });
  return report;
}

/** Ends the wait for a restore, if any. Photos that still have no entry move to the damaged copy, so none is deleted. */
export async function finishRepair({ database, fileStore, repairStore }: JournalContext): Promise<void> {
  const state = await repairStore.loadState();
  if (state?.status !== 'repaired') return;
  const directory = getJournalPath(fileStore, state.copyDirectory);
  const photoFiles = await listPhotoFiles(fileStore);
  await fileStore.createDirectory(`${directory}/${PHOTO_DIRECTORY_NAME}`);
  for (const path of await filterUnreferencedPaths(database, state.report.orphanedPhotoPaths)) {
    if (photoFiles.has(path)) await fileStore.moveFile(getJournalPath(fileStore, path), `${directory}/${path}`);
  }
  await repairStore.clearState();
}
