import { DATA_PATH } from './dataPath';
import { HISTORY_PATH } from './historyPath';
import { INSIGHTS_PATH } from './insightsPath';
import { LOGGING_PATH } from './loggingPath';
import { REPORT_PATH } from './reportPath';
import type { NavigationStep } from './steps';
import { TREATMENT_PATH } from './treatmentPath';

export type { NavigationStep };

/** Paths through every screen and dialog of a sample journal. Each starts on Today and ends on a tab. */
export const NAVIGATION_PATHS: Record<string, NavigationStep[]> = {
  logging: LOGGING_PATH,
  history: HISTORY_PATH,
  insights: INSIGHTS_PATH,
  treatments: TREATMENT_PATH,
  reports: REPORT_PATH,
  data: DATA_PATH,
};
