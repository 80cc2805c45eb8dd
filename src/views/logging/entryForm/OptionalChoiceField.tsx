import type { ReactNode } from 'react';

import { Field } from '../../../component/form/Field';
import { Text } from '../../../component/theme/Text';
import type { EntryDraft } from '../../../utils/logging/entry/entryDraft';
import { useDraftField } from './EntryFormProvider';

interface OptionalChoiceFieldProps<Name extends keyof EntryDraft> {
  name: Name;
  label: string;
  children(control: {
    label: string;
    value: EntryDraft[Name];
    onChange(value: NonNullable<EntryDraft[Name]>): void;
  }): ReactNode;
}

export function OptionalLabel(): ReactNode {
  return <Text variant="secondary">Optional</Text>;
}

/** A single choice that is cleared by choosing its value again. */
export function OptionalChoiceField<Name extends 'coughCharacter' | 'lesionType' | 'sleepQuality'>({
  name,
  label,
  children,
}: OptionalChoiceFieldProps<Name>): ReactNode {
  const [value, setValue] = useDraftField(name);
  const accessory = value === null ? <OptionalLabel /> : <Text variant="secondary">Tap again to clear</Text>;
  return (
    <Field label={label} accessory={accessory}>
      {children({ label, value, onChange: chosenValue => setValue(chosenValue === value ? null : chosenValue) })}
    </Field>
  );
}
