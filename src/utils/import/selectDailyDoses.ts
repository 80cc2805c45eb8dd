import { groupBy } from '../collection/groupBy';
import { resolveRecordTime } from '../date/recordTime';
import type { Clock } from '../date/types';
import { createImportIdFactory } from './importIds';
import type { ParsedDose, SkippedRow } from './types';

export type DoseCandidate = Omit<ParsedDose, 'id'>;

/** The day's last record wins, so a dose recorded in Firn at any hour replaces an imported one. */
const DOSE_TIME = '00:00';

function isRepetition(dose: DoseCandidate, other: DoseCandidate): boolean {
  return (
    other.drug === dose.drug &&
    other.doseMg === dose.doseMg &&
    other.time.instant === dose.time.instant &&
    other.lineNumber !== dose.lineNumber
  );
}

/**
 * Reduces `candidates` to one dose per day. A 0 beside another amount is an unused column or row. Amounts that differ
 * in size, time or column could be a split dose or a correction, so that day is reported and not guessed.
 */
export function selectDailyDoses(
  candidates: readonly DoseCandidate[],
  skippedRows: SkippedRow[],
  clock: Clock,
): ParsedDose[] {
  const candidatesByDate = groupBy(candidates, candidate => candidate.time.localDate);
  const createDoseId = createImportIdFactory('dose');
  return [...candidatesByDate].flatMap(([localDate, dayCandidates]) => {
    const takenDoses = dayCandidates.filter(candidate => candidate.doseMg > 0);
    const dose = takenDoses[0] ?? dayCandidates[0];
    if (takenDoses.slice(1).every(other => isRepetition(dose, other))) {
      return {
        ...dose,
        id: createDoseId(localDate, DOSE_TIME, dose.drug),
        time: resolveRecordTime(localDate, DOSE_TIME, clock),
      };
    }
    for (const lineNumber of new Set(takenDoses.map(candidate => candidate.lineNumber))) {
      skippedRows.push({
        lineNumber,
        reason: 'The file gives more than one steroid dose for this day, so its total is unclear.',
      });
    }
    return [];
  });
}
