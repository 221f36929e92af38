import type { Command } from '../../src/model/commands/command';
import type { Automation } from '../AutomationBridge';
import type { AppDriver } from './appDriver';

declare const lintel: Automation;

export async function openVersions(app: AppDriver): Promise<void> {
  await app.tapLabel(/Canvas menu$/);
  await app.tapLabel('Versions');
  await app.getByLabel('Save a named version').tap({ trial: true });
}

/** The Versions screen must be open. */
export async function saveNamedVersion(app: AppDriver, name: string): Promise<void> {
  await app.tapLabel('Save a named version');
  await app.getByLabel('Name').fill(name);
  await app.tapLabel('Save');
  await app.waitForText(name);
}

export async function openVersion(app: AppDriver, label: RegExp): Promise<void> {
  await app.tapLabel(label);
  await app.getByLabel('Version actions').tap({ trial: true });
}

export async function executeCommands(
  app: AppDriver,
  canvasId: string,
  commands: Command[],
): Promise<void> {
  await app.page.evaluate(
    async ([id, json]) => {
      const editor = await lintel.stores.library.getState().openCanvas(id);
      editor.getState().execute(JSON.parse(json) as Command[]);
    },
    [canvasId, JSON.stringify(commands)] as const,
  );
}

export async function deleteCanvas(app: AppDriver, name: string): Promise<void> {
  await app.tapLabel(`Actions for ${name}`);
  await app.tapLabel('Delete');
  await app.waitForText(`Delete “${name}”?`);
  await app.tapLabel('Delete');
  await app.waitForText('Moved to Recently deleted');
}

export async function openRecentlyDeleted(app: AppDriver): Promise<void> {
  if (app.size === 'phone') await app.tapLabel('Settings');
  await app.tapLabel('Recently deleted');
}
