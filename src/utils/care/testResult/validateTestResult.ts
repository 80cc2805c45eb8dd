import type { LocalDate } from '../../date/types';
import type { ValidationResult } from '../../form/validation';
import { normalizeName } from '../../text/names';
import { type DecimalParseError, parseDecimal } from '../../text/parseDecimal';
import { findUnit, formatTestValue, isPossibleValue, resolveUnit } from './measureUnits';
import { isDraftBlank, type ResultDraft, splitQualifier } from './resultDraft';
import type { MeasuredResult, MeasureWithUnits } from './types';

const MAX_UNIT_LENGTH = 20;
const MAX_FRACTION_DIGITS = 6;

export type ResultField = 'measure' | 'value' | 'unit';

export interface ResultFormValues {
  localDate: LocalDate;
  /** The results set aside with "Add another result". Each is valid. */
  completedDrafts: ResultDraft[];
  openDraft: ResultDraft;
}

function describeParseError(error: DecimalParseError, text: string): string {
  switch (error) {
    case 'blank':
      return 'Enter the value.';
    case 'negative':
      return 'The value cannot be negative.';
    case 'ambiguous':
      return `The value ${text} can be read two ways. Enter ${text.replace(/[.,]/, '')} for a whole number, or ${text}0 for a decimal.`;
    case 'malformed':
      return /^\d+\s*\/\s*\d+$/.test(text)
        ? 'Enter one number here, and the other with “Add another result”.'
        : 'Enter the value as a number, such as 78, 2.45 or <5.';
  }
}

/** Parses `text`, which can end with a spelling of `unit`. */
function parseValue(text: string, unit: string | null): { value?: number; error?: string } {
  const [, numberText = text, typedUnit = ''] = /^(.*\d)\s*([a-zµμ%°][^\d]*)$/i.exec(text) ?? [];
  const { value, error } = parseDecimal(numberText);
  if (error) return { error: describeParseError(error, numberText) };
  if (typedUnit && !findUnit([unit ?? ''], typedUnit)) {
    return { error: `Enter only the number here, and choose “${typedUnit}” under Unit.` };
  }
  return Number(value.toFixed(MAX_FRACTION_DIGITS)) === value
    ? { value }
    : { error: `The value can have up to ${MAX_FRACTION_DIGITS} decimal places.` };
}

function validateUnit(unit: string | null, measure: MeasureWithUnits): string | undefined {
  if (unit === null) return 'Choose a unit.';
  const { length } = normalizeName(unit);
  if (length === 0 && !measure.isCustom && !measure.usedUnits.includes('')) return 'Enter the unit.';
  return length > MAX_UNIT_LENGTH ? `Shorten the unit to ${MAX_UNIT_LENGTH} characters or fewer.` : undefined;
}

export function validateResultDraft(
  { id, measure, valueText, unit }: ResultDraft,
  localDate: LocalDate,
): ValidationResult<MeasuredResult, ResultField> {
  const { qualifier, numberText } = splitQualifier(valueText);
  const { value, error } = parseValue(numberText, unit);
  const errors = {
    measure: measure ? undefined : 'Choose a test.',
    value: error,
    unit: measure ? validateUnit(unit, measure) : undefined,
  };
  if (!measure || value === undefined || unit === null || errors.unit) return { isValid: false, errors };
  const result = { id, localDate, measureId: measure.id, qualifier, value, unit: resolveUnit(unit, measure) };
  if (isPossibleValue(result)) return { isValid: true, value: { measure, result } };
  return {
    isValid: false,
    errors: { value: `${measure.name} cannot be ${formatTestValue(result)}. Check the value and the unit.` },
  };
}

/** A blank `openDraft` after other results is ignored. A date after `maxDate` is refused as being in the future. */
export function validateTestResults(
  { localDate, completedDrafts, openDraft }: ResultFormValues,
  maxDate: LocalDate,
): ValidationResult<MeasuredResult[], ResultField | 'date'> {
  const drafts =
    completedDrafts.length > 0 && isDraftBlank(openDraft) ? completedDrafts : [...completedDrafts, openDraft];
  const date = localDate > maxDate ? 'The date cannot be in the future.' : undefined;
  const results: MeasuredResult[] = [];
  for (const draft of drafts) {
    const validation = validateResultDraft(draft, localDate);
    if (!validation.isValid) return { isValid: false, errors: { date, ...validation.errors } };
    results.push(validation.value);
  }
  return date ? { isValid: false, errors: { date } } : { isValid: true, value: results };
}
