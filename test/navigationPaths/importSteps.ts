import { AMBIGUOUS_CSV, BEARABLE_CSV } from '../fixtures/importFiles';
import { activate, press, visitDialog, visitScreen } from './steps';

/** Starts and ends on More. */
export const IMPORT_STEPS = [
  ...visitScreen(
    'Import',
    'import',
    { ...press('Choose a file'), csvText: AMBIGUOUS_CSV },
    activate('radio', 'Prednisolone', 'import questions'),
    press('Cancel'),
    press('Discard'),
    { ...press('Choose a file'), csvText: BEARABLE_CSV },
    ...visitDialog(/^Cramp/, 'import symptom'),
    press('weekday', 'import column'),
    press('Close', 'import preview'),
    press(/^Import$/),
    press('Undo import'),
    press('Cancel', 'import result'),
  ),
];
