import { activateControl, enterText, pressButton, visitDialog, visitRecord } from './steps';

export const HISTORY_PATH = [
  activateControl('tab', 'History', 'history'),
  pressButton('Coming up', 'coming plans'),
  pressButton('Coming up'),
  ...visitDialog('Organ', 'organ filter'),
  ...visitDialog('Dates', 'date filter'),
  pressButton('Calendar', 'calendar'),
  pressButton(/^(4 January|January 4,) 2027/, 'history at a day'),
  ...visitRecord('Steroid doses', /^Prednisone .* mg, \d/, 'dose editor'),
  ...visitRecord('Fatigue ratings', /^Fatigue now/, 'fatigue rating editor'),
  ...visitRecord('Medications', /\d, Taken/, 'intake editor'),
  ...visitRecord('FSS check-ins', /^FSS check-in, /, 'FSS editor'),
  pressButton(/^Type/),
  activateControl('radio', 'Day logs'),
  pressButton('Day log', 'expanded day log'),
  { ...enterText('Search notes and names', 'cough'), view: 'search' },
];
