import { BEARABLE_CSV } from './fixtures/importFiles';

/** One user action. `view` names the screen or dialog that it leads to, where that is worth checking. */
export interface NavigationStep {
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'textbox';
  name: RegExp;
  /** Typed into a textbox. */
  text?: string;
  /** The content of the file chosen in the picker that the step opens. */
  csvText?: string;
  view?: string;
}

/** A string matches a whole accessible name, or its part before a comma. */
function activate(role, name, view?): NavigationStep {
  return { role, name: typeof name === 'string' ? new RegExp(`^${name}(,|$)`) : name, view };
}

const press = (name, view?) => activate('button', name, view);
const enterText = (name, text) => ({ ...activate('textbox', name), text });
const visitDialog = (name, view) => [press(name, view), press('Close')];
const visitForm = (name, view) => [press(name, view), press('Cancel')];
const visitScreen = (name, view, ...steps) => [press(name, view), ...steps, press('Back')];
const visitRecord = (kind, name, view) => [press(/^Type/), activate('radio', kind), ...visitForm(name, view)];
const DISCARD_FORM = [press('Cancel'), press('Discard')];
const OPEN_MORE = activate('tab', 'More');

/** Paths through every screen and dialog of a sample journal. Each starts on Today and ends on a tab. */
export const NAVIGATION_PATHS: Record<string, NavigationStep[]> = {
  logging: [
    activate('tab', 'Today', 'today'),
    press('Log symptom'),
    press('Save', 'entry form with errors'),
    press('All symptoms', 'all symptoms'),
    press('Add custom symptom', 'custom symptom'),
    enterText('Name', 'Zygomatic tingling'),
    press('Add symptom'),
    press(/change date and time/),
    activate('checkbox', 'Lungs'),
    activate('checkbox', 'Skin'),
    activate('radio', 'Grade 3'),
    enterText('Notes', 'Quokka-shaped patch'),
    ...visitDialog('New trigger', 'new trigger'),
    ...visitDialog('Add photo', 'camera'),
    press('Cancel', 'discard question'),
    press('Keep editing', 'entry form'),
    press('Save', 'toast'),
    ...visitForm(/^Log again: Zygomatic/, 'log again'),
    ...visitForm('FSS check-in', 'FSS check-in'),
  ],
  history: [
    activate('tab', 'History', 'history'),
    ...visitDialog('Organ', 'organ filter'),
    ...visitDialog('Dates', 'date filter'),
    ...visitRecord('Steroid doses', /^Prednisone .* mg, \d/, 'dose editor'),
    ...visitRecord('Fatigue ratings', /^Fatigue now/, 'fatigue rating editor'),
    ...visitRecord('Medications', /\d, Taken/, 'intake editor'),
    ...visitRecord('FSS check-ins', /^FSS check-in, /, 'FSS editor'),
  ],
  insights: [
    activate('tab', 'Insights'),
    activate('radio', '90 days', 'insights'),
    ...visitDialog('Show values', 'chart values'),
    ...visitDialog('Other symptoms', 'charted symptoms'),
    ...visitDialog('Lungs', 'timeline row'),
  ],
  treatments: [
    { ...OPEN_MORE, view: 'more' },
    ...visitScreen(
      'Meds & courses',
      'treatments',
      press('Add medication'),
      activate('radio', 'Certain days', 'medication form'),
      ...DISCARD_FORM,
      ...visitScreen('Methotrexate', 'medication', ...visitDialog('Stop', 'stop medication')),
      ...visitForm('Add course', 'course form'),
      ...visitScreen(
        /^Prednisone taper, Since/,
        'course',
        ...visitDialog('Hold this step', 'hold step'),
        ...visitForm('Review days with no record', 'unrecorded doses'),
        press('Edit plan', 'taper plan'),
        ...visitDialog('Preview plan', 'plan preview'),
        press('Cancel'),
      ),
    ),
    ...visitScreen('Reminders', undefined, activate('switch', 'Weekly FSS check-in', 'reminders')),
  ],
  reports: [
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
  ],
  data: [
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
      ...visitScreen('Delete all data', 'delete all data'),
    ),
  ],
};
