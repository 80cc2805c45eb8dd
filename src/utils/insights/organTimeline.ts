import moment from 'moment';

import { countDays } from '../date/dateRange';
import { addDays } from '../date/localDate';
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
    periods.push({ startDate, endDate: periodEndDate < range.endDate ? periodEndDate : range.endDate });
    startDate = addDays(periodEndDate, 1);
  }
  return periods;
}

/** Returns the sentence that names the organs without a row, or null if every organ has one. */
export function describeOmittedOrgans({ rows }: OrganTimeline): string | null {
  if (rows.length === 0) return 'No symptom entries in this range.';
  const names = ORGAN_IDS.filter(id => id !== 'whole-body' && !rows.some(row => row.organ === id)).map(id =>
    ORGAN_NAMES[id].toLowerCase(),
  );
  return names.length > 0 ? `No entries in this range: ${names.join(', ')}.` : null;
}
