import type { RecordKind } from '../../utils/record/recordKinds';

/** A table of editable rows with `id` and `updated_at`. Restore keeps the newer version of each. */
export interface RecordTable {
  name: string;
  kind: RecordKind;
  dateColumn: 'local_date' | 'start_date';
  /** Whether the rows have `occurred_at`, and an index that starts with `local_date`. */
  isTimed?: boolean;
  /** The column, or the reference to a catalog, that gives a row its name. */
  nameColumn?: string;
  /** The tables whose rows are part of a record, and are replaced with it. */
  children?: readonly { name: string; parentColumn: string }[];
}

const TIMED = { dateColumn: 'local_date', isTimed: true } as const;

/** A table follows the tables that it references. */
export const RECORD_TABLES: readonly RecordTable[] = [
  {
    name: 'symptom_entry',
    kind: 'entries',
    ...TIMED,
    nameColumn: 'symptom_id',
    children: ['entry_organ', 'entry_trigger', 'photo'].map(name => ({ name, parentColumn: 'entry_id' })),
  },
  { name: 'symptom_free_day', kind: 'symptomFreeDays', ...TIMED },
  { name: 'fss_check_in', kind: 'fssCheckIns', ...TIMED },
  { name: 'fatigue_rating', kind: 'fatigueRatings', ...TIMED },
  { name: 'steroid_dose', kind: 'steroidDoses', ...TIMED, nameColumn: 'drug' },
  {
    name: 'treatment_course',
    kind: 'treatmentCourses',
    dateColumn: 'start_date',
    nameColumn: 'name',
    children: [{ name: 'taper_step', parentColumn: 'course_id' }],
  },
  { name: 'medication', kind: 'medications', dateColumn: 'start_date', nameColumn: 'name' },
  { name: 'medication_intake', kind: 'medicationIntakes', ...TIMED, nameColumn: 'medication_id' },
  { name: 'visit', kind: 'visits', dateColumn: 'local_date' },
  { name: 'test_result', kind: 'testResults', dateColumn: 'local_date', nameColumn: 'measure_id' },
];

/** Tables of names. Restore matches their rows by id, then by `name_key`. */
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
const DEVICE_LOCAL_TABLES = ['entry_draft', 'imported_record'];

/** Every table of the schema. A test fails if a migration adds one that is not listed in this file. */
export const JOURNAL_TABLES: readonly string[] = [
  ...METADATA_TABLES,
  ...CATALOG_TABLES,
  ...RECORD_TABLES.flatMap(({ name, children = [] }) => [name, ...children.map(child => child.name)]),
  ...DEVICE_LOCAL_TABLES,
];

/** The tables whose rows survive "Delete all data". They must hold no health value. */
export const RETAINED_TABLES: readonly string[] = ['watch_receipt'];
