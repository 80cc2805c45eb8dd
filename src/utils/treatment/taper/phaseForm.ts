import { toValidationResult, type ValidationResult } from '../../form/validation';
import { createId } from '../../record/createId';
import { formatDoseMg } from '../dose/formatDose';
import { parseDose } from '../dose/parseDose';
import {
  createBlankRegimenValues,
  type RegimenField,
  type RegimenValues,
  toRegimenValues,
  validateRegimen,
} from '../dose/regimenForm';
import type { TaperPhase } from './types';
import { parseDayCount } from './validatePlan';

export interface PhaseValues extends RegimenValues {
  id: string;
  kind: 'decreasing' | 'single';
  decrement: string;
  dayCount: string;
  target: string;
  swappedStepIndexes: number[];
}

export type PhaseField = RegimenField | 'decrement' | 'dayCount' | 'target';

export function createBlankPhaseValues(drug: string, kind: PhaseValues['kind']): PhaseValues {
  return {
    ...createBlankRegimenValues(drug),
    id: createId(),
    kind,
    decrement: '',
    dayCount: '',
    target: '',
    swappedStepIndexes: [],
  };
}

export function toPhaseValues(phase: TaperPhase): PhaseValues {
  const { decrease } = phase;
  return {
    ...toRegimenValues(phase),
    id: createId(),
    kind: decrease ? 'decreasing' : 'single',
    decrement: decrease ? formatDoseMg(decrease.decrementMg) : '',
    dayCount: String(phase.stepDayCount),
    target: decrease ? formatDoseMg(decrease.targetMg) : '',
    swappedStepIndexes: phase.swappedStepIndexes,
  };
}

function validateDecrease(values: PhaseValues): ValidationResult<TaperPhase['decrease'], PhaseField> {
  if (values.kind === 'single') return { isValid: true, value: null };
  const decrement = parseDose(values.decrement, 'The reduction');
  const target = parseDose(values.target, 'The last dose');
  const isTargetTooHigh = Number(target.value) >= Number(parseDose(values.dose).value);
  return toValidationResult(
    {
      decrement: decrement.value === 0 ? 'The reduction cannot be 0.' : decrement.error,
      target: isTargetTooHigh ? 'The last dose must be lower than the first.' : target.error,
    },
    () => ({ decrementMg: Number(decrement.value), targetMg: Number(target.value) }),
  );
}

export function validatePhase(values: PhaseValues): ValidationResult<TaperPhase, PhaseField> {
  const regimen = validateRegimen(values);
  const decrease = validateDecrease(values);
  const dayCount = parseDayCount(values.dayCount);
  if (regimen.isValid && decrease.isValid && dayCount.value) {
    return {
      isValid: true,
      value: {
        ...regimen.value,
        stepDayCount: dayCount.value,
        decrease: decrease.value,
        swappedStepIndexes: values.swappedStepIndexes,
      },
    };
  }
  return {
    isValid: false,
    errors: {
      ...(!regimen.isValid && regimen.errors),
      ...(!decrease.isValid && decrease.errors),
      dayCount: dayCount.error,
    },
  };
}
