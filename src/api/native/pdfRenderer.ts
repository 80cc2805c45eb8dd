import { Platform } from 'react-native';

import { createId } from '../../utils/record/createId';
import { createSerialQueue } from '../../utils/task/createSerialQueue';
import type { PdfRenderer, PdfRequest } from '../platform/PdfRenderer';
import { fileStore } from './fileStore';
import { removeLibraryTemporaryFiles } from './libraryTemporaryFiles';

/** On iOS the library's promise never settles if the web view fails to load. */
const RENDER_TIMEOUT_MS = 60_000;

/**
 * Android takes the margin from the document's @page rule. iOS takes it from `padding`, and only its newer versions
 * add that of the rule, so there the rule is overridden.
 */
const PAGE_STYLE_OVERRIDE = Platform.OS === 'ios' ? '<style>@page { margin: 0 }</style>' : '';

/** With overlapping calls, Android rejects the second and iOS never settles the first. */
const enqueue = createSerialQueue();

function rejectAfterTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`generatePDF did not settle within ${RENDER_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(timeoutError), RENDER_TIMEOUT_MS);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

async function writePdf({ html, pageWidth, pageHeight, pageMargin, targetPath }: PdfRequest): Promise<void> {
  const { generatePDF } = await import('react-native-html-to-pdf');
  const { filePath } = await rejectAfterTimeout(
    generatePDF({
      html: html.replace('</head>', `${PAGE_STYLE_OVERRIDE}</head>`),
      fileName: createId(),
      width: pageWidth,
      height: pageHeight,
      padding: pageMargin,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  // iOS resolves even if the write failed.
  if (!(await fileStore.getFileSize(filePath))) throw new Error(`generatePDF wrote no data to filePath ${filePath}`);
  await fileStore.moveFile(filePath, targetPath);
}

export const pdfRenderer: PdfRenderer = {
  renderPdf: request => enqueue(() => writePdf(request).finally(() => removeLibraryTemporaryFiles('htmlToPdf'))),
};
