import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Column, SplitRow } from '../layout/Flex';
import { Text } from '../theme/Text';
import { getOptionColors } from './getOptionColors';
import { Touchable } from './Touchable';

interface RatingScaleProps {
  /** The accessible name of the group. */
  label: string;
  maxRating: number;
  lowestLabel: string;
  highestLabel: string;
  value: number | null;
  onChange(rating: number): void;
}

/** Radio buttons from 1 to `maxRating`, with the meaning of both ends. */
export function RatingScale({
  label,
  maxRating,
  lowestLabel,
  highestLabel,
  value,
  onChange,
}: RatingScaleProps): ReactNode {
  const { colors } = useTheme();
  const ratings = Array.from({ length: maxRating }, (_, index) => index + 1);
  const middleIndex = Math.ceil(maxRating / 2);
  const hints = { 1: lowestLabel, [maxRating]: highestLabel };

  const renderRating = (rating: number): ReactNode => (
    <Touchable
      key={rating}
      role="radio"
      aria-label={String(rating)}
      aria-checked={rating === value}
      accessibilityHint={hints[rating]}
      style={styles.target}
      onPress={() => onChange(rating)}
    >
      <View style={[styles.face, getOptionColors(colors, rating === value)]}>
        <Text variant="label" color={rating === value ? 'onPrimary' : 'text'}>
          {rating}
        </Text>
      </View>
    </Touchable>
  );
  const renderHalf = (half: number[]): ReactNode => (
    <View style={{ flexDirection: 'row', flexGrow: half.length, flexBasis: half.length * MIN_TARGET_SIZE }}>
      {half.map(renderRating)}
    </View>
  );

  return (
    <Column gap={2}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {renderHalf(ratings.slice(0, middleIndex))}
        {renderHalf(ratings.slice(middleIndex))}
      </View>
      <SplitRow>
        <Text variant="secondary">{`1 = ${lowestLabel}`}</Text>
        <Text variant="secondary">{`${maxRating} = ${highestLabel}`}</Text>
      </SplitRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits seven targets on a 360 dp screen. On a narrower one, the scale wraps between its halves.
  track: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -4 },
  target: { flex: 1, padding: 3 },
  face: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
});
