import { loadSampleJournal } from '../../../dev/sample/loadSampleJournal';
import { createTestContext } from '../../../test/createTestContext';
import { createReportHtml } from '../../../test/report/createReportHtml';
import { createDateFormatter } from '../../utils/date/dateFormatter';
import { SECTIONS_BY_KIND } from '../../utils/export/sections';
import { describeHistoryItem } from '../../utils/history/describeHistoryItem';
import { NEWEST_PAGE } from '../../utils/history/types';
import { RECORD_KINDS } from '../../utils/record/recordKinds';
import { getNextVisit } from '../care/visit/visitRepository';
import { RECORD_TABLES } from '../database/tableRegistry';
import { loadHistoryPage } from '../history/loadHistoryPage';
import { loadSecondaryChartData } from '../insights/loadSecondaryChartData';
import { loadTimelineData } from '../insights/loadTimelineData';

const TODAY = '2027-01-07';
const RANGE = { startDate: '2026-07-01', endDate: TODAY };

async function createSampleContext() {
  const context = createTestContext();
  await loadSampleJournal(context, { entryCount: 500 });
  return context;
}

/** Deletes the records of one kind after another, and returns the kinds whose deletion leaves `loadOutput` unchanged. */
async function listIgnoredKinds({ database }, loadOutput) {
  const ignoredKinds = [];
  for (const { kind, name } of [...RECORD_TABLES].reverse()) {
    const outputBefore = JSON.stringify(await loadOutput(kind));
    await database.execute(`DELETE FROM ${name}`);
    if (JSON.stringify(await loadOutput(kind)) === outputBefore) ignoredKinds.push(kind);
  }
  return ignoredKinds;
}

test('loadHistoryPage finds a record of every kind by the first word of its title', async () => {
  const { database } = await createSampleContext();
  const dateFormatter = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });
  for (const kind of RECORD_KINDS) {
    const [item] = (await loadHistoryPage(database, { kinds: [kind] }, NEWEST_PAGE)).items;
    expect(item).toMatchObject({ kind });
    const [searchText] = describeHistoryItem(item, { dateFormatter, today: TODAY }).title.split(' ');
    expect((await loadHistoryPage(database, { kinds: [kind], searchText }, NEWEST_PAGE)).items).toContainEqual(item);
  }
});

test('createReportHtml prints every kind in the section that SECTIONS_BY_KIND gives it', async () => {
  const context = await createSampleContext();
  const loadSection = async kind =>
    createReportHtml(context, RANGE, {
      visit: await getNextVisit(context.database, TODAY),
      sectionIds: [SECTIONS_BY_KIND[kind]],
    });
  expect(await listIgnoredKinds(context, loadSection)).toEqual([]);
});

test('loadTimelineData and loadSecondaryChartData read every kind except visits', async () => {
  const context = await createSampleContext();
  const loadChartData = async () => [
    await loadTimelineData(context.database, RANGE, { symptomIds: ['cough'], isChartedByMedicationId: {} }),
    await loadSecondaryChartData(context.database, RANGE),
  ];
  expect(await listIgnoredKinds(context, loadChartData)).toEqual(['visit']);
});
