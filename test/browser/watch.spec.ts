import { expectAccessible } from './support/accessibility';
import { completeFirstLaunch, openApp, reloadApp } from './support/app';
import { DESKTOP_VIEWPORT } from './support/devPanel';
import { expect, test } from './support/fixtures';

test.use({ viewport: DESKTOP_VIEWPORT });

test('Today lists each of two simulated watch taps, made while the phone is unreachable, once', async ({ page }) => {
  const watch = page.getByRole('region', { name: 'Watch' });
  const reachability = watch.getByRole('switch', { name: 'Phone reachable' });
  const rows = page.getByRole('button', { name: /, severity \d/ });
  await openApp(page);
  await completeFirstLaunch(page);

  await reachability.uncheck();
  await watch.getByRole('button', { name: 'Cough' }).click();
  await watch.getByRole('slider').fill('8');
  await watch.getByRole('button', { name: 'Headache' }).click();
  await reloadApp(page);
  await expect(watch).toContainText('2 waiting for your phone');
  await expect(rows).toHaveCount(0);

  await reachability.check();
  await expect(rows).toHaveText([/8Headache.*Add details/, /5Cough.*Add details/]);
  await expect(watch).toContainText('Nothing waiting');

  // Messages are handled in order, so once the rating shows, the repeats before it have been handled.
  await watch.getByRole('button', { name: 'Deliver everything again' }).click();
  await watch.getByRole('button', { name: 'Fatigue now' }).click();
  await watch.getByRole('button', { name: '4' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  const ratingRow = page.getByRole('button', { name: 'Fatigue now: 4 of 5' });
  await expect(ratingRow).toBeVisible();
  await expect(rows).toHaveCount(2);

  await ratingRow.click();
  await expect(page.getByRole('radio', { name: '4' })).toBeChecked();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
});
