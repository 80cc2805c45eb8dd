import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { Browser } from '@playwright/test';
import * as v from 'valibot';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';

import { findChromium, MISSING_CHROMIUM_MESSAGE, OFFLINE_ARGUMENTS } from './chromium.mts';

const MAX_REQUEST_BYTES = 64 * 1024 * 1024;
const RENDER_TIMEOUT_MS = 300_000;
const POINTS_PER_INCH = 72;
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;

const pageLength = v.pipe(v.string(), v.toNumber(), v.minValue(100), v.maxValue(2000));
const pageLayoutSchema = v.object({
  pageWidth: pageLength,
  pageHeight: pageLength,
  pageMargin: v.pipe(v.string(), v.toNumber(), v.minValue(0), v.maxValue(200)),
});

async function printHtml(
  browser: Browser,
  html: string,
  layout: v.InferOutput<typeof pageLayoutSchema>,
): Promise<Buffer> {
  const formatInches = (points: number): string => `${points / POINTS_PER_INCH}in`;
  const margin = formatInches(layout.pageMargin);
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**', route => route.abort());
    await page.setContent(html, { timeout: RENDER_TIMEOUT_MS });
    return await page.pdf({
      width: formatInches(layout.pageWidth),
      height: formatInches(layout.pageHeight),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}

/** Serves `POST /api/pdf`, which takes HTML as the body and the page layout in points as the query. */
export function createPdfPlugin(): Plugin {
  let browserPromise: Promise<Browser> | null = null;

  async function launchBrowser(executablePath: string): Promise<Browser> {
    try {
      const { chromium } = await import('@playwright/test');
      const browser = await chromium.launch({ executablePath, args: OFFLINE_ARGUMENTS });
      return browser.on('disconnected', () => (browserPromise = null));
    } catch (error) {
      browserPromise = null;
      throw error;
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const sendError = (status: number, message: string): void =>
      void response.writeHead(status, { 'Content-Type': 'text/plain', Connection: 'close' }).end(message);

    const { host = '', origin, 'content-length': contentLength } = request.headers;
    if (request.method !== 'POST') return sendError(405, `Method must be POST, received ${request.method}`);
    if (!LOOPBACK_HOST.test(host) || origin !== `http://${host}`) {
      return sendError(403, 'Origin must equal the loopback origin of this server');
    }
    if (contentLength === undefined) return sendError(411, 'Content-Length is required');
    if (Number(contentLength) > MAX_REQUEST_BYTES) {
      return sendError(413, `Content-Length must be at most ${MAX_REQUEST_BYTES}, received ${contentLength}`);
    }
    const layout = v.safeParse(pageLayoutSchema, Object.fromEntries(new URLSearchParams(request.url?.split('?')[1])));
    if (!layout.success)
      return sendError(400, 'pageWidth and pageHeight must be in [100, 2000], pageMargin in [0, 200]');
    const executablePath = findChromium();
    if (executablePath === null) return sendError(501, MISSING_CHROMIUM_MESSAGE);

    try {
      const [html, browser] = await Promise.all([text(request), (browserPromise ??= launchBrowser(executablePath))]);
      const pdf = await printHtml(browser, html, layout.output);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      sendError(500, String(error));
    }
  }

  function addEndpoint(server: ViteDevServer | PreviewServer): void {
    server.middlewares.use('/api/pdf', handleRequest);
    server.httpServer?.once('close', () => browserPromise?.then(browser => browser.close()));
  }

  return { name: 'firn-pdf', configureServer: addEndpoint, configurePreviewServer: addEndpoint };
}
