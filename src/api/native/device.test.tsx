import { AppState, type AppStateStatus } from 'react-native';

import { localizeModule } from '../../../test/native/modules/deviceServices';
import { device } from './device';

function emitAppState(status: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](status);
}

test('reads the region and clock format again when the app becomes active', () => {
  expect(device.getPreferences()).toMatchObject({ locale: 'en-GB', uses24HourClock: true });
  const listener = jest.fn();
  device.subscribeToPreferences(listener);

  emitAppState('background');
  localizeModule.getCountry.mockReturnValue('US');
  localizeModule.uses24HourClock.mockReturnValue(false);
  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
  expect(device.getPreferences()).toMatchObject({ locale: 'en-US', uses24HourClock: false });
});

test('reports an unknown app state as inactive, which does not lock the app', () => {
  const listener = jest.fn();
  device.subscribeToLifecycle(listener);
  (['unknown', 'background', 'active'] as const).forEach(emitAppState);
  expect(listener.mock.calls).toEqual([['inactive'], ['background'], ['active']]);
});
