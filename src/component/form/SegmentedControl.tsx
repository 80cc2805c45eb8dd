import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Text } from '../theme/Text';
import type { SingleChoiceProps } from './options';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { flexBasis: isLargeText ? '45%' : 'auto', borderColor: colors.primaryContainer },
              isSelected && { backgroundColor: colors.surface },
            ]}
          >
            <Text
              variant="secondary"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'primary' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', borderRadius: CONTROL_RADIUS },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 3,
  },
});
