import { capitalizeFirstLetter, formatDecimal } from '../text/format';
import type { DoseRegimen } from './types';

/** Returns `Prednisone 10 mg`, or `Prednisone 10 and 5 mg on alternate days`. */
export function formatRegimen({ drug, doseMg, alternateDoseMg }: DoseRegimen): string {
  const suffix = alternateDoseMg === null ? 'mg' : `and ${formatDecimal(alternateDoseMg)} mg on alternate days`;
  return `${capitalizeFirstLetter(drug)} ${formatDecimal(doseMg)} ${suffix}`;
}
