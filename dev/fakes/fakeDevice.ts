import type { Device, DevicePreferences, LifecycleState } from '../../src/utils/device/types';
import { createObservable } from '../../src/utils/state/observable';

export interface FakeDevice extends Device {
  haptics: string[];
  openSettingsCount: number;
  isSplashScreenVisible: boolean;
  setPreferences(changes: Partial<DevicePreferences>): void;
  setLifecycleState(state: LifecycleState): void;
}

export function createFakeDevice(initialPreferences: DevicePreferences): FakeDevice {
  const preferences = createObservable(initialPreferences);
  const lifecycleState = createObservable<LifecycleState>('active');
  const device: FakeDevice = {
    operatingSystem: 'ios',
    haptics: [],
    openSettingsCount: 0,
    isSplashScreenVisible: true,
    getPreferences: preferences.get,
    setPreferences: changes => preferences.set({ ...preferences.get(), ...changes }),
    subscribeToPreferences: preferences.subscribe,
    getLifecycleState: lifecycleState.get,
    setLifecycleState: lifecycleState.set,
    subscribeToLifecycle: lifecycleState.subscribe,
    triggerHaptic: kind => void device.haptics.push(kind),
    async openSettings() {
      device.openSettingsCount += 1;
    },
    async hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
  };
  return device;
}
