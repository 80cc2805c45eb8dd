import { addDays, getEarlierDate, MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { DateRange } from '../../../utils/date/types';
import type { SteroidRecords } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { listTaperSteps } from '../course/taperStepRepository';
import { listDoses, selectLatestRegularDate } from './doseRepository';
import { loadSteroidTimes } from './steroidTimes';

/** Returns what decides each day of `range`. It reads no dose before the latest regular one that precedes `range`. */
export async function loadSteroidRecords(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<SteroidRecords> {
  const doses = await listDoses(
    executor,
    `local_date BETWEEN ifnull(${selectLatestRegularDate(executor, 'local_date < ?')}, ?) AND ?`,
    [startDate, startDate, endDate],
  );
  // A confirmation of days that have not begun was given under a wrong clock. Westward travel explains one day.
  const lastConfirmableDate = addDays(getToday(executor.clock), 1);
  for (const dose of doses) {
    if (dose.confirmedUntilDate !== null && dose.confirmedUntilDate > lastConfirmableDate)
      dose.confirmedUntilDate = null;
  }
  const firstDoseDate = doses[0]?.time.localDate ?? startDate;
  const stepRange = { startDate: getEarlierDate(firstDoseDate, startDate), endDate: MAX_LOCAL_DATE };
  return { doses, steps: await listTaperSteps(executor, stepRange), times: await loadSteroidTimes(executor) };
}
