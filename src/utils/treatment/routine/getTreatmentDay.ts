import { groupBy } from '../../collection/groupBy';
import { listDates } from '../../date/listDates';
import type { DateRange, LocalDate, RecordTime } from '../../date/types';
import { findOverdueSlot, listSlots } from '../medication/slots';
import type { IntakeStatus, Medication, MedicationLog, MedicationSlot } from '../medication/types';

/** The records that decide the treatment days of the range that they were loaded for. */
export interface TreatmentRecords {
  logs: MedicationLog[];
}

export interface MedicationTreatmentSlot extends MedicationSlot {
  kind: 'medication';
  medication: Medication;
  status: IntakeStatus | 'due';
  answerTime: RecordTime | null;
}

export type TreatmentSlot = MedicationTreatmentSlot;

export interface TreatmentDay {
  date: LocalDate;
  /** The steroid's slots, then each medication's. */
  slots: TreatmentSlot[];
}

function toTreatmentSlot(medication: Medication, slot: MedicationSlot): MedicationTreatmentSlot {
  const { intake } = slot;
  return { ...slot, kind: 'medication', medication, status: intake?.status ?? 'due', answerTime: intake?.time ?? null };
}

/** The range form of `getTreatmentDay`. */
export function listTreatmentDays(records: TreatmentRecords, range: DateRange): TreatmentDay[] {
  const slotsByDate = groupBy(
    records.logs.flatMap(log => listSlots(log, range).map(slot => toTreatmentSlot(log.medication, slot))),
    slot => slot.date,
  );
  return listDates(range).map(date => ({ date, slots: slotsByDate.get(date) ?? [] }));
}

/** Returns the every-N-weeks slots of earlier days that are still due on `date`. */
export function listOverdueSlots({ logs }: TreatmentRecords, date: LocalDate): MedicationTreatmentSlot[] {
  return logs.flatMap(log => {
    const slot = findOverdueSlot(log, date);
    return slot ? toTreatmentSlot(log.medication, slot) : [];
  });
}
