import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { systemClock } from '../../dev/services/systemClock';
import { FeedbackProvider } from '../../src/component/feedback/FeedbackProvider';
import { PlatformProvider } from '../../src/component/platform/PlatformProvider';
import { AppThemeProvider } from '../../src/component/theme/AppThemeProvider';
import { testComponents } from '../testComponents';

export function renderWithProviders(element: ReactElement): void {
  const device = createFakeDevice({ locale: 'en-GB', uses24HourClock: true, fontScale: 1 });
  render(
    <PlatformProvider clock={systemClock} device={device} components={testComponents}>
      <AppThemeProvider>
        <FeedbackProvider>{element}</FeedbackProvider>
      </AppThemeProvider>
    </PlatformProvider>,
  );
}
