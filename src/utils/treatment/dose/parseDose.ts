import { type DecimalParseError, parseDecimal } from '../../text/parseDecimal';
import { DOSE_FRACTION_DIGITS, MAX_DOSE_MG } from './types';

export type DoseParseResult = { value: number; error?: undefined } | { value?: undefined; error: string };

const ERROR_PREDICATES: Record<DecimalParseError, string> = {
  blank: 'is missing.',
  negative: 'cannot be negative.',
  ambiguous: `could be read as thousands. Enter 0 to ${MAX_DOSE_MG} mg, such as 7.5.`,
  malformed: 'must be a plain number, such as 7.5.',
};

export function roundDose(doseMg: number): number {
  return Number(doseMg.toFixed(DOSE_FRACTION_DIGITS));
}

/** Parses an amount in mg, such as `7,5` or `7.5 mg`. The error is a user-facing sentence about `subject`. */
export function parseDose(text: string, subject = 'The dose'): DoseParseResult {
  const { value, error } = parseDecimal(text.replace(/mg\s*$/i, ''));
  if (error) return { error: `${subject} ${ERROR_PREDICATES[error]}` };
  if (value > MAX_DOSE_MG) return { error: `${subject} cannot be more than ${MAX_DOSE_MG} mg.` };
  if (value !== roundDose(value)) return { error: `${subject} has more than ${DOSE_FRACTION_DIGITS} decimal places.` };
  return { value };
}
