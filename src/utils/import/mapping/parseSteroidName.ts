import { findSteroidDrug, isGenericSteroidName } from '../../treatment/dose/steroidDrugs';
import { toKeyword } from '../cellText';

export interface SteroidName {
  /** Null for a word such as `Pred`, which names no one drug. */
  drug: string | null;
  hasUnit: boolean;
}

const DOSE_WORDS = /\b(?:mgs?|in|daily|dose|dosage|dosis|dos|per|pro|day|d|tag|dag|jour|total|oral)\b/g;

/** Returns `name` without its unit and the words for a dose: `pred` for `Pred dose (mg)`. */
export function getDrugWords(name: string): string {
  return toKeyword(
    toKeyword(name)
      .replace(/[()[\]_/,:.*]/g, ' ')
      .replace(DOSE_WORDS, ' '),
  );
}

/**
 * Parses the name of a column or row that holds a steroid's dose. Returns null for any other name, and for one with
 * further words, such as `Prednisone tablets` or `Prednisolone 5mg`, whose numbers may not be mg.
 */
export function parseSteroidName(name: string): SteroidName | null {
  const text = getDrugWords(name).replace(/\b(methyl|metil|hydro)[ -]/, '$1');
  if (!text.split(' ').every(word => !/\d/.test(word) && (findSteroidDrug(word) || isGenericSteroidName(word)))) {
    return null;
  }
  const drugs = new Set(text.split(' ').flatMap(word => (isGenericSteroidName(word) ? [] : findSteroidDrug(word))));
  return { drug: drugs.size === 1 ? findSteroidDrug(text) : null, hasUnit: /(?:\b|_)mgs?\b/.test(toKeyword(name)) };
}
