import Papa from 'papaparse';

import { BEARABLE_CSV, FLAREDOWN_CSV, LONG_CSV, WIDE_CSV } from '../../../test/fixtures/importFiles';
import { createFakeClock } from '../../../test/platform/fakeClock';
import { getLocalTime } from '../date/recordTime';
import { parseDiary } from './parseDiary';
import { parseTable } from './parseTable';
import { proposeMapping } from './proposeMapping';

const SYMPTOMS = [{ id: 'headache', name: 'Headache' }];

async function parseText(text, mappingChanges = {}, clock = createFakeClock('2027-01-07T09:30:00Z', 'Europe/London')) {
  const table = await parseTable(text);
  return parseDiary(table, { ...proposeMapping(table, SYMPTOMS), ...mappingChanges }, clock);
}

const parseRows = (...rows) => parseText(['Date,Time,Symptom,Severity', ...rows].join('\n'));

const listEntries = ({ entries }) =>
  entries.map(({ time, symptomName, severity, notes }) =>
    `${time.localDate} ${getLocalTime(time)} ${symptomName} ${severity} ${notes}`.trim(),
  );

describe('layouts', () => {
  test('Bearable: only symptom rows, on the 0–4 scale', async () => {
    const diary = await parseText(BEARABLE_CSV);
    expect(listEntries(diary)).toEqual([
      '2026-10-03 03:00 Wheezing 10 woke twice, sat up',
      '2026-10-21 06:45 Cramp (left calf) 3',
      '2026-10-21 12:00 dry eyes 5',
    ]);
    expect(diary.skippedRows).toEqual([{ lineNumber: 3, reason: 'The category “Sleep” is not a symptom.' }]);
  });

  test('Flaredown: only known symptoms by default, with tags as triggers', async () => {
    const diary = await parseText(FLAREDOWN_CSV);
    expect(listEntries(diary)).toEqual(['2026-10-03 12:00 Headache 8']);
    expect(diary.entries[0].triggerNames).toEqual(['heat', 'long drive']);
    expect(diary.skippedRows).toEqual([{ lineNumber: 3, reason: 'The row has no symptom rating.' }]);
  });

  test('a row per entry', async () => {
    const diary = await parseText(LONG_CSV);
    expect(listEntries(diary)).toEqual([
      '2026-10-03 07:15 Rash 7 Itchy, "hot" patch',
      '2026-10-25 22:40 Tinnitus 2 Löfgren year',
      '2026-10-26 12:00 Fever 0',
    ]);
    expect(diary.entries.map(entry => entry.organIds)).toEqual([['skin', 'lymph-nodes'], [], ['whole-body']]);
    expect(diary.entries.map(entry => entry.time.utcOffsetMinutes)).toEqual([60, 0, 0]);
  });

  test('a row per day, whose note is kept once', async () => {
    const diary = await parseText(WIDE_CSV);
    expect(listEntries(diary)).toEqual([
      '2026-10-19 12:00 Headache 3 dentist',
      '2026-10-19 12:00 Jaw ache 9',
      '2026-10-20 12:00 Jaw ache 1',
    ]);
    expect(diary.doses).toMatchObject([
      { drug: 'methylprednisolone', doseMg: 8 },
      { drug: 'methylprednisolone', doseMg: 6.5 },
    ]);
  });

  test('a scale in the headers applies, and columns of other quantities are left out', async () => {
    const diary = await parseText(
      'When,Cough (1-5),Sleep hours,Prednisone side effects mg,Prednisolone eye drops\n2026-10-19,3,7,2,4',
    );
    expect(listEntries(diary)).toEqual(['2026-10-19 12:00 Cough 5']);
    expect(diary.doses).toEqual([]);
  });
});

describe.each(Object.entries({ BEARABLE_CSV, FLAREDOWN_CSV, LONG_CSV, WIDE_CSV }))('%s saved again', (_name, text) => {
  const rows = Papa.parse(text.trim()).data;
  const withoutLineNumbers = ({ entries, doses }) => [...entries, ...doses].map(({ lineNumber, ...record }) => record);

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
  ])('with %s gives the same records', async (_variant, variantText) => {
    expect(withoutLineNumbers(await parseText(variantText))).toEqual(withoutLineNumbers(await parseText(text)));
  });
});

describe('dates and times', () => {
  test.each([
    '2026/9/14',
    '14.09.2026',
    '14. 9. 26',
    '9/14/2026',
    '14-Sep-26',
    '14th of September 2026',
    '"Mon, Sept 14, 2026"',
    '20260914',
    '46279',
  ])('%s is 14 September 2026', async date => {
    expect(listEntries(await parseRows(`${date},,Cough,1`))).toEqual(['2026-09-14 12:00 Cough 1']);
  });

  test.each([
    ['8:05 PM', '20:05'],
    ['12:10 a.m.', '00:10'],
    ['20.05', '20:05'],
    ['20h05', '20:05'],
    ['0805', '08:05'],
    ['20:05:59', '20:05'],
    ['8pm', '20:00'],
    ['Evening', '21:00'],
  ])('%s is %s', async (time, expectedTime) => {
    expect(listEntries(await parseRows(`2026-09-14,${time},Cough,1`))).toEqual([`2026-09-14 ${expectedTime} Cough 1`]);
  });

  test('a timestamp keeps its own offset', async () => {
    const { entries } = await parseRows('2026-09-14T23:30:00-07:00,,Cough,1');
    expect(entries[0].time).toEqual({
      instant: Date.parse('2026-09-15T06:30Z'),
      utcOffsetMinutes: -420,
      localDate: '2026-09-14',
    });
  });

  test('one unambiguous date settles the order of the others', async () => {
    expect(listEntries(await parseRows('02/03/2026,,Cough,1', '02/13/2026,,Cough,1'))[0]).toMatch('2026-02-03');
  });

  test.each([[['02/03/2026']], [['02/03/2026', '13/01/2026', '01/13/2026']]])(
    '%j needs the user’s answer',
    async dates => {
      await expect(parseRows(...dates.map(date => `${date},,Cough,1`))).rejects.toThrow(
        '“02/03/2026” on line 2 can be read in more than one way',
      );
    },
  );

  test('today’s row without a time is not in the future, and keeps its id in any zone', async () => {
    const text = 'Date,Headache\n2027-01-07,4';
    const diary = await parseText(text);
    expect(listEntries(diary)).toEqual(['2027-01-07 09:30 Headache 4']);
    const laterDiary = await parseText(text, {}, createFakeClock('2027-02-01T00:00:00Z', 'Asia/Tokyo'));
    expect(laterDiary.entries[0].id).toBe(diary.entries[0].id);
  });
});

test('ids are fixed, and repeated rows differ by occurrence', async () => {
  const { entries } = await parseRows('2026-09-14,08:00,Cough,1', '2026-09-14,08:00, COUGH,2');
  expect(entries.map(entry => entry.id)).toEqual([
    '20260914-0800-8bd7-99e4-2f8054e00000',
    '20260914-0800-8bd7-99e4-2f8054e00001',
  ]);
});

test('every unreadable row is listed with the line on which it starts', async () => {
  const diary = await parseRows(
    '2026-09-14,,"Two\nlines",6/10',
    '2026-02-30,,Cough,1',
    '',
    '2026-09-14,25:00,Cough,1',
    '2026-09-14,,Cough,11',
    '2026-09-14,,Cough,',
    '2026-09-14,,,3',
    '2027-01-08,,Cough,1',
    '2026-09-14,,Cough,7,5',
  );
  expect(listEntries(diary)).toEqual(['2026-09-14 12:00 Two lines 6']);
  expect(diary.skippedRows.map(({ lineNumber, reason }) => `${lineNumber} ${reason}`)).toEqual([
    '4 “2026-02-30” is not a date.',
    '6 “25:00” is not a time.',
    '7 Cough: “11” is not a rating on the 0–10 scale.',
    '8 Cough: The severity is empty.',
    '9 The symptom name is empty.',
    '10 The date and time are in the future.',
    '11 The row has more values than there are column names.',
  ]);
});

test('a day’s dose is imported once, and never guessed', async () => {
  const diary = await parseText(
    'Date;Prednisone\n2026-09-14;10\n2026-09-14;10 mg\n2026-09-15;10\n2026-09-15;5\n2026-09-16;1,000',
  );
  expect(diary.doses).toMatchObject([{ doseMg: 10, time: { localDate: '2026-09-14' } }]);
  expect(diary.skippedRows.map(row => row.lineNumber).sort()).toEqual([4, 5, 6]);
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
  ['dates in another language', 'Date,Cough\n1. marraskuuta 2026,5\n2026. 3. 1 오후 8:30,5', []],
])('%s is not misread', async (_kind, text, expectedEntries) => {
  expect(listEntries(await parseText(text))).toEqual(expectedEntries);
});

test('equal doses at two times of one day are not taken for its total', async () => {
  const diary = await parseText('Date,Time,Prednisone\n2026-09-14,08:00,10\n2026-09-14,20:00,10');
  expect(diary).toMatchObject({ doses: [], skippedRows: [{ lineNumber: 2 }, { lineNumber: 3 }] });
});

test('two-digit years that may come first are asked about', async () => {
  const text = 'Date,Cough\n26-09-01,5\n26-09-14,4';
  await expect(parseText(text)).rejects.toThrow('the day, the month or the year');
  expect(listEntries(await parseText(text, { dateOrder: 'year-first' }))[1]).toBe('2026-09-14 12:00 Cough 4');
});

test('an endless row is refused without reading all of it', async () => {
  const onProgress = jest.fn();
  await expect(parseTable(`Date,Notes\n2026-09-14,"${'x'.repeat(20e6)}`, { onProgress })).rejects.toThrow(
    'Line 2 is too long',
  );
  expect(onProgress.mock.calls.length).toBeLessThan(12);
});

test('quoted line breaks survive chunk boundaries', async () => {
  const notes = Array.from({ length: 6000 }, (_, index) => `note "${index}",\nsecond line`);
  const { entries } = await parseText(
    Papa.unparse([['Date', 'Headache', 'Notes'], ...notes.map(note => ['2026-09-14', 1, note])]),
  );
  expect(entries.map(entry => entry.notes)).toEqual(notes);
  expect(entries.at(-1).lineNumber).toBe(12_000);
});

test.each([
  ['', 'This file is empty.'],
  ['Date,Cough,Rash\n2026-09-14,1,2\nDate,Rash,Cough\n2026-10-14,2,1', 'Line 3 starts a table with different columns'],
  ['Date,Cough,Date,Cough\n2026-09-14,1,2026-10-14,2', 'more than one Date column'],
  ['Date,Cough,Notes\n2026-09-14,1,"\n2026-09-15,2,"\n', 'Line 2 has a quotation mark'],
  ['id,localDate,doseMg,updatedAt\na,2026-09-14,5,', 'Firn’s own CSV files'],
  ['Date,Cough\n', 'no rows below them'],
  ['2026-09-14,4\n2026-09-15,5', 'no date column'],
  ['Date,Symptom\n2026-09-14,Cough', 'Choose the column that holds the severity.'],
  ['Date,Cough,Notes\n2026-09-14,1,"open\n2026-09-15,2,', 'Line 2 has a quotation mark'],
])('%j is refused', async (text, expectedMessage) => {
  await expect(parseText(text)).rejects.toThrow(expectedMessage);
});

test('more than 500,000 rows are refused', async () => {
  await expect(parseTable(`Date,Cough\n${'2026-09-14,1\n'.repeat(500_001)}`)).rejects.toThrow('more than 500,000 rows');
});
