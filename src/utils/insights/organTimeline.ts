import moment from 'moment';

import { countDays } from '../date/dateRange';
import { addDays, getEarlierDate } from '../date/localDate';
import type { DateRange, LocalDate } from '../date/types';
import { ORGAN_IDS, ORGAN_NAMES, type OrganFilter } from '../logging/entry/organs';

const MAX_DAY_COUNT_FOR_DAYS = 35;
const MAX_DAY_COUNT_FOR_WEEKS = 200;

export type PeriodUnit = 'day' | 'week' | 'month';

export interface TimelineCell {
  period: DateRange;
  /** The highest severity in `period`. */
  severity: number;
  /** False if the severity is the 0 of a symptom-free day. */
  hasEntries: boolean;
}

export interface TimelineRow {
  organ: OrganFilter;
  /** Oldest first. A period in which nothing was logged for the organ has no cell. */
  cells: TimelineCell[];
}

export interface OrganTimeline {
  range: DateRange;
  unit: PeriodUnit;
  /** One row per organ that has an entry in `range`. */
  rows: TimelineRow[];
}

export function getPeriodUnit(range: DateRange): PeriodUnit {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAY_COUNT_FOR_DAYS) return 'day';
  return dayCount <= MAX_DAY_COUNT_FOR_WEEKS ? 'week' : 'month';
}

function getPeriodEndDate(date: LocalDate, unit: PeriodUnit): LocalDate {
  if (unit === 'day') return date;
  const periodEnd = moment.utc(Date.parse(date)).endOf(unit === 'week' ? 'isoWeek' : unit);
  return periodEnd.toISOString().slice(0, 10);
}

/** Divides `range` into calendar periods, with the first and last cut to fit. A week starts on Monday. */
export function listPeriods(range: DateRange, unit: PeriodUnit): DateRange[] {
  const periods: DateRange[] = [];
  for (let startDate = range.startDate; startDate <= range.endDate;) {
    const periodEndDate = getPeriodEndDate(startDate, unit);
    periods.push({ startDate, endDate: getEarlierDate(periodEndDate, range.endDate) });
    startDate = addDays(periodEndDate, 1);
  }
  return periods;
}

/**
 * Returns the cells of each organ, given its highest severity in each of `periods`. A cell is 0 only where nothing
 * contradicts that: a symptom-free mark counts if the period has no symptom at all, and an organ's own 0 if the period
 * has no symptom whose organ is unknown.
 */
export function createOrganRows(
  periods: readonly DateRange[],
  organs: readonly { organ: OrganFilter; severities: readonly (number | null)[] }[],
  symptomFreeIndexes: ReadonlySet<number>,
): TimelineRow[] {
  const unknownOrgans = organs.filter(({ organ }) => organ === 'none');
  const hasSymptoms = (rows: typeof organs, index: number): boolean => rows.some(row => row.severities[index]);
  return organs
    .map(({ organ, severities }) => ({
      organ,
      cells: periods.flatMap((period, index) => {
        const severity = severities[index] ?? null;
        const isKnown =
          severity === null
            ? symptomFreeIndexes.has(index) && !hasSymptoms(organs, index)
            : severity > 0 || !hasSymptoms(unknownOrgans, index);
        return isKnown ? { period, severity: severity ?? 0, hasEntries: severity !== null } : [];
      }),
    }))
    .filter(row => row.cells.length > 0);
}

/** Returns the sentence that names the organs without a row, or null if every organ has one. */
export function describeOmittedOrgans({ rows }: OrganTimeline): string | null {
  const names = ORGAN_IDS.filter(id => id !== 'whole-body' && !rows.some(row => row.organ === id)).map(id =>
    ORGAN_NAMES[id].toLowerCase(),
  );
  return names.length > 0 ? `Not recorded with a symptom in this range: ${names.join(', ')}.` : null;
}
