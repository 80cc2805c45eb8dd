import { validateRecordTime } from '../../date/recordTime';
import type { Instant, RecordTime } from '../../date/types';
import type { ValidationResult } from '../../form/validation';
import { createId } from '../../record/createId';
import type { TimedRecord } from '../../record/types';
import type { DoseContext } from './doseContext';
import { getCarriedRegimen, isStopped } from './regimen';
import {
  createBlankRegimenValues,
  type RegimenField,
  type RegimenValues,
  toRegimenValues,
  validateRegimen,
} from './regimenForm';
import { DEFAULT_STEROID_DRUG } from './steroidDrugs';
import type { TimedRegimen } from './types';

export interface DoseFormValues extends RegimenValues, TimedRecord {}

export function toDoseFormValues(dose: TimedRegimen): DoseFormValues {
  return { id: dose.id, time: dose.time, ...toRegimenValues(dose) };
}

/** Starts from the carried-over dose, unless that is a stop or an amount of another drug than `presetDrug`. */
export function createDoseFormValues(
  time: RecordTime,
  { previousDose, step }: DoseContext,
  presetDrug: string | undefined,
): DoseFormValues {
  const drug = presetDrug ?? previousDose?.drug ?? step?.drug ?? DEFAULT_STEROID_DRUG;
  const regimenValues =
    previousDose?.drug === drug && !isStopped(previousDose)
      ? toRegimenValues(getCarriedRegimen(previousDose, time.localDate))
      : createBlankRegimenValues(drug);
  return { id: createId(), time, ...regimenValues };
}

export function validateDoseForm(
  values: DoseFormValues,
  now: Instant,
): ValidationResult<TimedRegimen, RegimenField | 'time'> {
  const regimen = validateRegimen(values);
  const timeError = validateRecordTime(values.time, now);
  if (!regimen.isValid) return { isValid: false, errors: { ...regimen.errors, time: timeError } };
  if (timeError) return { isValid: false, errors: { time: timeError } };
  return { isValid: true, value: { id: values.id, time: values.time, ...regimen.value } };
}
