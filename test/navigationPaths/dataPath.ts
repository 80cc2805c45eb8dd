import { BEARABLE_CSV } from '../fixtures/importFiles';
import { OPEN_MORE, press, visitDialog, visitScreen } from './steps';

export const DATA_PATH = [
  OPEN_MORE,
  ...visitScreen(
    'Backup & restore',
    'backup',
    ...visitDialog('Back up now', 'recovery code'),
    ...visitScreen('Restore a backup', 'restore'),
  ),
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
  ...visitScreen(
    'Settings',
    'settings',
    ...visitScreen('Custom symptoms and triggers', 'custom lists'),
    ...visitScreen('Disclaimer', 'disclaimer'),
    ...visitScreen('Credits and licences', 'credits', ...visitDialog('axios', 'licence')),
    ...visitScreen('Error log', 'error log'),
    ...visitScreen('Delete all data', 'delete all data'),
  ),
];
