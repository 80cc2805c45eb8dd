import { getNameKey, normalizeName } from '../text/names';
import { createId } from './createId';
import type { CatalogItem } from './types';

const MAX_NAME_LENGTH = 60;

export function createCustomItem(name: string): CatalogItem {
  return { id: createId(), name: normalizeName(name), isCustom: true, isHidden: false };
}

/** Returns the item whose name equals `name`, ignoring case, whitespace and Unicode normalization form. */
export function findItemByName<Item extends { name: string }>(items: readonly Item[], name: string): Item | undefined {
  const nameKey = getNameKey(name);
  return items.find(item => getNameKey(item.name) === nameKey);
}

/** Returns the user-facing error for `name`, or undefined if it is valid and differs from those of `otherItems`. */
export function validateCatalogName(name: string, otherItems: readonly CatalogItem[] = []): string | undefined {
  const { length } = normalizeName(name);
  if (length === 0) return 'Enter a name.';
  if (length > MAX_NAME_LENGTH) return `Shorten the name to ${MAX_NAME_LENGTH} characters or fewer.`;
  const duplicate = findItemByName(otherItems, name);
  return duplicate && `“${duplicate.name}” is already in the list. Choose another name.`;
}
