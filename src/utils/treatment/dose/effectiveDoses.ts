import type { LocalDate } from '../../date/types';
import type { SteroidDose } from './types';

/** The records of one day that count. */
export interface RecordedDay {
  localDate: LocalDate;
  /** The day's last record, which gives its amount. */
  lastDose: SteroidDose;
  /** The day's last regular dose, which later days take. */
  regularDose: SteroidDose | null;
}

/** Applies the rule that a day's last record wins. `doses` and the result are in chronological order. */
export function listRecordedDays(doses: readonly SteroidDose[]): RecordedDay[] {
  const days: RecordedDay[] = [];
  let day: RecordedDay | undefined;
  for (const dose of doses) {
    const { localDate } = dose.time;
    if (day?.localDate !== localDate) days.push((day = { localDate, lastDose: dose, regularDose: null }));
    day.lastDose = dose;
    if (!dose.isSingleDay) day.regularDose = dose;
  }
  return days;
}

/** Returns the regular doses that no later record of their day replaces. */
export function listRegularDoses(doses: readonly SteroidDose[]): SteroidDose[] {
  return listRecordedDays(doses)
    .map(day => day.regularDose)
    .filter(dose => dose !== null);
}

/** Returns the record that gives the amount of `date`, or null if that day has none. */
export function findDayRecord(doses: readonly SteroidDose[], date: LocalDate): SteroidDose | null {
  return doses.findLast(dose => dose.time.localDate === date) ?? null;
}

/** Returns the latest regular dose on or before `date`. */
export function findRegularDose(doses: readonly SteroidDose[], date: LocalDate): SteroidDose | null {
  return doses.findLast(dose => !dose.isSingleDay && dose.time.localDate <= date) ?? null;
}

export function getLastConfirmedDate({ time, confirmedUntilDate }: SteroidDose): LocalDate {
  return confirmedUntilDate !== null && confirmedUntilDate > time.localDate ? confirmedUntilDate : time.localDate;
}
