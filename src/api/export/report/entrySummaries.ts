import { SPECIALTIES } from '../../../utils/care/visit/specialties';
import type { Specialty } from '../../../utils/care/visit/types';
import type { DateRange } from '../../../utils/date/types';
import { compareSymptomPriority } from '../../../utils/export/prioritySymptoms';
import type { CharacteristicCount, OrganSummary, ReportData, SymptomSummary } from '../../../utils/export/types';
import { getMedian } from '../../../utils/insights/statistics';
import { COUGH_CHARACTERS, LESION_TYPES } from '../../../utils/logging/entry/characteristics';
import { ORGAN_FILTER_NAMES } from '../../../utils/logging/entry/organs';
import type { SqlExecutor } from '../../database/Database';
import { bindRange, matchTimedRange } from '../../database/timeColumns';
import { selectSymptomFreeDays } from '../../insights/severitySeries';

type SymptomRow = Pick<SymptomSummary, 'id' | 'name' | 'lastDate'> & {
  isRespiratory: number;
  hasFocusOrgan: number;
  dailySeverities: string;
};

/** Returns the symptoms logged in `range`, in the order of their priority for `specialty`. */
export async function listSymptomSummaries(
  executor: SqlExecutor,
  range: DateRange,
  specialty: Specialty = 'other',
): Promise<SymptomSummary[]> {
  const profile = SPECIALTIES[specialty];
  const symptomEntries = `FROM symptom_entry WHERE symptom_id = symptom.id AND ${matchTimedRange(executor)}`;
  const rows = await executor.queryRows<SymptomRow>(
    `SELECT id, name, is_respiratory AS isRespiratory,
       (SELECT max(local_date) ${symptomEntries}) AS lastDate,
       (SELECT json_group_array(highest ORDER BY highest) FROM
         (SELECT max(severity) AS highest ${symptomEntries} GROUP BY local_date)) AS dailySeverities,
       id IN (SELECT (SELECT symptom_id FROM symptom_entry WHERE id = entry_id) FROM entry_organ
         WHERE ${matchTimedRange(executor)} AND organ_id IN (SELECT value FROM json_each(?))) AS hasFocusOrgan
     FROM symptom WHERE lastDate IS NOT NULL ORDER BY name_key`,
    [...bindRange(range, 3), JSON.stringify(profile.organIds)],
  );
  return rows
    .map(({ isRespiratory, hasFocusOrgan, dailySeverities, ...symptom }) => {
      const severities = JSON.parse(dailySeverities) as number[];
      const presentSeverities = severities.filter(severity => severity > 0);
      return {
        ...symptom,
        dayCount: severities.length,
        presentDayCount: presentSeverities.length,
        medianSeverity: getMedian(presentSeverities),
        highestSeverity: severities.at(-1) ?? 0,
        isFocus: Boolean(
          hasFocusOrgan || (isRespiratory && profile.isRespiratory) || profile.symptomIds.includes(symptom.id),
        ),
      };
    })
    .sort(compareSymptomPriority);
}

/** Returns the organs that had a symptom above 0 in `range`, by days present. The row of entries without an organ is last. */
export async function listOrganSummaries(executor: SqlExecutor, range: DateRange): Promise<OrganSummary[]> {
  const organEntries = `organ_id IS nullif(organs.value, 'none') AND severity > 0 AND ${matchTimedRange(executor)}`;
  const rows = await executor.queryRows<Omit<OrganSummary, 'symptomNames'> & { symptomNames: string }>(
    `SELECT organs.value AS organ, count(DISTINCT local_date) AS presentDayCount,
       max(severity) AS highestSeverity, min(local_date) AS firstDate, max(local_date) AS lastDate,
       (SELECT json_group_array(name ORDER BY entry_count DESC, name_key) FROM
         (SELECT (SELECT symptom_id FROM symptom_entry WHERE id = entry_id) AS symptom_id, count(*) AS entry_count
           FROM entry_organ WHERE ${organEntries} GROUP BY 1)
         JOIN symptom ON symptom.id = symptom_id) AS symptomNames
     FROM json_each(?) AS organs CROSS JOIN entry_organ WHERE ${organEntries}
     GROUP BY organs.rowid ORDER BY organs.value = 'none', presentDayCount DESC, organs.key`,
    [...bindRange(range), JSON.stringify(Object.keys(ORGAN_FILTER_NAMES)), ...bindRange(range)],
  );
  return rows.map(row => ({ ...row, symptomNames: JSON.parse(row.symptomNames) as string[] }));
}

export async function countCharacteristics(
  executor: SqlExecutor,
  range: DateRange,
): Promise<ReportData['characteristics']> {
  async function countValues<Value extends string>(
    column: string,
    options: Record<Value, { label: string }>,
  ): Promise<CharacteristicCount[]> {
    const rows = await executor.queryRows<{ value: Value; presentDayCount: number }>(
      `SELECT ${column} AS value, count(DISTINCT local_date) AS presentDayCount FROM symptom_entry
       WHERE ${matchTimedRange(executor)} AND severity > 0 AND value IS NOT NULL
       GROUP BY value ORDER BY presentDayCount DESC, value`,
      bindRange(range),
    );
    return rows.map(({ value, presentDayCount }) => ({ label: options[value].label, presentDayCount }));
  }
  return {
    coughCharacter: await countValues('cough_character', COUGH_CHARACTERS),
    lesionType: await countValues('lesion_type', LESION_TYPES),
  };
}

export async function countSymptomFreeDays(executor: SqlExecutor, range: DateRange): Promise<number> {
  const sql = `SELECT count(*) AS dayCount ${selectSymptomFreeDays(executor)}`;
  return (await executor.queryRow<{ dayCount: number }>(sql, bindRange(range)))?.dayCount ?? 0;
}
