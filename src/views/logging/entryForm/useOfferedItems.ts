import { useState } from 'react';

import type { CatalogItem } from '../../../utils/record/types';

/** Returns the distinct items to show as chips, and a function that appends one without moving the others. */
export function useOfferedItems<Item extends CatalogItem>(
  initialItems: readonly Item[],
): [Item[], (item: Item) => void] {
  const [itemsById, setItemsById] = useState(() => new Map(initialItems.map(item => [item.id, item])));
  return [[...itemsById.values()], item => setItemsById(previous => new Map(previous).set(item.id, item))];
}
