export const LIGHT_CHART_COLORS = {
  violet: '#5B3DC4',
  teal: '#0B7285',
  magenta: '#A3256F',
  blue: '#1A5FC2',
  olive: '#4D6B12',
};

export type ChartColorName = keyof typeof LIGHT_CHART_COLORS;

export type ChartColors = Record<ChartColorName, string>;

export const DARK_CHART_COLORS: ChartColors = {
  violet: '#B9A5FF',
  teal: '#5ED0DD',
  magenta: '#F58FC6',
  blue: '#84B6FF',
  olive: '#B5D56A',
};
