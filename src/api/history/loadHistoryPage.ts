import { getFutureLimit } from '../../utils/date/recordTime';
import {
  type HistoryCursor,
  type HistoryFilter,
  type HistoryPage,
  type HistoryPageRequest,
  UPCOMING_CURSOR,
} from '../../utils/history/types';
import type { RecordReference } from '../../utils/record/recordKinds';
import type { SqlExecutor } from '../database/Database';
import { type HistoryKey, isUpcomingGrouped, listHistoryKeys, listUpcomingKeys } from './listHistoryKeys';
import { loadHistoryItems } from './loadHistoryItems';

/** In rows, of which a phone shows about ten. */
const HISTORY_PAGE_SIZE = 30;

function toCursor({ localDate, instant, id }: HistoryKey): HistoryCursor {
  return { localDate, instant, id };
}

function listMembers(key: HistoryKey, cursor: HistoryCursor): (RecordReference & { cursor: HistoryCursor })[] {
  const ids = key.memberIds === null ? [key.id] : (JSON.parse(key.memberIds) as string[]);
  return ids.map(id => ({ kind: key.kind, id, cursor }));
}

export async function loadHistoryPage(
  executor: SqlExecutor,
  filter: HistoryFilter,
  { cursor, direction }: HistoryPageRequest,
): Promise<HistoryPage> {
  const listKeys = (side: typeof direction): Promise<HistoryKey[]> =>
    listHistoryKeys(executor, filter, { cursor, direction: side }, HISTORY_PAGE_SIZE + 1);
  const newerKeys = direction === 'older' ? [] : await listKeys('newer');
  const olderKeys = direction === 'newer' ? [] : await listKeys(direction);
  const hasNewer = newerKeys.splice(HISTORY_PAGE_SIZE).length > 0 || (direction === 'older' && cursor !== null);
  const hasOlder = olderKeys.splice(HISTORY_PAGE_SIZE).length > 0 || direction === 'newer';
  const keys = [...newerKeys.reverse(), ...olderKeys];
  const upcomingKeys = !hasNewer && isUpcomingGrouped(filter) ? await listUpcomingKeys(executor) : [];

  const members = [
    ...upcomingKeys.flatMap(key => listMembers(key, UPCOMING_CURSOR)),
    ...keys.flatMap(key => listMembers(key, toCursor(key))),
  ];
  const itemsById = await loadHistoryItems(executor, members);
  const futureLimit = getFutureLimit(executor.clock.getNow());
  const [firstKey, lastKey] = [keys[0], keys.at(-1)];
  return {
    items: members.flatMap(member => {
      const item = itemsById.get(member.id);
      if (!item) return [];
      const isFutureDated = 'time' in item.record && item.record.time.instant > futureLimit;
      return { ...item, cursor: member.cursor, isFutureDated };
    }),
    newerPage: hasNewer ? { direction: 'newer', cursor: firstKey ? toCursor(firstKey) : cursor } : null,
    // An empty page of newer rows has no key, and the next page then starts at the newest row.
    olderPage: hasOlder ? { direction: 'older', cursor: lastKey ? toCursor(lastKey) : UPCOMING_CURSOR } : null,
  };
}
