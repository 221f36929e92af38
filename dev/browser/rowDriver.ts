import type { AppDriver } from './appDriver';
import { tapToolbarAction } from './editorDriver';
import { downloadFile, pickImportFiles } from './exchangeDriver';
import { tapMenuItem } from './tableDriver';

export async function copyText(app: AppDriver, text: string): Promise<void> {
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
}

export async function openImportRowsMenu(app: AppDriver): Promise<void> {
  await app.tapLabel(/Canvas menu$/);
  await tapMenuItem(app, 'Import rows');
}

/** Picks a spreadsheet for the open canvas. */
export async function pickRowsFile(
  app: AppDriver,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  await openImportRowsMenu(app);
  await pickImportFiles(app, { [name]: content }, 'Choose a file');
}

/** Exports the open table or matrix. */
export async function downloadTable(app: AppDriver, itemLabel: 'Excel workbook' | 'CSV') {
  await tapToolbarAction(app, 'Export');
  return downloadFile(app, itemLabel);
}

/** Only a phone shows one pane at a time. */
export async function showPane(app: AppDriver, pane: 'Columns' | 'Preview'): Promise<void> {
  if (app.size === 'phone') await app.tapLabel(pane);
}
