import type { Analytics } from '../../api/platform/Analytics';
import type { AnalyticsEvent, AnalyticsScreen } from '../../utils/settings/analyticsEvents';
import type { Settings } from '../../utils/settings/settings';
import type { AppThunk } from '../store';

export function trackEvent(screen: AnalyticsScreen, event: AnalyticsEvent): AppThunk {
  return (_dispatch, _getState, { analytics }) => analytics.track(screen, event);
}

/** Enables tracking only once the first-launch screens have offered the opt-out and it was not chosen. */
export async function applyAnalyticsConsent(analytics: Analytics, settings: Settings): Promise<void> {
  if (settings.firstLaunchCompletedAt === null || settings.analyticsOptOut) await analytics.disableTracking();
  else analytics.enableTracking(settings.installId);
}
