import type { ViewStyle } from 'react-native';

import type { Palette } from '../../utils/tokens/colors';

/** An option is outlined, and filled while it is selected. */
export function getOptionColors(colors: Palette['colors'], isSelected: boolean): ViewStyle {
  return isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.outline, backgroundColor: colors.surface };
}
