/** Returns `name` as it is stored: in Unicode form NFC, trimmed, with each run of whitespace as one space. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns the key under which two names count as equal, ignoring case, whitespace and Unicode normalization form. */
export function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

export function compareByName(left: { name: string }, right: { name: string }): number {
  return left.name.localeCompare(right.name);
}
