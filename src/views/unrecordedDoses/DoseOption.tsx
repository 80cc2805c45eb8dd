import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Touchable } from '../../component/form/Touchable';
import { Fill } from '../../component/layout/Flex';
import { Icon } from '../../component/theme/Icon';
import { Text } from '../../component/theme/Text';
import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../utils/tokens/metrics';

interface DoseOptionProps {
  caption: string;
  amount: string;
  /** Completes the accessible name. */
  dateText: string;
  isSelected: boolean;
  onPress(): void;
}

const Frame = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 6px 10px;
  gap: 8px;
  border-radius: ${CONTROL_RADIUS}px;
  border: 1px solid ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.outline)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.surface)};
`;

export function DoseOption({ caption, amount, dateText, isSelected, onPress }: DoseOptionProps): ReactNode {
  const color = isSelected ? 'onPrimary' : undefined;
  return (
    <Frame
      role="checkbox"
      aria-label={`${caption}: ${amount}, ${dateText}`}
      aria-checked={isSelected}
      onPress={onPress}
      $isSelected={isSelected}
    >
      <Icon glyph={isSelected ? CircleCheck : Circle} color={color} size={20} />
      <Fill>
        <Text variant="secondary" color={color}>
          {caption}
        </Text>
        <Text variant="control" weight="semibold" color={color}>
          {amount}
        </Text>
      </Fill>
    </Frame>
  );
}
