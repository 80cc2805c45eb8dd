import { listDates } from '../../date/listDates';
import { addDays } from '../../date/localDate';
import type { LocalDate, RecordTime } from '../../date/types';
import { getSteroidDay, type SteroidDay } from '../dose/steroidDay';
import type { SteroidSlot } from '../dose/steroidSlots';
import type { SteroidRecords } from '../dose/types';
import { findOverdueSlot, listSlots, listUpcomingSlots } from '../medication/slots';
import type { IntakeStatus, MedicationLog, MedicationSlot, Slot } from '../medication/types';

/** The records that decide the treatment days of the range that they were loaded for. */
export interface TreatmentRecords {
  steroid: SteroidRecords;
  logs: MedicationLog[];
}

export interface MedicationTreatmentSlot extends MedicationSlot, MedicationLog {
  kind: 'medication';
  status: IntakeStatus | 'due';
  answerTime: RecordTime | null;
}

export type TreatmentSlot = MedicationTreatmentSlot | (SteroidSlot & { kind: 'steroid' });

export interface TreatmentDay {
  steroid: SteroidDay;
  /** The steroid's slots, then each medication's. */
  slots: TreatmentSlot[];
}

function toTreatmentSlot(log: MedicationLog, slot: MedicationSlot): MedicationTreatmentSlot {
  const { intake } = slot;
  return { ...slot, ...log, kind: 'medication', status: intake?.status ?? 'due', answerTime: intake?.time ?? null };
}

/** Returns the steroid dose of `date`, as recorded, carried and planned, and the slots of every drug with their status. */
export function getTreatmentDay(records: TreatmentRecords, date: LocalDate): TreatmentDay {
  const steroid = getSteroidDay(records.steroid, date);
  const medicationSlots = records.logs.flatMap(log =>
    listSlots(log, { startDate: date, endDate: date }).map(slot => toTreatmentSlot(log, slot)),
  );
  return {
    steroid,
    slots: [...steroid.slots.map(slot => ({ ...slot, kind: 'steroid' as const })), ...medicationSlots],
  };
}

/** Returns the every-N-weeks slots of earlier days that are still due on `date`. */
export function listOverdueSlots({ logs }: TreatmentRecords, date: LocalDate): MedicationTreatmentSlot[] {
  return logs.flatMap(log => {
    const slot = findOverdueSlot(log, date);
    return slot ? toTreatmentSlot(log, slot) : [];
  });
}

/** Returns the times at which the carried dose of `day` would be due if the day were not awaiting an answer. */
export function listWithheldSlots({ times }: SteroidRecords, day: SteroidDay): Slot[] {
  // While plans overlap, either may prescribe a dose for a day on which the carried regimen has none.
  const isDosingDay = day.endedStep === null || Boolean(day.carried?.doseMg);
  return day.isAwaitingAnswer && isDosingDay ? times.map(time => ({ date: day.localDate, time })) : [];
}

/** Returns the first `count` open slots of each drug from `today` on, and as many withheld slots of the steroid. */
export function listUpcomingDoses(
  { steroid, logs }: TreatmentRecords,
  today: LocalDate,
  count: number,
): { dueSlots: Slot[]; withheldSlots: Slot[] } {
  // On alternate days, only every second day may have a slot.
  const steroidRange = { startDate: today, endDate: addDays(today, 2 * count) };
  const hasSteroid = steroid.doses.length > 0 || steroid.steps.length > 0;
  const steroidDays = hasSteroid ? listDates(steroidRange).map(date => getSteroidDay(steroid, date)) : [];
  const steroidSlots = steroidDays.flatMap(day => day.slots).filter(slot => slot.status === 'due');
  return {
    dueSlots: [...steroidSlots.slice(0, count), ...logs.flatMap(log => listUpcomingSlots(log, today, count))],
    withheldSlots: steroidDays.flatMap(day => listWithheldSlots(steroid, day)).slice(0, count),
  };
}
