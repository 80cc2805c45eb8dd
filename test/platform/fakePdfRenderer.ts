import fs from 'node:fs';

import { consumeFlag } from '../../dev/fakes/consumeFlag';
import type { PdfRenderer, PdfRequest } from '../../src/api/platform/PdfRenderer';
import { createObservable, type Observable } from '../../src/utils/state/observable';

export interface FakePdfRenderer extends PdfRenderer {
  /** Every rendered request, with its HTML. */
  requests: PdfRequest[];
  shouldFailNextRender: Observable<boolean>;
}

/** The output file is a PDF header followed by the HTML, so that its size follows the content. */
export function createFakePdfRenderer(): FakePdfRenderer {
  const requests: PdfRequest[] = [];
  const shouldFailNextRender = createObservable(false);
  return {
    requests,
    shouldFailNextRender,
    async renderPdf(request) {
      if (consumeFlag(shouldFailNextRender)) throw new Error('Rendering failed because shouldFailNextRender was set');
      requests.push(request);
      fs.writeFileSync(request.targetPath, `%PDF-1.4\n${request.html}`);
    },
  };
}
