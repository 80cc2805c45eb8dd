import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasValues } from '../../utils/series/chartValues';
import type { ChartDefinition } from '../../utils/series/types';
import { SplitRow } from '../layout/Flex';
import { Text } from '../theme/Text';
import { useCursorDay } from './DayCursorProvider';
import { Legend, LegendItem } from './LegendItem';

/** The title and legend of `chart`, with its values on the cursor's day. */
export function ChartHeader({ chart }: { chart: ChartDefinition }): ReactNode {
  const cursorDay = useCursorDay();
  const visibleSeries = hasValues(chart) ? chart.series : [];
  const titleSeries = visibleSeries.find(series => series.label === null);
  const legendSeries = visibleSeries.filter(series => series !== titleSeries);
  return (
    <View>
      <SplitRow>
        <Text role="heading" variant="control" weight="bold">
          {chart.title}
        </Text>
        {titleSeries && <LegendItem series={titleSeries} dayNumber={cursorDay} />}
      </SplitRow>
      <Legend>
        {legendSeries.map(series => (
          <LegendItem key={series.id} series={series} dayNumber={cursorDay} />
        ))}
      </Legend>
    </View>
  );
}
