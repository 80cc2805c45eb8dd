import type { Page } from '@playwright/test';

import { reloadApp } from './app';
import { chooseFiles } from './files';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Restarts the app and opens the row of More whose name starts with `title`. */
export async function openTool(page: Page, title: string): Promise<void> {
  await reloadApp(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await clickButton(page, new RegExp(`^${title}`));
}

export function readRecoveryCode(page: Page): Promise<string> {
  return page.getByText(/^([A-Z2-7]{4}-){4}[A-Z2-7]{4}$/).innerText();
}

/** Goes from a screen with "Restore a backup" to the preview of `buffer`. */
export async function openBackupFile(page: Page, buffer: Buffer, recoveryCode?: string): Promise<void> {
  await clickButton(page, 'Restore a backup');
  await chooseFiles(page, () => clickButton(page, 'Choose file'), {
    name: 'firn-backup-2027-01-07.zip',
    mimeType: 'application/zip',
    buffer,
  });
  if (!recoveryCode) return;
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await clickButton(page, 'Open backup');
}
