import type {
  WatchAcknowledgement,
  WatchContext,
  WatchStatus,
  WatchTransport,
} from '../../src/api/platform/WatchTransport';
import { createEmitter, createObservable, type Observable } from './observable';

export interface FakeWatchTransport extends WatchTransport {
  status: Observable<WatchStatus>;
  acknowledgements: Observable<readonly WatchAcknowledgement[]>;
  publishedContext: Observable<WatchContext | null>;
  /** Messages delivered while the app has no listener are lost, as they can be on the phone. */
  deliverMessages(messages: unknown[]): void;
}

export function createFakeWatchTransport(): FakeWatchTransport {
  const status = createObservable<WatchStatus>('ready');
  const acknowledgements = createObservable<readonly WatchAcknowledgement[]>([]);
  const publishedContext = createObservable<WatchContext | null>(null);
  const messages = createEmitter<unknown[]>();
  return {
    status,
    acknowledgements,
    publishedContext,
    deliverMessages: messages.emit,
    subscribeToMessages: messages.subscribe,
    sendAcknowledgement: acknowledgement => acknowledgements.set([...acknowledgements.get(), acknowledgement]),
    publishContext: publishedContext.set,
    getStatus: async () => status.get(),
    subscribeToStatus: status.subscribe,
  };
}
