import { activate, press, visitDialog, visitScreen } from './steps';

export const INSIGHTS_PATH = [
  activate('tab', 'Insights'),
  activate('radio', '90 days', 'insights'),
  ...visitDialog('Show values', 'chart values'),
  ...visitDialog('Choose rows', 'timeline rows'),
  activate('radio', 'Dates', 'insights dates'),
  press('Close'),
  ...visitScreen('By dose', 'by dose'),
  ...visitDialog('Lungs', 'timeline row'),
];
