import { getDayDifference } from '../../date/localDate';
import { getToday, validateRecordTime } from '../../date/recordTime';
import type { Clock, LocalDate, RecordTime } from '../../date/types';
import { toValidationResult, type ValidationResult } from '../../form/validation';
import { createId } from '../../record/createId';
import { isStopped } from './regimen';
import {
  createBlankRegimenValues,
  type RegimenField,
  type RegimenValues,
  toRegimenValues,
  validateRegimen,
} from './regimenForm';
import type { SteroidDay } from './steroidDay';
import { DEFAULT_STEROID_DRUG } from './steroidDrugs';
import type { DoseRegimen, SteroidDose } from './types';

type DoseDetails = Pick<SteroidDose, 'id' | 'time' | 'isSingleDay' | 'confirmedUntilDate'>;

export interface DoseFormValues extends RegimenValues, DoseDetails {}

/** The fields of a record that the editor sets. */
export interface DoseEdit extends DoseRegimen, DoseDetails {}

export function toDoseFormValues(dose: SteroidDose): DoseFormValues {
  const { id, time, isSingleDay, confirmedUntilDate } = dose;
  return { id, time, isSingleDay, confirmedUntilDate, ...toRegimenValues(dose) };
}

/** Starts from the carried-over dose, unless that is a stop or an amount of another drug than `presetDrug`. */
export function createDoseFormValues(
  time: RecordTime,
  { carried, step }: SteroidDay,
  presetDrug: string | undefined,
): DoseFormValues {
  const drug = presetDrug ?? carried?.drug ?? step?.drug ?? DEFAULT_STEROID_DRUG;
  const regimenValues =
    carried?.drug === drug && !isStopped(carried) ? toRegimenValues(carried) : createBlankRegimenValues(drug);
  return { id: createId(), time, isSingleDay: false, confirmedUntilDate: null, ...regimenValues };
}

/** Returns the changes that move `values` to `time` while each calendar day keeps its alternate-day amount. */
export function moveKeepingParity(values: DoseFormValues, time: RecordTime): Partial<DoseFormValues> {
  const isOddMove = getDayDifference(values.time.localDate, time.localDate) % 2 !== 0;
  const shouldSwap = isOddMove && values.isAlternating && !values.isSingleDay;
  return shouldSwap ? { time, dose: values.alternateDose, alternateDose: values.dose } : { time };
}

function validateConfirmedUntilDate(date: LocalDate | null, time: RecordTime, today: LocalDate): string | undefined {
  if (date === null) return undefined;
  if (date > today) return 'The date cannot be in the future.';
  return date < time.localDate ? 'This is before the date of the record.' : undefined;
}

export function validateDoseForm(
  values: DoseFormValues,
  clock: Clock,
): ValidationResult<DoseEdit, RegimenField | 'time' | 'confirmedUntilDate'> {
  const { id, time, isSingleDay } = values;
  const regimen = validateRegimen({ ...values, isAlternating: values.isAlternating && !isSingleDay });
  const confirmedUntilDate = isSingleDay ? null : values.confirmedUntilDate;
  const errors = {
    time: validateRecordTime(time, clock.getNow()),
    confirmedUntilDate: validateConfirmedUntilDate(confirmedUntilDate, time, getToday(clock)),
  };
  if (!regimen.isValid) return { isValid: false, errors: { ...regimen.errors, ...errors } };
  return toValidationResult(errors, () => ({ id, time, isSingleDay, confirmedUntilDate, ...regimen.value }));
}
