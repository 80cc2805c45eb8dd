import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fromDayNumber } from '../../utils/date/localDate';
import { findAdjacentDay, hasValues } from '../../utils/insights/chartValues';
import type { ChartDefinition } from '../../utils/insights/types';
import { SplitRow } from '../layout/Flex';
import { useDateFormatter } from '../platform/PlatformProvider';
import { Text } from '../theme/Text';
import { useCursorDay } from './DayCursorProvider';
import { Legend, LegendItem, type LegendItemProps } from './LegendItem';

/** The value of `series` on `dayNumber`, or else the preceding one with its date. */
function LatestValue({ series, dayNumber }: LegendItemProps): ReactNode {
  const { formatMediumDate } = useDateFormatter();
  const latestDay = findAdjacentDay([series], dayNumber + 1, 'previous') ?? dayNumber;
  if (latestDay === dayNumber) return <LegendItem series={series} dayNumber={dayNumber} />;
  return (
    <Text variant="secondary">
      {series.formatDay(latestDay)?.text} on {formatMediumDate(fromDayNumber(latestDay))}
    </Text>
  );
}

/** The title and legend of `chart`, with its values on the cursor's day. */
export function ChartHeader({ chart }: { chart: ChartDefinition }): ReactNode {
  const cursorDay = useCursorDay();
  const visibleSeries = hasValues(chart) ? chart.series : [];
  const titleSeries = visibleSeries.find(series => series.label === null);
  const legendSeries = visibleSeries.filter(series => series !== titleSeries);
  const TitleValue = chart.isSparse ? LatestValue : LegendItem;
  return (
    <View>
      <SplitRow>
        <Text role="heading" variant="control" weight="bold">
          {chart.title}
        </Text>
        {titleSeries && <TitleValue series={titleSeries} dayNumber={cursorDay} />}
      </SplitRow>
      <Legend>
        {legendSeries.map(series => (
          <LegendItem key={series.id} series={series} dayNumber={cursorDay} />
        ))}
      </Legend>
    </View>
  );
}
