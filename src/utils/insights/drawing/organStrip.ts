import { toDayNumber } from '../../date/localDate';
import { getSeverityColors, type Palette, type SeverityColors } from '../../tokens/colors';
import type { TimelineCell } from '../organTimeline';
import { BASELINE_OFFSET, type Canvas, createRectanglePath, type Drawing, getExtent, roundCoordinate } from './shapes';

const MIN_NUMBER_FONT_SIZE = 7;

/** In multiples of the font size. */
const DIGIT_WIDTH = 0.58;
const MIN_DIGIT_ADVANCE = 0.36;

/** `severity` is a sample of the band. */
export const SEVERITY_LEGEND = [
  { label: '0', severity: 0 },
  { label: '1–3', severity: 1 },
  { label: '4–6', severity: 4 },
  { label: '7–10', severity: 7 },
];

export function getCellColors(palette: Palette, severity: number): SeverityColors {
  const { surface, textSecondary } = palette.colors;
  return severity === 0 ? { fill: surface, text: textSecondary } : getSeverityColors(palette, severity);
}

/**
 * Draws one organ's cells, each with its severity if that fits. Unknown time is a dotted line and a logged period an
 * outlined box, so the two differ without colour. All digits of one colour are one text element.
 */
export function drawOrganStrip(cells: readonly TimelineCell[], canvas: Canvas, height: number): Drawing {
  const { time, palette } = canvas;
  const boxes = cells.map(({ period, severity }) => ({
    ...getExtent(time, { firstDay: toDayNumber(period.startDate), lastDay: toDayNumber(period.endDate) }),
    severity,
  }));
  const maxWidth = boxes.reduce((maximum, { left, right }) => Math.max(maximum, right - left), 0);
  const fontSize = roundCoordinate(Math.min(canvas.fontSize, maxWidth * 1.05));
  const digitWidth = fontSize * DIGIT_WIDTH;

  const pathsByFill = new Map<string, string>();
  const digitsByFill = new Map<string, { text: string; positions: number[] }>();
  for (const box of boxes) {
    const colors = getCellColors(palette, box.severity);
    pathsByFill.set(colors.fill, (pathsByFill.get(colors.fill) ?? '') + createRectanglePath(box, 1, height - 1));
    const text = String(box.severity);
    const advance = Math.min(digitWidth, box.right - box.left - digitWidth);
    if (fontSize < MIN_NUMBER_FONT_SIZE || advance < (text.length - 1) * fontSize * MIN_DIGIT_ADVANCE) continue;
    const digits = digitsByFill.get(colors.text) ?? { text: '', positions: [] };
    const left = (box.left + box.right - digitWidth - (text.length - 1) * advance) / 2;
    digits.text += text;
    for (let index = 0; index < text.length; index++) digits.positions.push(roundCoordinate(left + index * advance));
    digitsByFill.set(colors.text, digits);
  }

  const stroke = palette.colors.outline;
  const y = height / 2 + fontSize * BASELINE_OFFSET;
  return {
    height,
    paths: [
      { id: 'unknown', d: `M${time.left},${height / 2}H${time.right}`, fill: 'none', stroke, strokeDasharray: '1,3' },
      ...[...pathsByFill].map(([fill, d]) => ({ id: fill, d, fill, stroke, strokeWidth: 0.5 })),
    ],
    texts: [...digitsByFill].map(([fill, { text, positions }]) => ({
      text,
      x: positions.join(' '),
      y,
      fill,
      fontSize,
    })),
  };
}
