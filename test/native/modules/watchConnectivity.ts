import { DeviceEventEmitter } from 'react-native';

import { isIos } from '../sandbox';
import { registerNativeModule } from './registry';

export const watchSession = {
  isPaired: false,
  isWatchAppInstalled: false,
  applicationContext: null as object | null,
  queuedUserInfo: {} as Record<string, object>,
  transferUserInfo: jest.fn(),
};

let userInfoCount = 0;

export function receiveUserInfo(userInfo: object): void {
  const id = `${++userInfoCount}-uuid`;
  watchSession.queuedUserInfo[id] = userInfo;
  DeviceEventEmitter.emit('WatchUserInfoReceived', { id, userInfo });
}

export function installWatchApp(): void {
  Object.assign(watchSession, { isPaired: true, isWatchAppInstalled: true });
  DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed: true });
}

if (isIos) {
  registerNativeModule('WatchConnectivity', {
    getIsPaired: async () => watchSession.isPaired,
    getIsWatchAppInstalled: async () => watchSession.isWatchAppInstalled,
    transferUserInfo: watchSession.transferUserInfo,
    dequeueUserInfo: (ids: string[]) => ids.forEach(id => delete watchSession.queuedUserInfo[id]),

    async getQueuedUserInfo() {
      const { queuedUserInfo } = watchSession;
      watchSession.queuedUserInfo = {};
      return queuedUserInfo;
    },

    updateApplicationContext(context: object) {
      if (watchSession.isWatchAppInstalled) watchSession.applicationContext = context;
    },
  });
}
