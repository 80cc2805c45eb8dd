import { Platform } from 'react-native';

import { registerNativeModule } from './registry';

export const notifyKitModule = registerNativeModule('NotifeeApiModule', {
  pendingTriggers: new Map<string, object>(),
  getConstants: () => ({ ANDROID_API_LEVEL: Platform.OS === 'android' ? 36 : 0 }),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  getNotificationSettings: jest.fn().mockResolvedValue({ authorizationStatus: 1 }),
  requestPermission: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(undefined),

  async cancelTriggerNotifications() {
    this.pendingTriggers.clear();
  },

  async createTriggerNotification({ id }: { id: string }, trigger: object) {
    this.pendingTriggers.set(id, trigger);
  },
});
