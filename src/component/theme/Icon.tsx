import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../../utils/tokens/colors';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control around it carries the accessible name. */
export const Icon = memo(function Icon({ glyph: Glyph, color = 'textSecondary', size = 22 }: IconProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * Math.min(fontScale, 1.3)} />
    </View>
  );
});
