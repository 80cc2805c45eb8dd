import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createWorkbook } from '../../../../test/fixtures/createWorkbook';
import { readWorkbook } from './readWorkbook';

const SHEET_NAMES = ['A', 'B', 'C', 'D', 'E', 'F'];
/** Two such sheets fit in a batch. */
const PADDING = 'x'.repeat(30_000);

/** Returns six sheets in three batches, with their parts in reverse order and `replacements` applied to paths and XML. */
function createBatchedWorkbook(replacements = []) {
  const replaceText = text => replacements.reduce((result, pair) => result.replaceAll(...pair), text);
  const bytes = createWorkbook(
    Object.fromEntries(SHEET_NAMES.map(name => [name, [[name, { serial: 1, format: 'date' }, 'Übel', PADDING]]])),
  );
  const parts = Object.entries(unzipSync(bytes)).reverse();
  return zipSync(
    Object.fromEntries(parts.map(([path, part]) => [replaceText(path), strToU8(replaceText(strFromU8(part)))])),
  );
}

test('readWorkbook applies shared strings and the 1904 system in every batch, and keeps the order of the tabs', async () => {
  const bytes = zipSync({
    ...unzipSync(
      createBatchedWorkbook([
        ['t="inlineStr"><is><t>Übel</t></is>', 't="s"><v>0</v>'],
        ['<sheets>', '<workbookPr date1904="1"/><sheets>'],
      ]),
    ),
    'xl/sharedStrings.xml': strToU8('<sst><si><t>Müde</t></si></sst>'),
  });
  expect(await readWorkbook(bytes, {})).toEqual(
    SHEET_NAMES.map(sheet => ({ sheet, data: [[sheet, new Date('1904-01-02'), 'Müde', PADDING]] })),
  );
});

test.each([
  ['omits a chart sheet', ['worksheet" Target="worksheets/sheet2', 'chartsheet" Target="chartsheets/sheet1'], 'ACDEF'],
  ['reads sheets outside xl/worksheets', ['worksheets/', ''], 'ABCDEF'],
])('readWorkbook %s', async (_title, replacement, expectedNames) => {
  const sheets = await readWorkbook(createBatchedWorkbook([replacement]), {});
  expect(sheets.map(({ sheet }) => sheet).join('')).toBe(expectedNames);
});

test('readWorkbook cancelled halfway rejects with AbortError before it reaches a damaged last batch', async () => {
  const bytes = createBatchedWorkbook([['t="inlineStr"><is><t>A</t></is>', 't="s"><v>9</v>']]);
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: fraction => fraction > 0.5 && controller.abort() };
  await expect(readWorkbook(bytes, task)).rejects.toMatchObject({ name: 'AbortError' });
  await expect(readWorkbook(bytes, {})).rejects.toThrow('damaged');
});

test.each([
  ['201 sheets', 201, [[1]], 'more than 200 sheets'],
  ['1,000,000 cells in each of 3 batches', 6, Object.assign([[PADDING]], { 999: Array(500).fill(1) }), 'far below'],
])('readWorkbook refuses %s', async (_title, sheetCount, rows, expectedMessage) => {
  const bytes = createWorkbook(Object.fromEntries(Array.from({ length: sheetCount }, (_, index) => [index, rows])));
  await expect(readWorkbook(bytes, {})).rejects.toThrow(expectedMessage);
});
