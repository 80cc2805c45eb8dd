export function getQueryParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** Changes the address without a reload. A null `value` removes the parameter. */
export function setQueryParameter(name: string, value: string | null): void {
  const url = new URL(location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  history.replaceState(null, '', url);
}

/** Returns null if the parameter is absent. Throws if it is not a number in [minimum, maximum]. */
export function getNumericParameter(name: string, minimum: number, maximum: number): number | null {
  const text = getQueryParameter(name);
  if (text === null) return null;
  const value = Number(text);
  if (text !== '' && value >= minimum && value <= maximum) return value;
  throw new Error(`Query parameter ${name} must be a number in [${minimum}, ${maximum}], received "${text}"`);
}
