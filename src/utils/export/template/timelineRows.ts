import { fromDayNumber, getDayDifference } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { defineFssChart, defineMmrcChart, defineSymptomChart } from '../../insights/chartDefinitions';
import { hasValues } from '../../insights/chartValues';
import { defineDoseChart } from '../../insights/doseChart';
import { defineMedicationCharts } from '../../insights/medicationChart';
import { summarizeSeries } from '../../insights/statistics';
import type { ChartDefinition, SeriesPoint } from '../../insights/types';
import { capitalizeFirstLetter, formatCount, formatDecimal, joinDetails } from '../../text/format';
import { DOSE_UNIT_LABELS } from '../../treatment/dose/doseUnits';
import { getLastConfirmedDate } from '../../treatment/dose/effectiveDoses';
import { formatDoseMg } from '../../treatment/dose/formatDose';
import { isStopped } from '../../treatment/dose/regimen';
import { toPrednisoneEquivalent } from '../../treatment/dose/steroidDrugs';
import type { DoseRun } from '../../treatment/dose/types';
import { summarizeDoseSeries } from '../doseSeriesSummary';
import type { SymptomSummary } from '../types';
import type { ReportContext } from './reportContext';

/** A latest value that is older than this at the end of the range carries its date. */
const MAX_UNDATED_AGE_DAYS = 14;

/** A row of the printed timeline with the text beside it. */
export interface ReportRow {
  chart: ChartDefinition;
  title: string;
  /** Empty for a row whose bars are labelled. */
  latestText: string;
  /** Precedes `latestText` if that value is old. */
  latestDateText?: string;
  captions: string[];
}

function describeLatestDate({ range, formatCompactDate }: ReportContext, date: LocalDate): string | undefined {
  return getDayDifference(date, range.endDate) > MAX_UNDATED_AGE_DAYS ? `${formatCompactDate(date)}:` : undefined;
}

/** Returns the row of a chart of points, or no row if it has none. */
export function listPointRows(
  context: ReportContext,
  chart: ChartDefinition,
  overrides: Partial<Omit<ReportRow, 'chart'>> = {},
): ReportRow[] {
  const lastDay = chart.cursorStops.at(-1)?.dayNumber;
  if (lastDay === undefined) return [];
  const { title = chart.title, latestText = chart.formatDay(lastDay)?.text ?? '', captions = [] } = overrides;
  return [{ chart, title, latestText, latestDateText: describeLatestDate(context, fromDayNumber(lastDay)), captions }];
}

function describeSymptom(context: ReportContext, symptom: SymptomSummary, points: readonly SeriesPoint[]): string {
  const { presentDayCount, medianSeverity, highestSeverity } = symptom;
  const peak = summarizeSeries(points, point => point.value)?.highest;
  if (medianSeverity === null || !peak) return `rated 0 on ${formatCount(points.length, 'day')}`;
  return presentDayCount === 1
    ? `1 day · ${highestSeverity} on ${context.formatCompactDate(fromDayNumber(peak.dayNumber))}`
    : `${presentDayCount} days · median ${formatDecimal(medianSeverity)} · highest ${highestSeverity}`;
}

export function listSymptomRows(context: ReportContext): ReportRow[] {
  const { range, severitySeries } = context.chartedTimeline;
  return severitySeries.flatMap(series => {
    const symptom = context.symptoms.find(({ id }) => id === series.id);
    const captions = symptom ? [describeSymptom(context, symptom, series.points)] : [];
    return listPointRows(context, defineSymptomChart(range, series), { captions });
  });
}

function listScoreRows(
  context: ReportContext,
  chart: ChartDefinition,
  title: string,
  points: readonly SeriesPoint[],
  fractionDigitCount: number,
): ReportRow[] {
  const summary = summarizeSeries(points, point => point.value);
  if (!summary) return [];
  const formatPoint = ({ value }: SeriesPoint): string => value.toFixed(fractionDigitCount);
  const { first, highest, latest } = summary;
  const highestDate = context.formatCompactDate(fromDayNumber(highest.dayNumber));
  const captions = [`first ${formatPoint(first)} · highest ${formatPoint(highest)}, ${highestDate}`];
  return listPointRows(context, chart, { title, latestText: formatPoint(latest), captions });
}

export function listDoseRows(context: ReportContext): ReportRow[] {
  const { doseUnit, lastDose, formatCompactDate } = context;
  const { range, doseTimeline } = context.chartedTimeline;
  const chart = defineDoseChart(range, doseTimeline, doseUnit);
  if (!hasValues(chart)) return [];
  const isConverted = (drug: string): boolean => doseUnit !== 'as-taken' && toPrednisoneEquivalent(drug, 1) !== null;
  const [drug, otherDrug] = new Set(doseTimeline.runs.filter(run => !isStopped(run)).map(run => run.drug));
  const isOneDrug = drug !== undefined && !otherDrug && (!isConverted(drug) || toPrednisoneEquivalent(drug, 1) === 1);
  const title = isOneDrug ? `${capitalizeFirstLetter(drug)}, mg a day` : `Steroid, ${DOSE_UNIT_LABELS[doseUnit]}`;
  const summary = summarizeDoseSeries(doseTimeline.runs);
  if (!summary) return [{ chart, title, latestText: '', captions: ['No confirmed dose in this range.'] }];

  // Alternating amounts read `10/5`, the higher first.
  const formatAmounts = (run: DoseRun): string =>
    (run.alternateDoseMg === null ? [run.doseMg] : [run.doseMg, run.alternateDoseMg])
      .sort((left, right) => right - left)
      .map(amount =>
        isConverted(run.drug)
          ? formatDecimal(toPrednisoneEquivalent(run.drug, amount) ?? amount)
          : formatDoseMg(amount),
      )
      .join('/');
  const needsDrugName = (run: DoseRun): boolean => !isOneDrug && !isConverted(run.drug) && !isStopped(run);
  const formatRun = (run: DoseRun): string => formatAmounts(run) + (needsDrugName(run) ? ` ${run.drug}` : '');
  const { first, highest, latest } = summary;
  const captions = [
    ...(needsDrugName(latest) ? [`latest is mg of ${latest.drug}`] : []),
    joinDetails([
      `first ${formatRun(first)}`,
      `highest ${formatRun(highest)}, ${formatCompactDate(highest.startDate)}`,
    ]),
  ];
  const latestDateText = describeLatestDate(context, lastDose ? getLastConfirmedDate(lastDose) : latest.lastRecordDate);
  return [{ chart, title, latestText: formatAmounts(latest), latestDateText, captions }];
}

/** Returns the rows of FSS, mMRC and the steroid dose. A respiratory specialty has mMRC first. */
export function listMeasureRows(context: ReportContext): ReportRow[] {
  const data = context.chartedTimeline;
  const scoreRows = [
    ...listScoreRows(context, defineFssChart(data), 'Fatigue, FSS mean', data.fssSeries.points, 2),
    ...listScoreRows(context, defineMmrcChart(data), 'mMRC grade', data.mmrcPoints, 0),
  ];
  return [...(context.specialty.isRespiratory ? scoreRows.reverse() : scoreRows), ...listDoseRows(context)];
}

export function listMedicationRows({ chartedTimeline }: ReportContext): ReportRow[] {
  return defineMedicationCharts(chartedTimeline)
    .filter(hasValues)
    .map(chart => ({ chart, title: chart.title, latestText: '', captions: [] }));
}
