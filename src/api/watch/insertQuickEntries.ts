import type { Instant, RecordTime } from '../../utils/date/types';
import { createEmptyDetails } from '../../utils/entry/createEmptyDetails';
import type { Symptom, SymptomEntry } from '../../utils/entry/types';
import type { FatigueRating } from '../../utils/scales/types';
import { getWatchRecordId, getWatchRecordTime, type WatchQuickEntry } from '../../utils/watch/watchQuickEntry';
import type { SqlExecutor } from '../database/Database';
import { insertEntries } from '../database/repositories/entryRepository';
import { fatigueRatingRepository } from '../database/repositories/fatigueRatingRepository';
import { symptomRepository } from '../database/repositories/symptomRepository';
import { insertReceipts } from '../database/repositories/watchRepository';

const UNKNOWN_SYMPTOM: Symptom = {
  id: 'unknown-symptom',
  name: 'Unknown symptom',
  isCustom: false,
  isHidden: true,
  isRespiratory: false,
};

async function getUnknownSymptomId(transaction: SqlExecutor, now: Instant): Promise<string> {
  const existingSymptom = await symptomRepository.findByName(transaction, UNKNOWN_SYMPTOM.name);
  if (!existingSymptom) await symptomRepository.saveRecord(transaction, UNKNOWN_SYMPTOM, now);
  return (existingSymptom ?? UNKNOWN_SYMPTOM).id;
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

  const symptomIds = new Set((await symptomRepository.listItems(transaction)).map(symptom => symptom.id));
  const entries: SymptomEntry[] = [];
  const ratings: FatigueRating[] = [];
  for (const quickEntry of quickEntries) {
    const id = getWatchRecordId(quickEntry);
    if (!newIds.delete(id)) continue;
    const { kind, symptomId, value } = quickEntry;
    const record = { id, time: getWatchRecordTime(quickEntry, receiptTime), source: 'watch' } as const;
    if (kind === 'fatigue') {
      ratings.push({ ...record, rating: value });
    } else {
      entries.push({
        ...record,
        symptomId: symptomId && symptomIds.has(symptomId) ? symptomId : await getUnknownSymptomId(transaction, now),
        severity: value,
        ...createEmptyDetails(),
      });
    }
  }
  await insertEntries(transaction, entries, now);
  await fatigueRatingRepository.insertRecords(transaction, ratings, now);
  return entries.length + ratings.length;
}
