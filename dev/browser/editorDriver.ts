import type { Model } from '../../src/model/records';
import type { AppDriver } from './appDriver';

/** The controls that stay in a phone's header, footer or palette tray. */
const PHONE_VISIBLE_LABELS = ['Back', 'Undo', 'Redo', 'More', 'Voice'];

/** Adds the model to the list, opens it by its card and waits for the editor. */
export async function openModel(app: AppDriver, model: Model): Promise<void> {
  await app.addCanvas(model);
  await app.tapLabel(`Open ${model.canvas.name}`);
  await waitForEditor(app);
}

/** Waits until the editor is on screen and its transition has ended. */
export async function waitForEditor(app: AppDriver): Promise<void> {
  await app.getByLabel('Back').waitFor();
  await app.getByLabel('Undo').waitFor();
  await app.getByLabel('Back').tap({ trial: true });
}

export async function tapToolbarAction(app: AppDriver, label: string): Promise<void> {
  if (app.size === 'phone' && !PHONE_VISIBLE_LABELS.includes(label)) await app.tapLabel('More');
  await app.tapLabel(label);
}
