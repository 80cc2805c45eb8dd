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

type Member = RecordReference & { cursor: HistoryCursor };

function toCursor({ localDate, instant, id }: HistoryKey): HistoryCursor {
  return { localDate, instant, id };
}

/** Returns one member for each record of `keys`, with `sharedCursor` or else the cursor of its key. */
function listMembers(keys: readonly HistoryKey[], sharedCursor?: HistoryCursor): Member[] {
  const members: Member[] = [];
  for (const key of keys) {
    const cursor = sharedCursor ?? toCursor(key);
    if (key.memberIds === null) members.push({ kind: key.kind, id: key.id, cursor });
    else for (const id of JSON.parse(key.memberIds) as string[]) members.push({ kind: key.kind, id, cursor });
  }
  return members;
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

  const members = listMembers(upcomingKeys, UPCOMING_CURSOR).concat(listMembers(keys));
  const itemsById = await loadHistoryItems(executor, members);
  const futureLimit = getFutureLimit(executor.clock.getNow());
  const [firstKey, lastKey] = [keys[0], keys.at(-1)];
  return {
    items: members.flatMap(member => {
      const item = itemsById.get(member.id);
      if (!item) return [];
      const isFutureDated = 'time' in item.record && item.record.time.instant > futureLimit;
      return { cursor: member.cursor, isFutureDated, ...item };
    }),
    newerPage: hasNewer ? { direction: 'newer', cursor: firstKey ? toCursor(firstKey) : cursor } : null,
    // An empty page of newer rows has no key, and the next page then starts at the newest row.
    olderPage: hasOlder ? { direction: 'older', cursor: lastKey ? toCursor(lastKey) : UPCOMING_CURSOR } : null,
  };
}
