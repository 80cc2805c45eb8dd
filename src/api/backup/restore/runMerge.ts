import { listTreatmentChanges, listTreatmentStates, type TreatmentState } from '../../../utils/backup/treatmentChanges';
import type { MergeCounts, MergeOutcome, RestoreChoices } from '../../../utils/backup/types';
import { createDateFormatter } from '../../../utils/date/dateFormatter';
import { MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { RecordKind } from '../../../utils/record/recordKinds';
import { forEachWithProgress } from '../../../utils/task/forEachWithProgress';
import type { TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import { syncBuiltInNames } from '../../database/syncBuiltInNames';
import { CATALOG_TABLES, RECORD_TABLES, type RecordTable } from '../../database/tableRegistry';
import type { JournalContext } from '../../JournalContext';
import { loadSteroidRecords } from '../../treatment/dose/loadSteroidRecords';
import { deduplicateSlotAnswers } from '../../treatment/medication/intakeRepository';
import { loadCurrentLogs } from '../../treatment/medication/loadMedicationLogs';
import type { UnpackedArchive } from '../archive/unpackArchive';
import { alignRatingIds } from './alignRatingIds';
import { createArchiveReader } from './attachArchive';
import { askAboutFutureVersions, classifyRecords, listReplacedTexts } from './classifyRecords';
import { copyArchiveRows } from './copyArchiveRows';
import { loadSteroidState } from './loadSteroidState';
import { type Merge, selectChangedIds } from './Merge';
import { mergeCatalog } from './mergeCatalog';
import { listReplacedRatings, mergeDayLogs, normalizeRatings } from './mergeDayLogs';
import { applyArchiveDeletions } from './mergeDeletions';
import { mergeImportChoices } from './mergeImportChoices';
import { removeDuplicateIntakes } from './mergeIntakes';
import { mergeMedications } from './mergeMedications';
import { mergeMetadata } from './mergeMetadata';
import { listOmittedPhotos, reattachOrphanedPhotos } from './mergePhotos';
import { mergeProfile } from './mergeProfile';
import { mergeSteroid } from './mergeSteroid';

interface MergeRule {
  /** Whether the kind decides what is due, so that a preview must copy its rows too. */
  isTreatment: boolean;
  /** They run after the records are classified, and before they are copied. */
  steps: ((merge: Merge, table: RecordTable) => Promise<void>)[];
  /** The free-text columns whose replaced values the preview quotes. */
  textColumns?: string[];
}

const DEFAULT_RULE: MergeRule = { isTreatment: false, steps: [askAboutFutureVersions] };

const RULES_BY_KIND: Record<RecordKind, MergeRule> = {
  'day-log': { isTreatment: false, steps: [askAboutFutureVersions, mergeDayLogs] },
  entry: {
    isTreatment: false,
    steps: [askAboutFutureVersions, listReplacedRatings, reattachOrphanedPhotos, listOmittedPhotos],
    textColumns: ['notes'],
  },
  'symptom-free-day': DEFAULT_RULE,
  fss: DEFAULT_RULE,
  'fatigue-rating': DEFAULT_RULE,
  dose: { ...DEFAULT_RULE, isTreatment: true },
  course: { ...DEFAULT_RULE, isTreatment: true, textColumns: ['taper_notes'] },
  medication: { isTreatment: true, steps: [mergeMedications] },
  intake: { isTreatment: true, steps: [askAboutFutureVersions, removeDuplicateIntakes] },
  visit: { ...DEFAULT_RULE, textColumns: ['questions', 'notes'] },
  'test-result': DEFAULT_RULE,
  event: { ...DEFAULT_RULE, textColumns: ['note'] },
};

export interface MergeRequest {
  archive: UnpackedArchive;
  choices: RestoreChoices;
  /** Skips the copies that cannot change the outcome. The caller must roll back. */
  isPreview: boolean;
  task: TaskOptions;
}

async function copyRecords(transaction: SqlExecutor, { name: table, children = [] }: RecordTable): Promise<void> {
  const ids = selectChangedIds(table, 'added', 'updated');
  for (const { name, parentColumn } of children)
    await transaction.execute(`DELETE FROM main.${name} WHERE ${parentColumn} IN ${ids}`);
  await copyArchiveRows(transaction, table, `id IN ${ids}`);
  for (const { name, parentColumn } of children) await copyArchiveRows(transaction, name, `${parentColumn} IN ${ids}`);
}

async function loadTreatmentStates(merge: Merge): Promise<TreatmentState[]> {
  const { transaction, today } = merge;
  const steroid = await loadSteroidRecords(transaction, { startDate: today, endDate: MAX_LOCAL_DATE });
  return listTreatmentStates(steroid, await loadCurrentLogs(transaction, today), merge);
}

async function countChanges(executor: SqlExecutor): Promise<MergeCounts> {
  const [counts] = await executor.queryRows<MergeCounts>(
    `SELECT count(*) FILTER (WHERE status = 'added') AS addedCount,
       count(*) FILTER (WHERE status IN ('updated', 'combined')) AS updatedCount,
       count(*) FILTER (WHERE status = 'removed') AS deletedCount FROM work.change`,
  );
  return counts as MergeCounts;
}

/** Merges the attached archive into the journal. A preview runs the same steps, so it cannot differ from the restore. */
export async function runMerge(
  { clock, device, repairStore }: JournalContext,
  transaction: SqlExecutor,
  { archive, choices, isPreview, task }: MergeRequest,
): Promise<MergeOutcome> {
  const repairState = await repairStore.loadState();
  const merge: Merge = {
    transaction,
    archiveReader: createArchiveReader(transaction),
    now: clock.getNow(),
    today: getToday(clock),
    dateFormatter: createDateFormatter(device.getPreferences()),
    archiveCreatedAt: Date.parse(archive.manifest.createdAt),
    orphanedPhotoPaths: repairState?.status === 'repaired' ? repairState.report.orphanedPhotoPaths : [],
    choices,
    questions: [],
    omissions: [],
    deletedRecords: { phone: { totalCount: 0, records: [] }, backup: { totalCount: 0, records: [] } },
  };
  const previousStates = await loadTreatmentStates(merge);
  for (const table of CATALOG_TABLES) await mergeCatalog(transaction, table);
  await syncBuiltInNames(transaction);
  await alignRatingIds(merge);
  await applyArchiveDeletions(merge);
  const phoneSteroid = await loadSteroidState(transaction, merge);
  await forEachWithProgress(RECORD_TABLES, task, async table => {
    const { isTreatment, steps, textColumns = [] } = RULES_BY_KIND[table.kind];
    for (const runStep of [classifyRecords, ...steps]) await runStep(merge, table);
    for (const column of textColumns) await listReplacedTexts(merge, table, column);
    if (isTreatment || !isPreview) await copyRecords(transaction, table);
  });
  if (!isPreview) await normalizeRatings(merge);
  await deduplicateSlotAnswers(transaction);
  await mergeSteroid(merge, phoneSteroid);
  await mergeImportChoices(transaction);
  await mergeProfile(merge);
  await mergeMetadata(transaction);
  await transaction.execute(`DELETE FROM main.tombstone WHERE id IN ${selectChangedIds('medication', 'added')}
     AND id NOT IN (SELECT id FROM archive.tombstone)`);

  const { questions, omissions, deletedRecords } = merge;
  const treatmentChanges = listTreatmentChanges(previousStates, await loadTreatmentStates(merge));
  return { counts: await countChanges(transaction), questions, treatmentChanges, omissions, deletedRecords };
}
