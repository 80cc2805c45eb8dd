import { expect, type Page } from '@playwright/test';

const STARTUP_TIMEOUT_MS = 120_000;

interface OpenAppOptions {
  /** An ISO 8601 time with an offset. The clock runs on from it. */
  now?: string;
  /** The entry count of a sample journal, which also skips first launch. */
  sample?: number;
  textScale?: number;
  os?: 'ios' | 'android';
  frame?: 'off';
}

async function waitForStartup(page: Page): Promise<void> {
  await expect(page.locator('#app').getByRole('button').first()).toBeVisible({ timeout: STARTUP_TIMEOUT_MS });
}

/** Opens a fresh install, or a sample journal, and waits for its first screen. */
export async function openApp(
  page: Page,
  { now = '2027-01-07T14:32:00Z', ...parameters }: OpenAppOptions = {},
): Promise<void> {
  // `clock.setFixedTime` would freeze Animated.
  await page.clock.install({ time: now });
  const query = new URLSearchParams(Object.entries(parameters).map(([name, value]) => [name, String(value)]));
  await page.goto(`/?${query}`);
  await waitForStartup(page);
}

export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForStartup(page);
}

export async function completeFirstLaunch(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** Sets the time without firing timers. `now` is an ISO 8601 time with an offset. */
export async function setClock(page: Page, now: string): Promise<void> {
  await page.clock.setSystemTime(now);
}
