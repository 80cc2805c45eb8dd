import { CATALOG_FLAG_COLUMNS, selectName, updatedAt } from '../csvColumns';
import type { CsvDefinition } from '../csvDefinitions';
import { createDatedScope, createFilteredScope, matchOverlap, matchReference } from '../csvScopes';

export const CARE_DEFINITIONS: readonly CsvDefinition[] = [
  {
    fileName: 'test_results.csv',
    table: 'test_result',
    getScope: createDatedScope('id'),
    columns: {
      id: 'id',
      localDate: 'local_date',
      measureId: 'measure_id',
      measureName: selectName('test_measure', 'measure_id'),
      value: 'value',
      unit: 'unit',
      updatedAt,
      qualifier: 'qualifier',
    },
  },
  {
    fileName: 'test_measures.csv',
    table: 'test_measure',
    getScope: createFilteredScope(['name_key'], matchReference('test_result', 'measure_id = test_measure.id')),
    columns: { id: 'id', name: 'name', ...CATALOG_FLAG_COLUMNS },
  },
  {
    fileName: 'visits.csv',
    table: 'visit',
    getScope: createDatedScope('id'),
    columns: {
      id: 'id',
      localDate: 'local_date',
      specialty: 'specialty',
      questions: 'questions',
      notes: 'notes',
      updatedAt,
      localTime: 'local_time',
      clinician: 'clinician',
    },
  },
  {
    fileName: 'events.csv',
    table: 'health_event',
    getScope: createFilteredScope(['start_date', 'id'], matchOverlap('end_date')),
    columns: {
      id: 'id',
      kind: 'kind',
      title: 'title',
      startDate: 'start_date',
      endDate: 'end_date',
      datePrecision: 'date_precision',
      note: 'note',
      updatedAt,
    },
  },
  {
    fileName: 'profile.csv',
    table: 'profile_item',
    // The profile has no date, so it belongs to no range.
    getScope: range => ({
      ...createFilteredScope(['field', 'sort_index', 'id'])(null),
      condition: range ? 'FALSE' : 'TRUE',
    }),
    columns: { id: 'id', field: 'field', value: 'value', updatedAt },
  },
];
