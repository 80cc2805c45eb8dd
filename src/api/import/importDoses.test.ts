import { buildDose, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { BEARABLE_DOSES_CSV, WIDE_CSV } from '../../../test/fixtures/importFiles';
import { importContent, previewContent } from '../../../test/importOperations';
import { addDays } from '../../utils/date/localDate';
import { doseRepository } from '../treatment/dose/doseRepository';
import { loadDoseTimeline } from '../treatment/dose/loadDoseTimeline';

/** Every day of 2026, with 40 mg on five days of January and five of November. */
const TWO_COURSES_CSV = [
  'Date,Cough,Prednisone (mg)',
  ...Array.from({ length: 365 }, (_, index) => `${addDays('2026-01-01', index)},1,${index % 310 < 5 ? 40 : ''}`),
].join('\n');

const SPARSE_CSV =
  'Date,Cough,Prednisone\n2026-05-01,1,20\n2026-05-02,1,\n2026-05-03,1,-\n2026-05-04,1,10\n2026-05-05,1,0';

async function importAndSum(content, blankDoseMeaning) {
  const context = createTestContext();
  await importContent(context, content, { mapping: { blankDoseMeaning } });
  const { cumulativeDose } = await loadDoseTimeline(context.database, {
    startDate: '2026-01-01',
    endDate: '2026-12-31',
  });
  return cumulativeDose.totalMg;
}

test('storeImport refuses a file with blank doses until the user says what they mean', async () => {
  await expect(importAndSum(TWO_COURSES_CSV, null)).rejects.toThrow('What does a day without a dose mean?');
});

test.each(['not-taken', 'unknown'])(
  'storeImport totals two five-day courses of 40 mg as 400 mg when a blank is %s',
  async meaning => {
    expect(await importAndSum(TWO_COURSES_CSV, meaning)).toBe(400);
  },
);

test.each([
  ['not-taken', 30],
  ['unchanged', 70],
  ['unknown', 30],
])('storeImport totals 20, blank, blank, 10 with a blank as %s to %d mg', async (meaning, expectedMg) => {
  expect(await importAndSum(SPARSE_CSV, meaning)).toBe(expectedMg);
});

test('storeImport totals one Bearable day of 12 mg Medrol, then a day without a dose, as 15 mg of prednisone', async () => {
  expect(await importAndSum(`${BEARABLE_DOSES_CSV}6th Nov 2026,,am,Symptom,1,Rash (Mild),`, 'not-taken')).toBe(15);
});

test('planImport adds up a Bearable day’s intakes of one steroid and lists other medications', async () => {
  expect(await previewContent(BEARABLE_DOSES_CSV)).toMatchObject({
    doses: ['2026-11-05 methylprednisolone 12'],
    skippedRows: [expect.stringContaining('6 “Calcium (mg)” is not a steroid')],
    questions: [],
  });
});

test.each(['Medrol (tablet)', 'Medrol 4mg (pill)', 'Prednisone (mg)'])(
  'planImport gives no total to a Bearable day that also has %s',
  async name => {
    expect((await previewContent(BEARABLE_DOSES_CSV.replace('Medrol (mg)', name))).doses).toEqual([]);
  },
);

test.each([
  ['Prednison', 'prednisone'],
  ['Cortancyl mg/jour', 'prednisone'],
  ['Solupred (mg)', 'prednisolone'],
  ['Urbason Dosis', 'methylprednisolone'],
  ['Medrol (methylprednisolone)', 'methylprednisolone'],
  ['decadron_mg', 'dexamethasone'],
  ['Kortison (Prednisolon)', 'prednisolone'],
])('planImport reads the column %s as %s', async (header, expectedDrug) => {
  expect(await previewContent(`Date,${header}\n2026-05-01,4`)).toMatchObject({
    doses: [`2026-05-01 ${expectedDrug} 4`],
    entries: [],
    questions: [],
  });
});

test.each(['Pred (mg)', 'Steroid dose', 'Cortisone'])(
  'planImport asks which steroid the column %s holds',
  async header => {
    const text = `Date,Cough,${header}\n2026-05-01,1,4`;
    const previewAnswer = drug =>
      previewContent(text, { mapping: { steroidDrugs: new Map([[header.toLowerCase(), drug]]) } });
    expect((await previewContent(text)).questions).toEqual([`Which steroid is “${header}”?`]);
    expect(await previewAnswer('prednisolone')).toMatchObject({ doses: ['2026-05-01 prednisolone 4'], questions: [] });
    expect(await previewAnswer('none')).toMatchObject({ doses: [], ignoredColumns: [header], questions: [] });
  },
);

test('planImport takes a repeated total once, and lists differing or ambiguous ones', async () => {
  const { doses, skippedRows } = await previewContent(
    'Date;Prednisone\n2026-09-14;10\n2026-09-14;10 mg\n2026-09-15;10\n2026-09-15;5\n2026-09-16;1,000',
  );
  expect(doses).toEqual(['2026-09-14 prednisone 10']);
  expect(skippedRows.map(text => parseInt(text))).toEqual([4, 5, 6]);
});

test('planImport gives no total to a day with equal doses at two times', async () => {
  const preview = await previewContent('Date,Time,Prednisone\n2026-09-14,08:00,10\n2026-09-14,20:00,10');
  expect(preview).toMatchObject({ doses: [], skippedRows: { length: 2 } });
});

test('storeImport does not carry a dose over a cell that says “stopped”', async () => {
  expect(await importAndSum('Date,Prednisone\n2026-09-14,10\n2026-09-15,stopped', null)).toBe(10);
});

test('planImport leaves a day that has a recorded dose alone', async () => {
  const context = createTestContext();
  await storeRecords(context, doseRepository, [buildDose('2026-10-19T07:00', 20)]);
  expect(await previewContent(WIDE_CSV, { context })).toMatchObject({
    doses: ['2026-10-20 methylprednisolone 6.5'],
    skippedRows: ['2 This day keeps the steroid dose that is already in your journal.'],
  });
});
