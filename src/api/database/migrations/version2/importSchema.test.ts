import fs from 'node:fs';

import { createTestContext } from '../../../../../test/createTestContext';
import files from '../../../../../test/fixtures/import-1.0.0/files.json';
import { importContent, listStoredEntries, previewContent } from '../../../../../test/importOperations';
import { createExecutor } from '../../Database';
import { migrateDatabase } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';

const JOURNAL_SQL = fs.readFileSync(`${__dirname}/../../../../../test/fixtures/import-1.0.0/journal.sql`, 'utf8');

/** Returns the journal into which 1.0.0 imported `files`, after `statements`. */
async function createImportedJournal(...statements) {
  const context = createTestContext({ timeZone: 'America/Los_Angeles' });
  const connection = await context.sqlDatabase.openJournal();
  const executor = createExecutor(connection, context.clock);
  await migrateDatabase(executor, MIGRATIONS.slice(0, 1));
  for (const statement of [...JOURNAL_SQL.trim().split(';\n'), ...statements]) await executor.execute(statement);
  await connection.close();
  return context;
}

test.each(Object.keys(files))('planImport adds nothing after 1.0.0 imported %s', async name => {
  const mapping = name.includes('year-first') ? { dateOrder: 'day-first' } : {};
  const preview = await previewContent(files[name], { context: await createImportedJournal(), mapping });
  expect(preview).toMatchObject({ entries: [], doses: [], questions: [] });
});

test('IMPORT_CHANGES recovers the match and organs of a 1.0.0 import from its unedited entries', async () => {
  const context = await createImportedJournal(
    `UPDATE symptom_entry SET symptom_id = 'rash', updated_at = 9 WHERE local_date = '2026-06-02'`,
  );
  await importContent(context, 'Date,Knees\n2026-12-01,8');
  expect((await listStoredEntries(context)).at(-1)).toMatchObject({
    severity: 8,
    symptomId: 'joint-pain',
    organIds: ['joints'],
  });
});

test('IMPORT_CHANGES recovers no organ that only some entries of a name have', async () => {
  const context = await createImportedJournal(
    `UPDATE entry_organ SET organ_id = 'skin' WHERE local_date = '2026-06-02'`,
  );
  await importContent(context, 'Date,Knees\n2026-12-01,8');
  expect((await listStoredEntries(context)).at(-1)).toMatchObject({ symptomId: 'joint-pain', organIds: [] });
});

test('IMPORT_CHANGES keeps a name with the custom symptom that 1.0.0 made for it, renamed or now built in', async () => {
  const context = await createImportedJournal(
    `UPDATE symptom SET name = 'Puffed', name_key = 'puffed' WHERE name = 'Shortness of breath'`,
  );
  const { entries } = await previewContent('Date,Shortness of breath,Nausea\n2026-12-01,1,2', { context });
  expect(entries).toEqual(['2026-12-01 12:00 Nausea 2', '2026-12-01 12:00 Puffed 1']);
});
