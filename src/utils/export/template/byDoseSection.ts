import { splitEvenly } from '../../collection/splitEvenly';
import { countDays } from '../../date/dateRange';
import {
  type DosePeriodSummary,
  type Drug,
  listDrugs,
  type MedianValue,
  summarizeDosePeriod,
} from '../../insights/dosePeriods';
import { formatDecimal, joinDetails } from '../../text/format';
import { type Content, type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { avoidPageBreakIfShort, buildTable, type TableColumn } from './table';

/** Further symptoms get another table. */
const MAX_MEDIAN_COLUMN_COUNT = 7;

function formatSymptomMedian({ median, count }: MedianValue): Content {
  return median !== null && markup`<b>${formatDecimal(median)}</b> (${count})`;
}

function buildDrugTables(context: ReportContext, { name, periods }: Drug): Markup[] {
  const { chartedTimeline: timeline, changes, formatCompactDate } = context;
  const summaries = periods.map(period => summarizeDosePeriod(timeline, period, changes));
  const formatDates = ({ startDate, endDate }: DosePeriodSummary): string =>
    [...new Set([startDate, endDate])].map(formatCompactDate).join(' to ');
  const periodColumns: TableColumn<DosePeriodSummary>[] = [
    { header: name, width: 140, getCell: row => markup`<b>${row.title}</b>` },
    { header: 'Days logged', width: 62, getCell: row => `${row.loggedDayCount} of ${countDays(row)}` },
  ];
  const medianColumns: TableColumn<DosePeriodSummary>[] = [
    ...timeline.severitySeries.map((series, index): TableColumn<DosePeriodSummary> => ({
      header: series.name,
      getCell: row => formatSymptomMedian(row.symptoms[index] as MedianValue),
    })),
    { header: 'FSS', width: 28, getCell: row => row.fss.median?.toFixed(2) },
    { header: 'mMRC', width: 40, getCell: row => row.mmrc.median },
  ];
  return splitEvenly(medianColumns, MAX_MEDIAN_COLUMN_COUNT).map((columns, index) => {
    const table = buildTable([...periodColumns, ...columns], summaries, row =>
      joinDetails([formatDates(row), ...(index === 0 ? row.notes : [])]),
    );
    return avoidPageBreakIfShort(markup`<div class="dose-periods">${table}</div>`);
  });
}

/** One table for each drug that has more than one period, provided that anything was rated. */
export function buildByDose(context: ReportContext): Markup | null {
  const { severitySeries, fssSeries, mmrcPoints } = context.chartedTimeline;
  const drugs = listDrugs(context.chartedTimeline).filter(drug => drug.periods.length > 1);
  if (drugs.length === 0 || severitySeries.length + fssSeries.points.length + mmrcPoints.length === 0) return null;
  return markup`<p>Each figure is the median over the days rated, zeros included. The number of those days is in brackets.</p>${drugs.map(drug => buildDrugTables(context, drug))}`;
}
