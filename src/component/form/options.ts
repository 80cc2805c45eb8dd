export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value, Choice extends Option<Value> = Option<Value>> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Choice[];
  value: Value | null;
  onChange(value: Value): void;
}

/** Returns one option per entry of `labels`, in key order. */
export function createOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}

/** Returns one option per item, with its id as the value. */
export function toItemOptions(items: readonly { id: string; name: string }[]): Option<string>[] {
  return items.map(({ id, name }) => ({ value: id, label: name }));
}
