import { MEDICATION_NAMES } from '../../treatment/medication/completeMedicationName';
import { parseCellNumber, toKeyword } from '../cellText';
import { WEEKDAY_WORDS } from '../date/dateNames';
import { hasDateFormat } from '../date/parseDateCell';
import { parseTimeCell } from '../date/parseTimeCell';
import { getColumnSymptomName } from './columnRoles';
import type { SymptomFinder } from './createSymptomFinder';
import { getHeaderName } from './headerNames';
import { parseSteroidName } from './parseSteroidName';
import { toSeverity } from './ratingScales';

/** Words in the header of a column whose small numbers are not a symptom's severity. */
const OTHER_QUANTITY_PATTERN =
  /^#|%|\b(?:id|no|nr|row|index|day|week|month|year|total|sum|average|count|\d{0,4}mgs?|mcg|ml|kg|km|mmol|dose|dosis|taken|uses|tablets?|tabletten|pills?|puffs?|drops?|cream|hours?|hrs|stunden|minutes|steps|exercise|naps|sleep|schlaf|slaap|sommeil|mood|stimmung|energy|energie|wellbeing|water|coffee|alcohol|calcium|crp|mmrc|fss|fvc|fev1)\b|^(?:severity|rating|score) ?\d/;
/** Words that make a symptom of such a quantity, as in `Low energy`. */
const SYMPTOM_QUALIFIER_PATTERN = /^(?:low|poor|no(?! of)) |problem|sweats|retention/;
const DRUG_PATTERN = new RegExp(
  ['pred', 'steroid', '[ck]ortis', 'medrol', 'methason', ...MEDICATION_NAMES].join('|'),
  'i',
);

export interface ColumnProfile {
  index: number;
  /** The result of `getHeaderName`. */
  name: string;
  /** What the header names. */
  subject: 'symptom' | 'steroid' | 'other-quantity' | 'unknown';
  /** What most filled cells hold. A rating is a number from 0 to 10. */
  content: 'none' | 'date' | 'rating' | 'number' | 'time' | 'text';
  samples: readonly string[];
}

export function isTypical(samples: readonly string[], predicate: (cell: string) => unknown): boolean {
  return samples.filter(predicate).length * 2 > samples.length;
}

function classifyHeader(header: string, findSymptom: SymptomFinder): ColumnProfile['subject'] {
  if (parseSteroidName(header)) return 'steroid';
  if (findSymptom(getColumnSymptomName(header))) return 'symptom';
  const keyword = toKeyword(header).replaceAll('_', ' ');
  const isOtherQuantity = !SYMPTOM_QUALIFIER_PATTERN.test(keyword) && OTHER_QUANTITY_PATTERN.test(keyword);
  return !header || isOtherQuantity || DRUG_PATTERN.test(keyword) ? 'other-quantity' : 'unknown';
}

function classifyContent(samples: readonly string[]): ColumnProfile['content'] {
  if (samples.length === 0) return 'none';
  if (isTypical(samples, hasDateFormat)) return 'date';
  const keywords = samples.map(toKeyword);
  if (isTypical(keywords, keyword => toSeverity(parseCellNumber(keyword) ?? -1, '0-10') !== null)) return 'rating';
  if (isTypical(keywords, keyword => /^[\d.,/ ]+(?:mg)?$/.test(keyword))) return 'number';
  return isTypical(keywords, keyword => parseTimeCell(keyword) ?? WEEKDAY_WORDS.has(keyword)) ? 'time' : 'text';
}

export function profileColumn(
  index: number,
  header: string,
  samples: readonly string[],
  findSymptom: SymptomFinder,
): ColumnProfile {
  const subject = classifyHeader(header, findSymptom);
  return { index, name: getHeaderName(header), subject, content: classifyContent(samples), samples };
}
