import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTheme } from 'styled-components/native';

import { useAppDispatch } from '../../../redux/hooks';
import { trackEvent } from '../../../redux/settings/analytics';
import { getAnalyticsScreen } from '../../routes/analyticsScreens';
import { RootStack } from './RootStack';

export function RootNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const trackedRouteKeyRef = useRef<string>(null);

  function trackCurrentRoute(): void {
    const route = navigationRef.getCurrentRoute();
    if (!route || route.key === trackedRouteKeyRef.current) return;
    trackedRouteKeyRef.current = route.key;
    dispatch(trackEvent(getAnalyticsScreen(route.name), 'viewed'));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={trackCurrentRoute}
      onStateChange={trackCurrentRoute}
    >
      <RootStack />
    </NavigationContainer>
  );
}
