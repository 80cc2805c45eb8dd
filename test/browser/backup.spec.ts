import { expectAccessible } from './support/accessibility';
import { openApp, reloadApp } from './support/app';
import { setDevSwitch } from './support/devPanel';
import { readDownload, readZipEntries } from './support/files';
import { expect, test } from './support/fixtures';
import { clickButton, openBackupFile, readRecoveryCode } from './support/restoreSteps';

/** Returns the CSV files and photos of an archive, which hold no creation time or page layout. */
async function readContentFiles(bytes: Buffer, password?: string): Promise<Record<string, string>> {
  const entries = [...(await readZipEntries(bytes, password))].filter(([path]) => path.includes('/'));
  return Object.fromEntries(entries.map(([path, content]) => [path, content.toString('latin1')]));
}

test('Restore of a backup onto a fresh install returns every record and photo', async ({ page }) => {
  await openApp(page, { sample: 120 });
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, 'Backup & restore, No backup yet');
  await clickButton(page, 'Back up now');
  const code = await readRecoveryCode(page);
  await expectAccessible(page);
  await clickButton(page, 'I have kept my code');
  const backup = await readDownload(page, () => clickButton(page, 'Save file'));
  await clickButton(page, 'Back');

  await clickButton(page, 'Settings');
  await clickButton(page, 'Delete all data');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await expectAccessible(page);
  await clickButton(page, 'Delete all data');

  await clickButton(page, 'I understand');
  await openBackupFile(page, backup.bytes, 'A'.repeat(20));
  await expect(page.getByText('This code does not open the backup.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code.toLowerCase().replaceAll('-', ' '));
  await clickButton(page, 'Open backup');
  await expect(page.getByText('120 symptom entries')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Restore');
  await clickButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  await reloadApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Last backup 7 January')).toBeVisible();
  await clickButton(page, /^Export,/);
  const fullExport = await readDownload(page, () => clickButton(page, 'Export everything'));
  const restoredFiles = await readContentFiles(fullExport.bytes);
  expect(Object.keys(restoredFiles)).toContainEqual(expect.stringMatching(/^photos\//));
  expect(restoredFiles).toEqual(await readContentFiles(backup.bytes, code));
});

test('the lock screen hides the journal and keeps keyboard focus out of it', async ({ page }) => {
  await openApp(page, { sample: 0 });
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await setDevSwitch(page, 'App in the background', true);
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(page.getByRole('button')).toHaveAccessibleName('Unlock');
  await page.getByRole('button', { name: 'Unlock' }).press('Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  await expectAccessible(page);

  await setDevSwitch(page, 'App in the background', false);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
