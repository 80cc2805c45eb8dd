import { BEARABLE_CSV } from '../fixtures/importFiles';
import { press, visitDialog, visitScreen } from './steps';

/** Starts and ends on More. */
export const IMPORT_STEPS = [
  ...visitScreen(
    'Import',
    'import',
    { ...press('Choose a CSV file'), csvText: BEARABLE_CSV },
    ...visitDialog(/^Cramp/, 'import symptom'),
    press('weekday', 'import column'),
    press('Close', 'import preview'),
    press(/^Import$/),
    press('Undo import'),
    press('Cancel', 'import result'),
  ),
];
