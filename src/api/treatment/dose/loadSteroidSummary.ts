import { MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { LocalDate } from '../../../utils/date/types';
import { getLastConfirmedDate, listRegularDoses } from '../../../utils/treatment/dose/effectiveDoses';
import { isStopped, shiftRegimen } from '../../../utils/treatment/dose/regimen';
import { getCurrentDoseDate, getSteroidDay } from '../../../utils/treatment/dose/steroidDay';
import type { SteroidSummary } from '../../../utils/treatment/dose/steroidSummary';
import type { SqlExecutor } from '../../database/Database';
import { selectLatestRegularDate } from './doseRepository';
import { loadSteroidRecords } from './loadSteroidRecords';

/** Returns the steroid as of `date`, or null if no regular dose above 0 had been recorded by then. */
export async function loadSteroidSummary(executor: SqlExecutor, date: LocalDate): Promise<SteroidSummary | null> {
  // After westward travel, the current dose can be dated later than today.
  const endDate = date >= getToday(executor.clock) ? MAX_LOCAL_DATE : date;
  const row = await executor.queryRow<{ startDate: LocalDate | null }>(
    `SELECT ${selectLatestRegularDate(executor, 'local_date <= ? AND (dose_mg > 0 OR alternate_dose_mg > 0)')} AS startDate`,
    [endDate],
  );
  if (!row?.startDate) return null;
  const { startDate } = row;
  const records = await loadSteroidRecords(executor, { startDate, endDate });
  const dose = records.doses.filter(candidate => !candidate.isSingleDay && !isStopped(candidate)).at(-1);
  if (!dose) return null;
  const stop = listRegularDoses(records.doses).find(
    candidate => candidate.time.localDate >= startDate && isStopped(candidate),
  );
  return {
    regimen: shiftRegimen(dose, 0),
    lastConfirmedDate: getLastConfirmedDate(dose),
    stopDate: stop?.time.localDate ?? null,
    isUnconfirmed: getSteroidDay(records, getCurrentDoseDate(records, date)).status === 'unconfirmed',
    times: records.times,
  };
}
