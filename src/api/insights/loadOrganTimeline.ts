import type { DateRange } from '../../utils/date/types';
import { getPeriodUnit, listPeriods, type OrganTimeline } from '../../utils/insights/organTimeline';
import { ORGAN_FILTER_NAMES, type OrganFilter } from '../../utils/logging/entry/organs';
import type { SqlExecutor } from '../database/Database';
import { EFFECTIVE_SYMPTOM_FREE_DAYS } from './severitySeries';

const WITH_PERIODS = `WITH period AS MATERIALIZED (
  SELECT key AS periodIndex, value ->> 'startDate' AS start_date, value ->> 'endDate' AS end_date FROM json_each(?))`;

const ORGAN_ENTRIES = `FROM entry_organ WHERE organ_id IS nullif(organs.value, 'none')`;

export async function loadOrganTimeline(executor: SqlExecutor, range: DateRange): Promise<OrganTimeline> {
  const unit = getPeriodUnit(range);
  const periods = listPeriods(range, unit);
  const periodsJson = JSON.stringify(periods);

  const symptomFreePeriods = await executor.queryRows<{ periodIndex: number }>(
    `${WITH_PERIODS} SELECT periodIndex FROM period
     WHERE EXISTS (SELECT 1 ${EFFECTIVE_SYMPTOM_FREE_DAYS} AND local_date BETWEEN start_date AND end_date)`,
    [periodsJson],
  );
  const symptomFreeIndexes = new Set(symptomFreePeriods.map(row => row.periodIndex));

  // One index range per cell needs no sorting, unlike a GROUP BY on an expression of the date.
  const organRows = await executor.queryRows<{ organ: OrganFilter; severities: string }>(
    `${WITH_PERIODS} SELECT organs.value AS organ,
       (SELECT json_group_array(
          (SELECT max(severity) ${ORGAN_ENTRIES} AND local_date BETWEEN start_date AND end_date) ORDER BY periodIndex
        ) FROM period) AS severities
     FROM json_each(?) AS organs
     WHERE EXISTS (SELECT 1 ${ORGAN_ENTRIES} AND local_date BETWEEN ? AND ?) ORDER BY organs.key`,
    [periodsJson, JSON.stringify(Object.keys(ORGAN_FILTER_NAMES)), range.startDate, range.endDate],
  );

  const rows = organRows.map(row => {
    const severities = JSON.parse(row.severities) as (number | null)[];
    const cells = periods.flatMap((period, index) => {
      const severity = severities[index] ?? null;
      const hasEntries = severity !== null;
      return hasEntries || symptomFreeIndexes.has(index) ? { period, severity: severity ?? 0, hasEntries } : [];
    });
    return { organ: row.organ, cells };
  });
  return { range, unit, rows };
}
