import { Fragment, memo, type ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';

import { isInRange } from '../../utils/date/dateRange';
import { fromDayNumber } from '../../utils/date/localDate';
import { drawOrganStrip, getCellColors, SEVERITY_LEGEND } from '../../utils/insights/drawing/organStrip';
import type { Canvas } from '../../utils/insights/drawing/shapes';
import {
  describeOmittedOrgans,
  type OrganTimeline,
  type TimelineCell,
  type TimelineRow,
} from '../../utils/insights/organTimeline';
import { listTimeTicks } from '../../utils/insights/timeTicks';
import { ORGAN_FILTER_NAMES, type OrganFilter } from '../../utils/logging/entry/organs';
import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Touchable } from '../form/Touchable';
import { Card } from '../layout/Card';
import { WrappingRow } from '../layout/Flex';
import { useDateFormatter } from '../platform/PlatformProvider';
import { Text } from '../theme/Text';
import { DrawingView } from './DrawingView';
import { TimeAxis } from './TimeAxis';
import { useCanvas } from './useCanvas';

const STRIP_HEIGHT = 30;

/** The time axis repeats, so that one is in view wherever the card is scrolled to. */
const ROWS_PER_AXIS = 6;

interface OrganTimelineCardProps {
  timeline: OrganTimeline;
  /** Cells are too narrow to be full-size targets, so this must offer another way to reach each of them. */
  onPressOrgan(organ: OrganFilter): void;
  onPressCell(organ: OrganFilter, cell: TimelineCell): void;
}

const OrganButton = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 18px 0 2px;
  flex-flow: row wrap;
  align-items: center;
  align-content: center;
  justify-content: space-between;
  column-gap: 8px;
`;

// `locationX` is relative to the touched view, which therefore must be the strip and none of its shapes.
const STYLES = StyleSheet.create({ strip: { pointerEvents: 'box-only' } });

const LegendSwatch = styled(Text)`
  padding: 1px 10px;
  border: 0.5px solid ${({ theme }) => theme.colors.outline};
`;

function OrganRow({
  row: { organ, cells },
  canvas,
  onPressOrgan,
  onPressCell,
}: Omit<OrganTimelineCardProps, 'timeline'> & { row: TimelineRow; canvas: Canvas }): ReactNode {
  const name = ORGAN_FILTER_NAMES[organ];
  const summary = `Highest ${Math.max(...cells.map(cell => cell.severity))}`;

  function openCell({ nativeEvent }: GestureResponderEvent): void {
    const date = fromDayNumber(canvas.time.getDayNumber(nativeEvent.locationX));
    const cell = cells.find(({ period }) => isInRange(date, period));
    if (cell) onPressCell(organ, cell);
  }

  // A plain responder mounts far faster than a gesture detector, and a scroll cancels it likewise.
  return (
    <>
      <OrganButton aria-label={`${name}, ${summary}`} onPress={() => onPressOrgan(organ)}>
        <Text variant="control" weight="semibold" color="primary">
          {name}
        </Text>
        <Text variant="secondary">{summary}</Text>
      </OrganButton>
      <View
        aria-hidden
        testID={`${organ}-cells`}
        style={STYLES.strip}
        onStartShouldSetResponder={() => true}
        onResponderRelease={openCell}
      >
        <DrawingView width={canvas.width} drawing={drawOrganStrip(cells, canvas, STRIP_HEIGHT)} />
      </View>
    </>
  );
}

export const OrganTimelineCard = memo(function OrganTimelineCard({
  timeline,
  ...handlers
}: OrganTimelineCardProps): ReactNode {
  const { range, unit, rows } = timeline;
  const [canvas, updateLayout] = useCanvas(range);
  const ticks = listTimeTicks(canvas.time, canvas.fontSize, useDateFormatter());
  const note = describeOmittedOrgans(timeline);
  return (
    <Card gap={6}>
      <Text variant="secondary">{`Highest severity each ${unit}. Tap one to open it. A dotted line is unknown.`}</Text>
      <WrappingRow aria-hidden gap={4}>
        {SEVERITY_LEGEND.map(({ label, severity }) => {
          const { fill, text } = getCellColors(canvas.palette, severity);
          return (
            <LegendSwatch key={label} variant="secondary" style={{ backgroundColor: fill, color: text }}>
              {label}
            </LegendSwatch>
          );
        })}
      </WrappingRow>
      <View onLayout={updateLayout}>
        {rows.map((row, index) => (
          <Fragment key={row.organ}>
            <OrganRow {...handlers} row={row} canvas={canvas} />
            {(rows.length - 1 - index) % ROWS_PER_AXIS === 0 && <TimeAxis canvas={canvas} ticks={ticks} />}
          </Fragment>
        ))}
      </View>
      {note !== null && <Text variant="secondary">{note}</Text>}
    </Card>
  );
});
