import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import type { HorizontalLayout } from '../../utils/insights/chartLayout';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../utils/tokens/metrics';

const AXIS_FONT_SIZE = 12;
const MAX_AXIS_FONT_SIZE = 17;

/**
 * Returns the layout for charts inside a card, and the `onLayout` handler of their container. Until that is measured
 * the width is that of a full-width card, which usually saves a second drawing.
 */
export function useHorizontalLayout(): [HorizontalLayout, (event: LayoutChangeEvent) => void] {
  const estimatedWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - 4 * SCREEN_MARGIN;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const width = Math.round(measuredWidth ?? estimatedWidth);
  const fontSize = Math.min(AXIS_FONT_SIZE * useTheme().fontScale, MAX_AXIS_FONT_SIZE);
  const layout = useMemo(() => ({ width, fontSize }), [width, fontSize]);

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    const containerWidth = Math.round(nativeEvent.layout.width);
    // A hidden tab measures 0.
    if (containerWidth > 0 && containerWidth !== width) setMeasuredWidth(containerWidth);
  }
  return [layout, updateWidth];
}
