import { addDays, getDayDifference, getIsoWeekday } from '../../date/localDate';
import { getLocalTime } from '../../date/recordTime';
import type { LocalDate, LocalTime } from '../../date/types';
import { getScheduledDate, isEveningTime } from './overnight';
import {
  advanceRecurrence,
  DAYS_PER_WEEK,
  getWeeklyRecurrence,
  listRecurrenceDates,
  type Recurrence,
} from './recurrence';
import { findActiveRow } from './seriesRows';
import type { DueIntake, Medication, MedicationIntake, MedicationSeries } from './types';

function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/**
 * Returns the `times` that `intakes` leave open. An intake without a matching `scheduledTime` (it was entered
 * manually, or the schedule has since been edited) closes the nearest open time, so that no dose is offered twice.
 */
function listOpenTimes(times: readonly LocalTime[], intakes: readonly MedicationIntake[]): LocalTime[] {
  const openTimes = new Set(times);
  const unmatchedIntakes = intakes.filter(({ scheduledTime }) => !(scheduledTime && openTimes.delete(scheduledTime)));
  for (const intake of unmatchedIntakes) {
    const intakeMinute = toMinuteOfDay(intake.scheduledTime ?? getLocalTime(intake.time));
    const getDistance = (time: LocalTime): number => Math.abs(toMinuteOfDay(time) - intakeMinute);
    const [nearestTime] = [...openTimes].sort((left, right) => getDistance(left) - getDistance(right));
    if (nearestTime) openTimes.delete(nearestTime);
  }
  return [...openTimes];
}

/**
 * Returns the due dates of the every-N-weeks `row`. They count from the last taken intake of the whole `series`, or
 * from its start if there is none. A skipped intake closes the due dates up to its own and does not shift the rest.
 */
function getIntervalRecurrence(series: MedicationSeries, row: Medication, weekCount: number): Recurrence {
  const { rows, lastTakenDate, lastSkippedDate } = series;
  const intervalDays = weekCount * DAYS_PER_WEEK;
  const recurrence = {
    firstDate: lastTakenDate ? addDays(lastTakenDate, intervalDays) : rows[0].startDate,
    intervalDays,
  };
  const { firstDate } = lastSkippedDate ? advanceRecurrence(recurrence, addDays(lastSkippedDate, 1)) : recurrence;
  return { firstDate: firstDate > row.startDate ? firstDate : row.startDate, intervalDays };
}

/** An intake nearer to `dueDate` than to the week before belongs to it, so a weekly dose is never offered twice. */
function wasTakenEarly({ lastTakenDate }: MedicationSeries, dueDate: LocalDate): boolean {
  return (
    lastTakenDate !== null && lastTakenDate < dueDate && getDayDifference(lastTakenDate, dueDate) < DAYS_PER_WEEK / 2
  );
}

/** Returns what is due on `date`, which is today or later. An every-N-weeks intake stays due until it is recorded. */
export function listDueIntakes(series: MedicationSeries, date: LocalDate): DueIntake[] {
  const medication = findActiveRow(series, date);
  const schedule = medication?.schedule;
  if (!medication || !schedule || schedule.kind === 'as-needed') return [];
  if (schedule.kind === 'every-n-weeks') {
    const dueDate = getIntervalRecurrence(series, medication, schedule.weekCount).firstDate;
    return dueDate <= date ? [{ medication, scheduledTime: schedule.time, dueDate }] : [];
  }
  if (schedule.kind === 'weekdays' && !schedule.isoWeekdays.includes(getIsoWeekday(date))) return [];
  if (schedule.kind === 'weekdays' && schedule.isoWeekdays.length === 1 && wasTakenEarly(series, date)) return [];
  const intakes = series.recentIntakes.filter(intake => getScheduledDate(intake) === date);
  return listOpenTimes(schedule.times, intakes).map(scheduledTime => ({ medication, scheduledTime, dueDate: date }));
}

function isEveningIntake({ medication, scheduledTime }: DueIntake): boolean {
  return medication.schedule?.kind !== 'every-n-weeks' && isEveningTime(scheduledTime);
}

/** Returns what Today lists, in order. If `isOvernight`, the previous evening takes the place of the coming one. */
export function listCurrentDueIntakes(
  seriesList: readonly MedicationSeries[],
  today: LocalDate,
  isOvernight: boolean,
): DueIntake[] {
  const listForDate = (date: LocalDate): DueIntake[] =>
    seriesList
      .flatMap(series => listDueIntakes(series, date))
      .sort((left, right) => toMinuteOfDay(left.scheduledTime) - toMinuteOfDay(right.scheduledTime));
  if (!isOvernight) return listForDate(today);
  return [
    ...listForDate(addDays(today, -1)).filter(isEveningIntake),
    ...listForDate(today).filter(dueIntake => !isEveningIntake(dueIntake)),
  ];
}

function listRecurrences(series: MedicationSeries, row: Medication): Recurrence[] {
  switch (row.schedule?.kind) {
    case 'daily':
      return [{ firstDate: row.startDate, intervalDays: 1 }];
    case 'weekdays':
      return row.schedule.isoWeekdays.map(isoWeekday => getWeeklyRecurrence(isoWeekday, row.startDate));
    case 'every-n-weeks':
      return [getIntervalRecurrence(series, row, row.schedule.weekCount)];
    default:
      return [];
  }
}

/**
 * Returns the open intakes of the next `dayCount` scheduled days from `today`, in order. An overdue every-N-weeks
 * intake recurs at its interval.
 */
export function listUpcomingIntakes(series: MedicationSeries, today: LocalDate, dayCount: number): DueIntake[] {
  // Each recent intake can close one scheduled day.
  const candidateCount = dayCount + series.recentIntakes.length;
  const dates = series.rows
    .filter(row => (row.stopDate ?? today) >= today)
    .flatMap(row =>
      listRecurrences(series, row).flatMap(recurrence =>
        listRecurrenceDates(advanceRecurrence(recurrence, today), candidateCount).filter(
          date => findActiveRow(series, date) === row,
        ),
      ),
    );
  return dates
    .sort()
    .slice(0, candidateCount)
    .map(dueDate => listDueIntakes(series, dueDate).map(dueIntake => ({ ...dueIntake, dueDate })))
    .filter(dueIntakes => dueIntakes.length > 0)
    .slice(0, dayCount)
    .flat();
}
