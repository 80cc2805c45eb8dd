import { activate, DISCARD_FORM, enterText, OPEN_MORE, press, visitDialog, visitForm, visitScreen } from './steps';

export const REPORT_PATH = [
  ...visitScreen('Medical summary', 'medical summary', ...visitForm('Edit profile', 'profile form')),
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
    press('Add test result', 'test result form'),
    activate('radio', 'FVC'),
    enterText('Value', '76'),
    press('Add another result', 'several test results'),
    ...DISCARD_FORM,
    ...visitScreen('FVC', 'test measure'),
  ),
  ...visitScreen('Photos', 'photos'),
  ...visitScreen(
    'Export',
    'export',
    activate('radio', 'All'),
    activate('switch', 'Photos'),
    ...visitDialog('Choose photos', 'photo choice'),
    ...visitScreen('Preview', 'report preview'),
  ),
  ...visitScreen(
    'Events',
    'events',
    press('Add event', 'event form'),
    activate('radio', 'Month', 'event form by month'),
    activate('radio', 'Day'),
    activate('radio', 'Infection'),
    press('Save'),
  ),
  activate('tab', 'Today'),
  ...visitDialog('End event', 'end of an event'),
];
