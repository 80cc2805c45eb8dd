import type { LocalDate } from '../../../utils/date/types';
import { formatCount } from '../../../utils/text/format';
import { type Merge, selectChangedIds } from './Merge';

/** Restores the row of each photo that a repair left without one, even if its entry was edited after the backup. */
export async function reattachOrphanedPhotos({ transaction, orphanedPhotoPaths }: Merge): Promise<void> {
  const source = `archive.photo WHERE relative_path IN (SELECT value FROM json_each(?)) AND entry_id IN (SELECT id FROM main.symptom_entry)`;
  const parameters = [JSON.stringify(orphanedPhotoPaths)];
  await transaction.execute(`INSERT OR IGNORE INTO main.photo SELECT * FROM ${source}`, parameters);
  await transaction.execute(
    `INSERT OR IGNORE INTO work.change SELECT 'symptom_entry', entry_id, 'combined' FROM ${source}`,
    parameters,
  );
}

/** Names the photos that only the replaced version of an entry has. */
export async function listOmittedPhotos({ transaction, dateFormatter, omissions }: Merge): Promise<void> {
  const updatedIds = selectChangedIds('symptom_entry', 'updated');
  const rows = await transaction.queryRows<{
    name: string;
    local_date: LocalDate;
    is_local: number;
    photo_count: number;
  }>(
    `SELECT name, local_date, is_local, count(*) AS photo_count FROM (
       SELECT entry_id, TRUE AS is_local FROM main.photo WHERE entry_id IN ${updatedIds} AND id NOT IN (SELECT id FROM archive.photo)
       UNION ALL
       SELECT entry_id, FALSE FROM archive.photo WHERE entry_id NOT IN ${updatedIds} AND id NOT IN (SELECT id FROM main.photo)
     ) JOIN main.symptom_entry AS entry ON entry.id = entry_id JOIN main.symptom ON symptom.id = symptom_id
     GROUP BY entry_id ORDER BY local_date DESC`,
  );
  for (const { name, local_date: date, is_local: isLocal, photo_count: photoCount } of rows) {
    const [dateText, photoText] = [dateFormatter.formatMediumDate(date), formatCount(photoCount, 'photo')];
    omissions.push(
      isLocal
        ? `${name}, ${dateText}: the backup’s version of this entry removes ${photoText} from this phone.`
        : `${name}, ${dateText}: this phone’s version of this entry leaves out ${photoText} of the backup.`,
    );
  }
}
