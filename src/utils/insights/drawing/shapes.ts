import type { ChartColors } from '../../tokens/chartColors';
import type { Palette } from '../../tokens/colors';
import type { HorizontalLayout, TimeScale } from '../chartLayout';
import type { DaySpan } from '../types';

/** Every field but `id` is an SVG attribute. */
export interface PathShape {
  id: string;
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
  strokeLinejoin?: 'round';
}

export interface TextShape {
  text: string;
  isBold?: boolean;
  /** A string lists the position of each character. */
  x: number | string;
  y: number;
  fill: string;
  fontSize: number;
  textAnchor?: 'middle' | 'end';
}

/** A picture as data. The screen draws it with react-native-svg, and the report as SVG markup. */
export interface Drawing {
  height: number;
  /** A path with an empty `d` is not drawn. */
  paths: PathShape[];
  texts: TextShape[];
}

/** What the drawings on one time axis share. */
export interface Canvas extends HorizontalLayout {
  time: TimeScale;
  palette: Palette;
  seriesColors: ChartColors;
}

export interface Extent {
  left: number;
  right: number;
}

/** The distance from the middle of a digit down to its baseline, in multiples of the font size. */
export const BASELINE_OFFSET = 0.35;

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns the x coordinates of `span`, widened within the plot to at least `minWidth`. */
export function getExtent(time: TimeScale, { firstDay, lastDay }: DaySpan, minWidth = 0): Extent {
  const width = Math.max((lastDay - firstDay + 1) * time.dayWidth, minWidth);
  const left = Math.min(Math.max(time.getX((firstDay + lastDay) / 2) - width / 2, time.left), time.right - width);
  return { left: roundCoordinate(left), right: roundCoordinate(left + width) };
}

export function createRectanglePath({ left, right }: Extent, top: number, bottom: number): string {
  return `M${left},${top}H${right}V${bottom}H${left}z`;
}

export function createRoundedPath({ left, right }: Extent, top: number, bottom: number, maxRadius: number): string {
  const radius = roundCoordinate(Math.min(maxRadius, (right - left) / 2));
  const width = roundCoordinate(right - left - 2 * radius);
  const height = roundCoordinate(bottom - top - 2 * radius);
  const arc = `a${radius},${radius} 0 0 1 `;
  return (
    `M${roundCoordinate(left + radius)},${top}h${width}${arc}${radius},${radius}v${height}${arc}${-radius},${radius}` +
    `h${-width}${arc}${-radius},${-radius}v${-height}${arc}${radius},${-radius}z`
  );
}
