import { groupBy } from '../../collection/groupBy';
import { isInRange } from '../../date/dateRange';
import type { LocalDate } from '../../date/types';
import { hasEqualAmounts, listSteroidPeriods, type SteroidPeriod } from '../../insights/steroidPeriods';
import { capitalizeFirstLetter, formatCount, joinDetails } from '../../text/format';
import { findRegularDose } from '../../treatment/dose/effectiveDoses';
import { formatAmounts } from '../../treatment/dose/formatDose';
import { getCarriedRegimen, isStopped } from '../../treatment/dose/regimen';
import { describeSchedule } from '../../treatment/medication/describeSchedule';
import { describePeriodEnd } from '../../treatment/medication/medicationStatus';
import type { MedicationSummary, PeriodCounts } from '../../treatment/medication/types';
import { type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable, DATE_COLUMN_WIDTH, type TableColumn } from './table';

type DoseCounts = Omit<PeriodCounts, 'periodId'>;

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
 * A day is scheduled if its regular dose is above 0. Today counts once it is answered.
 */
function countSteroidDays(
  { timeline, doses, today }: ReportContext,
  period: SteroidPeriod,
): DoseCounts & { otherDoseCount: number } {
  const dosesByDate = groupBy(doses, dose => dose.time.localDate);
  const counts = { takenCount: 0, skippedCount: 0, unansweredCount: 0, unscheduledCount: 0, otherDoseCount: 0 };
  for (const day of timeline.doseTimeline.dailyDoses.filter(({ localDate }) => isInRange(localDate, period))) {
    const { localDate, drug, doseMg, status } = day;
    const dayDoses = dosesByDate.get(localDate) ?? [];
    const replacedDose = dayDoses.at(-1)?.isSingleDay && findRegularDose(doses, localDate);
    const regular = replacedDose ? getCarriedRegimen(replacedDose, localDate) : day;
    if (regular.doseMg === 0) counts.unscheduledCount += Number(doseMg > 0);
    else if (doseMg === 0) counts.skippedCount++;
    else if (status === 'confirmed' || dayDoses.some(dose => dose.slot?.status !== 'skipped')) {
      counts.takenCount++;
      if (drug !== regular.drug || doseMg !== regular.doseMg) counts.otherDoseCount++;
    } else if (localDate < today) counts.unansweredCount++;
  }
  return { ...counts, scheduledCount: counts.takenCount + counts.skippedCount + counts.unansweredCount };
}

/** Returns the last period on which a steroid was taken, if there is one. */
function listSteroidRows(context: ReportContext): MedicationRow[] {
  const { timeline, range } = context;
  const { formatMediumDate } = context.dateFormatter;
  const periods = listSteroidPeriods(timeline);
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
        counts.unscheduledCount > 0 && `${formatCount(counts.unscheduledCount, 'unscheduled dose')} taken`,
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
