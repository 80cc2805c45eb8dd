import { addDays } from '../../src/utils/date/localDate';
import { openApp } from './support/app';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';

async function openHistory(page, sample) {
  await openApp(page, { sample });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /^Coming up/ })).toBeVisible();
}

async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('History deletes a swiped row after a confirmation, and does not open its editor', async ({ page }) => {
  await openHistory(page, 50);
  await page
    .getByRole('button', { name: /^Day log/ })
    .first()
    .click();
  const name = await page
    .getByRole('button', { name: /, severity / })
    .first()
    .getAttribute('aria-label');
  const row = page.getByRole('button', { name });

  await swipeLeft(page, row);
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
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

test('History skips none of more imported rows than its cache holds, in either direction', async ({ page }) => {
  const rowCount = 800;
  const lines = Array.from({ length: rowCount }, (_, index) => `${addDays('2027-01-06', -index)};4;Row ${index}`);
  await page.setViewportSize({ width: 390, height: 3000 });
  await openApp(page, { sample: 0 });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Import' }).click();
  await chooseFiles(page, () => page.getByRole('button', { name: 'Choose a file' }).click(), {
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

/** Waits for the list to settle, and returns the name and position of each heading and row that starts in its viewport. */
async function listVisibleRows(page) {
  await page.waitForTimeout(1000);
  return page.evaluate(() => {
    let list = document.elementFromPoint(200, 600);
    while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return [...(list?.querySelectorAll('button, h1') ?? [])]
      .map(row => ({
        name: row.ariaLabel ?? row.textContent,
        top: Math.round(row.getBoundingClientRect().top - list.getBoundingClientRect().top),
      }))
      .filter(({ top }) => top >= 0 && top < list.clientHeight)
      .sort((left, right) => left.top - right.top);
  });
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`History, scrolled back a year, shows the same rows after another tab or a form (motion: ${reducedMotion})`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openHistory(page, 1500);
    await page.getByRole('button', { name: 'Calendar' }).click();
    await page.getByRole('button', { name: 'Previous year' }).click();
    await page.getByRole('button', { name: /^20 January 2026/ }).click();
    await expect
      .poll(async () => (await listVisibleRows(page))[0])
      .toEqual({ name: expect.stringContaining('20 January 2026'), top: 16 });
    for (let step = 0; step < 8; step++) await scrollHistory(page, 777);
    const expectedRows = await listVisibleRows(page);
    expect(expectedRows).toContainEqual({ name: expect.stringMatching(/ 2025$/), top: expect.any(Number) });

    await page.getByRole('tab', { name: 'Today' }).click();
    await page.getByRole('button', { name: 'Log my day' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('tab', { name: 'History' }).click();
    await expect.poll(() => listVisibleRows(page)).toEqual(expectedRows);

    const { name } = expectedRows.find(row => row.name.includes(', severity '));
    for (const buttonName of ['Cancel', 'Save']) {
      await page.getByRole('button', { name, exact: true }).click();
      await page.getByRole('button', { name: buttonName }).click();
      await expect.poll(() => listVisibleRows(page)).toEqual(expectedRows);
    }

    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport();
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('History asks to delete a row that a finger swipes, and not a summary row', async ({ page }) => {
    await openHistory(page, 50);
    const session = await page.context().newCDPSession(page);
    for (const name of [/^Coming up/, /^Day log/]) {
      const { y } = await page.getByRole('button', { name }).first().boundingBox();
      for (let x = 340; x > 140; x -= 10) {
        const type = x === 340 ? 'touchStart' : 'touchMove';
        await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: y + 20 }] });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await expect(page.getByRole('dialog')).toContainText('Delete this day log?');
  });
});

for (const textScale of [1, 2]) {
  test(`History shows every filter whole on a 320 dp screen at text scale ${textScale}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openApp(page, { sample: 0, textScale });
    await page.getByRole('tab', { name: 'History' }).click();
    for (const name of ['Type', 'Organ', 'Symptom', 'Dates', 'Calendar']) {
      await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('History shows a search from its newest match, whether or not the list was scrolled', async ({ page }) => {
  await openHistory(page, 1500);
  const searchField = page.getByRole('textbox', { name: 'Search notes and names' });
  const upcomingRow = page.getByRole('button', { name: /^Coming up/ });
  await searchField.fill('cough');
  await expect.poll(async () => (await listVisibleRows(page))[1]?.name).toMatch(/^Cough/);
  const expectedRows = await listVisibleRows(page);

  await searchField.fill('');
  await expect(upcomingRow).toBeInViewport();
  await scrollHistory(page, 900);
  await searchField.fill('cough');
  await expect.poll(() => listVisibleRows(page)).toEqual(expectedRows);
});
