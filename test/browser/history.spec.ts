import { addDays } from '../../src/utils/date/localDate';
import { openApp } from './support/app';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('a swipe deletes after a confirmation, and does not open the editor', async ({ page }) => {
  await openApp(page, { sample: 50 });
  await page.getByRole('tab', { name: 'History' }).click();
  const name = await page
    .getByRole('button', { name: /, severity / })
    .first()
    .getAttribute('aria-label');
  const row = page.getByRole('button', { name });

  await swipeLeft(page, row);
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect.poll(async () => (await row.boundingBox()).x).toBe(16);
  await swipeLeft(page, row);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Entry deleted')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(row).toHaveCount(0);
});

/** Scrolls History by `distance` pixels, and returns the numbers in the notes of the rows that are then in view. */
function scrollHistory(page, distance) {
  return page.evaluate(async scrollDistance => {
    let list = document.elementFromPoint(200, 600);
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    list.scrollTop += scrollDistance;
    for (let frame = 0; frame < 12; frame++) await new Promise(requestAnimationFrame);
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.querySelectorAll('button')]
      .filter(row => row.getBoundingClientRect().bottom > top && row.getBoundingClientRect().top < bottom)
      .map(row => Number(/\d+$/.exec(row.ariaLabel)));
  }, distance);
}

test('scrolling through more imported rows than the cache holds skips none, in either direction', async ({ page }) => {
  const rowCount = 800;
  const lines = Array.from({ length: rowCount }, (_, index) => `${addDays('2027-01-06', -index)};4;Row ${index}`);
  await page.setViewportSize({ width: 390, height: 3000 });
  await openApp(page, { sample: 0 });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Import' }).click();
  await chooseFiles(page, () => page.getByRole('button', { name: 'Choose a CSV file' }).click(), {
    name: 'diary.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Date;Cough;Notes', ...lines].join('\r\n')),
  });
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();

  for (const [distance, lastIndex] of [
    [1500, rowCount - 1],
    [-1500, 0],
  ]) {
    const seenIndexes = new Set(await scrollHistory(page, 0));
    while (!seenIndexes.has(lastIndex)) for (const index of await scrollHistory(page, distance)) seenIndexes.add(index);
    expect(seenIndexes.size).toBe(rowCount);
  }
});
