import type { DateRange, Instant, LocalDate } from '../date/types';
import type { RecordKind } from '../record/recordKinds';

/** How a record of an archive differs from this phone's journal. `deleted` means that it was deleted on this phone. */
export type ChangeStatus = 'missing' | 'newer' | 'deleted';

export interface DeletedRecord {
  id: string;
  kind: RecordKind;
  date: LocalDate;
  name: string | null;
}

export interface RestorePreview {
  createdAt: Instant;
  /** Null if the archive has no dated record. */
  range: DateRange | null;
  /** Kinds without records are omitted. */
  recordCounts: { kind: RecordKind; count: number }[];
  photoCount: number;
  changeCounts: Record<ChangeStatus, number>;
  /** The latest of the records that `changeCounts.deleted` counts. */
  deletedRecords: DeletedRecord[];
}

export interface RestoreOptions {
  shouldRestoreDeleted: boolean;
}

export interface RestoreResult {
  addedCount: number;
  updatedCount: number;
  /** The number of photo files that were added. */
  photoCount: number;
}
