import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { useIsMotionReduced } from '../../../component/theme/useIsMotionReduced';
import { BackupScreen } from '../../backup/BackupScreen';
import { RepairResultScreen } from '../../backup/repair/RepairResultScreen';
import { RestoreScreen } from '../../backup/restore/RestoreScreen';
import { EventFormScreen } from '../../care/event/EventFormScreen';
import { EventsScreen } from '../../care/event/EventsScreen';
import { ProfileFormScreen } from '../../care/profile/ProfileFormScreen';
import { MedicalSummaryScreen } from '../../care/summary/MedicalSummaryScreen';
import { TestMeasureScreen } from '../../care/testResult/TestMeasureScreen';
import { TestResultFormScreen } from '../../care/testResult/TestResultFormScreen';
import { TestResultsScreen } from '../../care/testResult/TestResultsScreen';
import { VisitFormScreen } from '../../care/visit/VisitFormScreen';
import { VisitsScreen } from '../../care/visit/VisitsScreen';
import { ExportScreen } from '../../export/ExportScreen';
import { ReportPreviewScreen } from '../../export/ReportPreviewScreen';
import { ImportScreen } from '../../import/ImportScreen';
import { ByDoseScreen } from '../../insights/ByDoseScreen';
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
import { CourseScreen } from '../../treatment/course/CourseScreen';
import { DoseEditorScreen } from '../../treatment/dose/DoseEditorScreen';
import { SteroidScreen } from '../../treatment/dose/SteroidScreen';
import { DoseReviewScreen } from '../../treatment/doseReview/DoseReviewScreen';
import { EarlierDosesScreen } from '../../treatment/doseReview/EarlierDosesScreen';
import { IntakeFormScreen } from '../../treatment/medication/IntakeFormScreen';
import { MedicationScreen } from '../../treatment/medication/MedicationScreen';
import { MedicationFormScreen } from '../../treatment/medicationForm/MedicationFormScreen';
import { TreatmentsScreen } from '../../treatment/overview/TreatmentsScreen';
import { RemindersScreen } from '../../treatment/reminders/RemindersScreen';
import { TaperPlanScreen } from '../../treatment/taper/TaperPlanScreen';
import { FatigueRatingScreen } from '../../watch/FatigueRatingScreen';
import { FirstLaunchScreen } from '../firstLaunch/FirstLaunchScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParams>();

/** Dismisses an earlier toast, because "Entry saved" above a new form would suggest that this one is saved. */
function FormLayout({ children }: PropsWithChildren): ReactNode {
  const { dismissToast } = useFeedback();
  useEffect(dismissToast, [dismissToast]);
  return children;
}

/** Metro inlines each import at its use, so `getComponent` evaluates a screen's modules when it first opens. */
export function RootStack(): ReactNode {
  const { firstLaunchCompletedAt } = useSettings();
  const isMotionReduced = useIsMotionReduced();
  const isFirstLaunch = firstLaunchCompletedAt === null;
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        cardOverlayEnabled: false,
        animation: isMotionReduced ? 'none' : undefined,
      }}
    >
      {isFirstLaunch ? (
        <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Photos" getComponent={() => PhotosScreen} />
          <Stack.Screen name="Steroid" getComponent={() => SteroidScreen} />
          <Stack.Screen name="DoseReview" getComponent={() => DoseReviewScreen} />
          <Stack.Screen name="ByDose" getComponent={() => ByDoseScreen} />
          <Stack.Screen name="Course" getComponent={() => CourseScreen} />
          <Stack.Screen name="Treatments" getComponent={() => TreatmentsScreen} />
          <Stack.Screen name="Medication" getComponent={() => MedicationScreen} />
          <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
          <Stack.Screen name="Visits" getComponent={() => VisitsScreen} />
          <Stack.Screen name="TestResults" getComponent={() => TestResultsScreen} />
          <Stack.Screen name="TestMeasure" getComponent={() => TestMeasureScreen} />
          <Stack.Screen name="Events" getComponent={() => EventsScreen} />
          <Stack.Screen name="MedicalSummary" getComponent={() => MedicalSummaryScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="ReportPreview" getComponent={() => ReportPreviewScreen} />
          <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
          <Stack.Screen name="RepairResult" getComponent={() => RepairResultScreen} />
          <Stack.Screen name="Import" getComponent={() => ImportScreen} />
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
            <Stack.Screen name="TaperPlan" getComponent={() => TaperPlanScreen} />
            <Stack.Screen name="MedicationForm" getComponent={() => MedicationFormScreen} />
            <Stack.Screen name="IntakeForm" getComponent={() => IntakeFormScreen} />
            <Stack.Screen name="VisitForm" getComponent={() => VisitFormScreen} />
            <Stack.Screen name="TestResultForm" getComponent={() => TestResultFormScreen} />
            <Stack.Screen name="EventForm" getComponent={() => EventFormScreen} />
            <Stack.Screen name="ProfileForm" getComponent={() => ProfileFormScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen name="Restore" navigationKey={String(isFirstLaunch)} getComponent={() => RestoreScreen} />
      <Stack.Screen
        name="PrivacyPolicy"
        navigationKey={String(isFirstLaunch)}
        getComponent={() => PrivacyPolicyScreen}
      />
    </Stack.Navigator>
  );
}
