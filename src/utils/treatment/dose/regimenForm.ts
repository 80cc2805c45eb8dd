import { toValidationResult, type ValidationResult } from '../../form/validation';
import { normalizeName } from '../../text/names';
import { formatDoseMg } from './formatDose';
import { parseDose } from './parseDose';
import { createRegimen } from './regimen';
import { findSteroidDrug, STEROID_DRUGS } from './steroidDrugs';
import type { DoseRegimen } from './types';

export const OTHER_DRUG_OPTION = 'other';

/** A regimen as it is typed, in the dose editor or in a phase of a taper plan. */
export interface RegimenValues {
  /** One of STEROID_DRUGS, or OTHER_DRUG_OPTION. */
  drugOption: string;
  otherDrugName: string;
  dose: string;
  isAlternating: boolean;
  alternateDose: string;
}

export type RegimenField = 'otherDrugName' | 'dose' | 'alternateDose';

export function createBlankRegimenValues(drug: string): RegimenValues {
  const isBuiltIn = STEROID_DRUGS.includes(drug);
  return {
    drugOption: isBuiltIn ? drug : OTHER_DRUG_OPTION,
    otherDrugName: isBuiltIn ? '' : drug,
    dose: '',
    isAlternating: false,
    alternateDose: '',
  };
}

export function toRegimenValues({ drug, doseMg, alternateDoseMg }: DoseRegimen): RegimenValues {
  return {
    ...createBlankRegimenValues(drug),
    dose: formatDoseMg(doseMg),
    isAlternating: alternateDoseMg !== null,
    alternateDose: alternateDoseMg === null ? '' : formatDoseMg(alternateDoseMg),
  };
}

/** Returns the chosen drug, or an empty string. A typed built-in name resolves to that drug, so it keeps its factor. */
export function getChosenDrug({ drugOption, otherDrugName }: RegimenValues): string {
  return drugOption === OTHER_DRUG_OPTION
    ? (findSteroidDrug(otherDrugName) ?? normalizeName(otherDrugName))
    : drugOption;
}

export function validateRegimen(values: RegimenValues): ValidationResult<DoseRegimen, RegimenField> {
  const drug = getChosenDrug(values);
  const dose = parseDose(values.dose);
  const alternateDose = values.isAlternating ? parseDose(values.alternateDose, 'The dose on the days between') : null;
  return toValidationResult(
    {
      otherDrugName: drug === '' ? 'Enter the name of the drug.' : undefined,
      dose: dose.error,
      alternateDose: alternateDose?.error,
    },
    () => createRegimen(drug, Number(dose.value), alternateDose?.value ?? null),
  );
}
