import { readFile } from 'node:fs/promises';

import type { AppDriver } from './appDriver';
import { tapToolbarAction, waitForEditor } from './editorDriver';

/** Taps Import on the canvas list, and answers the picker with a file of this content. */
export async function pickImportFile(
  app: AppDriver,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapLabel('Import'),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/xml', buffer: Buffer.from(content) });
}

export async function importAndOpen(app: AppDriver, content: string | Buffer): Promise<void> {
  await pickImportFile(app, 'model.xml', content);
  await app.tapLabel('Open canvas');
  await waitForEditor(app);
}

/** Exports the open canvas. In a browser, the share sheet's stand-in is a download. */
export async function exportOpenCanvas(app: AppDriver): Promise<{ name: string; content: string }> {
  await tapToolbarAction(app, 'Share');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapLabel(/^Export as exchange XML/),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}
