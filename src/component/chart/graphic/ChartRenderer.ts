import type { JSXElementConstructor } from 'react';
import type { VictoryAxisProps } from 'victory-axis';

import type { MarkerShape } from '../../../utils/insights/types';
import type { ChartColors } from '../../../utils/tokens/chartColors';
import type { Palette } from '../../../utils/tokens/colors';

interface PathProps {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
  strokeLinejoin?: 'round';
  testID?: string;
}

interface TextProps {
  x: number;
  y: number;
  fill: string;
  fontFamily: string;
  fontSize: number;
  textAnchor?: 'middle' | 'end';
  children: string;
}

/** The elements and colours of the graphics in this directory: native on screen, markup in the PDF. */
export interface ChartRenderer {
  Axis: JSXElementConstructor<VictoryAxisProps>;
  Path: JSXElementConstructor<PathProps>;
  Text: JSXElementConstructor<TextProps>;
  palette: Palette;
  seriesColors: ChartColors;
  hollowMarkers: MarkerShape[];
  fontFamily: string;
}
