import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Card } from '../../component/layout/Card';
import { useToday } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { listDates } from '../../utils/date/listDates';
import { getWeekRange } from '../../utils/today/getWeekRange';
import { DayCell } from './DayCell';
import { DayLogButton } from './DayLogButton';
import { useTodayValue } from './useTodayValue';

const Frame = styled(Card)`
  padding: 10px 16px 14px;
  gap: 8px;
`;

// The cells extend into the card's padding, so that each is 40 dp wide on a 320 dp screen.
const Strip = styled.View`
  margin: 0 -12px -4px;
  flex-direction: row;
  justify-content: center;
`;

function WeekStrip(): ReactNode {
  const today = useToday();
  const daySeverities = useTodayValue('daySeverities');
  return (
    <Strip role="group" aria-label="Last seven days">
      {listDates(getWeekRange(today)).map(date => (
        <DayCell key={date} date={date} severity={daySeverities?.find(day => day.date === date)?.severity} />
      ))}
    </Strip>
  );
}

export function WeekCard(): ReactNode {
  return (
    <Frame>
      <WeekStrip />
      <Text variant="secondary">Each day’s highest severity</Text>
      <DayLogButton />
    </Frame>
  );
}
