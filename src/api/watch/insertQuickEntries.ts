import type { RecordTime } from '../../utils/date/types';
import { createEmptyDetails } from '../../utils/logging/entry/createEmptyDetails';
import type { SymptomEntry } from '../../utils/logging/entry/types';
import type { FatigueRating } from '../../utils/logging/scales/types';
import { getWatchRecordId, getWatchRecordTime, type WatchQuickEntry } from '../../utils/watch/watchQuickEntry';
import type { SqlExecutor } from '../database/Database';
import { insertRows } from '../database/insertRows';
import { NEVER_EDITED } from '../database/recordRepository';
import { symptomRepository } from '../logging/catalog/symptomRepository';
import { insertEntries } from '../logging/entry/entryRepository';
import { saveRepeatOrder } from '../today/listRepeatSymptoms';
import { fatigueRatingRepository } from './fatigueRatingRepository';
import { insertReceipts } from './watchRepository';

/** It takes the id that the watch sent, so that restoring the previous phone's backup gives it its real name. */
async function insertUnknownSymptom(transaction: SqlExecutor, id: string): Promise<void> {
  const row = symptomRepository.toRow({
    id,
    name: 'Unknown symptom',
    isCustom: false,
    isHidden: true,
    isRespiratory: false,
  });
  await insertRows(transaction, 'symptom', [{ ...row, name_key: `${row.name_key} ${id}`, updated_at: NEVER_EDITED }]);
}

/** Stores each of `quickEntries` that was never received before, with its receipt. Returns the number stored. */
export async function insertQuickEntries(
  transaction: SqlExecutor,
  quickEntries: readonly WatchQuickEntry[],
  receiptTime: RecordTime,
): Promise<number> {
  const now = receiptTime.instant;
  const newIds = await insertReceipts(transaction, quickEntries.map(getWatchRecordId));
  if (newIds.size === 0) return 0;

  const currentIds = await symptomRepository.mapCurrentIds(transaction);
  const entries: SymptomEntry[] = [];
  const ratings: FatigueRating[] = [];
  for (const quickEntry of quickEntries) {
    const id = getWatchRecordId(quickEntry);
    if (!newIds.delete(id)) continue;
    const { kind, symptomId, value } = quickEntry;
    const record = { id, time: getWatchRecordTime(quickEntry, receiptTime), source: 'watch' } as const;
    if (kind === 'fatigue') {
      ratings.push({ ...record, rating: value });
    } else if (symptomId) {
      if (!currentIds.has(symptomId)) await insertUnknownSymptom(transaction, symptomId);
      const currentId = currentIds.get(symptomId) ?? symptomId;
      currentIds.set(symptomId, currentId);
      entries.push({ ...record, symptomId: currentId, severity: value, ...createEmptyDetails() });
    }
  }
  await saveRepeatOrder(transaction);
  await insertEntries(transaction, entries, now);
  await fatigueRatingRepository.insertRecords(transaction, ratings, now);
  return entries.length + ratings.length;
}
