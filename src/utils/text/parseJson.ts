import * as v from '../libraries/valibot';

/** Returns the value in `text`, or null if it is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: v.GenericSchema<unknown, Value>): Value | null {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
}
