import { isInRange } from '../../date/dateRange';
import type { LocalDate } from '../../date/types';
import { hasEqualAmounts, listSteroidPeriods, type SteroidPeriod } from '../../insights/steroidPeriods';
import { capitalizeFirstLetter, formatCount, joinDetails } from '../../text/format';
import { formatAmounts } from '../../treatment/dose/formatDose';
import { isStopped } from '../../treatment/dose/regimen';
import { describeSchedule } from '../../treatment/medication/describeSchedule';
import { describePeriodEnd } from '../../treatment/medication/medicationStatus';
import type { MedicationSummary, PeriodCounts } from '../../treatment/medication/types';
import { type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable, DATE_COLUMN_WIDTH, type TableColumn } from './table';

type DoseCounts = Omit<PeriodCounts, 'periodId' | 'unscheduledCount'>;

interface MedicationRow {
  name: string;
  dose: string;
  frequency: string;
  startText: string;
  endText: string;
  counts: DoseCounts;
  note: string;
}

/**
 * Counts days and not slots, because a confirmed dose answers no slot and the times of day have no history.
 * Today counts once it has a record.
 */
function countSteroidDays(
  { timeline, today }: ReportContext,
  period: SteroidPeriod,
): DoseCounts & { otherDoseCount: number } {
  const { dailyDoses, runs } = timeline.doseTimeline;
  const dosingDays = dailyDoses.filter(day => day.doseMg > 0 && isInRange(day.localDate, period));
  const takenCount = dosingDays.filter(day => day.status !== 'carried-over').length;
  const unansweredCount = dosingDays.filter(day => day.status === 'carried-over' && day.localDate < today).length;
  const skippedCount = runs
    .filter(run => run.isSingleDay && isStopped(run) && isInRange(run.startDate, period))
    .reduce((sum, run) => sum + run.dayCount, 0);
  const otherDoseCount = dosingDays.filter(
    ({ drug, doseMg }) => drug !== period.drug || ![period.doseMg, period.alternateDoseMg].includes(doseMg),
  ).length;
  const scheduledCount = takenCount + skippedCount + unansweredCount;
  return { scheduledCount, takenCount, skippedCount, unansweredCount, otherDoseCount };
}

/** Returns the last period on which a steroid was taken, if there is one. */
function listSteroidRows(context: ReportContext): MedicationRow[] {
  const { timeline, range } = context;
  const { formatMediumDate } = context.dateFormatter;
  const periods = listSteroidPeriods(timeline.doseTimeline.runs);
  const takenPeriods = periods.filter(period => !isStopped(period) && !period.isUnconfirmed);
  const period = takenPeriods.at(-1);
  if (!period) return [];
  const next = periods[periods.indexOf(period) + 1];
  const hasEarlierStart =
    period.startDate === range.startDate &&
    timeline.previousRegimen &&
    hasEqualAmounts(timeline.previousRegimen, period);
  const counts = countSteroidDays(context, period);
  return [
    {
      name: capitalizeFirstLetter(period.drug),
      dose: formatAmounts((hasEarlierStart && timeline.previousRegimen) || period),
      frequency: period.alternateDoseMg === null ? 'Every day' : '',
      startText: hasEarlierStart ? 'Earlier' : formatMediumDate(period.startDate),
      endText: next ? formatMediumDate(period.endDate) : 'Ongoing',
      counts,
      note: joinDetails([
        counts.scheduledCount > 0 && 'Counted in days',
        counts.otherDoseCount > 0 && `${formatCount(counts.otherDoseCount, 'day')} taken at another dose`,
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
          counts.unscheduledCount > 0 &&
            `${formatCount(counts.unscheduledCount, counts.scheduledCount > 0 ? 'unscheduled dose' : 'dose')} taken in this range`,
          describePeriodEnd({ endDate, endKind, endReason }, today),
          index === periodCounts.length - 1 &&
            outsideCount > 0 &&
            `${formatCount(outsideCount, 'dose')} recorded outside this medication’s dates`,
        ]),
      })),
  );
}

function defineSlotColumn(header: string, width: number, key: keyof DoseCounts): TableColumn<MedicationRow> {
  return {
    header,
    width,
    isRightAligned: true,
    getCell: ({ counts }) => counts.scheduledCount > 0 && counts[key],
  };
}

/** The steroid, then each period of each medication with its doses in the range. */
export function buildMedicationTable(context: ReportContext): Markup | null {
  const rows = [
    ...listSteroidRows(context),
    ...context.medications.flatMap(summary => listPeriodRows(context, summary)),
  ];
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
    row => joinDetails([row.frequency, row.note]),
  );
  const note =
    rows.some(row => row.counts.scheduledCount > 0) &&
    markup`<small class="table-note">The counts are of doses due in this range. An unanswered dose may have been taken or missed.</small>`;
  return table && markup`${table}${note}`;
}
