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

/** Two stops are the same regimen, whichever drugs they name. */
export function isSameRegimen(left: DoseRegimen, right: DoseRegimen): boolean {
  const hasSameAmounts = left.doseMg === right.doseMg && left.alternateDoseMg === right.alternateDoseMg;
  return hasSameAmounts && (left.drug === right.drug || isStopped(left));
}

/** Returns whether `next` holds exactly what `previous` carries over to its day. */
export function isContinuation(previous: TimedRegimen, next: TimedRegimen): boolean {
  return isSameRegimen(getCarriedRegimen(previous, next.time.localDate), next);
}

/** Returns whether no steroid is taken on any day. The 0 of an alternate-day regimen is not a stop. */
export function isStopped({ doseMg, alternateDoseMg }: DoseRegimen): boolean {
  return doseMg === 0 && !alternateDoseMg;
}

/** Returns whether both regimens alternate, and one starts with its higher amount while the other starts with its lower. */
export function hasOppositeParity(left: DoseRegimen, right: DoseRegimen): boolean {
  if (left.alternateDoseMg === null || right.alternateDoseMg === null) return false;
  const leftSign = Math.sign(left.doseMg - left.alternateDoseMg);
  return leftSign !== Math.sign(right.doseMg - right.alternateDoseMg);
}
