import type { Page } from '@playwright/test';

import { createDivergedExports } from '../backup/createDivergedExports';
import { openApp, reloadApp, setClock } from './support/app';
import { checkView, DISPLAYS } from './support/checkView';
import { readDownload } from './support/files';
import { expect, test } from './support/fixtures';
import { clickButton, openBackupFile, openTool, readRecoveryCode } from './support/restoreSteps';

/** Enters a weekly taper from `firstDose` and Thursday's methotrexate, and ticks that. */
async function enterTreatment(page: Page, firstDose: string): Promise<void> {
  await openTool(page, 'Meds & courses');
  await clickButton(page, 'Add medication');
  await page.getByRole('textbox', { name: 'Name' }).fill('Methotrexate');
  await page.getByRole('textbox', { name: 'Dose' }).fill('15 mg');
  await page.getByRole('radio', { name: 'Certain days' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await clickButton(page, 'Save');
  await clickButton(page, 'Add course');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lung taper');
  await clickButton(page, 'Save');
  await clickButton(page, 'Add taper plan');
  for (const [name, text] of Object.entries({ From: firstDose, 'Down by': '5', Every: '7', To: '10' }))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  await clickButton(page, 'Preview plan');
  await clickButton(page, 'Save plan');
  await expect(page.getByRole('button', { name: 'Hold this step' })).toBeVisible();
  await reloadApp(page);
  await page.getByRole('checkbox', { name: 'Taken, Methotrexate' }).click();
  await expect(page.getByRole('checkbox', { name: 'Taken, Methotrexate' })).toBeChecked();
}

async function enableSwitch(page: Page, tool: string, name: string): Promise<void> {
  await openTool(page, tool);
  await page.getByRole('switch', { name }).click();
  await expect(page.getByRole('switch', { name })).toBeChecked();
}

for (const { name: displayName, textScale, ...options } of DISPLAYS.slice(0, 2)) {
  test.describe(displayName, () => {
    test.use(options);

    test('Restore over re-entered treatment leaves the picked taper and one methotrexate, taken', async ({
      browser,
      page,
    }) => {
      const oldPage = await browser.newPage();
      await openApp(oldPage, { sample: 0, textScale, os: 'android', now: '2027-01-07T09:00:00Z' });
      await enterTreatment(oldPage, '20');
      await enableSwitch(oldPage, 'Reminders', 'Medications due');
      await enableSwitch(oldPage, 'Settings', 'App lock');
      await openTool(oldPage, 'Backup & restore');
      await clickButton(oldPage, 'Back up now');
      const recoveryCode = await readRecoveryCode(oldPage);
      await clickButton(oldPage, 'I have kept my code');
      const backup = await readDownload(oldPage, () => clickButton(oldPage, 'Share'));
      await expect(oldPage.getByText('Did the backup leave this phone?')).toBeVisible();
      await checkView(oldPage, 'share question');
      await clickButton(oldPage, 'No, or not sure');
      await clickButton(oldPage, 'Close');
      await expect(oldPage.getByText('No backup yet').last()).toBeVisible();
      await oldPage.close();

      await openApp(page, { sample: 0, textScale });
      await enterTreatment(page, '25');
      await enableSwitch(page, 'Reminders', 'Daily');
      await openTool(page, 'Backup & restore');
      await clickButton(page, 'Back up now');
      await clickButton(page, 'I have kept my code');
      await readDownload(page, () => clickButton(page, 'Save file'));
      await openBackupFile(page, backup.bytes, recoveryCode);
      await expect(page.getByRole('radio', { checked: false })).toHaveText([
        /On this phone.*25 mg/,
        /In the backup.*20 mg/,
      ]);
      await checkView(page, 'open question');
      await page.getByRole('radio', { name: 'On this phone' }).click();
      await expect(page.getByText('1 dose recorded both here and in the backup')).toBeVisible();
      await checkView(page, 'answered question');
      await clickButton(page, 'Restore');
      await expect(page.getByText('You now have two recovery codes.')).toBeVisible();
      await expect(page.getByRole('switch')).toHaveCount(2);
      await checkView(page, 'offers');

      await reloadApp(page);
      await expect(page.getByRole('checkbox', { name: 'Taken, Methotrexate' })).toBeChecked();
      await expect(page.getByRole('button', { name: 'Record planned dose: Prednisone 25 mg' })).toBeVisible();
    });

    test('Restore of an older file and then a newer one applies its corrections and brings back one entry', async ({
      page,
    }) => {
      const { olderBytes, newerBytes } = await createDivergedExports();
      await openApp(page, { textScale });
      await clickButton(page, 'I understand');
      await openBackupFile(page, olderBytes);
      await expect(page.getByText('2 symptom entries')).toBeVisible();
      await checkView(page, 'fresh install');
      await clickButton(page, 'Restore');
      await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
      await checkView(page, 'fresh result');
      await clickButton(page, 'Continue');
      await page.getByRole('tab', { name: 'History' }).click();
      await clickButton(page, /^Headache/);
      await clickButton(page, /^Delete/);
      await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
      await expect(page.getByText('Entry deleted')).toBeVisible();

      await openTool(page, 'Backup & restore');
      await openBackupFile(page, newerBytes);
      await clickButton(page, 'Restore');
      await expect(page.getByText('Choose one.')).toHaveCount(2);
      await checkView(page, 'missing answers');
      for (const index of [0, 1]) await page.getByRole('radio', { name: 'In the backup' }).nth(index).click();
      await page.getByRole('checkbox', { name: 'Bring back, Headache' }).click();
      await expect(page.getByText(/^1 record will be added/)).toBeVisible();
      await checkView(page, 'deleted records');
      await clickButton(page, 'Restore');
      await clickButton(page, 'Done');

      await setClock(page, '2027-01-21T09:00:00Z');
      await reloadApp(page);
      await expect(page.getByText('Prednisone 15 mg').first()).toBeVisible();
      await expect(page.getByRole('checkbox', { name: 'Azathioprine' })).toHaveCount(0);
      await page.getByRole('tab', { name: 'History' }).click();
      await expect(page.getByRole('button', { name: /^Headache/ })).toHaveCount(1);
      await expect(page.getByText('150 mg')).toHaveCount(0);
    });
  });
}
