import type * as z from 'zod/mini';

/** Returns the value in `text`, or null if it is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodMiniType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
