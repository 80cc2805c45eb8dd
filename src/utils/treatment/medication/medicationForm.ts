import type { DateFormatter } from '../../date/dateFormatter';
import type { LocalDate } from '../../date/types';
import { type FieldErrors, toValidationResult, type ValidationResult } from '../../form/validation';
import { getNameKey, normalizeName } from '../../text/names';
import { findSteroidDrug } from '../dose/steroidDrugs';
import { findOverlap } from '../findOverlap';
import { getDefaultDueDate, resolveDueDate } from './dueDate';
import type { MedicationEdit } from './medicationEdit';
import { isMedicationStopped } from './medicationStatus';
import { findChangedPeriod, NO_END, updatePeriod, upsertPeriod } from './periods';
import {
  getScheduleErrors,
  type ScheduleField,
  type ScheduleValues,
  toSchedule,
  toScheduleValues,
} from './scheduleForm';
import type { Medication, MedicationLog, MedicationPeriod, PeriodEnd } from './types';

export const MAX_MEDICATION_TEXT_LENGTH = 100;

export interface MedicationValues extends ScheduleValues {
  name: string;
  dose: string;
  frequency: string;
  startDate: LocalDate;
  /** Null until the user changes the default. */
  nextDueDate: LocalDate | null;
  /** Why the previous period ended, if it ended as `changed`. */
  changeReason: string;
  stopDate: LocalDate | null;
  stopReason: string;
}

export type MedicationField = 'name' | ScheduleField | 'startDate' | 'nextDueDate' | 'stopDate';

export function toMedicationValues({ log: { medication }, period }: MedicationEdit): MedicationValues {
  const isStopped = period.endKind === 'stopped';
  return {
    name: medication.name,
    dose: period.dose,
    frequency: period.frequency,
    ...toScheduleValues(period.schedule),
    startDate: period.startDate,
    nextDueDate: null,
    changeReason: findChangedPeriod(medication, period.id)?.endReason ?? '',
    stopDate: isStopped ? period.endDate : null,
    stopReason: isStopped ? period.endReason : '',
  };
}

/** Returns the oral steroid that `values` describe, unless the medication is already stored under that name. */
export function findNewSteroidDrug(
  { name, dose, frequency }: Pick<MedicationValues, 'name' | 'dose' | 'frequency'>,
  storedName: string,
): string | null {
  // Only `name` identifies the drug. The other fields can reveal a non-oral form, or merely mention a steroid.
  return name !== storedName && findSteroidDrug(name) ? findSteroidDrug(`${name} ${dose} ${frequency}`) : null;
}

/** Returns the medication named `name` that has not stopped. */
export function findCurrentByName(
  logs: readonly MedicationLog[],
  name: string,
  today: LocalDate,
): MedicationLog | undefined {
  return logs.find(log => getNameKey(log.medication.name) === getNameKey(name) && !isMedicationStopped(log, today));
}

/** `values` must have no schedule errors. */
function toPeriod(values: MedicationValues, { kind, period }: MedicationEdit): MedicationPeriod {
  const schedule = toSchedule(values);
  const storedFrequency = kind === 'edit' ? period.frequency : '';
  const end: PeriodEnd = values.stopDate
    ? { endDate: values.stopDate, endKind: 'stopped', endReason: values.stopReason.trim() }
    : NO_END;
  return {
    ...period,
    ...((values.stopDate !== null || period.endKind !== 'changed') && end),
    dose: values.dose.trim(),
    frequency: schedule ? storedFrequency : values.frequency.trim(),
    schedule,
    startDate: values.startDate,
  };
}

/** Returns the value of "Next dose due", or null if the form does not ask for it. */
export function getNextDueDate(values: MedicationValues, edit: MedicationEdit, today: LocalDate): LocalDate | null {
  if (values.scheduleKind !== 'every-n-weeks') return null;
  const period = toPeriod(getScheduleErrors(values).weekCountText ? { ...values, weekCountText: '1' } : values, edit);
  if (period.endDate !== null && period.endDate < today) return null;
  return values.nextDueDate ?? getDefaultDueDate(edit, period, today);
}

function toMedication(values: MedicationValues, edit: MedicationEdit, today: LocalDate): Medication {
  const period = toPeriod(values, edit);
  const dueDate = resolveDueDate(edit, period, getNextDueDate(values, edit, today), today);
  const medication = upsertPeriod(
    { ...edit.log.medication, name: normalizeName(values.name) },
    { ...period, dueDate },
    edit.index,
  );
  const changedPeriod = findChangedPeriod(medication, period.id);
  return changedPeriod
    ? updatePeriod(medication, changedPeriod.id, { endReason: values.changeReason.trim() })
    : medication;
}

function getDateErrors(
  { startDate, stopDate }: MedicationValues,
  { kind, log, period, index }: MedicationEdit,
  formatDate: DateFormatter['formatFullDate'],
): FieldErrors<MedicationField> {
  const otherPeriods = log.medication.periods.filter(({ id }) => id !== period.id);
  const [previous, next] = [otherPeriods[index - 1], otherPeriods[index]];
  const endDate = stopDate ?? (period.endKind === 'changed' ? period.endDate : null);
  const errors: FieldErrors<MedicationField> = {};
  if (previous?.endKind === 'stopped' && previous.endDate) {
    const stopText = formatDate(previous.endDate);
    if (kind !== 'change' && startDate <= previous.endDate) {
      errors.startDate = `The start date must be after ${stopText}, when it was stopped.`;
    } else if (kind === 'change' && startDate > previous.endDate) {
      errors.startDate = `It stops on ${stopText}. Choose an earlier start date, or edit the stop date first.`;
    }
  }
  if (previous && startDate <= previous.startDate) {
    errors.startDate ??= `The start date must be after ${formatDate(previous.startDate)}, when the previous dose started.`;
  }
  if (next && startDate >= next.startDate) {
    errors.startDate = `The start date must be before ${formatDate(next.startDate)}, when the next dose starts.`;
  } else if (stopDate !== null && stopDate < startDate) {
    errors.stopDate = `The stop date is before the start date, ${formatDate(startDate)}.`;
  } else if (next && findOverlap([{ startDate, endDate }, next])) {
    errors.stopDate = `The stop date must be before ${formatDate(next.startDate)}, when it starts again.`;
  }
  return errors;
}

export function validateMedication(
  values: MedicationValues,
  edit: MedicationEdit,
  today: LocalDate,
  formatDate: DateFormatter['formatFullDate'],
): ValidationResult<Medication, MedicationField> {
  const { scheduleKind, nextDueDate, startDate } = values;
  const isDueTooEarly = scheduleKind === 'every-n-weeks' && nextDueDate !== null && nextDueDate < startDate;
  const errors: FieldErrors<MedicationField> = {
    name: normalizeName(values.name) === '' ? 'Enter the name of the medication.' : undefined,
    ...getScheduleErrors(values),
    nextDueDate: isDueTooEarly
      ? `The next dose cannot be due before the start date, ${formatDate(startDate)}.`
      : undefined,
    ...getDateErrors(values, edit, formatDate),
  };
  return toValidationResult(errors, () => toMedication(values, edit, today));
}
