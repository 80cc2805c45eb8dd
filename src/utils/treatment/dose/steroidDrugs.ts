import { getNameKey } from '../../text/names';

const REFERENCE_PREDNISONE_MG = 5;

/** The oral dose in mg that equals REFERENCE_PREDNISONE_MG. Null where published sources disagree. */
const EQUIVALENT_DOSES_MG = new Map<string, number | null>([
  ['prednisone', 5],
  ['prednisolone', 5],
  ['methylprednisolone', 4],
  ['dexamethasone', 0.75],
  ['hydrocortisone', 20],
  ['cortisone', 25],
  ['triamcinolone', 4],
  ['betamethasone', null],
  ['deflazacort', null],
]);

export const STEROID_DRUGS: readonly string[] = [...EQUIVALENT_DOSES_MG.keys()];
export const DEFAULT_STEROID_DRUG = 'prednisone';

const NON_ORAL_FORM_PATTERN =
  /(drops?|cream|ointment|gel|lotion|foam|paste|spray|enema)\b|\b(inhal|infus|inject|intra|suppos|ophthal|topical|nasal|(eyes?|ears?|iv|i\.v|im|shots?|pulse)\b)|%/;

/**
 * Returns the built-in drug that `text` names, as in `Prednisolone 5 mg tablets`. Returns null for other drugs and for
 * non-oral forms such as `prednisolone eye drops`, which are medications and not steroid doses.
 */
export function findSteroidDrug(text: string): string | null {
  const key = getNameKey(text).replace(/\b(methyl|hydro)[ -]/, '$1');
  if (NON_ORAL_FORM_PATTERN.test(key)) return null;
  return key.split(/[^a-z]+/).find(word => EQUIVALENT_DOSES_MG.has(word)) ?? null;
}

/** Returns the unrounded equivalent of `doseMg`, or null if `drug` has no conversion factor. */
export function toPrednisoneEquivalent(drug: string, doseMg: number): number | null {
  const equivalentDoseMg = EQUIVALENT_DOSES_MG.get(drug);
  return equivalentDoseMg ? doseMg * (REFERENCE_PREDNISONE_MG / equivalentDoseMg) : null;
}
