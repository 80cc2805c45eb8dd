import { activateControl, pressButton, visitDialog, visitScreen } from './steps';

export const INSIGHTS_PATH = [
  activateControl('tab', 'Insights'),
  activateControl('radio', '90 days', 'insights'),
  ...visitDialog('Show values', 'chart values'),
  ...visitDialog('Choose rows', 'timeline rows'),
  activateControl('radio', 'Dates', 'insights dates'),
  pressButton('Close'),
  ...visitScreen('By dose', 'by dose'),
  ...visitDialog('Lungs', 'timeline row'),
];
