import type { AppDriver } from './appDriver';

export function createCommandBarDriver(app: AppDriver) {
  const bar = app.page.getByRole('dialog', { name: 'Command bar' });
  const field = bar.getByLabel('Action, view or element');
  const waitForFocus = () => field.and(app.page.locator(':focus')).waitFor();
  return {
    field,

    async openByKey(): Promise<void> {
      await app.page.keyboard.press('Control+k');
      await waitForFocus();
    },

    async openByTouch(): Promise<void> {
      await app.tapLabel(/Canvas menu$/);
      await app.tapLabel('Command bar');
      await waitForFocus();
    },

    /** Types `text`, and waits until the highlighted result starts with `expectedTitle`. */
    async searchFor(text: string, expectedTitle: string): Promise<void> {
      await field.fill(text);
      await bar.locator(`[aria-selected="true"][aria-label^="${expectedTitle}"]`).waitFor();
    },

    async runHighlighted(): Promise<void> {
      await app.page.keyboard.press('Enter');
      await bar.waitFor({ state: 'detached' });
    },
  };
}
