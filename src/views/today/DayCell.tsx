import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Touchable } from '../../component/form/Touchable';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { Icon } from '../../component/theme/Icon';
import { getFontStyle, Text } from '../../component/theme/Text';
import type { LocalDate } from '../../utils/date/types';
import { getSeverityColors } from '../../utils/tokens/colors';

/** Above this scale, "10" no longer fits a cell. */
const MAX_NUMBER_SCALE = 1.5;

interface DayCellProps {
  date: LocalDate;
  /** Null for a logged day without ratings, and undefined for a day that was not logged. */
  severity: number | null | undefined;
}

function describeSeverity(severity: DayCellProps['severity']): string {
  if (severity === undefined) return 'not logged';
  return severity === null ? 'logged without ratings' : `highest severity ${severity}`;
}

export const DayCell = memo(function DayCell({ date, severity }: DayCellProps): ReactNode {
  const { navigate } = useNavigation();
  const { formatShortWeekday, formatWeekdayDate } = useDateFormatter();
  const theme = useTheme();
  const today = useToday();
  const { fill, text } = getSeverityColors(theme, severity ?? 0);
  const numberStyle = getFontStyle('heading', Math.min(theme.fontScale, MAX_NUMBER_SCALE));
  return (
    <Touchable
      style={styles.target}
      aria-label={`${formatWeekdayDate(date, today)}, ${describeSeverity(severity)}`}
      onPress={() => navigate('DayLog', { date })}
    >
      <Text variant="tab" align="center" {...(date === today ? { weight: 'bold' } : { color: 'textSecondary' })}>
        {formatShortWeekday(date)}
      </Text>
      <View
        style={[
          styles.box,
          severity === undefined
            ? { borderStyle: 'dashed', borderColor: theme.colors.outline }
            : { borderColor: fill, backgroundColor: fill },
        ]}
      >
        {severity === null && <Icon glyph="check" color="primary" size={18} />}
        {typeof severity === 'number' && <Text style={[numberStyle, { color: text }]}>{severity}</Text>}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { width: '13.5%', minWidth: 40, gap: 2 },
  box: {
    height: 40,
    marginHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1,
    borderStyle: 'solid',
  },
});
