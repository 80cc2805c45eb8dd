import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Column, SplitRow, WrappingRow } from '../layout/Flex';
import { Text } from '../theme/Text';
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

// The negative margin fits seven targets on a 360 dp screen.
const Track = styled(WrappingRow)`
  gap: 0;
  margin: 0 -4px;
`;

// On a narrower screen, the scale wraps between its two halves.
const Half = styled.View<{ $ratingCount: number }>`
  flex: ${({ $ratingCount }) => `${$ratingCount} 0 ${$ratingCount * MIN_TARGET_SIZE}px`};
  flex-direction: row;
`;

const Target = styled(Touchable)`
  flex: 1;
  padding: 3px;
`;

const Face = styled.View<{ $isSelected: boolean }>`
  min-height: ${MIN_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${CONTROL_RADIUS}px;
  border: 1px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'outline']};
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'surface']};
`;

/** Radio buttons from 1 to `maxRating`, with the meaning of both ends. */
export function RatingScale({
  label,
  maxRating,
  lowestLabel,
  highestLabel,
  value,
  onChange,
}: RatingScaleProps): ReactNode {
  const ratings = Array.from({ length: maxRating }, (_, index) => index + 1);
  const middleIndex = Math.ceil(maxRating / 2);
  const hints = { 1: lowestLabel, [maxRating]: highestLabel };

  const renderRating = (rating: number): ReactNode => (
    <Target
      key={rating}
      role="radio"
      aria-label={String(rating)}
      aria-checked={rating === value}
      accessibilityHint={hints[rating]}
      onPress={() => onChange(rating)}
    >
      <Face $isSelected={rating === value}>
        <Text variant="label" color={rating === value ? 'onPrimary' : 'text'}>
          {rating}
        </Text>
      </Face>
    </Target>
  );

  return (
    <Column $gap={2}>
      <Track role="radiogroup" aria-label={label}>
        <Half $ratingCount={middleIndex}>{ratings.slice(0, middleIndex).map(renderRating)}</Half>
        <Half $ratingCount={maxRating - middleIndex}>{ratings.slice(middleIndex).map(renderRating)}</Half>
      </Track>
      <SplitRow>
        <Text variant="secondary">{`1 = ${lowestLabel}`}</Text>
        <Text variant="secondary">{`${maxRating} = ${highestLabel}`}</Text>
      </SplitRow>
    </Column>
  );
}
