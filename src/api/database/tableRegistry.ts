import { RECORD_KINDS, type RecordKind } from '../../utils/record/recordKinds';

interface Timing {
  /** A timed row has an instant and a date, a dated row only a date, and an interval row a start and an end. */
  timing: 'timed' | 'dated' | 'interval';
  dateColumn: 'local_date' | 'start_date';
}

/** A table of editable rows with `id` and `updated_at`. Restore keeps the newer version of each. */
interface TableDefinition extends Timing {
  name: string;
  /** Whether a row can be dated in the future, or years before the journal. Such rows do not extend the journal's range. */
  isPlannable: boolean;
  /** The tables whose rows are part of a record, and are replaced with it. */
  children?: readonly { name: string; parentColumn: string }[];
}

export type RecordTable = TableDefinition & { kind: RecordKind };

const TIMED = { timing: 'timed', dateColumn: 'local_date', isPlannable: false } as const;
const DATED: Timing = { timing: 'dated', dateColumn: 'local_date' };
const INTERVAL: Timing = { timing: 'interval', dateColumn: 'start_date' };

export const TABLES_BY_KIND: Record<RecordKind, TableDefinition> = {
  'day-log': { name: 'day_log', ...TIMED },
  entry: {
    name: 'symptom_entry',
    ...TIMED,
    children: ['entry_organ', 'entry_trigger', 'photo'].map(name => ({ name, parentColumn: 'entry_id' })),
  },
  'symptom-free-day': { name: 'symptom_free_day', ...TIMED },
  fss: { name: 'fss_check_in', ...TIMED },
  'fatigue-rating': { name: 'fatigue_rating', ...TIMED },
  dose: { name: 'steroid_dose', ...TIMED },
  course: {
    name: 'treatment_course',
    ...INTERVAL,
    isPlannable: true,
    children: [{ name: 'taper_step', parentColumn: 'course_id' }],
  },
  medication: {
    name: 'medication',
    ...INTERVAL,
    isPlannable: true,
    children: [{ name: 'medication_period', parentColumn: 'medication_id' }],
  },
  intake: { name: 'medication_intake', ...TIMED },
  visit: { name: 'visit', ...DATED, isPlannable: true },
  'test-result': { name: 'test_result', ...DATED, isPlannable: false },
  event: { name: 'health_event', ...INTERVAL, isPlannable: true },
};

/** A table follows the tables that it references. */
export const RECORD_TABLES: readonly RecordTable[] = RECORD_KINDS.map(kind => ({ kind, ...TABLES_BY_KIND[kind] }));

export const TIMED_TABLES = RECORD_TABLES.filter(table => table.timing === 'timed');

/** Tables of names. Restore matches their rows by id, by `catalog_alias`, then by `name_key`. */
export const CATALOG_TABLES: readonly string[] = ['symptom', 'symptom_trigger', 'test_measure'];

/** Tables that restore merges with one statement each, in `mergeMetadata.ts`. */
export const METADATA_TABLES = [
  'organ',
  'tombstone',
  'journal_property',
  'watch_receipt',
  'rejected_watch_message',
] as const;

/** Tables of work in progress on one phone, which restore leaves alone. */
const DEVICE_LOCAL_TABLES = ['entry_draft', 'form_draft', 'imported_record'];

/** Every table of the schema. A test fails if a migration adds one that is not listed in this file. */
export const JOURNAL_TABLES: readonly string[] = [
  ...METADATA_TABLES,
  ...CATALOG_TABLES,
  'catalog_alias',
  'profile_item',
  'import_match',
  'import_mapping',
  ...RECORD_TABLES.flatMap(({ name, children = [] }) => [name, ...children.map(child => child.name)]),
  ...DEVICE_LOCAL_TABLES,
];

/** The tables whose rows survive "Delete all data". They must hold no health value. */
export const RETAINED_TABLES: readonly string[] = ['watch_receipt'];
