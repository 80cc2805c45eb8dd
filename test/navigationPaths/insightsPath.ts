import { activate, visitDialog } from './steps';

export const INSIGHTS_PATH = [
  activate('tab', 'Insights'),
  activate('radio', '90 days', 'insights'),
  ...visitDialog('Show values', 'chart values'),
  ...visitDialog('Other symptoms', 'charted symptoms'),
  ...visitDialog('Lungs', 'timeline row'),
];
