import type { ReactNode } from 'react';

import { Column } from '../../../component/layout/Flex';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { getLocalDate, getLocalTime, toRecordTime } from '../../../utils/date/recordTime';
import type { Reminder } from '../../../utils/treatment/reminders/buildReminderSchedule';
import { parseReminderId } from '../../../utils/treatment/reminders/reminderKinds';

export function ScheduleSummary({ schedule }: { schedule: readonly Reminder[] }): ReactNode {
  const { clock } = usePlatform();
  const { formatDate, formatRelativeDate, formatTime } = useDateFormatter();
  const today = useToday();
  const [nextReminder] = schedule;
  if (!nextReminder) {
    return <Text variant="control">Nothing is coming up. Add a schedule or a taper plan in Meds & courses.</Text>;
  }

  const nextTime = toRecordTime(nextReminder.deliverAt, clock);
  const pausedNotice = schedule.find(reminder => parseReminderId(reminder.id)?.kind === 'paused');
  return (
    <Column gap={4}>
      <Text variant="label">
        Next: {formatRelativeDate(nextTime.localDate, today)}, {formatTime(getLocalTime(nextTime))}
      </Text>
      {pausedNotice && (
        <Text variant="secondary">
          Reminders are set until {formatDate(getLocalDate(pausedNotice.deliverAt, clock), today)}, and further each
          time you open Firn. You will be told before they run out.
        </Text>
      )}
    </Column>
  );
}
