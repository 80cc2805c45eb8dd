import { PAGE_MARGIN_POINTS, PAPER_SIZES, type PaperSize } from '../../utils/export/paper';
import { type TaskOptions, throwIfAborted } from '../../utils/task/task';
import type { PdfRenderer } from '../platform/PdfRenderer';

export async function writePdf(
  pdfRenderer: PdfRenderer,
  { html, paperSize, targetPath }: { html: string; paperSize: PaperSize; targetPath: string },
  { signal }: TaskOptions,
): Promise<void> {
  const { width: pageWidth, height: pageHeight } = PAPER_SIZES[paperSize];
  // The renderer cannot be interrupted, so cancellation only stops waiting for it.
  await Promise.race([
    new Promise(resolve => signal?.addEventListener('abort', resolve)),
    pdfRenderer.renderPdf({ html, pageWidth, pageHeight, pageMargin: PAGE_MARGIN_POINTS, targetPath }),
  ]);
  throwIfAborted(signal);
}
