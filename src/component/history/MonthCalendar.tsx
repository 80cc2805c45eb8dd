import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { isMondayFirst, listWeeks } from '../../utils/date/calendarMonth';
import type { DateRange, LocalDate } from '../../utils/date/types';
import { WEEKDAY_OPTIONS } from '../../utils/date/weekdays';
import type { CalendarDay } from '../../utils/history/types';
import { getSeverityColors } from '../../utils/tokens/colors';
import { SCREEN_MARGIN } from '../../utils/tokens/metrics';
import { Touchable } from '../form/Touchable';
import { useDateFormatter, useDevicePreferences, useToday } from '../platform/PlatformProvider';
import { getFontStyle, Text } from '../theme/Text';

const MAX_WEEK_COUNT = 6;
/** Seven columns leave no room for larger digits. */
const MAX_FONT_SCALE = 1.5;

interface DayCellProps {
  date: LocalDate;
  /** Undefined if the date has no records. */
  day: CalendarDay | undefined;
  onPress(): void;
}

function describeDay(day: CalendarDay | undefined): string {
  if (!day) return 'nothing logged';
  return day.highestSeverity === null ? 'other records' : `highest severity ${day.highestSeverity}`;
}

function DayCell({ date, day, onPress }: DayCellProps): ReactNode {
  const theme = useTheme();
  const { formatFullDate } = useDateFormatter();
  const isToday = date === useToday();
  const severity = day?.highestSeverity ?? null;
  const { fill, text: color } =
    severity === null
      ? { fill: day ? theme.colors.surface : 'transparent', text: theme.colors[day ? 'text' : 'textSecondary'] }
      : getSeverityColors(theme, severity);
  return (
    <Touchable
      aria-label={[formatFullDate(date), isToday && 'today', describeDay(day)].filter(Boolean).join(', ')}
      style={styles.column}
      onPress={onPress}
    >
      <View style={[styles.tile, { backgroundColor: fill, borderColor: isToday ? theme.colors.text : fill }]}>
        <Text style={[getFontStyle('heading', Math.min(theme.fontScale, MAX_FONT_SCALE)), { color }]}>
          {Number(date.slice(8))}
        </Text>
        <Text variant="tab" style={{ color }}>
          {severity ?? (day ? '•' : ' ')}
        </Text>
      </View>
    </Touchable>
  );
}

interface MonthCalendarProps {
  /** Without it, the grid keeps its space and is empty. */
  month?: DateRange;
  days?: readonly CalendarDay[];
  onSelect(date: LocalDate): void;
}

/** A month grid in which each day is shaded by its highest severity, and shows that number below its date. */
export const MonthCalendar = memo(function MonthCalendar({ month, days, onSelect }: MonthCalendarProps): ReactNode {
  const firstIsoWeekday = isMondayFirst(useDevicePreferences().locale) ? 1 : 7;
  const weekdays = [...WEEKDAY_OPTIONS.slice(firstIsoWeekday - 1), ...WEEKDAY_OPTIONS.slice(0, firstIsoWeekday - 1)];
  const weekHeight = 12 + 40 * Math.min(Math.max(useTheme().fontScale, 1), MAX_FONT_SCALE);
  return (
    <View role="group" aria-label="Days of the month" style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdays.map(({ label }) => (
          <Text key={label} variant="tab" color="textSecondary" align="center" style={styles.column}>
            {label.slice(0, 3)}
          </Text>
        ))}
      </View>
      {/* The height is that of the longest month, so that the buttons above stay under the finger. */}
      <View style={{ height: weekHeight * MAX_WEEK_COUNT }}>
        {month &&
          listWeeks(month, firstIsoWeekday).map((week, weekIndex) => (
            <View key={weekIndex} style={[styles.week, { height: weekHeight }]}>
              {week.map((date, dayIndex) =>
                date ? (
                  <DayCell
                    key={dayIndex}
                    date={date}
                    day={days?.find(day => day.localDate === date)}
                    onPress={() => onSelect(date)}
                  />
                ) : (
                  <View key={dayIndex} style={styles.column} />
                ),
              )}
            </View>
          ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Seven targets of 48 dp need part of the margins on a 360 dp screen.
  grid: { marginHorizontal: -SCREEN_MARGIN / 4 },
  week: { flexDirection: 'row' },
  column: { flex: 1, padding: 2 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 12, borderWidth: 2 },
});
