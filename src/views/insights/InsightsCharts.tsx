import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactNode, useMemo, useState, useSyncExternalStore } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Insights } from '../../api/insights/loadInsights';
import { ChartCard } from '../../component/chart/ChartCard';
import { DayCursorProvider } from '../../component/chart/DayCursorProvider';
import { IsOffScreenContext } from '../../component/chart/DrawingSurface';
import { Button } from '../../component/form/Button';
import { Card } from '../../component/layout/Card';
import { Column } from '../../component/layout/Flex';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { useObservable } from '../../component/platform/useObservable';
import { Text } from '../../component/theme/Text';
import type { InsightsWithSections } from '../../redux/insights/insightsEndpoints';
import { defineTimelineCharts } from '../../utils/insights/chartDefinitions';
import { findLastDay } from '../../utils/insights/chartValues';
import { describeCoverage } from '../../utils/insights/statistics';
import { createObservable, type Observable } from '../../utils/state/observable';
import { joinDetails } from '../../utils/text/format';
import { useSettings } from '../settings/useSettings';
import { CumulativeDoseSection } from './CumulativeDoseSection';
import { EventLegend } from './EventLegend';
import { SecondarySections, type SecondarySectionsProps } from './SecondarySections';

/** Shows `children`, then the lower sections, which draw only once they can be seen. */
function Sections({
  isScrolled,
  children,
  ...props
}: PropsWithChildren<SecondarySectionsProps & Pick<InsightsChartsProps, 'isScrolled'>>): ReactNode {
  const windowHeight = useSafeAreaFrame().height;
  // A new height renders nothing unless it changes `hasRoomBelow`.
  const [upperHeight] = useState(() => createObservable(Infinity));
  const hasRoomBelow = useSyncExternalStore(upperHeight.subscribe, () => upperHeight.get() < windowHeight);
  const isOffScreen = !useObservable(isScrolled) && !hasRoomBelow;
  return (
    <Column gap={20}>
      <Column gap={20} onLayout={({ nativeEvent }) => upperHeight.set(nativeEvent.layout.height)}>
        {children}
      </Column>
      <IsOffScreenContext value={isOffScreen}>
        <SecondarySections {...props} />
      </IsOffScreenContext>
    </Column>
  );
}

function ByDoseButton({ rangeSelection }: Pick<Insights, 'rangeSelection'>): ReactNode {
  const navigation = useNavigation();
  // Thirty days seldom hold two doses.
  const params = { rangeSelection: rangeSelection === '30-days' ? '1-year' : rangeSelection } as const;
  return <Button variant="secondary" label="By dose" onPress={() => navigation.navigate('ByDose', params)} />;
}

interface InsightsChartsProps {
  data: InsightsWithSections;
  /** Whether the user has ever scrolled down. */
  isScrolled: Observable<boolean>;
}

export const InsightsCharts = memo(function InsightsCharts({ data, isScrolled }: InsightsChartsProps): ReactNode {
  const { range, events, loggedDays, medications } = data;
  const { cumulativeDose } = data.doseTimeline;
  const { doseUnit } = useSettings();
  const { formatRange } = useDateFormatter();
  const charts = useMemo(() => defineTimelineCharts(data, doseUnit), [data, doseUnit]);
  const doseChart = charts.find(chart => chart.plot.kind === 'steps');
  return (
    <DayCursorProvider range={range} defaultDay={findLastDay(charts)}>
      <Sections data={data.secondaryData} doseChart={doseChart} isScrolled={isScrolled}>
        <Column>
          <Text variant="secondary">
            {joinDetails([formatRange(range), describeCoverage(loggedDays.length, range)])}
          </Text>
          {charts.length > 0 ? (
            <ChartCard charts={charts} events={events}>
              <EventLegend events={events} />
            </ChartCard>
          ) : (
            <Card>
              <Text color="textSecondary">Nothing to chart on these dates. Choose other dates or rows.</Text>
              <EventLegend events={events} />
            </Card>
          )}
          {(doseChart || medications.length > 0) && <ByDoseButton rangeSelection={data.rangeSelection} />}
        </Column>
        {doseChart && cumulativeDose && (
          <CumulativeDoseSection cumulativeDose={cumulativeDose} range={range} spans={data.doseSpans} />
        )}
      </Sections>
    </DayCursorProvider>
  );
});
