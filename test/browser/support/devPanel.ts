import type { Locator, Page } from '@playwright/test';

export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

/** Widens the window so that the dev panel shows, runs `action`, then restores the size. */
export async function runInDevPanel(page: Page, action: (panel: Locator) => Promise<void>): Promise<void> {
  const viewport = page.viewportSize();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await action(page.getByRole('complementary', { name: 'Dev panel' }));
  if (viewport) await page.setViewportSize(viewport);
}

export async function setDevSwitch(page: Page, name: string, isOn: boolean): Promise<void> {
  await runInDevPanel(page, panel => panel.getByRole('switch', { name }).setChecked(isOn));
}
