import { once } from 'node:events';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { startAnalyticsServer } from '../../../../test/analyticsServer';
import { createFakeKeyValueStore, type FakeKeyValueStore } from '../../../../test/platform/fakeKeyValueStore';
import type { AnalyticsScreen } from '../../../utils/settings/analyticsEvents';
import type { Analytics } from '../../platform/Analytics';
import { createBatchingAnalytics, getSendDelay } from './batchingAnalytics';

const INSTALL_ID = '5d1f4b0e-7a52-4c0b-9a53-0d6f6f0c2a11';
const HOME_VIEWED = { screen: 'home', event: 'viewed' };
const FORM_SAVED = { screen: 'form', event: 'saved' };
const ONE_HOUR_MS = 3_600_000;

let server: Awaited<ReturnType<typeof startAnalyticsServer>>;
let keyValueStore: FakeKeyValueStore;
const instances: Analytics[] = [];

function createAnalytics(overrides: Partial<Parameters<typeof createBatchingAnalytics>[0]> = {}): Analytics {
  const analytics = createBatchingAnalytics({ endpointUrl: server.url, keyValueStore, batchDelayMs: 1, ...overrides });
  instances.push(analytics);
  return analytics;
}

function trackHomeViewed(overrides?: Parameters<typeof createAnalytics>[0]): Analytics {
  const analytics = createAnalytics(overrides);
  analytics.enableTracking(INSTALL_ID);
  analytics.track('home', 'viewed');
  return analytics;
}

async function acceptBatch(): Promise<unknown[]> {
  const { body, response } = await server.waitForRequest();
  response.writeHead(204).end();
  return body.events;
}

beforeEach(async () => {
  // In Node, axios would send even a loopback request through a configured proxy.
  process.env.no_proxy = '127.0.0.1';
  server = await startAnalyticsServer();
  keyValueStore = createFakeKeyValueStore();
});

afterEach(async () => {
  for (const analytics of instances.splice(0)) await analytics.disableTracking();
  await server.close();
});

test('createBatchingAnalytics posts tracked screens and events as one batch with only installId added', async () => {
  trackHomeViewed().track('form', 'saved');
  const { url, headers, body } = await server.waitForRequest();
  expect(body).toEqual({ installId: INSTALL_ID, events: [HOME_VIEWED, FORM_SAVED] });
  expect([url, headers.cookie, headers.authorization]).toEqual(['/usage', undefined, undefined]);
});

test('createBatchingAnalytics drops a name that is outside the closed lists', async () => {
  trackHomeViewed().track('cough' as AnalyticsScreen, 'saved');
  expect(await acceptBatch()).toEqual([HOME_VIEWED]);
});

test('createBatchingAnalytics retries a refused connection and error statuses, and sends no event twice', async () => {
  const refusal = server.refuseNextConnection();
  const analytics = trackHomeViewed();
  await refusal;
  for (const status of [403, 429, 500]) (await server.waitForRequest()).response.writeHead(status).end();
  expect(await acceptBatch()).toEqual([HOME_VIEWED]);

  analytics.track('form', 'saved');
  expect(await acceptBatch()).toEqual([FORM_SAVED]);
});

test('createBatchingAnalytics aborts a request after requestTimeoutMs and resends its events', async () => {
  trackHomeViewed({ requestTimeoutMs: 200 });
  await server.waitForRequest();
  expect(await acceptBatch()).toEqual([HOME_VIEWED]);
});

test('createBatchingAnalytics doubles the delay after each failure, up to one hour', () => {
  const delays = [0, 1, 2, 8, 5000].map(failureCount => getSendDelay(15_000, failureCount));
  expect(delays).toEqual([15_000, 30_000, 60_000, ONE_HOUR_MS, ONE_HOUR_MS]);
});

test.each([204, 503])(
  'createBatchingAnalytics keeps the newest 500 events tracked during a slow request that ends in %i',
  async status => {
    const analytics = trackHomeViewed();
    const { response } = await server.waitForRequest();
    analytics.track('list', 'deleted');
    for (let index = 0; index < 500; index++) analytics.track('form', 'saved');
    response.writeHead(status).end();
    expect(await acceptBatch()).toEqual(Array(500).fill(FORM_SAVED));
  },
);

test('createBatchingAnalytics sends the stored queue after a restart', async () => {
  trackHomeViewed({ batchDelayMs: ONE_HOUR_MS });
  await flushMicrotasks();
  createAnalytics().enableTracking(INSTALL_ID);
  expect(await acceptBatch()).toEqual([HOME_VIEWED]);
});

test('createBatchingAnalytics sends no stored event under a new installId', async () => {
  const analytics = trackHomeViewed();
  analytics.enableTracking('new-id');
  analytics.track('form', 'saved');
  expect((await server.waitForRequest()).body).toEqual({ installId: 'new-id', events: [FORM_SAVED] });
});

test('createBatchingAnalytics on opt-out aborts the pending request, empties the queue and discards later events', async () => {
  const analytics = trackHomeViewed({ requestTimeoutMs: ONE_HOUR_MS });
  const { response } = await server.waitForRequest();
  await Promise.all([once(response, 'close'), analytics.disableTracking()]);
  analytics.track('list', 'viewed');
  await flushMicrotasks();
  expect(keyValueStore.items.size).toBe(0);

  analytics.enableTracking(INSTALL_ID);
  analytics.track('form', 'saved');
  expect(await acceptBatch()).toEqual([FORM_SAVED]);
});

test('createBatchingAnalytics queues nothing without an endpoint, or before tracking is enabled', async () => {
  trackHomeViewed({ endpointUrl: null });
  createAnalytics().track('home', 'viewed');
  await flushMicrotasks();
  expect(keyValueStore.items.size).toBe(0);
});

test('createBatchingAnalytics sends events after a corrupt queue and a failed write', async () => {
  keyValueStore.items.set('analytics-queue', '{"events":');
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  trackHomeViewed().track('form', 'saved');
  expect(await acceptBatch()).toEqual([FORM_SAVED]);
});
