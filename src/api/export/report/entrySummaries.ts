import { SPECIALTIES } from '../../../utils/care/visit/specialties';
import type { Specialty } from '../../../utils/care/visit/types';
import type { DateRange } from '../../../utils/date/types';
import type {
  CharacteristicCount,
  DatedValue,
  OrganSummary,
  ReportData,
  SymptomSummary,
} from '../../../utils/export/types';
import { COUGH_CHARACTERS, LESION_TYPES } from '../../../utils/logging/entry/characteristics';
import { ORGAN_FILTER_NAMES } from '../../../utils/logging/entry/organs';
import type { SqlExecutor } from '../../database/Database';
import { NEWEST_FIRST, OLDEST_FIRST } from '../../database/timeColumns';
import { EFFECTIVE_SYMPTOM_FREE_DAYS } from '../../insights/severitySeries';

type SymptomRow = Pick<SymptomSummary, 'id' | 'name' | 'lastDate'> & {
  isRespiratory: number;
  hasFocusOrgan: number;
  dailySeverities: string;
};

function getMedian(sortedValues: readonly number[]): number | null {
  const lower = sortedValues[(sortedValues.length - 1) >> 1];
  const upper = sortedValues[sortedValues.length >> 1];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Returns the symptoms logged in `range`: those of `specialty` first, then by days present. */
export async function listSymptomSummaries(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
  specialty: Specialty = 'other',
): Promise<SymptomSummary[]> {
  const profile = SPECIALTIES[specialty];
  const symptomEntries = 'FROM symptom_entry WHERE symptom_id = symptom.id AND local_date BETWEEN ? AND ?';
  const rows = await executor.queryRows<SymptomRow>(
    `SELECT id, name, is_respiratory AS isRespiratory,
       (SELECT max(local_date) ${symptomEntries}) AS lastDate,
       (SELECT json_group_array(highest ORDER BY highest) FROM
         (SELECT max(severity) AS highest ${symptomEntries} GROUP BY local_date)) AS dailySeverities,
       id IN (SELECT (SELECT symptom_id FROM symptom_entry WHERE id = entry_id) FROM entry_organ
         WHERE local_date BETWEEN ? AND ? AND organ_id IN (SELECT value FROM json_each(?))) AS hasFocusOrgan
     FROM symptom WHERE lastDate IS NOT NULL ORDER BY name_key`,
    [startDate, endDate, startDate, endDate, startDate, endDate, JSON.stringify(profile.organIds)],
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
    .sort(
      (left, right) => Number(right.isFocus) - Number(left.isFocus) || right.presentDayCount - left.presentDayCount,
    );
}

/** Returns the organs logged in `range`, by days present. The row of entries without an organ is last. */
export async function listOrganSummaries(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<OrganSummary[]> {
  const organEntries = `organ_id IS nullif(organs.value, 'none') AND local_date BETWEEN ? AND ?`;
  const rows = await executor.queryRows<Omit<OrganSummary, 'symptomNames'> & { symptomNames: string }>(
    `SELECT organs.value AS organ, count(DISTINCT iif(severity > 0, local_date, NULL)) AS presentDayCount,
       max(severity) AS highestSeverity, min(local_date) AS firstDate, max(local_date) AS lastDate,
       (SELECT json_group_array(name ORDER BY entry_count DESC, name_key) FROM
         (SELECT (SELECT symptom_id FROM symptom_entry WHERE id = entry_id) AS symptom_id, count(*) AS entry_count
           FROM entry_organ WHERE ${organEntries} GROUP BY 1)
         JOIN symptom ON symptom.id = symptom_id) AS symptomNames
     FROM json_each(?) AS organs CROSS JOIN entry_organ WHERE ${organEntries}
     GROUP BY organs.rowid ORDER BY organs.value = 'none', presentDayCount DESC, organs.key`,
    [startDate, endDate, JSON.stringify(Object.keys(ORGAN_FILTER_NAMES)), startDate, endDate],
  );
  return rows.map(row => ({ ...row, symptomNames: JSON.parse(row.symptomNames) as string[] }));
}

export async function countCharacteristics(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<ReportData['characteristics']> {
  async function countValues<Value extends string>(
    column: string,
    options: Record<Value, { label: string }>,
  ): Promise<CharacteristicCount[]> {
    const rows = await executor.queryRows<{ value: Value; presentDayCount: number }>(
      `SELECT ${column} AS value, count(DISTINCT local_date) AS presentDayCount FROM symptom_entry
       WHERE local_date BETWEEN ? AND ? AND severity > 0 AND value IS NOT NULL
       GROUP BY value ORDER BY presentDayCount DESC, value`,
      [startDate, endDate],
    );
    return rows.map(({ value, presentDayCount }) => ({ label: options[value].label, presentDayCount }));
  }
  return {
    coughCharacter: await countValues('cough_character', COUGH_CHARACTERS),
    lesionType: await countValues('lesion_type', LESION_TYPES),
  };
}

export async function countLoggedDays(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<Pick<ReportData, 'loggedDayCount' | 'symptomFreeDayCount'>> {
  const row = await executor.queryRow<{ entryDayCount: number; symptomFreeDayCount: number }>(
    `SELECT (SELECT count(DISTINCT local_date) FROM symptom_entry WHERE local_date BETWEEN ? AND ?) AS entryDayCount,
       (SELECT count(*) ${EFFECTIVE_SYMPTOM_FREE_DAYS} AND local_date BETWEEN ? AND ?) AS symptomFreeDayCount`,
    [startDate, endDate, startDate, endDate],
  );
  const { entryDayCount = 0, symptomFreeDayCount = 0 } = row ?? {};
  return { loggedDayCount: entryDayCount + symptomFreeDayCount, symptomFreeDayCount };
}

export async function loadMmrcSummary(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<ReportData['mmrcSummary']> {
  const findGrade = (order: string): Promise<DatedValue | null> =>
    executor.queryRow<DatedValue>(
      `SELECT local_date AS localDate, mmrc AS value FROM symptom_entry
       WHERE mmrc IS NOT NULL AND local_date BETWEEN ? AND ? ORDER BY ${order} LIMIT 1`,
      [startDate, endDate],
    );
  const first = await findGrade(OLDEST_FIRST);
  const highest = await findGrade(`mmrc DESC, ${OLDEST_FIRST}`);
  const latest = await findGrade(NEWEST_FIRST);
  return first && highest && latest && { first, highest, latest };
}
