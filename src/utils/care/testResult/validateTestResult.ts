import type { LocalDate } from '../../date/types';
import type { ValidationResult } from '../../form/validation';
import { getNameKey, normalizeName } from '../../text/names';
import { type DecimalParseError, parseDecimal } from '../../text/parseDecimal';
import { listKnownUnits } from './measureUnits';
import type { MeasuredResult, MeasureWithUnits } from './types';

const MAX_UNIT_LENGTH = 20;
const MAX_FRACTION_DIGITS = 6;

export interface TestResultValues {
  id: string;
  measure: MeasureWithUnits | null;
  valueText: string;
  /** Null until one is chosen. */
  unit: string | null;
  localDate: LocalDate;
}

/** Returns `value` as text that the form accepts: `1.125` would be refused as ambiguous, so it becomes `1.1250`. */
export function formatValueInput(value: number): string {
  const text = String(value);
  return parseDecimal(text).error === 'ambiguous' ? `${text}0` : text;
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
      return 'Enter the value as a number, such as 78 or 2.45.';
  }
}

function validateValue(text: string): string | undefined {
  const { value, error } = parseDecimal(text);
  if (error) return describeParseError(error, text.trim());
  return Number(value.toFixed(MAX_FRACTION_DIGITS)) === value
    ? undefined
    : `The value can have up to ${MAX_FRACTION_DIGITS} decimal places.`;
}

function validateUnit(unit: string | null, measure: MeasureWithUnits): string | undefined {
  if (unit === null) return 'Choose a unit.';
  const { length } = normalizeName(unit);
  if (length === 0 && !measure.isCustom) return 'Enter the unit.';
  return length > MAX_UNIT_LENGTH ? `Shorten the unit to ${MAX_UNIT_LENGTH} characters or fewer.` : undefined;
}

/** Returns the known spelling of `unit`, so that `mmol/l` does not start a second chart beside `mmol/L`. */
function resolveUnit(unit: string, measure: MeasureWithUnits): string {
  return listKnownUnits(measure).find(known => getNameKey(known) === getNameKey(unit)) ?? normalizeName(unit);
}

/** A date after `maxDate` is refused as being in the future. */
export function validateTestResult(
  { id, measure, valueText, unit, localDate }: TestResultValues,
  maxDate: LocalDate,
): ValidationResult<MeasuredResult, 'measure' | 'value' | 'unit' | 'date'> {
  const errors = {
    measure: measure ? undefined : 'Choose a test.',
    value: validateValue(valueText),
    unit: measure ? validateUnit(unit, measure) : undefined,
    date: localDate > maxDate ? 'The date cannot be in the future.' : undefined,
  };
  const { value } = parseDecimal(valueText);
  if (!measure || value === undefined || unit === null || Object.values(errors).some(Boolean)) {
    return { isValid: false, errors };
  }
  const result = { id, localDate, measureId: measure.id, qualifier: null, value, unit: resolveUnit(unit, measure) };
  return { isValid: true, value: { measure, result } };
}
