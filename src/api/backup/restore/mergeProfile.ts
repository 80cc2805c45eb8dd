import { createSideOptions } from '../../../utils/backup/describeTreatment';
import type { ProfileField } from '../../../utils/care/profile/types';
import { ORGAN_NAMES, type OrganId } from '../../../utils/logging/entry/organs';
import { selectTrustedVersion } from '../../database/timeColumns';
import { copyArchiveRows } from './copyArchiveRows';
import { askQuestion, matchUnorderedVersions, type Merge, setStatus } from './Merge';

const FIELD_NAMES: Record<ProfileField, string> = {
  name: 'Name',
  birthDate: 'Date of birth',
  diagnosis: 'Diagnosis',
  diagnosisYear: 'Year diagnosed',
  diagnosisBasis: 'How it was found',
  organIds: 'Organs',
  otherConditions: 'Other conditions',
  devices: 'Devices',
  allergies: 'Allergies',
  careTeam: 'Care team',
  emergencyContacts: 'Emergency contact',
};

type ItemVersions = {
  id: string;
  field: ProfileField;
  value: string;
  local_value: string | null;
  is_newer: number | null;
  is_unordered: number | null;
};

function formatValue({ dateFormatter }: Merge, field: ProfileField, value: string): string {
  if (field === 'birthDate') return dateFormatter.formatMediumDate(value);
  return field === 'organIds' ? ORGAN_NAMES[value as OrganId] : value;
}

function isItemRestored(merge: Merge, item: ItemVersions): boolean {
  const { id, field, value, local_value: localValue } = item;
  if (localValue === null) return true;
  if (!item.is_unordered) return Boolean(item.is_newer);
  const answer = askQuestion(merge, {
    id: `version-${id}`,
    title: `“${FIELD_NAMES[field]}” in your profile was edited while a phone’s date was wrong. Which is right?`,
    options: createSideOptions({
      phone: [formatValue(merge, field, localValue)],
      backup: [formatValue(merge, field, value)],
    }),
  });
  return answer === 'backup';
}

/** Merges the profile item by item. Call it before the tombstones are merged, since only this phone's exclude an item. */
export async function mergeProfile(merge: Merge): Promise<void> {
  const { transaction } = merge;
  const items = await transaction.queryRows<ItemVersions>(
    `SELECT id, incoming.field, incoming.value, local.value AS local_value,
       incoming.updated_at > local.updated_at AS is_newer, ${matchUnorderedVersions(merge)} AS is_unordered
     FROM archive.profile_item AS incoming LEFT JOIN main.profile_item AS local USING (id)
     WHERE NOT EXISTS (SELECT 1 FROM main.profile_item WHERE field = incoming.field AND value = incoming.value COLLATE NOCASE)
       AND NOT EXISTS (SELECT 1 FROM main.tombstone
         WHERE id = incoming.id AND deleted_at >= ${selectTrustedVersion(transaction, 'incoming.updated_at')})`,
  );
  const ids = items.filter(item => isItemRestored(merge, item)).map(item => item.id);
  if (ids.length === 0) return;
  await copyArchiveRows(transaction, 'profile_item', 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
  await setStatus(
    transaction,
    'profile_item',
    '',
    items.some(item => item.local_value !== null) ? 'combined' : 'added',
  );
}
