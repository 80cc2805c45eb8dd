import type { LocalDate } from '../../date/types';
import { hasEqualAmounts, listSteroidPeriods } from '../../insights/steroidPeriods';
import { capitalizeFirstLetter, formatCount, joinDetails } from '../../text/format';
import { formatAmounts } from '../../treatment/dose/formatDose';
import { isStopped } from '../../treatment/dose/regimen';
import { describeSchedule } from '../../treatment/medication/describeSchedule';
import { describePeriodEnd } from '../../treatment/medication/medicationStatus';
import type { MedicationSummary, PeriodCounts } from '../../treatment/medication/types';
import { type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable, DATE_COLUMN_WIDTH, type TableColumn } from './table';

interface MedicationRow {
  name: string;
  dose: string;
  frequency: string;
  startText: string;
  endText: string;
  counts: PeriodCounts | null;
  note: string;
}

/** Returns the last period on which a steroid was taken, if there is one. */
function listSteroidRows({ timeline, range, dateFormatter: { formatMediumDate } }: ReportContext): MedicationRow[] {
  const periods = listSteroidPeriods(timeline.doseTimeline.runs);
  const takenPeriods = periods.filter(period => !isStopped(period) && !period.isUnconfirmed);
  const period = takenPeriods.at(-1);
  if (!period) return [];
  const next = periods[periods.indexOf(period) + 1];
  const hasEarlierStart =
    period.startDate === range.startDate &&
    timeline.previousRegimen &&
    hasEqualAmounts(timeline.previousRegimen, period);
  return [
    {
      name: capitalizeFirstLetter(period.drug),
      dose: formatAmounts((hasEarlierStart && timeline.previousRegimen) || period),
      frequency: period.alternateDoseMg === null ? 'Every day' : '',
      startText: hasEarlierStart ? 'Earlier' : formatMediumDate(period.startDate),
      endText: next ? formatMediumDate(period.endDate) : 'Ongoing',
      counts: null,
      note: joinDetails([
        takenPeriods.length > 1 && `After ${formatCount(takenPeriods.length - 1, 'other steroid dose')} in this range`,
        next && (next.isUnconfirmed ? 'Later days are unconfirmed' : 'Stopped'),
      ]),
    },
  ];
}

function listPeriodRows({ dateFormatter, today }: ReportContext, summary: MedicationSummary): MedicationRow[] {
  const { medication, periodCounts, outsideCount } = summary;
  const formatDate = (date: LocalDate | null): string => (date ? dateFormatter.formatMediumDate(date) : 'Ongoing');
  return periodCounts.flatMap((counts, index) =>
    medication.periods
      .filter(period => period.id === counts.periodId)
      .map(({ dose, frequency, schedule, startDate, endDate, endKind, endReason }) => ({
        name: medication.name,
        dose,
        frequency: schedule ? describeSchedule(schedule, dateFormatter.formatTime) : frequency,
        startText: formatDate(startDate),
        endText: formatDate(endDate),
        counts,
        note: joinDetails([
          describePeriodEnd({ endDate, endKind, endReason }, today),
          index === periodCounts.length - 1 &&
            outsideCount > 0 &&
            `${formatCount(outsideCount, 'dose')} recorded outside this medication’s dates`,
        ]),
      })),
  );
}

function defineSlotColumn(
  header: string,
  width: number,
  key: Exclude<keyof PeriodCounts, 'periodId'>,
): TableColumn<MedicationRow> {
  return {
    header,
    width,
    isRightAligned: true,
    getCell: ({ counts }) => Boolean(counts?.scheduledCount) && counts?.[key],
  };
}

/** The steroid, then each period of each medication with its doses in the range. */
export function buildMedicationTable(context: ReportContext): Markup | null {
  const rows = [
    ...listSteroidRows(context),
    ...context.medications.flatMap(summary => listPeriodRows(context, summary)),
  ];
  const describeUnscheduled = ({ counts }: MedicationRow): string | false =>
    counts !== null &&
    counts.unscheduledCount > 0 &&
    `${formatCount(counts.unscheduledCount, counts.scheduledCount > 0 ? 'unscheduled dose' : 'dose')} taken in this range`;
  const table = buildTable<MedicationRow>(
    [
      { header: 'Medication', getCell: row => markup`<b>${row.name}</b> ${row.dose}` },
      { header: 'From', width: DATE_COLUMN_WIDTH, getCell: row => row.startText },
      { header: 'To', width: DATE_COLUMN_WIDTH, getCell: row => row.endText },
      defineSlotColumn('Scheduled', 64, 'scheduledCount'),
      defineSlotColumn('Taken', 40, 'takenCount'),
      defineSlotColumn('Skipped', 52, 'skippedCount'),
      defineSlotColumn('Unanswered', 76, 'unansweredCount'),
    ],
    rows,
    row => joinDetails([row.frequency, describeUnscheduled(row), row.note]),
  );
  const note =
    rows.some(row => row.counts?.scheduledCount) &&
    markup`<small class="table-note">The counts are of doses due in this range. An unanswered dose may have been taken or missed.</small>`;
  return table && markup`${table}${note}`;
}
