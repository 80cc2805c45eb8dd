import { createExecutor } from '../../src/api/database/Database';
import { migrateDatabase } from '../../src/api/database/migrations/migrateDatabase';
import { MIGRATIONS } from '../../src/api/database/migrations/migrations';
import { getSchemaVersion } from '../../src/api/database/schemaInfo';
import { fillJournal } from '../backup/fillJournal';
import { readJournalState } from '../backup/journalState';
import { createTestContext, type TestContext } from '../createTestContext';
import { injectFaults } from './injectFaults';

const NEXT_MIGRATION = [
  'ALTER TABLE symptom_entry ADD COLUMN duration_minutes INTEGER',
  'UPDATE symptom_entry SET duration_minutes = severity',
  'CREATE TABLE clinic (id TEXT PRIMARY KEY) STRICT',
];

/** Reads the file through a raw connection, which applies no migration. */
async function readUnmigratedState({ clock, fileStore, sqlDatabase }: TestContext) {
  const connection = await sqlDatabase.openJournal();
  const database = createExecutor(connection, clock);
  const state = { version: await getSchemaVersion(database), ...(await readJournalState({ database, fileStore })) };
  await connection.close();
  return state;
}

describe.each(['error', 'crash'] as const)('migrateDatabase with fault mode %s at each operation', mode => {
  test.each([
    ['the first migration', MIGRATIONS.slice(0, 1), async () => undefined],
    ['an upgrade', [...MIGRATIONS, NEXT_MIGRATION], context => fillJournal(context, 3)],
  ])('%s is atomic', async (_name, migrations, prepareJournal) => {
    const context = createTestContext();
    await prepareJournal(context);
    await context.database.close();
    const stateBefore = await readUnmigratedState(context);

    // Each failed attempt is followed by another on the same file, as at the next launch.
    for (let operationIndex = 0; ; operationIndex++) {
      const injector = injectFaults(context);
      const executor = createExecutor(await injector.services.sqlDatabase.openJournal(), injector.services.clock);
      injector.scheduleFault(operationIndex, mode);
      const [{ status }] = await Promise.allSettled([migrateDatabase(executor, migrations)]);
      await injector.closeConnections();
      if (injector.getFailedOperation() === null) break;
      expect(status).toBe('rejected');
      expect(await readUnmigratedState(context)).toEqual(stateBefore);
    }
    expect(await readUnmigratedState(context)).toMatchObject({ ...stateBefore, version: migrations.length });
  });
});
