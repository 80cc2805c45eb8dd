import type { SqlValue } from '../platform/SqlDatabase';

export type SqlFragment = [sql: string, ...parameters: SqlValue[]];

function isNonAsciiLetter(character: string): boolean {
  return character > '\x7f' && character.toLowerCase() !== character.toUpperCase();
}

function toLikeToken(character: string): string {
  return isNonAsciiLetter(character) ? '_' : character.replace(/[\\%_]/, '\\$&');
}

function toGlobToken(character: string): string {
  if (character.toLowerCase() === character.toUpperCase()) return character.replace(/[*?[]/, '[$&]');
  const variants = [character, character.toLowerCase(), character.toUpperCase()];
  return `[${variants.filter(variant => variant.length === character.length).join('')}]`;
}

/**
 * Returns the conditions under which `column` contains each word of `searchText`, in any letter case.
 * LIKE is fast but folds only ASCII, so a word with other letters is then verified by a slower GLOB.
 */
export function createSearchConditions(column: string, searchText: string): SqlFragment[] {
  return (searchText.normalize('NFC').match(/\S+/g) ?? []).flatMap(word => {
    const characters = [...word];
    const conditions: SqlFragment[] = [[`${column} LIKE ? ESCAPE '\\'`, `%${characters.map(toLikeToken).join('')}%`]];
    if (characters.some(isNonAsciiLetter))
      conditions.push([`${column} GLOB ?`, `*${characters.map(toGlobToken).join('')}*`]);
    return conditions;
  });
}
