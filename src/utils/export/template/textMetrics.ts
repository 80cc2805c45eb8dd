// The renderer runs no scripts, so page 1 is laid out from estimates. Each width is in em, and errs on the wide side
// for Arial, Helvetica and Roboto.
const CHARACTER_CLASSES: [pattern: RegExp, widthEm: number][] = [
  [/[\u2066-\u2069]/, 0],
  [/[ \u00A0!'(),./:;Ifijlrt·-]/, 0.36],
  [/[%@MWmwÆæ]/, 1.02],
  [/[A-Z&©®¼-Þ]/, 0.84],
  [/[ -ÿ–’“”]/, 0.61],
];
/** Covers ideographs and emoji. */
const OTHER_WIDTH_EM = 1.35;

export const BOLD_WIDTH_FACTOR = 1.08;

const widthCache = new Map<string, number>();

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    let characterWidth = widthCache.get(character);
    if (characterWidth === undefined) {
      characterWidth = CHARACTER_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_WIDTH_EM;
      widthCache.set(character, characterWidth);
    }
    widthEm += characterWidth;
  }
  return widthEm * fontSize;
}

/** Returns the lines that items of `itemWidths` fill. An item wider than a line starts a new one and then wraps. */
export function countWrappedLines(itemWidths: readonly number[], lineWidth: number): number {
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

export function estimateLineCount(text: string, fontSize: number, lineWidth: number): number {
  return countWrappedLines(
    text.split(' ').map(word => estimateTextWidth(`${word} `, fontSize)),
    lineWidth,
  );
}
