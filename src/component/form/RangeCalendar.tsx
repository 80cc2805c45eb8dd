import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import CalendarPicker from 'react-native-calendar-picker';
import { styled, useTheme } from 'styled-components/native';

import type { DateRange, LocalDate } from '../../utils/date/types';
import { FONT_FAMILIES, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../utils/tokens/metrics';
import { useDevicePreferences } from '../platform/PlatformProvider';
import { Icon } from '../theme/Icon';

const MAX_CALENDAR_WIDTH = 420;

interface RangeCalendarProps {
  range: DateRange;
  onChange: Dispatch<SetStateAction<DateRange>>;
}

const FullWidth = styled.View`
  margin: 0 -${SCREEN_MARGIN}px;
  align-items: center;
`;

const ArrowTarget = styled.View`
  width: ${MIN_TARGET_SIZE}px;
  height: ${MIN_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;

/* eslint-disable no-restricted-syntax -- The library's days are local noons, and a stale offset cancels out. */
const toCalendarDate = (date: LocalDate): Date => moment(date).hour(12).toDate();
const fromCalendarDate = (date: Date): LocalDate => moment(date).format('YYYY-MM-DD');
/* eslint-enable no-restricted-syntax */

/** A month grid in which the first tap sets the start of the range and the second its end. */
export function RangeCalendar({ range, onChange }: RangeCalendarProps): ReactNode {
  const { colors } = useTheme();
  const { locale } = useDevicePreferences();
  const { width, height } = useWindowDimensions();
  const [isAwaitingEnd, setIsAwaitingEnd] = useState(false);

  function selectDate(date: Date | null, boundary: 'START_DATE' | 'END_DATE'): void {
    if (!date) return;
    const localDate = fromCalendarDate(date);
    const isStart = boundary === 'START_DATE';
    setIsAwaitingEnd(isStart);
    onChange(previous => ({ startDate: isStart ? localDate : previous.startDate, endDate: localDate }));
  }

  return (
    <FullWidth>
      <CalendarPicker
        allowRangeSelection
        startFromMonday={locale !== 'en-US' && locale !== 'en-CA'}
        width={Math.min(width, MAX_CALENDAR_WIDTH)}
        height={height}
        initialDate={toCalendarDate(range.endDate)}
        selectedStartDate={toCalendarDate(range.startDate)}
        selectedEndDate={isAwaitingEnd && range.startDate === range.endDate ? undefined : toCalendarDate(range.endDate)}
        onDateChange={selectDate}
        textStyle={{ fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.text }}
        selectedDayColor={colors.primary}
        selectedDayTextColor={colors.onPrimary}
        selectedDayTextStyle={{ color: colors.onPrimary }}
        todayBackgroundColor={colors.textSecondary}
        dayLabelsWrapper={{ borderColor: colors.divider }}
        previousComponent={
          <ArrowTarget role="img" aria-label="Previous month">
            <Icon glyph={ChevronLeft} color="primary" />
          </ArrowTarget>
        }
        nextComponent={
          <ArrowTarget role="img" aria-label="Next month">
            <Icon glyph={ChevronRight} color="primary" />
          </ArrowTarget>
        }
      />
    </FullWidth>
  );
}
