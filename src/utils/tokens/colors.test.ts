import { DARK_PALETTE, HEADER_GRADIENT, LIGHT_PALETTE } from './colors';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

// axe cannot measure text on a gradient.
test.each(Object.entries({ LIGHT_PALETTE, DARK_PALETTE }))(
  '%s has a contrast of 4.5 on gradients and badges',
  (_name, { colors, cardGradient, severityRamp }) => {
    const pairs = [
      ...[...HEADER_GRADIENT, colors.headerButton].map(fill => [colors.onHeader, fill]),
      ...cardGradient.map(fill => [colors.textSecondary, fill]),
      ...severityRamp.map(({ text, fill }) => [text, fill]),
    ];
    expect(pairs.filter(pair => getContrastRatio(pair) < 4.5)).toEqual([]);
  },
);
