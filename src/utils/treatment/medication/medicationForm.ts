import type { DateFormatter } from '../../date/dateFormatter';
import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { type FieldErrors, toValidationResult, type ValidationResult } from '../../form/validation';
import { normalizeName } from '../../text/names';
import { findSteroidDrug } from '../dose/steroidDrugs';
import {
  getScheduleErrors,
  type ScheduleField,
  type ScheduleValues,
  toSchedule,
  toScheduleValues,
} from './scheduleForm';
import { getAdjacentRows, getLastRow } from './seriesRows';
import { isSeriesStopped } from './seriesStatus';
import type { Medication, MedicationSeries } from './types';

export type MedicationValues = Omit<Medication, 'schedule'> & ScheduleValues;

export type MedicationField = 'name' | ScheduleField | 'startDate' | 'stopDate';

export function toMedicationValues({ schedule, ...fields }: Medication): MedicationValues {
  return { ...fields, ...toScheduleValues(schedule) };
}

export function createFirstRow(id: string, today: LocalDate): Medication {
  return { id, seriesId: id, name: '', dose: '', frequency: '', schedule: null, startDate: today, stopDate: null };
}

/**
 * Returns a copy of the last row of `series` to follow it. It starts today, or else on the first day on which it
 * relabels no recorded intake and leaves the last row at least one day.
 */
export function createNextRow(series: MedicationSeries, id: string, today: LocalDate): Medication {
  const lastRow = getLastRow(series);
  const isStopped = isSeriesStopped(series, today);
  const startDate = [lastRow.startDate, series.lastTakenDate, isStopped ? lastRow.stopDate : null].reduce<LocalDate>(
    (minDate, usedDate) => (usedDate && usedDate >= minDate ? addDays(usedDate, 1) : minDate),
    today,
  );
  const stopDate = lastRow.stopDate && lastRow.stopDate >= startDate ? lastRow.stopDate : null;
  return { ...lastRow, id, startDate, stopDate };
}

/** Returns the oral steroid that `values` describe, unless `series` is already stored under that name. */
export function findNewSteroidDrug(
  { name, dose, frequency }: Pick<Medication, 'name' | 'dose' | 'frequency'>,
  series: MedicationSeries | undefined,
): string | null {
  // Only `name` identifies the drug. The other fields can reveal a non-oral form, or merely mention a steroid.
  return name !== series?.name && findSteroidDrug(name) ? findSteroidDrug(`${name} ${dose} ${frequency}`) : null;
}

/** Returns the user-facing error of `stopDate`, or undefined if it is valid. */
export function validateStopDate(
  { startDate, stopDate }: Pick<Medication, 'startDate' | 'stopDate'>,
  formatDate: DateFormatter['formatFullDate'],
): string | undefined {
  return stopDate !== null && stopDate < startDate
    ? `The stop date is before the start date, ${formatDate(startDate)}.`
    : undefined;
}

/** `rows` are the stored rows of the series, which the result must not overlap. */
export function validateMedication(
  values: MedicationValues,
  rows: readonly Medication[],
  formatDate: DateFormatter['formatFullDate'],
): ValidationResult<Medication, MedicationField> {
  const { id, seriesId, startDate, stopDate } = values;
  const { previous, next } = getAdjacentRows(rows, id);
  const name = normalizeName(values.name);
  const errors: FieldErrors<MedicationField> = {
    name: name === '' ? 'Enter the name of the medication.' : undefined,
    ...getScheduleErrors(values),
  };
  if (previous && startDate <= previous.startDate) {
    errors.startDate = `The start date must be after ${formatDate(previous.startDate)}, when the previous dose started.`;
  }
  errors.stopDate =
    next && (stopDate === null || stopDate >= next.startDate)
      ? `The stop date must be before ${formatDate(next.startDate)}, when the next dose starts.`
      : validateStopDate(values, formatDate);

  return toValidationResult(errors, () => ({
    id,
    seriesId,
    name,
    dose: values.dose.trim(),
    frequency: values.frequency.trim(),
    schedule: toSchedule(values),
    startDate,
    stopDate,
  }));
}
