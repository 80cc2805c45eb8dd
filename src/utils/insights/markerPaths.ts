import type { MarkerShape } from './types';

export type Position = [x: number, y: number];

/** Relative path commands for a marker of radius 1 around the current position. Each number is a length. */
const POLYGON_OUTLINES: Record<Exclude<MarkerShape, 'circle'>, string> = {
  square: 'm-0.9,-0.9h1.8v1.8h-1.8z',
  triangle: 'm0,-1.4l1.25,2.2h-2.5z',
  diamond: 'm0,-1.45l1.15,1.45l-1.15,1.45l-1.15,-1.45z',
  cross: 'm-0.4,-1.3h0.8v0.9h0.9v0.8h-0.9v0.9h-0.8v-0.9h-0.9v-0.8h0.9z',
  'inverted-triangle': 'm0,1.4l1.25,-2.2h-2.5z',
};

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function createOutline(shape: MarkerShape, radius: number): string {
  if (shape !== 'circle') {
    return POLYGON_OUTLINES[shape].replace(/[\d.]+/g, length => String(roundCoordinate(Number(length) * radius)));
  }
  const arc = `a${radius},${radius} 0 1,0`;
  return `m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0z`;
}

/** Returns one path with a marker at each of `positions`, which is far cheaper than an element for each. */
export function createMarkerPath(shape: MarkerShape, radius: number, positions: readonly Position[]): string {
  const outline = createOutline(shape, radius);
  return positions.map(([x, y]) => `M${roundCoordinate(x)},${roundCoordinate(y)}${outline}`).join('');
}
