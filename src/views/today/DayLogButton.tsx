import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { Button } from '../../component/form/Button';
import { Touchable } from '../../component/form/Touchable';
import { usePlatform, useToday } from '../../component/platform/PlatformProvider';
import { Icon } from '../../component/theme/Icon';
import { Text } from '../../component/theme/Text';
import { getDefaultLogDate } from '../../utils/logging/dayLog/dayLogTime';
import { bindNumbers } from '../../utils/text/bindNumbers';
import { joinDetails } from '../../utils/text/format';
import { CONTROL_RADIUS } from '../../utils/tokens/metrics';
import { useClockTick } from '../hooks/useClockTick';
import { useTodayValue } from './useTodayValue';

const LABEL = 'Log my day';
/** A further line would push "Log again" off a 360 × 640 screen. */
const MAX_LINE_COUNT = 4;

const SavedFrame = styled(Touchable)`
  min-height: 52px;
  padding: 6px 10px 6px 12px;
  gap: 6px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

/** Opens "Log my day". Once the day is saved, the button also shows its values. */
export function DayLogButton(): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { isLargeText } = useTheme();
  const today = useToday();
  const summaries = useTodayValue('dayLogSummaries') ?? {};
  const [defaultDate, setDefaultDate] = useState(() => getDefaultLogDate(clock));
  useClockTick(() => setDefaultDate(getDefaultLogDate(clock)));

  const date = [today, defaultDate].find(candidate => candidate in summaries);
  if (!date) return <Button label={LABEL} onPress={() => navigate('DayLog')} />;
  const summary = joinDetails([date !== today && 'Yesterday', summaries[date] || 'Note']);
  return (
    <SavedFrame aria-label={`${LABEL}, ${summary}`} onPress={() => navigate('DayLog', { date })}>
      <Text variant="secondary" weight="bold" color="primary" numberOfLines={isLargeText ? undefined : MAX_LINE_COUNT}>
        {`${LABEL}: `}
        <Text variant="secondary" weight="semibold" color="text">
          {bindNumbers(summary)}
        </Text>
      </Text>
      {!isLargeText && <Icon glyph="pencil" color="primary" size={18} />}
    </SavedFrame>
  );
}
