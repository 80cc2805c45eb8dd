import { ORGAN_NAMES, type OrganId } from '../../../utils/logging/entry/organs';
import { formatFssMean } from '../../../utils/logging/scales/fss';
import { NEVER_EDITED } from '../../database/recordRepository';
import type { SqlValue } from '../../platform/SqlDatabase';
import {
  LIST_SEPARATOR,
  selectBoolean,
  selectEntryList,
  selectName,
  selectOffsetTime,
  selectUtcTime,
  type CsvColumn,
} from './csvColumns';
import { createDatedScope, createFilteredScope, matchOverlap, matchReference, type ScopeFactory } from './csvScopes';

export interface CsvDefinition {
  fileName: string;
  table: string;
  /** The tables whose rows appear as list columns. */
  joinTables?: readonly string[];
  getScope: ScopeFactory;
  /** By header, in file order. */
  columns: Record<string, CsvColumn>;
}

const getTimedScope = createDatedScope('occurred_at', 'id');
const occurredAt = selectOffsetTime('occurred_at');
const updatedAt = selectUtcTime(`nullif(updated_at, ${NEVER_EDITED})`);
const organIds = selectEntryList('organ_id', 'entry_organ');

const CATALOG_FLAG_COLUMNS = { isCustom: selectBoolean('is_custom'), isHidden: selectBoolean('is_hidden') };

const REGIMEN_COLUMNS: CsvDefinition['columns'] = {
  drug: 'drug',
  doseMg: 'dose_mg',
  alternateDoseMg: 'alternate_dose_mg',
};

function formatOrganNames(ids: SqlValue): SqlValue {
  if (ids === null) return null;
  return String(ids)
    .split(LIST_SEPARATOR)
    .map(id => ORGAN_NAMES[id as OrganId])
    .join(LIST_SEPARATOR);
}

/**
 * One file per entity. docs/export-columns.md documents the columns.
 * A file precedes those that it refers to, so that a record saved during an export leaves no dangling id.
 */
export const CSV_DEFINITIONS: readonly CsvDefinition[] = [
  {
    fileName: 'symptom_entries.csv',
    table: 'symptom_entry',
    joinTables: ['entry_organ', 'entry_trigger'],
    getScope: getTimedScope,
    columns: {
      id: 'id',
      occurredAt,
      localDate: 'local_date',
      symptomId: 'symptom_id',
      symptomName: selectName('symptom', 'symptom_id'),
      severity: 'severity',
      organIds,
      organNames: { expression: organIds, formatValue: formatOrganNames },
      mmrc: 'mmrc',
      coughCharacter: 'cough_character',
      lesionType: 'lesion_type',
      sleepQuality: 'sleep_quality',
      triggerIds: selectEntryList('trigger_id', 'entry_trigger'),
      triggerNames: selectEntryList(selectName('symptom_trigger', 'trigger_id'), 'entry_trigger'),
      notes: 'notes',
      source: 'source',
      createdAt: selectUtcTime('created_at'),
      updatedAt,
    },
  },
  {
    fileName: 'photos.csv',
    table: 'photo',
    getScope: createFilteredScope(['entry_id', 'sort_index'], matchReference('symptom_entry', 'id = entry_id')),
    columns: {
      id: 'id',
      entryId: 'entry_id',
      localUri: 'relative_path',
      width: 'width',
      height: 'height',
      takenAt: `(SELECT ${selectOffsetTime('taken_at')} FROM symptom_entry WHERE id = entry_id)`,
    },
  },
  {
    fileName: 'symptom_free_days.csv',
    table: 'symptom_free_day',
    getScope: getTimedScope,
    columns: { id: 'id', markedAt: occurredAt, localDate: 'local_date', updatedAt },
  },
  {
    fileName: 'fss_check_ins.csv',
    table: 'fss_check_in',
    getScope: getTimedScope,
    columns: {
      id: 'id',
      takenAt: occurredAt,
      localDate: 'local_date',
      items: `replace(trim(items, '[]'), ',', '${LIST_SEPARATOR}')`,
      total: 'total',
      mean: { expression: 'total', formatValue: total => formatFssMean(Number(total)) },
      updatedAt,
    },
  },
  {
    fileName: 'fatigue_ratings.csv',
    table: 'fatigue_rating',
    getScope: getTimedScope,
    columns: { id: 'id', ratedAt: occurredAt, localDate: 'local_date', rating: 'rating', source: 'source', updatedAt },
  },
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
  {
    fileName: 'symptoms.csv',
    table: 'symptom',
    getScope: createFilteredScope(['name_key'], matchReference('symptom_entry', 'symptom_id = symptom.id')),
    columns: { id: 'id', name: 'name', isRespiratory: selectBoolean('is_respiratory'), ...CATALOG_FLAG_COLUMNS },
  },
  {
    fileName: 'organs.csv',
    table: 'organ',
    getScope: createFilteredScope(['id'], matchReference('entry_organ', 'organ_id = organ.id')),
    columns: {
      id: 'id',
      name: { expression: 'id', formatValue: formatOrganNames },
      lastUsedAt: selectUtcTime('last_used_at'),
    },
  },
  {
    fileName: 'triggers.csv',
    table: 'symptom_trigger',
    getScope: createFilteredScope(
      ['name_key'],
      `id IN (SELECT trigger_id FROM symptom_entry CROSS JOIN entry_trigger ON entry_id = symptom_entry.id
        WHERE local_date BETWEEN ? AND ?)`,
    ),
    columns: { id: 'id', name: 'name', ...CATALOG_FLAG_COLUMNS },
  },
  {
    fileName: 'test_measures.csv',
    table: 'test_measure',
    getScope: createFilteredScope(['name_key'], matchReference('test_result', 'measure_id = test_measure.id')),
    columns: { id: 'id', name: 'name', ...CATALOG_FLAG_COLUMNS },
  },
];
