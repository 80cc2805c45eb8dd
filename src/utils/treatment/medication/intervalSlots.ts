import { isInRange } from '../../date/dateRange';
import { addDays, compareDates, getDayDifference } from '../../date/localDate';
import { advanceRecurrence, DAYS_PER_WEEK } from '../../date/recurrence';
import type { DateRange, LocalDate } from '../../date/types';
import { getIntakeDate, isTakenNear } from './intakes';
import type { MedicationIntake, MedicationLog, MedicationPeriod, MedicationSchedule, MedicationSlot } from './types';

type IntervalSchedule = Extract<MedicationSchedule, { kind: 'every-n-weeks' }>;

/** Returns the first due date of a period without a `dueDate`, which follows the intakes before its `startDate`. */
function getInheritedDueDate(
  { medication, intakes }: MedicationLog,
  startDate: LocalDate,
  intervalDays: number,
): LocalDate {
  let dueDate = medication.periods[0].startDate;
  for (const intake of intakes.filter(other => getIntakeDate(other) < startDate)) {
    dueDate =
      intake.status === 'taken'
        ? addDays(intake.time.localDate, intervalDays)
        : advanceRecurrence({ firstDate: dueDate, intervalDays }, addDays(getIntakeDate(intake), 1)).firstDate;
  }
  return dueDate > startDate ? dueDate : startDate;
}

/**
 * Returns the slots of an every-N-weeks `schedule` in `range`, which must lie inside `period`. After a taken dose,
 * the next is due one interval later. A skipped or unanswered one leaves the later dates as they were.
 */
export function listIntervalSlots(
  log: MedicationLog,
  period: MedicationPeriod,
  schedule: IntervalSchedule,
  range: DateRange,
): MedicationSlot[] {
  const intervalDays = schedule.weekCount * DAYS_PER_WEEK;
  const intakesByDueDate = new Map<LocalDate, MedicationIntake | null>();
  let dueDate = period.dueDate ?? getInheritedDueDate(log, period.startDate, intervalDays);

  function isAnswerToDueDate(intake: MedicationIntake): boolean {
    const lateDays = getDayDifference(dueDate, getIntakeDate(intake));
    if (intake.status === 'skipped') return lateDays >= 0 && lateDays < intervalDays;
    return lateDays === 0 || isTakenNear(log.medication, intake, dueDate, intervalDays);
  }

  function addOpenSlot(): void {
    if (!intakesByDueDate.has(dueDate)) intakesByDueDate.set(dueDate, null);
    dueDate = addDays(dueDate, intervalDays);
  }

  const intakes = [...log.intakes].sort((left, right) => compareDates(getIntakeDate(left), getIntakeDate(right)));
  for (const intake of intakes) {
    const date = getIntakeDate(intake);
    while (dueDate < date && !isAnswerToDueDate(intake)) addOpenSlot();
    const isAnswer = isAnswerToDueDate(intake);
    const isInPeriod = date >= period.startDate && date <= (period.endDate ?? date);
    const isTaken = intake.status === 'taken';
    intakesByDueDate.set(isAnswer && !(isTaken && isInPeriod) ? dueDate : date, intake);
    // A due date that the user entered holds against a dose that is too early to answer it.
    if (isAnswer || (isTaken && isInPeriod && dueDate !== period.dueDate)) {
      dueDate = addDays(isTaken ? intake.time.localDate : dueDate, intervalDays);
    }
  }
  while (dueDate <= range.endDate) addOpenSlot();

  return [...intakesByDueDate.keys()]
    .filter(date => isInRange(date, range))
    .sort()
    .map(date => ({ date, time: schedule.time, period, intake: intakesByDueDate.get(date) ?? null }));
}
