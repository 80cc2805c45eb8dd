import { createNoOpMethods } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

/** The phone's side of WCSession, as patches/ leaves it. The library is not linked on Android. */
export function createWatchConnectivityFake(system: OperatingSystem) {
  const state = { isInstalled: false, applicationContext: null as object | null, transferredUserInfo: [] as object[] };
  const emitter = system.createEventEmitter();
  const queuedUserInfo = new Map<string, object>();
  let userInfoCount = 0;
  system.terminationListeners.push(() => queuedUserInfo.clear());

  /** A message that arrives before the first listener is delivered twice: as an event, and from the queue. */
  function receiveUserInfo(userInfo: object): void {
    const id = `${++userInfoCount}-uuid`;
    queuedUserInfo.set(id, userInfo);
    emitter.emitEvent('WatchUserInfoReceived', { id, userInfo });
  }

  function installWatchApp(): void {
    state.isInstalled = true;
    emitter.emitEvent('WatchInstallStatusChanged', { installed: true });
  }

  const WatchConnectivity = {
    ...createNoOpMethods('removeListeners'),
    addListener: emitter.addListener,
    getIsPaired: async () => true,
    getIsWatchAppInstalled: async () => state.isInstalled,
    transferUserInfo: (userInfo: object) => void state.transferredUserInfo.push(structuredClone(userInfo)),
    dequeueUserInfo: (ids: string[]) => ids.forEach(id => queuedUserInfo.delete(id)),
    async getQueuedUserInfo() {
      const userInfoById = Object.fromEntries(queuedUserInfo);
      queuedUserInfo.clear();
      return userInfoById;
    },
    updateApplicationContext(context: object) {
      if (state.isInstalled) state.applicationContext = structuredClone(context);
    },
  };
  return Object.assign(state, { receiveUserInfo, installWatchApp, modules: system.isIos ? { WatchConnectivity } : {} });
}
