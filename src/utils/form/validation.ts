/** User-facing error messages by field name, in the order of the fields on screen. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

export type ValidationResult<Value, Field extends string> =
  { isValid: true; value: Value } | { isValid: false; errors: FieldErrors<Field> };

/** Returns `errors` if any field has a message, and otherwise the result of `createValue`. */
export function toValidationResult<Value, Field extends string>(
  errors: FieldErrors<Field>,
  createValue: () => Value,
): ValidationResult<Value, Field> {
  return Object.values(errors).some(Boolean) ? { isValid: false, errors } : { isValid: true, value: createValue() };
}
