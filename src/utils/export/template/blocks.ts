import { estimateLineCount } from '../../text/textMetrics';
import { type Markup, markup } from './markup';
import { BODY_FONT, SMALL_FONT } from './styles';

/** A part of page 1, with an upper bound of its height in CSS pixels. */
export interface Block extends Markup {
  height: number;
}

export type OptionalBlock = Block | false | null | undefined;

export function sumHeights(blocks: readonly OptionalBlock[], gap = 0): number {
  return blocks.reduce((total, block) => (block ? total + block.height + gap : total), 0);
}

/** Returns `blocks` in one element, with no gaps, or null if all are absent. */
export function stackBlocks(blocks: OptionalBlock[], tagName: 'div' | 'header' | 'footer' = 'div'): Block | null {
  if (!blocks.some(Boolean)) return null;
  return { ...markup`<${tagName}>${blocks}</${tagName}>`, height: sumHeights(blocks) };
}

/** Returns a paragraph that starts with `boldPrefix` in bold. */
export function buildParagraph(boldPrefix: string, text: string, width: number): Block {
  const lineCount = estimateLineCount(`${boldPrefix} ${text}`, BODY_FONT.size, width, boldPrefix.length);
  return { ...markup`<p><b>${boldPrefix}</b> ${text}</p>`, height: lineCount * BODY_FONT.lineHeight };
}

export function buildSmallPrint(text: string, width: number): Block {
  return {
    ...markup`<small>${text}</small>`,
    height: estimateLineCount(text, SMALL_FONT.size, width) * SMALL_FONT.lineHeight,
  };
}
