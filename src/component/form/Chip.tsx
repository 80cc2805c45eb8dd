import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { IconName } from '../../utils/tokens/icons';
import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { getOptionColors } from './getOptionColors';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibleName?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  onPress(): void;
}

export function Chip({
  label,
  accessibleName,
  role = 'button',
  isSelected = false,
  icon,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const hasCheck = isSelected && role !== 'button';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, hasCheck && styles.checkedChip, getOptionColors(colors, isSelected)]}
    >
      {hasCheck && (
        <View style={styles.checkSlot}>
          <Icon glyph="check" color={color} size={15} />
        </View>
      )}
      {icon && <Icon glyph={icon} color={color} size={18} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    paddingHorizontal: 17,
    gap: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
  },
  // The check mark lies in the padding, so that selecting a chip never changes its width or moves its neighbours.
  checkedChip: { paddingLeft: 25, paddingRight: 9 },
  checkSlot: { position: 'absolute', left: 7, width: 16, alignItems: 'center' },
});
