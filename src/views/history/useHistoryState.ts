import { useCallback, useEffect, useMemo, useState } from 'react';

import { toggleItem } from '../../utils/collection/toggleItem';
import { isInRange } from '../../utils/date/dateRange';
import type { LocalDate } from '../../utils/date/types';
import { getDayPosition } from '../../utils/history/listRows';
import { type HistoryFilter, type HistoryPosition, UPCOMING_CURSOR } from '../../utils/history/types';
import type { TabParams } from '../routes/routeParams';

const SEARCH_DELAY_MS = 200;

/** What is listed, and from where. */
interface Listing {
  /** A new id mounts a new list. A list that has never left the top is reused, which recycles its rows. */
  id: number;
  hasLeftTop(): boolean;
  filter: HistoryFilter;
  /** The position changes with every scroll event, so it is kept outside React's state. */
  getPosition(): HistoryPosition | null;
  setPosition(position: HistoryPosition | null): void;
}

interface HistoryState {
  listing: Listing;
  /** The typed text. It reaches `listing.filter` after a pause. */
  searchText: string;
  expandedKeys: readonly string[];
  setSearchText(text: string): void;
  updateFilter(changes: HistoryFilter): void;
  clearFilter(): void;
  jumpToDate(date: LocalDate): void;
  toggleRow(rowKey: string): void;
}

function createListing(previous: Listing | null, filter: HistoryFilter = {}, date?: LocalDate): Listing {
  let position = date ? getDayPosition(date) : null;
  let hasLeftTop = position !== null;
  return {
    id: (previous?.id ?? 0) + Number(hasLeftTop || previous?.hasLeftTop() === true),
    filter,
    hasLeftTop: () => hasLeftTop,
    getPosition: () => position,
    setPosition(newPosition) {
      position = newPosition;
      hasLeftTop ||= newPosition !== null;
    },
  };
}

/** Holds everything about History that outlives its list. New route `params` replace the filter and the position. */
export function useHistoryState(params: TabParams['History'], today: LocalDate): HistoryState {
  const [appliedParams, setAppliedParams] = useState(params);
  const [listing, setListing] = useState(() => createListing(null, params?.filter, params?.date));
  const [searchText, setSearchText] = useState(listing.filter.searchText ?? '');
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);

  const replaceListing = useCallback((filter?: HistoryFilter, date?: LocalDate) => {
    setSearchText(filter?.searchText ?? '');
    setListing(previous => createListing(previous, filter, date));
  }, []);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    replaceListing(params.filter, params.date);
  }

  const actions = useMemo(
    () => ({
      updateFilter: (changes: HistoryFilter) =>
        setListing(previous => createListing(previous, { ...previous.filter, ...changes })),
      clearFilter: () => replaceListing(),
      toggleRow: (rowKey: string) => setExpandedKeys(keys => toggleItem(keys, rowKey)),
    }),
    [replaceListing],
  );

  const typedText = searchText.trim() || undefined;
  const isSearchApplied = typedText === listing.filter.searchText;
  useEffect(() => {
    if (isSearchApplied) return undefined;
    const timeout = setTimeout(() => actions.updateFilter({ searchText: typedText }), typedText ? SEARCH_DELAY_MS : 0);
    return () => clearTimeout(timeout);
  }, [actions, isSearchApplied, typedText]);

  function jumpToDate(date: LocalDate): void {
    const { range } = listing.filter;
    const filter = { ...listing.filter, range: range && isInRange(date, range) ? range : undefined };
    if (date > today) setExpandedKeys(keys => [...keys, UPCOMING_CURSOR.id]);
    replaceListing(filter, date);
  }

  return { listing, searchText, expandedKeys, setSearchText, jumpToDate, ...actions };
}
