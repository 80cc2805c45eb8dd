import { groupBy } from '../../../utils/collection/groupBy';
import type { LocalTime } from '../../../utils/date/types';
import { formatCount } from '../../../utils/text/format';
import { matchToTimes } from '../../../utils/treatment/matchToTimes';
import { excludeFutureDated } from '../../database/timeColumns';
import { intakeRepository, selectFromIntakePeriod } from '../../treatment/medication/intakeRepository';
import { listArchiveColumns } from './copyArchiveRows';
import { type Merge, selectChangedIds, setStatus } from './Merge';

const TABLE = 'medication_intake';

/** An intake of each side, of one medication and date. `times` is the JSON of that date's merged schedule. */
type IntakePair = {
  id: string;
  local_id: string;
  name: string;
  time: LocalTime;
  local_time: LocalTime;
  times: string | null;
  is_replacement: number;
};

/** A re-entered medication can have other times of day, so each intake counts for the nearest one. */
function isSameSlot({ time, local_time: localTime, times }: IntakePair): boolean {
  const findSlotTime = (answeredTime: LocalTime): LocalTime | undefined =>
    [...matchToTimes(JSON.parse(times ?? '[]') as LocalTime[], [answeredTime], answer => answer).keys()][0];
  return findSlotTime(time) === findSlotTime(localTime);
}

/** Returns the pairs that answer one slot, nearest times first. No intake is in two of them. */
async function listDuplicatePairs({ transaction }: Merge): Promise<IntakePair[]> {
  const columns = await listArchiveColumns(transaction, TABLE, 'incoming');
  const medicationId = columns.find(({ name }) => name === 'medication_id')?.value;
  const pairs = await transaction.queryRows<IntakePair>(
    `SELECT incoming.id, local.id AS local_id, incoming.scheduled_time AS time, local.scheduled_time AS local_time,
       (SELECT name FROM main.medication WHERE id = local.medication_id) AS name,
       ${selectFromIntakePeriod('schedule', 'local')} -> 'times' AS times,
       incoming.status = 'taken' AND local.status = 'skipped' AS is_replacement
     FROM archive.${TABLE} AS incoming CROSS JOIN main.${TABLE} AS local INDEXED BY medication_intake_by_slot
     WHERE incoming.id IN ${selectChangedIds(TABLE, 'added')} AND ${excludeFutureDated(transaction, 'local.occurred_at')}
       AND local.scheduled_date = incoming.scheduled_date AND local.medication_id = ${medicationId}
       AND (local.scheduled_time = incoming.scheduled_time OR local.id NOT IN (SELECT id FROM archive.${TABLE}))
     ORDER BY abs(unixepoch(time) - unixepoch(local_time)), incoming.id, local.id`,
  );
  const pairedIds = new Set<string>();
  return pairs.filter(pair => {
    const isDuplicate = !pairedIds.has(pair.id) && !pairedIds.has(pair.local_id) && isSameSlot(pair);
    if (isDuplicate) pairedIds.add(pair.id).add(pair.local_id);
    return isDuplicate;
  });
}

/** Keeps one intake of each slot that the two sides answered under different ids: this phone's, unless only the backup's was taken. */
export async function removeDuplicateIntakes(merge: Merge): Promise<void> {
  const { transaction, now, omissions } = merge;
  const pairs = await listDuplicatePairs(merge);
  for (const { id, local_id: localId, is_replacement: isReplacement } of pairs) {
    await (isReplacement
      ? intakeRepository.deleteById(transaction, localId, now)
      : setStatus(transaction, TABLE, id, null));
  }
  for (const [name, { length: pairCount }] of groupBy(pairs, pair => pair.name)) {
    omissions.push(`${name}: ${formatCount(pairCount, 'dose')} recorded both here and in the backup will count once.`);
  }
}
