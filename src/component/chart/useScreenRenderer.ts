import { Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { VictoryAxis } from 'victory-native';

import { DARK_CHART_COLORS, LIGHT_CHART_COLORS } from '../../utils/tokens/chartColors';
import { FONT_FAMILIES } from '../../utils/tokens/metrics';
import type { ChartRenderer } from './graphic/ChartRenderer';

export function useScreenRenderer(): ChartRenderer {
  const theme = useTheme();
  return {
    Axis: VictoryAxis,
    Path,
    Text,
    palette: theme,
    seriesColors: theme.isDark ? DARK_CHART_COLORS : LIGHT_CHART_COLORS,
    hollowMarkers: [],
    fontFamily: FONT_FAMILIES.regular,
  };
}
