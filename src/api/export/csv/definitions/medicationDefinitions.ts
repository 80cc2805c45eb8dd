import { occurredAt, selectName, updatedAt } from '../csvColumns';
import type { CsvDefinition } from '../csvDefinitions';
import { createFilteredScope, getTimedScope, matchOverlap, matchReference } from '../csvScopes';

export const MEDICATION_DEFINITIONS: readonly CsvDefinition[] = [
  {
    fileName: 'medication_intakes.csv',
    table: 'medication_intake',
    getScope: getTimedScope,
    columns: {
      id: 'id',
      occurredAt,
      localDate: 'local_date',
      medicationId: 'medication_id',
      medicationName: selectName('medication', 'medication_id'),
      status: 'status',
      scheduledTime: 'scheduled_time',
      updatedAt,
    },
  },
  {
    fileName: 'medications.csv',
    table: 'medication',
    getScope: createFilteredScope(
      ['start_date', 'id'],
      matchOverlap('stop_date'),
      matchReference('medication_intake', 'medication_id = medication.id'),
    ),
    columns: {
      id: 'id',
      seriesId: 'series_id',
      name: 'name',
      dose: 'dose',
      frequency: 'frequency',
      schedule: 'schedule',
      startDate: 'start_date',
      stopDate: 'stop_date',
      updatedAt,
    },
  },
];
