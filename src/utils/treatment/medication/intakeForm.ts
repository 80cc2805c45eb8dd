import { addDays, getDayDifference, MS_PER_MINUTE } from '../../date/localDate';
import { isEveningTime, isOvernight } from '../../date/overnight';
import { getLocalTime } from '../../date/recordTime';
import type { DateRange, LocalDate, RecordTime } from '../../date/types';
import { matchToTimes } from '../matchToTimes';
import { createIntake, getIntakeDate, getSlotKey, isTakenNear } from './intakes';
import { getPeriodForDate } from './periods';
import { getIntervalDays } from './schedule';
import { findOverdueSlot, listOpenSlots } from './slots';
import type { IntakeStatus, Medication, MedicationIntake, MedicationLog, MedicationSlot, Slot } from './types';

/** Two doses of any drug this close together are more likely one dose recorded twice. */
const REPEAT_WINDOW_MS = 60 * MS_PER_MINUTE;

/** Returns the dates of the slots that an intake on `date` can answer. A daily intake answers no later date. */
export function getAnswerableRange(medication: Medication, date: LocalDate): DateRange {
  const reachDays = (getIntervalDays(getPeriodForDate(medication, date).schedule) ?? 1) - 1;
  return { startDate: addDays(date, -Math.max(1, reachDays)), endDate: addDays(date, reachDays) };
}

function listAnswerableSlots(log: MedicationLog, date: LocalDate): MedicationSlot[] {
  const { startDate, endDate } = getAnswerableRange(log.medication, date);
  return listOpenSlots(log, startDate, endDate);
}

function proposeSlot(log: MedicationLog, time: RecordTime): MedicationSlot | undefined {
  const slots = listAnswerableSlots(log, time.localDate);
  const getDayOffset = (slot: MedicationSlot): number => getDayDifference(time.localDate, slot.date);
  const isOvernightEveningSlot = (slot: MedicationSlot): boolean => isOvernight(time) && isEveningTime(slot.time);
  const lastNightSlot = slots.filter(slot => getDayOffset(slot) === -1 && isOvernightEveningSlot(slot)).at(-1);
  const nearSlots = slots.filter(slot => {
    const intervalDays = getIntervalDays(slot.period.schedule) ?? 1;
    return Math.abs(getDayOffset(slot)) < intervalDays / 2 && !(intervalDays === 1 && isOvernightEveningSlot(slot));
  });
  const [nearestSlot] = matchToTimes([getLocalTime(time)], nearSlots, slot => slot.time).values();
  return findOverdueSlot(log, time.localDate) ?? lastNightSlot ?? nearestSlot;
}

/** Returns an intake at `time` for the open slot that it most likely answers, if there is one. */
export function proposeIntake(log: MedicationLog, status: IntakeStatus, time: RecordTime): MedicationIntake {
  const slot = proposeSlot(log, time) ?? null;
  const isDaily = getIntervalDays(getPeriodForDate(log.medication, time.localDate).schedule) === 1;
  return { ...createIntake(log.medication.id, slot, status, time), isExtra: !slot && isDaily && isOvernight(time) };
}

/**
 * Returns the taken dose that `intake` may repeat: one within half the interval of a weekly or rarer drug, on the same
 * day as a daily dose that answers no slot, or within an hour. Two slots of one date are two doses by schedule.
 */
export function findRepeatedIntake(
  { medication, intakes }: MedicationLog,
  intake: MedicationIntake,
): MedicationIntake | undefined {
  if (intake.status !== 'taken') return undefined;
  const intervalDays = getIntervalDays(getPeriodForDate(medication, getIntakeDate(intake)).schedule) ?? 0;
  return intakes
    .filter(other => {
      if (other.status !== 'taken') return false;
      if (Math.abs(other.time.instant - intake.time.instant) < REPEAT_WINDOW_MS) return true;
      if (intake.slot && (intervalDays === 1 || getIntakeDate(other) === intake.slot.date)) return false;
      return isTakenNear(medication, other, intake.time.localDate, intervalDays);
    })
    .at(-1);
}

export const NO_SLOT_KEY = 'none';

export interface IntakeValues extends Pick<MedicationIntake, 'status' | 'time'> {
  /** The `getSlotKey` of the chosen slot, NO_SLOT_KEY, or null for the proposed one. */
  slotKey: string | null;
}

/** Returns the slots that the form offers: the open ones near `time`, and any that `storedIntake` holds on that date. */
export function listSlotChoices(log: MedicationLog, time: RecordTime, storedIntake: MedicationIntake | null): Slot[] {
  const slots: Slot[] = listAnswerableSlots(log, time.localDate);
  const storedSlot = storedIntake?.time.localDate === time.localDate ? storedIntake.slot : null;
  return !storedSlot || slots.some(slot => getSlotKey(slot) === getSlotKey(storedSlot))
    ? slots
    : [storedSlot, ...slots];
}

/** Returns the intake that `values` describe. `log` must not hold `storedIntake`. */
export function toIntake(
  { status, time, slotKey }: IntakeValues,
  log: MedicationLog,
  storedIntake: MedicationIntake | null,
): MedicationIntake {
  const proposal = proposeIntake(log, status, time);
  const id = storedIntake?.id;
  if (slotKey === null) return { ...proposal, id: id ?? proposal.id };
  const slot = listSlotChoices(log, time, storedIntake).find(choice => getSlotKey(choice) === slotKey) ?? null;
  const intake = createIntake(log.medication.id, slot, status, time);
  return { ...intake, id: id ?? intake.id, isExtra: !slot && (proposal.slot !== null || proposal.isExtra) };
}

export function toIntakeValues({ status, time, slot, isExtra }: MedicationIntake): IntakeValues {
  const keyWithoutSlot = isExtra ? NO_SLOT_KEY : null;
  return { status, time, slotKey: slot ? getSlotKey(slot) : keyWithoutSlot };
}
