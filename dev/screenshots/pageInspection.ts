import type { Page } from 'playwright-core';

import { MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../src/theme/tokens';

/**
 * A browser has no system text size, so this enlarges the text that is on the page now. `fontScale`
 * stays 1 and `maxFontSizeMultiplier` is ignored: rows and tiles that a phone enlarges can overflow.
 */
export function enlargeText(page: Page): Promise<void> {
  return page.evaluate((scale) => {
    const elements = document.querySelectorAll<HTMLElement>('div[dir], h1, input, textarea');
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (element.dataset.isEnlarged || !fontFamily.includes('Inter')) continue;
      element.dataset.isEnlarged = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, MAX_FONT_SCALE);
}

/** Describes each visible control that lacks a role, a label or a full-size touch target. */
export function findControlFaults(page: Page): Promise<string[]> {
  return page.evaluate(
    (minSize) =>
      [
        ...document.querySelectorAll<HTMLElement>(
          'button, input:not([type=file]), textarea, [tabindex="0"]',
        ),
      ].flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        if (width === 0 || control.closest('[aria-hidden="true"]')) return [];
        // WCAG exempts a link within a sentence from the target size.
        if (control.getAttribute('role') === 'link' && control.tagName === 'SPAN') return [];
        const label = control.getAttribute('aria-label') ?? control.innerText;
        const faults = [
          !label && 'has no label',
          control.tagName === 'DIV' && !control.hasAttribute('role') && 'has no role',
          Math.round(Math.min(width, height)) < minSize &&
            `measures ${Math.round(width)} x ${Math.round(height)}`,
        ];
        return faults.filter(Boolean).map((fault) => `control "${label}" ${fault}`);
      }),
    MIN_TOUCH_SIZE,
  );
}
