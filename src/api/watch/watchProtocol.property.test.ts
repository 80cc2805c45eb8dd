import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import fc from 'fast-check';

import { createFakeWatchTransport } from '../../../dev/fakes/fakeWatchTransport';
import { createSimulatedWatch } from '../../../dev/fakes/simulatedWatch';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createReplayingWatchLink } from '../../../test/platform/replayingWatchLink';
import { startWatchReceiver } from './startWatchReceiver';

interface StoredRecord {
  id: string;
  tableName: string;
  value: number;
  instant: number;
}

const SELECT_RECORDS = `
  SELECT id, 'symptom_entry' AS tableName, severity AS value, occurred_at AS instant FROM symptom_entry
  UNION ALL SELECT id, 'fatigue_rating', rating, occurred_at FROM fatigue_rating ORDER BY instant`;

const STEP_WEIGHTS = {
  logSymptom: 4,
  logFatigue: 2,
  deliverTransfer: 7,
  repeatTransfer: 3,
  dropTransfer: 3,
  runPhone: 7,
  failNextWrite: 1,
  deleteRecord: 2,
  toggleReachability: 1,
  replayHistory: 1,
  restartWatch: 2,
  restartPhone: 1,
};

type StepName = keyof typeof STEP_WEIGHTS;

async function runPhone(): Promise<void> {
  await flushMicrotasks();
  while (jest.getTimerCount() > 0) {
    jest.runOnlyPendingTimers();
    await flushMicrotasks();
  }
}

/** Runs `steps`, lets the link recover and asserts the outcome. Returns the number of records that it deleted. */
async function runSchedule(baseContext: TestContext, steps: [StepName, number][]): Promise<number> {
  const context = { ...baseContext, watchTransport: createFakeWatchTransport() };
  const { clock, database, sqlDatabase } = context;
  for (const table of ['symptom_entry', 'fatigue_rating', 'watch_receipt'])
    await database.execute(`DELETE FROM ${table}`);

  const link = createReplayingWatchLink(context.watchTransport);
  const watch = createSimulatedWatch(link, clock);
  const deletedIds = new Set<string>();
  let stopReceiver = startWatchReceiver(context, () => undefined);

  const actions: Record<StepName, (argument: number) => unknown> = {
    ...link,
    runPhone,
    logSymptom: argument => watch.logSymptom(argument % 7 === 0 ? 'absent-id' : 'cough', argument % 11),
    logFatigue: argument => watch.logFatigue(1 + (argument % 5)),
    failNextWrite: () => sqlDatabase.shouldFailNextWrite.set(true),
    toggleReachability: () => watch.isPhoneReachable.set(!watch.isPhoneReachable.get()),
    replayHistory: watch.replayHistory,
    restartWatch: watch.sendOutbox,
    async deleteRecord(argument) {
      const records = await database.queryRows<StoredRecord>(SELECT_RECORDS);
      const record = records[argument % records.length];
      if (!record) return;
      // No tombstone is written, so that only the receipt keeps the record from returning.
      await database.execute(`DELETE FROM ${record.tableName} WHERE id = ?`, [record.id]);
      deletedIds.add(record.id);
    },
    async restartPhone() {
      // A killed process loses its buffered messages and its open transaction.
      stopReceiver();
      sqlDatabase.shouldFailNextWrite.set(true);
      await runPhone();
      sqlDatabase.shouldFailNextWrite.set(false);
      stopReceiver = startWatchReceiver(context, () => undefined);
    },
  };
  for (const [name, argument] of steps) {
    clock.advanceTime(1000);
    await actions[name](argument);
  }

  sqlDatabase.shouldFailNextWrite.set(false);
  watch.isPhoneReachable.set(true);
  link.deliverAllTransfers();
  await runPhone();
  link.deliverAllTransfers();
  stopReceiver();

  const expectedRecords = watch.history.get().map(({ uuid, kind, value, at }) => ({
    id: uuid,
    tableName: kind === 'symptom' ? 'symptom_entry' : 'fatigue_rating',
    value,
    instant: Date.parse(at),
  }));
  expect(await database.queryRows(SELECT_RECORDS)).toEqual(expectedRecords.filter(({ id }) => !deletedIds.has(id)));
  expect(watch.outbox.get()).toEqual([]);
  return deletedIds.size;
}

afterEach(() => jest.useRealTimers());

test('handleWatchMessages under 1,000 fault schedules stores each tap once, restores no deleted record and empties the outbox', async () => {
  jest.useFakeTimers();
  const context = createTestContext();
  await context.database.execute('PRAGMA synchronous = OFF');
  const stepNames = Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) =>
    Array<StepName>(weight).fill(name as StepName),
  );
  const schedules = fc.array(fc.tuple(fc.constantFrom(...stepNames), fc.nat(1000)), {
    minLength: 10,
    maxLength: 70,
    size: 'max',
  });

  let deletionCount = 0;
  await fc.assert(
    fc.asyncProperty(schedules, async steps => {
      deletionCount += await runSchedule(context, steps);
    }),
    { seed: 4, numRuns: 1000 },
  );
  expect(deletionCount).toBeGreaterThan(500);
});
