import { AppState, type AppStateStatus, Dimensions, Linking, PixelRatio, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, uses24HourClock } from 'react-native-localize';

import type { Device, LifecycleState } from '../../utils/device/types';

const HAPTIC_TYPES = { selection: 'selection', success: 'notificationSuccess' } as const;

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const device: Device = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',

  getPreferences: () => ({
    locale: `en-${getCountry()}`,
    uses24HourClock: uses24HourClock(),
    fontScale: PixelRatio.getFontScale(),
  }),

  subscribeToPreferences(listener) {
    const subscriptions = [
      Dimensions.addEventListener('change', () => listener()),
      // The region and clock format have no change event, and the user leaves the app to change them.
      AppState.addEventListener('change', status => {
        if (status === 'active') listener();
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },

  getLifecycleState: () => toLifecycleState(AppState.currentState),

  subscribeToLifecycle(listener) {
    const subscription = AppState.addEventListener('change', status => listener(toLifecycleState(status)));
    return () => subscription.remove();
  },

  triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
