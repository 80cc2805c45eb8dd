import { loadSampleJournal } from '../../dev/sample/loadSampleJournal';
import { createTestContext } from '../createTestContext';
import { exportCsvFiles } from '../readCsvFiles';
import { createReportHtml, readReportText } from './createReportHtml';
import { EXTREME_RANGE, loadExtremeJournal } from './extremeJournal';
import { recomputeFirstPage } from './recomputeFirstPage';

const VISIT = { id: 'visit', localDate: '2027-01-20', specialty: 'pulmonology', questions: '', notes: '' };

/** Digits that are not computed from the journal: scale bounds, definitions, credits, symptom names and given dates. */
const FIXED_TEXT =
  /not 0|above 0|logged 0|1989|S\d\d |highest of \d+ days|\d+ more rows?|page 2|(20|Created 7) January 2027/g;

const SAMPLE_RANGES = [
  { startDate: '2026-12-09', endDate: '2027-01-07' },
  { startDate: '2026-02-11', endDate: '2026-06-30' },
  { startDate: '2025-08-01', endDate: '2027-01-07' },
];

test.each([
  ['the sample journal', context => loadSampleJournal(context, { entryCount: 1500 }), SAMPLE_RANGES],
  [
    'a sample of 30 symptoms',
    context => loadSampleJournal(context, { entryCount: 1500, seed: 9, symptomCount: 30 }),
    SAMPLE_RANGES,
  ],
  ['the extreme journal', loadExtremeJournal, [EXTREME_RANGE, { startDate: '2020-02-03', endDate: '2020-06-01' }]],
])('every symptom and score figure on page 1 of %s follows from its CSV files', async (_, loadJournal, ranges) => {
  const context = createTestContext();
  await loadJournal(context);
  const files = await exportCsvFiles(context, null);

  for (const range of ranges) {
    for (const visit of [null, VISIT]) {
      const { firstPage, laterPages } = readReportText(
        await createReportHtml(context, range, { visit, sectionIds: ['symptoms', 'fss', 'mmrc', 'organs'] }),
      );
      const { phrases, symptoms } = recomputeFirstPage(files, range, { isPulmonology: visit !== null });
      for (const phrase of phrases) expect(firstPage).toContain(phrase);
      const text = `${firstPage} ${laterPages}`;
      expect(
        symptoms.filter(({ timelineRow, tableRow }) => !text.includes(timelineRow) && !text.includes(tableRow)),
      ).toEqual([]);

      const symptomPhrases = symptoms.flatMap(Object.values).filter(phrase => firstPage.includes(phrase));
      const remainder = `${symptoms.length - symptomPhrases.length} more, continued`;
      const uncheckedText = [...phrases, ...symptomPhrases, remainder, FIXED_TEXT].reduce(
        (text, phrase) => text.replace(phrase, ''),
        firstPage,
      );
      expect(uncheckedText).not.toMatch(/\d/);
    }
  }
});
