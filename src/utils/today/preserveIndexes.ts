/** Orders `ids` so that each keeps its index in `previousIds`. The new ones take the vacated indexes, then go last. */
export function preserveIndexes(ids: readonly string[], previousIds: readonly string[]): string[] {
  const addedIds = ids.filter(id => !previousIds.includes(id));
  const replacedIds = previousIds.flatMap(id => (ids.includes(id) ? id : (addedIds.shift() ?? [])));
  return [...replacedIds, ...addedIds];
}
