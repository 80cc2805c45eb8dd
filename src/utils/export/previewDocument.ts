import { LIGHT_PALETTE } from '../tokens/colors';
import { getPrintableArea, type PaperSize } from './paper';

/** Narrower than the paper's margin, so that the text is as large as a phone allows. */
const MARGIN = 20;

export interface PreviewDocument {
  html: string;
  /** In CSS pixels. */
  documentWidth: number;
}

/** Returns the report `html` for a screen: fitted to its width, on white, with a band at each forced page break. */
export function createPreviewDocument(html: string, paperSize: PaperSize): PreviewDocument {
  const documentWidth = getPrintableArea(paperSize).width + 2 * MARGIN;
  const { surface, divider } = LIGHT_PALETTE.colors;
  const screenHead = `<meta name="viewport" content="width=${documentWidth}"><style>
html { background: ${surface}; padding: ${MARGIN}px }
.later-pages, .appendix:not(:first-child) { margin: ${MARGIN}px -${MARGIN}px 0; padding: ${MARGIN}px ${MARGIN}px 0; border-top: ${MARGIN}px solid ${divider} }
</style>`;
  return { html: html.replace('</head>', `${screenHead}</head>`), documentWidth };
}
