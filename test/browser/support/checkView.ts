import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { listLayoutFaults } from './layoutFaults';

export const DISPLAYS = [
  { name: 'a phone, light', viewport: { width: 390, height: 844 }, colorScheme: 'light', textScale: 1 },
  { name: '200% text on 320 dp, dark', viewport: { width: 320, height: 640 }, colorScheme: 'dark', textScale: 2 },
  { name: 'a tablet, dark', viewport: { width: 1024, height: 768 }, colorScheme: 'dark', textScale: 1 },
] as const;

export async function checkView(page, view) {
  await test.step(view, async () => {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessible(page);
    await expect.poll(() => listLayoutFaults(page)).toEqual([]);
  });
}
