export interface SeverityColors {
  fill: string;
  text: string;
}

const LIGHT_COLORS = {
  background: '#F6F4FA',
  surface: '#FFFFFF',
  text: '#1D1830',
  textSecondary: '#5C5673',
  primary: '#5B3DC4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#ECE7FB',
  divider: '#E2DEEC',
  outline: '#857E9E',
  error: '#B42318',
  errorContainer: '#FDECEA',
  inverseSurface: '#2A2440',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#CDBEFF',
  scrim: 'rgba(20, 17, 31, 0.55)',
  header: '#3F2799',
  onHeader: '#FFFFFF',
  headerButton: '#7459CE',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Palette {
  colors: Record<ColorName, string>;
  cardGradient: readonly [string, string];
  /** One violet ramp for severities 0–3, 4–6 and 7–10. A red-to-green scale would be a verdict. */
  severityRamp: readonly [SeverityColors, SeverityColors, SeverityColors];
}

export const HEADER_GRADIENT = [LIGHT_COLORS.header, '#7048D0'] as const;

export const LIGHT_PALETTE: Palette = {
  colors: LIGHT_COLORS,
  cardGradient: ['#E9E2FC', '#FFFFFF'],
  severityRamp: [
    { fill: '#ECE7FB', text: '#2E1A78' },
    { fill: '#C9B8F7', text: '#2E1A78' },
    { fill: '#5B3DC4', text: '#FFFFFF' },
  ],
};

export const DARK_PALETTE: Palette = {
  colors: {
    ...LIGHT_COLORS,
    background: '#14111F',
    surface: '#211C32',
    text: '#EFECF8',
    textSecondary: '#ABA4C2',
    primary: '#B9A5FF',
    onPrimary: '#1D1830',
    primaryContainer: '#332A55',
    divider: '#352F4A',
    outline: '#7F779B',
    error: '#FF9C92',
    errorContainer: '#3D2029',
    inverseSurface: '#EFECF8',
    onInverseSurface: '#1D1830',
    inversePrimary: '#5B3DC4',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  cardGradient: ['#332A55', '#211C32'],
  severityRamp: [
    { fill: '#332A55', text: '#EFECF8' },
    { fill: '#5B43B5', text: '#FFFFFF' },
    { fill: '#C9B8F7', text: '#1D1830' },
  ],
};

export function getSeverityColors({ severityRamp: [low, middle, high] }: Palette, severity: number): SeverityColors {
  if (severity <= 3) return low;
  return severity <= 6 ? middle : high;
}
