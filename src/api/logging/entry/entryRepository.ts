import type { Instant, LocalDate } from '../../../utils/date/types';
import type { CoughCharacter, LesionType } from '../../../utils/logging/entry/characteristics';
import type { OrganId } from '../../../utils/logging/entry/organs';
import type { NamedSymptomEntry, SymptomEntry } from '../../../utils/logging/entry/types';
import type { Photo } from '../../../utils/logging/photo/types';
import type { RecordSource } from '../../../utils/record/types';
import type { SqlExecutor } from '../../database/Database';
import { insertRows } from '../../database/insertRows';
import { addInitialVersion, upsertRow } from '../../database/recordRepository';
import { fromTimeColumns, type TimeColumns, toTimeColumns } from '../../database/timeColumns';
import type { SqlRow, SqlValue } from '../../platform/SqlDatabase';

type EntryRow = TimeColumns & {
  id: string;
  symptom_id: string;
  severity: number;
  mmrc: number | null;
  mmrc_chosen_date: LocalDate | null;
  cough_character: CoughCharacter | null;
  lesion_type: LesionType | null;
  sleep_quality: number | null;
  notes: string;
  source: RecordSource;
  day_log_id: string | null;
  created_at: Instant;
};

type NamedEntryRow = EntryRow & { symptom_name: string; organ_ids: string | null; triggers: string; photos: string };

const SELECT_NAMED_ENTRIES = `SELECT entry.*,
  (SELECT name FROM symptom WHERE id = entry.symptom_id) AS symptom_name,
  (SELECT group_concat(organ_id) FROM entry_organ WHERE entry_id = entry.id) AS organ_ids,
  (SELECT json_group_object(trigger_id, name) FROM entry_trigger
    JOIN symptom_trigger ON symptom_trigger.id = trigger_id WHERE entry_id = entry.id) AS triggers,
  (SELECT json_group_object(CAST(sort_index AS TEXT), json_object(
      'id', id, 'relativePath', relative_path, 'width', width, 'height', height, 'takenAt', taken_at
    )) FROM photo WHERE entry_id = entry.id) AS photos
  FROM symptom_entry AS entry`;

function toEntryRow(entry: SymptomEntry, now: Instant): EntryRow {
  return {
    id: entry.id,
    ...toTimeColumns(entry.time),
    symptom_id: entry.symptomId,
    severity: entry.severity,
    mmrc: entry.mmrc,
    mmrc_chosen_date: entry.mmrc === null ? null : entry.mmrcChosenDate,
    cough_character: entry.coughCharacter,
    lesion_type: entry.lesionType,
    sleep_quality: entry.sleepQuality,
    notes: entry.notes,
    source: entry.source,
    day_log_id: entry.dayLogId,
    created_at: now,
  };
}

function fromNamedEntryRow(row: NamedEntryRow): NamedSymptomEntry {
  const triggerNamesById = JSON.parse(row.triggers) as Record<string, string>;
  return {
    id: row.id,
    time: fromTimeColumns(row),
    symptomId: row.symptom_id,
    symptomName: row.symptom_name,
    severity: row.severity,
    organIds: (row.organ_ids?.split(',') ?? []) as OrganId[],
    mmrc: row.mmrc,
    mmrcChosenDate: row.mmrc_chosen_date,
    coughCharacter: row.cough_character,
    lesionType: row.lesion_type,
    sleepQuality: row.sleep_quality,
    triggerIds: Object.keys(triggerNamesById),
    triggerNames: Object.values(triggerNamesById),
    // Integer keys enumerate in ascending order. An ORDER BY in the aggregate would cost a temporary table per entry.
    photos: Object.values(JSON.parse(row.photos) as Record<number, Photo>),
    notes: row.notes,
    source: row.source,
    dayLogId: row.day_log_id,
  };
}

async function insertChildRows(transaction: SqlExecutor, entries: readonly SymptomEntry[]): Promise<void> {
  const organRows: SqlRow[] = [];
  const triggerRows: SqlRow[] = [];
  const photoRows: SqlRow[] = [];
  for (const { id: entryId, time, severity, organIds, triggerIds, photos } of entries) {
    for (const organId of organIds.length > 0 ? organIds : [null]) {
      organRows.push({
        entry_id: entryId,
        organ_id: organId,
        local_date: time.localDate,
        occurred_at: time.instant,
        severity,
      });
    }
    for (const triggerId of triggerIds) triggerRows.push({ entry_id: entryId, trigger_id: triggerId });
    photos.forEach(({ id, relativePath, width, height, takenAt }, index) =>
      photoRows.push({
        id,
        entry_id: entryId,
        sort_index: index,
        relative_path: relativePath,
        width,
        height,
        taken_at: takenAt,
      }),
    );
  }
  await insertRows(transaction, 'entry_organ', organRows);
  await insertRows(transaction, 'entry_trigger', triggerRows);
  await insertRows(transaction, 'photo', photoRows);
}

/** Reads whole entries in one statement. `clauses` is the SQL after `FROM symptom_entry AS entry`. */
export function selectEntries(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<NamedSymptomEntry[]> {
  return executor
    .queryRows<NamedEntryRow>(`${SELECT_NAMED_ENTRIES} ${clauses}`, parameters)
    .then(rows => rows.map(fromNamedEntryRow));
}

export async function getEntryById(executor: SqlExecutor, id: string): Promise<NamedSymptomEntry | null> {
  return (await selectEntries(executor, 'WHERE entry.id = ?', [id]))[0] ?? null;
}

/** Inserts new `entries` in bulk, with their organs, triggers and photo rows. */
export async function insertEntries(
  transaction: SqlExecutor,
  entries: readonly SymptomEntry[],
  now: Instant,
): Promise<void> {
  await insertRows(
    transaction,
    'symptom_entry',
    entries.map(entry => addInitialVersion(toEntryRow(entry, now), now)),
  );
  await insertChildRows(transaction, entries);
}

/** Inserts or updates `entry`, and replaces its organs, triggers and photo rows. */
export async function upsertEntry(transaction: SqlExecutor, entry: SymptomEntry, now: Instant): Promise<void> {
  for (const table of ['entry_organ', 'entry_trigger', 'photo']) {
    await transaction.execute(`DELETE FROM ${table} WHERE entry_id = ?`, [entry.id]);
  }
  await upsertRow(transaction, 'symptom_entry', toEntryRow(entry, now), now);
  await insertChildRows(transaction, [entry]);
}
