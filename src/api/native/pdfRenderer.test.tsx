import '../../../test/native/modules/blobUtil';

import { createNativeError, registerNativeModule } from '../../../test/native/modules/registry';
import { listSandboxFiles, sandbox, writeSandboxFile } from '../../../test/native/sandbox';
import { fileStore } from './fileStore';
import { pdfRenderer } from './pdfRenderer';

let isConverting = false;

const htmlToPdfModule = registerNativeModule('HtmlToPdf', {
  convert: jest.fn(async ({ html, fileName }: { html: string; fileName: string }) => {
    if (isConverting) throw createNativeError('CONVERSION_IN_PROGRESS');
    isConverting = true;
    await new Promise(resolve => setTimeout(resolve, 0));
    isConverting = false;
    return { filePath: writeSandboxFile(`${sandbox.systemTemporaryDirectory}/${fileName}.pdf`, html) };
  }),
});

async function renderHtml(html: string): Promise<string> {
  const targetPath = `${sandbox.documentDirectory}/${html}.pdf`;
  await pdfRenderer.renderPdf({ html, pageWidth: 595, pageHeight: 842, pageMargin: 36, targetPath });
  return targetPath;
}

afterEach(() => jest.useRealTimers());

test('renders on white paper and leaves only the target file', async () => {
  const targetPath = await renderHtml('report');

  expect(listSandboxFiles()).toEqual([targetPath]);
  expect(htmlToPdfModule.convert).toHaveBeenLastCalledWith({
    html: 'report',
    fileName: expect.any(String),
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('serializes overlapping requests', async () => {
  const targetPaths = await Promise.all([renderHtml('first'), renderHtml('second')]);
  expect(await Promise.all(targetPaths.map(fileStore.readText))).toEqual(['first', 'second']);
});

test('rejects and removes an empty output file', async () => {
  await expect(renderHtml('')).rejects.toThrow('wrote no data');
  expect(listSandboxFiles()).toEqual([]);
});

test('times out if the library never settles, and accepts a retry', async () => {
  jest.useFakeTimers();
  htmlToPdfModule.convert.mockReturnValueOnce(new Promise(() => undefined));

  const results = Promise.allSettled([renderHtml('first'), renderHtml('retry')]);
  await jest.runAllTimersAsync();
  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
