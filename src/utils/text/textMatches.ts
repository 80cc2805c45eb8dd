import { foldText } from './foldText';

const EXCERPT_PREFIX_LENGTH = 30;
const EXCERPT_SUFFIX_LENGTH = 60;

/** `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

/** Returns the smallest length of a prefix of `text` that folds to at least `foldedLength` code units. */
function findPrefixLength(text: string, foldedLength: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (foldText(text.slice(0, middle)).length >= foldedLength) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Maps a range of `foldText(text)` back to `text`. The accents of its last letter are part of it. */
function toSourceRange(text: string, foldedStart: number, foldedLength: number): TextRange {
  const foldedEnd = foldedStart + foldedLength;
  let end = findPrefixLength(text, foldedEnd);
  while (end < text.length && foldText(text.slice(0, end + 1)).length === foldedEnd) end += 1;
  return { start: findPrefixLength(text, foldedStart + 1) - 1, end };
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Returns the first `maxCount` occurrences of each of the folded `terms`. */
function findMatches(text: string, terms: readonly string[], maxCount: number): TextRange[] {
  const foldedText = foldText(text);
  return terms.flatMap(term => {
    const ranges: TextRange[] = [];
    let index = foldedText.indexOf(term);
    for (; index >= 0 && ranges.length < maxCount; index = foldedText.indexOf(term, index + term.length)) {
      ranges.push(toSourceRange(text, index, term.length));
    }
    return ranges;
  });
}

/** Splits `text` so that the parts at odd indexes are the matches of the folded `terms`. */
export function splitAtMatches(text: string, terms: readonly string[]): string[] {
  const bounds = [0, ...mergeRanges(findMatches(text, terms, Infinity)).flatMap(({ start, end }) => [start, end])];
  return bounds.map((start, index) => text.slice(start, bounds[index + 1]));
}

/** Widens `match` by some context, up to a space if there is one, and never into half of a surrogate pair. */
function addContext(text: string, match: TextRange): TextRange {
  const [start, end] = [match.start - EXCERPT_PREFIX_LENGTH, match.end + EXCERPT_SUFFIX_LENGTH];
  const [prefix, suffix] = [text.slice(start, match.start), text.slice(match.end, end)];
  return {
    start: start <= 0 ? 0 : match.start - prefix.replace(/^\S*\s|^[\udc00-\udfff]/, '').length,
    end: end >= text.length ? text.length : match.end + suffix.replace(/\s\S*$|[\ud800-\udbff]$/, '').length,
  };
}

/** Returns the passages of `text` around the first match of each of the folded `terms`, or null if none matches. */
export function createExcerpt(text: string, terms: readonly string[]): string | null {
  const ranges = mergeRanges(findMatches(text, terms, 1).map(match => addContext(text, match)));
  const lastRange = ranges.at(-1);
  if (!lastRange) return null;
  const excerpt = ranges.map(({ start, end }) => `${start > 0 ? '… ' : ''}${text.slice(start, end)}`).join(' ');
  return lastRange.end < text.length ? `${excerpt} …` : excerpt;
}
