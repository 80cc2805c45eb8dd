import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../../../component/form/Button';
import { CheckboxMark } from '../../../component/form/CheckboxMark';
import { Touchable } from '../../../component/form/Touchable';
import { Fill } from '../../../component/layout/Flex';
import { Text } from '../../../component/theme/Text';
import type { IntakeStatus } from '../../../utils/treatment/medication/types';
import type { SlotText } from '../../../utils/treatment/routine/describeSlot';
import type { TreatmentSlot } from '../../../utils/treatment/routine/getTreatmentDay';

interface SlotRowProps extends SlotText {
  status: TreatmentSlot['status'];
  timeText: string;
  onAnswer(status: IntakeStatus | null): void;
}

const Frame = styled.View`
  padding: 0 16px;
  column-gap: 12px;
  flex-direction: ${({ theme }) => (theme.isLargeText ? 'column' : 'row')};
  align-items: ${({ theme }) => (theme.isLargeText ? 'flex-end' : 'center')};
`;

const Toggle = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-self: stretch;
  min-height: 56px;
  padding: 8px 0;
  gap: 12px;
  flex-direction: row;
  align-items: center;
`;

export function SlotRow({ name, amount, title, notes, status, timeText, onAnswer }: SlotRowProps): ReactNode {
  const isTaken = status === 'taken';
  const skipLabel = status === 'skipped' ? 'Unskip' : 'Skip';
  return (
    <Frame>
      <Toggle
        role="checkbox"
        aria-checked={isTaken}
        aria-label={['Taken', name, timeText, amount, ...notes].filter(Boolean).join(', ')}
        onPress={() => onAnswer(isTaken ? null : 'taken')}
      >
        <CheckboxMark isChecked={isTaken} />
        <Fill>
          <Text variant="label" color={status === 'skipped' ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          {notes.length > 0 && <Text variant="secondary">{notes.join('\n')}</Text>}
        </Fill>
      </Toggle>
      {!isTaken && (
        <Button
          variant="text"
          isCompact
          label={skipLabel}
          accessibleName={`${skipLabel}, ${name}, ${timeText}`}
          onPress={() => onAnswer(status === 'skipped' ? null : 'skipped')}
        />
      )}
    </Frame>
  );
}
