import { groupBy } from '../../utils/collection/groupBy';
import { getImportIdPrefix } from '../../utils/import/importIds';
import { matchOccurrences, type RowContent, type StoredOccurrence } from '../../utils/import/matchOccurrences';
import { parseDiary } from '../../utils/import/parseDiary';
import type {
  ImportMapping,
  ImportPlan,
  ImportTable,
  ParsedDiary,
  ParsedDose,
  ParsedEntry,
  ParsedRecord,
} from '../../utils/import/types';
import { processInBatches } from '../../utils/task/processInBatches';
import { createSubtask, type TaskOptions } from '../../utils/task/task';
import type { SqlExecutor } from '../database/Database';
import type { JournalContext } from '../JournalContext';

interface ImportTarget<Value> {
  table: string;
  contentColumns: string;
  getContent(record: Value): RowContent;
}

const ENTRY_TARGET: ImportTarget<ParsedEntry> = {
  table: 'symptom_entry',
  contentColumns: 'severity AS value, notes',
  getContent: ({ severity, notes }) => ({ value: severity, notes }),
};

const DOSE_TARGET: ImportTarget<ParsedDose> = {
  table: 'steroid_dose',
  contentColumns: `dose_mg AS value, '' AS notes`,
  getContent: ({ doseMg }) => ({ value: doseMg, notes: '' }),
};

const SKIP_REASONS = {
  deleted: 'You imported this before and then deleted it.',
  different: 'You imported this before with a different value or note, which stays. You can edit it in History.',
  dayHasDose: 'This day keeps the steroid dose that is already in your journal.',
};

/** Returns the records and tombstones whose id starts with one of `prefixes`. An undone import's are left out. */
function listStoredOccurrences(
  executor: SqlExecutor,
  { table, contentColumns }: ImportTarget<never>,
  prefixes: string[],
): Promise<StoredOccurrence[]> {
  const hasPrefix = `stored.id BETWEEN prefix.value AND prefix.value || 'g'`;
  const prefixesJson = JSON.stringify(prefixes);
  return executor.queryRows(
    `SELECT stored.id, ${contentColumns}, iif(updated_at, 'edited', 'unedited') AS state
       FROM json_each(?) AS prefix CROSS JOIN ${table} AS stored ON ${hasPrefix}
     UNION ALL SELECT stored.id, NULL, '', 'deleted'
       FROM json_each(?) AS prefix CROSS JOIN tombstone AS stored ON ${hasPrefix} AND NOT is_undone_import`,
    [prefixesJson, prefixesJson],
  );
}

/** Removes from `diary` the records that the journal has or once had, and the doses of days that have a dose. */
export async function excludeStoredRecords(
  executor: SqlExecutor,
  diary: ParsedDiary,
  task: TaskOptions,
): Promise<ImportPlan> {
  const skippedRows = [...diary.skippedRows];
  let existingRecordCount = 0;

  async function selectNewRecords<Value extends ParsedRecord>(
    kind: ImportTarget<Value>,
    records: Value[],
    subtask: TaskOptions,
  ): Promise<Value[]> {
    const newRecords: Value[] = [];
    await processInBatches([...groupBy(records, record => getImportIdPrefix(record.id))], subtask, async groups => {
      const occurrences = await listStoredOccurrences(
        executor,
        kind,
        groups.map(([prefix]) => prefix),
      );
      const occurrencesByPrefix = groupBy(occurrences, stored => getImportIdPrefix(stored.id));
      for (const [prefix, group] of groups) {
        for (const { record, status } of matchOccurrences(
          group,
          occurrencesByPrefix.get(prefix) ?? [],
          kind.getContent,
        )) {
          if (status === 'new') newRecords.push(record);
          else if (status === 'existing') existingRecordCount += 1;
          else skippedRows.push({ lineNumber: record.lineNumber, reason: SKIP_REASONS[status] });
        }
      }
    });
    return newRecords;
  }

  const entries = await selectNewRecords(ENTRY_TARGET, diary.entries, createSubtask(task, 0, 0.9));
  const newDoses = await selectNewRecords(DOSE_TARGET, diary.doses, createSubtask(task, 0.9, 1));
  const doseDays = await executor.queryRows<{ local_date: string }>('SELECT DISTINCT local_date FROM steroid_dose');
  const datesWithDose = new Set(doseDays.map(row => row.local_date));
  for (const { lineNumber, time } of newDoses) {
    if (datesWithDose.has(time.localDate)) skippedRows.push({ lineNumber, reason: SKIP_REASONS.dayHasDose });
  }
  return {
    diary,
    entries,
    doses: newDoses.filter(dose => !datesWithDose.has(dose.time.localDate)),
    skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
    existingRecordCount,
  };
}

/** Returns what importing `table` would add, without storing anything. */
export async function planImport(
  { clock, database }: JournalContext,
  table: ImportTable,
  mapping: ImportMapping,
  task: TaskOptions,
): Promise<ImportPlan> {
  const diary = await parseDiary(table, mapping, clock, createSubtask(task, 0, 0.8));
  return excludeStoredRecords(database, diary, createSubtask(task, 0.8, 1));
}
