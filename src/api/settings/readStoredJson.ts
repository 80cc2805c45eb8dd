import type * as v from '../../utils/libraries/valibot';
import { parseJson } from '../../utils/text/parseJson';
import type { KeyValueStore } from '../platform/KeyValueStore';

/** Returns the value stored under `key`, or null if it is missing or does not match `schema`. A failed read rejects. */
export async function readStoredJson<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const text = await keyValueStore.getItem(key);
  return text === null ? null : parseJson(text, schema);
}
