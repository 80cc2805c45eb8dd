import { openApp } from './support/app';
import { DESKTOP_VIEWPORT } from './support/devPanel';
import { expect, test } from './support/fixtures';

/** Taps twice at one position, with the clock advanced by exactly 200 ms in between. */
async function tapTwice(page, control, firstTapResult) {
  // Hovering waits until the control has stopped moving.
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 30_000));
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(100);
  await expect(firstTapResult).toBeVisible();
  await page.clock.runFor(100);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

for (const viewport of [{ width: 390, height: 844 }, DESKTOP_VIEWPORT]) {
  test(`a double tap on a control at ${viewport.width} px does not press the control that replaces it`, async ({
    page,
  }) => {
    const getButton = name => page.getByRole('button', { name, exact: true });
    await page.setViewportSize(viewport);
    await openApp(page);
    await tapTwice(page, getButton('I understand'), getButton('Continue'));
    await page.getByRole('switch', { name: 'Share anonymous usage counts' }).click();
    await getButton('Continue').click();

    await getButton('Log symptom').click();
    const slider = page.getByRole('slider', { name: 'Severity' });
    await tapTwice(page, getButton('Increase severity'), slider);
    await expect(slider).toHaveAttribute('aria-valuenow', '7');
    const lungs = page.getByRole('checkbox', { name: 'Lungs' });
    await tapTwice(page, lungs, lungs);
    await expect(lungs).toBeChecked();
  });
}

test('a double tap records one medication on Today, and rates one statement in the FSS form', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { sample: 500 });
  const checkbox = page.getByRole('checkbox', { name: 'Taken, Folic acid' });
  await expect(page.getByRole('heading', { name: /^(Log again|Taper plan|Today's entries)$/ })).toHaveCount(3);
  await checkbox.scrollIntoViewIfNeeded();
  await tapTwice(page, checkbox, page.getByText('Folic acid taken'));
  await expect(checkbox).toBeChecked();

  await page.getByRole('button', { name: 'FSS check-in' }).click();
  const ratings = page.getByRole('radio', { name: '6' });
  await ratings.first().click();
  await tapTwice(page, ratings.nth(1), page.getByText('2 of 9 rated'));
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(2);
});
