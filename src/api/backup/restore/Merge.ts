import type {
  DeletedRecords,
  RecordSelection,
  RestoreAnswer,
  RestoreChoices,
  RestoreQuestion,
  RestoreSide,
} from '../../../utils/backup/types';
import { getFutureLimit } from '../../../utils/date/recordTime';
import type { Instant } from '../../../utils/date/types';
import type { DescriptionContext } from '../../../utils/history/describeHistoryItem';
import type { SqlExecutor } from '../../database/Database';

/** The state that the steps of one merge share. */
export interface Merge extends DescriptionContext {
  transaction: SqlExecutor;
  archiveReader: SqlExecutor;
  now: Instant;
  archiveCreatedAt: Instant;
  /** The photo files that a repair, which awaits this restore, left without a row. */
  orphanedPhotoPaths: string[];
  choices: RestoreChoices;
  questions: RestoreQuestion[];
  omissions: string[];
  deletedRecords: Record<RestoreSide, DeletedRecords>;
}

/** Adds `question` to the preview and returns its answer. Until it has one, the merge continues as for `phone`. */
export function askQuestion({ choices, questions }: Merge, question: RestoreQuestion): RestoreAnswer {
  questions.push(question);
  return question.options.find(option => option.value === choices.answers[question.id])?.value ?? 'phone';
}

/**
 * What the merge does with a record that `work.change` lists. `added` and `updated` rows are copied from the archive.
 * A `combined` record is written by its own step, an `excluded` one stays deleted, and a `removed` one is deleted.
 */
export type ChangeStatus = 'added' | 'updated' | 'combined' | 'excluded' | 'removed';

/** Returns the subquery of the ids of `table` that have one of `statuses`. */
export function selectChangedIds(table: string, ...statuses: ChangeStatus[]): string {
  return `(SELECT id FROM work.change WHERE table_name = '${table}' AND status IN ('${statuses.join(`','`)}'))`;
}

/** Returns the condition that `id` is selected. It binds `selection.toggledIds` as JSON. */
export function matchSelection({ isAllSelected }: RecordSelection): string {
  return `id ${isAllSelected ? 'NOT IN' : 'IN'} (SELECT value FROM json_each(?))`;
}

/**
 * Returns the condition that a wrong clock stamped `local` or `incoming`, so that `updated_at` cannot order the two.
 * The archive's creation time exposes such a stamp even after the real time has passed it.
 */
export function matchUnorderedVersions({ now, archiveCreatedAt }: Merge): string {
  return `(local.updated_at > ${getFutureLimit(now)} OR incoming.updated_at > ${getFutureLimit(Math.min(now, archiveCreatedAt))})`;
}

export async function setStatus(
  transaction: SqlExecutor,
  table: string,
  id: string,
  status: ChangeStatus | null,
): Promise<void> {
  await transaction.execute('DELETE FROM work.change WHERE table_name = ? AND id = ?', [table, id]);
  if (status) await transaction.execute('INSERT INTO work.change VALUES (?, ?, ?)', [table, id, status]);
}
