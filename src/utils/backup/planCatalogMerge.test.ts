import fc from 'fast-check';

import { type CatalogVersion, planCatalogMerge } from './planCatalogMerge';

const buildItem = (id: string, nameKey: string, updatedAt = 1): CatalogVersion => ({ id, nameKey, updatedAt });

test('planCatalogMerge inserts a new item under a name that a rename frees', () => {
  const plan = planCatalogMerge([buildItem('a', 'x')], [buildItem('b', 'x'), buildItem('a', 'y', 2)]);
  expect(plan).toEqual({ acceptedIds: ['a', 'b'], localIdsByIncomingId: new Map() });
});

test('planCatalogMerge skips a rename to the name of another local item, and the renames that depend on it', () => {
  const localItems = [buildItem('a', 'x'), buildItem('b', 'y'), buildItem('c', 'z')];
  expect(planCatalogMerge(localItems, [buildItem('a', 'y', 2), buildItem('b', 'z', 2)]).acceptedIds).toEqual([]);
});

test('planCatalogMerge of any catalogs keeps names unique, resolves every incoming id, and is idempotent', () => {
  const catalog = fc
    .tuple(
      fc.shuffledSubarray([...'abcde']),
      fc.shuffledSubarray([...'uvwxyz'], { minLength: 5 }),
      fc.infiniteStream(fc.nat(2)),
    )
    .map(([ids, nameKeys, times]) => ids.map((id, index) => buildItem(id, nameKeys[index], times.next().value)));

  fc.assert(
    fc.property(catalog, catalog, (localItems, incomingItems) => {
      const { acceptedIds, localIdsByIncomingId } = planCatalogMerge(localItems, incomingItems);
      const mergedItems = [
        ...localItems.filter(item => !acceptedIds.includes(item.id)),
        ...incomingItems.filter(item => acceptedIds.includes(item.id)),
      ];
      expect(new Set(mergedItems.map(item => item.nameKey)).size).toBe(mergedItems.length);
      expect(mergedItems.map(item => item.id)).toEqual(
        expect.arrayContaining(incomingItems.map(({ id }) => localIdsByIncomingId.get(id) ?? id)),
      );
      expect(planCatalogMerge(mergedItems, incomingItems)).toEqual({ acceptedIds: [], localIdsByIncomingId });
    }),
    { seed: 5, numRuns: 1000 },
  );
});
