import { CATALOG_FLAG_COLUMNS, selectName, updatedAt } from '../csvColumns';
import type { CsvDefinition } from '../csvDefinitions';
import { createDatedScope, createFilteredScope, matchReference } from '../csvScopes';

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
    },
  },
];
