import type { Automation } from '../AutomationBridge';
import type { AppDriver } from './appDriver';
import { tapToolbarAction } from './editorDriver';

declare const lintel: Automation;

/** The window coordinates above which a panel's heading rests on a phone. */
const HALF_SHEET_HEADING_BOTTOM = 520;
const FULL_SHEET_HEADING_BOTTOM = 180;
/** A finger that lifts while moving starts a fling, and Chromium discards the tap that stops it. */
const REST_DURATION_MS = 300;

/** Selects records of the only canvas through its store, for a state that no single tap reaches. */
export async function selectRecords(app: AppDriver, ids: string[]): Promise<void> {
  await app.page.evaluate(async (selectedIds) => {
    const library = lintel.stores.library.getState();
    const [canvasId = ''] = library.summaries.keys();
    (await library.openCanvas(canvasId)).getState().setSelection(selectedIds);
  }, ids);
}

function getHeading(app: AppDriver, title: string) {
  return app.page.getByRole('heading', { name: title, exact: true }).last();
}

/** Waits until the panel with this title is at rest. A tap on a sheet that is sliding in would miss. */
export async function waitForPanel(
  app: AppDriver,
  title: string,
  maxHeadingBottom = HALF_SHEET_HEADING_BOTTOM,
): Promise<void> {
  const heading = getHeading(app, title);
  await app.page.waitForFunction(
    ([element, maxBottom]) =>
      element !== null && element.getBoundingClientRect().bottom < maxBottom,
    [await heading.elementHandle(), maxHeadingBottom] as const,
  );
  await heading.tap({ trial: true });
}

/** Drags a phone's sheet to its full height, at which its content scrolls. */
export async function expandPanel(app: AppDriver, title: string): Promise<void> {
  if (app.size !== 'phone') return;
  const start = await app.getCenterOf(getHeading(app, title));
  await app.touch.dispatchTouches('touchStart', [start]);
  await app.touch.moveFingers([[start, { ...start, y: 120 }]]);
  await app.page.waitForTimeout(REST_DURATION_MS);
  await app.touch.dispatchTouches('touchEnd', []);
  await waitForPanel(app, title, FULL_SHEET_HEADING_BOTTOM);
}

export async function openViews(app: AppDriver): Promise<void> {
  await tapToolbarAction(app, app.size === 'phone' ? 'Browse' : 'Views');
  if (app.size === 'phone') await waitForPanel(app, 'Browse');
  else await app.getByLabel(/^Search .* and folders$/).waitFor();
}

export async function openFind(app: AppDriver, query: string): Promise<void> {
  await tapToolbarAction(app, 'Find');
  await waitForPanel(app, 'Find');
  await app.getByLabel('Name, type or description').fill(query);
}

/** Shows the inspector at any size, through Browse. */
export async function openViewDetails(app: AppDriver, viewName: string): Promise<void> {
  await openViews(app);
  await app.tapLabel(`Actions for view ${viewName}`);
  await app.tapLabel('View details');
  await waitForPanel(app, viewName);
}
