import { expect } from 'expect';

import type { Automation } from '../../dev/AutomationBridge';
import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { createCommandBarDriver } from '../../dev/browser/commandBarDriver';
import { openModel, tapInSheet } from '../../dev/browser/editorDriver';
import { createPresentationDriver } from '../../dev/browser/presentationDriver';
import { openVersion, openVersions, saveNamedVersion } from '../../dev/browser/versionDriver';
import { createFolderModel } from '../../dev/folderModel';
import { buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

declare const lintel: Automation;

const MODEL = buildModel({
  elements: { Billing: 'ApplicationComponent', Clerk: 'BusinessActor' },
});

async function openCanvas(app: AppDriver) {
  await openModel(app, MODEL);
  const canvas = createCanvasDriver(app);
  await canvas.readSnapshot();
  return canvas;
}

function readSelectedIds(app: AppDriver) {
  return app.page.evaluate(
    async (id) => (await lintel.stores.library.getState().openCanvas(id)).getState().selectedIds,
    MODEL.canvas.id,
  );
}

async function waitForNames(app: AppDriver, expectedNames: string[]): Promise<void> {
  await waitUntil(async () => {
    const { elements } = await app.readModel();
    expect([...elements.values()].map(({ name }) => name).sort()).toEqual(expectedNames);
  });
}

testApp('keys rename an element, and the editing keys stay in its field', {}, async (app) => {
  const { keyboard } = app.page;
  await openCanvas(app);

  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await app.getByLabel('Edit name').and(app.page.locator(':focus')).waitFor();
  await keyboard.press('Control+a');
  await keyboard.type('Ledgers');
  await keyboard.press('Backspace');
  await keyboard.press('ArrowLeft');
  await keyboard.press('Enter');
  await waitForNames(app, ['Clerk', 'Ledger']);
  await app.getByLabel('Edit name').waitFor({ state: 'detached' });
  await keyboard.press('Control+z');

  await waitForNames(app, ['Billing', 'Clerk']);
});

testApp('a tap with Shift extends the selection', {}, async (app) => {
  const canvas = await openCanvas(app);
  await canvas.tapNode('Billing');

  await app.page.keyboard.down('Shift');
  await canvas.tapNode('Clerk');
  await app.page.keyboard.up('Shift');

  await waitUntil(async () =>
    expect(await readSelectedIds(app)).toEqual(['Billing-node', 'Clerk-node']),
  );
});

testApp('a wheel pans, and with Control zooms about the pointer', {}, async (app) => {
  const { mouse, keyboard } = app.page;
  const canvas = await openCanvas(app);
  const start = await canvas.getNodePoint('Billing');
  const end = { x: start.x + 30, y: start.y - 120 };
  const waitForNodeAtEnd = () =>
    waitUntil(async () =>
      expect(await canvas.getNodePoint('Billing')).toEqual({
        x: expect.closeTo(end.x, -0.5),
        y: expect.closeTo(end.y, -0.5),
      }),
    );

  await mouse.move(end.x, end.y);
  await mouse.wheel(-30, 120);
  await waitForNodeAtEnd();
  await keyboard.down('Control');
  await mouse.wheel(0, -120);
  await keyboard.up('Control');

  await app.getByLabel('Zoom, 128%').waitFor();
  await waitForNodeAtEnd();
});

testApp('the command bar previews a sentence and builds it', {}, async (app) => {
  const bar = createCommandBarDriver(app);
  await openCanvas(app);

  await bar.openByKey();
  await bar.searchFor('add a business role called Approver', 'Build this sentence');
  await app.waitForText('Will build');
  await bar.runHighlighted();

  await waitForNames(app, ['Approver', 'Billing', 'Clerk']);
});

testApp('the command bar of a version offers no chat or export', { tier: 'pro' }, async (app) => {
  await openCanvas(app);
  await openVersions(app);
  await saveNamedVersion(app, 'Approved');
  await openVersion(app, /^Approved/);

  await createCommandBarDriver(app).openByKey();

  const bar = app.page.getByRole('dialog', { name: 'Command bar' });
  await expect(bar.count()).resolves.toBe(1);
  await expect(bar.getByLabel('Find', { exact: true }).count()).resolves.toBe(1);
  await expect(bar.getByLabel(/^(AI|Share|Save|Update from file)$/).count()).resolves.toBe(0);
});

testApp('arrow keys and Escape drive a presentation', { tier: 'pro' }, async (app) => {
  const presentation = createPresentationDriver(app);
  await openModel(app, createFolderModel(), { isReading: true });
  await app.tapLabel('Present');
  await tapInSheet(app, 'All in Current state');
  await app.tapLabel('Present 3 views');
  await presentation.waitForTitle('Layered view');

  await app.page.keyboard.press('ArrowRight');
  await presentation.waitForTitle('Application landscape');
  await app.page.keyboard.press('ArrowLeft');
  await presentation.waitForTitle('Layered view');
  await app.page.keyboard.press('Escape');

  await app.getByLabel('Presented view').waitFor({ state: 'detached' });
});
