import { BUILT_IN_ORGANS, ORGANS } from '../../logging/catalog/builtInOrgans';
import type { OrganId } from '../../logging/entry/organs';
import { findItemBySynonym } from '../../record/builtInItems';
import { validateCatalogName } from '../../record/catalogNames';
import { getNameKey, normalizeName } from '../../text/names';
import { parseDose } from '../../treatment/dose/parseDose';
import { type CellResult, cleanText, memoizeParser, parseCellNumber, quoteCell, toKeyword } from '../cellText';
import { assertCountWithinLimit, MAX_IMPORT_NAMES } from '../importLimits';
import { formatScale, RATING_SCALES, type RatingScale, toSeverity } from '../mapping/ratingScales';

/** Accepts `6`, `6,0` and, on a scale that ends at 10, `6/10`. */
export function readSeverity(cell: string, scale: RatingScale): CellResult<number> {
  const rating = parseCellNumber(
    toKeyword(cell).replace(new RegExp(` ?(?:/|of|out of) ?${RATING_SCALES[scale].max}$`), ''),
  );
  const severity = rating === null ? null : toSeverity(rating, scale);
  if (severity !== null) return { value: severity };
  return {
    error: cell.trim()
      ? `${quoteCell(cell)} is not a rating on the ${formatScale(scale)} scale.`
      : 'The severity is empty.',
  };
}

export function readDoseMg(cell: string): CellResult<number> {
  const keyword = toKeyword(cell);
  return parseDose(String(parseCellNumber(keyword) ?? keyword), `The dose ${quoteCell(cell)}`);
}

export function readSleepQuality(cell: string): CellResult<number> {
  const value = parseCellNumber(toKeyword(cell)) ?? 0;
  return [1, 2, 3, 4, 5].includes(value)
    ? { value }
    : { error: `${quoteCell(cell)} is not a sleep quality from 1 to 5.` };
}

export function readOrganId(text: string): CellResult<OrganId> {
  const organId = findItemBySynonym(ORGANS, BUILT_IN_ORGANS, toKeyword(text))?.id;
  return organId
    ? { value: organId }
    : { error: `${quoteCell(text)} is not one of Firn’s organs, so the entry goes without it.` };
}

/** Returns a reader that maps every spelling of a name to its first one. `pluralNoun` names them in the limit message. */
export function createNameReader(pluralNoun: string): (cell: string) => CellResult<string> {
  const namesByKey = new Map<string, string>();
  return memoizeParser(cell => {
    const name = normalizeName(cleanText(cell));
    if (name === '') return { error: 'The symptom name is empty.' };
    const error = validateCatalogName(name);
    if (error) return { error: `${quoteCell(name)}: ${error}` };
    const firstSpelling = namesByKey.get(getNameKey(name)) ?? name;
    namesByKey.set(getNameKey(name), firstSpelling);
    assertCountWithinLimit(namesByKey.size, MAX_IMPORT_NAMES, `different ${pluralNoun}`, 'Check the columns below.');
    return { value: firstSpelling };
  });
}
