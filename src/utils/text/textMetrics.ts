// Neither an SVG nor the report can measure text, so both are laid out from estimates. Each width is in em, and errs on
// the wide side for regular Arial, Helvetica and Roboto.
const CHARACTER_CLASSES: [pattern: RegExp, widthEm: number][] = [
  [/[\u2066-\u2069]/, 0],
  [/[ \u00A0!',.:;Iijl]/, 0.28],
  [/[()/frt·-]/, 0.35],
  [/[%@MWmÆæ]/, 0.95],
  [/[A-Zw&©®¼-Þ]/, 0.76],
  [/[ -ÿ–’“”]/, 0.565],
];
/** Covers ideographs and emoji. */
const OTHER_WIDTH_EM = 1.35;

export const BOLD_WIDTH_FACTOR = 1.1;

const widthCache = new Map<string, number>();

function cacheCharacterWidth(character: string): number {
  const widthEm = CHARACTER_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_WIDTH_EM;
  widthCache.set(character, widthEm);
  return widthEm;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) widthEm += widthCache.get(character) ?? cacheCharacterWidth(character);
  return widthEm * fontSize;
}

/** Returns the lines that items of `itemWidths` fill. An item wider than a line starts a new one and then wraps. */
function countWrappedLines(itemWidths: readonly number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const itemWidth of itemWidths) {
    if (usedWidth > 0 && usedWidth + itemWidth > lineWidth) {
      lineCount++;
      usedWidth = 0;
    }
    lineCount += Math.floor(itemWidth / lineWidth);
    usedWidth += itemWidth % lineWidth;
  }
  return lineCount;
}

/** The first `boldLength` characters of `text` are bold. */
export function estimateLineCount(text: string, fontSize: number, lineWidth: number, boldLength = 0): number {
  let offset = 0;
  const wordWidths = text.split(' ').map(word => {
    const factor = offset < boldLength ? BOLD_WIDTH_FACTOR : 1;
    offset += word.length + 1;
    return estimateTextWidth(`${word} `, fontSize * factor);
  });
  return countWrappedLines(wordWidths, lineWidth);
}

/** Returns `text`, cut and ended with an ellipsis if it is wider than `maxWidth`. */
export function truncateToWidth(text: string, fontSize: number, maxWidth: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  let freeWidth = maxWidth - fontSize;
  return `${[...text].filter(character => (freeWidth -= estimateTextWidth(character, fontSize)) >= 0).join('')}…`;
}
