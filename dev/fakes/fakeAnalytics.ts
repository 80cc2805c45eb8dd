import type { Analytics } from '../../src/api/platform/Analytics';
import type { AnalyticsEvent, AnalyticsScreen } from '../../src/utils/settings/analyticsEvents';
import { createObservable, type Observable } from '../../src/utils/state/observable';

interface RecordedEvent {
  installId: string;
  screen: AnalyticsScreen;
  event: AnalyticsEvent;
}

export interface FakeAnalytics extends Analytics {
  /** Null while tracking is disabled. */
  installId: Observable<string | null>;
  /** The events tracked since tracking was last enabled. */
  events: Observable<readonly RecordedEvent[]>;
}

export function createFakeAnalytics(): FakeAnalytics {
  const installId = createObservable<string | null>(null);
  const events = createObservable<readonly RecordedEvent[]>([]);
  return {
    installId,
    events,
    track(screen, event) {
      const currentId = installId.get();
      if (currentId !== null) events.set([...events.get(), { installId: currentId, screen, event }]);
    },
    enableTracking: installId.set,
    async disableTracking() {
      installId.set(null);
      events.set([]);
    },
  };
}
