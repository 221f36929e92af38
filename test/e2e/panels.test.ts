import { expect } from 'expect';

import { generateModel } from '../../dev/benchmarks/generatedModel';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import {
  openInspector,
  openModel,
  tapToolbarAction,
  waitForSheet,
} from '../../dev/browser/editorDriver';
import {
  expandPanel,
  openFind,
  openViewDetails,
  openViews,
  waitForPanel,
} from '../../dev/browser/panelDriver';
import { createReviewModel } from '../../dev/reviewModel';
import { getViewElements } from '../../src/model/queries/viewElements';
import { testApp, waitUntil } from './support/appTest';

testApp(
  'a phone keeps the name typed for a found element when the sheet closes',
  { tier: 'pro', size: 'phone' },
  async (app) => {
    await openModel(app, createReviewModel());
    await openFind(app, 'mainframe');
    await app.tapLabel('Mainframe, Node, Hosting');
    await openInspector(app);
    await waitForPanel(app, 'Mainframe');

    await app.tapLabel('Name');
    await app.page.keyboard.press('End');
    await app.page.keyboard.type(' in Leeds');
    await app.tapLabel('Close panel');

    await waitUntil(async () => {
      expect((await app.readModel()).elements.get('Mainframe')?.name).toBe('Mainframe in Leeds');
    });
  },
);

testApp(
  'a phone shows the inspector again when the panel above it is swiped away',
  { tier: 'pro', size: 'phone' },
  async (app) => {
    await openModel(app, createReviewModel());
    await openViewDetails(app, 'Main view');
    await openViews(app);
    const start = await app.getCenterOf(app.page.getByRole('heading', { name: 'Browse' }));

    await app.touch.dragBetween(start, { ...start, y: 840 });

    await app.getByLabel('Description').waitFor();
    await waitForPanel(app, 'Main view');
  },
);

testApp('a new view is filled from Browse', { tier: 'pro' }, async (app) => {
  await openModel(app, createReviewModel());
  await openViews(app);
  await app.tapLabel('New');
  await app.tapLabel('New view');
  await app.tapLabel('Create');

  await app.tapLabel('Elements');
  await app.tapLabel('Add Portal to this view');
  await app.tapLabel('Add Ledger to this view');

  await waitUntil(async () => {
    const { model, viewId } = await createCanvasDriver(app).readSnapshot();
    expect(model.views.get(viewId).name).toBe('View 4');
    const elementNames = getViewElements(model, viewId).map(({ name }) => name);
    expect(elementNames.sort()).toEqual(['Ledger', 'Portal']);
    expect([...model.connections.values()].filter((item) => item.viewId === viewId)).toHaveLength(
      1,
    );
  });
});

testApp('the fixes of all findings leave no issues', { tier: 'pro' }, async (app) => {
  await openModel(app, createReviewModel());
  await tapToolbarAction(app, 'Model checks');

  await app.tapLabel('Reverse it');
  await app.waitForText('No errors · 2 suggestions');
  await app.tapLabel('Add to this view');
  await app.waitForText('No errors · 1 suggestion');
  await app.tapLabel('Delete the view');

  await app.waitForText('No issues found');
});

testApp('a list of 250 views opens at the active one', { tier: 'pro' }, async (app) => {
  await openModel(app, generateModel({ elementCount: 500, viewCount: 250 }));
  await openFind(app, 'View 200');
  await app.tapLabel('View 200, View');

  await openViews(app);

  await waitUntil(async () => {
    const bounds = await app.getByLabel('Open view View 200').boundingBox();
    expect(bounds?.y).toBeGreaterThan(200);
    expect(bounds?.y).toBeLessThan(760);
  });
});

testApp(
  'a phone lowers the raised inspector for a view that it opens',
  { tier: 'pro', size: 'phone' },
  async (app) => {
    await openModel(app, createReviewModel());
    await createCanvasDriver(app).tapNode('Ledger');
    await openInspector(app);
    await waitForPanel(app, 'Ledger');
    await expandPanel(app, 'Ledger');

    await app.tapLabel('Hosting, 2 elements');

    await waitUntil(async () => {
      const bounds = await app.getByLabel('Close panel').boundingBox();
      expect(bounds?.y).toBeGreaterThan(420);
      expect(bounds?.y).toBeLessThan(520);
    });
  },
);

testApp(
  'the relationship picker leaves the diagram where it is',
  { size: 'phone' },
  async (app) => {
    await openModel(app, createReviewModel());
    const canvas = createCanvasDriver(app);
    await canvas.tapNode('Claim');
    await canvas.tapConnectHandle('Claim');
    const { viewport } = await canvas.readSnapshot();

    await canvas.tapNode('Ledger');

    await waitForSheet(app, 'Cancel');
    expect((await canvas.readSnapshot()).viewport).toEqual(viewport);
  },
);
