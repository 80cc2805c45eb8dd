import fs from 'node:fs';

import { RECOVERY_CODE } from '../backup/archiveFiles';
import { BACKUP_FILE_NAME, FORMATS_DIRECTORY } from '../fixtures/formats/fixturePaths';
import { IMPORT_STEPS } from './importSteps';
import { activateControl, enterText, OPEN_MORE, pressButton, visitDialog, visitScreen } from './steps';

/** Its medications differ from those of the sample journal, so its preview has questions. */
const BACKUP_FILE = {
  name: BACKUP_FILE_NAME,
  bytes: fs.readFileSync(`${FORMATS_DIRECTORY}/schema-1-archive-1/${BACKUP_FILE_NAME}`),
};

export const DATA_PATH = [
  OPEN_MORE,
  ...visitScreen(
    'Backup & restore',
    'backup',
    ...visitDialog('Back up now', 'recovery code'),
    ...visitScreen(
      'Restore a backup',
      'restore',
      { ...pressButton('Choose file'), file: BACKUP_FILE },
      { ...enterText('Recovery code', RECOVERY_CODE), view: 'restore code' },
      pressButton('Open backup'),
      activateControl('radio', 'On this phone', 'restore preview'),
      pressButton('Back'),
    ),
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
