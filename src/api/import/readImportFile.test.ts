import { createTestContext } from '../../../test/createTestContext';
import { createDateCell, createWorkbook } from '../../../test/fixtures/createWorkbook';
import { LONG_CSV, WIDE_CSV } from '../../../test/fixtures/importFiles';
import { openContent, previewContent } from '../../../test/importOperations';
import { addDays } from '../../utils/date/localDate';

// Metro bundles this build, whose asynchronous functions need a Worker. Hermes has neither that nor TextDecoder.
jest.mock('fflate', () => {
  delete globalThis.TextDecoder;
  return jest.requireActual('fflate/browser');
});

const previewWorkbook = (rowsBySheet, options) =>
  previewContent(createWorkbook(rowsBySheet), { fileName: 'Diary.XLSX', ...options });

const DIARY_ROWS = [
  ['Date', 'Cough'],
  [createDateCell('2026-02-03'), 4],
];

test('readImportFile reads date, time and number cells as wall-clock values, and lists rows by their number', async () => {
  const rows = [
    ['My diary'],
    [],
    ['Date', 'Time', 'Cough', 'Prednisolone (mg)', 'Notes'],
    [createDateCell('2026-02-03'), { serial: 0.3368055555555555, format: 'time' }, 4, 7.5, 'Übel,\nthen 🙂'],
    [createDateCell('2026-02-04T23:50'), null, 0, 0.1 + 0.2],
    ['5 Feb 2026', 'evening', '6', 5],
    ['Average', null, 3.3],
  ];
  expect(
    await previewWorkbook({ Diary: rows }, { context: createTestContext({ timeZone: 'America/Denver' }) }),
  ).toMatchObject({
    entries: ['2026-02-03 08:05 Cough 4 Übel,\nthen 🙂', '2026-02-04 23:50 Cough 0', '2026-02-05 21:00 Cough 6'],
    doses: ['2026-02-03 prednisolone 7.5', '2026-02-04 prednisolone 0.3', '2026-02-05 prednisolone 5'],
    skippedRows: ['7 “Average” is not one date with a day, month and year.'],
    questions: [],
  });
});

test('readImportFile offers each sheet that holds a diary, and gives the reason for any other', async () => {
  const bytes = createWorkbook({ Key: [['0', 'none']], Spring: DIARY_ROWS, Blank: [], Autumn: DIARY_ROWS });
  expect(await openContent(createTestContext(), bytes, 'diary.xlsx')).toMatchObject({
    sheets: [{ name: 'Spring' }, { name: 'Autumn' }],
    refusedSheets: [{ name: 'Key', reason: expect.stringContaining('no date column') }],
  });
});

test('readImportFile reads ten years of 20 daily columns without Worker or TextDecoder', async () => {
  const rows = Array.from({ length: 3653 }, (_, index) => [
    createDateCell(addDays('2016-01-01', index)),
    ...Array(20).fill(index % 11),
  ]);
  const bytes = createWorkbook({
    Diary: [['Date', ...Array.from({ length: 20 }, (_, index) => `Ache ${index}`)], ...rows],
  });
  expect([typeof Worker, typeof TextDecoder]).toEqual(['undefined', 'undefined']);
  expect((await openContent(createTestContext(), bytes, 'diary.xlsx')).sheets[0].table.rowCount).toBe(3653);
});

test.each([
  ['Windows-1252 text', 'a.csv', () => Buffer.from(LONG_CSV, 'latin1'), 'not UTF-8'],
  ['UTF-16 text', 'a.csv', () => Buffer.from(`\ufeff${WIDE_CSV}`, 'utf16le'), 'not UTF-8'],
  ['UTF-16 text without a byte-order mark', 'a.csv', () => Buffer.from(WIDE_CSV, 'utf16le'), 'not UTF-8'],
  ['a zip file', 'a.ods', () => createWorkbook({ Diary: DIARY_ROWS }), 'does not end in .xlsx'],
  ['over 50 MB of text', 'a.csv', () => Buffer.alloc(50 * 2 ** 20 + 1, 'a'), 'more than 50 MB'],
  ['text', 'a.xlsx', () => WIDE_CSV, 'not an .xlsx file'],
  ['half a workbook', 'a.xlsx', () => createWorkbook({ Diary: DIARY_ROWS }).slice(0, 500), 'damaged'],
  ['an empty sheet', 'a.xlsx', () => createWorkbook({ Diary: [] }), 'This file is empty.'],
  ['7 MB of compressed cells', 'a.xlsx', () => createWorkbook({ Diary: [['a'.repeat(7 * 2 ** 20)]] }), 'once unpacked'],
  [
    'a value in cell XFD1000',
    'a.xlsx',
    () => createWorkbook({ Diary: Object.assign([...DIARY_ROWS], { 999: Object.assign([], { 16383: 1 }) }) }),
    'far below or beside',
  ],
])('readImportFile refuses %s named %s', async (_kind, fileName, createContent, expectedMessage) => {
  await expect(openContent(createTestContext(), createContent(), fileName)).rejects.toThrow(expectedMessage);
});
