import type { LocalDate } from '../../date/types';
import type { DoseUnit } from '../../treatment/dose/doseUnits';
import type { SteroidSummary } from '../../treatment/dose/steroidSummary';
import type { SteroidDose, TaperStep } from '../../treatment/dose/types';
import type { Medication, MedicationOverview } from '../../treatment/medication/types';
import type { HealthEvent } from '../event/types';
import type { Profile } from '../profile/types';
import type { RecentResults } from '../testResult/types';

export interface TakingNow {
  date: LocalDate;
  steroid: SteroidSummary | null;
  /** The step of `date` if no record follows it yet, or else the plan's next change. */
  plannedStep: TaperStep | null;
  /** Those with a period on `date`. */
  medications: MedicationOverview[];
}

export interface MedicalSummary {
  today: LocalDate;
  doseUnit: DoseUnit;
  profile: Profile;
  profileEditedDate: LocalDate | null;
  takingNow: TakingNow;
  /** The latest "Only today" dose above 0, unless a regular dose was confirmed after it. */
  singleDayDose: SteroidDose | null;
  firstSteroidDate: LocalDate | null;
  medications: Medication[];
  /** Oldest first. */
  events: HealthEvent[];
  testResults: RecentResults[];
}

export interface SummaryRow {
  /** Precedes `text`, in bold. */
  boldPrefix?: string;
  text: string;
  /** Further columns on paper, and a second line on screen. */
  cells?: string[];
}

/** Rows that are shortened together, from the last, if the page is full. */
export interface SummaryPart {
  /** A part with a lower value is shortened first. */
  priority: 0 | 1 | 2;
  itemCount: number;
  /** Returns the rows of the first `visibleCount` items, and then one that counts the others. */
  listRows(visibleCount: number): SummaryRow[];
}

export interface SummarySection {
  /** Null for the box of what an emergency department reads first. */
  title: string | null;
  parts: SummaryPart[];
}

/** The text that the screen and the PDF share. */
export interface SummaryContent {
  identityRows: SummaryRow[];
  editedText: string | null;
  sections: SummarySection[];
}
