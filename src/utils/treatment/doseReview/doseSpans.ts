import { listDates } from '../../date/listDates';
import { fromDayNumber, toDayNumber } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { createStatusResolver } from '../dose/carryOver';
import { getLastConfirmedDate, listRegularDoses } from '../dose/effectiveDoses';
import { getCarriedRegimen, isStopped } from '../dose/regimen';
import type { SteroidDose, SteroidRecords, StoredTaperStep, TaperStep } from '../dose/types';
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

/** `gap` holds the days between the last confirmed day of `dose` and `nextDose`. */
function createSpan(
  dose: SteroidDose | null,
  nextDose: SteroidDose | undefined,
  gap: DateRange,
  recordedDates: ReadonlySet<LocalDate>,
  allSteps: readonly StoredTaperStep[],
): DoseSpan | null {
  const resolveStatus = dose && createStatusResolver(dose, allSteps);
  const isOpen = resolveStatus !== null && resolveStatus(gap.startDate) !== 'stopped';
  const openDates = isOpen ? listDates(gap).filter(date => !recordedDates.has(date)) : [];
  const unacknowledgedSteps = isOpen ? [] : allSteps.filter(step => step.key !== dose?.acknowledgedStepKey);
  const plannedDays = listPlannedDoses(unacknowledgedSteps, gap).filter(day => !recordedDates.has(day.localDate));
  const plannedDayCount = plannedDays.filter(day => day.doseMg > 0).length;
  const startDate = openDates[0] ?? plannedDays[0]?.localDate;
  const endDate = openDates.at(-1) ?? plannedDays.at(-1)?.localDate;
  const firstAmount = dose && openDates[0] ? getCarriedRegimen(dose, openDates[0]) : plannedDays[0];
  if (!startDate || !endDate || !firstAmount || openDates.length + plannedDayCount === 0) return null;

  const carriedDayCount = openDates.filter(date => resolveStatus?.(date) === 'carried-over').length;
  const steps = clipSteps(allSteps, { startDate, endDate });
  return {
    startDate,
    endDate,
    dose,
    drug: firstAmount.drug,
    carriedDayCount,
    unconfirmedDayCount: openDates.length - carriedDayCount,
    plannedDayCount,
    steps: findPlanOverlap(steps) ? [] : steps,
    isDoseFreeDay:
      startDate === endDate &&
      firstAmount.doseMg === 0 &&
      carriedDayCount === 1 &&
      (!nextDose || getCarriedRegimen(nextDose, startDate).doseMg === 0),
  };
}

/** Returns the spans that reach into `range`, oldest first. The first can start before it, and none ends after it. */
export function listDoseSpans(records: SteroidRecords, range: DateRange): DoseSpan[] {
  const doses = listRegularDoses(records.doses).filter(dose => dose.time.localDate <= range.endDate);
  const firstIndex = doses.findLastIndex(dose => dose.time.localDate <= range.startDate);
  const recordedDates = new Set(records.doses.filter(dose => dose.isSingleDay).map(dose => dose.time.localDate));

  const spans: DoseSpan[] = [];
  for (let index = firstIndex; index < doses.length; index++) {
    const dose = doses[index] ?? null;
    const nextDose = doses[index + 1];
    const firstDayNumber = dose ? toDayNumber(getLastConfirmedDate(dose)) + 1 : toDayNumber(range.startDate);
    const lastDayNumber = nextDose ? toDayNumber(nextDose.time.localDate) - 1 : toDayNumber(range.endDate);
    if (lastDayNumber < firstDayNumber) continue;

    const gap = { startDate: fromDayNumber(firstDayNumber), endDate: fromDayNumber(lastDayNumber) };
    const span = createSpan(dose, nextDose, gap, recordedDates, records.steps);
    if (span && span.endDate >= range.startDate) spans.push(span);
  }
  return spans;
}

/** Returns whether a dose above 0 precedes `span`. Otherwise `every-day` means that none was taken. */
export function hasActiveDose(span: DoseSpan): span is DoseSpan & { dose: SteroidDose } {
  return span.dose !== null && !isStopped(span.dose);
}
