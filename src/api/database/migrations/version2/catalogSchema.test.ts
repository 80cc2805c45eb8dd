import { randomUUID } from 'node:crypto';

import { createExportBytes, restoreBytes } from '../../../../../test/backup/archiveFiles';
import { buildEntry, storeEntries } from '../../../../../test/builders';
import { createTestContext } from '../../../../../test/createTestContext';
import { importContent } from '../../../../../test/importOperations';
import { NEWEST_PAGE } from '../../../../utils/history/types';
import { loadHistoryPage } from '../../../history/loadHistoryPage';
import { symptomRepository } from '../../../logging/catalog/symptomRepository';
import { listDrafts } from '../../../logging/entry/draftRepository';
import { handleWatchMessages } from '../../../watch/handleWatchMessages';
import { createExecutor } from '../../Database';
import { insertRows } from '../../insertRows';
import { migrateDatabase } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';

const CUSTOM_ID = '01930000-0000-7000-8000-000000000001';
const TIME = { instant: Date.parse('2026-10-01T12:00Z'), utcOffsetMinutes: 0, localDate: '2026-10-01' };

/** Returns a schema 1 journal with one entry and one draft of a hidden custom symptom. */
async function createSchema1Context(name: string, updatedAt = 5, entryId: string = randomUUID()) {
  const context = createTestContext();
  const connection = await context.sqlDatabase.openJournal();
  const executor = createExecutor(connection, context.clock);
  await migrateDatabase(executor, MIGRATIONS.slice(0, 1));
  const draft = { id: 'draft', time: TIME, symptomId: CUSTOM_ID, severity: 4, source: 'phone' };
  const rowsByTable = {
    symptom: { id: CUSTOM_ID, updated_at: updatedAt, name, name_key: name.toLowerCase(), is_custom: 1, is_hidden: 1 },
    symptom_entry: {
      id: entryId,
      notes: 'Después de comer',
      updated_at: 1,
      created_at: 1,
      occurred_at: TIME.instant,
      utc_offset_minutes: 0,
      local_date: TIME.localDate,
      symptom_id: CUSTOM_ID,
      severity: 3,
      source: 'phone',
    },
    entry_draft: { entry_id: draft.id, content: JSON.stringify(draft), updated_at: 1 },
  };
  for (const [table, row] of Object.entries(rowsByTable)) await insertRows(executor, table, [row]);
  await connection.close();
  return context;
}

const tapWatch = context =>
  handleWatchMessages(context, [
    { uuid: randomUUID(), kind: 'symptom', symptomId: CUSTOM_ID, value: 5, at: '2026-10-02T09:00:00Z' },
  ]);

/** Returns the entry count of each symptom that has entries or is not a built-in one. */
async function countEntriesByName({ database }) {
  const rows = await database.queryRows(
    `SELECT name, (SELECT count(*) FROM symptom_entry WHERE symptom_id = symptom.id) AS entry_count
     FROM symptom WHERE entry_count OR is_custom OR is_hidden`,
  );
  return Object.fromEntries(rows.map(row => [row.name, row.entry_count]));
}

test('migration 2 turns a custom "NAUSEA" into the visible built-in, with its entry and draft', async () => {
  const context = await createSchema1Context('NAUSEA');
  expect(await countEntriesByName(context)).toEqual({ Nausea: 1 });
  expect(await listDrafts(context.database)).toMatchObject([
    { symptom: { id: 'nausea', name: 'Nausea', isCustom: false, isHidden: false } },
  ]);
});

test('migration 2 leaves a custom "Morning nausea" as it is', async () => {
  const context = await createSchema1Context('Morning nausea');
  expect(await countEntriesByName(context)).toEqual({ 'Morning nausea': 1 });
  expect(await listDrafts(context.database)).toMatchObject([{ symptom: { id: CUSTOM_ID, isCustom: true } }]);
});

test('handleWatchMessages stores a tap that was queued with the former id under the built-in', async () => {
  const context = await createSchema1Context('Nausea');
  await tapWatch(context);
  expect(await countEntriesByName(context)).toEqual({ Nausea: 2 });
});

test('import of a longer version of the file that created a custom "Nausea" adds only its new row, and search finds both', async () => {
  // The id that schema 1's import gave the file's first row.
  const context = await createSchema1Context('Nausea', 0, '20261001-1200-870c-ac91-a0bd6e900000');
  await importContent(
    context,
    'Date,Time,Symptom,Severity,Notes\n2026-10-01,12:00,Nausea,3,Después de comer\n2026-10-02,12:00,Nausea,8,DESPUÉS',
  );
  expect(await countEntriesByName(context)).toEqual({ Nausea: 2 });
  expect((await loadHistoryPage(context.database, { searchText: 'despues nausea' }, NEWEST_PAGE)).items).toHaveLength(
    2,
  );
});

test('restore joins watch taps with the former id, from before and after it, to the built-in', async () => {
  const target = createTestContext();
  await tapWatch(target);
  await restoreBytes(target, await createExportBytes(await createSchema1Context('Nausea')));
  await tapWatch(target);
  expect(await countEntriesByName(target)).toEqual({ Nausea: 3 });
});

test.each([
  { backupName: 'Nausea', backupVersion: 5, localName: 'Nausea', expectedName: 'Nausea' },
  { backupName: 'Sickness', backupVersion: 1, localName: 'Nausea', expectedName: 'Nausea' },
  { backupName: 'Nausea', backupVersion: 1, localName: 'Sickness', expectedName: 'Sickness' },
  { backupName: 'Nausea', backupVersion: 9, localName: 'Sickness', expectedName: 'Nausea' },
])(
  'restore of $backupName (version $backupVersion) over $localName (version 5), twice, keeps one $expectedName',
  async ({ backupName, backupVersion, localName, expectedName }) => {
    const target = await createSchema1Context(localName);
    const bytes = await createExportBytes(await createSchema1Context(backupName, backupVersion));
    await restoreBytes(target, bytes);
    await restoreBytes(target, bytes);
    await tapWatch(target);
    expect(await countEntriesByName(target)).toEqual({ [expectedName]: 3 });
    expect(await listDrafts(target.database)).toMatchObject([{ symptom: { name: expectedName } }]);
  },
);

test('symptomRepository.listItems hides "Dizziness or fainting" until the journal has an entry of it', async () => {
  const context = createTestContext();
  const listHiddenIds = async () =>
    (await symptomRepository.listItems(context.database)).filter(item => item.isHidden).map(item => item.id);
  expect(await listHiddenIds()).toEqual(['dizziness-or-fainting']);
  await storeEntries(context, [buildEntry('2026-10-01', { symptomId: 'dizziness-or-fainting' })]);
  expect(await listHiddenIds()).toEqual([]);
});
