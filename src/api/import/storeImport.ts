import { getToday } from '../../utils/date/recordTime';
import type { Instant } from '../../utils/date/types';
import { memoizeParser } from '../../utils/import/cellText';
import { getSymptomMatch } from '../../utils/import/summarizePlan';
import type { ImportPlan, ParsedEntry, SymptomMatches } from '../../utils/import/types';
import { createEmptyDetails } from '../../utils/logging/entry/createEmptyDetails';
import type { OrganId } from '../../utils/logging/entry/organs';
import type { SymptomEntry } from '../../utils/logging/entry/types';
import { createId } from '../../utils/record/createId';
import type { CatalogItem } from '../../utils/record/types';
import { processInBatches } from '../../utils/task/processInBatches';
import { createSubtask, type TaskOptions } from '../../utils/task/task';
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
import { beginImportLog, logImportedRecords } from './importLog';
import { excludeStoredRecords } from './planImport';

export interface ImportRequest {
  fileName: string;
  plan: ImportPlan;
  matches: SymptomMatches;
}

/** Returns a function that inserts a batch of entries, after the custom symptoms and triggers that it needs. */
async function createEntryWriter(
  transaction: SqlExecutor,
  matches: SymptomMatches,
  now: Instant,
): Promise<(batch: ParsedEntry[]) => Promise<void>> {
  const symptoms = await symptomRepository.listItems(transaction);
  const triggerIdsByKey = new Map(
    (await triggerRepository.listItems(transaction)).map(({ id, name }) => [getNameKey(name), id]),
  );
  const newSymptoms: CatalogItem[] = [];
  const newTriggers: CatalogItem[] = [];

  function addCustomItem(newItems: CatalogItem[], name: string): string {
    const id = createId();
    newItems.push({ id, name: capitalizeFirstLetter(name), isCustom: true, isHidden: false });
    return id;
  }
  const resolveSymptom = memoizeParser((name): { symptomId: string; organIds: OrganId[] } => {
    const match = getSymptomMatch(name, symptoms, matches);
    return { ...match, symptomId: match.symptomId ?? addCustomItem(newSymptoms, name) };
  });
  const resolveTriggerId = memoizeParser(
    name => triggerIdsByKey.get(getNameKey(name)) ?? addCustomItem(newTriggers, name),
  );

  function toEntry({ id, time, symptomName, severity, organIds, triggerNames, notes }: ParsedEntry): SymptomEntry {
    const symptom = resolveSymptom(symptomName);
    return {
      id,
      time,
      symptomId: symptom.symptomId,
      severity,
      ...createEmptyDetails(),
      organIds: organIds.length > 0 ? organIds : symptom.organIds,
      triggerIds: triggerNames.map(resolveTriggerId),
      notes,
      source: 'import',
    };
  }

  return async batch => {
    const entries = batch.map(toEntry);
    await symptomRepository.insertRecords(
      transaction,
      newSymptoms.map(item => ({ ...item, isRespiratory: false })),
      NEVER_EDITED,
    );
    await triggerRepository.insertRecords(transaction, newTriggers, NEVER_EDITED);
    await insertEntries(transaction, entries, now);
    await logImportedRecords(transaction, 'symptom', newSymptoms.splice(0));
    await logImportedRecords(transaction, 'symptom_trigger', newTriggers.splice(0));
    await logImportedRecords(transaction, 'symptom_entry', entries);
  };
}

/** Stores `request.plan` in one transaction, which cancellation rolls back. Returns what was stored. */
export function storeImport(
  { clock, database }: JournalContext,
  request: ImportRequest,
  task: TaskOptions,
): Promise<ImportPlan> {
  return database.runTransaction(async transaction => {
    // The journal may have changed since the preview.
    const plan = await excludeStoredRecords(transaction, request.plan.diary, createSubtask(task, 0, 0.1));
    const { entries, doses } = plan;
    if (entries.length + doses.length > 0) {
      const now = clock.getNow();
      await beginImportLog(transaction, {
        fileName: request.fileName,
        localDate: getToday(clock),
        entryCount: entries.length,
        doseCount: doses.length,
      });
      await doseRepository.insertRecords(
        transaction,
        doses.map(dose => ({ ...DOSE_DEFAULTS, ...dose, alternateDoseMg: null, source: 'import' })),
        now,
      );
      await logImportedRecords(transaction, 'steroid_dose', doses);
      await processInBatches(
        entries,
        createSubtask(task, 0.1, 1),
        await createEntryWriter(transaction, request.matches, now),
      );
    }
    return plan;
  });
}
