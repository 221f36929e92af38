import { readFile } from 'node:fs/promises';

import type { AppDriver } from './appDriver';
import { tapToolbarAction, waitForEditor } from './editorDriver';

/** Taps the control that opens the picker, and answers with files of these names and contents. */
export async function pickImportFiles(
  app: AppDriver,
  contentsByName: Record<string, string | Uint8Array>,
  controlLabel = 'Import',
): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapLabel(controlLabel),
  ]);
  await chooser.setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export function pickImportFile(
  app: AppDriver,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  return pickImportFiles(app, { [name]: content });
}

export async function pickUpdateFile(app: AppDriver, name: string, content: string): Promise<void> {
  await app.tapLabel(/Canvas menu$/);
  await pickImportFiles(app, { [name]: content }, 'Update from file');
  await app.waitForText('Reviewing changes');
}

export async function importAndOpen(app: AppDriver, content: string | Uint8Array): Promise<void> {
  await pickImportFile(app, 'model.xml', content);
  await app.tapLabel('Open canvas');
  await waitForEditor(app);
}

/** Taps a control that shares a file. In a browser, the share sheet's stand-in is a download. */
export async function downloadFile(
  app: AppDriver,
  itemLabel: string | RegExp,
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapLabel(itemLabel),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

/** Exports the open canvas. */
export async function downloadExport(app: AppDriver, itemLabel: RegExp) {
  await tapToolbarAction(app, 'Share');
  return downloadFile(app, itemLabel);
}

export async function exportOpenCanvas(app: AppDriver): Promise<{ name: string; content: string }> {
  const { name, bytes } = await downloadExport(app, /^Export as exchange XML/);
  return { name, content: bytes.toString('utf8') };
}
