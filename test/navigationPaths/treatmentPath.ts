import { activateControl, DISCARD_FORM, OPEN_MORE, pressButton, visitDialog, visitForm, visitScreen } from './steps';

export const TREATMENT_PATH = [
  { ...OPEN_MORE, view: 'more' },
  ...visitScreen(
    'Meds & courses',
    'treatments',
    pressButton('Add medication'),
    activateControl('radio', 'Certain days', 'medication form'),
    activateControl('radio', 'Every few weeks', 'infusion form'),
    ...DISCARD_FORM,
    ...visitScreen(
      'Methotrexate',
      'medication',
      ...visitDialog('Stop', 'stop medication'),
      ...visitForm('Record earlier', 'earlier intake'),
      ...visitForm('Change dose', 'dose change'),
    ),
    ...visitScreen(/^Prednisone [\d.]+ .*last recorded/, 'steroid', ...visitDialog('Times of day', 'steroid times')),
    ...visitForm('Add course', 'course form'),
    ...visitScreen(
      /^Prednisone taper, Since/,
      'course',
      ...visitDialog('Hold this step', 'hold step'),
      ...visitScreen(
        'Review days with no record',
        'dose review',
        ...visitDialog('No, I stopped', 'stop date'),
        ...visitForm('It changed', 'earlier doses'),
      ),
      pressButton('Edit plan', 'taper plan'),
      ...visitDialog('Preview plan', 'plan preview'),
      pressButton('Cancel'),
    ),
  ),
  ...visitScreen('Reminders', undefined, activateControl('switch', 'Weekly FSS check-in', 'reminders')),
];
