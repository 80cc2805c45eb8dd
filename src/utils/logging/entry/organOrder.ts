import { ORGAN_IDS, ORGAN_NAMES, type OrganId } from './organs';

const RECENT_ORGAN_COUNT = 5;

/** Returns every organ in chip order. `usedOrganIds` is ordered from the most to the least recently used. */
export function orderOrgans(usedOrganIds: readonly OrganId[]): OrganId[] {
  const isSingleOrgan = (organId: OrganId): boolean => organId !== 'whole-body';
  const recentIds = usedOrganIds.filter(isSingleOrgan).slice(0, RECENT_ORGAN_COUNT);
  const otherIds = ORGAN_IDS.filter(organId => isSingleOrgan(organId) && !recentIds.includes(organId));
  otherIds.sort((left, right) => (ORGAN_NAMES[left] < ORGAN_NAMES[right] ? -1 : 1));
  return [...recentIds, ...otherIds, 'whole-body'];
}
