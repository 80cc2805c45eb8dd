import { openApp } from './support/app';
import { readDownload } from './support/files';
import { expect, test as baseTest } from './support/fixtures';

/** The other browser tests use a build. This one uses the server that `npm run dev` starts. */
const test = baseTest.extend({
  baseURL: async ({ browserName }, use, testInfo) => {
    const { createServer } = await import('vite');
    const server = await createServer({
      configFile: 'dev/vite.config.mts',
      cacheDir: testInfo.outputPath(browserName, 'node_modules', '.vite'),
      logLevel: 'error',
      server: { port: 0 },
    });
    await server.listen();
    await use(server.resolvedUrls?.local[0]);
    await server.close();
  },
});

test('the dev server loads lazy screens and prints a PDF without reloading the page', async ({ page }) => {
  let loadCount = 0;
  page.on('load', () => loadCount++);
  await openApp(page, { sample: 30 });

  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByRole('button', { name: 'Show values' }).first()).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Export/ }).click();
  const { name } = await readDownload(page, () => page.getByRole('button', { name: 'Create and share' }).click());

  expect(name).toMatch(/\.pdf$/);
  expect(loadCount).toBe(1);
});
