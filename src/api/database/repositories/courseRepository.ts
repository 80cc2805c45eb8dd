import type { TreatmentCourse } from '../../../utils/course/types';
import { createRecordRepository } from '../recordRepository';

type CourseRow = { id: string; name: string; start_date: string; end_date: string | null; taper_notes: string };

export const courseRepository = createRecordRepository<TreatmentCourse, CourseRow>({
  table: 'treatment_course',
  toRow: ({ id, name, startDate, endDate, taperNotes }) => ({
    id,
    name,
    start_date: startDate,
    end_date: endDate,
    taper_notes: taperNotes,
  }),
  fromRow: row => ({
    id: row.id,
    name: row.name,
    startDate: row.start_date,
    endDate: row.end_date,
    taperNotes: row.taper_notes,
  }),
});
