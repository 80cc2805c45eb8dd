import type { DatePrecision } from '../care/event/types';
import { groupBy } from '../collection/groupBy';
import type { LocalDate } from '../date/types';
import { getItemId } from './itemIdentity';
import {
  type HistoryCursor,
  type HistoryItem,
  type HistoryPage,
  type HistoryPosition,
  type PageItem,
  UPCOMING_CURSOR,
} from './types';

export interface ListRow {
  key: string;
  /** `item` shows one item, `intakes` and `upcoming` sum up several, and `edit` opens a day log's form. */
  type: 'item' | 'intakes' | 'upcoming' | 'edit';
  items: readonly [HistoryItem, ...HistoryItem[]];
  /** A nested row has the cursor of the row that it expands from. */
  cursor: HistoryCursor;
  isNested?: boolean;
  /** Undefined if the row does not expand. */
  isExpanded?: boolean;
  /** A section is the rows under one heading. */
  isFirstOfSection?: boolean;
  isLastOfSection?: boolean;
}

/** An event that is known only to the month or the year has a heading of its own. */
export function getDatePrecision({ items: [item] }: ListRow): DatePrecision {
  return item.kind === 'event' ? item.record.datePrecision : 'day';
}

function createItemRow(item: HistoryItem, cursor: HistoryCursor): ListRow {
  return { key: getItemId(item), type: 'item', items: [item], cursor };
}

function createTopRow(items: [PageItem, ...PageItem[]]): ListRow {
  const { cursor } = items[0];
  if (cursor.id === UPCOMING_CURSOR.id) return { key: cursor.id, type: 'upcoming', items, cursor };
  return items.length > 1 ? { key: cursor.id, type: 'intakes', items, cursor } : createItemRow(items[0], cursor);
}

function listNestedRows(row: ListRow): ListRow[] {
  const [item] = row.items;
  if (item.kind !== 'day-log') return row.items.map(member => createItemRow(member, row.cursor));
  return [
    ...item.entries.map(record => createItemRow({ kind: 'entry', record }, row.cursor)),
    { key: `${row.key}/edit`, type: 'edit', items: row.items, cursor: row.cursor },
  ];
}

function isSameSection(row: ListRow, other: ListRow | undefined): boolean {
  return row.cursor.localDate === other?.cursor.localDate && getDatePrecision(row) === getDatePrecision(other);
}

/** Returns the rows of `pages`, with the nested rows of those whose key is in `expandedKeys`. */
export function listRows(pages: readonly HistoryPage[], expandedKeys: readonly string[]): ListRow[] {
  const groups = groupBy(
    pages.flatMap(page => page.items),
    item => item.cursor.id,
  );
  const rows = [...groups.values()].map(createTopRow).flatMap(row => {
    const [item] = row.items;
    const isExpandable = item.kind === 'day-log' ? item.entries.length > 0 : row.type !== 'item';
    if (isExpandable) row.isExpanded = expandedKeys.includes(row.key);
    return row.isExpanded ? [row, ...listNestedRows(row).map(nestedRow => ({ ...nestedRow, isNested: true }))] : row;
  });
  rows.forEach((row, index) => {
    row.isFirstOfSection = !isSameSection(row, rows[index - 1]);
    row.isLastOfSection = !isSameSection(row, rows[index + 1]);
  });
  return rows;
}

/** Whether `row` stands for one whole record. Swiping a dose change or an end must not delete all that led to it. */
export function isDeletable({ type, items: [item] }: ListRow): boolean {
  if (type !== 'item') return false;
  return item.kind === 'medication' ? item.change.kind === 'started' : !(item.kind === 'course' && item.isEnd);
}

export function getDayPosition(localDate: LocalDate): HistoryPosition {
  return { cursor: { localDate, instant: Number.MAX_SAFE_INTEGER, id: '' } };
}

function isNewer(cursor: HistoryCursor, other: HistoryCursor): boolean {
  if (cursor.localDate !== other.localDate) return cursor.localDate > other.localDate;
  return cursor.instant === other.instant ? cursor.id > other.id : cursor.instant > other.instant;
}

/** Returns where `position` lies in `rows`: in its own row or, if that is gone, at the next older or the last row. */
export function resolvePosition(
  rows: readonly ListRow[],
  { cursor, rowKey, offset = 0 }: HistoryPosition,
): { index: number; offset: number } {
  // A row whose date was edited has moved, and the position stays behind.
  const rowIndex = rows.findIndex(row => row.key === rowKey && row.cursor.localDate === cursor.localDate);
  if (rowIndex >= 0) return { index: rowIndex, offset };
  const olderIndex = rows.findIndex(row => !isNewer(row.cursor, cursor));
  return { index: olderIndex >= 0 ? olderIndex : rows.length - 1, offset: 0 };
}
