import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Button } from '../../component/form/Button';
import { Card } from '../../component/layout/Card';
import { usePlatform, useToday } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { listDates } from '../../utils/date/listDates';
import { getDefaultLogDate } from '../../utils/logging/dayLog/dayLogTime';
import { getWeekRange } from '../../utils/today/getWeekRange';
import { useClockTick } from '../hooks/useClockTick';
import { DayCell } from './DayCell';
import { useTodayValue } from './useTodayValue';

const Frame = styled(Card)`
  padding-top: 12px;
  gap: 8px;
`;

// The cells extend into the card's padding, so that each is 40 dp wide on a 320 dp screen.
const Strip = styled.View`
  margin: 0 -12px 4px;
  flex-direction: row;
  justify-content: center;
`;

export function WeekCard(): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const today = useToday();
  const daySeverities = useTodayValue('daySeverities');
  const summaries = useTodayValue('dayLogSummaries') ?? {};
  const [defaultDate, setDefaultDate] = useState(() => getDefaultLogDate(clock));
  useClockTick(() => setDefaultDate(getDefaultLogDate(clock)));
  const loggedDate = [today, defaultDate].find(date => date in summaries);

  return (
    <Frame>
      <View>
        <Strip role="group" aria-label="Last seven days">
          {listDates(getWeekRange(today)).map(date => (
            <DayCell key={date} date={date} severity={daySeverities?.find(day => day.date === date)?.severity} />
          ))}
        </Strip>
        <Text variant="secondary">Each day’s highest severity</Text>
      </View>
      {loggedDate && summaries[loggedDate] ? (
        <Text variant="secondary" weight="semibold" color="text">
          {loggedDate === today ? summaries[loggedDate] : `Yesterday: ${summaries[loggedDate]}`}
        </Text>
      ) : null}
      <Button
        variant={defaultDate in summaries ? 'secondary' : 'primary'}
        isCompact={defaultDate in summaries}
        label="Log my day"
        onPress={() => navigate('DayLog')}
      />
    </Frame>
  );
}
