import { type ChartLayout, estimateTextWidth, getPlotPadding, type TimeScale } from './chartLayout';
import type { ChartDefinition } from './types';

const LINE_COUNT = 3;
const TEXT_INSET = 3;
const MAX_TEXT_LENGTH = 22;

interface PositionedAnnotation {
  dayNumber: number;
  text: string;
  x: number;
  y: number;
}

/** Puts each annotation, newest first, on the highest line where it overlaps no other, or else omits it. */
export function positionAnnotations(
  annotations: ChartDefinition['annotations'],
  time: TimeScale,
  layout: ChartLayout,
): PositionedAnnotation[] {
  const { width, fontSize } = layout;
  const lineStarts = Array<number>(LINE_COUNT).fill(Infinity);
  return [...annotations].reverse().flatMap(({ dayNumber, text: fullText }) => {
    const characters = [...fullText];
    const text =
      characters.length > MAX_TEXT_LENGTH ? `${characters.slice(0, MAX_TEXT_LENGTH - 1).join('')}…` : fullText;
    const textWidth = estimateTextWidth(text.length, fontSize);
    const x = Math.min(time.getX(dayNumber - 0.5) + TEXT_INSET, width - textWidth);
    const lineIndex = lineStarts.findIndex(lineStart => x + textWidth <= lineStart);
    if (lineIndex < 0) return [];
    lineStarts[lineIndex] = x;
    return { dayNumber, text, x, y: getPlotPadding(layout).top + (lineIndex + 1) * fontSize };
  });
}
