import { SPECIALTIES, type SpecialtyProfile } from '../../care/visit/specialties';
import type { DateFormatter } from '../../date/dateFormatter';
import { isInRange } from '../../date/dateRange';
import { getDayDifference } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { type JournalChange, listJournalChanges } from '../../insights/changes';
import type { TimelineData } from '../../insights/types';
import type { OrganFilter } from '../../logging/entry/organs';
import { getPrintableArea, type PrintableArea } from '../paper';
import type { SectionId } from '../sections';
import type { ReportData, ReportOptions } from '../types';
import { ROW_LABEL_WIDTH } from './styles';
import { createPrintCanvas, type PrintCanvas } from './svg';

const DAYS_PER_YEAR = 365;

/** What the parts of the template read. `diagnosisLine`, `symptoms` and `timeline` hold only what is switched on. */
export interface ReportContext extends ReportData, ReportOptions {
  page: PrintableArea;
  specialty: SpecialtyProfile;
  /** `timeline` within `chartRange`. */
  chartedTimeline: TimelineData;
  canvas: PrintCanvas;
  changes: JournalChange[];
  dateFormatter: DateFormatter;
  isIncluded(sectionId: SectionId): boolean;
  /** Omits the year if the range identifies it. */
  formatCompactDate(date: LocalDate): string;
}

/** Several sections derive from the timeline, so what is switched off is removed here, once for all of them. */
function selectIncludedData(timeline: TimelineData, isIncluded: ReportContext['isIncluded']): TimelineData {
  return {
    ...timeline,
    ...(!isIncluded('symptoms') && { severitySeries: [] }),
    ...(!isIncluded('fss') && { fssSeries: { points: [], previousPoint: null } }),
    ...(!isIncluded('mmrc') && { mmrcPoints: [] }),
    ...(!isIncluded('dose') && { doseTimeline: { dailyDoses: [], plannedDoses: [], runs: [] } }),
    ...(!isIncluded('medications') && { medications: [] }),
    ...(!isIncluded('events') && { events: [] }),
  };
}

export function createReportContext(
  data: ReportData,
  options: ReportOptions,
  dateFormatter: DateFormatter,
): ReportContext {
  const { startDate, endDate } = options.range;
  const isWithinYear = getDayDifference(startDate, endDate) < DAYS_PER_YEAR;
  const page = getPrintableArea(options.paperSize);
  const isIncluded = (sectionId: SectionId): boolean => options.sectionIds.includes(sectionId);
  const timeline = selectIncludedData(data.timeline, isIncluded);
  const plannedDoses = timeline.doseTimeline.plannedDoses.filter(dose => isInRange(dose.localDate, data.chartRange));
  return {
    ...data,
    ...options,
    page,
    specialty: SPECIALTIES[options.visit?.specialty ?? 'other'],
    diagnosisLine: isIncluded('diagnosis') ? data.diagnosisLine : '',
    symptoms: isIncluded('symptoms') ? data.symptoms : [],
    timeline,
    chartedTimeline: { ...timeline, range: data.chartRange, doseTimeline: { ...timeline.doseTimeline, plannedDoses } },
    canvas: createPrintCanvas(data.chartRange, page.width - ROW_LABEL_WIDTH, dateFormatter),
    changes: listJournalChanges(timeline),
    dateFormatter,
    isIncluded,
    formatCompactDate: date =>
      isWithinYear && isInRange(date, options.range)
        ? dateFormatter.formatShortDate(date)
        : dateFormatter.formatMediumDate(date),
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
