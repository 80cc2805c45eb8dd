import { activate, visitDialog, visitRecord } from './steps';

export const HISTORY_PATH = [
  activate('tab', 'History', 'history'),
  ...visitDialog('Organ', 'organ filter'),
  ...visitDialog('Dates', 'date filter'),
  ...visitRecord('Steroid doses', /^Prednisone .* mg, \d/, 'dose editor'),
  ...visitRecord('Fatigue ratings', /^Fatigue now/, 'fatigue rating editor'),
  ...visitRecord('Medications', /\d, Taken/, 'intake editor'),
  ...visitRecord('FSS check-ins', /^FSS check-in, /, 'FSS editor'),
];
