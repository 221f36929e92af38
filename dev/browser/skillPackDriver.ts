import type { AppDriver } from './appDriver';

/** From the canvas list. A phone reaches the page through Settings. */
export async function openSkillPacks(app: AppDriver): Promise<void> {
  if (app.size === 'phone') await app.tapLabel('Settings');
  await app.tapLabel(/^Skill packs/);
  await app.waitForText('Included with Pro');
}

export async function importSkillPack(app: AppDriver, name: string, text: string): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tapLabel('Import skill pack');
  await (await chooser).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}
