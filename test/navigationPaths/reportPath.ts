import { OPEN_MORE, visitForm, visitScreen } from './steps';

export const REPORT_PATH = [
  OPEN_MORE,
  ...visitScreen(
    'Visits',
    'visits',
    ...visitForm('Add visit', 'visit form'),
    ...visitScreen('Prepare report', 'visit report'),
  ),
  ...visitScreen(
    'Test results',
    'test results',
    ...visitForm('Add test result', 'test result form'),
    ...visitScreen('FVC', 'test measure'),
  ),
  ...visitScreen('Photos', 'photos'),
  ...visitScreen('Export', 'export'),
];
