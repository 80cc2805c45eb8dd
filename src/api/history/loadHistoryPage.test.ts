import { loadSampleJournal } from '../../../dev/sample/loadSampleJournal';
import { buildDose, buildEntry, buildTime, storeEntries, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { createHistoryJournal } from '../../../test/historyJournal';
import { createDateFormatter } from '../../utils/date/dateFormatter';
import { describeRow, formatSectionHeading } from '../../utils/history/describeRow';
import { getItemId } from '../../utils/history/itemIdentity';
import { getDayPosition, isDeletable, listRows, resolvePosition } from '../../utils/history/listRows';
import { NEWEST_PAGE } from '../../utils/history/types';
import { createSymptomFreeDay } from '../../utils/logging/entry/createSymptomFreeDay';
import { RECORD_KINDS } from '../../utils/record/recordKinds';
import { RECORD_TABLES } from '../database/tableRegistry';
import { selectEntries } from '../logging/entry/entryRepository';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { doseRepository } from '../treatment/dose/doseRepository';
import { listHistoryKeys } from './listHistoryKeys';
import { loadHistoryPage } from './loadHistoryPage';

const DESCRIPTION_CONTEXT = {
  dateFormatter: createDateFormatter({ locale: 'en-GB', uses24HourClock: true }),
  today: '2027-01-07',
};

async function loadAllPages(database, filter, firstRequest = NEWEST_PAGE) {
  const pages = [await loadHistoryPage(database, filter, firstRequest)];
  while (pages.at(-1).olderPage) pages.push(await loadHistoryPage(database, filter, pages.at(-1).olderPage));
  while (pages[0].newerPage) pages.unshift(await loadHistoryPage(database, filter, pages[0].newerPage));
  return pages;
}

const listIds = pages => pages.flatMap(page => page.items.map(getItemId));

async function listLines({ database }, filter, expandedKeys = []) {
  return listRows(await loadAllPages(database, filter), expandedKeys).flatMap(row => {
    const heading = formatSectionHeading(row, DESCRIPTION_CONTEXT);
    const { title, details, prompt } = describeRow(row, DESCRIPTION_CONTEXT);
    const line = (row.isNested ? '  ' : '') + [title, details, prompt].filter(Boolean).join(' | ');
    return heading ? [`# ${heading.replace(',', '')}`, line] : line;
  });
}

test('loadHistoryPage lists every record of every kind once, and the same from any starting day', async () => {
  const context = createTestContext();
  const { database } = context;
  await loadSampleJournal(context, { entryCount: 600 });
  await storeEntries(
    context,
    Array.from({ length: 120 }, () => buildEntry('2026-12-01')),
  );
  const expectedRows = await database.queryRows(
    RECORD_TABLES.map(({ name }) => `SELECT id FROM ${name}`).join(' UNION ALL '),
  );

  const pages = await loadAllPages(database, {});
  const items = pages.flatMap(page => page.items);
  const recordRows = listRows(
    pages,
    items.map(item => item.cursor.id),
  ).filter(isDeletable);
  expect(recordRows.map(row => row.items[0].record.id).sort()).toEqual(expectedRows.map(row => row.id).sort());
  expect(new Set(items.map(item => item.kind))).toEqual(new Set(RECORD_KINDS));
  const dates = items.map(item => item.cursor.localDate);
  expect(dates).toEqual([...dates].sort().reverse());
  for (const date of ['1990-01-01', '2026-12-01', '2030-01-01']) {
    const request = { direction: 'around', cursor: getDayPosition(date).cursor };
    expect(listIds(await loadAllPages(database, {}, request))).toEqual(listIds(pages));
  }
});

test('History without a filter folds plans, a day log and a day’s intakes into one row each', async () => {
  expect(
    await listLines(await createHistoryJournal(), {}, ['upcoming', 'day-log-2027-01-06', 'intakes-2027-01-06']),
  ).toEqual([
    'Coming up | 21 January: Pulmonology visit · 1 more',
    '  Pulmonology visit | 21 January',
    '  Winter taper | 1 March · Course ends',
    '# Today',
    'Rash | Skin · papules · Cold air',
    '# Yesterday',
    'Day log | Cough 4 · Fatigue 7 · mMRC 1 · Mostly in bed',
    '  Cough | Lungs · mMRC 1',
    '  Fatigue | Whole body / not sure',
    '  Edit day log',
    'Medications | 1 taken · 1 skipped',
    '  Folsäure | Taken · 5 mg',
    '  Methotrexate | Skipped · 20 mg',
    'Methotrexate | Stopped · 20 mg',
    '# Tuesday 5 January',
    'Folsäure | Taken · 5 mg',
    '# Monday 4 January',
    'FSS check-in | Mean 4.00 · total 36',
    'Prednisone 10 mg | Recorded',
    '# Tuesday 15 December 2026',
    'Rheumatology visit | Joint clinic',
    '# Monday 14 December 2026',
    'Oxygen saturation | 96 %',
    '# Monday 7 December 2026',
    'Methotrexate | Changed · 20 mg · Weekly · Before: 15 mg',
    '# Tuesday 1 December 2026',
    'Winter taper | Course started',
    '# Tuesday 3 November 2026',
    'Folsäure | Started · 5 mg',
    '# Monday 2 November 2026',
    'Methotrexate | Started · 15 mg · Weekly',
    '# Tuesday 1 January 2019',
    'Flare | 1 Jan 2019',
    '# 2019',
    'Procedure: Biopsy | 2019',
  ]);
});

test('History marks a future-dated entry, and not one dated tomorrow after westward travel', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-02-01'), buildEntry('2027-01-08T00:30+13:00')]);
  expect(await listLines(context, {})).toEqual([
    '# Monday 1 February',
    'Joint pain | Joints | Dated in the future, so not counted',
    '# Tomorrow',
    'Joint pain | Joints',
  ]);
});

test.each([
  ['2027-01-06', '2027-01-06'],
  ['2026-12-31', '2026-12-15'],
  ['2000-01-01', '2019-01-01'],
])('resolvePosition puts a jump to %s on a row of %s', async (date, expectedDate) => {
  const rows = listRows(await loadAllPages((await createHistoryJournal()).database, {}), []);
  expect(rows[resolvePosition(rows, getDayPosition(date)).index].cursor.localDate).toBe(expectedDate);
});

test.each([
  [{ organ: 'lungs' }, entry => entry.organIds.includes('lungs')],
  [{ organ: 'none' }, entry => entry.organIds.length === 0],
  [{ kinds: ['entry'] }, () => true],
  [
    { organ: 'lungs', symptomId: 'cough', range: { startDate: '2026-08-01', endDate: '2026-12-20' } },
    ({ organIds, symptomId, time }) =>
      organIds.includes('lungs') &&
      symptomId === 'cough' &&
      time.localDate >= '2026-08-01' &&
      time.localDate <= '2026-12-20',
  ],
])('loadHistoryPage with the filter %j lists exactly the matching entries', async (filter, isMatch) => {
  const context = createTestContext();
  await loadSampleJournal(context, { entryCount: 600 });
  const expectedEntries = (
    await selectEntries(context.database, 'ORDER BY local_date DESC, occurred_at DESC, id DESC')
  ).filter(isMatch);
  expect(expectedEntries).not.toEqual([]);
  expect(listIds(await loadAllPages(context.database, filter))).toEqual(expectedEntries.map(entry => entry.id));
});

test('loadHistoryPage marks a replaced dose and an overridden symptom-free day', async () => {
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

test('loadHistoryPage does not mark a symptom-free day as overridden by a rating of 0, which the report also counts', async () => {
  const context = createTestContext();
  await storeRecords(context, symptomFreeDayRepository, [createSymptomFreeDay(buildTime('2027-01-04'))]);
  await storeEntries(context, [buildEntry('2027-01-04T18:00', { severity: 0 })]);
  const { items } = await loadHistoryPage(context.database, { kinds: ['symptom-free-day'] }, NEWEST_PAGE);
  expect(items).toMatchObject([{ isOverridden: false }]);
});

test.each([
  [{}, 'standalone_entry_by_time'],
  [{}, 'medication_intake_by_time'],
  [{ kinds: ['entry'] }, 'entry_by_time'],
  [{ searchText: 'cough' }, 'entry_by_time'],
  [{ symptomId: 'cough' }, 'entry_by_symptom'],
  [{ organ: 'spleen' }, 'entry_organ_by_organ'],
])('listHistoryKeys for a late page under %j seeks in the index %s', async (filter, indexName) => {
  const { database, clock } = createTestContext();
  const queryRows = (sql, parameters) => database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  const request = { direction: 'older', cursor: { localDate: '2020-01-01', instant: 0, id: '' } };
  const plan = await listHistoryKeys({ clock, queryRows }, filter, request, 50);
  expect(plan.map(step => step.detail).join('\n')).toMatch(
    new RegExp(`SEARCH \\w+ USING (COVERING )?INDEX ${indexName} .*local_date<`),
  );
});
