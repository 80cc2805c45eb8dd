import { NAVIGATION_PATHS } from '../navigationPaths';
import { openApp } from './support/app';
import { checkView, DISPLAYS } from './support/checkView';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';

async function performStep(page, { role, name, text, file }) {
  const uncoveredElements = page.locator('[role=dialog] *, body:not(:has([role=dialog])) *');
  const control = page.getByRole(role, { name }).and(uncoveredElements).first();
  if (file)
    await chooseFiles(page, () => control.click(), {
      name: file.name,
      mimeType: 'application/octet-stream',
      buffer: file.bytes,
    });
  else await (text ? control.fill(text) : control.click());
}

for (const { name: displayName, textScale, ...options } of DISPLAYS) {
  test.describe(displayName, () => {
    test.use(options);

    test('first launch passes axe, has 48 dp targets and clips nothing', async ({ page }) => {
      await openApp(page, { textScale, frame: 'off' });
      await checkView(page, 'disclaimer');
      await page.getByRole('button', { name: 'I understand' }).click();
      await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport();
      await checkView(page, 'preferences');
    });

    test('the photo viewers pass axe, have 48 dp targets and clip nothing', async ({ page }) => {
      await openApp(page, { sample: 500, textScale, frame: 'off' });
      await page.getByRole('tab', { name: 'More' }).click();
      await page.getByRole('button', { name: 'Photos' }).click();
      const photos = page.getByLabel(/Rash · severity/);
      await photos.first().click();
      await checkView(page, 'one photo');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: 'Compare' }).click();
      for (const index of [0, 1]) await photos.nth(index).click();
      await expect(page.getByRole('dialog', { name: 'Side by side' })).toBeVisible();
      await checkView(page, 'two photos');
    });

    for (const [area, steps] of Object.entries(NAVIGATION_PATHS)) {
      test(`${area} passes axe, has 48 dp targets and clips nothing`, async ({ page }) => {
        await openApp(page, { sample: 500, textScale, frame: 'off' });
        for (const step of steps) {
          await performStep(page, step);
          if (step.view) await checkView(page, step.view);
        }
      });
    }
  });
}

test('focus moves into a dialog, and returns to the control that opened it', async ({ page }) => {
  await openApp(page, { sample: 0 });
  await page.getByRole('tab', { name: 'History' }).click();
  const organFilter = page.getByRole('button', { name: 'Organ' });
  await organFilter.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(organFilter).toBeFocused();
});
