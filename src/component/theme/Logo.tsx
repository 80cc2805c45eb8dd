import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_PALETTE } from '../../utils/tokens/colors';

const LAYER_OPACITIES = [1, 0.8, 0.6];

/** Three layers of firn, in white, for use on the header gradient. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {LAYER_OPACITIES.map((opacity, index) => (
          <Path
            key={opacity}
            d={`M4 ${13 + index * 12}c12-9 26 5 40-3`}
            fill="none"
            stroke={LIGHT_PALETTE.colors.onHeader}
            strokeOpacity={opacity}
            strokeWidth={7}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
