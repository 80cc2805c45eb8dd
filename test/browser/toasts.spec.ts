import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { runInDevPanel, setDevSwitch } from './support/devPanel';
import { expect, test } from './support/fixtures';
import { clickButton, openTool } from './support/restoreSteps';

/** Shorter than a toast's duration, so that a covered element is not clicked after the toast has gone. */
const HIT_TEST = { trial: true, timeout: 3000 };

async function openVisitDeletion(page: Page): Promise<void> {
  await openTool(page, 'Visits');
  await clickButton(page, /^Pulmonology/);
  await clickButton(page, 'Delete');
}

async function openPhotoViewer(page: Page): Promise<void> {
  await openTool(page, 'Photos');
  await page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .first()
    .click();
}

for (const [name, openOverlay] of Object.entries({ 'a question': openVisitDeletion, 'a photo': openPhotoViewer })) {
  test(`a reminder tapped over ${name} shows its toast above it, and leaves it open`, async ({ page }) => {
    await openApp(page, { sample: 500 });
    await openTool(page, 'Reminders');
    await page.getByRole('switch', { name: 'Daily log' }).click();
    await expect(page.getByText(/^Next: /)).toBeVisible();
    await openOverlay(page);
    // The overlay covers the panel too.
    await runInDevPanel(page, panel => panel.getByRole('button', { name: /20:00/ }).first().dispatchEvent('click'));
    await page.getByText('Go to Today when you have finished here.').click(HIT_TEST);
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}

test('a failed deletion leaves a Delete button that its toast does not cover', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 640 });
  await openApp(page, { sample: 500 });
  await openVisitDeletion(page);
  await clickButton(page, 'Cancel');
  await setDevSwitch(page, 'Fail the next write', true);
  await clickButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('Could not delete the visit.').click({ trial: true });
  await page.getByRole('button', { name: 'Delete' }).last().click(HIT_TEST);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Visit deleted')).toBeVisible();
});
