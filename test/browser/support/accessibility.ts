import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Asserts that the page meets WCAG 2.2 AA. It polls, because contrast is lower while a transition fades in. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => listViolations(page), { message: 'axe violations' }).toEqual([]);
}
