/**
 * The code point ranges of accents and optional vowel points. The vowel signs of Indic scripts and Thai, and the voicing
 * marks of kana, are absent: they spell another word.
 */
export const ACCENT_RANGES: readonly (readonly [first: number, last: number])[] = [
  [0x0300, 0x036f], // Latin, Greek and Cyrillic
  [0x0591, 0x05bd], // Hebrew
  [0x05bf, 0x05c2],
  [0x05c7, 0x05c7],
  [0x0640, 0x0640], // Arabic
  [0x064b, 0x065f],
  [0x0670, 0x0670],
  [0x093c, 0x093c], // The nukta of Devanagari, Bengali, Gurmukhi, Gujarati and Odia
  [0x09bc, 0x09bc],
  [0x0a3c, 0x0a3c],
  [0x0abc, 0x0abc],
  [0x0b3c, 0x0b3c],
];

/** A character class, in the syntax that both RegExp and SQLite's GLOB accept. */
export const ACCENT_CLASS = `[${ACCENT_RANGES.map(range => range.map(code => String.fromCharCode(code)).join('-')).join('')}]`;

/** The characters that do not fold to exactly one character: apostrophes and ligatures. */
export const LENGTH_CHANGING_FOLDS: Readonly<Record<string, string>> = {
  ...Object.fromEntries([..."'’‘ʼʻ`´′＇׳"].map(apostrophe => [apostrophe, ''])),
  ß: 'ss',
  ẞ: 'ss',
  æ: 'ae',
  Æ: 'ae',
  œ: 'oe',
  Œ: 'oe',
};

/** Lower-case variants of a letter that Unicode does not decompose. */
const LETTER_FOLDS = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', ς: 'σ', ی: 'ي', ى: 'ي', ک: 'ك' };

const FOLDS: Readonly<Record<string, string>> = { ...LENGTH_CHANGING_FOLDS, ...LETTER_FOLDS };
const FOLDED_PATTERN = new RegExp(`[${Object.keys(FOLDS).join('')}]|${ACCENT_CLASS}`, 'g');
const FULL_WIDTH_OFFSET = 0xfee0;

/** Returns the form in which search compares `text`: lower case, ASCII width, and without accents or apostrophes. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Each `normalize` is a native call on Hermes, and most text is ASCII without an apostrophe.
  if (!/[^ -~]|['`]/.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(FOLDED_PATTERN, character => FOLDS[character] ?? '')
    .replace(/[！-～]/g, character => String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .normalize('NFC');
}

/** Returns the folded, whitespace-separated terms of `searchText`. A match contains all of them. */
export function listSearchTerms(searchText: string): string[] {
  return [...new Set(foldText(searchText).split(/\s+/).filter(Boolean))];
}
