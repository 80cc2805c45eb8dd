import { countDays } from '../../date/dateRange';
import type { DateRange, LocalDate } from '../../date/types';
import { splitSegments } from '../../insights/points';
import { capitalizeFirstLetter } from '../../text/format';
import type { TreatmentCourse } from '../../treatment/course/types';
import { MAX_CARRY_OVER_DAYS } from '../../treatment/dose/carryOver';
import { formatAmounts, formatEquivalent } from '../../treatment/dose/formatDose';
import type { DoseRegimen, DoseRun } from '../../treatment/dose/types';
import { describeSchedule } from '../../treatment/medication/describeSchedule';
import type { MedicationPeriod } from '../../treatment/medication/types';
import { type Content, joinMarkup, type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable, DATE_COLUMN_WIDTH, NO_VALUE, type TableColumn } from './table';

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

function defineRegimenColumns(context: ReportContext, doseHeader: string): TableColumn<DoseRegimen & DateRange>[] {
  return [
    ...definePeriodColumns<DateRange>(context, row => row.endDate),
    { header: 'Days', width: 36, getCell: countDays },
    { header: 'Drug', width: 112, getCell: row => capitalizeFirstLetter(row.drug) },
    { header: doseHeader, getCell: formatAmounts },
    {
      header: 'Prednisone-equivalent',
      width: 136,
      getCell: row => formatEquivalent(row, 'mg') ?? 'No conversion factor',
    },
  ];
}

export function buildSteroidHistory(context: ReportContext): Markup | null {
  const runs = context.doseRuns;
  const columns = defineRegimenColumns(context, 'Daily dose');
  if (!runs.some(run => run.isUnconfirmed)) return buildTable(columns, runs);
  const table = buildTable<DoseRun>(
    [...columns, { header: 'Note', width: 76, getCell: run => run.isUnconfirmed && 'Unconfirmed' }],
    runs,
  );
  return markup`${table}<small class="table-note">Unconfirmed: more than ${MAX_CARRY_OVER_DAYS} days after the last record, so the dose taken is not known.</small>`;
}

export function buildTaperPlans(context: ReportContext): Markup | null {
  const columns = defineRegimenColumns(context, 'Planned daily dose');
  const caveat = 'planned doses as entered by the patient, not a record of doses taken.';
  const plans = splitSegments(context.taperSteps, (previous, next) => previous.courseId !== next.courseId).map(
    steps =>
      markup`<div class="unbroken plan"><p><b>${steps[0].courseName}:</b> ${caveat}</p>${buildTable(columns, steps)}</div>`,
  );
  return joinMarkup(plans);
}

function buildFrequencyCell({ dateFormatter }: ReportContext, { frequency, schedule }: MedicationPeriod): Content {
  return schedule ? describeSchedule(schedule, dateFormatter.formatTime) : frequency;
}

export function buildMedicationTable(context: ReportContext): Markup | null {
  const rows = context.medications.flatMap(({ medication: { name, periods }, periodCounts }) =>
    periods.flatMap(period =>
      periodCounts.filter(counts => counts.periodId === period.id).map(counts => ({ name, ...period, ...counts })),
    ),
  );
  const table = buildTable(
    [
      { header: 'Medication', getCell: row => row.name },
      { header: 'Dose', width: 90, getCell: row => row.dose },
      { header: 'Frequency', getCell: row => buildFrequencyCell(context, row) },
      ...definePeriodColumns<(typeof rows)[number]>(context, row => row.endDate),
      {
        header: 'Taken',
        width: 40,
        isRightAligned: true,
        getCell: row => row.takenCount + row.unscheduledCount || NO_VALUE,
      },
      {
        header: 'Skipped',
        width: 52,
        isRightAligned: true,
        getCell: row => row.skippedCount || NO_VALUE,
      },
    ],
    rows,
  );
  return (
    table &&
    markup`${table}<small class="table-note">Taken and Skipped count only the intakes logged in this range.</small>`
  );
}

export function buildCourseTable(context: ReportContext): Markup | null {
  return buildTable(
    [
      { header: 'Course', width: 180, getCell: row => row.name },
      ...definePeriodColumns<TreatmentCourse>(context, row => row.endDate),
      { header: 'Taper notes', getCell: row => markup`<p class="multiline">${row.taperNotes}</p>` },
    ],
    context.courses,
  );
}
