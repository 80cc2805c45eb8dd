import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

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

const FRAME_STYLE = {
  minWidth: MIN_TARGET_SIZE,
  maxWidth: '100%',
  minHeight: MIN_TARGET_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: CONTROL_RADIUS,
} as const;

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

export function Button({
  label,
  accessibleName,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  onPress,
}: ButtonProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { fill, content } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={fill ? [styles.filled, !isCompact && styles.tall, { backgroundColor: colors[fill] }] : styles.text}
    >
      {icon && !isLargeText && <Icon glyph={icon} color={content} size={20} />}
      <Text variant={isCompact ? 'control' : 'label'} weight="semibold" color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, variant = 'text', isDisabled, ...props }: IconButtonProps): ReactNode {
  const { fill, content } = BUTTON_VARIANTS[variant];
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={[styles.round, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon glyph={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { ...FRAME_STYLE, paddingVertical: 6, gap: 4 },
  filled: { ...FRAME_STYLE, paddingVertical: 6, paddingHorizontal: 14, gap: 8 },
  tall: { minHeight: 52 },
  round: { ...FRAME_STYLE, borderRadius: MIN_TARGET_SIZE / 2 },
});
