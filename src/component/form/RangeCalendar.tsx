import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import CalendarPicker from 'react-native-calendar-picker';
import { styled, useTheme } from 'styled-components/native';

import { isMondayFirst } from '../../utils/date/calendarMonth';
import type { DateRange, LocalDate } from '../../utils/date/types';
import { FONT_FAMILIES, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../utils/tokens/metrics';
import { useDevicePreferences } from '../platform/PlatformProvider';
import { Icon } from '../theme/Icon';

const MAX_CALENDAR_WIDTH = 420;

interface RangeCalendarProps {
  range: DateRange;
  onChange(range: DateRange): void;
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
const toCalendarDate = (date: LocalDate): Date => new Date(`${date}T12:00:00`);
const fromCalendarDate = (date: Date): LocalDate => moment(date).format('YYYY-MM-DD');
/* eslint-enable no-restricted-syntax */

/** A month grid in which two taps, in either order, set the ends of the range. */
export function RangeCalendar({ range, onChange }: RangeCalendarProps): ReactNode {
  const { colors } = useTheme();
  const { locale } = useDevicePreferences();
  const { width, height } = useWindowDimensions();
  const [isAwaitingSecondTap, setIsAwaitingSecondTap] = useState(false);

  // The library ignores a second tap that is not after the first. Given a complete range, it reports every tap.
  function selectDate(date: Date | null): void {
    if (!date) return;
    const tappedDate = fromCalendarDate(date);
    const isSecondTap = isAwaitingSecondTap && range.startDate === range.endDate;
    const otherDate = isSecondTap ? range.startDate : tappedDate;
    setIsAwaitingSecondTap(!isSecondTap);
    onChange(
      tappedDate < otherDate
        ? { startDate: tappedDate, endDate: otherDate }
        : { startDate: otherDate, endDate: tappedDate },
    );
  }

  return (
    <FullWidth>
      <CalendarPicker
        allowRangeSelection
        startFromMonday={isMondayFirst(locale)}
        width={Math.min(width, MAX_CALENDAR_WIDTH)}
        height={height}
        initialDate={toCalendarDate(range.endDate)}
        selectedStartDate={toCalendarDate(range.startDate)}
        selectedEndDate={toCalendarDate(range.endDate)}
        onDateChange={selectDate}
        textStyle={{ fontFamily: FONT_FAMILIES.regular, fontSize: 16, color: colors.text }}
        selectedDayColor={colors.primary}
        selectedDayTextColor={colors.onPrimary}
        selectedDayTextStyle={{ color: colors.onPrimary }}
        todayBackgroundColor={colors.textSecondary}
        dayLabelsWrapper={{ borderColor: colors.divider }}
        previousComponent={
          <ArrowTarget role="img" aria-label="Previous month">
            <Icon glyph="chevron-left" color="primary" />
          </ArrowTarget>
        }
        nextComponent={
          <ArrowTarget role="img" aria-label="Next month">
            <Icon glyph="chevron-right" color="primary" />
          </ArrowTarget>
        }
      />
    </FullWidth>
  );
}
