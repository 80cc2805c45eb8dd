export type DecimalParseError = 'blank' | 'negative' | 'ambiguous' | 'malformed';

export type DecimalParseResult = { value: number; error?: undefined } | { value?: undefined; error: DecimalParseError };

/**
 * Parses a non-negative number typed with a decimal point or a decimal comma.
 * `1,000` and `1.250` are ambiguous, because the separator could group thousands.
 */
export function parseDecimal(text: string): DecimalParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'blank' };
  if (/^[-−–]\s*[\d.,]/.test(trimmedText)) return { error: 'negative' };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(trimmedText)) return { error: 'ambiguous' };
  if (!/^(\d{1,12}([.,]\d*)?|[.,]\d+)$/.test(trimmedText)) return { error: 'malformed' };
  return { value: Number(trimmedText.replace(',', '.')) };
}
