import type { Instant } from '../date/types';

export interface CatalogVersion {
  id: string;
  nameKey: string;
  updatedAt: Instant;
  /** Whether it stands in for an id whose name is unknown, after a watch tap or a repair. */
  isPlaceholder?: boolean;
}

export interface CatalogMergePlan {
  /** The ids of the incoming items to insert, or to write over the local item with the same id. */
  acceptedIds: string[];
  /** The local id that replaces each incoming id whose name the journal already has. */
  localIdsByIncomingId: Map<string, string>;
}

/** A placeholder ranks below an imported item, although neither was ever edited. */
function getRank({ updatedAt, isPlaceholder }: CatalogVersion): number {
  return isPlaceholder ? -1 : updatedAt;
}

/** Returns the `updates` that can be applied together without giving two of `localItems` one name. */
function excludeNameConflicts(localItems: readonly CatalogVersion[], updates: CatalogVersion[]): CatalogVersion[] {
  const updatedIds = new Set(updates.map(item => item.id));
  const keptNameKeys = new Set(localItems.filter(item => !updatedIds.has(item.id)).map(item => item.nameKey));
  const remainingUpdates = updates.filter(item => !keptNameKeys.has(item.nameKey));
  // An excluded update keeps its old name, which can conflict with another update.
  return remainingUpdates.length === updates.length ? updates : excludeNameConflicts(localItems, remainingUpdates);
}

/** Matches `incomingItems` to `localItems` by id, where the newer version wins, and then by name. */
export function planCatalogMerge(
  localItems: readonly CatalogVersion[],
  incomingItems: readonly CatalogVersion[],
): CatalogMergePlan {
  const itemsById = new Map(localItems.map(item => [item.id, item]));
  const isNewer = (item: CatalogVersion): boolean => getRank(item) > getRank(itemsById.get(item.id) ?? item);
  const acceptedItems = excludeNameConflicts(localItems, incomingItems.filter(isNewer));
  for (const item of acceptedItems) itemsById.set(item.id, item);

  const idsByNameKey = new Map([...itemsById.values()].map(item => [item.nameKey, item.id]));
  const localIdsByIncomingId = new Map<string, string>();
  // If the new name of an item that was never edited here is taken, it joins the item that has that name.
  const isUnmatched = (item: CatalogVersion): boolean =>
    !itemsById.has(item.id) || (itemsById.get(item.id)?.updatedAt === 0 && isNewer(item));
  for (const item of incomingItems.filter(isUnmatched)) {
    const localId = idsByNameKey.get(item.nameKey);
    if (localId === undefined) acceptedItems.push(item);
    else localIdsByIncomingId.set(item.id, localId);
  }
  return { acceptedIds: acceptedItems.map(item => item.id), localIdsByIncomingId };
}
