import {
  type Profile,
  PROFILE_LIST_FIELDS,
  PROFILE_TEXT_FIELDS,
  type ProfileField,
} from '../../../utils/care/profile/types';
import type { Instant } from '../../../utils/date/types';
import { ORGAN_IDS } from '../../../utils/logging/entry/organs';
import { createId } from '../../../utils/record/createId';
import type { SqlExecutor } from '../../database/Database';
import { deleteRows, NEVER_EDITED, upsertRow } from '../../database/recordRepository';

/**
 * The profile has one row per text field and one per list item, so that restore merges it item by item:
 * an allergy typed on a new phone joins those of the backup. A text field has the same id on every phone.
 */
type ProfileRow = { id: string; field: ProfileField; sort_index: number; value: string };

function listProfileRows(executor: SqlExecutor): Promise<ProfileRow[]> {
  return executor.queryRows('SELECT id, field, sort_index, value FROM profile_item ORDER BY sort_index, id');
}

export async function loadProfile(executor: SqlExecutor): Promise<Profile> {
  const rows = await listProfileRows(executor);
  const listValues = (field: ProfileField): string[] => rows.filter(row => row.field === field).map(row => row.value);
  return Object.fromEntries([
    ...PROFILE_TEXT_FIELDS.map(field => [field, listValues(field)[0] ?? '']),
    ...PROFILE_LIST_FIELDS.map(field => [field, listValues(field)]),
    ['organIds', listValues('organIds').filter(value => ORGAN_IDS.some(id => id === value))],
  ]) as Profile;
}

/** Returns when a value of the profile was last saved, or null if none was. */
export async function getProfileEditedAt(executor: SqlExecutor): Promise<Instant | null> {
  const row = await executor.queryRow<{ editedAt: Instant | null }>(
    `SELECT nullif(max(updated_at), ${NEVER_EDITED}) AS editedAt FROM profile_item`,
  );
  return row?.editedAt ?? null;
}

/** Stores the fields in `changes`. An unchanged value keeps its `updated_at`. */
export async function saveProfile(
  transaction: SqlExecutor,
  changes: Partial<Profile>,
  now: Instant,
  createItemId = createId,
): Promise<void> {
  const allRows = await listProfileRows(transaction);
  for (const [field, content] of Object.entries(changes) as [ProfileField, string | string[]][]) {
    const values = [content].flat().filter(Boolean);
    const storedRows = allRows.filter(row => row.field === field);
    const removedIds = storedRows.filter(row => !values.includes(row.value)).map(row => row.id);
    for (const [index, value] of values.entries()) {
      const storedRow = storedRows.find(row => row.value === value);
      if (storedRow?.sort_index === index) continue;
      // A reworded item keeps its id, so that restore on another phone replaces the former wording.
      const id =
        storedRow?.id ?? removedIds.shift() ?? (typeof content === 'string' ? `profile-${field}` : createItemId());
      await upsertRow(transaction, 'profile_item', { id, field, sort_index: index, value }, now);
    }
    for (const id of removedIds) await deleteRows(transaction, 'profile_item', 'id = ?', [id], now);
  }
}
