import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

import { openApp, reloadApp } from './support/app';
import { runInDevPanel } from './support/devPanel';
import { readPdfPages } from './support/files';
import { expect, test } from './support/fixtures';

const PDF_PATH = '/api/pdf?pageWidth=595&pageHeight=842&pageMargin=36';

test('the dev panel loads the sample only into an empty journal, and it persists across a reload', async ({ page }) => {
  const rows = page.getByRole('button', { name: /, severity \d/ });
  await openApp(page, { sample: 2 });
  await reloadApp(page);
  await expect(rows).toHaveCount(2);

  await page.goto('/?sample=3');
  await runInDevPanel(page, panel => expect(panel.getByRole('alert')).toContainText('Not loaded'));
  await expect(rows).toHaveCount(2);
});

test('the dev entry in a second tab waits until the first is closed', async ({ page, context }) => {
  await openApp(page, { sample: 2 });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('status')).toContainText('open in another tab');

  await page.close();
  await expect(secondPage.getByRole('button', { name: /, severity \d/ })).toHaveCount(2);
});

test('the PDF endpoint rejects other origins, oversized bodies and invalid layouts', async ({ request, baseURL }) => {
  const getStatus = async (path: string, headers: Record<string, string>) =>
    (await request.post(path, { headers, data: '<p>Text</p>' })).status();
  expect(await getStatus(PDF_PATH, {})).toBe(403);
  expect(await getStatus(PDF_PATH, { Origin: 'http://other.invalid' })).toBe(403);
  expect(await getStatus('/api/pdf?pageWidth=0', { Origin: baseURL! })).toBe(400);

  const oversizedRequest = sendRequest(baseURL + PDF_PATH, {
    method: 'POST',
    headers: { Origin: baseURL, 'Content-Length': 2 ** 30 },
  });
  oversizedRequest.flushHeaders();
  const [response] = (await once(oversizedRequest, 'response')) as [IncomingMessage];
  oversizedRequest.destroy();
  expect(response.statusCode).toBe(413);
});

test('the PDF endpoint runs no script and loads no resource', async ({ request, baseURL }) => {
  let requestCount = 0;
  const imageServer = createServer((_request, response) => response.end(String(++requestCount)));
  await once(imageServer.listen(0, '127.0.0.1'), 'listening');
  const imageUrl = `http://127.0.0.1:${(imageServer.address() as AddressInfo).port}/image.png`;

  const response = await request.post(PDF_PATH, {
    headers: { Origin: baseURL! },
    data: `<p>Löfgren</p><img alt="" src="${imageUrl}"><script>document.write('Script ran')</script>`,
  });
  imageServer.close();
  expect(await readPdfPages(await response.body())).toEqual(['Löfgren']);
  expect(requestCount).toBe(0);
});
