import type { AppDriver } from './appDriver';
import { openViews } from './panelDriver';

/** Opens a row of Browse's Tables tab, such as "table Applications", and closes Browse. */
export async function openTable(app: AppDriver, kindAndName: string): Promise<void> {
  await openViews(app);
  await app.tapLabel('Tables');
  await app.tapLabel(`Open ${kindAndName}`);
  await app.getByLabel('Back to the view').waitFor();
  if (app.size !== 'phone') await app.tapLabel('Close panel');
  await app.getByLabel('Search tables').waitFor({ state: 'detached' });
}

export function tapMenuItem(app: AppDriver, label: string): Promise<void> {
  return app.page.getByRole('menuitem', { name: label, exact: true }).tap();
}
