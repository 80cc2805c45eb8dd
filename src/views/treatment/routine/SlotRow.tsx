import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../../../component/form/Button';
import { Touchable } from '../../../component/form/Touchable';
import { Fill } from '../../../component/layout/Flex';
import { Icon } from '../../../component/theme/Icon';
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

const Box = styled.View<{ $isChecked: boolean }>`
  width: 28px;
  height: 28px;
  align-items: center;
  justify-content: center;
  border-radius: 8px;
  border-width: 2px;
  border-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.primary : theme.colors.outline)};
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.primary : 'transparent')};
`;

export function SlotRow({ name, title, notes, status, timeText, onAnswer }: SlotRowProps): ReactNode {
  const isTaken = status === 'taken';
  const skipLabel = status === 'skipped' ? 'Unskip' : 'Skip';
  return (
    <Frame>
      <Toggle
        role="checkbox"
        aria-checked={isTaken}
        aria-label={['Taken', name, timeText, title.slice(name.length).trim(), ...notes].filter(Boolean).join(', ')}
        onPress={() => onAnswer(isTaken ? null : 'taken')}
      >
        <Box $isChecked={isTaken}>{isTaken && <Icon glyph={Check} color="onPrimary" size={18} />}</Box>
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
