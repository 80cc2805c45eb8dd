import { listRecordedDays } from '../../../utils/treatment/dose/effectiveDoses';
import { isSameRegimen } from '../../../utils/treatment/dose/regimen';
import type { SteroidDose } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { doseRepository, listDoses } from './doseRepository';

/**
 * Returns the doses whose ids the JSON array `idsJson` lists. `isReplaced` marks one that a later record of its day
 * replaces, and `isPartial` a tick whose day has another answered slot.
 */
export async function loadDoseHistoryItems(
  executor: SqlExecutor,
  idsJson: string,
): Promise<{ kind: 'dose'; record: SteroidDose; isReplaced: boolean; isPartial: boolean }[]> {
  const records = await doseRepository.selectRecords(executor, 'WHERE id IN (SELECT value FROM json_each(?))', [
    idsJson,
  ]);
  const datesJson = JSON.stringify(records.map(record => record.time.localDate));
  const dayDoses = await listDoses(executor, 'local_date IN (SELECT value FROM json_each(?))', [datesJson]);
  const days = listRecordedDays(dayDoses);
  return records.map(record => {
    const day = days.find(({ localDate }) => localDate === record.time.localDate);
    const effectiveDose = (record.isSingleDay ? day?.lastDose : day?.regularDose) ?? record;
    // A tick and another record of the same amount state one dose, in whichever order they were stored.
    const isRepeatedTick = (record.slot ?? effectiveDose.slot) !== null && isSameRegimen(record, effectiveDose);
    const isSuperseded = effectiveDose.id !== record.id && effectiveDose.time.instant >= record.time.instant;
    const isPartial =
      record.slot?.status === 'taken' &&
      dayDoses.some(({ id, slot, time }) => slot !== null && id !== record.id && time.localDate === day?.localDate);
    return { kind: 'dose', record, isReplaced: isSuperseded && !isRepeatedTick, isPartial };
  });
}
