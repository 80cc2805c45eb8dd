import { toAsciiDigits } from './toAsciiDigits';

export type DecimalParseError = 'blank' | 'negative' | 'ambiguous' | 'malformed';

export type DecimalParseResult = { value: number; error?: undefined } | { value?: undefined; error: DecimalParseError };

/** Right-to-left keyboards and pasted text put these invisible marks around a number. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** The commas and full stops of Latin, Arabic and East Asian keyboards. Each can also group thousands. */
const SEPARATORS = /[,،，、．。]/g;
const ARABIC_DECIMAL_SEPARATOR = '٫';

/**
 * Parses a non-negative number typed with the digits and the decimal separator of any keyboard.
 * `1,000` and `1.250` are ambiguous, because the separator could group thousands.
 */
export function parseDecimal(text: string): DecimalParseResult {
  const typedText = toAsciiDigits(text).replace(DIRECTION_MARKS, '').replace(SEPARATORS, '.').trim();
  if (typedText === '') return { error: 'blank' };
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(typedText)) return { error: 'ambiguous' };
  const asciiText = typedText.replace(ARABIC_DECIMAL_SEPARATOR, '.');
  if (/^[-−–－]\s*[\d.]/.test(asciiText)) return { error: 'negative' };
  return /^(\d{1,12}(\.\d*)?|\.\d+)$/.test(asciiText) ? { value: Number(asciiText) } : { error: 'malformed' };
}

/** Returns the non-negative whole number in `text`, as `parseDecimal` reads it, or null if it has none. */
export function parseInteger(text: string): number | null {
  const { value } = parseDecimal(text);
  return value !== undefined && Number.isInteger(value) ? value : null;
}
