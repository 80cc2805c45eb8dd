import { clipInterval } from '../../date/dateRange';
import { addDays, MAX_LOCAL_DATE } from '../../date/localDate';
import { DAYS_PER_WEEK } from '../../date/recurrence';
import type { DateRange, LocalDate } from '../../date/types';
import { listCalendarSlots } from './calendarSlots';
import { listIntervalSlots } from './intervalSlots';
import { findActivePeriod } from './periods';
import { getIntervalDays } from './schedule';
import type { MedicationLog, MedicationPeriod, MedicationSlot } from './types';

function listPeriodSlots(
  { medication, intakes }: MedicationLog,
  period: MedicationPeriod,
  range: DateRange,
): MedicationSlot[] {
  const { schedule } = period;
  const periodRange = clipInterval(period, range);
  if (!periodRange || !schedule || schedule.kind === 'as-needed') return [];
  const log = { medication, intakes: intakes.filter(intake => !intake.isExtra) };
  return schedule.kind === 'every-n-weeks'
    ? listIntervalSlots(log, period, schedule, periodRange)
    : listCalendarSlots(log, period, schedule, periodRange);
}

/** Returns the slots of `range` in order, each with the intake that answers it. `log` must be loaded for `range`. */
export function listSlots(log: MedicationLog, range: DateRange): MedicationSlot[] {
  return log.medication.periods.flatMap(period => listPeriodSlots(log, period, range));
}

export function listOpenSlots(log: MedicationLog, startDate: LocalDate, endDate = startDate): MedicationSlot[] {
  return listSlots(log, { startDate, endDate }).filter(slot => !slot.intake);
}

/** Returns the every-N-weeks slot before `date` that is still due: it stays until it is answered or the next is due. */
export function findOverdueSlot(log: MedicationLog, date: LocalDate): MedicationSlot | undefined {
  const period = findActivePeriod(log.medication, date);
  if (period?.schedule?.kind !== 'every-n-weeks') return undefined;
  const startDate = addDays(date, 1 - period.schedule.weekCount * DAYS_PER_WEEK);
  const slot = listPeriodSlots(log, period, { startDate, endDate: date }).at(-1);
  if (!slot || slot.intake || slot.date === date) return undefined;
  const isSuperseded = log.intakes.some(
    ({ status, isExtra, time }) =>
      status === 'taken' && !isExtra && time.localDate > slot.date && time.localDate <= date,
  );
  return isSuperseded ? undefined : slot;
}

/** Returns the first `count` open slots from `today` on. */
export function listUpcomingSlots(log: MedicationLog, today: LocalDate, count: number): MedicationSlot[] {
  const slots: MedicationSlot[] = [];
  for (const period of log.medication.periods) {
    const startDate = clipInterval(period, { startDate: today, endDate: MAX_LOCAL_DATE })?.startDate;
    if (!startDate || slots.length >= count) continue;
    const maxGapDays = period.schedule?.kind === 'weekdays' ? DAYS_PER_WEEK : (getIntervalDays(period.schedule) ?? 0);
    const firstDate = period.dueDate && period.dueDate > startDate ? period.dueDate : startDate;
    // The slots of two due dates can be answered already: today's, and the next if it was taken early.
    const endDate = addDays(firstDate, (count + 2) * maxGapDays);
    slots.push(...listPeriodSlots(log, period, { startDate, endDate }).filter(slot => !slot.intake));
  }
  return slots.slice(0, count);
}

/** Returns the overdue slot, or else the first open one from `today` on. */
export function findNextSlot(log: MedicationLog, today: LocalDate): MedicationSlot | undefined {
  return findOverdueSlot(log, today) ?? listUpcomingSlots(log, today, 1)[0];
}
