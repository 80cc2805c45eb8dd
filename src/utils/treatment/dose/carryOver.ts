import { listDates } from '../../date/listDates';
import { addDays, getDayDifference, getEarlierDate } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { clipSteps, listPlanEndDates } from '../taper/plannedDoses';
import { findRegularDose, getLastConfirmedDate, listRecordedDays } from './effectiveDoses';
import { getCarriedRegimen, isSameRegimen, isStopped, shiftRegimen } from './regimen';
import { toPrednisoneEquivalent } from './steroidDrugs';
import type {
  DailyDose,
  DoseRegimen,
  DoseRun,
  DoseStatus,
  SteroidDose,
  SteroidRecords,
  StoredTaperStep,
  TaperStep,
} from './types';

export const MAX_CARRY_OVER_DAYS = 30;

function isSameAmount(left: DoseRegimen, right: DoseRegimen): boolean {
  return left.doseMg === right.doseMg && (left.drug === right.drug || left.doseMg === 0);
}

/** Returns the day before `step` first plans another amount than `dose` carries over, or nothing if it never does. */
function listLastMatchingDate(step: TaperStep, dose: SteroidDose): LocalDate[] {
  const carried = getCarriedRegimen(dose, step.startDate);
  if (!isSameAmount(step, carried)) return [addDays(step.startDate, -1)];
  const isSecondDayDifferent = !isSameAmount(shiftRegimen(step, 1), shiftRegimen(carried, 1));
  return isSecondDayDifferent && step.endDate > step.startDate ? [step.startDate] : [];
}

/** Returns the last day to which `dose` carries over: until a plan ends or differs, and MAX_CARRY_OVER_DAYS at most. */
function getLastCarriedDate(dose: SteroidDose, steps: readonly StoredTaperStep[]): LocalDate {
  const confirmedDate = getLastConfirmedDate(dose);
  const limitDate = addDays(confirmedDate, MAX_CARRY_OVER_DAYS);
  const overlappingSteps = steps.filter(step => step.endDate >= confirmedDate && step.startDate <= limitDate);
  if (overlappingSteps.length === 0) return limitDate;
  const unacknowledgedSteps = clipSteps(
    overlappingSteps.filter(step => step.key !== dose.acknowledgedStepKey),
    { startDate: addDays(confirmedDate, 1), endDate: limitDate },
  );
  return [
    ...listPlanEndDates(overlappingSteps),
    ...unacknowledgedSteps.flatMap(step => listLastMatchingDate(step, dose)),
  ].reduce((earliestDate, date) => getEarlierDate(date, earliestDate), limitDate);
}

/** Returns a function that gives the status of a day that has no record and takes the regular `dose`. */
export function createStatusResolver(
  dose: SteroidDose,
  steps: readonly StoredTaperStep[],
): (date: LocalDate) => DoseStatus {
  const confirmedDate = getLastConfirmedDate(dose);
  let lastCarriedDate: LocalDate | undefined;
  return date => {
    if (date > confirmedDate && dose.isContinuationUnknown) return 'unconfirmed';
    if (isStopped(dose)) return 'stopped';
    if (date <= confirmedDate) return 'confirmed';
    lastCarriedDate ??= getLastCarriedDate(dose, steps);
    return date <= lastCarriedDate ? 'carried-over' : 'unconfirmed';
  };
}

function appendToRuns(
  runs: DoseRun[],
  { localDate, status }: DailyDose,
  regimen: DoseRegimen,
  dose: SteroidDose,
): void {
  const isUnconfirmed = status === 'unconfirmed';
  const { isSingleDay } = dose;
  let run = runs[runs.length - 1];
  if (
    run?.isUnconfirmed !== isUnconfirmed ||
    run.isSingleDay !== isSingleDay ||
    !isSameRegimen(shiftRegimen(run, run.dayCount), regimen)
  ) {
    run = {
      startDate: localDate,
      endDate: localDate,
      lastRecordDate: localDate,
      dayCount: 0,
      carriedDayCount: 0,
      isUnconfirmed,
      isSingleDay,
      ...regimen,
    };
    runs.push(run);
  }
  run.endDate = localDate;
  run.lastRecordDate = dose.time.localDate;
  run.dayCount++;
  if (status === 'carried-over' && regimen.doseMg > 0) run.carriedDayCount++;
}

/** Returns the dose of each day of `range` that has or follows a record, and the same days grouped into runs. */
export function carryOverDoses(
  { doses, steps }: Pick<SteroidRecords, 'doses' | 'steps'>,
  range: DateRange,
): { dailyDoses: DailyDose[]; runs: DoseRun[] } {
  const recordedDays = listRecordedDays(doses).filter(day => day.localDate >= range.startDate);
  const dailyDoses: DailyDose[] = [];
  const runs: DoseRun[] = [];
  let nextIndex = 0;
  let regularDose = findRegularDose(doses, addDays(range.startDate, -1));
  let elapsedDays = regularDose ? getDayDifference(regularDose.time.localDate, range.startDate) - 1 : 0;
  let resolveStatus: ((date: LocalDate) => DoseStatus) | undefined;
  // Single-day records before the first regular dose can have unlisted days between them, which no run may span.
  let consecutiveRuns: DoseRun[] = [];

  for (const localDate of listDates(range)) {
    const recordedDay = recordedDays[nextIndex]?.localDate === localDate ? recordedDays[nextIndex++] : undefined;
    elapsedDays++;
    if (recordedDay?.regularDose) {
      regularDose = recordedDay.regularDose;
      elapsedDays = 0;
      resolveStatus = undefined;
    }
    const dose = recordedDay?.lastDose ?? regularDose;
    if (!dose) {
      runs.push(...consecutiveRuns);
      consecutiveRuns = [];
      continue;
    }

    const status = recordedDay ? 'recorded' : (resolveStatus ??= createStatusResolver(dose, steps))(localDate);
    const regimen = shiftRegimen(dose, recordedDay ? 0 : elapsedDays);
    const { drug, doseMg } = regimen;
    const dailyDose = { localDate, drug, doseMg, prednisoneEquivalentMg: toPrednisoneEquivalent(drug, doseMg), status };
    dailyDoses.push(dailyDose);
    appendToRuns(consecutiveRuns, dailyDose, regimen, dose);
  }
  return { dailyDoses, runs: runs.concat(consecutiveRuns) };
}
