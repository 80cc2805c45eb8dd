import { type PdfRenderer, PdfRendererUnavailableError } from '../../src/api/platform/PdfRenderer';
import { createObservable, type Observable } from '../../src/utils/state/observable';
import { consumeFlag } from '../fakes/consumeFlag';
import { writeFile } from './opfs';

export interface ServerPdfRenderer extends PdfRenderer {
  shouldFailNextRender: Observable<boolean>;
}

const STATUS_CHROMIUM_MISSING = 501;

export function createServerPdfRenderer(): ServerPdfRenderer {
  const shouldFailNextRender = createObservable(false);
  return {
    shouldFailNextRender,
    async renderPdf({ html, pageWidth, pageHeight, pageMargin, targetPath }) {
      if (consumeFlag(shouldFailNextRender)) throw new Error('Rendering failed because shouldFailNextRender was set');
      const query = `pageWidth=${pageWidth}&pageHeight=${pageHeight}&pageMargin=${pageMargin}`;
      const response = await fetch(`/api/pdf?${query}`, { method: 'POST', body: new Blob([html]) });
      if (response.status === STATUS_CHROMIUM_MISSING) throw new PdfRendererUnavailableError(await response.text());
      if (!response.ok) throw new Error(`POST /api/pdf returned ${response.status}: ${await response.text()}`);
      await writeFile(targetPath, await response.blob());
    },
  };
}
