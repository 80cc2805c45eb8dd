import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createJournalContext } from './api/JournalContext';
import type { PlatformServices } from './api/platform/PlatformServices';
import { DoubleTapGuard } from './component/feedback/DoubleTapGuard';
import { ErrorBoundary } from './component/feedback/ErrorBoundary';
import { FeedbackProvider } from './component/feedback/FeedbackProvider';
import type { PlatformComponents } from './component/platform/PlatformComponents';
import { PlatformProvider } from './component/platform/PlatformProvider';
import { AppThemeProvider } from './component/theme/AppThemeProvider';
import { RootNavigator } from './views/app/navigation/RootNavigator';
import { RestartableStoreProvider } from './views/app/startup/RestartableStoreProvider';
import { StartupGate } from './views/app/startup/StartupGate';
import { AppLockGate } from './views/settings/appLock/AppLockGate';

interface AppProps {
  services: PlatformServices;
  components: PlatformComponents;
}

export function App({ services, components }: AppProps): ReactNode {
  const [context] = useState(() => createJournalContext(services));
  const { clock, device, errorReporter } = context;

  function handleRenderError(error: unknown): void {
    errorReporter.reportError(error);
    void device.hideSplashScreen();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RestartableStoreProvider context={context}>
          <PlatformProvider clock={clock} device={device} components={components}>
            <AppThemeProvider>
              <ErrorBoundary onError={handleRenderError}>
                <StartupGate>
                  <AppLockGate>
                    <DoubleTapGuard>
                      <FeedbackProvider>
                        <RootNavigator />
                      </FeedbackProvider>
                    </DoubleTapGuard>
                  </AppLockGate>
                </StartupGate>
              </ErrorBoundary>
            </AppThemeProvider>
          </PlatformProvider>
        </RestartableStoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
