import { expect } from 'expect';

import type { AppDriver } from '../../dev/browser/appDriver';
import { openModel, waitForEditor } from '../../dev/browser/editorDriver';
import { exportOpenCanvas, importAndOpen } from '../../dev/browser/exchangeDriver';
import {
  deleteCanvas,
  executeCommands,
  openRecentlyDeleted,
  openVersion,
  openVersions,
  saveNamedVersion,
} from '../../dev/browser/versionDriver';
import { HARBOUR_XML } from '../support/exchangeFiles';
import { buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

const MODEL = buildModel({ name: 'Shop', elements: { Billing: 'ApplicationComponent' } });

const readElementIds = async (app: AppDriver) => [...(await app.readModel()).elements.keys()];

/** Opens the version "Approved", after which "Billing" was deleted. */
async function openVersionBeforeDeletion(app: AppDriver): Promise<void> {
  await openModel(app, MODEL);
  await openVersions(app);
  await saveNamedVersion(app, 'Approved');
  await executeCommands(app, MODEL.canvas.id, [{ type: 'deleteRecords', ids: ['Billing'] }]);
  await openVersion(app, /^Approved/);
}

testApp('a restore is undone by its toast', { tier: 'pro', size: 'phone' }, async (app) => {
  await openVersionBeforeDeletion(app);

  await app.tapLabel('Restore');
  await app.waitForText('Restore this version?');
  await app.tapLabel('Restore');
  await app.waitForText('Version restored');
  expect(await readElementIds(app)).toEqual(['Billing']);
  await app.tapLabel('Undo');

  await waitUntil(async () => expect(await readElementIds(app)).toEqual([]));
});

testApp('a version is compared with today', { tier: 'pro' }, async (app) => {
  await openVersionBeforeDeletion(app);

  await app.tapLabel('Compare with today');

  await app.waitForText(/^Changes since/);
  await app.getByLabel(/Billing.*Deleted/).waitFor();
});

testApp('a version is restored from its comparison', { tier: 'pro' }, async (app) => {
  await openVersionBeforeDeletion(app);
  await app.tapLabel('Compare with today');

  await app.tapLabel('Restore this version');
  await app.waitForText('Restore this version?');
  await app.tapLabel('Restore');

  await waitForEditor(app);
  expect(await readElementIds(app)).toEqual(['Billing']);
});

testApp('a deleted element is pasted back from a version', { tier: 'pro' }, async (app) => {
  await openVersionBeforeDeletion(app);
  await app.tapLabel('Find');
  await app.getByLabel('Name, type or description').fill('Billing');
  await app.tapLabel(/^Billing/);
  await app.tapLabel('More actions');
  await app.tapLabel('Copy');

  await app.tapLabel('Back to today');
  await app.tapLabel('Paste');

  await waitUntil(async () =>
    expect([...(await app.readModel()).elements.values()]).toMatchObject([{ name: 'Billing' }]),
  );
});

testApp('a version is copied to a new canvas', { tier: 'pro' }, async (app) => {
  await openVersionBeforeDeletion(app);

  await app.tapLabel('Version actions');
  await app.tapLabel('Copy to a new canvas');

  await app.getByLabel(/^Shop copy.*Canvas menu$/).waitFor();
  expect(await readElementIds(app)).toEqual(['Billing']);
});

testApp('an export is a version that can be named', { tier: 'pro' }, async (app) => {
  await importAndOpen(app, HARBOUR_XML);
  await exportOpenCanvas(app);
  await openVersions(app);
  await openVersion(app, /^Exported/);

  await app.tapLabel('Version actions');
  await app.tapLabel('Name this version');
  await app.getByLabel('Name').fill('Sent for review');
  await app.tapLabel('Save');
  await app.waitForText('Sent for review');
  await app.tapLabel('Back');

  await app.getByLabel(/^Sent for review, .* No changes$/).waitFor();
  await app.getByLabel(/^Imported, .* model\.xml$/).waitFor();
});

testApp(
  'a deleted canvas is restored after a restart',
  { tier: 'pro', size: 'phone' },
  async (app) => {
    await app.addCanvas(MODEL);
    await deleteCanvas(app, 'Shop');
    await app.reload();

    await openRecentlyDeleted(app);
    await app.tapLabel('Restore Shop');
    await app.tapLabel('Restore');
    await app.waitForText('No deleted canvases');
    await app.reload();

    await app.tapLabel('Open Shop');
    await waitForEditor(app);
    expect(await readElementIds(app)).toEqual(['Billing']);
  },
);
