import { randomBytes } from 'node:crypto';

import { createNoOpMethods } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

/** The libraries that only report or set a property of the device. */
export function createDeviceLibrariesFake(system: OperatingSystem) {
  const state = { country: 'GB', uses24HourClock: true, isSplashScreenVisible: true };
  system.terminationListeners.push(() => (state.isSplashScreenVisible = true));
  const { width, height } = system.window;
  const modules = {
    RNBootSplash: { hide: async () => void (state.isSplashScreenVisible = false) },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
          frame: { x: 0, y: 0, width, height },
        },
      }),
    },
    RNGetRandomValues: { getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64') },
    RNHapticFeedback: createNoOpMethods('trigger'),
    RNLocalize: {
      getCountry: () => state.country,
      getTimeZone: () => system.timeZone,
      uses24HourClock: () => state.uses24HourClock,
    },
    RNSModule: {},
  };
  return Object.assign(state, { modules });
}
