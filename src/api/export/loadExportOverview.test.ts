import { loadSampleJournal } from '../../../dev/sample/loadSampleJournal';
import { buildDose, storeRecords } from '../../../test/builders';
import { buildVisit } from '../../../test/careBuilders';
import { createTestContext } from '../../../test/createTestContext';
import { createReportHtml } from '../../../test/report/createReportHtml';
import { MS_PER_DAY } from '../../utils/date/localDate';
import { SECTION_IDS } from '../../utils/export/sections';
import { doseRepository } from '../treatment/dose/doseRepository';
import { loadExportOverview } from './loadExportOverview';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const VISIT = buildVisit('2027-01-20', 'pulmonology', { questions: 'May I fly?' });

test('loadExportOverview for a visit in an empty journal offers only its questions', async () => {
  expect(await loadExportOverview(createTestContext(), DECEMBER, VISIT)).toMatchObject({
    hasReportData: true,
    availableSectionIds: ['questions'],
  });
});

test.each([
  [null, false],
  ['2026-12-10', true],
])(
  'loadExportOverview after a November dose confirmed until %s has hasReportData %s',
  async (confirmedUntilDate, hasReportData) => {
    const context = createTestContext();
    await storeRecords(context, doseRepository, [buildDose('2026-11-20', 10, { confirmedUntilDate })]);
    expect(await loadExportOverview(context, DECEMBER, null)).toMatchObject({ hasReportData });
  },
);

test.each([
  DECEMBER,
  { startDate: '2026-12-29', endDate: '2026-12-29' },
  { startDate: '2027-03-01', endDate: '2027-03-31' },
])('loadExportOverview offers a switch for everything that a report from $startDate prints', async range => {
  const context = createTestContext();
  await loadSampleJournal(context, { entryCount: 200 });
  context.clock.advanceTime(100 * MS_PER_DAY);
  const { availableSectionIds } = await loadExportOverview(context, range, VISIT);
  const createHtml = sectionIds => createReportHtml(context, range, { visit: VISIT, sectionIds });
  expect(await createHtml(SECTION_IDS)).toBe(await createHtml(availableSectionIds));
});
