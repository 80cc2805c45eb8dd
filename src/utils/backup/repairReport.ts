import { formatRecordCount, RECORD_KIND_NAMES, type RecordKind } from '../record/recordKinds';
import { formatCount } from '../text/format';

export interface RecordLoss {
  kind: RecordKind;
  /** Null if the damage hides how many were lost. It is 0 if only parts of records were lost. */
  lostCount: number | null;
}

export interface RepairReport {
  isFileUnreadable: boolean;
  copiedRecordCount: number;
  recordLosses: RecordLoss[];
  hasLostNames: boolean;
  /** Whether a table that holds neither records nor names lost rows. */
  hasOtherLosses: boolean;
  /** The photo files whose entry or row was lost, by relative path. */
  orphanedPhotoPaths: string[];
}

function describeRecordLoss({ kind, lostCount }: RecordLoss): string {
  const [, pluralName] = RECORD_KIND_NAMES[kind];
  if (lostCount === null) return `Some ${pluralName} may be missing.`;
  return lostCount === 0
    ? `Some ${pluralName} may be missing details.`
    : `${formatRecordCount(kind, lostCount)} could not be read.`;
}

/** Returns a sentence for each thing that a repair could not read. */
export function listRepairLosses(report: RepairReport): string[] {
  const photoCount = report.orphanedPhotoPaths.length;
  return [
    report.isFileUnreadable && 'Nothing in the journal file could be read.',
    ...report.recordLosses.map(describeRecordLoss),
    report.hasLostNames && 'Names that you added for symptoms, triggers or tests may be missing.',
    report.hasOtherLosses && 'Unfinished drafts, remembered choices or your profile may be missing.',
    photoCount > 0 && `No entry was found for ${formatCount(photoCount, 'photo')}. No photo has been deleted.`,
  ].filter(sentence => sentence !== false);
}
