import { groupBy } from '../../utils/collection/groupBy';
import type { EntryIndex, IndexedEntry } from '../../utils/import/diary/EntryIndex';
import { parseDiary } from '../../utils/import/diary/parseDiary';
import type { ImportMapping } from '../../utils/import/mapping/types';
import {
  getDatePrefix,
  hashName,
  NAME_HASH_LENGTH,
  NAME_HASH_OFFSET,
  parseImportId,
} from '../../utils/import/plan/importIds';
import { proposeMatches } from '../../utils/import/plan/symptomMatches';
import type { FormerName, ImportAnalysis, SymptomMatch } from '../../utils/import/plan/types';
import type { ImportTable } from '../../utils/import/table/types';
import { mapInSlices } from '../../utils/import/timeSlices';
import { createSubtask, type TaskOptions } from '../../utils/task/task';
import type { SqlExecutor } from '../database/Database';
import type { JournalContext } from '../JournalContext';
import { symptomRepository } from '../logging/catalog/symptomRepository';
import { loadStoredMatches } from './choiceRepository';

const SAMPLES_PER_NAME = 20;

/** The SQL expression for the name's hash in the `id` of an imported record. */
export const NAME_HASH_EXPRESSION = `substr(stored.id, ${NAME_HASH_OFFSET + 1}, ${NAME_HASH_LENGTH})`;

/** Compares a sample of each name's stored entries, on the dates of `entries`, with the file's at the same times. */
async function compareFormerNames(
  executor: SqlExecutor,
  entries: EntryIndex,
  matches: readonly [nameHash: string, match: SymptomMatch][],
  task: TaskOptions,
): Promise<FormerName[]> {
  if (matches.length === 0) return [];
  const formerNames = new Map<string, FormerName>(
    matches.map(([nameHash, match]) => [
      nameHash,
      { nameHash, match, severities: [], agreementCounts: new Uint8Array(entries.names.length) },
    ]),
  );
  const dates = entries.listSourceDates().sort();
  // Many symptoms are 0 on the same days, so other ratings come first.
  const rows = await executor.queryRows<{ id: string; severity: number }>(
    `SELECT id, severity FROM (
       SELECT id, severity, row_number() OVER (PARTITION BY ${NAME_HASH_EXPRESSION} ORDER BY severity = 0, id DESC) AS rank
       FROM symptom_entry AS stored
       WHERE id BETWEEN ? AND ? || 'g' AND updated_at = 0 AND ${NAME_HASH_EXPRESSION} IN (SELECT value FROM json_each(?))
     ) WHERE rank <= ${SAMPLES_PER_NAME} ORDER BY id`,
    [getDatePrefix(dates[0] ?? ''), getDatePrefix(dates.at(-1) ?? ''), JSON.stringify([...formerNames.keys()])],
  );
  let day: { sourceDate: string; entriesByRating: Map<string, IndexedEntry[]> } | undefined;
  await mapInSlices(rows, task, ({ id, severity }) => {
    const { sourceDate, timeNumber, nameHash } = parseImportId(id);
    if (entries.countEntries(sourceDate) === 0) return;
    if (day?.sourceDate !== sourceDate) {
      day = {
        sourceDate,
        entriesByRating: groupBy(entries.listEntries(sourceDate), entry => `${entry.timeNumber} ${entry.value}`),
      };
    }
    const { severities, agreementCounts } = formerNames.get(nameHash) as FormerName;
    severities.push(severity);
    for (const nameIndex of new Set(
      day.entriesByRating.get(`${timeNumber} ${severity}`)?.map(entry => entry.nameIndex),
    )) {
      agreementCounts[nameIndex] = (agreementCounts[nameIndex] ?? 0) + 1;
    }
  });
  return [...formerNames.values()];
}

/** Reads `table` by `mapping`, and proposes a match for each of its symptoms. It stores nothing. */
export async function analyzeImport(
  { clock, database }: JournalContext,
  table: ImportTable,
  mapping: ImportMapping,
  task: TaskOptions,
): Promise<ImportAnalysis> {
  const symptoms = await symptomRepository.listItems(database);
  const diary = await parseDiary(table, mapping, { clock, symptoms }, task);
  const finalTask = createSubtask(task, 1, 1);
  const names = await mapInSlices(diary.entries.names, finalTask, name => ({
    name,
    nameHash: hashName('entry', name),
  }));
  const matchesByHash = await loadStoredMatches(database);
  const fileHashes = new Set(names.map(({ nameHash }) => nameHash));
  const absentMatches = [...matchesByHash].filter(([nameHash]) => !fileHashes.has(nameHash));
  const formerNames = await compareFormerNames(database, diary.entries, absentMatches, finalTask);
  const fileSymptoms = await proposeMatches(names, { symptoms, matchesByHash }, formerNames, finalTask);
  return { diary, symptoms, fileSymptoms, formerNames };
}
