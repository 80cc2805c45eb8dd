import { estimateTextWidth, getPlotPadding, type ChartLayout, type TimeScale } from './chartLayout';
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

/** Puts each annotation on the highest line where it overlaps no earlier one, and omits it if there is none. */
export function positionAnnotations(
  annotations: ChartDefinition['annotations'],
  time: TimeScale,
  layout: ChartLayout,
): PositionedAnnotation[] {
  const { width, fontSize } = layout;
  const lineEnds = Array<number>(LINE_COUNT).fill(-Infinity);
  return annotations.flatMap(({ dayNumber, text: fullText }) => {
    const characters = [...fullText];
    const text =
      characters.length > MAX_TEXT_LENGTH ? `${characters.slice(0, MAX_TEXT_LENGTH - 1).join('')}…` : fullText;
    const textWidth = estimateTextWidth(text.length, fontSize);
    const x = Math.min(time.getX(dayNumber - 0.5) + TEXT_INSET, width - textWidth);
    const lineIndex = lineEnds.findIndex(lineEnd => lineEnd <= x);
    if (lineIndex < 0) return [];
    lineEnds[lineIndex] = x + textWidth;
    return { dayNumber, text, x, y: getPlotPadding(layout).top + (lineIndex + 1) * fontSize };
  });
}
