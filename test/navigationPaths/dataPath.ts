import { IMPORT_STEPS } from './importSteps';
import { OPEN_MORE, visitDialog, visitScreen } from './steps';

export const DATA_PATH = [
  OPEN_MORE,
  ...visitScreen(
    'Backup & restore',
    'backup',
    ...visitDialog('Back up now', 'recovery code'),
    ...visitScreen('Restore a backup', 'restore'),
  ),
  ...IMPORT_STEPS,
  ...visitScreen(
    'Settings',
    'settings',
    ...visitScreen('Custom symptoms and triggers', 'custom lists'),
    ...visitScreen('Privacy policy', 'privacy policy'),
    ...visitScreen('Disclaimer', 'disclaimer'),
    ...visitScreen('Credits and licences', 'credits', ...visitDialog('axios', 'licence')),
    ...visitScreen('Error log', 'error log'),
    ...visitScreen('Delete all data', 'delete all data'),
  ),
];
