import { getToday, resolveRecordTime } from '../../utils/date/recordTime';
import type { Instant } from '../../utils/date/types';
import { memoizeParser } from '../../utils/import/cellText';
import { ImportRefusedError } from '../../utils/import/importLimits';
import { toStoredMapping } from '../../utils/import/mapping/storedMapping';
import type { ImportMapping } from '../../utils/import/mapping/types';
import { forEachEntryBatch, type PlannedEntry } from '../../utils/import/plan/forEachEntryBatch';
import { listQuestions } from '../../utils/import/plan/importQuestions';
import { getSymptomMatch } from '../../utils/import/plan/symptomMatches';
import type { ImportAnalysis, ImportPlan, ImportSummary, SymptomMatches } from '../../utils/import/plan/types';
import { mapInSlices } from '../../utils/import/timeSlices';
import { createEmptyDetails } from '../../utils/logging/entry/createEmptyDetails';
import type { OrganId } from '../../utils/logging/entry/organs';
import type { SymptomEntry } from '../../utils/logging/entry/types';
import { createCustomItem } from '../../utils/record/catalogNames';
import type { CatalogItem } from '../../utils/record/types';
import { processInBatches } from '../../utils/task/processInBatches';
import { createSubtask, reportProgress, type TaskOptions } from '../../utils/task/task';
import { capitalizeFirstLetter } from '../../utils/text/format';
import { getNameKey } from '../../utils/text/names';
import { DOSE_DEFAULTS } from '../../utils/treatment/dose/createDose';
import type { SqlExecutor } from '../database/Database';
import { NEVER_EDITED } from '../database/recordRepository';
import type { JournalContext } from '../JournalContext';
import { symptomRepository } from '../logging/catalog/symptomRepository';
import { triggerRepository } from '../logging/catalog/triggerRepository';
import { insertEntries } from '../logging/entry/entryRepository';
import { doseRepository } from '../treatment/dose/doseRepository';
import { saveMapping, saveMatches } from './choiceRepository';
import { beginImportLog, logImportedRecords } from './importLog';
import { planImport } from './planImport';

/** The day's last record wins, so a dose recorded in Firn at any hour replaces an imported one. */
const DOSE_TIME = '00:00';

export interface ImportRequest {
  fileName: string;
  /** The mapping that the user's choices are stored as changes to. */
  proposedMapping: ImportMapping;
  analysis: ImportAnalysis;
  corrections: SymptomMatches;
}

interface ResolvedMatch {
  nameHash: string;
  symptomId: string;
  organIds: OrganId[];
}

function mapIdsByNameKey(items: readonly CatalogItem[]): Map<string, string> {
  return new Map(items.map(({ id, name }) => [getNameKey(name), id]));
}

function addCustomItem(newItems: CatalogItem[], name: string): string {
  const item = createCustomItem(capitalizeFirstLetter(name));
  newItems.push(item);
  return item.id;
}

/** Creates the symptoms that new entries need, and remembers every match. Returns the matches by name hash. */
async function storeMatches(
  transaction: SqlExecutor,
  { analysis, corrections }: ImportRequest,
  { summary }: ImportPlan,
  now: Instant,
): Promise<Map<string, ResolvedMatch>> {
  const symptomIdsByKey = mapIdsByNameKey(await symptomRepository.listItems(transaction));
  const newSymptoms: CatalogItem[] = [];
  const matchLists = await mapInSlices(analysis.fileSymptoms, {}, (fileSymptom, nameIndex): ResolvedMatch[] => {
    const { name, nameHash } = fileSymptom;
    const match = getSymptomMatch(fileSymptom, corrections);
    const symptomId = match.symptomId ?? symptomIdsByKey.get(getNameKey(name));
    if (!symptomId && !summary.entryCountsByName[nameIndex]) return [];
    return [{ nameHash, symptomId: symptomId ?? addCustomItem(newSymptoms, name), organIds: match.organIds }];
  });
  const matches = matchLists.flat();
  await symptomRepository.insertRecords(
    transaction,
    newSymptoms.map(item => ({ ...item, isRespiratory: false })),
    NEVER_EDITED,
  );
  await logImportedRecords(transaction, 'symptom', newSymptoms);
  await saveMatches(transaction, matches, now);
  return new Map(matches.map(match => [match.nameHash, match]));
}

/** Returns a function that inserts a batch of entries, after the custom triggers that it needs. */
async function createEntryWriter(
  transaction: SqlExecutor,
  matchesByHash: ReadonlyMap<string, ResolvedMatch>,
  now: Instant,
): Promise<(batch: PlannedEntry[]) => Promise<void>> {
  const triggerIdsByKey = mapIdsByNameKey(await triggerRepository.listItems(transaction));
  const newTriggers: CatalogItem[] = [];
  const resolveTriggerId = memoizeParser(
    name => triggerIdsByKey.get(getNameKey(name)) ?? addCustomItem(newTriggers, name),
  );

  function toEntry({
    id,
    time,
    fileSymptom,
    severity,
    sleepQuality,
    organIds,
    triggerNames,
    notes,
  }: PlannedEntry): SymptomEntry {
    const match = matchesByHash.get(fileSymptom.nameHash) as ResolvedMatch;
    return {
      id,
      time,
      symptomId: match.symptomId,
      severity,
      ...createEmptyDetails(),
      sleepQuality,
      organIds: organIds.length > 0 ? organIds : match.organIds,
      triggerIds: triggerNames.map(resolveTriggerId),
      notes,
      source: 'import',
    };
  }

  return async batch => {
    const entries = batch.map(toEntry);
    await triggerRepository.insertRecords(transaction, newTriggers, NEVER_EDITED);
    await insertEntries(transaction, entries, now);
    await logImportedRecords(transaction, 'symptom_trigger', newTriggers.splice(0));
    await logImportedRecords(transaction, 'symptom_entry', entries);
  };
}

/** Stores the new records of `request` and the user's choices in one transaction, which cancellation rolls back. */
export async function storeImport(
  { clock, database }: JournalContext,
  request: ImportRequest,
  task: TaskOptions,
): Promise<ImportSummary> {
  const { fileName, proposedMapping, analysis, corrections } = request;
  const { table, mapping } = analysis.diary;
  const openQuestion = listQuestions(analysis, mapping, corrections).find(question => question.isOpen);
  if (openQuestion) throw new ImportRefusedError(openQuestion.title);

  return database.runTransaction(async transaction => {
    // The journal may have changed since the preview.
    const plan = await planImport(transaction, analysis, corrections, createSubtask(task, 0, 0.1));
    const { entryCount, doseCount } = plan.summary;
    if (entryCount + doseCount === 0) return plan.summary;

    const now = clock.getNow();
    await beginImportLog(transaction, { fileName, localDate: getToday(clock), entryCount, doseCount });
    await saveMapping(transaction, toStoredMapping(table.headers, proposedMapping, mapping), now);
    await processInBatches(plan.doses, createSubtask(task, 0.1, 0.15), async batch => {
      const doses = batch.map(({ id, localDate, drug, doseMg, isContinuationUnknown }) => ({
        id,
        ...DOSE_DEFAULTS,
        time: resolveRecordTime(localDate, DOSE_TIME, clock),
        drug,
        doseMg,
        alternateDoseMg: null,
        isContinuationUnknown,
        source: 'import' as const,
      }));
      await doseRepository.insertRecords(transaction, doses, now);
      await logImportedRecords(transaction, 'steroid_dose', doses);
    });
    const writeEntries = await createEntryWriter(transaction, await storeMatches(transaction, request, plan, now), now);
    await forEachEntryBatch(analysis, plan, createSubtask(task, 0.15, 0.99), writeEntries);
    await reportProgress(task, 1);
    return plan.summary;
  });
}
