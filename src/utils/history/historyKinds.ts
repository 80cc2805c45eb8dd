import type { HistoryKind } from './types';

export const HISTORY_KIND_NAMES: Record<HistoryKind, { singular: string; filterLabel: string }> = {
  entry: { singular: 'entry', filterLabel: 'Symptom entries' },
  'symptom-free-day': { singular: 'symptom-free day', filterLabel: 'Symptom-free days' },
  fss: { singular: 'check-in', filterLabel: 'FSS check-ins' },
  'fatigue-rating': { singular: 'fatigue rating', filterLabel: 'Fatigue ratings' },
  dose: { singular: 'dose record', filterLabel: 'Steroid doses' },
  intake: { singular: 'medication record', filterLabel: 'Medications' },
  'test-result': { singular: 'test result', filterLabel: 'Test results' },
};

export const HISTORY_KINDS = Object.keys(HISTORY_KIND_NAMES) as HistoryKind[];
