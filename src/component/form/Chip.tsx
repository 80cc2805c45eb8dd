import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import type { IconName } from '../../utils/tokens/icons';
import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibleName?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress(): void;
}

const Frame = styled(Touchable)<{ $isSelected: boolean; $hasCheck: boolean }>`
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${MIN_TARGET_SIZE}px;
  max-width: 100%;
  padding: ${({ $hasCheck }) => ($hasCheck ? '4px 9px 4px 25px' : '4px 17px')};
  gap: 6px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  border-radius: ${MIN_TARGET_SIZE / 2}px;
  border: 1px solid ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.outline)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.surface)};
`;

// The check mark lies in the padding, so that selecting a chip never changes its width or moves its neighbours.
const CheckSlot = styled.View`
  position: absolute;
  left: 7px;
  width: 16px;
  align-items: center;
`;

const TrailingSlot = styled.View`
  margin-right: -5px;
`;

export function Chip({
  label,
  accessibleName,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  onPress,
}: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'text';
  const hasCheck = isSelected && role !== 'button';
  return (
    <Frame
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      $isSelected={isSelected}
      $hasCheck={hasCheck}
    >
      {hasCheck && (
        <CheckSlot>
          <Icon glyph="check" color={color} size={15} />
        </CheckSlot>
      )}
      {icon && <Icon glyph={icon} color={color} size={18} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
      {trailingIcon && (
        <TrailingSlot>
          <Icon glyph={trailingIcon} color={color} size={16} />
        </TrailingSlot>
      )}
    </Frame>
  );
}
