/** Sizes in points. */
export const PAPER_SIZES = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
} as const;

export type PaperSize = keyof typeof PAPER_SIZES;

export const PAGE_MARGIN_POINTS = 36;

const PIXELS_PER_POINT = 96 / 72;

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function getDefaultPaperSize(locale: string): PaperSize {
  return locale.split('-').some(subtag => LETTER_REGIONS.includes(subtag)) ? 'Letter' : 'A4';
}

/** The area inside the margins, in CSS pixels. */
export interface PrintableArea {
  width: number;
  height: number;
}

export function getPrintableArea(paperSize: PaperSize): PrintableArea {
  const toPixels = (points: number): number => Math.floor((points - 2 * PAGE_MARGIN_POINTS) * PIXELS_PER_POINT);
  const { width, height } = PAPER_SIZES[paperSize];
  return { width: toPixels(width), height: toPixels(height) };
}
