import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { EntryFormRequest } from '../../api/logging/entry/loadEntryForm';
import type { DateRange, LocalDate, LocalTime, RecordTime } from '../../utils/date/types';
import type { RangeSelection } from '../../utils/export/rangeSelection';
import type { ReportOptions } from '../../utils/export/types';
import type { HistoryFilter } from '../../utils/history/types';

export type TabParams = {
  /** `anchorId` is the id of the `ScrollAnchor` to scroll to. */
  Today: { anchorId?: string } | undefined;
  /** `date` opens the list at that day. */
  History: { filter?: HistoryFilter; date?: LocalDate } | undefined;
  Insights: undefined;
  More: undefined;
};

export type RootParams = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  /** Without `date` it opens today, or yesterday before 04:00. */
  DayLog: { date?: LocalDate } | undefined;
  EntryForm: EntryFormRequest | undefined;
  FssCheckIn: { checkInId: string } | undefined;
  FatigueRating: { ratingId: string };
  Photos: undefined;
  ByDose: { rangeSelection: RangeSelection };

  /** `time`, `drug` and `dose` preset a new record. `isDateUnknown` asks for the date first. Saving ticks `slotTime`. */
  DoseEditor:
    | {
        doseId?: string;
        time?: RecordTime;
        drug?: string;
        dose?: string;
        isDateUnknown?: boolean;
        slotTime?: LocalTime;
      }
    | undefined;
  Steroid: undefined;
  DoseReview: { range: DateRange };
  EarlierDoses: { range: DateRange; drug: string } | undefined;
  Course: { courseId: string };
  CourseForm: { courseId: string } | undefined;
  TaperPlan: { courseId: string; replaceFromDate?: LocalDate };

  Treatments: undefined;
  Medication: { medicationId: string };
  /** `medicationId` alone starts the next dose of that medication. With `periodId`, the form edits that period. */
  MedicationForm: { medicationId: string; periodId?: string } | undefined;
  IntakeForm: { intakeId: string; medicationId?: undefined } | { intakeId?: undefined; medicationId: string };
  Reminders: undefined;

  Visits: undefined;
  VisitForm: { visitId: string } | undefined;
  TestResults: undefined;
  TestMeasure: { measureId: string };
  TestResultForm: { resultId?: string; measureId?: string } | undefined;
  Events: undefined;
  EventForm: { eventId: string } | undefined;
  MedicalSummary: undefined;
  ProfileForm: undefined;
  Export: { visitId: string } | undefined;
  ReportPreview: { options: ReportOptions };

  Backup: undefined;
  Restore: undefined;
  RepairResult: undefined;
  Import: undefined;
  Settings: undefined;
  CustomLists: undefined;
  Disclaimer: undefined;
  PrivacyPolicy: undefined;
  Credits: undefined;
  ErrorLog: undefined;
  DeleteAllData: undefined;
};

export type RouteName = keyof RootParams;

export type RootScreenProps<Name extends RouteName> = StackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging requires an interface
    interface RootParamList extends RootParams {}
  }
}
