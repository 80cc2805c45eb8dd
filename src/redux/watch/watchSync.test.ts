import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createSimulatedWatch } from '../../../dev/fakes/simulatedWatch';
import { createTestContext } from '../../../test/createTestContext';
import { defineQuery, journalApi } from '../journalApi';
import { createStore } from '../store';
import { startWatchSync } from './watchSync';

async function runPendingWork(): Promise<void> {
  for (let pass = 0; pass < 3; pass++) {
    await flushMicrotasks();
    await jest.advanceTimersByTimeAsync(1000);
  }
}

async function startSync() {
  const context = createTestContext();
  const { dispatch } = createStore(context);
  const publishedNames: string[][] = [];
  context.watchTransport.publishedContext.subscribe(published =>
    publishedNames.push(published!.recentSymptoms.map(symptom => symptom.name)),
  );
  dispatch(startWatchSync());
  await runPendingWork();
  return { context, dispatch, publishedNames, watch: createSimulatedWatch(context.watchTransport, context.clock) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('startWatchSync publishes the default symptoms, then the recent ones after each change', async () => {
  const { context, watch, publishedNames } = await startSync();
  for (const symptomId of ['rash', 'rash', 'joint-pain']) {
    context.clock.advanceTime(1000);
    watch.logSymptom(symptomId, 3);
    await runPendingWork();
  }
  expect(publishedNames).toEqual([
    ['Cough', 'Breathlessness', 'Joint pain', 'Headache'],
    ['Rash', 'Cough', 'Breathlessness', 'Joint pain'],
    ['Joint pain', 'Rash', 'Cough', 'Breathlessness'],
  ]);
});

test('startWatchSync stores a backlog of 1,000 entries in five transactions and refreshes queries once', async () => {
  const { context, dispatch, watch } = await startSync();
  const observedRows: unknown[] = [];
  const { endpoints } = journalApi.injectEndpoints({
    endpoints: build => ({
      countEntries: build.query<number, void>(
        defineQuery(async ({ database }) =>
          observedRows.push(await database.queryRow('SELECT count(*) AS entryCount FROM symptom_entry')),
        ),
      ),
    }),
  });
  await dispatch(endpoints.countEntries.initiate());

  watch.isPhoneReachable.set(false);
  for (let index = 0; index < 1000; index++) watch.logSymptom('cough', index % 11);
  watch.isPhoneReachable.set(true);
  await runPendingWork();

  expect(observedRows).toEqual([{ entryCount: 0 }, { entryCount: 1000 }]);
  expect(context.watchTransport.acknowledgements.get()).toHaveLength(5);
  expect(watch.outbox.get()).toEqual([]);
});
