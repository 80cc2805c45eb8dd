export interface PdfRequest {
  /** A self-contained document: no scripts, and images only as `data:` URIs. */
  html: string;
  /** The paper size in points. */
  pageWidth: number;
  pageHeight: number;
  /** The margin on every side in points. `html` declares the same value in its `@page` rule. */
  pageMargin: number;
  targetPath: string;
}

/** The renderer cannot work until the user acts. `message` is user-facing and says what is missing. */
export class PdfRendererUnavailableError extends Error {
  override name = 'PdfRendererUnavailableError';
}

export interface PdfRenderer {
  renderPdf(request: PdfRequest): Promise<void>;
}
