import { groupBy } from '../../collection/groupBy';
import { addDays } from '../../date/localDate';
import { isEveningTime, isOvernightTime } from '../../date/overnight';
import { getLocalTime } from '../../date/recordTime';
import type { LocalDate, LocalTime, RecordTime } from '../../date/types';
import { getSlotKey } from '../medication/intakes';
import type { Slot } from '../medication/types';
import {
  getTreatmentDay,
  listOverdueSlots,
  listWithheldSlots,
  type TreatmentRecords,
  type TreatmentSlot,
} from './getTreatmentDay';

/** The slots that share one date and time. */
export interface RoutineGroup extends Slot {
  slots: TreatmentSlot[];
  /** The steroid that would have a slot at this time if its day were not awaiting an answer. */
  withheldDrug: string | undefined;
}

export function isIntervalSlot(slot: TreatmentSlot): boolean {
  return slot.kind === 'medication' && slot.period.schedule?.kind === 'every-n-weeks';
}

/** Returns what Today lists at `time`, in order. Overnight, the previous evening takes the place of the coming one. */
export function listRoutineGroups(records: TreatmentRecords, today: LocalDate, time: LocalTime): RoutineGroup[] {
  const isOvernight = isOvernightTime(time);
  const isFromYesterday = (slot: TreatmentSlot): boolean =>
    isOvernight && isEveningTime(slot.time) && !isIntervalSlot(slot);
  const days = (isOvernight ? [addDays(today, -1), today] : [today]).map(date => getTreatmentDay(records, date));
  const findWithheldDrug = (slotKey: string): string | undefined =>
    days.find(day => listWithheldSlots(records.steroid, day.steroid).some(slot => getSlotKey(slot) === slotKey))
      ?.steroid.carried?.drug;
  const slots = days
    .flatMap(day => day.slots)
    .filter(slot => (isFromYesterday(slot) ? slot.date < today : slot.date === today));
  return [...groupBy([...listOverdueSlots(records, today), ...slots], getSlotKey)]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([slotKey, groupSlots]) => ({
      date: groupSlots[0].date,
      time: groupSlots[0].time,
      slots: groupSlots,
      withheldDrug: findWithheldDrug(slotKey),
    }));
}

/**
 * Returns the untouched groups after `time`, which Today shows as one line each. The day's first is among them only
 * overnight, when it can be mistaken for the previous morning's.
 */
export function listLaterGroups(groups: readonly RoutineGroup[], today: LocalDate, time: LocalTime): RoutineGroup[] {
  return groups
    .filter(group => group.date === today)
    .slice(isOvernightTime(time) ? 0 : 1)
    .filter(group => group.time > time && group.slots.every(slot => slot.status === 'due'));
}

/** Returns the groups whose reminder is not stale at `now`: today's and, overnight, the previous evening's. */
export function listRemindableGroups(records: TreatmentRecords, now: RecordTime): RoutineGroup[] {
  const minDate = isOvernightTime(getLocalTime(now)) ? addDays(now.localDate, -1) : now.localDate;
  return listRoutineGroups(records, now.localDate, getLocalTime(now)).filter(group => group.date >= minDate);
}
