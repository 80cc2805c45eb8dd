import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { hasValues } from '../../utils/insights/chartValues';
import type { ChartDefinition } from '../../utils/insights/types';
import { CONTROL_RADIUS } from '../../utils/tokens/metrics';
import { Button } from '../form/Button';
import { Card } from '../layout/Card';
import { Column } from '../layout/Flex';
import { Text } from '../theme/Text';
import { ChartHeader } from './ChartHeader';
import { ChartPlot } from './ChartPlot';
import { DayStepper } from './DayStepper';
import { useHorizontalLayout } from './useHorizontalLayout';
import { ValuesDialog } from './ValuesDialog';

interface ChartCardProps {
  /** They must have one range. A chart is redrawn only when its definition is a new object. */
  charts: readonly ChartDefinition[];
  /** Distinguishes this card's "Show values" for screen readers, on a screen with several cards. */
  name?: string;
}

const EmptyPlot = styled.View`
  margin: 6px 0;
  padding: 12px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Footer = styled.View`
  margin: -12px 0;
`;

function ValuesButton({ charts, name }: ChartCardProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Footer>
      <Button
        variant="text"
        isCompact
        icon={Table}
        label="Show values"
        accessibleName={name && `Show values: ${name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ValuesDialog charts={charts} onClose={() => setIsOpen(false)} />}
    </Footer>
  );
}

/** Stacks `charts` on one time axis. It must be inside a `DayCursorProvider`. */
export function ChartCard({ charts, name }: ChartCardProps): ReactNode {
  const [horizontalLayout, updateLayout] = useHorizontalLayout();
  const drawnCharts = charts.filter(hasValues);
  return (
    <Card>
      {drawnCharts.length > 0 && <DayStepper charts={drawnCharts} />}
      <Column onLayout={updateLayout}>
        {charts.map(chart => (
          <View key={chart.id} role="group" aria-label={chart.title}>
            <ChartHeader chart={chart} />
            {drawnCharts.includes(chart) ? (
              <ChartPlot
                chart={chart}
                horizontalLayout={horizontalLayout}
                isTall={chart.id === 'severity' || drawnCharts.length <= 2}
                hasTimeAxis={chart === drawnCharts.at(-1)}
              />
            ) : (
              <EmptyPlot>
                <Text variant="secondary" align="center">
                  {chart.emptyMessage}
                </Text>
              </EmptyPlot>
            )}
            {chart.note !== null && <Text variant="secondary">{chart.note}</Text>}
          </View>
        ))}
      </Column>
      {drawnCharts.length > 0 && <ValuesButton charts={drawnCharts} name={name} />}
    </Card>
  );
}
