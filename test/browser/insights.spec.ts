import type { Page } from '@playwright/test';

import { expectAccessible } from './support/accessibility';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

async function dragByTouch(page: Page, start: { x: number; y: number }, deltaX: number, deltaY: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= 10; step++) {
    const touchPoints = [{ x: start.x + (deltaX * step) / 10, y: start.y + (deltaY * step) / 10 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the Insights cursor follows a tap and a horizontal drag, a vertical drag scrolls, and a cell opens History', async ({
  page,
}) => {
  await openApp(page, { sample: 500 });
  await page.getByRole('tab', { name: 'Insights' }).click();
  const lungCells = page.getByTestId('lungs-cells');
  await expect(lungCells).toBeVisible();
  await expect(lungCells.locator('svg')).toHaveCount(0);
  await expectAccessible(page);

  const plot = page.getByRole('img', { name: 'Chart: mMRC' });
  const cursorDate = page.getByTestId('cursor-date').first();
  const box = (await plot.boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.touchscreen.tap(box.x + 28, center.y);
  await expect(cursorDate).toHaveText(/ 9 December 2026/);
  await dragByTouch(page, center, box.width / 2 + 20, 0);
  await expect(cursorDate).toHaveText('Thursday 7 January');

  await dragByTouch(page, center, 0, -250);
  await expect.poll(async () => (await plot.boundingBox())!.y).toBeLessThan(box.y - 100);
  await expect(cursorDate).toHaveText('Thursday 7 January');

  await page.getByRole('button', { name: 'Show values', exact: true }).click();
  await expect(page.getByRole('table')).toHaveCount(10);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  // A trial click waits until the closed sheet no longer covers the cells.
  await lungCells.click({ trial: true });
  const cellsBox = (await lungCells.boundingBox())!;
  await dragByTouch(page, { x: center.x, y: cellsBox.y + 15 }, 0, -60);
  await lungCells.click({ trial: true });
  await expect(page.getByRole('button', { name: 'Organ: Lungs' })).toHaveCount(0);

  // All digits of one colour are one span, so today's digit is the last of the span that ends furthest right.
  const severity = await lungCells
    .locator('tspan')
    .evaluateAll(spans =>
      spans
        .sort((left, right) => right.getBoundingClientRect().right - left.getBoundingClientRect().right)[0]
        .textContent.at(-1),
    );
  await lungCells.tap({ position: { x: cellsBox.width - 8, y: 15 } });
  await expect(page.getByRole('button', { name: 'Organ: Lungs' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Dates: 7 Jan 2027' })).toBeVisible();
  await expect(page.getByRole('button', { name: `, severity ${severity},` }).first()).toBeVisible();
});

test('Insights draws its lower charts without a scroll once the window is tall enough to show them', async ({
  page,
}) => {
  await openApp(page, { sample: 500, frame: 'off' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  const lungCells = page.getByTestId('lungs-cells');
  await expect(lungCells).toBeVisible();
  await page.setViewportSize({ width: 390, height: 2400 });
  await expect(lungCells.locator('svg')).toBeInViewport();
});
