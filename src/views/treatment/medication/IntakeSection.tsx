import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { ListCard } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { ListRow } from '../../../component/layout/ListRow';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { useGetReminderStateQuery } from '../../../redux/treatment/reminderEndpoints';
import { describeSchedule } from '../../../utils/treatment/medication/describeSchedule';
import { listCurrentDueIntakes, listUpcomingIntakes } from '../../../utils/treatment/medication/dueIntakes';
import { findActiveRow } from '../../../utils/treatment/medication/seriesRows';
import { getCurrentRow } from '../../../utils/treatment/medication/seriesStatus';
import type { DueIntake, MedicationSeries } from '../../../utils/treatment/medication/types';
import { useIntakeRecorder } from './useIntakeRecorder';
import { useIsOvernight } from './useIsOvernight';

export function IntakeSection({ series }: { series: MedicationSeries }): ReactNode {
  const { navigate } = useNavigation();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const today = useToday();
  const recordIntake = useIntakeRecorder();
  const reminders = useGetReminderStateQuery().data;
  const { schedule } = getCurrentRow(series, today);
  const activeRow = findActiveRow(series, today);
  const [dueIntake] = listCurrentDueIntakes([series], today, useIsOvernight());
  const overdueIntake = dueIntake && dueIntake.dueDate < today ? dueIntake : undefined;
  const nextIntake = dueIntake ?? listUpcomingIntakes(series, today, 1)[0];

  function describeDueIntake({ dueDate, scheduledTime }: DueIntake): string {
    return `${dueDate < today ? 'Due since' : 'Next'}: ${formatRelativeDate(dueDate, today)}, ${formatTime(scheduledTime)}`;
  }

  return (
    <Section title="Schedule">
      <ListCard>
        <ListRow
          icon={CalendarClock}
          title={schedule ? describeSchedule(schedule, formatTime) : 'No schedule'}
          subtitle={nextIntake && describeDueIntake(nextIntake)}
        />
        <ListRow
          icon={Check}
          title="Last taken"
          subtitle={series.lastTakenDate ? formatRelativeDate(series.lastTakenDate, today) : 'Not recorded yet'}
        />
        {nextIntake && reminders && (
          <ListRow
            icon={Bell}
            title="Reminders"
            subtitle={reminders.settings.isDueEnabled && !reminders.isBlocked ? 'On' : 'Off'}
            onPress={() => navigate('Reminders')}
          />
        )}
      </ListCard>
      <EqualColumns>
        {activeRow && (
          <Button
            variant="secondary"
            isCompact
            label="Taken now"

            onPress={() => recordIntake(overdueIntake ?? { medication: activeRow }, 'taken')}
          />
        )}
        {series.rows[0].startDate <= today && (
          <Button
            variant="secondary"
            isCompact
            label="Record earlier"
            onPress={() => navigate('IntakeForm', { seriesId: series.id })}
          />
        )}
      </EqualColumns>
    </Section>
  );
}
