import {
  createSideOptions,
  describeDatedPeriod,
  describeRemainingPeriods,
} from '../../../utils/backup/describeTreatment';
import { getRemainingScheduleKey, listRemainingPeriods } from '../../../utils/backup/mergePeriods';
import type { MedicationPair } from '../../../utils/backup/pairMedications';
import type { RestoreAnswer, RestoreSide } from '../../../utils/backup/types';
import type { Instant } from '../../../utils/date/types';
import { isSameJson } from '../../../utils/form/isSameJson';
import type { Medication, MedicationPeriod } from '../../../utils/treatment/medication/types';
import { askQuestion, type Merge } from './Merge';

/** One side's version of a medication. */
export interface MedicationVersion {
  medication: Medication;
  updatedAt: Instant;
  periodVersions: Map<string, Instant>;
  /** The periods of the other side that this one deleted. */
  deletedPeriods: MedicationPeriod[];
}

export type MedicationVersions = Record<RestoreSide, MedicationVersion>;

/** A rename changes `updatedAt` too, and must not decide whose periods are current. */
function getLatestPeriodVersion({ periodVersions }: MedicationVersion): Instant {
  return Math.max(...periodVersions.values());
}

/** Returns a line for each remaining period of `medication` to which `other` gives another due date. */
function describeMovedDueDates(medication: Medication, other: Medication, { dateFormatter, today }: Merge): string[] {
  return listRemainingPeriods(medication, today)
    .filter(({ id, dueDate }) => other.periods.some(period => period.id === id && period.dueDate !== dueDate))
    .flatMap(({ dueDate }) => (dueDate ? `Due date set to ${dateFormatter.formatMediumDate(dueDate)}` : []));
}

/** Returns the side that decides the medication from today on. It asks unless both sides agree. */
export function chooseMedicationSide(
  merge: Merge,
  match: MedicationPair['match'],
  { phone, backup }: MedicationVersions,
): RestoreAnswer {
  if (match === 'history') return 'phone';
  const { today } = merge;
  const phoneDueLines = describeMovedDueDates(phone.medication, backup.medication, merge);
  const backupDueLines = describeMovedDueDates(backup.medication, phone.medication, merge);
  const isScheduleEqual =
    isSameJson(getRemainingScheduleKey(phone.medication, today), getRemainingScheduleKey(backup.medication, today)) &&
    isSameJson(phoneDueLines, backupDueLines);
  if (match !== 'name' && isScheduleEqual && backup.deletedPeriods.length === 0) {
    // A period that was deleted here, by the user or by an earlier restore, must not return unasked.
    if (match !== 'record' || phone.deletedPeriods.length > 0) return 'phone';
    return getLatestPeriodVersion(backup) > getLatestPeriodVersion(phone) ? 'backup' : 'phone';
  }
  const remainingPeriods = listRemainingPeriods(phone.medication, today);
  const pastPeriods = backup.deletedPeriods.filter(period => !remainingPeriods.includes(period));
  const options = createSideOptions({
    phone: [
      ...pastPeriods.map(period => describeDatedPeriod(period, merge)),
      ...describeRemainingPeriods(phone.medication, merge),
      ...phoneDueLines,
    ],
    backup: [
      ...describeRemainingPeriods(backup.medication, merge),
      ...backupDueLines,
      ...backup.deletedPeriods.map(period => `Deleted: ${describeDatedPeriod(period, merge)}`),
    ],
  });
  if (match === 'name') {
    options.push({
      value: 'both',
      label: 'Both',
      description: 'They stay two medications, each with its own doses due.',
    });
  }
  return askQuestion(merge, {
    id: `medication-${backup.medication.id}`,
    title: `Which is right for ${phone.medication.name}?`,
    options,
  });
}
