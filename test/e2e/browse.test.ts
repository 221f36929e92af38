import { expect } from 'expect';

import { generateModel } from '../../dev/benchmarks/generatedModel';
import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { openModel, tapInSheet } from '../../dev/browser/editorDriver';
import { openViews, waitForPanel } from '../../dev/browser/panelDriver';
import { createFolderModel } from '../../dev/folderModel';
import { createReviewModel } from '../../dev/reviewModel';
import { testApp } from './support/appTest';

async function readFolderName(app: AppDriver, viewId: string) {
  const { views, folders } = await app.readModel();
  return folders.get(views.get(viewId)?.folderId)?.name;
}

testApp('a phone moves a view into a new folder', { tier: 'pro', size: 'phone' }, async (app) => {
  await openModel(app, createReviewModel());
  await openViews(app);

  await app.tapLabel('Actions for view Hosting');
  await app.tapLabel('Move to folder');
  await tapInSheet(app, 'New folder');
  await app.getByLabel('Folder name').fill('Technology');
  await app.tapLabel('Create and move');

  await app.getByLabel('Technology, 1').waitFor();
  expect(await readFolderName(app, 'hosting')).toBe('Technology');
});

testApp('several views move to a folder as one undo step', { tier: 'pro' }, async (app) => {
  await openModel(app, createFolderModel());
  await openViews(app);
  await app.tapLabel('Actions for view Business processes');
  await app.tapLabel('Select more');
  await app.tapLabel('All in Migration');
  await app.tapLabel('Move');
  await tapInSheet(app, 'Move to Finance');
  await app.getByLabel('Finance, 4').waitFor();

  await app.tapLabel('Undo');

  await app.getByLabel('Finance, 2').waitFor();
  expect(await readFolderName(app, 'Roadmap')).toBe('Migration');
});

testApp('a deleted folder leaves its views to its parent', { tier: 'pro' }, async (app) => {
  await openModel(app, createFolderModel());
  await openViews(app);

  await app.tapLabel('Actions for folder Finance');
  await app.tapLabel('Delete folder');
  await app.page
    .getByRole('dialog')
    .getByLabel(/^Delete/)
    .tap();

  await app.waitForText('Deleted the folder “Finance”');
  expect(await readFolderName(app, 'Invoice to cash')).toBe('Target state');
});

testApp(
  'a search by folder opens a view while reading',
  { size: 'phone', tier: 'pro' },
  async (app) => {
    await openModel(app, createFolderModel(), { isReading: true });
    await app.tapLabel('Browse');
    await waitForPanel(app, 'Browse');

    await app.getByLabel('Search views and folders').fill('warehouse');
    await app.getByLabel('Open view Roadmap').waitFor({ state: 'detached' });
    await app.tapLabel('Open view Picking and packing');

    await app.getByLabel('Search views and folders').waitFor({ state: 'detached' });
    await app.waitForText('Picking and packing');
  },
);

testApp(
  'a list of 2,000 views mounts only the rows near the screen',
  { tier: 'pro' },
  async (app) => {
    await openModel(app, generateModel({ elementCount: 2000, viewCount: 2000 }), {
      isReading: true,
    });
    await openViews(app);

    await app.touch.dragBetween({ x: 160, y: 780 }, { x: 160, y: 220 });

    await app.getByLabel('Open view View 25').locator('img').waitFor({ state: 'attached' });
    expect(await app.page.getByLabel(/^Open view /).count()).toBeLessThan(80);
  },
);

testApp(
  'an element gets a new specialization, which a reader sees',
  { tier: 'pro' },
  async (app) => {
    await openModel(app, createReviewModel());
    await createCanvasDriver(app).tapNode('Ledger');

    await app.tapLabel('Specialization: None');
    await app.tapLabel('New specialization');
    await app.getByLabel('Specialization name').fill('Package');
    await app.tapLabel('Create');
    await app.getByLabel('Specialization: Package').waitFor();
    await app.tapLabel('Read');
    await createCanvasDriver(app).tapNode('Ledger');

    await app.waitForText('Package');
  },
);
