import type { FakeWatchTransport } from '../fakes/fakeWatchTransport';
import { createSimulatedWatch, type SimulatedWatch } from '../fakes/simulatedWatch';
import { persistObservable } from './localStorage';
import { systemClock } from './systemClock';

/** Returns a watch whose outbox survives a reload and is sent again once the app has started. */
export function createBrowserWatch(transport: FakeWatchTransport): SimulatedWatch {
  const watch = createSimulatedWatch(transport, systemClock);
  persistObservable('isPhoneReachable', watch.isPhoneReachable);
  persistObservable('watchOutbox', watch.outbox);
  persistObservable('watchHistory', watch.history);
  const unsubscribe = transport.publishedContext.subscribe(() => {
    unsubscribe();
    if (transport.status.get() === 'ready') watch.sendOutbox();
  });
  return watch;
}
