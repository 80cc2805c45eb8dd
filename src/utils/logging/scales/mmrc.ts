import { getDayDifference } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import type { SymptomEntry } from '../entry/types';

const MAX_COPIED_MMRC_AGE_DAYS = 7;

/** A stored grade and the day on which the user chose it, which precedes its entry if it was copied. */
export interface MmrcChoice {
  grade: number;
  chosenDate: LocalDate;
}

export type MmrcValues = Pick<SymptomEntry, 'mmrc' | 'mmrcChosenDate'>;

/** Returns the grade that a form for `date` starts with. A copy keeps `chosenDate`, so copying never renews it. */
export function copyMmrc(latest: MmrcChoice | null, date: LocalDate): MmrcValues {
  return latest && getDayDifference(latest.chosenDate, date) <= MAX_COPIED_MMRC_AGE_DAYS
    ? { mmrc: latest.grade, mmrcChosenDate: latest.chosenDate }
    : { mmrc: null, mmrcChosenDate: null };
}
