import type { Page } from '@playwright/test';

/** Returns a function that resolves to the number of taps that the page has received since this call. */
export async function startTapCount(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}
