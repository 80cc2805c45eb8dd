import { occurredAt, selectBoolean, selectName, updatedAt } from '../csvColumns';
import type { CsvDefinition } from '../csvDefinitions';
import { createFilteredScope, getTimedScope, matchOverlap } from '../csvScopes';

const REGIMEN_COLUMNS: CsvDefinition['columns'] = {
  drug: 'drug',
  doseMg: 'dose_mg',
  alternateDoseMg: 'alternate_dose_mg',
};

export const STEROID_DEFINITIONS: readonly CsvDefinition[] = [
  {
    fileName: 'steroid_doses.csv',
    table: 'steroid_dose',
    getScope: getTimedScope,
    columns: {
      id: 'id',
      effectiveAt: occurredAt,
      localDate: 'local_date',
      ...REGIMEN_COLUMNS,
      confirmedFromPrevious: selectBoolean('confirmed_from_previous'),
      source: 'source',
      updatedAt,
      confirmedUntilDate: 'max(local_date, ifnull(confirmed_until_date, local_date))',
      isSingleDay: selectBoolean('is_single_day'),
      isContinuationUnknown: selectBoolean('is_continuation_unknown'),
      scheduledTime: 'slot_time',
      status: 'slot_status',
    },
  },
  {
    fileName: 'taper_steps.csv',
    table: 'taper_step',
    getScope: createFilteredScope(['start_date', 'course_id'], matchOverlap('end_date')),
    columns: {
      courseId: 'course_id',
      courseName: selectName('treatment_course', 'course_id'),
      startDate: 'start_date',
      endDate: 'end_date',
      ...REGIMEN_COLUMNS,
    },
  },
  {
    fileName: 'treatment_courses.csv',
    table: 'treatment_course',
    getScope: createFilteredScope(
      ['start_date', 'id'],
      matchOverlap('end_date'),
      `id IN (SELECT course_id FROM taper_step WHERE ${matchOverlap('end_date')})`,
    ),
    columns: {
      id: 'id',
      name: 'name',
      startDate: 'start_date',
      endDate: 'end_date',
      taperNotes: 'taper_notes',
      updatedAt,
    },
  },
];
