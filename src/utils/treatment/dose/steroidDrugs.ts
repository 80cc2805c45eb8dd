import { getNameKey } from '../../text/names';

const REFERENCE_PREDNISONE_MG = 5;

interface SteroidDefinition {
  /** The oral dose in mg that equals REFERENCE_PREDNISONE_MG. Null where published sources disagree. */
  equivalentDoseMg: number | null;
  /** Other spellings and brand names, in lower case and without diacritics. */
  aliases: readonly string[];
}

const STEROID_DEFINITIONS = new Map<string, SteroidDefinition>([
  ['prednisone', { equivalentDoseMg: 5, aliases: ['prednison', 'prednisona', 'deltasone', 'cortancyl'] }],
  ['prednisolone', { equivalentDoseMg: 5, aliases: ['prednisolon', 'prednisolona', 'solupred'] }],
  [
    'methylprednisolone',
    {
      equivalentDoseMg: 4,
      aliases: ['methylprednisolon', 'metilprednisolona', 'metilprednisolone', 'medrol', 'urbason'],
    },
  ],
  ['dexamethasone', { equivalentDoseMg: 0.75, aliases: ['dexamethason', 'dexametasona', 'decadron'] }],
  ['hydrocortisone', { equivalentDoseMg: 20, aliases: ['hydrocortison', 'hidrocortisona', 'cortef'] }],
  ['cortisone', { equivalentDoseMg: 25, aliases: [] }],
  ['triamcinolone', { equivalentDoseMg: 4, aliases: ['triamcinolon', 'triamcinolona'] }],
  ['betamethasone', { equivalentDoseMg: null, aliases: ['betamethason', 'betametasona'] }],
  ['deflazacort', { equivalentDoseMg: null, aliases: [] }],
]);

export const STEROID_DRUGS: readonly string[] = [...STEROID_DEFINITIONS.keys()];
export const DEFAULT_STEROID_DRUG = 'prednisone';

const DRUGS_BY_NAME = new Map(
  [...STEROID_DEFINITIONS].flatMap(([drug, { aliases }]) => [drug, ...aliases].map(name => [name, drug] as const)),
);

/** Words for any steroid. In several languages that includes `cortisone`, whose own factor is a fifth of prednisone's. */
const GENERIC_NAME_PATTERN = /^(pred|(cortico|kortiko)?e?steroid(e|es|s)?|corticoid(e|es|s)?|[ck]ortison[ea]?)$/;

const NON_ORAL_FORM_PATTERN =
  /(drops?|cream|ointment|gel|lotion|foam|paste|spray|enema)\b|\b(inhal|infus|inject|intra|suppos|ophthal|topical|nasal|(solu|depo)[ -]?medr|(eyes?|ears?|iv|i\.v|im|shots?|pulse)\b)|%/;

/** Returns the words of `text`, or none if it names a non-oral form, which is a medication and not a steroid dose. */
function listOralFormWords(text: string): string[] {
  const key = getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\b(methyl|metil|hydro)[ -]/, '$1');
  return NON_ORAL_FORM_PATTERN.test(key) ? [] : key.split(/[^a-z]+/);
}

function findSpecificDrug(words: readonly string[]): string | undefined {
  return words.map(word => (GENERIC_NAME_PATTERN.test(word) ? undefined : DRUGS_BY_NAME.get(word))).find(Boolean);
}

/**
 * Returns the built-in drug that `text` names by any spelling or brand, as in `Medrol 4 mg tablets`. Returns null for
 * other drugs and for non-oral forms such as `prednisolone eye drops`.
 */
export function findSteroidDrug(text: string): string | null {
  const words = listOralFormWords(text);
  return findSpecificDrug(words) ?? (words.includes('cortisone') ? 'cortisone' : null);
}

/** Returns whether `text` names an oral steroid without identifying it, as `Pred`, `Steroids` and `Cortisone` do. */
export function isGenericSteroidName(text: string): boolean {
  const words = listOralFormWords(text);
  return !findSpecificDrug(words) && words.some(word => GENERIC_NAME_PATTERN.test(word));
}

/** Returns the unrounded equivalent of `doseMg`, or null if `drug` has no conversion factor. */
export function toPrednisoneEquivalent(drug: string, doseMg: number): number | null {
  const equivalentDoseMg = STEROID_DEFINITIONS.get(drug)?.equivalentDoseMg;
  return equivalentDoseMg ? doseMg * (REFERENCE_PREDNISONE_MG / equivalentDoseMg) : null;
}
