import type { FieldErrors } from './validation';

/** Returns the `errors` of one row of a repeated group, keyed as `<rowId>.<field>`. */
export function prefixRowErrors(errors: FieldErrors<string>, rowId: string): FieldErrors<string> {
  return Object.fromEntries(Object.entries(errors).map(([field, error]) => [`${rowId}.${field}`, error]));
}

/** The inverse of `prefixRowErrors`. */
export function getRowErrors(errors: FieldErrors<string>, rowId: string): FieldErrors<string> {
  const prefix = `${rowId}.`;
  return Object.fromEntries(
    Object.entries(errors).flatMap(([key, error]) =>
      key.startsWith(prefix) ? [[key.slice(prefix.length), error]] : [],
    ),
  );
}
