import { screen } from '@testing-library/react-native';

import { loadSampleJournal } from '../../dev/sample/loadSampleJournal';
import { createBatchingAnalytics } from '../../src/api/settings/analytics/batchingAnalytics';
import * as analyticsScreens from '../../src/views/routes/analyticsScreens';
import { startAnalyticsServer } from '../analyticsServer';
import { createTestContext } from '../createTestContext';
import { NAVIGATION_PATHS } from '../navigationPaths';
import { writeTemporaryImages } from '../photoFiles';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

// The React Native build of axios needs XMLHttpRequest, which Jest lacks.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const ALLOWED_EVENT = {
  screen: expect.stringMatching(/^(home|list|charts|menu|form|detail|export|import|backup|settings)$/),
  event: expect.stringMatching(/^(viewed|saved|deleted|shared|failed)$/),
};

let server;
let context;

beforeEach(async () => {
  server = await startAnalyticsServer();
  context = createTestContext();
  context.analytics = createBatchingAnalytics({
    endpointUrl: server.url,
    keyValueStore: context.keyValueStore,
    batchDelayMs: 1,
    requestTimeoutMs: 0,
  });
});

afterEach(async () => {
  await context.analytics.disableTracking();
  await server.close();
});

/** Accepts batches up to a marker event, which follows everything that the app has tracked. Returns their bodies. */
async function receiveBatches() {
  context.analytics.track('menu', 'deleted');
  const bodies = [];
  while (bodies.at(-1)?.events.at(-1).event !== 'deleted') {
    const { body, response } = await server.waitForRequest();
    response.end();
    bodies.push(body);
  }
  return bodies;
}

test('usage counts of every screen, with marked health values, hold only installId, screen and event', async () => {
  const routeSpy = jest.spyOn(analyticsScreens, 'getAnalyticsScreen');
  await loadSampleJournal(context, {
    entryCount: 500,
    createImage: async () => (await writeTemporaryImages(context, 1))[0],
  });
  await renderApp({ context });
  for (const steps of Object.values(NAVIGATION_PATHS)) {
    await pressControl('tab', 'Today');
    for (const { role, name, text, file } of steps) {
      if (file) context.documentPicker.enqueueDocument(file.name, file.bytes);
      await (text ? enterText(name, text) : pressControl(role, name));
    }
  }

  const visitedRoutes = new Set(routeSpy.mock.calls.flat());
  expect(Object.keys(analyticsScreens.ANALYTICS_SCREENS_BY_ROUTE).filter(name => !visitedRoutes.has(name))).toEqual([
    'FirstLaunch',
    'Tabs',
    'RepairResult',
  ]);
  const { installId } = await context.settingsStore.loadSettings();
  const bodies = await receiveBatches();
  expect(bodies.flatMap(body => body.events).length).toBeGreaterThan(visitedRoutes.size);
  expect(bodies).toEqual(bodies.map(({ events }) => ({ installId, events: events.map(() => ALLOWED_EVENT) })));
  for (const { url, headers } of server.requests) {
    expect(url).toBe('/usage');
    expect(JSON.stringify(headers)).not.toMatch(/zygomatic|quokka|cookie/i);
  }
}, 600_000);

test('usage counts are not queued before first launch is complete, or after an opt-out there', async () => {
  await renderApp({ context, isFirstLaunch: true });
  await pressButton('I understand');
  expect(await context.keyValueStore.getAllKeys()).toEqual(['settings']);

  await pressControl('switch', 'Share anonymous usage counts');
  await pressButton('Continue');
  await pressButton('No symptoms today');
  await screen.findByText('Logged a day without symptoms');
  expect(await context.keyValueStore.getAllKeys()).toEqual(['settings']);
  expect(server.requests).toEqual([]);
});
