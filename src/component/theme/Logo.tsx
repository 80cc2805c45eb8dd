import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** The three layers of `assets/icon/layers.svg`. */
const LAYERS_PATH = 'M37 33.5Q50 26.5 63 33.5M29.5 51Q50 41 70.5 51M23 68.5Q50 55.5 77 68.5';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="18 18 64 64">
        <Path d={LAYERS_PATH} fill="none" stroke={colors.onHeader} strokeWidth={9} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
