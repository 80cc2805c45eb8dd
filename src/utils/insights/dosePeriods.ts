import { groupBy } from '../collection/groupBy';
import { isInRange } from '../date/dateRange';
import { addDays, toDayNumber } from '../date/localDate';
import type { DateRange, LocalDate } from '../date/types';
import { capitalizeFirstLetter, formatCount } from '../text/format';
import { formatAmounts, formatRegimen } from '../treatment/dose/formatDose';
import { isStopped } from '../treatment/dose/regimen';
import type { Medication } from '../treatment/medication/types';
import type { JournalChange } from './changes';
import { formatPeriodDose } from './medicationChart';
import { clipToDaySpan, slicePoints, toDateRange } from './points';
import { getMedian } from './statistics';
import { listSteroidPeriods, STEROID_DRUG_ID, type SteroidPeriod } from './steroidPeriods';
import type { SeriesPoint, TimelineData } from './types';

/** More dose changes of one drug in one period are counted, not listed. */
const MAX_LISTED_DOSE_CHANGES = 2;

export interface DosePeriod extends DateRange {
  drugId: string;
  /** The dose, or why there is none. */
  title: string;
  /** The days that were skipped or had a dose of their own. */
  exceptionCount: number;
}

export interface Drug {
  id: string;
  name: string;
  /** Oldest first, cut to the range. */
  periods: DosePeriod[];
}

export interface MedianValue {
  /** Null if `count` is 0. */
  median: number | null;
  /** The number of days rated, or of FSS check-ins. */
  count: number;
}

export interface DosePeriodSummary extends DosePeriod {
  loggedDayCount: number;
  symptoms: (MedianValue & { id: string; name: string })[];
  fss: MedianValue;
  mmrc: MedianValue;
  /** The events and the changes of other drugs in the period. */
  notes: string[];
}

function listSteroidDrugs(data: TimelineData): Drug[] {
  const periods = listSteroidPeriods(data);
  const [drug, otherDrug] = new Set(periods.filter(period => !isStopped(period)).map(period => period.drug));
  if (drug === undefined) return [];
  const getTitle = (period: SteroidPeriod): string => {
    if (period.isUnconfirmed) return 'Dose unconfirmed';
    if (isStopped(period)) return 'Stopped';
    return otherDrug ? formatRegimen(period) : formatAmounts(period);
  };
  const name = otherDrug ? 'Steroids' : capitalizeFirstLetter(drug);
  const drugId = STEROID_DRUG_ID;
  return [{ id: drugId, name, periods: periods.map(period => ({ ...period, drugId, title: getTitle(period) })) }];
}

function createMedicationDrug(medication: Medication, { range, loggedDays }: TimelineData): Drug {
  const { id, name } = medication;
  const periods: DosePeriod[] = [];
  const addPeriod = (title: string, startDate: LocalDate, endDate: LocalDate | null): void => {
    const span = clipToDaySpan({ startDate, endDate }, range);
    if (span) periods.push({ ...toDateRange(span), drugId: id, title, exceptionCount: 0 });
  };
  const priorDate = addDays(medication.periods[0].startDate, -1);
  const hasPriorLog = slicePoints(loggedDays, toDayNumber(range.startDate), toDayNumber(priorDate)).length > 0;
  if (hasPriorLog) addPeriod('Before it started', range.startDate, priorDate);
  medication.periods.forEach((period, index) => {
    const next = medication.periods[index + 1];
    addPeriod(capitalizeFirstLetter(formatPeriodDose(medication, period)), period.startDate, period.endDate);
    if (period.endDate) addPeriod('Stopped', addDays(period.endDate, 1), next ? addDays(next.startDate, -1) : null);
  });
  return { id, name, periods };
}

/** Returns the steroid, the charted medications and then the other medications of `data`, each with its periods. */
export function listDrugs(data: TimelineData): Drug[] {
  const chartedIds = [...data.chartedMedicationIds].reverse();
  const getRank = ({ id }: Drug): number => chartedIds.indexOf(id);
  const medications = data.medications.map(({ medication }) => createMedicationDrug(medication, data));
  return [...listSteroidDrugs(data), ...medications.sort((left, right) => getRank(right) - getRank(left))];
}

function listPeriodNotes(period: DosePeriod, allChanges: readonly JournalChange[]): string[] {
  const changes = allChanges.filter(change =>
    change.kind === 'event'
      ? change.event.datePrecision !== 'year' && clipToDaySpan(change.event, period)
      : change.drugId !== period.drugId && isInRange(change.date, period),
  );
  const doseChanges = groupBy(changes, change => (change.kind === 'dose-change' ? change.drugName : ''));
  const notes = changes.flatMap(change => {
    if (change.kind === 'event') {
      if (change.event.datePrecision === 'month') return `${change.text} (day not entered)`;
      return change.date < period.startDate ? `${change.text} (began earlier)` : change.text;
    }
    const group = change.kind === 'dose-change' ? doseChanges.get(change.drugName) : undefined;
    if (!group || group.length <= MAX_LISTED_DOSE_CHANGES) return change.text;
    return change === group[0] ? `${change.drugName} dose changed ${group.length} times` : [];
  });
  return period.exceptionCount > 0
    ? [`${formatCount(period.exceptionCount, 'day')} skipped or on another dose`, ...notes]
    : notes;
}

/** Each median is over the days rated in `period`, zeros included. `changes` are those of `listJournalChanges`. */
export function summarizeDosePeriod(
  data: TimelineData,
  period: DosePeriod,
  changes: readonly JournalChange[],
): DosePeriodSummary {
  const [firstDay, lastDay] = [toDayNumber(period.startDate), toDayNumber(period.endDate)];
  const summarizePoints = (points: readonly SeriesPoint[]): MedianValue => {
    const values = slicePoints(points, firstDay, lastDay).map(point => point.value);
    return { median: getMedian(values), count: values.length };
  };
  return {
    ...period,
    loggedDayCount: slicePoints(data.loggedDays, firstDay, lastDay).length,
    symptoms: data.severitySeries.map(({ id, name, points }) => ({ id, name, ...summarizePoints(points) })),
    fss: summarizePoints(data.fssSeries.points),
    mmrc: summarizePoints(data.mmrcPoints),
    notes: listPeriodNotes(period, changes),
  };
}
