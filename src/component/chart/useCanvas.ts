import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import type { DateRange } from '../../utils/date/types';
import { createTimeScale } from '../../utils/insights/chartLayout';
import type { Canvas } from '../../utils/insights/drawing/shapes';
import { DARK_CHART_COLORS, LIGHT_CHART_COLORS } from '../../utils/tokens/chartColors';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../utils/tokens/metrics';

const AXIS_FONT_SIZE = 12;
const MAX_AXIS_FONT_SIZE = 17;

/**
 * Returns the canvas for drawings inside a card, and the `onLayout` handler of their container. Until that is measured
 * the width is that of a full-width card, which usually saves a second drawing.
 */
export function useCanvas({ startDate, endDate }: DateRange): [Canvas, (event: LayoutChangeEvent) => void] {
  const theme = useTheme();
  const estimatedWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - 4 * SCREEN_MARGIN;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const width = Math.round(measuredWidth ?? estimatedWidth);
  const canvas = useMemo((): Canvas => {
    const layout = { width, fontSize: Math.min(AXIS_FONT_SIZE * theme.fontScale, MAX_AXIS_FONT_SIZE) };
    return {
      ...layout,
      time: createTimeScale({ startDate, endDate }, layout),
      palette: theme,
      seriesColors: theme.isDark ? DARK_CHART_COLORS : LIGHT_CHART_COLORS,
    };
  }, [startDate, endDate, width, theme]);

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    const containerWidth = Math.round(nativeEvent.layout.width);
    // A hidden tab measures 0.
    if (containerWidth > 0 && containerWidth !== width) setMeasuredWidth(containerWidth);
  }
  return [canvas, updateWidth];
}
