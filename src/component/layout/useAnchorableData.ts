import { useState } from 'react';

/**
 * Returns `items` for a FlashList, plus a trailing null if their number would otherwise be unchanged.
 * FlashList keeps the scroll position only when the length changes, and replacing one page by another keeps it.
 */
export function useAnchorableData<Item>(items: readonly Item[]): readonly (Item | null)[] {
  const [current, setCurrent] = useState<{ items: readonly Item[]; data: readonly (Item | null)[] }>({
    items,
    data: items,
  });
  if (current.items !== items)
    setCurrent({ items, data: items.length === current.data.length ? [...items, null] : items });
  return current.data;
}
