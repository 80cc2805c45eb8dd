import type { DateRange } from '../../utils/date/types';
import { createOrganRows, getPeriodUnit, listPeriods, type OrganTimeline } from '../../utils/insights/organTimeline';
import { ORGAN_FILTER_NAMES, type OrganFilter } from '../../utils/logging/entry/organs';
import type { SqlExecutor } from '../database/Database';
import { bindRange, excludeFutureDated } from '../database/timeColumns';

const WITH_PERIODS = `WITH period AS MATERIALIZED (
  SELECT key AS periodIndex, value ->> 'startDate' AS start_date, value ->> 'endDate' AS end_date FROM json_each(?))`;

export async function loadOrganTimeline(executor: SqlExecutor, range: DateRange): Promise<OrganTimeline> {
  const unit = getPeriodUnit(range);
  const periods = listPeriods(range, unit);
  const periodsJson = JSON.stringify(periods);

  const markedPeriods = await executor.queryRows<{ periodIndex: number }>(
    `${WITH_PERIODS} SELECT periodIndex FROM period WHERE EXISTS
       (SELECT 1 FROM symptom_free_day WHERE local_date BETWEEN start_date AND end_date AND ${excludeFutureDated(executor)})`,
    [periodsJson],
  );

  // One index range per cell needs no sorting, unlike a GROUP BY on an expression of the date.
  const organEntries = `FROM entry_organ WHERE organ_id IS nullif(organs.value, 'none') AND ${excludeFutureDated(executor)}`;
  const organRows = await executor.queryRows<{ organ: OrganFilter; severities: string }>(
    `${WITH_PERIODS} SELECT organs.value AS organ,
       (SELECT json_group_array(
          (SELECT max(severity) ${organEntries} AND local_date BETWEEN start_date AND end_date) ORDER BY periodIndex
        ) FROM period) AS severities
     FROM json_each(?) AS organs
     WHERE EXISTS (SELECT 1 ${organEntries} AND local_date BETWEEN ? AND ?) ORDER BY organs.key`,
    [periodsJson, JSON.stringify(Object.keys(ORGAN_FILTER_NAMES)), ...bindRange(range)],
  );

  const rows = createOrganRows(
    periods,
    organRows.map(({ organ, severities }) => ({ organ, severities: JSON.parse(severities) as (number | null)[] })),
    new Set(markedPeriods.map(row => row.periodIndex)),
  );
  return { range, unit, rows };
}
