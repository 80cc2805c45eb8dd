import type { ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { CARD_RADIUS } from '../../utils/tokens/metrics';
import { Touchable } from '../form/Touchable';
import { usePlatform } from '../platform/PlatformProvider';
import { Text } from '../theme/Text';

interface ScoreCardProps {
  title: string;
  value: string;
  unit: string;
  caption: string;
  onPress(): void;
}

const Frame = styled(Touchable)`
  flex-grow: 1;
  padding: 12px 16px;
  gap: 2px;
  border-radius: ${CARD_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

export function ScoreCard({ title, value, unit, caption, onPress }: ScoreCardProps): ReactNode {
  const { GradientFill } = usePlatform().components;
  const { cardGradient } = useTheme();
  return (
    <Frame aria-label={`${title}, ${value} ${unit}, ${caption}`} onPress={onPress}>
      <GradientFill colors={cardGradient} />
      <Text variant="secondary">{title}</Text>
      <Text variant="figure">
        {value}
        <Text variant="control" style={{ lineHeight: undefined }}>{` ${unit}`}</Text>
      </Text>
      <Text variant="secondary">{caption}</Text>
    </Frame>
  );
}
