import { SPECIALTIES, type SpecialtyProfile } from '../../care/visit/specialties';
import type { DateFormatter } from '../../date/dateFormatter';
import { getDayDifference } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { defineMainCharts } from '../../insights/chartDefinitions';
import type { OrganFilter } from '../../logging/entry/organs';
import { getPrintableArea, type PrintableArea } from '../paper';
import type { SectionId } from '../sections';
import type { ReportData, ReportOptions, StaticChartRenderer } from '../types';

const DAYS_PER_YEAR = 365;

/** Everything that the parts of the template read. */
export interface ReportContext extends ReportData, ReportOptions {
  page: PrintableArea;
  specialty: SpecialtyProfile;
  mainCharts: ReturnType<typeof defineMainCharts>;
  chartRenderer: StaticChartRenderer;
  dateFormatter: DateFormatter;
  isIncluded(sectionId: SectionId): boolean;
  /** Omits the year if the range identifies it. */
  formatCompactDate(date: LocalDate): string;
}

export function createReportContext(
  data: ReportData,
  options: ReportOptions,
  chartRenderer: StaticChartRenderer,
  dateFormatter: DateFormatter,
): ReportContext {
  const { startDate, endDate } = options.range;
  const isWithinYear = getDayDifference(startDate, endDate) < DAYS_PER_YEAR;
  return {
    ...data,
    ...options,
    page: getPrintableArea(options.paperSize),
    specialty: SPECIALTIES[options.visit?.specialty ?? 'other'],
    mainCharts: defineMainCharts(data.chartData, data.doseUnit),
    chartRenderer,
    dateFormatter,
    isIncluded: sectionId => options.sectionIds.includes(sectionId),
    formatCompactDate: date =>
      isWithinYear && date >= startDate ? dateFormatter.formatShortDate(date) : dateFormatter.formatMediumDate(date),
  };
}

/** Moves the rows of the specialty's organs to the front, and otherwise keeps the order of `rows`. */
export function sortFocusOrgansFirst<Row extends { organ: OrganFilter }>(
  { specialty }: ReportContext,
  rows: readonly Row[],
): Row[] {
  const isFocus = (row: Row): boolean => specialty.organIds.some(id => id === row.organ);
  return [...rows.filter(isFocus), ...rows.filter(row => !isFocus(row))];
}
