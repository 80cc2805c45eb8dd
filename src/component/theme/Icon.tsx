import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../../utils/tokens/colors';
import { ICON_CHARACTERS, ICON_FONT_FAMILY, type IconName } from '../../utils/tokens/icons';

interface IconProps {
  glyph: IconName;
  color?: ColorName;
  size?: number;
}

/**
 * A decorative icon. The control around it carries the accessible name. It is a glyph of a font, because an SVG takes
 * about ten times as long to mount.
 */
export const Icon = memo(function Icon({ glyph, color = 'textSecondary', size = 22 }: IconProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const fontSize = Math.round(size * Math.min(fontScale, 1.3));
  return (
    <Text
      aria-hidden
      accessible={false}
      allowFontScaling={false}
      style={{
        fontFamily: ICON_FONT_FAMILY,
        fontSize,
        lineHeight: fontSize,
        includeFontPadding: false,
        color: colors[color],
      }}
    >
      {ICON_CHARACTERS[glyph]}
    </Text>
  );
});
