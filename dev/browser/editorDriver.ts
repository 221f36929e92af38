import type { Locator } from 'playwright-core';

import type { Model } from '../../src/model/records';
import type { Point } from '../../src/geometry/bounds';
import type { Automation } from '../AutomationBridge';
import type { AppDriver } from './appDriver';

declare const lintel: Automation;

const RESTING_FRAME_COUNT = 4;

/** The controls that stay in a phone's header or palette tray. */
const PHONE_VISIBLE_LABELS = ['Back', 'Undo', 'Redo', 'More', 'Voice'];

/** Adds the model to the list, opens it by its card and waits for the editor. */
export async function openModel(
  app: AppDriver,
  model: Model,
  { hasHint = false, isReading = false } = {},
): Promise<void> {
  if (!hasHint)
    await app.page.evaluate(() =>
      lintel.stores.settings.setState({ hasDismissedCanvasHint: true }),
    );
  await app.addCanvas(model, { isReading });
  await app.tapLabel(`Open ${model.canvas.name}`);
  await waitForEditor(app);
}

/** Waits until the editor is on screen and its transition has ended. */
export async function waitForEditor(app: AppDriver): Promise<void> {
  await app.getByLabel('Back').waitFor();
  await app.getByLabel(/Canvas menu$/).waitFor();
  await app.getByLabel('Back').tap({ trial: true });
}

/** On a phone, an action is taken from the More menu if that lists it. */
export async function tapToolbarAction(app: AppDriver, label: string): Promise<void> {
  if (app.size !== 'phone' || PHONE_VISIBLE_LABELS.includes(label)) return app.tapLabel(label);
  await app.tapLabel('More');
  const menu = app.page.getByRole('menu');
  await menu.getByRole('menuitem').first().waitFor();
  if ((await menu.getByLabel(label, { exact: true }).count()) === 0) {
    await app.getByLabel('Dismiss').tap({ position: { x: 1, y: 1 } });
    await menu.waitFor({ state: 'detached' });
  }
  await app.tapLabel(label);
}

/** Shows the selection in the inspector, which opens by itself in landscape. */
export async function openInspector(app: AppDriver): Promise<void> {
  if (app.size !== 'landscape') await app.tapLabel('Details');
  await app.getByLabel('Close panel').waitFor();
}

/** Opens a palette group, such as "Business", unless it is already expanded. */
export async function openPaletteGroup(app: AppDriver, title: string): Promise<void> {
  const header = app.getByLabel(`${title} elements`);
  if ((await header.getAttribute('aria-expanded')) !== 'true') await header.tap();
}

/** Drags a tile of the open group. The finger first leaves the list across its scroll axis. */
export async function dragFromPalette(
  app: AppDriver,
  typeLabel: string,
  windowPoint: Point,
  onBeforeDrop?: () => Promise<void>,
): Promise<void> {
  const start = await app.getCenterOf(app.getByLabel(typeLabel));
  const exit = app.size === 'phone' ? { ...start, y: start.y - 80 } : { ...start, x: start.x + 80 };
  await app.touch.dispatchTouches('touchStart', [start]);
  await app.touch.moveFingers([[start, exit]]);
  await app.touch.moveFingers([[exit, windowPoint]]);
  await onBeforeDrop?.();
  await app.touch.dispatchTouches('touchEnd', []);
}

/** Replaces the text of the open inline editor, by typing, and confirms it. */
export async function typeInlineText(app: AppDriver, text: string): Promise<void> {
  const input = app.getByLabel('Edit name').and(app.page.locator('input:focus'));
  await input.fill(text);
  await input.press('Enter');
  await input.waitFor({ state: 'detached' });
}

/** Waits until the modal sheet with this control has come to rest, and returns the control. */
export async function waitForSheet(app: AppDriver, label: string | RegExp): Promise<Locator> {
  const control = app.page.getByLabel(label, { exact: true });
  const sheet = app.page.locator('[aria-modal="true"]').filter({ has: control }).last();
  await sheet
    .getByRole('heading')
    .first()
    .evaluate(async (heading, requiredFrameCount) => {
      let previousBottom = NaN;
      for (let restingFrameCount = 0; restingFrameCount < requiredFrameCount;) {
        await new Promise(requestAnimationFrame);
        const { bottom } = heading.getBoundingClientRect();
        restingFrameCount =
          bottom === previousBottom && bottom < window.innerHeight ? restingFrameCount + 1 : 0;
        previousBottom = bottom;
      }
    }, RESTING_FRAME_COUNT);
  return sheet.locator(control).last();
}

/** Playwright would scroll the page to a sheet that has not yet entered the window, and then miss. */
export async function tapInSheet(app: AppDriver, label: string | RegExp): Promise<void> {
  await (await waitForSheet(app, label)).tap();
}

/** Taps the relationship picker's row for a type, such as "Serving", and waits for the sheet to close. */
export async function pickRelationship(app: AppDriver, typeLabel: string): Promise<void> {
  await tapInSheet(app, new RegExp(`^${typeLabel}, `));
  await app.getByLabel('Dismiss').waitFor({ state: 'detached' });
}
