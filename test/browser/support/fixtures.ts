import { expect, test as baseTest } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught exception or unhandled rejection in any page. */
export const test = baseTest.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ context }, use) => {
      const pageErrors: string[] = [];
      context.on('weberror', webError => pageErrors.push(webError.error().stack ?? webError.error().message));
      await use(pageErrors);
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});
