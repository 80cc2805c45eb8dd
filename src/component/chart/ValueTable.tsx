import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { describeDay } from '../../utils/insights/chartValues';
import { toDateRange } from '../../utils/insights/points';
import type { ChartDefinition, DaySpan } from '../../utils/insights/types';
import { ListCard } from '../layout/Card';
import { SplitRow } from '../layout/Flex';
import { Section } from '../layout/Section';
import { useDateFormatter } from '../platform/PlatformProvider';
import { Text } from '../theme/Text';

const TableRow = styled(SplitRow)`
  padding: 10px 16px;
  align-items: flex-start;
`;

const Cell = styled(View)`
  max-width: 100%;
`;

const ValueCell = styled(Cell)`
  flex-grow: 1;
  align-items: flex-end;
`;

export function ValueTable({ chart, rows }: { chart: ChartDefinition; rows: DaySpan[] }): ReactNode {
  const { formatRange } = useDateFormatter();
  return (
    <Section title={chart.fullTitle}>
      {rows.length === 0 ? (
        <Text variant="secondary">Nothing logged on these dates.</Text>
      ) : (
        <ListCard role="table" aria-label={`${chart.title} values`}>
          {rows.map(row => (
            <TableRow key={row.firstDay} role="row" accessible>
              <Cell role="rowheader">
                <Text variant="secondary">{formatRange(toDateRange(row))}</Text>
              </Cell>
              <ValueCell role="cell">
                <Text variant="secondary" weight="semibold" color="text">
                  {describeDay(chart, row.firstDay)}
                </Text>
              </ValueCell>
            </TableRow>
          ))}
        </ListCard>
      )}
    </Section>
  );
}
