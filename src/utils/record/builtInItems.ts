import { foldText } from '../text/foldText';
import { findItemByName } from './catalogNames';

export interface BuiltInItem {
  name: string;
  /** Other names of the same thing. Both name lookup and search use them. */
  synonyms?: readonly string[];
  /** Comma-separated related words, which only search uses. */
  keywords?: string;
}

/** The text of a catalog's built-in items, by id. */
export type BuiltInItems = Readonly<Record<string, BuiltInItem>>;

interface NamedItem {
  id: string;
  name: string;
}

const STOP_WORDS = 'a am an and at feel feeling have i im in is my of on or the to very when with'.split(' ');
const MIN_STEM_LENGTH = 3;
/** Each precedes the shorter ones that it ends with. */
const SUFFIXES = ['iness', 'edness', 'ness', 'ing', 'ies', 'ish', 'ed', 'es', 's', 'y', 'e'];

/** Returns the folded words of `text`, without its stop words unless it has no other. */
function listWords(text: string): string[] {
  const words = foldText(text).match(/[^\s,./()_-]+/g) ?? [];
  const contentWords = words.filter(word => !STOP_WORDS.includes(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Returns `cough` for `coughing`, `coughs` and `cough`. */
function getStem(word: string): string {
  for (const suffix of SUFFIXES) {
    if (word.endsWith(suffix) && word.length - suffix.length >= MIN_STEM_LENGTH) return word.slice(0, -suffix.length);
  }
  return word;
}

function getPhraseKey(text: string): string {
  return listWords(text).map(getStem).join('');
}

function cacheByItem<Value>(computeValue: (item: BuiltInItem) => Value): (item: BuiltInItem) => Value {
  const valuesByItem = new WeakMap<BuiltInItem, Value>();
  return item => {
    const value = valuesByItem.get(item) ?? computeValue(item);
    valuesByItem.set(item, value);
    return value;
  };
}

const getPhraseKeys = cacheByItem(({ name, synonyms = [] }) => [name, ...synonyms].map(getPhraseKey));

const getSearchIndex = cacheByItem(({ name, synonyms, keywords }) => ({
  foldedName: foldText(name),
  stems: listWords([name, synonyms, keywords].join()).map(getStem),
}));

/**
 * Returns the one of `items` that `text` names: by its name, or else by a word form or a synonym that fits no other.
 * A keyword never matches, since a related word names another thing.
 */
export function findItemBySynonym<Item extends NamedItem>(
  items: readonly Item[],
  builtInItems: BuiltInItems,
  text: string,
): Item | undefined {
  const namedItem = findItemByName(items, text);
  if (namedItem) return namedItem;
  const key = getPhraseKey(text);
  const matches = items.filter(item => getPhraseKeys(builtInItems[item.id] ?? item).includes(key));
  return matches.length === 1 ? matches[0] : undefined;
}

/** Whether `word` is the start of a form of `stem`, as `cou`, `coughin` and `coughed` are of `cough`. */
function isPrefixOfForm(word: string, stem: string): boolean {
  return word.startsWith(stem) ? SUFFIXES.some(suffix => (stem + suffix).startsWith(word)) : stem.startsWith(word);
}

/** Returns the `items` that have every word of `searchText` in their name, or at the start of a synonym or keyword. */
export function searchItems<Item extends NamedItem>(
  items: readonly Item[],
  builtInItems: BuiltInItems,
  searchText: string,
): Item[] {
  // A later word can be a stop word that is still being typed, as in `short o`.
  const words = listWords(searchText).filter(
    (word, index) => index === 0 || !STOP_WORDS.some(stopWord => stopWord.startsWith(word)),
  );
  if (words.length === 0) return [...items];
  return items.filter(item => {
    const { foldedName, stems } = getSearchIndex(builtInItems[item.id] ?? item);
    return words.every(word => foldedName.includes(word) || stems.some(stem => isPrefixOfForm(word, stem)));
  });
}
