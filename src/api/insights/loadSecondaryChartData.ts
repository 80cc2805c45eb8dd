import type { DateRange } from '../../utils/date/types';
import type { SecondaryChartData, TriggerCount } from '../../utils/insights/types';
import type { SqlExecutor } from '../database/Database';
import { bindRange, matchTimedRange } from '../database/timeColumns';
import { listFatigueRatingPoints, listSleepPoints } from './dailySeries';
import { listTestSeries } from './listTestSeries';
import { loadOrganTimeline } from './loadOrganTimeline';

function listTriggerCounts(executor: SqlExecutor, range: DateRange): Promise<TriggerCount[]> {
  return executor.queryRows<TriggerCount>(
    `SELECT id, name, entryCount FROM (
       SELECT trigger_id, count(*) AS entryCount FROM symptom_entry CROSS JOIN entry_trigger ON entry_id = id
       WHERE ${matchTimedRange(executor)} GROUP BY trigger_id
     ) JOIN symptom_trigger ON id = trigger_id ORDER BY entryCount DESC, name_key`,
    bindRange(range),
  );
}

export async function loadSecondaryChartData(executor: SqlExecutor, range: DateRange): Promise<SecondaryChartData> {
  return {
    range,
    fatigueRatingPoints: await listFatigueRatingPoints(executor, range),
    sleepPoints: await listSleepPoints(executor, range),
    testSeries: await listTestSeries(executor, range),
    organTimeline: await loadOrganTimeline(executor, range),
    triggerCounts: await listTriggerCounts(executor, range),
  };
}
