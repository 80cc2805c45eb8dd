import type { DateRange, Instant, LocalDate } from '../date/types';
import type { RecordKind, RecordReference } from '../record/recordKinds';
import type { ReminderSettings } from '../treatment/reminders/reminderSettings';

export type RestoreSide = 'phone' | 'backup';

/** `both` keeps two medications of one name apart. */
export type RestoreAnswer = RestoreSide | 'both';

/** A difference between the phone and the backup that only the user can settle. Its text is user-facing. */
export interface RestoreQuestion {
  id: string;
  title: string;
  options: { value: RestoreAnswer; label: string; description: string }[];
}

/** Every record of a list if `isAllSelected`, or else none, with the state of each of `toggledIds` reversed. */
export interface RecordSelection {
  isAllSelected: boolean;
  toggledIds: string[];
}

export interface RestoreChoices {
  /** By question id. */
  answers: Record<string, RestoreAnswer>;
  /** By the side that deleted them: which records to bring back to the phone, and which to delete as the backup did. */
  selections: Record<RestoreSide, RecordSelection>;
}

const NO_RECORDS: RecordSelection = { isAllSelected: false, toggledIds: [] };

export const NO_CHOICES: RestoreChoices = { answers: {}, selections: { phone: NO_RECORDS, backup: NO_RECORDS } };

export interface DeletedRecord extends RecordReference {
  date: LocalDate;
  title: string;
  details: string;
}

export interface DeletedRecords {
  totalCount: number;
  /** The latest of them. */
  records: DeletedRecord[];
}

/** A change to what is due or planned from today on, in user-facing lines. */
export interface TreatmentChange {
  id: string;
  title: string;
  before: string[];
  after: string[];
  /** A short form of `after`, for a journal that has nothing to compare it with. */
  summaryLines: string[];
}

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  deletedCount: number;
}

/** What a merge does under one set of choices. */
export interface MergeOutcome {
  counts: MergeCounts;
  questions: RestoreQuestion[];
  treatmentChanges: TreatmentChange[];
  /** A sentence for each record, or part of one, that is combined or left out. */
  omissions: string[];
  /** By the side that deleted them. */
  deletedRecords: Record<RestoreSide, DeletedRecords>;
}

export interface RestorePreview extends MergeOutcome {
  choices: RestoreChoices;
  /** Whether the phone has no record yet. */
  isNewJournal: boolean;
  createdAt: Instant;
  /** Null if the archive has no dated record. */
  range: DateRange | null;
  /** Kinds without records are omitted. */
  recordCounts: { kind: RecordKind; count: number }[];
  photoCount: number;
}

/** What the backup had outside its database, and the phone did not take over by itself. */
export interface SettingsOffer {
  isAppLockOffered: boolean;
  offeredReminders: Partial<ReminderSettings> | null;
  hasOtherRecoveryCode: boolean;
}

export interface RestoreResult extends MergeCounts, SettingsOffer {
  /** The number of photo files that were added. */
  photoCount: number;
}
