import type { AnalyticsScreen } from '../../utils/settings/analyticsEvents';
import type { RouteName, TabParams } from './routeParams';

/** Route names never leave the phone. Many routes share one generic name, so that no event reveals a topic. */
export const ANALYTICS_SCREENS_BY_ROUTE: Record<RouteName | keyof TabParams, AnalyticsScreen> = {
  FirstLaunch: 'home',
  Tabs: 'home',
  Today: 'home',
  History: 'list',
  Insights: 'charts',
  More: 'menu',
  DayLog: 'form',
  EntryForm: 'form',
  FssCheckIn: 'form',
  FatigueRating: 'form',
  DoseEditor: 'form',
  EarlierDoses: 'form',
  CourseForm: 'form',
  TaperPlan: 'form',
  MedicationForm: 'form',
  IntakeForm: 'form',
  VisitForm: 'form',
  TestResultForm: 'form',
  EventForm: 'form',
  ProfileForm: 'form',
  Photos: 'detail',
  Steroid: 'detail',
  DoseReview: 'detail',
  Course: 'detail',
  Treatments: 'detail',
  Medication: 'detail',
  Visits: 'detail',
  TestResults: 'detail',
  TestMeasure: 'detail',
  Events: 'detail',
  MedicalSummary: 'detail',
  Export: 'export',
  ReportPreview: 'export',
  Import: 'import',
  Backup: 'backup',
  Restore: 'backup',
  RepairResult: 'backup',
  Reminders: 'settings',
  Settings: 'settings',
  CustomLists: 'settings',
  Disclaimer: 'settings',
  Credits: 'settings',
  ErrorLog: 'settings',
  DeleteAllData: 'settings',
};

export function getAnalyticsScreen(routeName: string): AnalyticsScreen {
  return ANALYTICS_SCREENS_BY_ROUTE[routeName as RouteName];
}
