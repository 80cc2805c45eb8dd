import type { DeletedRecord, RestoreSide } from '../../../utils/backup/types';
import { describeHistoryItem } from '../../../utils/history/describeHistoryItem';
import { getItemDate } from '../../../utils/history/itemIdentity';
import type { RecordKind } from '../../../utils/record/recordKinds';
import { joinDetails } from '../../../utils/text/format';
import { loadHistoryItems } from '../../history/loadHistoryItems';
import type { Merge } from './Merge';

const NOTE_PREVIEW_LENGTH = 160;

/** Describes the records `ids` of one side as History does. */
export async function describeRecords(
  merge: Merge,
  side: RestoreSide,
  kind: RecordKind,
  ids: readonly string[],
): Promise<DeletedRecord[]> {
  const executor = side === 'phone' ? merge.transaction : merge.archiveReader;
  const items = await loadHistoryItems(
    executor,
    ids.map(id => ({ kind, id })),
  );
  const itemsById = new Map([...items.values()].reverse().map(item => [item.record.id, item]));
  return ids.flatMap(id => {
    const item = itemsById.get(id);
    if (!item) return [];
    const { title, severity, timeText, details, note } = describeHistoryItem(item, merge);
    const severityText = kind === 'entry' && `severity ${severity}`;
    return {
      kind,
      id,
      date: getItemDate(item),
      title,
      details: joinDetails([timeText, severityText, details, note?.slice(0, NOTE_PREVIEW_LENGTH)]),
    };
  });
}
