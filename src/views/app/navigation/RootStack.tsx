import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useIsMotionReduced } from '../../../component/theme/useIsMotionReduced';
import { RepairResultScreen } from '../../backup/repair/RepairResultScreen';
import { EventFormScreen } from '../../care/event/EventFormScreen';
import { EventsScreen } from '../../care/event/EventsScreen';
import { ProfileFormScreen } from '../../care/profile/ProfileFormScreen';
import { MedicalSummaryScreen } from '../../care/summary/MedicalSummaryScreen';
import { TestResultFormScreen } from '../../care/testResult/TestResultFormScreen';
import { VisitFormScreen } from '../../care/visit/VisitFormScreen';
import { VisitsScreen } from '../../care/visit/VisitsScreen';
import { CustomListsScreen } from '../../logging/customLists/CustomListsScreen';
import { DayLogScreen } from '../../logging/dayLog/DayLogScreen';
import { EntryFormScreen } from '../../logging/entryForm/EntryFormScreen';
import { FssCheckInScreen } from '../../logging/fssCheckIn/FssCheckInScreen';
import { PhotosScreen } from '../../logging/photos/PhotosScreen';
import type { RootParams } from '../../routes/routeParams';
import { CreditsScreen } from '../../settings/credits/CreditsScreen';
import { DeleteAllDataScreen } from '../../settings/deletion/DeleteAllDataScreen';
import { ErrorLogScreen } from '../../settings/diagnostics/ErrorLogScreen';
import { DisclaimerScreen } from '../../settings/disclaimer/DisclaimerScreen';
import { PrivacyPolicyScreen } from '../../settings/privacy/PrivacyPolicyScreen';
import { SettingsScreen } from '../../settings/SettingsScreen';
import { useSettings } from '../../settings/useSettings';
import { CourseFormScreen } from '../../treatment/course/CourseFormScreen';
import { DoseEditorScreen } from '../../treatment/dose/DoseEditorScreen';
import { SteroidScreen } from '../../treatment/dose/SteroidScreen';
import { DoseReviewScreen } from '../../treatment/doseReview/DoseReviewScreen';
import { EarlierDosesScreen } from '../../treatment/doseReview/EarlierDosesScreen';
import { IntakeFormScreen } from '../../treatment/medication/IntakeFormScreen';
import { MedicationScreen } from '../../treatment/medication/MedicationScreen';
import { MedicationFormScreen } from '../../treatment/medicationForm/MedicationFormScreen';
import { TreatmentsScreen } from '../../treatment/overview/TreatmentsScreen';
import { RemindersScreen } from '../../treatment/reminders/RemindersScreen';
import { FatigueRatingScreen } from '../../watch/FatigueRatingScreen';
import { FirstLaunchScreen } from '../firstLaunch/FirstLaunchScreen';
import { createLazyScreen } from './createLazyScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParams>();

// These screens import the chart, PDF, CSV or zip libraries, which must not be evaluated at launch.
const TaperPlanScreen = createLazyScreen(
  async () => (await import('../../treatment/taper/TaperPlanScreen')).TaperPlanScreen,
);
const CourseScreen = createLazyScreen(async () => (await import('../../treatment/course/CourseScreen')).CourseScreen);
const TestResultsScreen = createLazyScreen(
  async () => (await import('../../care/testResult/TestResultsScreen')).TestResultsScreen,
);
const TestMeasureScreen = createLazyScreen(
  async () => (await import('../../care/testResult/TestMeasureScreen')).TestMeasureScreen,
);
const ByDoseScreen = createLazyScreen(async () => (await import('../../insights/ByDoseScreen')).ByDoseScreen);
const ExportScreen = createLazyScreen(async () => (await import('../../export/ExportScreen')).ExportScreen);
const ReportPreviewScreen = createLazyScreen(
  async () => (await import('../../export/ReportPreviewScreen')).ReportPreviewScreen,
);
const BackupScreen = createLazyScreen(async () => (await import('../../backup/BackupScreen')).BackupScreen);
const ImportScreen = createLazyScreen(async () => (await import('../../import/ImportScreen')).ImportScreen);
const RestoreScreen = createLazyScreen(async () => (await import('../../backup/restore/RestoreScreen')).RestoreScreen);

/** Dismisses an earlier toast, because "Entry saved" above a new form would suggest that this one is saved. */
function FormLayout({ children }: PropsWithChildren): ReactNode {
  const { dismissToast } = useFeedback();
  useEffect(dismissToast, [dismissToast]);
  return children;
}

export function RootStack(): ReactNode {
  const { firstLaunchCompletedAt } = useSettings();
  const isMotionReduced = useIsMotionReduced();
  const isFirstLaunch = firstLaunchCompletedAt === null;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation: isMotionReduced ? 'none' : undefined }}
    >
      {isFirstLaunch ? (
        <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Photos" getComponent={() => PhotosScreen} />
          <Stack.Screen name="Steroid" getComponent={() => SteroidScreen} />
          <Stack.Screen name="DoseReview" getComponent={() => DoseReviewScreen} />
          <Stack.Screen name="ByDose" component={ByDoseScreen} />
          <Stack.Screen name="Course" component={CourseScreen} />
          <Stack.Screen name="Treatments" getComponent={() => TreatmentsScreen} />
          <Stack.Screen name="Medication" getComponent={() => MedicationScreen} />
          <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
          <Stack.Screen name="Visits" getComponent={() => VisitsScreen} />
          <Stack.Screen name="TestResults" component={TestResultsScreen} />
          <Stack.Screen name="TestMeasure" component={TestMeasureScreen} />
          <Stack.Screen name="Events" getComponent={() => EventsScreen} />
          <Stack.Screen name="MedicalSummary" getComponent={() => MedicalSummaryScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="RepairResult" getComponent={() => RepairResultScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="CustomLists" getComponent={() => CustomListsScreen} />
          <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
          <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
          <Stack.Screen name="ErrorLog" getComponent={() => ErrorLogScreen} />
          <Stack.Screen name="DeleteAllData" getComponent={() => DeleteAllDataScreen} />
          <Stack.Group
            screenOptions={{ ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false }}
            screenLayout={({ children }) => <FormLayout>{children}</FormLayout>}
          >
            <Stack.Screen name="DayLog" getComponent={() => DayLogScreen} />
            <Stack.Screen name="EntryForm" getComponent={() => EntryFormScreen} />
            <Stack.Screen name="FssCheckIn" getComponent={() => FssCheckInScreen} />
            <Stack.Screen name="FatigueRating" getComponent={() => FatigueRatingScreen} />
            <Stack.Screen name="DoseEditor" getComponent={() => DoseEditorScreen} />
            <Stack.Screen name="EarlierDoses" getComponent={() => EarlierDosesScreen} />
            <Stack.Screen name="CourseForm" getComponent={() => CourseFormScreen} />
            <Stack.Screen name="TaperPlan" component={TaperPlanScreen} />
            <Stack.Screen name="MedicationForm" getComponent={() => MedicationFormScreen} />
            <Stack.Screen name="IntakeForm" getComponent={() => IntakeFormScreen} />
            <Stack.Screen name="VisitForm" getComponent={() => VisitFormScreen} />
            <Stack.Screen name="TestResultForm" getComponent={() => TestResultFormScreen} />
            <Stack.Screen name="EventForm" getComponent={() => EventFormScreen} />
            <Stack.Screen name="ProfileForm" getComponent={() => ProfileFormScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen name="Restore" navigationKey={String(isFirstLaunch)} component={RestoreScreen} />
      <Stack.Screen
        name="PrivacyPolicy"
        navigationKey={String(isFirstLaunch)}
        getComponent={() => PrivacyPolicyScreen}
      />
    </Stack.Navigator>
  );
}
