import type { Page } from 'playwright-core';

import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';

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
