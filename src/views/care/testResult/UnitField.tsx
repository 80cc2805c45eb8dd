import { type ReactNode, useState } from 'react';

import { Chip } from '../../../component/form/Chip';
import { RadioChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { TextField } from '../../../component/form/TextField';

interface UnitFieldProps {
  knownUnits: string[];
  value: string | null;
  error?: string;
  onChange(unit: string): void;
}

/** Offers `knownUnits`, and becomes a text field for any other unit. */
export function UnitField({ knownUnits, value, error, onChange }: UnitFieldProps): ReactNode {
  const [isOtherUnit, setIsOtherUnit] = useState(value !== null && value !== '' && !knownUnits.includes(value));
  if (isOtherUnit || knownUnits.length === 0) {
    return (
      <TextField
        label="Unit"
        hint="As written on your result. Each unit has its own chart."
        error={error}
        value={value ?? ''}
        autoFocus={isOtherUnit && value === ''}
        autoCapitalize="none"
        autoCorrect={false}
        onChange={onChange}
      />
    );
  }
  return (
    <Field label="Unit" error={error}>
      <RadioChips
        label="Unit"
        options={knownUnits.map(unit => ({ value: unit, label: unit || 'No unit' }))}
        value={value}
        onChange={onChange}
      >
        <Chip
          label="Other unit"
          icon="pencil"
          onPress={() => {
            setIsOtherUnit(true);
            onChange('');
          }}
        />
      </RadioChips>
    </Field>
  );
}
