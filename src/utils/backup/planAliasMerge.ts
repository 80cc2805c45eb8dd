import type { Instant } from '../date/types';
import { type CatalogMergePlan, type CatalogVersion, planCatalogMerge } from './planCatalogMerge';

export interface CatalogAlias {
  /** A former id of the item `itemId`. No item of the same catalog has it. */
  id: string;
  itemId: string;
  /** The last version that had the former id. */
  updatedAt: Instant;
}

export interface Catalog {
  items: CatalogVersion[];
  aliases: CatalogAlias[];
}

interface AliasMergePlan extends CatalogMergePlan {
  /** The aliases to store. A local item with the id of one is merged into its target. */
  newAliases: CatalogAlias[];
}

/** Returns the local id of each incoming id that an alias on either side ties to a local item. */
function matchByAlias(local: Catalog, incoming: Catalog): Map<string, string> {
  const localVersions = new Map(local.items.map(item => [item.id, item.updatedAt]));
  // An item that was edited here after the other side merged it is the newer version, so it takes the target's records.
  const outdatedAliases = incoming.aliases.filter(alias => (localVersions.get(alias.id) ?? 0) > alias.updatedAt);
  return new Map([
    ...outdatedAliases.map(({ id, itemId }) => [itemId, id] as const),
    ...local.aliases.map(({ id, itemId }) => [id, itemId] as const),
  ]);
}

/** Matches the items of `incoming` to those of `local` by alias, and the rest as `planCatalogMerge` does. */
export function planAliasMerge(local: Catalog, incoming: Catalog): AliasMergePlan {
  const aliasMatches = matchByAlias(local, incoming);
  const plan = planCatalogMerge(
    local.items,
    incoming.items.filter(item => !aliasMatches.has(item.id)),
  );
  const localIdsByIncomingId = new Map([...aliasMatches, ...plan.localIdsByIncomingId]);
  const nameMatches = incoming.items.filter(item => plan.localIdsByIncomingId.has(item.id));
  const newAliases = [...nameMatches.map(item => ({ ...item, itemId: item.id })), ...incoming.aliases]
    .map(({ id, itemId, updatedAt }) => ({ id, itemId: localIdsByIncomingId.get(itemId) ?? itemId, updatedAt }))
    .filter(alias => alias.id !== alias.itemId && !aliasMatches.has(alias.id));
  // An item that records are being pointed at must stay.
  const targetIds = new Set([...localIdsByIncomingId.values(), ...newAliases.map(alias => alias.itemId)]);
  return { ...plan, localIdsByIncomingId, newAliases: newAliases.filter(alias => !targetIds.has(alias.id)) };
}
