/** Screen and event names are generic by design: none reveals a symptom, scale, drug or specialty. */
export const ANALYTICS_SCREENS = [
  'home',
  'list',
  'charts',
  'menu',
  'form',
  'detail',
  'export',
  'import',
  'backup',
  'settings',
] as const;

export const ANALYTICS_EVENTS = ['viewed', 'saved', 'deleted', 'shared', 'failed'] as const;

export type AnalyticsScreen = (typeof ANALYTICS_SCREENS)[number];
export type AnalyticsEvent = (typeof ANALYTICS_EVENTS)[number];
