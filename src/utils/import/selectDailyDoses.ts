import { groupBy } from '../collection/groupBy';
import { createImportIdFactory } from './createImportIdFactory';
import type { ParsedDose, SkippedRow } from './types';

export type DoseCandidate = Omit<ParsedDose, 'id'>;

/**
 * Reduces `candidates` to one dose per day. A 0 beside another amount is an unused column or row. Two different
 * amounts could be a split dose or a correction, so that day is reported and not guessed.
 */
export function selectDailyDoses(candidates: readonly DoseCandidate[], skippedRows: SkippedRow[]): ParsedDose[] {
  const candidatesByDate = groupBy(candidates, candidate => candidate.time.localDate);
  const createDoseId = createImportIdFactory('dose');
  return [...candidatesByDate].flatMap(([localDate, dayCandidates]) => {
    const takenDoses = dayCandidates.filter(candidate => candidate.doseMg > 0);
    const dose = takenDoses[0] ?? dayCandidates[0];
    if (takenDoses.every(other => other.drug === dose.drug && other.doseMg === dose.doseMg)) {
      return { ...dose, id: createDoseId(localDate, '00:00', dose.drug) };
    }
    for (const lineNumber of new Set(takenDoses.map(candidate => candidate.lineNumber))) {
      skippedRows.push({
        lineNumber,
        reason: 'The file gives different steroid doses for this day, so none is imported.',
      });
    }
    return [];
  });
}
