import { createWorkbook } from '../fixtures/createWorkbook';
import { AMBIGUOUS_CSV, BEARABLE_CSV } from '../fixtures/importFiles';
import { activateControl, DISCARD_FORM, pressButton, visitDialog, visitForm, visitScreen } from './steps';

const WORKBOOK = createWorkbook({
  May: [
    ['Date', 'Item', 'Value'],
    ['2026-05-01', 'Coffee', 2],
  ],
  Key: [['0', 'none']],
});

const chooseFile = (name: string, content: string | Uint8Array, view?: string) => ({
  ...pressButton('Choose a file', view),
  file: { name, bytes: Buffer.from(content) },
});

/** Starts and ends on More. */
export const IMPORT_STEPS = visitScreen(
  'Import',
  'import',
  chooseFile('diary.xlsx', WORKBOOK, 'import sheets'),
  ...visitForm('May', 'import rows question'),
  pressButton('Cancel'),
  chooseFile('diary.csv', AMBIGUOUS_CSV),
  activateControl('radio', 'Prednisolone', 'import questions'),
  ...DISCARD_FORM,
  chooseFile('bearable.csv', BEARABLE_CSV),
  ...visitDialog(/^Cramp/, 'import symptom'),
  pressButton('weekday', 'import column'),
  pressButton('Close', 'import preview'),
  pressButton(/^Import$/),
  pressButton('Undo import'),
  pressButton('Cancel', 'import result'),
  pressButton('Undo import'),
  pressButton('Remove records', 'import undone'),
);
