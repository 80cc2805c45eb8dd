import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../form/Button';
import { Text } from '../theme/Text';
import { Dialog } from './Dialog';

interface ProgressDialogProps {
  title: string;
  /** In [0, 1]. */
  fraction: number;
  onCancel(): void;
}

const Track = styled.View`
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Bar = styled(Track)`
  background-color: ${({ theme }) => theme.colors.primary};
`;

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar style={{ width: `${percent}%` }} />
    </Track>
  );
}

export function ProgressDialog({ title, fraction, onCancel }: ProgressDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      dismissal="none"
      onClose={onCancel}
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <ProgressBar label={title} fraction={fraction} />
      <Text variant="secondary">{`${Math.round(fraction * 100)}% · Keep Firn open until this finishes.`}</Text>
    </Dialog>
  );
}
