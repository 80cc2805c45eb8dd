import type { ReactNode } from 'react';

import { useObservable } from '../../src/component/platform/useObservable';
import type { FakeAnalytics } from '../fakes/fakeAnalytics';
import { PanelSection } from './PanelSection';

export function AnalyticsSection({ analytics }: { analytics: FakeAnalytics }): ReactNode {
  const events = useObservable(analytics.events);
  const isEnabled = useObservable(analytics.installId) !== null;
  const items = events.map(({ screen, event }, index) => (
    <li key={index} className="event">
      <code>{screen}</code> <code>{event}</code>
    </li>
  ));
  return (
    <PanelSection title="Analytics events">
      <p>{isEnabled ? `${events.length} recorded, newest first. None leaves this page.` : 'Tracking is off.'}</p>
      <ul tabIndex={0}>{items.reverse()}</ul>
    </PanelSection>
  );
}
