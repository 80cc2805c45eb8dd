import { activate, enterText, press, visitDialog, visitRecord } from './steps';

export const HISTORY_PATH = [
  activate('tab', 'History', 'history'),
  press('Coming up', 'coming plans'),
  press('Coming up'),
  ...visitDialog('Organ', 'organ filter'),
  ...visitDialog('Dates', 'date filter'),
  press('Calendar', 'calendar'),
  press(/^(4 January|January 4,) 2027/, 'history at a day'),
  ...visitRecord('Steroid doses', /^Prednisone .* mg, \d/, 'dose editor'),
  ...visitRecord('Fatigue ratings', /^Fatigue now/, 'fatigue rating editor'),
  ...visitRecord('Medications', /\d, Taken/, 'intake editor'),
  ...visitRecord('FSS check-ins', /^FSS check-in, /, 'FSS editor'),
  press(/^Type/),
  activate('radio', 'Day logs'),
  press('Day log', 'expanded day log'),
  { ...enterText('Search notes and names', 'cough'), view: 'search' },
];
