import type { Page } from '@playwright/test';

import { createDivergedExports } from '../backup/createDivergedExports';
import { completeFirstLaunch, openApp, reloadApp, setClock } from './support/app';
import { checkView, DISPLAYS } from './support/checkView';
import { setDevSwitch } from './support/devPanel';
import { expect, test } from './support/fixtures';
import { clickButton, openBackupFile, openTool } from './support/restoreSteps';

async function reportDamage(page: Page): Promise<void> {
  await setDevSwitch(page, 'Report damage at the next write', true);
  await clickButton(page, 'No symptoms today');
  await expect(page.getByRole('button', { name: 'Repair journal' })).toBeVisible();
}

async function recordDose(page: Page, doseText: string): Promise<void> {
  await clickButton(page, 'Confirm steroid dose');
  await page.getByRole('textbox', { name: 'Dose' }).fill(doseText);
  await clickButton(page, 'Save dose');
  await expect(page.getByRole('button', { name: `Prednisone, ${doseText} mg` })).toBeVisible();
}

for (const { name: displayName, textScale, ...options } of DISPLAYS.slice(0, 2)) {
  test.describe(displayName, () => {
    test.use(options);

    test('Repair of a damaged journal keeps its records, the damaged file and an entry in the error log', async ({
      page,
    }) => {
      const { newerBytes } = await createDivergedExports();
      await openApp(page, { textScale });
      await clickButton(page, 'I understand');
      await openBackupFile(page, newerBytes);
      await clickButton(page, 'Restore');
      await clickButton(page, 'Continue');
      await reportDamage(page);
      await checkView(page, 'damaged journal');
      await clickButton(page, 'Repair journal');
      await expect(page.getByText('Nothing was lost. It has 4 records.')).toBeVisible();
      await checkView(page, 'repair report');
      await clickButton(page, 'Back');
      await checkView(page, 'repair notice');
      await clickButton(page, 'Review the repair');
      await openBackupFile(page, newerBytes);
      await expect(page.getByText('This file has no new or newer records.')).toBeVisible();
      await clickButton(page, 'Restore');
      await clickButton(page, 'Done');
      await expect(page.getByRole('button', { name: 'Review the repair' })).toHaveCount(0);

      await openTool(page, 'Backup & restore');
      await expect(page.getByRole('button', { name: 'Share damaged file' })).toBeVisible();
      await checkView(page, 'damaged file');
      await openTool(page, 'Settings');
      await clickButton(page, /^Error log/);
      await expect(page.getByRole('button', { name: 'Share log' })).toBeVisible();
      await checkView(page, 'error log');
    });

    test('Delete all data of a damaged journal leads to a working first launch', async ({ page }) => {
      await openApp(page, { textScale });
      await completeFirstLaunch(page);
      await reportDamage(page);
      await clickButton(page, 'Delete all data');
      await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
      await checkView(page, 'deletion');
      await clickButton(page, 'Delete all data');
      await completeFirstLaunch(page);
      await recordDose(page, '10');
    });

    test('Today names a dose recorded with the clock a year ahead, and shows the real one', async ({ page }) => {
      await openApp(page, { sample: 0, textScale, now: '2028-01-07T09:00:00Z' });
      await recordDose(page, '40');
      await setClock(page, '2027-01-07T09:00:00Z');
      await reloadApp(page);
      await recordDose(page, '10');
      await page.getByRole('heading', { name: 'Dated in the future' }).scrollIntoViewIfNeeded();
      await checkView(page, 'future-dated notice');
      await clickButton(page, /^Prednisone 40 mg, 7 January 2028/);
      await checkView(page, 'future-dated dose');
      await clickButton(page, /^Delete/);
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
      await expect(page.getByRole('button', { name: 'Prednisone, 10 mg' })).toBeVisible();
      await expect(page.getByText('Dated in the future')).toHaveCount(0);
    });
  });
}
