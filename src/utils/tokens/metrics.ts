/** Each file is named after its PostScript name, which both platforms accept as `fontFamily` without a weight. */
export const FONT_FAMILIES = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semibold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 14;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;
