import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** The three layers of `assets/icon/layers.svg`. */
const LAYERS = [
  { path: 'M27 39C42 39 47 30.5 60 30.5C65 30.5 69.5 31.8 73 33.5', strokeWidth: 12 },
  { path: 'M25.5 55.5C42 55.5 47 49.5 60 49.5C65.5 49.5 70.5 50.4 74.5 51.8', strokeWidth: 9 },
  { path: 'M24.25 69.5C42 69.5 47 66 60 66C66 66 71.5 66.6 75.75 67.4', strokeWidth: 6.5 },
];

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="18 18 64 64">
        {LAYERS.map(({ path, strokeWidth }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors.onHeader}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
