import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { openApp, reloadApp } from './support/app';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { startTapCount } from './support/tapCount';

const getButton = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });

test('the entry form takes 5 taps for a first symptom with organ and mMRC, and "Log again" takes 2', async ({
  page,
}) => {
  await openApp(page, { sample: 0 });
  const rows = page.getByRole('button', { name: /^Wheezing, severity 5, .*Lungs · mMRC 2$/ });
  const getEntryTapCount = await startTapCount(page);
  await getButton(page, 'Log symptom').click();
  await page.getByRole('radio', { name: 'Wheezing' }).click();
  await page.getByRole('checkbox', { name: 'Lungs' }).click();
  await page.getByRole('radio', { name: 'Grade 2' }).click();
  await getButton(page, 'Save').click();
  await expect(rows).toHaveCount(1);
  expect(await getEntryTapCount()).toBe(5);

  const getRepeatTapCount = await startTapCount(page);
  await getButton(page, 'Log again: Wheezing').click();
  await expect(page.getByText('Wheezing · severity 5 · Lungs · mMRC 2')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Save').click();
  await expect(rows).toHaveCount(2);
  expect(await getRepeatTapCount()).toBe(2);
});

for (const { textScale, ...viewport } of [
  { width: 360, height: 640, textScale: 1 },
  { width: 320, height: 640, textScale: 2 },
]) {
  test(`FSS takes 11 taps and no scrolling at ${viewport.width} dp and text scale ${textScale}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { sample: 0, textScale });
    const getTapCount = await startTapCount(page);
    await getButton(page, 'FSS check-in').click();
    for (let index = 0; index < 9; index++) {
      const radio = page.getByRole('radiogroup').nth(index).getByRole('radio', { name: '7' });
      // Playwright scrolls before a click, so the assertion must precede it.
      await expect(radio).toBeInViewport({ ratio: 1 });
      const { width, height } = await radio.boundingBox();
      expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(48);
      await radio.click();
    }
    await getButton(page, 'Save').click();
    await expect(page.getByText('Total 63 of 63')).toBeInViewport();
    expect(await getTapCount()).toBe(11);
  });
}

test('Save scrolls to the first missing field, and a reload keeps the draft', async ({ page }) => {
  await openApp(page, { sample: 0 });
  await getButton(page, 'Log symptom').click();
  await page.getByRole('slider', { name: 'Severity' }).click({ position: { x: 2, y: 4 } });
  await page.getByRole('checkbox', { name: 'Lungs' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).pressSequentially('After the stairs');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Choose a symptom.')).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Cough' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Choose a breathlessness (mMRC) grade.')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: 'Grade 4' })).toBeInViewport({ ratio: 1 });

  await reloadApp(page);
  await getButton(page, 'Resume draft').click();
  await expect(page.getByRole('slider', { name: 'Severity' })).toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('After the stairs');
});

test('"Add photo" stores a rotated 4032×3024 JPEG with a GPS position at 1200×1600 without EXIF', async ({ page }) => {
  const buffer = await sharp({ create: { width: 4032, height: 3024, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(buffer).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  await openApp(page, { sample: 0 });
  await getButton(page, 'Log symptom').click();
  await chooseFiles(page, () => getButton(page, 'From library').click(), [
    { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer },
    { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
  ]);
  await expect(page.getByRole('alert')).toContainText('1 file could not be read as a photo.');
  await getButton(page, 'Photo 1 of 1').click();
  const storedBytes = await page
    .getByRole('dialog')
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())]);
  const { width, height, exif } = await sharp(Buffer.from(storedBytes)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
});

test('a long note and Save both fit in the height that a keyboard leaves', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 340 });
  await openApp(page, { sample: 0 });
  await getButton(page, 'Log symptom').click();
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await notes.click();
  await notes.fill('One more line\n'.repeat(30));
  await expect(notes).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('Increase severity dims while pressed, and further once the maximum disables it', async ({ page }) => {
  await openApp(page, { sample: 500 });
  await page.getByRole('button', { name: 'Log symptom' }).click();
  const button = page.getByRole('button', { name: 'Increase severity' });
  await button.hover();
  await page.mouse.down();
  await expect(button).toHaveCSS('opacity', '0.65');
  await page.mouse.up();
  await expect(button).toHaveCSS('opacity', '1');

  for (let severity = 6; severity < 10; severity++) await button.click();
  await expect(button).toHaveCSS('opacity', '0.45');
  await page.getByRole('button', { name: 'Decrease severity' }).click();
  await expect(button).toHaveCSS('opacity', '1');
});
