import { groupBy } from '../../collection/groupBy';
import { listDates } from '../../date/listDates';
import { getIsoWeekday, toDayNumber } from '../../date/localDate';
import { getLocalTime } from '../../date/recordTime';
import { DAYS_PER_WEEK } from '../../date/recurrence';
import type { DateRange, LocalDate, LocalTime } from '../../date/types';
import { matchToTimes } from '../matchToTimes';
import { getIntakeDate, isTakenNear } from './intakes';
import { isInfrequentSchedule } from './schedule';
import type { MedicationIntake, MedicationLog, MedicationPeriod, MedicationSchedule, MedicationSlot } from './types';

type CalendarSchedule = Extract<MedicationSchedule, { times: LocalTime[] }>;

/** The days within half a week, nearest first. */
const HALF_WEEK_DAY_OFFSETS = [0, -1, 1, -2, 2, -3, 3];

/** Gives each of `intakes` the slot with its stored time or else, as after an edit of that time, the nearest open one. */
function assignIntakes(daySlots: readonly MedicationSlot[], intakes: readonly MedicationIntake[]): void {
  const unmatchedIntakes: MedicationIntake[] = [];
  for (const intake of intakes) {
    const slot = daySlots.find(({ time }) => time === intake.slot?.time);
    if (slot && !slot.intake) slot.intake = intake;
    else unmatchedIntakes.push(intake);
  }
  if (unmatchedIntakes.length === 0) return;
  const openTimes = daySlots.filter(slot => !slot.intake).map(slot => slot.time);
  const intakesByTime = matchToTimes(openTimes, unmatchedIntakes, ({ slot, time }) => slot?.time ?? getLocalTime(time));
  for (const slot of daySlots) slot.intake ??= intakesByTime.get(slot.time) ?? null;
}

function listDueDates(schedule: CalendarSchedule, range: DateRange): LocalDate[] {
  const dates = listDates(range);
  if (schedule.kind === 'daily') return dates;
  const firstWeekdayIndex = getIsoWeekday(range.startDate) - 1;
  return dates.filter((_, index) => schedule.isoWeekdays.includes(((firstWeekdayIndex + index) % DAYS_PER_WEEK) + 1));
}

/** Returns the slots of a daily or weekday `schedule` in `range`, which must lie inside `period`. */
export function listCalendarSlots(
  { medication, intakes }: MedicationLog,
  period: MedicationPeriod,
  schedule: CalendarSchedule,
  range: DateRange,
): MedicationSlot[] {
  const isWeekly = isInfrequentSchedule(schedule);
  const intakesByDate = groupBy(intakes, getIntakeDate);
  const intakesByDayNumber = groupBy(isWeekly ? intakes : [], intake => toDayNumber(intake.time.localDate));

  function listIntakesWithinHalfWeek(date: LocalDate): MedicationIntake[] {
    const dayNumber = toDayNumber(date);
    return HALF_WEEK_DAY_OFFSETS.flatMap(offset => intakesByDayNumber.get(dayNumber + offset) ?? []).filter(
      intake => getIntakeDate(intake) !== date && isTakenNear(medication, intake, date, DAYS_PER_WEEK),
    );
  }

  return listDueDates(schedule, range).flatMap(date => {
    const daySlots = schedule.times.map((time): MedicationSlot => ({ date, time, period, intake: null }));
    assignIntakes(daySlots, intakesByDate.get(date) ?? []);
    if (isWeekly) assignIntakes(daySlots, listIntakesWithinHalfWeek(date));
    return daySlots;
  });
}
