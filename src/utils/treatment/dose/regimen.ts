import { getDayDifference } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import type { DoseRegimen, TimedRegimen } from './types';

/** Returns a regimen in its stored form, in which two equal amounts are one daily dose. */
export function createRegimen(drug: string, doseMg: number, alternateDoseMg: number | null): DoseRegimen {
  return { drug, doseMg, alternateDoseMg: alternateDoseMg === doseMg ? null : alternateDoseMg };
}

/** Returns `regimen` as it reads `dayCount` days later. An odd `dayCount` swaps alternating amounts. */
export function shiftRegimen({ drug, doseMg, alternateDoseMg }: DoseRegimen, dayCount: number): DoseRegimen {
  return alternateDoseMg === null || dayCount % 2 === 0
    ? { drug, doseMg, alternateDoseMg }
    : { drug, doseMg: alternateDoseMg, alternateDoseMg: doseMg };
}

/** Returns the regimen that `dose` carries over to `date`. */
export function getCarriedRegimen(dose: TimedRegimen, date: LocalDate): DoseRegimen {
  return shiftRegimen(dose, getDayDifference(dose.time.localDate, date));
}

export function isSameRegimen(left: DoseRegimen, right: DoseRegimen): boolean {
  return left.doseMg === right.doseMg && left.alternateDoseMg === right.alternateDoseMg && left.drug === right.drug;
}

/** Returns whether `next` holds exactly what `previous` carries over to its day. */
export function isContinuation(previous: TimedRegimen, next: TimedRegimen): boolean {
  return isSameRegimen(getCarriedRegimen(previous, next.time.localDate), next);
}

/** Returns whether no steroid is taken on any day. The 0 of an alternate-day regimen is not a stop. */
export function isStopped({ doseMg, alternateDoseMg }: DoseRegimen): boolean {
  return doseMg === 0 && !alternateDoseMg;
}
