/** Returns `1 entry` or `1,200 entries`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? singular : plural}`;
}

/** Returns `value` with at most `maxFractionDigits` decimals and no trailing zeros. */
export function formatDecimal(value: number, maxFractionDigits = 2): string {
  return String(Number(value.toFixed(maxFractionDigits)));
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `details` into one line: `Lungs · dry · mMRC 1`. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
