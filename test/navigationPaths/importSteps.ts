import { createWorkbook } from '../fixtures/createWorkbook';
import { AMBIGUOUS_CSV, BEARABLE_CSV } from '../fixtures/importFiles';
import { activate, DISCARD_FORM, press, visitDialog, visitForm, visitScreen } from './steps';

const WORKBOOK = createWorkbook({
  May: [
    ['Date', 'Item', 'Value'],
    ['2026-05-01', 'Coffee', 2],
  ],
  Key: [['0', 'none']],
});

const chooseFile = (name: string, content: string | Uint8Array, view?: string) => ({
  ...press('Choose a file', view),
  file: { name, bytes: Buffer.from(content) },
});

/** Starts and ends on More. */
export const IMPORT_STEPS = visitScreen(
  'Import',
  'import',
  chooseFile('diary.xlsx', WORKBOOK, 'import sheets'),
  ...visitForm('May', 'import rows question'),
  press('Cancel'),
  chooseFile('diary.csv', AMBIGUOUS_CSV),
  activate('radio', 'Prednisolone', 'import questions'),
  ...DISCARD_FORM,
  chooseFile('bearable.csv', BEARABLE_CSV),
  ...visitDialog(/^Cramp/, 'import symptom'),
  press('weekday', 'import column'),
  press('Close', 'import preview'),
  press(/^Import$/),
  press('Undo import'),
  press('Cancel', 'import result'),
  press('Undo import'),
  press('Remove records', 'import undone'),
);
