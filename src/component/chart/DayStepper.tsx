import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { fromDayNumber } from '../../utils/date/localDate';
import { describeDay, findAdjacentDay } from '../../utils/insights/chartValues';
import type { ChartDefinition } from '../../utils/insights/types';
import { IconButton } from '../form/Button';
import { Fill, Row } from '../layout/Flex';
import { useDateFormatter, useToday } from '../platform/PlatformProvider';
import { Text } from '../theme/Text';
import { useCursorDay, useMoveCursor } from './DayCursorProvider';

const Frame = styled(Row)`
  margin: -12px -12px -8px;
  gap: 0;
`;

/** Shows the cursor's date, with buttons that move it to the adjacent marker or dose change on any of `charts`. */
export function DayStepper({ charts }: { charts: readonly ChartDefinition[] }): ReactNode {
  const cursorDay = useCursorDay();
  const moveCursor = useMoveCursor();
  const today = useToday();
  const { isLargeText } = useTheme();
  const { formatMediumDate, formatWeekdayDate } = useDateFormatter();
  const formatDate = isLargeText ? formatMediumDate : formatWeekdayDate;
  const formatDay = (dayNumber: number): string => formatDate(fromDayNumber(dayNumber), today);
  const stops = charts.map(chart => chart.cursorStops);
  const previousDay = findAdjacentDay(stops, cursorDay, 'previous');
  const nextDay = findAdjacentDay(stops, cursorDay, 'next');

  function selectDay(dayNumber: number | null): void {
    if (dayNumber === null) return;
    moveCursor(dayNumber);
    const descriptions = charts.flatMap(chart => {
      const description = describeDay(chart, dayNumber);
      return description ? `${chart.title}: ${description}` : [];
    });
    AccessibilityInfo.announceForAccessibility([formatDay(dayNumber), ...descriptions].join('. '));
  }

  return (
    <Frame>
      <IconButton
        isRepeatable
        label="Earlier day"
        icon="chevron-left"
        isDisabled={previousDay === null}
        onPress={() => selectDay(previousDay)}
      />
      <Fill>
        <Text testID="cursor-date" variant="control" weight="semibold" align="center">
          {formatDay(cursorDay)}
        </Text>
      </Fill>
      <IconButton
        isRepeatable
        label="Later day"
        icon="chevron-right"
        isDisabled={nextDay === null}
        onPress={() => selectDay(nextDay)}
      />
    </Frame>
  );
}
