import type { ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import type { ColorName } from '../../utils/tokens/colors';
import type { IconName } from '../../utils/tokens/icons';
import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primaryContainer', content: 'primary' },
  destructive: { fill: 'errorContainer', content: 'error' },
  text: { fill: null, content: 'primary' },
  toast: { fill: null, content: 'inversePrimary' },
  headerPrimary: { fill: 'onHeader', content: 'header' },
  headerSecondary: { fill: 'headerButton', content: 'onHeader' },
} as const satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where it is ambiguous. It must contain `label`. */
  accessibleName?: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  /** For a button inside a card or beside another. */
  isCompact?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'variant' | 'isDisabled' | 'onPress'> &
  Pick<TouchableProps, 'isRepeatable'> & { icon: IconName };

const Frame = styled(Touchable)<{ $fill: ColorName | null; $isCompact?: boolean }>`
  min-width: ${MIN_TARGET_SIZE}px;
  max-width: 100%;
  min-height: ${({ $fill, $isCompact }) => ($fill && !$isCompact ? 52 : MIN_TARGET_SIZE)}px;
  padding: 6px ${({ $fill }) => ($fill ? 14 : 0)}px;
  gap: ${({ $fill }) => ($fill ? 8 : 4)}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme, $fill }) => ($fill ? theme.colors[$fill] : 'transparent')};
`;

const RoundFrame = styled(Frame)`
  padding: 0;
  border-radius: ${MIN_TARGET_SIZE / 2}px;
`;

export function Button({
  label,
  accessibleName,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  onPress,
}: ButtonProps): ReactNode {
  const { isLargeText } = useTheme();
  const { fill, content } = BUTTON_VARIANTS[variant];
  return (
    <Frame
      aria-label={accessibleName ?? label}
      disabled={isDisabled}
      onPress={onPress}
      $fill={fill}
      $isCompact={isCompact}
    >
      {icon && !isLargeText && <Icon glyph={icon} color={content} size={20} />}
      <Text variant={isCompact ? 'control' : 'label'} weight="semibold" color={content} align="center">
        {label}
      </Text>
    </Frame>
  );
}

export function IconButton({ label, icon, variant = 'text', isDisabled, ...props }: IconButtonProps): ReactNode {
  const { fill, content } = BUTTON_VARIANTS[variant];
  return (
    <RoundFrame aria-label={label} disabled={isDisabled} {...props} $fill={fill} $isCompact>
      <Icon glyph={icon} color={content} />
    </RoundFrame>
  );
}
