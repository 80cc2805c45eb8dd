import type { ReactNode } from 'react';

import { Chip } from '../../../component/form/Chip';
import { TextField } from '../../../component/form/TextField';
import { Column, WrappingRow } from '../../../component/layout/Flex';
import { MAX_MEDICATION_TEXT_LENGTH } from '../../../utils/treatment/medication/medicationForm';
import { STOP_REASONS } from '../../../utils/treatment/medication/stopForm';

export function StopReasonField({ value, onChange }: { value: string; onChange(reason: string): void }): ReactNode {
  return (
    <Column>
      <TextField
        label="Reason for stopping"
        placeholder="Optional"
        maxLength={MAX_MEDICATION_TEXT_LENGTH}
        value={value}
        onChange={onChange}
      />
      <WrappingRow role="group" aria-label="Common reasons">
        {STOP_REASONS.map(reason => (
          <Chip key={reason} label={reason} onPress={() => onChange(reason)} />
        ))}
      </WrappingRow>
    </Column>
  );
}
