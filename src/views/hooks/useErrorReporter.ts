import { useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import { trackEvent } from '../../redux/settings/analytics';
import { reportError } from '../../redux/settings/diagnostics';
import { getAnalyticsScreen } from '../routes/analyticsScreens';

/** Returns a function that logs an error caught by the calling screen and counts the failure. */
export function useErrorReporter(): (error: unknown) => void {
  const dispatch = useAppDispatch();
  const screen = getAnalyticsScreen(useRoute().name);
  return useCallback(
    error => {
      dispatch(reportError(error));
      dispatch(trackEvent(screen, 'failed'));
    },
    [dispatch, screen],
  );
}
