import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { fromDayNumber } from '../../utils/date/localDate';
import { findAdjacentDay, hasValues } from '../../utils/insights/chartValues';
import { drawChart } from '../../utils/insights/drawing/drawChart';
import type { Canvas } from '../../utils/insights/drawing/shapes';
import type { ChartDefinition } from '../../utils/insights/types';
import { useDateFormatter } from '../platform/PlatformProvider';
import { Text } from '../theme/Text';
import { useCursorDay } from './DayCursorProvider';
import { DrawingView } from './DrawingView';

/** The height of a row of bars in multiples of the axis font size, so that it grows with the text. */
const UNIT_HEIGHT = 3.75;
const TALL_UNIT_HEIGHT = 6.5;

// The header never wraps, so that a longer value does not move the rows while the cursor is dragged.
const STYLES = StyleSheet.create({
  header: {
    paddingTop: 4,
    columnGap: 8,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  largeTextHeader: { paddingTop: 4, alignItems: 'flex-start' },
});

/** The value on the cursor's day, or else the preceding one with its date. */
function CursorValue({ chart }: { chart: ChartDefinition }): ReactNode {
  const { formatMediumDate } = useDateFormatter();
  const cursorDay = useCursorDay();
  const value = chart.formatDay(cursorDay);
  // The cursor line is at the last day at first, where it would cross the value.
  const style = { backgroundColor: useTheme().colors.surface };
  if (value) {
    return (
      <Text variant="secondary" weight="bold" color="text" style={style}>
        {value.text}
      </Text>
    );
  }
  const earlierDay = findAdjacentDay([chart.fallbackDays], cursorDay, 'previous');
  const emptyText = chart.plot.kind === 'periods' ? 'Not taking' : 'Not logged';
  return (
    <Text variant="secondary" style={style}>
      {earlierDay === null
        ? emptyText
        : `${chart.formatDay(earlierDay)?.text} on ${formatMediumDate(fromDayNumber(earlierDay))}`}
    </Text>
  );
}

/** The substance and the plan have a line of their own, which stays on a day without a dose. */
function CursorDetail({ chart }: { chart: ChartDefinition }): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <Text
      variant="secondary"
      style={{ alignSelf: isLargeText ? 'flex-start' : 'flex-end', backgroundColor: colors.surface }}
    >
      {chart.formatDay(useCursorDay())?.detail ?? '\u00A0'}
    </Text>
  );
}

interface ChartRowProps {
  chart: ChartDefinition;
  canvas: Canvas;
  rangeText: string;
  isTall: boolean;
}

/** Moving the cursor re-renders only the row's value. */
export const ChartRow = memo(function ChartRow({ chart, canvas, rangeText, isTall }: ChartRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const unitHeight = Math.round(canvas.fontSize * (isTall ? TALL_UNIT_HEIGHT : UNIT_HEIGHT));
  return (
    <View role="group" aria-label={chart.title}>
      <View style={isLargeText ? STYLES.largeTextHeader : STYLES.header}>
        <Text role="heading" variant="secondary" weight="bold" color="text">
          {chart.title}
        </Text>
        <CursorValue chart={chart} />
      </View>
      {chart.plot.kind === 'steps' && <CursorDetail chart={chart} />}
      {hasValues(chart) && (
        <View accessible role="img" aria-label={`Chart: ${chart.fullTitle}, ${rangeText}`}>
          <DrawingView width={canvas.width} drawing={drawChart(chart, canvas, unitHeight)} />
        </View>
      )}
    </View>
  );
});
