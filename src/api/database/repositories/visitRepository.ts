import type { Specialty, Visit } from '../../../utils/visit/types';
import { createRecordRepository } from '../recordRepository';

type VisitRow = { id: string; local_date: string; specialty: Specialty; questions: string; notes: string };

export const visitRepository = createRecordRepository<Visit, VisitRow>({
  table: 'visit',
  toRow: ({ id, localDate, specialty, questions, notes }) => ({
    id,
    local_date: localDate,
    specialty,
    questions,
    notes,
  }),
  fromRow: ({ id, local_date, specialty, questions, notes }) => ({
    id,
    localDate: local_date,
    specialty,
    questions,
    notes,
  }),
});
