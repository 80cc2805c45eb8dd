import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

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

const Target = styled(Touchable)`
  width: 13.5%;
  min-width: 40px;
  gap: 2px;
`;

const Box = styled.View<{ $fill: string | null }>`
  height: 40px;
  margin: 0 3px;
  align-items: center;
  justify-content: center;
  border-radius: 12px;
  border: ${({ theme, $fill }) => ($fill ? `1px solid ${$fill}` : `1px dashed ${theme.colors.outline}`)};
  background-color: ${({ $fill }) => $fill ?? 'transparent'};
`;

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
    <Target
      aria-label={`${formatWeekdayDate(date, today)}, ${describeSeverity(severity)}`}
      onPress={() => navigate('DayLog', { date })}
    >
      <Text variant="tab" align="center" {...(date === today ? { weight: 'bold' } : { color: 'textSecondary' })}>
        {formatShortWeekday(date)}
      </Text>
      <Box $fill={severity === undefined ? null : fill}>
        {severity === null && <Icon glyph="check" color="primary" size={18} />}
        {typeof severity === 'number' && <Text style={[numberStyle, { color: text }]}>{severity}</Text>}
      </Box>
    </Target>
  );
});
