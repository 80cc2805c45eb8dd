import { ORGAN_NAMES, type OrganId } from '../../../../utils/logging/entry/organs';
import { formatFssMean } from '../../../../utils/logging/scales/fss';
import type { SqlValue } from '../../../platform/SqlDatabase';
import {
  CATALOG_FLAG_COLUMNS,
  LIST_SEPARATOR,
  occurredAt,
  selectBoolean,
  selectEntryList,
  selectName,
  selectOffsetTime,
  selectUtcTime,
  updatedAt,
} from '../csvColumns';
import type { CsvDefinition } from '../csvDefinitions';
import { createFilteredScope, getTimedScope, matchReference } from '../csvScopes';

const organIds = selectEntryList('organ_id', 'entry_organ');

function formatOrganNames(ids: SqlValue): SqlValue {
  if (ids === null) return null;
  return String(ids)
    .split(LIST_SEPARATOR)
    .map(id => ORGAN_NAMES[id as OrganId])
    .join(LIST_SEPARATOR);
}

export const LOGGING_DEFINITIONS: readonly CsvDefinition[] = [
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
      dayLogId: 'day_log_id',
      mmrcChosenDate: 'mmrc_chosen_date',
    },
  },
  {
    fileName: 'day_logs.csv',
    table: 'day_log',
    getScope: getTimedScope,
    columns: {
      id: 'id',
      loggedAt: occurredAt,
      localDate: 'local_date',
      activityLevel: 'activity_level',
      sleepQuality: 'sleep_quality',
      notes: 'notes',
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
];
