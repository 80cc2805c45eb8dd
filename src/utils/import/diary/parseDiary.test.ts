import Papa from 'papaparse';

import { createTestContext } from '../../../../test/createTestContext';
import {
  AMBIGUOUS_CSV,
  BEARABLE_CSV,
  BEARABLE_DOSES_CSV,
  FLAREDOWN_CSV,
  LONG_CSV,
  VISIBLE_CSV,
  WIDE_CSV,
} from '../../../../test/fixtures/importFiles';
import { previewContent } from '../../../../test/importOperations';
import { resolveAmbiguousColumns } from '../mapping/proposeMapping';

test('parseDiary reads the symptom rows of a Bearable export on the 0–4 scale', async () => {
  expect(await previewContent(BEARABLE_CSV)).toMatchObject({
    entries: [
      '2026-10-03 03:00 Wheezing 10 woke twice, sat up',
      '2026-10-21 06:45 Cramp (left calf) 3',
      '2026-10-21 12:00 Dry eyes 5',
    ],
    skippedRows: ['3 The category “Sleep” is not a symptom.'],
  });
});

test('parseDiary puts Bearable’s sleep quality on the day’s earliest entry, and lists that of a day without one', async () => {
  const { plannedEntries, skippedRows } = await previewContent(
    `${BEARABLE_DOSES_CSV}6th Nov 2026,,,Sleep quality,5,Great,`,
  );
  expect(plannedEntries).toMatchObject([
    { severity: 8, sleepQuality: null },
    { severity: 3, sleepQuality: 2 },
  ]);
  expect(skippedRows).toContain('8 The day has no symptom rating to keep its sleep quality with.');
});

test('parseDiary reads only known symptoms of a Flaredown export, with tags as triggers', async () => {
  expect(await previewContent(FLAREDOWN_CSV)).toMatchObject({
    entries: ['2026-10-03 12:00 Headache 8'],
    plannedEntries: [{ triggerNames: ['heat', 'long drive'] }],
    skippedRows: ['3 The row has no symptom rating.'],
    ignoredColumns: ['Uveitis', 'Jaw ache', 'Azathioprine', 'Foods'],
  });
});

test('parseDiary reads the symptom rows of a Visible export on the 0–3 scale', async () => {
  const { entries, skippedRows, questions } = await previewContent(VISIBLE_CSV);
  expect(entries).toEqual([
    '2026-10-05 12:00 Breathlessness 3',
    '2026-10-05 12:00 Sore throat 7',
    '2026-10-06 12:00 Brain fog 10',
  ]);
  expect(skippedRows.map(text => parseInt(text))).toEqual([2, 3, 6, 7]);
  expect(questions).toEqual([]);
});

test('parseDiary reads a row per entry with its organs and the offset of its date', async () => {
  const { entries, plannedEntries } = await previewContent(LONG_CSV, {
    context: createTestContext({ timeZone: 'Europe/London' }),
  });
  expect(entries).toEqual([
    '2026-10-03 07:15 Rash 7 Itchy, "hot" patch',
    '2026-10-25 22:40 Tinnitus 2 Löfgren year',
    '2026-10-26 12:00 Fever 0',
  ]);
  expect(plannedEntries.map(entry => entry.organIds)).toEqual([['skin', 'lymph-nodes'], [], ['whole-body']]);
  expect(plannedEntries.map(entry => entry.time.utcOffsetMinutes)).toEqual([60, 0, 0]);
});

test('parseDiary keeps the note of a row per day on one entry', async () => {
  expect(await previewContent(WIDE_CSV)).toMatchObject({
    entries: ['2026-10-19 12:00 Headache 3 dentist', '2026-10-19 12:00 Jaw ache 9', '2026-10-20 12:00 Jaw ache 1'],
    doses: ['2026-10-19 methylprednisolone 8', '2026-10-20 methylprednisolone 6.5'],
    ignoredColumns: ['Weight'],
  });
});

test('listIgnoredColumns omits an empty first column and names an unnamed one with values', async () => {
  expect(await previewContent(',Date,Symptom,,Severity\n,2026-10-19,Cough,250,3\n')).toMatchObject({
    entries: ['2026-10-19 12:00 Cough 3'],
    ignoredColumns: ['Column 4'],
  });
});

test('parseDiary reads a text column called Symptoms beside rating columns as notes', async () => {
  const { entries } = await previewContent(AMBIGUOUS_CSV, { mapping: { dateOrder: 'day-first' } });
  expect(entries).toEqual([
    '2026-11-02 12:00 Wheezing 6 chesty after the bus',
    '2026-11-03 12:00 Wheezing 4',
    '2026-11-04 12:00 Wheezing 1 slept through',
  ]);
});

test('parseDiary reads Dutch headers, months and drug names', async () => {
  expect(
    await previewContent('Datum;Tijd;Hoesten;Prednison (mg);Opmerkingen\n4 mrt. 2026;8:15;4;12,5;na het fietsen'),
  ).toMatchObject({
    entries: ['2026-03-04 08:15 Hoesten 4 na het fietsen'],
    doses: ['2026-03-04 prednisone 12.5'],
    questions: [],
  });
});

describe('a column of names and a column of values', () => {
  test.each(['a,b,c', 'When,What,How bad', 'Datum,Beschwerde,Wert', 'date,metric_name,reading'])(
    'parseDiary reads known symptoms under the headers %s without a question',
    async headers => {
      expect(await previewContent(`${headers}\n2026-10-01,Rash,4\n2026-10-01,Fever,2`)).toMatchObject({
        entries: ['2026-10-01 12:00 Rash 4', '2026-10-01 12:00 Fever 2'],
        questions: [],
      });
    },
  );

  test('parseDiary asks which of several unknown names are symptoms', async () => {
    const text =
      'Date,Item,Value\n2026-10-01,Rash,4\n2026-10-01,Coffee,2\n2026-10-01,Tinnitus,5\n2026-10-01,Prednisone (mg),5';
    expect((await previewContent(text)).questions).toEqual(['Which of these are symptoms?']);
    const symptomGroups = new Map(Object.entries({ coffee: false, tinnitus: true }));
    expect(await previewContent(text, { mapping: { symptomGroups } })).toMatchObject({
      entries: ['2026-10-01 12:00 Rash 4', '2026-10-01 12:00 Tinnitus 5'],
      doses: ['2026-10-01 prednisone 5'],
      skippedRows: ['3 “Coffee” is not chosen as a symptom.'],
      questions: [],
    });
  });

  test('parseDiary asks which categories hold symptoms, whatever their header', async () => {
    const text = 'a,b,c,d\n2026-10-01,Body,Rash,4\n2026-10-01,Body,Tinnitus,5\n2026-10-01,Habits,Coffee,2';
    expect((await previewContent(text)).questions).toEqual(['Which categories hold symptoms?']);
    const symptomGroups = new Map(Object.entries({ body: true, habits: false }));
    expect((await previewContent(text, { mapping: { symptomGroups } })).entries).toEqual([
      '2026-10-01 12:00 Rash 4',
      '2026-10-01 12:00 Tinnitus 5',
    ]);
  });

  test('parseDiary asks about symptom names beside two unknown columns of numbers, and then reads the first', async () => {
    const text = 'Date,Symptom,How bad,Duration\n2026-10-01,Rash,4,2';
    expect((await previewContent(text)).questions).toEqual(['What is in the column “Symptom”?']);
    expect(await previewContent(text, { mapping: initial => resolveAmbiguousColumns(initial, true) })).toMatchObject({
      entries: ['2026-10-01 12:00 Rash 4'],
      ignoredColumns: ['Duration'],
    });
  });

  test('parseDiary takes only the category Symptom from a file that has it', async () => {
    expect(
      await previewContent('Date,Type,Name,Value\n2026-10-01,Symptom,Tinnitus,5\n2026-10-01,Factor,Fatigue,2'),
    ).toMatchObject({
      entries: ['2026-10-01 12:00 Tinnitus 5'],
      questions: [],
    });
  });

  test.each([
    [true, '2026-10-01 12:00 Kaszel 4'],
    [false, '2026-10-01 12:00 Nasilenie 4 Kaszel'],
  ])(
    'parseDiary asks about unknown names beside an unknown header, and with hasNames %s reads %s',
    async (hasNames, expectedEntry) => {
      const text = 'Data,Objaw,Nasilenie\n2026-10-01,Kaszel,4';
      expect((await previewContent(text)).questions).toEqual(['What is in the column “Objaw”?']);
      const mapping = initial => ({
        ...resolveAmbiguousColumns(initial, hasNames),
        symptomGroups: new Map([['kaszel', true]]),
      });
      expect(await previewContent(text, { mapping })).toMatchObject({ entries: [expectedEntry], questions: [] });
    },
  );
});

describe.each(Object.entries({ BEARABLE_CSV, BEARABLE_DOSES_CSV, FLAREDOWN_CSV, VISIBLE_CSV, LONG_CSV, WIDE_CSV }))(
  '%s',
  (_name, text) => {
    const rows = Papa.parse(text.trim()).data;
    const listRecords = ({ plannedEntries, doses }) => [...plannedEntries, ...doses];

    test.each([
      ['semicolons and decimal commas', Papa.unparse(rows, { delimiter: ';' }).replace(/(\d)\.(\d)/g, '$1,$2')],
      ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
      ['a byte-order mark', `\ufeff${Papa.unparse(rows, { quotes: true })}`],
      ['CR and mixed line endings', text.replace('\n', '\r').replace('\n', '\r\n')],
      ['a title and empty rows', `My diary; autumn, 2026\nExported,2026-11-01\n\n${text.replaceAll('\n', '\n,,,\n')}`],
      [
        'header case and spaces',
        Papa.unparse([
          rows[0].map(header => ` ${header.replace(/^date|^notes/i, name => name.toUpperCase())} `),
          ...rows.slice(1),
        ]),
      ],
      ['a space after each separator', Papa.unparse(rows, { delimiter: ', ', quotes: true })],
      ['reversed columns', Papa.unparse(rows.map(cells => [...cells].reverse()))],
      ['decomposed accents', text.normalize('NFD')],
    ])('parseDiary reads the same records with %s', async (_variant, variantText) => {
      expect(listRecords(await previewContent(variantText))).toEqual(listRecords(await previewContent(text)));
    });
  },
);

test('parseDiary lists every unreadable row with the line on which it starts', async () => {
  const { entries, skippedRows } = await previewContent(
    [
      'Date,Time,Symptom,Severity',
      '2026-09-14,,"Two\nlines",6/10',
      '2026-02-30,,Cough,1',
      '',
      '2026-09-14,25:00,Cough,1',
      '2026-09-14,,Cough,11',
      '2026-09-14,,Cough,',
      '2026-09-14,,,3',
      '2027-01-08,,Cough,1',
      '2026-09-14,,Cough,7,5',
    ].join('\n'),
  );
  expect(entries).toEqual(['2026-09-14 12:00 Two lines 6']);
  expect(skippedRows).toEqual([
    '4 “2026-02-30” is not one date with a day, month and year.',
    '6 “25:00” is not a time.',
    '7 Cough: “11” is not a rating on the 0–10 scale.',
    '8 Cough: The severity is empty.',
    '9 The symptom name is empty.',
    '10 The date and time are in the future.',
    '11 The row has more values than there are column names.',
  ]);
});

test.each([
  [
    'a scale in one header',
    'Date,Cough,Fatigue (1-5),Sleep (0-3)\n2026-09-14,5,5,1',
    ['2026-09-14 12:00 Cough 5', '2026-09-14 12:00 Fatigue 10'],
  ],
  [
    'drug columns',
    'Date,Low mood,Pred,Methotrexate,Prednisolone 5mg\n2026-09-14,5,7.5,10,2',
    ['2026-09-14 12:00 Low mood 5'],
  ],
  ['a form above the header', 'Name:,A,Date:,,Doctor:,B\nDate,Cough\n2026-09-14,5', ['2026-09-14 12:00 Cough 5']],
  ['a row of units', 'When,Cough\n,(0-10)\n\n2026-09-14,5', ['2026-09-14 12:00 Cough 5']],
  ['two columns of notes', 'Date,Cough,Notizen,Comment\n2026-09-14,5,a,b', ['2026-09-14 12:00 Cough 5 a\nb']],
  ['NUL padding', 'Date,Cough\n2026-09-14,5\0\0', ['2026-09-14 12:00 Cough 5']],
  ['a weekday column named Day', 'Day,Logged on,Cough\nMonday,2026-09-14,5', ['2026-09-14 12:00 Cough 5']],
  ['text in an unnamed column', 'Date,Cough,\n2026-09-14,5,saw GP', ['2026-09-14 12:00 Cough 5']],
  ['an AM/PM column', 'Date,Time,AM/PM,Cough\n2026-09-14,8:30,PM,5', ['2026-09-14 20:30 Cough 5']],
  [
    'serial times',
    'Date,Time,Cough\n46279,0.25,5\n46279.75,,5',
    ['2026-09-14 06:00 Cough 5', '2026-09-14 18:00 Cough 5'],
  ],
  [
    'timestamps',
    'Date,Cough\n2026/09/14 8:30:00 PM GMT+1,5\n14.9.2026 klo 8.30,5',
    ['2026-09-14 20:30 Cough 5', '2026-09-14 08:30 Cough 5'],
  ],
  ['dates in an unlisted language', 'Date,Cough\n1 listopada 2026,5\n2026. 3. 1 오후 8:30,5', []],
  [
    'a symptom beside its synonym',
    'Date,Cough,Dry cough\n2026-09-14,5,2',
    ['2026-09-14 12:00 Cough 5', '2026-09-14 12:00 Dry cough 2'],
  ],
])('parseDiary reads only the ratings of a file with %s', async (_kind, text, expectedEntries) => {
  expect((await previewContent(text)).entries).toEqual(expectedEntries);
});

test.each([
  ['', 'This file is empty.'],
  ['Date,Cough,Rash\n2026-09-14,1,2\nDate,Rash,Cough\n2026-10-14,2,1', 'Line 3 starts a table with different columns'],
  ['Date,Cough,Date,Cough\n2026-09-14,1,2026-10-14,2', 'more than one Date column'],
  ['Date,Cough,Notes\n2026-09-14,1,"\n2026-09-15,2,"\n', 'Line 2 has a quotation mark'],
  ['id,localDate,doseMg,updatedAt\na,2026-09-14,5,', 'Firn’s own CSV files'],
  ['Date,Cough\n', 'no rows below them'],
  ['2026-09-14,4\n2026-09-15,5', 'no date column'],
  ['Date,Symptom\n2026-09-14,Cough', 'Choose the columns that hold symptom ratings'],
  ['Date,Cough,Notes\n2026-09-14,1,"open\n2026-09-15,2,', 'Line 2 has a quotation mark'],
])('parseDiary refuses %j with “%s”', async (text, expectedMessage) => {
  await expect(previewContent(text)).rejects.toThrow(expectedMessage);
});

test('parseDiary refuses 2,001 ratings on one day', async () => {
  await expect(previewContent(`Date,Cough\n${'2026-09-14,1\n'.repeat(2001)}`)).rejects.toThrow(
    'more than 2,000 ratings on one day',
  );
});
