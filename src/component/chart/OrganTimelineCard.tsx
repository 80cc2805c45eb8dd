import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { styled } from 'styled-components/native';

import { isInRange } from '../../utils/date/dateRange';
import { fromDayNumber } from '../../utils/date/localDate';
import type { DateRange } from '../../utils/date/types';
import { createTimeScale, getPlotPadding, type HorizontalLayout } from '../../utils/insights/chartLayout';
import {
  describeOmittedOrgans,
  type OrganTimeline,
  type TimelineCell,
  type TimelineRow,
} from '../../utils/insights/organTimeline';
import { ORGAN_FILTER_NAMES, type OrganFilter } from '../../utils/logging/entry/organs';
import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Touchable } from '../form/Touchable';
import { Card } from '../layout/Card';
import { Fill, SplitRow } from '../layout/Flex';
import { useDateFormatter } from '../platform/PlatformProvider';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { createTapGesture } from './gestures';
import { TimeAxis } from './graphic/ChartAxes';
import { TIMELINE_LEGEND, TimelineRowGraphic, TimelineSwatch } from './graphic/TimelineGraphic';
import { Legend, LegendItemFrame, SwatchFrame } from './LegendItem';
import { useHorizontalLayout } from './useHorizontalLayout';
import { useScreenRenderer } from './useScreenRenderer';

const STRIP_HEIGHT = 30;

/** The time axis repeats, so that one is in view wherever the card is scrolled to. */
const ROWS_PER_AXIS = 5;

interface OrganTimelineCardProps {
  timeline: OrganTimeline;
  /** Cells are too narrow to be full-size targets, so this must offer another way to reach each of them. */
  onPressOrgan(organ: OrganFilter): void;
  onPressCell(organ: OrganFilter, cell: TimelineCell): void;
}

const OrganButton = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 18px 0 2px;
  flex-direction: row;
  align-items: center;
  gap: 4px;
`;

function OrganRow({
  timeline,
  row: { organ, cells },
  layout,
  onPressOrgan,
  onPressCell,
}: OrganTimelineCardProps & { row: TimelineRow; layout: HorizontalLayout }): ReactNode {
  const renderer = useScreenRenderer();
  const time = createTimeScale(timeline.range, layout);
  const name = ORGAN_FILTER_NAMES[organ];
  const summary = `Highest ${Math.max(...cells.map(cell => cell.severity))}`;
  const tapGesture = createTapGesture(x => {
    const date = fromDayNumber(time.getDayNumber(x));
    const cell = cells.find(({ period }) => isInRange(date, period));
    if (cell) onPressCell(organ, cell);
  });
  return (
    <>
      <OrganButton aria-label={`${name}, ${summary}`} onPress={() => onPressOrgan(organ)}>
        <Fill>
          <SplitRow>
            <Text variant="control" weight="semibold">
              {name}
            </Text>
            <Text variant="secondary">{summary}</Text>
          </SplitRow>
        </Fill>
        <Icon glyph={ChevronRight} size={18} />
      </OrganButton>
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View aria-hidden collapsable={false} testID={`${organ}-cells`}>
          <Svg width={layout.width} height={STRIP_HEIGHT}>
            <TimelineRowGraphic
              renderer={renderer}
              cells={cells}
              time={time}
              top={1}
              height={STRIP_HEIGHT - 2}
              fontSize={layout.fontSize}
            />
          </Svg>
        </View>
      </GestureDetector>
    </>
  );
}

function TimelineLegend(): ReactNode {
  const renderer = useScreenRenderer();
  return (
    <Legend aria-hidden>
      {TIMELINE_LEGEND.map(({ label, severity }) => (
        <LegendItemFrame key={label}>
          <SwatchFrame>
            <TimelineSwatch renderer={renderer} severity={severity} />
          </SwatchFrame>
          <Text variant="secondary" color="text">
            {label}
          </Text>
        </LegendItemFrame>
      ))}
    </Legend>
  );
}

function TimelineAxis({ range, layout }: { range: DateRange; layout: HorizontalLayout }): ReactNode {
  const renderer = useScreenRenderer();
  const dateFormatter = useDateFormatter();
  const { top, bottom } = getPlotPadding({ ...layout, hasTimeAxis: true });
  const axisLayout = { ...layout, hasTimeAxis: true, height: top + bottom };
  return (
    <View aria-hidden style={{ marginTop: -top, pointerEvents: 'none' }}>
      <Svg width={layout.width} height={axisLayout.height}>
        <TimeAxis renderer={renderer} layout={axisLayout} range={range} dateFormatter={dateFormatter} />
      </Svg>
    </View>
  );
}

export function OrganTimelineCard(props: OrganTimelineCardProps): ReactNode {
  const { range, unit, rows } = props.timeline;
  const [layout, updateLayout] = useHorizontalLayout();
  const note = describeOmittedOrgans(props.timeline);
  return (
    <Card $gap={6}>
      {rows.length > 0 && (
        <>
          <Text variant="secondary">Highest severity each {unit}. Tap one to open it.</Text>
          <TimelineLegend />
          <View onLayout={updateLayout}>
            {rows.map((row, index) => (
              <Fragment key={row.organ}>
                <OrganRow {...props} row={row} layout={layout} />
                {(rows.length - 1 - index) % ROWS_PER_AXIS === 0 && <TimelineAxis range={range} layout={layout} />}
              </Fragment>
            ))}
          </View>
        </>
      )}
      {note !== null && <Text variant="secondary">{note}</Text>}
    </Card>
  );
}
