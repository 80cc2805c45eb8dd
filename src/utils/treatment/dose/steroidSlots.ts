import type { LocalDate, LocalTime, RecordTime } from '../../date/types';
import { matchToTimes } from '../matchToTimes';
import type { DoseRegimen, SlotAnswer, SteroidDose } from './types';

export const DEFAULT_STEROID_TIMES: readonly LocalTime[] = ['08:00'];

/** One due date and time of the steroid. */
export interface SteroidSlot {
  date: LocalDate;
  time: LocalTime;
  drug: string;
  /** The total of the day. For a skipped slot, it is what the total would have been. */
  doseMg: number;
  /** `doseMg` is divided among several slots. */
  isPartial: boolean;
  status: SlotAnswer['status'] | 'due';
  /** The id and time of the dose record that answers the slot. */
  answerId: string | null;
  answerTime: RecordTime | null;
}

/** Returns the id of the record that answers a slot. It is the same on every phone, so a restore merges two answers. */
export function getSlotAnswerId(date: LocalDate, time: LocalTime): string {
  return `dose-${date}T${time}`;
}

interface SlotSources {
  date: LocalDate;
  times: readonly LocalTime[];
  dayDoses: readonly SteroidDose[];
  /** The day's dose. Null if none is offered. */
  due: DoseRegimen | null;
  /** The day's dose without its single-day records, which a skipped slot names. */
  regularRegimen: DoseRegimen | null;
}

/** Returns the answered slots of a day, and the unanswered ones if there is anything to take. */
export function listSteroidSlots({ date, times, dayDoses, due, regularRegimen }: SlotSources): SteroidSlot[] {
  const answersByTime = matchToTimes(times, dayDoses, dose => dose.slot?.time);
  const skippedCount = [...answersByTime.values()].filter(answer => answer.slot?.status === 'skipped').length;
  return times.flatMap(time => {
    const answer = answersByTime.get(time);
    const isSkipped = answer?.slot?.status === 'skipped';
    const regimen = [isSkipped ? regularRegimen : null, due].find(candidate => candidate?.doseMg) ?? answer;
    if (!regimen) return [];
    return {
      date,
      time,
      drug: regimen.drug,
      doseMg: regimen.doseMg,
      isPartial: times.length - (isSkipped ? 0 : skippedCount) > 1,
      status: answer?.slot?.status ?? 'due',
      answerId: answer?.id ?? null,
      answerTime: answer?.time ?? null,
    };
  });
}
