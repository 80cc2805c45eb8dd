import fs from 'node:fs';

import { createJournalContext, type JournalContext } from '../src/api/JournalContext';
import { createTestServices, type TestServices, type TestServicesOptions } from './platform/createTestServices';

export type TestContext = TestServices & JournalContext;

const openContexts: TestContext[] = [];

afterEach(async () => {
  const contexts = openContexts.splice(0);
  for (const context of contexts) await context.database.close();
  for (const context of contexts) fs.rmSync(context.rootDirectory, { recursive: true, force: true });
});

/** Returns the context of a fresh install. Its database is closed and its files are removed after the test. */
export function createTestContext(options?: TestServicesOptions): TestContext {
  const context = createJournalContext(createTestServices(options));
  openContexts.push(context);
  return context;
}
