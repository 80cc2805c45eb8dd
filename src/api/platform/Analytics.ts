import type { AnalyticsEvent, AnalyticsScreen } from '../../utils/settings/analyticsEvents';

/** Anonymous usage counts. No method throws or rejects. Until `enableTracking` is called, events are discarded. */
export interface Analytics {
  track(screen: AnalyticsScreen, event: AnalyticsEvent): void;
  enableTracking(installId: string): void;
  /** Stops sending and empties the stored queue. */
  disableTracking(): Promise<void>;
}
