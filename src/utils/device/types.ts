import type { DateFormatPreferences } from '../date/dateFormatter';

export type Unsubscribe = () => void;

export interface DevicePreferences extends DateFormatPreferences {
  /** The system text size as a multiplier: 1 by default, 2 at 200%. */
  fontScale: number;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Device {
  operatingSystem: 'ios' | 'android';
  getPreferences(): DevicePreferences;
  /** Calls `listener` whenever the result of `getPreferences` may have changed. */
  subscribeToPreferences(listener: () => void): Unsubscribe;
  getLifecycleState(): LifecycleState;
  subscribeToLifecycle(listener: (state: LifecycleState) => void): Unsubscribe;
  triggerHaptic(kind: 'selection' | 'success'): void;
  /** Opens Firn's page in the system settings. */
  openSettings(): Promise<void>;
  hideSplashScreen(): Promise<void>;
}
