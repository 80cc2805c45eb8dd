import type {
  WatchAcknowledgement,
  WatchContext,
  WatchStatus,
  WatchTransport,
} from '../../src/api/platform/WatchTransport';
import type { Unsubscribe } from '../../src/utils/device/types';
import { createEmitter, createObservable, type Observable } from '../../src/utils/state/observable';

/** The watch's end of a transport. */
export interface WatchLink {
  /** Messages delivered while the app has no listener are lost, as they can be on the phone. */
  deliverMessages(messages: unknown[]): void;
  subscribeToAcknowledgements(listener: (acknowledgement: WatchAcknowledgement) => void): Unsubscribe;
}

export interface FakeWatchTransport extends WatchTransport, WatchLink {
  status: Observable<WatchStatus>;
  acknowledgements: Observable<readonly WatchAcknowledgement[]>;
  publishedContext: Observable<WatchContext | null>;
}

export function createFakeWatchTransport(): FakeWatchTransport {
  const status = createObservable<WatchStatus>('ready');
  const acknowledgements = createObservable<readonly WatchAcknowledgement[]>([]);
  const publishedContext = createObservable<WatchContext | null>(null);
  const messageEmitter = createEmitter<unknown[]>();
  const acknowledgementEmitter = createEmitter<WatchAcknowledgement>();
  acknowledgementEmitter.subscribe(latest => acknowledgements.set([...acknowledgements.get(), latest]));
  return {
    status,
    acknowledgements,
    publishedContext,
    deliverMessages: messageEmitter.emit,
    isSupported: true,
    subscribeToMessages: messageEmitter.subscribe,
    sendAcknowledgement: acknowledgementEmitter.emit,
    subscribeToAcknowledgements: acknowledgementEmitter.subscribe,
    publishContext: publishedContext.set,
    getStatus: async () => status.get(),
    subscribeToStatus: status.subscribe,
  };
}
