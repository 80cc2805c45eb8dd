import { capitalizeFirstLetter, formatDecimal } from '../../text/format';
import { DOSE_UNIT_LABELS } from './doseUnits';
import { toPrednisoneEquivalent } from './steroidDrugs';
import { DOSE_FRACTION_DIGITS, type DoseRegimen } from './types';

/** Returns an amount as taken, without its unit and with every stored decimal. */
export function formatDoseMg(doseMg: number): string {
  return formatDecimal(doseMg, DOSE_FRACTION_DIGITS);
}

/** Returns `10 mg`, or `10 and 5 mg on alternate days`. */
export function formatAmounts({ doseMg, alternateDoseMg }: DoseRegimen): string {
  return alternateDoseMg === null
    ? `${formatDoseMg(doseMg)} mg`
    : `${formatDoseMg(doseMg)} and ${formatDoseMg(alternateDoseMg)} mg on alternate days`;
}

/** Returns `Prednisone 10 mg`, or `Prednisone 10 and 5 mg on alternate days`. */
export function formatRegimen(regimen: DoseRegimen): string {
  return `${capitalizeFirstLetter(regimen.drug)} ${formatAmounts(regimen)}`;
}

/** Leads with the amount of one day: `Prednisone 10 mg`, or `Prednisone 10 mg (5 mg the next day)`. */
export function formatDayRegimen({ drug, doseMg, alternateDoseMg }: DoseRegimen): string {
  const suffix = alternateDoseMg === null ? '' : ` (${formatDoseMg(alternateDoseMg)} mg the next day)`;
  return formatRegimen({ drug, doseMg, alternateDoseMg: null }) + suffix;
}

/** Returns `10 mg prednisone-equivalent` or `10 and 5 mg prednisone-equivalent`, or null if the drug has no factor. */
export function formatEquivalent(
  { drug, doseMg, alternateDoseMg }: DoseRegimen,
  unit: string = DOSE_UNIT_LABELS['prednisone-equivalent'],
): string | null {
  const factor = toPrednisoneEquivalent(drug, 1);
  if (factor === null) return null;
  const amounts = alternateDoseMg === null ? [doseMg] : [doseMg, alternateDoseMg];
  return `${amounts.map(amount => formatDecimal(amount * factor)).join(' and ')} ${unit}`;
}

/** Returns the result of `formatEquivalent`, or null where it would only repeat the amount as taken. */
export function formatConversion(regimen: DoseRegimen): string | null {
  return toPrednisoneEquivalent(regimen.drug, 1) === 1 ? null : formatEquivalent(regimen);
}
