import type { DateFormatter } from '../../date/dateFormatter';
import { addDays } from '../../date/localDate';
import { isEveningTime } from '../../date/overnight';
import { getLocalTime } from '../../date/recordTime';
import type { LocalDate, RecordTime } from '../../date/types';
import { capitalizeFirstLetter } from '../../text/format';
import { describeSteroidSlot } from '../dose/describeDose';
import { describeFrequency, formatList } from '../medication/describeSchedule';
import { isInfrequentSchedule } from '../medication/schedule';
import type { MedicationIntake, Slot } from '../medication/types';
import type { TreatmentRecords, TreatmentSlot } from './getTreatmentDay';

/** What Today's routine shows. The future-dated records count for nothing, and are only named. */
export interface Routine extends TreatmentRecords {
  futureIntakes: MedicationIntake[];
  futureDoseTime: RecordTime | undefined;
}

export interface SlotText {
  name: string;
  amount: string;
  /** The name and the amount. */
  title: string;
  notes: string[];
}

function getSlotName(slot: TreatmentSlot): string {
  return slot.kind === 'steroid' ? capitalizeFirstLetter(slot.drug) : slot.medication.name;
}

export function isInfrequentSlot(slot: TreatmentSlot): boolean {
  return slot.kind === 'medication' && isInfrequentSchedule(slot.period.schedule);
}

/** Returns `08:00` for a slot of `today`, and otherwise `Last night, 22:00` or `Due 4 January`. */
export function describeSlotTime({ date, time }: Slot, today: LocalDate, formatter: DateFormatter): string {
  if (date === today) return formatter.formatTime(time);
  return date === addDays(today, -1) && isEveningTime(time)
    ? `Last night, ${formatter.formatTime(time)}`
    : `Due ${formatter.formatDate(date, today)}`;
}

function describeAnswer({ status, answerTime }: TreatmentSlot, today: LocalDate, formatter: DateFormatter): string {
  if (status === 'skipped') return 'Skipped';
  if (!answerTime) return '';
  return answerTime.localDate === today
    ? `Taken at ${formatter.formatTime(getLocalTime(answerTime))}`
    : `Taken on ${formatter.formatWeekdayDate(answerTime.localDate, today)}`;
}

function describeFutureRecord(time: RecordTime, today: LocalDate, formatter: DateFormatter): string {
  const dateText = formatter.formatDate(time.localDate, today);
  return `Its record of ${dateText}, ${formatter.formatTime(getLocalTime(time))} is in the future and is not counted. Check whether it was this dose.`;
}

export function describeSlot(
  routine: Routine,
  slot: TreatmentSlot,
  today: LocalDate,
  formatter: DateFormatter,
): SlotText {
  const name = getSlotName(slot);
  const { amount, note, futureTime } =
    slot.kind === 'steroid'
      ? { ...describeSteroidSlot(routine.steroid, slot, formatter), futureTime: routine.futureDoseTime }
      : {
          amount: slot.period.dose,
          note: isInfrequentSlot(slot) ? capitalizeFirstLetter(describeFrequency(slot.period)) : null,
          futureTime: routine.futureIntakes.find(intake => intake.medicationId === slot.medication.id)?.time,
        };
  const notes =
    slot.status === 'due'
      ? [note, futureTime && describeFutureRecord(futureTime, today, formatter)]
      : [describeAnswer(slot, today, formatter)];
  return { name, amount, title: `${name} ${amount}`.trim(), notes: notes.flatMap(text => text || []) };
}

/** Names each drug that "All taken" recorded, and `omittedDrug` if it left one. */
export function describeAllTaken(takenSlots: readonly TreatmentSlot[], omittedDrug: string | undefined): string {
  const takenNames = formatList(takenSlots.map(getSlotName));
  if (!omittedDrug) return takenNames ? `${takenNames} taken` : 'Nothing was recorded';
  const omission = `${capitalizeFirstLetter(omittedDrug)} was not recorded. Check its dose on Today.`;
  return takenNames ? `${takenNames} taken. ${omission}` : omission;
}
