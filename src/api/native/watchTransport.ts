import { Platform } from 'react-native';

import { createEmitter } from '../../utils/state/observable';
import type { WatchContext, WatchTransport } from '../platform/WatchTransport';

const unsupportedTransport: WatchTransport = {
  isSupported: false,
  subscribeToMessages: () => () => undefined,
  sendAcknowledgement: () => undefined,
  publishContext: () => undefined,
  getStatus: async () => 'unsupported',
  subscribeToStatus: () => () => undefined,
};

function createWatchConnectivityTransport(): WatchTransport {
  const messageEmitter = createEmitter<unknown[]>({ shouldBuffer: true });
  const statusEmitter = createEmitter<void>({ shouldBuffer: true });
  let latestContext: WatchContext | null = null;

  const libraryPromise = import('react-native-watch-connectivity').then(library => {
    // The first listener of any type flushes every buffered native event, so 'user-info' must come first.
    library.watchEvents.on('user-info', messageEmitter.emit);
    library.watchEvents.on('paired', () => statusEmitter.emit());
    library.watchEvents.on('installed', () => statusEmitter.emit());
    return library;
  });

  async function sendLatestContext(): Promise<void> {
    const { updateApplicationContext } = await libraryPromise;
    if (latestContext !== null) updateApplicationContext({ ...latestContext });
  }

  // WCSession discards a context that is set before it is activated or before the watch app is installed.
  statusEmitter.subscribe(sendLatestContext);

  return {
    isSupported: true,
    subscribeToMessages: messageEmitter.subscribe,
    subscribeToStatus: statusEmitter.subscribe,

    sendAcknowledgement(acknowledgement) {
      void libraryPromise.then(({ transferUserInfo }) => transferUserInfo({ ...acknowledgement }));
    },

    publishContext(context) {
      latestContext = context;
      void sendLatestContext();
    },

    async getStatus() {
      const { getIsPaired, getIsWatchAppInstalled } = await libraryPromise;
      if (!(await getIsPaired())) return 'not-paired';
      return (await getIsWatchAppInstalled()) ? 'ready' : 'not-installed';
    },
  };
}

/** Only an iPhone pairs with the watch. The library is not linked on Android, so it is never evaluated there. */
export function createWatchTransport(): WatchTransport {
  return Platform.OS === 'ios' && !Platform.isPad ? createWatchConnectivityTransport() : unsupportedTransport;
}
