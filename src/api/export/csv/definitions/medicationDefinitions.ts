import { selectFromIntakePeriod } from '../../../treatment/medication/intakeRepository';
import { occurredAt, selectBoolean, selectName, updatedAt } from '../csvColumns';
import type { CsvDefinition } from '../csvDefinitions';
import { createFilteredScope, getTimedScope, matchOverlap } from '../csvScopes';

export const MEDICATION_DEFINITIONS: readonly CsvDefinition[] = [
  {
    fileName: 'medication_intakes.csv',
    table: 'medication_intake',
    getScope: getTimedScope,
    columns: {
      id: 'id',
      occurredAt,
      localDate: 'local_date',
      medicationId: selectFromIntakePeriod('id'),
      medicationName: selectName('medication', 'medication_id'),
      status: 'status',
      scheduledTime: 'scheduled_time',
      updatedAt,
      scheduledDate: 'scheduled_date',
      isExtra: selectBoolean('is_extra'),
    },
  },
  {
    fileName: 'medications.csv',
    table: 'medication_period',
    joinTables: ['medication'],
    getScope: createFilteredScope(
      ['start_date', 'id'],
      matchOverlap('end_date'),
      `EXISTS (SELECT 1 FROM medication_intake WHERE medication_id = medication_period.medication_id
        AND status IN ('taken', 'skipped') AND local_date BETWEEN ? AND ? AND ${selectFromIntakePeriod('id')} = medication_period.id)`,
    ),
    columns: {
      id: 'id',
      seriesId: 'medication_id',
      name: selectName('medication', 'medication_id'),
      dose: 'dose',
      frequency: 'frequency',
      schedule: 'schedule',
      startDate: 'start_date',
      stopDate: 'end_date',
      updatedAt,
      endKind: 'end_kind',
      endReason: 'end_reason',
      dueDate: 'due_date',
    },
  },
];
