import type { ReactNode } from 'react';

import { Field } from '../../../component/form/Field';
import { createOptions } from '../../../component/form/options';
import { TextBox } from '../../../component/form/TextField';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { Column } from '../../../component/layout/Flex';
import { Text } from '../../../component/theme/Text';
import type { BirthDateParts } from '../../../utils/care/profile/profileForm';

const PARTS = createOptions({ day: 'Day', month: 'Month', year: 'Year' });
const ACCESSIBLE_NAMES = { day: 'Day of birth', month: 'Month of birth', year: 'Year of birth' };

interface BirthDateFieldProps {
  value: BirthDateParts;
  error?: string;
  onChange(value: BirthDateParts): void;
}

export function BirthDateField({ value, error, onChange }: BirthDateFieldProps): ReactNode {
  return (
    <Field label="Birth date" error={error}>
      <EqualColumns>
        {PARTS.map(({ value: part, label }) => (
          <Column key={part} gap={4}>
            <Text variant="secondary">{label}</Text>
            <TextBox
              label={ACCESSIBLE_NAMES[part]}
              inputMode="numeric"
              hasError={Boolean(error)}
              value={value[part]}
              onChange={text => onChange({ ...value, [part]: text })}
            />
          </Column>
        ))}
      </EqualColumns>
    </Field>
  );
}
