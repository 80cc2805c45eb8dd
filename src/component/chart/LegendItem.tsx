import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import type { ChartSeries, SeriesStyle } from '../../utils/insights/types';
import { Row, WrappingRow } from '../layout/Flex';
import { Text } from '../theme/Text';
import { SeriesSwatch, SWATCH_SIZE } from './graphic/SeriesGraphic';
import { useScreenRenderer } from './useScreenRenderer';

export interface LegendItemProps {
  series: ChartSeries;
  dayNumber: number;
}

export const Legend = styled(WrappingRow)`
  column-gap: 12px;
  row-gap: 0;
`;

export const LegendItemFrame = styled(Row)`
  max-width: 100%;
  gap: 4px;
`;

export function SwatchFrame({ children }: PropsWithChildren): ReactNode {
  const size = SWATCH_SIZE * Math.min(useTheme().fontScale, 1.5);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SWATCH_SIZE} ${SWATCH_SIZE}`}>
        {children}
      </Svg>
    </View>
  );
}

const Swatch = memo(function Swatch({ style }: { style: SeriesStyle }): ReactNode {
  return (
    <SwatchFrame>
      <SeriesSwatch renderer={useScreenRenderer()} style={style} />
    </SwatchFrame>
  );
});

/** The swatch and label of `series`, if it has a label, and its value on `dayNumber`. */
export function LegendItem({ series, dayNumber }: LegendItemProps): ReactNode {
  const { label, style } = series;
  const value = series.formatDay(dayNumber);
  return (
    <LegendItemFrame>
      {label !== null && <Swatch style={style} />}
      {value ? (
        <Text variant="secondary" color="text">
          {label !== null && `${label} `}
          <Text variant="secondary" weight="bold" color="text">
            {value.text}
          </Text>
          {value.unit && ` ${value.unit}`}
        </Text>
      ) : (
        <Text variant="secondary">{label === null ? 'Not logged' : `${label} –`}</Text>
      )}
    </LegendItemFrame>
  );
}
