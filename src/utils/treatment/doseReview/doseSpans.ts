import { addDays, toDayNumber } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { carryOverDoses } from '../dose/carryOver';
import { getLastConfirmedDate, listRegularDoses } from '../dose/effectiveDoses';
import { getCarriedRegimen, isStopped } from '../dose/regimen';
import type { DailyDose, SteroidDose, SteroidRecords, StoredTaperStep, TaperStep } from '../dose/types';
import { clipSteps, listPlannedDoses } from '../taper/plannedDoses';
import { findPlanOverlap } from '../taper/planOverlap';

export type SpanAnswer = 'every-day' | 'as-planned' | 'changed' | 'stopped' | 'not-sure';

/** The days between two regular doses for which the user has not said what they took. */
export interface DoseSpan extends DateRange {
  /** The regular dose before the span. Null before the first one. */
  dose: SteroidDose | null;
  drug: string;
  carriedDayCount: number;
  unconfirmedDayCount: number;
  /** The days that count for nothing, after a stop or before the first dose, although a dose was planned. */
  plannedDayCount: number;
  /** The parts of plan steps that lie in the span. Empty if two plans overlap there. */
  steps: TaperStep[];
  /** It is only the 0 mg day between two alternate-day doses. Such a day has no slot to tick, so it needs no review. */
  isDoseFreeDay: boolean;
}

/** `days` are the daily doses of `gap`, the days between `dose` and `nextDose`. */
function createSpan(
  dose: SteroidDose | null,
  nextDose: SteroidDose | undefined,
  gap: DateRange,
  days: readonly DailyDose[],
  allSteps: readonly StoredTaperStep[],
): DoseSpan | null {
  const openDays = days.filter(({ status }) => status === 'carried-over' || status === 'unconfirmed');
  const recordedDates = new Set(days.filter(day => day.status === 'recorded').map(day => day.localDate));
  const unacknowledgedSteps = allSteps.filter(step => step.key !== dose?.acknowledgedStepKey);
  const plannedDays =
    openDays.length === 0
      ? listPlannedDoses(unacknowledgedSteps, gap).filter(day => !recordedDates.has(day.localDate))
      : [];
  const counts = {
    carriedDayCount: openDays.filter(day => day.status === 'carried-over').length,
    unconfirmedDayCount: openDays.filter(day => day.status === 'unconfirmed').length,
    plannedDayCount: plannedDays.filter(day => day.doseMg > 0).length,
  };
  const firstDay = openDays[0] ?? plannedDays[0];
  const lastDay = openDays.at(-1) ?? plannedDays.at(-1);
  if (!firstDay || !lastDay || Object.values(counts).every(count => count === 0)) return null;

  const range = { startDate: firstDay.localDate, endDate: lastDay.localDate };
  const steps = clipSteps(allSteps, range);
  const isDoseFreeDay =
    firstDay === lastDay &&
    firstDay.doseMg === 0 &&
    counts.carriedDayCount === 1 &&
    (!nextDose || getCarriedRegimen(nextDose, firstDay.localDate).doseMg === 0);
  return { ...range, ...counts, dose, isDoseFreeDay, drug: firstDay.drug, steps: findPlanOverlap(steps) ? [] : steps };
}

/** Returns the spans that reach into `range`, oldest first. The first can start before it, and none ends after it. */
export function listDoseSpans(records: SteroidRecords, range: DateRange): DoseSpan[] {
  const doses = listRegularDoses(records.doses).filter(dose => dose.time.localDate <= range.endDate);
  const firstIndex = doses.filter(dose => dose.time.localDate <= range.startDate).length - 1;
  const startDate: LocalDate = doses[firstIndex]?.time.localDate ?? range.startDate;
  const { dailyDoses } = carryOverDoses(records, { startDate, endDate: range.endDate });

  const spans: DoseSpan[] = [];
  let dayIndex = 0;
  for (let index = firstIndex; index < doses.length; index++) {
    const dose = doses[index] ?? null;
    const nextDate = doses[index + 1]?.time.localDate ?? addDays(range.endDate, 1);
    const firstDayIndex = dayIndex;
    while ((dailyDoses[dayIndex]?.localDate ?? nextDate) < nextDate) dayIndex++;
    if (dose && toDayNumber(nextDate) - toDayNumber(getLastConfirmedDate(dose)) <= 1) continue;

    const gap = {
      startDate: dose ? addDays(getLastConfirmedDate(dose), 1) : startDate,
      endDate: addDays(nextDate, -1),
    };
    const span = createSpan(dose, doses[index + 1], gap, dailyDoses.slice(firstDayIndex, dayIndex), records.steps);
    if (span && span.endDate >= range.startDate) spans.push(span);
  }
  return spans;
}

/** Returns whether a dose above 0 precedes `span`. Otherwise `every-day` means that none was taken. */
export function hasActiveDose(span: DoseSpan): span is DoseSpan & { dose: SteroidDose } {
  return span.dose !== null && !isStopped(span.dose);
}
