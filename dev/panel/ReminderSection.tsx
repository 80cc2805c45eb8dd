import type { ReactNode } from 'react';

import { useObservable } from '../../src/component/platform/useObservable';
import { REMINDER_ACTION_LABELS } from '../../src/utils/treatment/reminders/reminderKinds';
import type { FakeNotificationScheduler } from '../fakes/fakeNotificationScheduler';
import { PanelSection } from './PanelSection';

const deliveryFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

export function ReminderSection({ scheduler }: { scheduler: FakeNotificationScheduler }): ReactNode {
  const notifications = useObservable(scheduler.schedule);
  return (
    <PanelSection title="Scheduled reminders">
      <p>{notifications.length === 0 ? 'None scheduled.' : 'Choose one to tap its notification.'}</p>
      <ul>
        {notifications.map(({ id, title, body, deliverAt, repeat, hasActions }) => (
          <li key={id}>
            <button className="notification" onClick={() => scheduler.tapNotification(id)}>
              <strong>{title}</strong>
              <span>{body}</span>
              <small>
                {deliveryFormat.format(deliverAt)}
                {repeat !== 'none' && `, then ${repeat}`}
              </small>
            </button>
            {hasActions &&
              (['all-taken', 'snooze'] as const).map(action => (
                <button key={action} onClick={() => scheduler.tapNotification(id, action)}>
                  {REMINDER_ACTION_LABELS[action]}
                </button>
              ))}
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
