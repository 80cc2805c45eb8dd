import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import {
  type ChartLayout,
  createTimeScale,
  getPlotPadding,
  getTimeAxisHeight,
  type HorizontalLayout,
  type TimeScale,
} from '../../utils/insights/chartLayout';
import { snapToPoint } from '../../utils/insights/chartValues';
import type { ChartDefinition } from '../../utils/insights/types';
import { useDateFormatter } from '../platform/PlatformProvider';
import { useCursorDay, useMoveCursor } from './DayCursorProvider';
import { createHorizontalDragGesture, createTapGesture } from './gestures';
import { ChartGraphic } from './graphic/ChartGraphic';
import { useScreenRenderer } from './useScreenRenderer';

const SNAP_DISTANCE = 6;

/** Plot heights in multiples of the axis font size, so that they grow with the text. */
const TALL_PLOT_HEIGHT = 9;
const SHORT_PLOT_HEIGHT = 5;

interface ChartPlotProps {
  chart: ChartDefinition;
  horizontalLayout: HorizontalLayout;
  isTall: boolean;
  hasTimeAxis: boolean;
}

function CursorLine({ time, layout }: { time: TimeScale; layout: ChartLayout }): ReactNode {
  const { top, bottom } = getPlotPadding(layout);
  const left = time.getX(useCursorDay()) - 0.5;
  const backgroundColor = useTheme().colors.textSecondary;
  return <View style={{ position: 'absolute', top: top - 4, bottom, left, width: 1, backgroundColor }} />;
}

/** Draws `chart`. A tap or a horizontal drag moves the cursor, and a vertical drag is left to the scroll view. */
export const ChartPlot = memo(function ChartPlot({
  chart,
  horizontalLayout,
  isTall,
  hasTimeAxis,
}: ChartPlotProps): ReactNode {
  const renderer = useScreenRenderer();
  const dateFormatter = useDateFormatter();
  const moveCursor = useMoveCursor();
  const { width, fontSize } = horizontalLayout;
  const height =
    fontSize * (isTall ? TALL_PLOT_HEIGHT : SHORT_PLOT_HEIGHT) + (hasTimeAxis ? getTimeAxisHeight(fontSize) : 0);
  const layout = { width, height, fontSize, hasTimeAxis };
  const time = createTimeScale(chart.range, layout);

  const moveCursorTo = (x: number): void =>
    moveCursor(snapToPoint(chart, time.getDayNumber(x), SNAP_DISTANCE / time.dayWidth));
  const gesture = Gesture.Race(createHorizontalDragGesture(moveCursorTo), createTapGesture(moveCursorTo));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={`Chart: ${chart.fullTitle}, ${dateFormatter.formatRange(chart.range)}`}
        collapsable={false}
      >
        <CursorLine time={time} layout={layout} />
        <Svg width={width} height={height}>
          <ChartGraphic renderer={renderer} chart={chart} layout={layout} dateFormatter={dateFormatter} />
        </Svg>
      </View>
    </GestureDetector>
  );
});
