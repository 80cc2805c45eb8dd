import type { ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { Card } from '../../component/layout/Card';
import { SplitRow } from '../../component/layout/Flex';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import type { DosePeriodSummary } from '../../utils/insights/dosePeriods';
import { describeCoverage } from '../../utils/insights/statistics';
import { formatCount, formatDecimal, joinDetails } from '../../utils/text/format';
import { getSeverityColors } from '../../utils/tokens/colors';

const Grid = styled.View`
  margin: 0 -4px;
  flex-flow: row wrap;
  align-items: flex-end;
  row-gap: 8px;
`;

const Cell = styled.View`
  width: ${({ theme }) => (theme.isLargeText ? '100%' : '33.33%')};
  padding: 0 4px;
  gap: 2px;
`;

const ValueBox = styled.View`
  min-height: 38px;
  border-radius: 12px;
  justify-content: center;
`;

function SymptomMedian({ name, median, count }: DosePeriodSummary['symptoms'][number]): ReactNode {
  const theme = useTheme();
  const { background, textSecondary } = theme.colors;
  const { fill, text } = median === null ? { fill: background, text: textSecondary } : getSeverityColors(theme, median);
  const days = formatCount(count, 'day');
  return (
    <Cell
      accessible
      role="group"
      aria-label={median === null ? `${name}: not rated` : `${name}: median ${median} over ${days}`}
    >
      <Text variant={theme.isLargeText ? 'secondary' : 'tab'} color="text" align="center">
        {name}
      </Text>
      <ValueBox style={{ backgroundColor: fill }}>
        <Text weight="bold" align="center" style={{ color: text }}>
          {median ?? '–'}
        </Text>
      </ValueBox>
      <Text variant="secondary" align="center">
        {median === null ? 'Not rated' : days}
      </Text>
    </Cell>
  );
}

export function DosePeriodCard({ summary }: { summary: DosePeriodSummary }): ReactNode {
  const { title, loggedDayCount, symptoms, fss, mmrc, notes } = summary;
  const rangeText = useDateFormatter().formatRange(summary);
  return (
    <Card role="group" aria-label={`${title}, ${rangeText}`} gap={8}>
      <SplitRow>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary">{rangeText}</Text>
      </SplitRow>
      {symptoms.some(symptom => symptom.count > 0) && (
        <Grid>
          {symptoms.map(symptom => (
            <SymptomMedian key={symptom.id} {...symptom} />
          ))}
        </Grid>
      )}
      <Text variant="secondary" color="text">
        {joinDetails([
          describeCoverage(loggedDayCount, summary),
          fss.median !== null && `FSS ${fss.median.toFixed(2)}`,
          mmrc.median !== null && `mMRC ${formatDecimal(mmrc.median)}`,
        ])}
      </Text>
      {notes.length > 0 && <Text variant="secondary">{notes.join('\n')}</Text>}
    </Card>
  );
}
