import { loadSampleJournal } from '../../../dev/sample/loadSampleJournal';
import { buildDose, buildEntry, buildTime, storeEntries, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { NEWEST_PAGE } from '../../utils/history/types';
import { createSymptomFreeDay } from '../../utils/logging/entry/createSymptomFreeDay';
import { RECORD_KINDS } from '../../utils/record/recordKinds';
import { RECORD_TABLES } from '../database/tableRegistry';
import { selectEntries } from '../logging/entry/entryRepository';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { doseRepository } from '../treatment/dose/doseRepository';
import { listHistoryKeys } from './listHistoryKeys';
import { loadHistoryPage } from './loadHistoryPage';

async function loadAllPages(database, filter) {
  const pages = [];
  for (let request = NEWEST_PAGE; request; request = pages.at(-1).olderPage)
    pages.push(await loadHistoryPage(database, filter, request));
  return pages;
}

const listIds = pages => pages.flatMap(page => page.items.map(item => item.record.id));

test('paging lists every record of every kind once, in order, in both directions', async () => {
  const context = createTestContext();
  const { database } = context;
  await loadSampleJournal(context, { entryCount: 600 });
  await storeEntries(
    context,
    Array.from({ length: 120 }, () => buildEntry('2026-12-01')),
  );
  const selects = RECORD_TABLES.map(
    ({ name, dateColumn, timing }) =>
      `SELECT ${dateColumn}, ${timing === 'timed' ? 'occurred_at' : 0}, id FROM ${name}`,
  );
  const expectedRows = await database.queryRows(`${selects.join(' UNION ALL ')} ORDER BY 1 DESC, 2 DESC, 3 DESC`);

  const pages = await loadAllPages(database, {});
  expect(listIds(pages)).toEqual(expectedRows.map(row => row.id));
  expect(new Set(pages.flatMap(page => page.items.map(item => item.kind)))).toEqual(new Set(RECORD_KINDS));
  for (let index = 1; index < pages.length; index++) {
    expect(await loadHistoryPage(database, {}, pages[index].newerPage)).toEqual(pages[index - 1]);
  }
});

test.each([
  [{ organ: 'lungs' }, entry => entry.organIds.includes('lungs')],
  [{ organ: 'none' }, entry => entry.organIds.length === 0],
  [
    { organ: 'lungs', symptomId: 'cough', range: { startDate: '2026-08-01', endDate: '2026-12-20' } },
    ({ organIds, symptomId, time }) =>
      organIds.includes('lungs') &&
      symptomId === 'cough' &&
      time.localDate >= '2026-08-01' &&
      time.localDate <= '2026-12-20',
  ],
])('the filter %j lists exactly the matching entries', async (filter, isMatch) => {
  const context = createTestContext();
  await loadSampleJournal(context, { entryCount: 600 });
  const expectedEntries = (
    await selectEntries(context.database, 'ORDER BY local_date DESC, occurred_at DESC, id DESC')
  ).filter(isMatch);
  expect(expectedEntries).not.toEqual([]);
  expect(listIds(await loadAllPages(context.database, filter))).toEqual(expectedEntries.map(entry => entry.id));
});

test.each([
  ['LÖFGREN', ['As with Löfgren']],
  ['lo\u0308fgren with', ['As with Löfgren']],
  ['lafgren', ['Lafgren']],
  ['%', ['50% of the night']],
  ['_', []],
  ["' OR 1=1 --", []],
  ['é[*?', ['CAFÉ[*?]']],
])('searching for %s finds %j', async (searchText, expectedNotes) => {
  const context = createTestContext();
  await storeEntries(
    context,
    ['As with Löfgren', 'Lafgren', '50% of the night', 'CAFÉ[*?]'].map(notes => buildEntry('2027-01-05', { notes })),
  );
  const { items } = await loadHistoryPage(context.database, { searchText }, NEWEST_PAGE);
  expect(items.map(item => item.record.notes)).toEqual(expectedNotes);
});

test('a replaced dose and an overridden symptom-free day are marked', async () => {
  const context = createTestContext();
  await storeRecords(context, doseRepository, [buildDose('2027-01-05T08:00', 10), buildDose('2027-01-05T09:00', 5)]);
  await storeRecords(
    context,
    symptomFreeDayRepository,
    ['2027-01-03', '2027-01-04'].map(buildTime).map(createSymptomFreeDay),
  );
  await storeEntries(context, [buildEntry('2027-01-04T18:00')]);
  expect((await loadHistoryPage(context.database, {}, NEWEST_PAGE)).items).toMatchObject([
    { isReplaced: false },
    { isReplaced: true },
    { kind: 'entry' },
    { isOverridden: true },
    { isOverridden: false },
  ]);
});

test.each([
  [{ kinds: ['entry'] }, 'entry_by_time'],
  [{ symptomId: 'cough' }, 'entry_by_symptom'],
  [{ organ: 'spleen' }, 'entry_organ_by_organ'],
])('a late page under %j seeks in the index %s', async (filter, indexName) => {
  const { database } = createTestContext();
  const explainer = { queryRows: (sql, parameters) => database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters) };
  const plan = await listHistoryKeys(
    explainer,
    filter,
    { direction: 'older', cursor: { localDate: '2020-01-01', instant: 0, id: '' } },
    50,
  );
  expect(plan.map(step => step.detail).join('\n')).toContain(`SEARCH source USING COVERING INDEX ${indexName}`);
});
