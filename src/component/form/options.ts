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
