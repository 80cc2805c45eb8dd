import { validateDateRange } from '../../date/dateRange';
import { addDays, compareDates } from '../../date/localDate';
import type { DateRange, LocalDate } from '../../date/types';
import { prefixRowErrors } from '../../form/rowErrors';
import type { ValidationResult } from '../../form/validation';
import { createId } from '../../record/createId';
import {
  createBlankRegimenValues,
  getChosenDrug,
  type RegimenField,
  type RegimenValues,
  validateRegimen,
} from '../dose/regimenForm';
import type { RegimenPeriod } from '../dose/types';
import { findOverlap } from '../findOverlap';

export interface PeriodValues extends RegimenValues, DateRange {
  id: string;
}

export type PeriodField = RegimenField | keyof DateRange;

/** A field of a row is prefixed with the id of that row. */
export type EarlierDosesField = `${string}.${PeriodField}`;

export function createPeriodValues(drug: string, { startDate, endDate }: DateRange): PeriodValues {
  return { ...createBlankRegimenValues(drug), id: createId(), startDate, endDate };
}

/** Returns a blank row from the day after `previous` to `lastDate`, or to `today` if `previous` reaches `lastDate`. */
export function createNextPeriodValues(previous: PeriodValues, lastDate: LocalDate, today: LocalDate): PeriodValues {
  const startDate = previous.endDate < today ? addDays(previous.endDate, 1) : today;
  return createPeriodValues(getChosenDrug(previous), { startDate, endDate: startDate <= lastDate ? lastDate : today });
}

/** Returns the periods of `rows`, which can be in any order, oldest first. */
export function validateEarlierDoses(
  rows: readonly PeriodValues[],
  today: LocalDate,
): ValidationResult<RegimenPeriod[], EarlierDosesField> {
  const errors: Record<string, string | undefined> = {};
  const periods: RegimenPeriod[] = [];
  for (const row of rows) {
    const regimen = validateRegimen(row);
    errors[`${row.id}.endDate`] = row.endDate > today ? 'The date cannot be in the future.' : validateDateRange(row);
    if (regimen.isValid) periods.push({ ...regimen.value, startDate: row.startDate, endDate: row.endDate });
    else Object.assign(errors, prefixRowErrors(regimen.errors, row.id));
  }
  const overlap = findOverlap(rows.filter(row => row.startDate <= row.endDate));
  if (overlap) {
    errors[`${overlap[1].id}.startDate`] =
      `These days overlap period ${rows.indexOf(overlap[0]) + 1}. A day can have only one dose.`;
  }
  return Object.values(errors).some(Boolean)
    ? { isValid: false, errors }
    : { isValid: true, value: periods.sort((left, right) => compareDates(left.startDate, right.startDate)) };
}
