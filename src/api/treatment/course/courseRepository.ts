import type { DateRange } from '../../../utils/date/types';
import type { TreatmentCourse } from '../../../utils/treatment/course/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';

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

/** Returns every course, latest start first. */
export function listAllCourses(executor: SqlExecutor): Promise<TreatmentCourse[]> {
  return courseRepository.selectRecords(executor, 'ORDER BY start_date DESC, id DESC');
}

/** Returns the courses that overlap `range`, ordered by start date. */
export function listCourses(executor: SqlExecutor, range: DateRange): Promise<TreatmentCourse[]> {
  return courseRepository.selectRecords(
    executor,
    'WHERE start_date <= ? AND (end_date IS NULL OR end_date >= ?) ORDER BY start_date, id',
    [range.endDate, range.startDate],
  );
}
