import type { Automation } from '../AutomationBridge';
import type { AppDriver } from './appDriver';
import { tapToolbarAction } from './editorDriver';

declare const lintel: Automation;

/** Selects records of the only canvas through its store, for a state that no single tap reaches. */
export async function selectRecords(app: AppDriver, ids: string[]): Promise<void> {
  await app.page.evaluate(async (selectedIds) => {
    const library = lintel.stores.library.getState();
    const [canvasId = ''] = library.summaries.keys();
    (await library.openCanvas(canvasId)).getState().setSelection(selectedIds);
  }, ids);
}

export async function openFind(app: AppDriver, query: string): Promise<void> {
  await tapToolbarAction(app, 'Find');
  await app.getByLabel('Name, type or description').fill(query);
}

/** Shows the inspector at any size, through the Views panel. */
export async function openViewDetails(app: AppDriver, viewName: string): Promise<void> {
  await tapToolbarAction(app, 'Views');
  await app.tapLabel(`Actions for view ${viewName}`);
  await app.tapLabel('View details');
  await app.getByLabel('Canvas description').waitFor();
}
