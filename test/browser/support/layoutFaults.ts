import type { Page } from '@playwright/test';

/** Lists the visible controls below 48 dp, and the text that is clipped or overflows its container. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.querySelector('#app');
    const faults = [];
    const isShown = element =>
      element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');

    for (const control of root.querySelectorAll(
      'button, input, select, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]',
    )) {
      const { width, height } = control.getBoundingClientRect();
      // Seven days share the width of a phone.
      const minWidth = control.closest('[aria-label="Last seven days"], [aria-label="Days of the month"]') ? 40 : 48;
      if (isShown(control) && (Math.round(width) < minWidth || Math.round(height) < 48))
        faults.push(`${control.ariaLabel} is ${width} × ${height}`);
    }

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (
        !isShown(element) ||
        element.closest('select, textarea') ||
        getComputedStyle(element).webkitLineClamp !== 'none'
      )
        continue;
      const textBox = element.getBoundingClientRect();
      let isClipped = element instanceof HTMLElement && element.scrollWidth > element.clientWidth + 1;
      let isInVerticalScroll = false;
      for (let ancestor = element.parentElement; ancestor && !isClipped; ancestor = ancestor.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(ancestor);
        if (overflowX === 'auto') break;
        isInVerticalScroll ||= overflowY === 'auto';
        if (overflowX === 'visible') continue;
        const { left, right, top, bottom } = ancestor.getBoundingClientRect();
        isClipped =
          textBox.left < left - 1 ||
          textBox.right > right + 1 ||
          (!isInVerticalScroll && (textBox.top < top - 2 || textBox.bottom > bottom + 2));
      }
      if (isClipped) faults.push(`"${node.textContent}" is clipped`);
    }
    return faults;
  });
}
