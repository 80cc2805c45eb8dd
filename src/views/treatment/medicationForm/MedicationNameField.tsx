import type { ReactNode } from 'react';

import { Chip } from '../../../component/form/Chip';
import { TextField } from '../../../component/form/TextField';
import { Column, WrappingRow } from '../../../component/layout/Flex';
import { completeMedicationName } from '../../../utils/treatment/medication/completeMedicationName';

interface MedicationNameFieldProps {
  value: string;
  error: string | undefined;
  maxLength: number;
  onChange(name: string): void;
}

export function MedicationNameField(props: MedicationNameFieldProps): ReactNode {
  const completions = completeMedicationName(props.value);
  return (
    <Column>
      <TextField label="Name" autoCorrect={false} {...props} />
      {completions.length > 0 && (
        <WrappingRow role="group" aria-label="Spellings">
          {completions.map(name => (
            <Chip key={name} label={name} onPress={() => props.onChange(name)} />
          ))}
        </WrappingRow>
      )}
    </Column>
  );
}
