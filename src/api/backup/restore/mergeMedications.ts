import { describeDatedPeriod } from '../../../utils/backup/describeTreatment';
import { isPeriodCovered, mergePeriods, removeCoveredDays } from '../../../utils/backup/mergePeriods';
import { type MedicationPair, pairMedications } from '../../../utils/backup/pairMedications';
import { addDays, getEarlierDate } from '../../../utils/date/localDate';
import { getLocalDate } from '../../../utils/date/recordTime';
import type { Instant } from '../../../utils/date/types';
import { isSameJson } from '../../../utils/form/isSameJson';
import type { Medication, MedicationPeriod } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { selectTrustedVersion } from '../../database/timeColumns';
import { getMedication, listMedications, saveMedication } from '../../treatment/medication/medicationRepository';
import { chooseMedicationSide, type MedicationVersion, type MedicationVersions } from './chooseMedicationSide';
import { type Merge, selectChangedIds, setStatus } from './Merge';

async function loadVersion(
  executor: SqlExecutor,
  medication: Medication,
  other: Medication,
): Promise<MedicationVersion> {
  const selectVersions = (source: string): Promise<{ id: string; version: Instant }[]> =>
    executor.queryRows(`SELECT id, ${selectTrustedVersion(executor)} AS version FROM ${source}`, [medication.id]);
  // The periods of a medication that was deleted whole follow the user's choice about that medication.
  const tombstones = await executor.queryRows<{ id: string }>(
    `SELECT id FROM tombstone WHERE id IN (SELECT value FROM json_each(?)) AND id NOT IN (SELECT id FROM medication_period)
       AND ? NOT IN (SELECT id FROM tombstone EXCEPT SELECT id FROM medication EXCEPT SELECT id FROM catalog_alias)`,
    [JSON.stringify(other.periods.map(period => period.id)), other.id],
  );
  return {
    medication,
    updatedAt: (await selectVersions('medication WHERE id = ?'))[0]?.version ?? 0,
    periodVersions: new Map(
      (await selectVersions('medication_period WHERE medication_id = ?')).map(row => [row.id, row.version]),
    ),
    deletedPeriods: other.periods.filter(period => tombstones.some(({ id }) => id === period.id)),
  };
}

function removePeriods(medication: Medication, removedPeriods: readonly MedicationPeriod[]): Medication | null {
  const [first, ...others] = medication.periods.filter(period => !removedPeriods.some(({ id }) => id === period.id));
  return first ? { ...medication, periods: [first, ...others] } : null;
}

/** Stores `medication`. What it takes unchanged from the archive keeps its version, so that later edits still win. */
async function saveCombinedMedication(
  { transaction, now }: Merge,
  medication: Medication,
  { phone, backup }: MedicationVersions,
): Promise<void> {
  await saveMedication(transaction, medication, now);
  const copiedPeriods = medication.periods.filter(period =>
    backup.medication.periods.some(other => isSameJson(period, other)),
  );
  await transaction.execute(
    `UPDATE main.medication_period AS local SET updated_at = incoming.updated_at FROM archive.medication_period AS incoming
     WHERE incoming.id = local.id AND local.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(copiedPeriods.map(period => period.id))],
  );
  await transaction.execute('UPDATE main.medication SET updated_at = ? WHERE id = ?', [
    Math.max(phone.updatedAt, backup.updatedAt),
    medication.id,
  ]);
  await setStatus(transaction, 'medication', medication.id, 'combined');
}

async function combineMedications(
  merge: Merge,
  { localId, incoming, match }: MedicationPair,
  foreignPeriods: MedicationPeriod[],
): Promise<void> {
  const { transaction, archiveReader, archiveCreatedAt, now, today, omissions } = merge;
  const local = await getMedication(transaction, localId);
  if (!local) throw new Error(`localId must be the id of a stored medication, received ${localId}`);
  const versions = {
    phone: await loadVersion(transaction, local, incoming),
    backup: await loadVersion(archiveReader, incoming, local),
  };
  const side = chooseMedicationSide(merge, match, versions);
  if (side === 'both') return;
  const otherSide = side === 'phone' ? 'backup' : 'phone';

  const isReentered = match === 'regimen' || match === 'name';
  const firstNewDate = getEarlierDate(addDays(getLocalDate(archiveCreatedAt, transaction.clock), 1), today);
  const sides = {
    phone: isReentered ? removeCoveredDays(local, incoming, firstNewDate) : local,
    backup: removePeriods(incoming, foreignPeriods) ?? local,
  };
  const { medication: merged, coalescedIds } = mergePeriods({
    current: sides[side],
    other: removePeriods(sides[otherSide], versions[side].deletedPeriods) ?? sides[side],
    today,
    isOtherNewer: id =>
      (versions[otherSide].periodVersions.get(id) ?? 0) > (versions[side].periodVersions.get(id) ?? 0),
  });
  const { name } = match === 'record' && versions.backup.updatedAt > versions.phone.updatedAt ? incoming : local;
  const medication = { id: localId, name, periods: merged.periods };

  await setStatus(transaction, 'medication', incoming.id, null);
  if (!isSameJson(medication, local)) await saveCombinedMedication(merge, medication, versions);
  if (incoming.id !== localId) {
    await transaction.execute(`INSERT INTO work.alias VALUES ('medication', ?, ?)`, [incoming.id, localId]);
    await transaction.execute(`INSERT OR REPLACE INTO main.catalog_alias VALUES ('medication', ?, ?, 0)`, [
      incoming.id,
      localId,
    ]);
  }
  if (isReentered) omissions.push(`${name} is on this phone and in the backup, and becomes one medication.`);
  for (const period of new Map([...incoming.periods, ...local.periods].map(item => [item.id, item])).values()) {
    if ([...medication.periods, ...foreignPeriods].some(({ id }) => id === period.id)) continue;
    // The tombstone keeps a repeated restore from adding the period.
    await transaction.execute('INSERT OR IGNORE INTO main.tombstone (id, deleted_at) VALUES (?, ?)', [period.id, now]);
    if (!coalescedIds.includes(period.id) && !isPeriodCovered(period, medication))
      omissions.push(`${name}: “${describeDatedPeriod(period, merge)}” is left out.`);
  }
}

/** Combines each medication that both sides have. The others stay in `work.change`, to be copied whole. */
export async function mergeMedications(merge: Merge): Promise<void> {
  const { transaction, archiveReader, today } = merge;
  // A repair can leave a medication without periods, and any version that has some replaces it.
  await transaction.execute(
    `INSERT OR IGNORE INTO work.change SELECT 'medication', id, 'updated' FROM main.medication JOIN archive.medication USING (id)
     WHERE id NOT IN (SELECT medication_id FROM main.medication_period)`,
  );
  const excludedRows = await transaction.queryRows<{ id: string }>(
    `SELECT id FROM ${selectChangedIds('medication', 'excluded')}`,
  );
  const incoming = (await listMedications(archiveReader)).filter(({ id }) => !excludedRows.some(row => row.id === id));
  const aliases = await transaction.queryRows<{ id: string; itemId: string }>(
    `SELECT id, item_id AS itemId FROM (SELECT * FROM main.catalog_alias UNION SELECT * FROM archive.catalog_alias)
     WHERE table_name = 'medication'`,
  );
  for (const pair of pairMedications(await listMedications(transaction), incoming, aliases, today)) {
    // The backup may have combined two medications that this phone keeps apart. Each period stays where it is.
    const otherMedications = (await listMedications(transaction)).filter(({ id }) => id !== pair.localId);
    await combineMedications(
      merge,
      pair,
      otherMedications.flatMap(medication => medication.periods),
    );
  }
}
