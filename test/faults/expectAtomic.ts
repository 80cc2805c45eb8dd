import fs from 'node:fs';

import { openJournal } from '../../src/api/app/openJournal';
import { createJournalContext, type JournalContext } from '../../src/api/JournalContext';
import { removeOrphanedPhotos } from '../../src/api/logging/photo/removeOrphanedPhotos';
import { type JournalState, readJournalState } from '../backup/journalState';
import type { TestContext } from '../createTestContext';
import { createTestServices } from '../platform/createTestServices';
import { type FaultMode, injectFaults } from './injectFaults';

interface AtomicOperation {
  /** Each run starts from a copy of its files and settings. */
  template: TestContext;
  runOperation(context: JournalContext): Promise<unknown>;
  /** Returns state, besides rows and photos, that must also be wholly before or wholly after. */
  readExtraState?(context: JournalContext): Promise<unknown>;
}

/** Runs the steps of a launch, and asserts that the photo files are exactly those that have a row. */
export async function restartJournal(context: JournalContext): Promise<JournalState> {
  await openJournal(context);
  await removeOrphanedPhotos(context);
  const state = await readJournalState(context);
  expect(Object.keys(state.photoHashes)).toEqual(state.tables.photo.map(row => row.relative_path).sort());
  return state;
}

async function runWithFault(
  { template, runOperation, readExtraState }: AtomicOperation,
  operationIndex: number,
  mode: FaultMode = 'error',
) {
  const services = createTestServices();
  fs.cpSync(template.rootDirectory, services.rootDirectory, { recursive: true });
  for (const [key, value] of template.keyValueStore.items) services.keyValueStore.items.set(key, value);
  const injector = injectFaults(services);
  const context = createJournalContext(injector.services);
  const restartedContext = createJournalContext(services);
  try {
    await context.database.open();
    injector.scheduleFault(operationIndex, mode);
    const [{ status }] = await Promise.allSettled([runOperation(context)]);
    await injector.closeConnections();
    const state = [await restartJournal(restartedContext), await readExtraState?.(restartedContext)];
    return { status, state: JSON.stringify(state), failedOperation: injector.getFailedOperation() };
  } finally {
    await restartedContext.database.close();
    fs.rmSync(services.rootDirectory, { recursive: true });
  }
}

/**
 * Fails each I/O operation of `operation` in turn and restarts. Asserts that the journal is then wholly as before or
 * wholly as after, and returns the distinct outcomes, such as `rejected: before`.
 */
export async function expectAtomic(operation: AtomicOperation, mode: FaultMode): Promise<string[]> {
  const before = await runWithFault({ ...operation, runOperation: async () => undefined }, Infinity);
  const after = await runWithFault(operation, Infinity);
  expect(after.status).toBe('fulfilled');
  expect(after.state).not.toBe(before.state);
  const stateNames = new Map([
    [before.state, 'before'],
    [after.state, 'after'],
  ]);

  const outcomes = new Set<string>();
  for (let operationIndex = 0; ; operationIndex++) {
    const { status, state, failedOperation } = await runWithFault(operation, operationIndex, mode);
    if (!stateNames.has(state)) throw new Error(`A fault in ${failedOperation} left a partial state: ${state}`);
    outcomes.add(`${status}: ${stateNames.get(state)}`);
    if (failedOperation === null) return [...outcomes].sort();
  }
}
