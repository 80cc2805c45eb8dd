import { getLaterDate } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import type { MedicationEdit } from './medicationEdit';
import { NO_END, upsertPeriod } from './periods';
import { getIntervalDays } from './schedule';
import { findNextSlot } from './slots';
import type { MedicationPeriod } from './types';

/** Returns the stored `dueDate` of `period`, unless an edit of its schedule or start has made that void. */
function getRetainedDueDate({ period: storedPeriod }: MedicationEdit, period: MedicationPeriod): LocalDate | null {
  const { dueDate, schedule, startDate } = period;
  if (schedule?.kind !== 'every-n-weeks' || dueDate === null) return null;
  return dueDate === storedPeriod.startDate ? startDate : getLaterDate(dueDate, startDate);
}

/** Returns the date on which a dose would next be due if `period` were stored and did not end. */
function predictDueDate(edit: MedicationEdit, period: MedicationPeriod, today: LocalDate): LocalDate {
  const { medication, intakes } = edit.log;
  const openPeriod = { ...period, ...NO_END, dueDate: getRetainedDueDate(edit, period) };
  const [first, ...others] = upsertPeriod(medication, openPeriod, edit.index).periods;
  const slot = findNextSlot(
    { medication: { ...medication, periods: [first, ...others.slice(0, edit.index)] }, intakes },
    getLaterDate(today, period.startDate),
  );
  return slot?.date ?? period.startDate;
}

/**
 * Returns the next due date that the form proposes for the every-N-weeks `period`.
 * A restart or a daily dose leaves none to follow.
 */
export function getDefaultDueDate(edit: MedicationEdit, period: MedicationPeriod, today: LocalDate): LocalDate {
  const firstDate = getLaterDate(today, period.startDate);
  if (edit.kind === 'add' || edit.kind === 'restart' || getIntervalDays(edit.period.schedule) === 1) return firstDate;
  const isSameInterval = getIntervalDays(period.schedule) === getIntervalDays(edit.period.schedule);
  const unchangedSlot = edit.kind === 'change' && isSameInterval ? findNextSlot(edit.log, firstDate) : undefined;
  return unchangedSlot ? getLaterDate(unchangedSlot.date, period.startDate) : predictDueDate(edit, period, today);
}

/**
 * Returns the `dueDate` to store so that `period` is next due on `nextDueDate`. A date that follows from the start and
 * the intakes is not stored, so that it still moves when the last dose is recorded or corrected.
 */
export function resolveDueDate(
  edit: MedicationEdit,
  period: MedicationPeriod,
  nextDueDate: LocalDate | null,
  today: LocalDate,
): LocalDate | null {
  const isImplied = nextDueDate === null || nextDueDate === predictDueDate(edit, period, today);
  return isImplied ? getRetainedDueDate(edit, period) : nextDueDate;
}
