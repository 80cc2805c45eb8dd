import type { Clock } from '../../src/utils/date/types';
import { createFakeAnalytics, type FakeAnalytics } from './fakeAnalytics';
import { createFakeAuthenticator, type FakeAuthenticator } from './fakeAuthenticator';
import { createFakeNotificationScheduler, type FakeNotificationScheduler } from './fakeNotificationScheduler';
import { createFakeWatchTransport, type FakeWatchTransport } from './fakeWatchTransport';

/** The services that are identical in the browser and in Node. */
export interface InMemoryServices {
  analytics: FakeAnalytics;
  authenticator: FakeAuthenticator;
  notificationScheduler: FakeNotificationScheduler;
  watchTransport: FakeWatchTransport;
}

export function createInMemoryServices(clock: Clock): InMemoryServices {
  return {
    analytics: createFakeAnalytics(),
    authenticator: createFakeAuthenticator(),
    notificationScheduler: createFakeNotificationScheduler(clock),
    watchTransport: createFakeWatchTransport(),
  };
}
