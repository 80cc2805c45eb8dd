import { buildEntry, storeEntries } from '../../../../../test/builders';
import { createTestContext } from '../../../../../test/createTestContext';
import { logDay } from '../../../../../test/dayLogSteps';
import { getEntryById } from '../../../logging/entry/entryRepository';
import { createExecutor } from '../../Database';
import { migrateDatabase } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';

test('migration 2 keeps a schema 1 entry outside any day log, with its grade as chosen on its own day', async () => {
  const context = createTestContext();
  const connection = await context.sqlDatabase.openJournal();
  const executor = createExecutor(connection, context.clock);
  await migrateDatabase(executor, MIGRATIONS.slice(0, 1));
  await executor.execute(
    `INSERT INTO symptom_entry
       (id, updated_at, created_at, occurred_at, utc_offset_minutes, local_date, symptom_id, severity, mmrc, source)
     VALUES ('old', 0, 1, 0, -720, '1969-12-31', 'cough', 0, 0, 'import')`,
  );
  await connection.close();
  expect(await getEntryById(context.database, 'old')).toMatchObject({ mmrc: 0, mmrcChosenDate: null, dayLogId: null });
});

test('schema 2 rejects an entry that refers to the log of another day', async () => {
  const context = createTestContext();
  await logDay(context, '2027-01-06', { fatigue: 5 });
  const entry = buildEntry('2027-01-05', { dayLogId: 'day-log-2027-01-06' });
  await expect(storeEntries(context, [entry])).rejects.toMatchObject({ message: expect.stringContaining('CHECK') });
});
