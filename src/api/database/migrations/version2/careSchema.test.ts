import { createTestContext } from '../../../../../test/createTestContext';
import { loadProfile } from '../../../care/profile/profileRepository';
import { listRecentResults } from '../../../care/testResult/testResultRepository';
import { listVisits } from '../../../care/visit/visitRepository';
import { createExecutor } from '../../Database';
import { insertRows } from '../../insertRows';
import { migrateDatabase } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';

async function migrateRows(rowsByTable) {
  const context = createTestContext();
  const connection = await context.sqlDatabase.openJournal();
  const executor = createExecutor(connection, context.clock);
  await migrateDatabase(executor, MIGRATIONS.slice(0, 1));
  for (const [table, row] of Object.entries(rowsByTable)) await insertRows(executor, table, [row]);
  await connection.close();
  return context.database;
}

test.each(["Test O'Patient <b>", ''])(
  'CARE_SCHEMA moves the report name %j to the profile and keeps no copy',
  async name => {
    const database = await migrateRows({ journal_property: { key: 'report-name', value: name } });
    expect((await loadProfile(database)).name).toBe(name);
    expect(await database.queryRows(`SELECT * FROM journal_property WHERE value LIKE '%Patient%'`)).toEqual([]);
  },
);

test('CARE_SCHEMA moves the results of a custom "creatinine" to the built-in test, with their value and unit', async () => {
  const database = await migrateRows({
    test_measure: { id: 'custom', updated_at: 5, name: 'creatinine', name_key: 'creatinine', is_custom: 1 },
    test_result: { id: 'result', updated_at: 5, local_date: '2026-10-01', measure_id: 'custom', value: 9700, unit: '' },
  });
  expect(await listRecentResults(database, 2)).toMatchObject([
    { measure: { id: 'creatinine', isCustom: false }, results: [{ qualifier: null, value: 9700, unit: '' }] },
  ]);
});

test('CARE_SCHEMA gives a stored visit no time and no clinician', async () => {
  const database = await migrateRows({
    visit: { id: 'visit', updated_at: 5, local_date: '2026-10-01', specialty: 'other', questions: 'Why?', notes: '' },
  });
  expect(await listVisits(database)).toMatchObject([{ questions: 'Why?', localTime: null, clinician: '' }]);
});
