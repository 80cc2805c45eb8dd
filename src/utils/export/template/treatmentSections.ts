import { countDays } from '../../date/dateRange';
import type { DateRange, LocalDate } from '../../date/types';
import { splitSegments } from '../../insights/points';
import { capitalizeFirstLetter, formatCount } from '../../text/format';
import type { TreatmentCourse } from '../../treatment/course/types';
import { formatAmounts, formatEquivalent } from '../../treatment/dose/formatDose';
import { isStopped } from '../../treatment/dose/regimen';
import { toPrednisoneEquivalent } from '../../treatment/dose/steroidDrugs';
import type { DoseRegimen, DoseRun } from '../../treatment/dose/types';
import { joinMarkup, type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable, DATE_COLUMN_WIDTH, type TableColumn } from './table';

function definePeriodColumns<Row extends { startDate: LocalDate }>(
  { dateFormatter: { formatMediumDate } }: ReportContext,
  getEndDate: (row: Row) => LocalDate | null,
): TableColumn<Row>[] {
  const formatEndDate = (date: LocalDate | null): string => (date === null ? 'Ongoing' : formatMediumDate(date));
  return [
    { header: 'From', width: DATE_COLUMN_WIDTH, getCell: row => formatMediumDate(row.startDate) },
    { header: 'To', width: DATE_COLUMN_WIDTH, getCell: row => formatEndDate(getEndDate(row)) },
  ];
}

/** The equivalent has a column only if it differs from the dose in one of `rows`. */
function defineRegimenColumns(
  context: ReportContext,
  doseHeader: string,
  rows: readonly DoseRegimen[],
): TableColumn<DoseRegimen & DateRange>[] {
  const hasConversion = rows.some(row => toPrednisoneEquivalent(row.drug, 1) !== 1);
  return [
    ...definePeriodColumns<DateRange>(context, row => row.endDate),
    { header: 'Days', width: 36, getCell: countDays },
    { header: 'Drug', width: 112, getCell: row => capitalizeFirstLetter(row.drug) },
    { header: doseHeader, getCell: formatAmounts },
    {
      header: 'Prednisone-equivalent',
      width: 136,
      getCell: row => hasConversion && (formatEquivalent(row, 'mg') ?? 'No conversion factor'),
    },
  ];
}

function describeRun(run: DoseRun): string | false {
  if (run.isUnconfirmed) return 'Unconfirmed';
  if (run.isSingleDay) return isStopped(run) ? 'Skipped' : 'One-off dose';
  if (isStopped(run)) return 'Stopped';
  return run.carriedDayCount > 0 && `${formatCount(run.carriedDayCount, 'day')} carried over`;
}

export function buildSteroidHistory(context: ReportContext): Markup | null {
  const runs = context.doseRuns;
  if (runs.every(run => isStopped(run) && !run.isSingleDay)) return null;
  const table = buildTable<DoseRun>(
    [...defineRegimenColumns(context, 'Daily dose', runs), { header: 'Note', getCell: describeRun }],
    runs,
  );
  const notes = [
    runs.some(run => run.carriedDayCount > 0) &&
      'Carried over: a day without a record, counted at the last recorded dose.',
    runs.some(run => run.isUnconfirmed) && 'Unconfirmed: the dose taken is not known. The last recorded one is shown.',
  ];
  return markup`${table}<small class="table-note">${notes.filter(Boolean).join(' ')}</small>`;
}

export function buildTaperPlans(context: ReportContext): Markup | null {
  const disclaimer = 'planned doses as entered by the patient, not a record of doses taken.';
  const plans = splitSegments(context.taperSteps, (previous, next) => previous.courseId !== next.courseId).map(
    steps => {
      const table = buildTable(defineRegimenColumns(context, 'Planned daily dose', steps), steps);
      return markup`<div class="unbroken plan"><p><b>${steps[0].courseName}:</b> ${disclaimer}</p>${table}</div>`;
    },
  );
  return joinMarkup(plans);
}

export function buildCourseTable(context: ReportContext): Markup | null {
  return buildTable(
    [
      { header: 'Course', width: 180, getCell: row => row.name },
      ...definePeriodColumns<TreatmentCourse>(context, row => row.endDate),
      { header: 'Taper notes', getCell: row => row.taperNotes && markup`<p class="multiline">${row.taperNotes}</p>` },
    ],
    context.courses,
  );
}
