import fc from 'fast-check';
import Papa from 'papaparse';

import { parseCsv } from './parseCsv';

async function listRows(text) {
  const rows = [];
  await (await parseCsv(text)).forEachRow({}, row => void rows.push(row));
  return rows;
}

test('parseCsv returns every cell and line number wherever the chunk boundaries fall', async () => {
  const noteArbitrary = fc.string({ unit: fc.constantFrom('a', '"', ',', '\n', 'é', '🙂'), maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(noteArbitrary, { minLength: 1, maxLength: 7 }),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.constantFrom(',', ';', ', '),
      async (noteCycle, lineBreak, delimiter) => {
        let lineNumber = 2;
        const expectedRows = Array.from({ length: 5000 }, (_, index) => {
          const note = noteCycle[index % noteCycle.length];
          const row = { lineNumber, cells: ['2026-09-14', String(index), note] };
          lineNumber += note.split('\n').length;
          return row;
        });
        const text = Papa.unparse([['Date', 'Cough', 'Notes'], ...expectedRows.map(row => row.cells)], {
          delimiter,
          newline: '\n',
          quotes: true,
        });
        expect(JSON.stringify(await listRows(text.replaceAll('\n', lineBreak))) === JSON.stringify(expectedRows)).toBe(
          true,
        );
      },
    ),
    { numRuns: 30 },
  );
});

test.each(
  [
    ['a quotation mark that stays open for 20 MB', `Date,Notes\n2026-09-14,"${'x'.repeat(20e6)}`, 'Line 2 is too long'],
    ['500,001 rows', `Date,Cough\n${'2026-09-14,1\n'.repeat(500_001)}`, 'more than 500,000 rows'],
    ['501 columns', `Date${',Cough'.repeat(500)}\n2026-09-14,1`, 'more than 500 columns'],
  ].map(([name, text, expectedMessage]) => ({ name, text, expectedMessage })),
)('parseCsv refuses $name', async ({ text, expectedMessage }) => {
  await expect(parseCsv(text)).rejects.toThrow(expectedMessage);
});

test('parseCsv cuts a header of 90,000 brackets to the length that patterns scan', async () => {
  expect((await parseCsv(`Date,${'('.repeat(90_000)}\n2026-09-14,1`)).headers).toEqual(['Date', '('.repeat(200)]);
});
