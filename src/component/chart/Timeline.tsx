import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { HealthEvent } from '../../utils/care/event/types';
import type { DateRange } from '../../utils/date/types';
import { snapToStop } from '../../utils/insights/chartValues';
import { drawBackdrop, drawEventMarkers } from '../../utils/insights/drawing/backdrop';
import { describeMarks } from '../../utils/insights/drawing/drawChart';
import type { Canvas } from '../../utils/insights/drawing/shapes';
import { listTimeTicks } from '../../utils/insights/timeTicks';
import type { ChartDefinition } from '../../utils/insights/types';
import { useDateFormatter } from '../platform/PlatformProvider';
import { Text } from '../theme/Text';
import { ChartRow } from './ChartRow';
import { createCursorGesture } from './createCursorGesture';
import { useCursorDay, useMoveCursor } from './DayCursorProvider';
import { DrawingView } from './DrawingView';
import { TimeAxis } from './TimeAxis';
import { useCanvas } from './useCanvas';

const SNAP_DISTANCE = 4;

/** With more rows than this, they are shorter and the time axis is repeated above them. */
const MAX_TALL_ROW_COUNT = 2;

/** The backdrop is drawn at this height and stretched to that of the rows, which only layout knows. */
const BACKDROP_HEIGHT = 400;

export interface TimelineProps {
  range: DateRange;
  charts: readonly ChartDefinition[];
  events: readonly HealthEvent[];
}

function CursorLine({ canvas: { time, palette } }: { canvas: Canvas }): ReactNode {
  const transform = [{ translateX: time.getX(useCursorDay()) - 1 }];
  const backgroundColor = palette.colors.primary;
  return (
    <View
      style={{ position: 'absolute', top: 0, bottom: 0, left: 0, width: 2, opacity: 0.35, backgroundColor, transform }}
    />
  );
}

/** Draws `charts` on one time axis. A tap or a horizontal drag moves the cursor, and a vertical drag scrolls. */
export const Timeline = memo(function Timeline({ range, charts, events }: TimelineProps): ReactNode {
  const [canvas, updateLayout] = useCanvas(range);
  const dateFormatter = useDateFormatter();
  const moveCursor = useMoveCursor();
  const { time, width, fontSize } = canvas;
  const ticks = listTimeTicks(time, fontSize, dateFormatter);
  const markers = drawEventMarkers(events, canvas);
  const isTall = charts.length <= MAX_TALL_ROW_COUNT;
  const rangeText = dateFormatter.formatRange(range);
  const note = describeMarks(charts, canvas);

  const moveCursorTo = (x: number): void =>
    moveCursor(snapToStop(charts, time.getDayNumber(x), SNAP_DISTANCE / time.dayWidth));
  const gesture = createCursorGesture(moveCursorTo);

  return (
    <View onLayout={updateLayout}>
      {markers.height > 0 && <DrawingView aria-hidden width={width} drawing={markers} />}
      {!isTall && <TimeAxis canvas={canvas} ticks={ticks} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <DrawingView
              width={width}
              height="100%"
              viewBox={`0 0 ${width} ${BACKDROP_HEIGHT}`}
              preserveAspectRatio="none"
              drawing={drawBackdrop(ticks, events, canvas, BACKDROP_HEIGHT)}
            />
          </View>
          <CursorLine canvas={canvas} />
          {charts.map(chart => (
            <ChartRow key={chart.id} chart={chart} canvas={canvas} rangeText={rangeText} isTall={isTall} />
          ))}
        </View>
      </GestureDetector>
      <TimeAxis canvas={canvas} ticks={ticks} />
      {note !== '' && (
        <Text variant="secondary" style={{ marginTop: 4 }}>
          {note}
        </Text>
      )}
    </View>
  );
});
