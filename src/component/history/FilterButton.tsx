import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { getOptionColors } from '../form/getOptionColors';
import { Touchable } from '../form/Touchable';
import { Text } from '../theme/Text';

interface FilterButtonProps {
  name: string;
  /** Undefined while the filter is off. */
  valueLabel: string | undefined;
  onPress(): void;
}

/** A chip that is narrow enough for four to share a line of a 320 dp screen, and grows to fill it. */
export function FilterButton({ name, valueLabel, onPress }: FilterButtonProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const colorStyle = getOptionColors(colors, Boolean(valueLabel));
  return (
    <Touchable
      aria-label={valueLabel ? `${name}: ${valueLabel}` : name}
      style={[styles.button, valueLabel ? isLargeText && styles.halfWidth : !isLargeText && styles.narrow, colorStyle]}
      onPress={onPress}
    >
      <Text variant="control" color={valueLabel ? 'onPrimary' : 'text'} align="center" numberOfLines={1}>
        {valueLabel ?? name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
  },
  narrow: { maxWidth: 116 },
  // A value is cut short, since four lines of large buttons would leave the list no room.
  halfWidth: { flexBasis: '40%' },
});
