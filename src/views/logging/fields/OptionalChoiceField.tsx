import type { ReactNode } from 'react';

import { Field } from '../../../component/form/Field';
import { Text } from '../../../component/theme/Text';

export interface OptionalValueProps<Value> {
  value: Value | null;
  onChange(value: Value | null): void;
}

interface OptionalChoiceFieldProps<Value> extends OptionalValueProps<Value> {
  label: string;
  children(control: { label: string; value: Value | null; onChange(value: Value): void }): ReactNode;
}

export function OptionalLabel(): ReactNode {
  return <Text variant="secondary">Optional</Text>;
}

/** A single choice that is cleared by choosing its value again. */
export function OptionalChoiceField<Value>({
  label,
  value,
  onChange,
  children,
}: OptionalChoiceFieldProps<Value>): ReactNode {
  const accessory = value === null ? <OptionalLabel /> : <Text variant="secondary">Tap again to clear</Text>;
  return (
    <Field label={label} accessory={accessory}>
      {children({ label, value, onChange: chosenValue => onChange(chosenValue === value ? null : chosenValue) })}
    </Field>
  );
}
