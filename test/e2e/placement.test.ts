import { expect } from 'expect';

import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import {
  dragFromPalette,
  openModel,
  openPaletteGroup,
  typeInlineText,
} from '../../dev/browser/editorDriver';
import { openFind } from '../../dev/browser/panelDriver';
import { applyOrThrow, buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

const PAIR = buildModel({
  elements: { Shop: 'ApplicationComponent', Billing: 'ApplicationComponent' },
  relationships: [['Shop', 'flow', 'Billing']],
});

testApp('a visual group dropped on two elements takes them in', { tier: 'pro' }, async (app) => {
  await openModel(app, PAIR);
  const canvas = createCanvasDriver(app);
  const shop = await canvas.getNodePoint('Shop');
  const billing = await canvas.getNodePoint('Billing');
  await openPaletteGroup(app, 'Other');

  await dragFromPalette(app, 'Visual group', { x: (shop.x + billing.x) / 2, y: shop.y });
  await typeInlineText(app, 'Sales');

  const nodes = [...(await app.readModel()).nodes.values()];
  const group = nodes.find(({ kind }) => kind === 'group');
  expect(nodes.filter(({ parentId }) => parentId === group.id)).toHaveLength(2);
});

testApp(
  'a tile lands where it is released, just above the tray',
  { size: 'phone' },
  async (app) => {
    await openModel(app, PAIR);
    const canvas = createCanvasDriver(app);
    const shopPoint = await canvas.getNodePoint('Shop');
    const { viewport } = await canvas.readSnapshot();
    const releaseY = 660;

    await dragFromPalette(app, 'Application service', { x: shopPoint.x, y: releaseY });
    await typeInlineText(app, 'Checkout');

    const [shop, , added] = (await app.readModel()).nodes.values();
    const expectedY = shop.y + (releaseY - shopPoint.y) / viewport.zoom;
    expect(Math.abs(added.y - expectedY)).toBeLessThanOrEqual(11);
  },
);

testApp('Find puts a removed relationship back on the view', { size: 'phone' }, async (app) => {
  await openModel(app, applyOrThrow(PAIR, [{ type: 'deleteRecords', ids: ['Billing-node'] }]));
  await openFind(app, 'flow');

  await app.tapLabel('Add Shop flows to Billing to this view');

  await waitUntil(async () => {
    const { nodes, connections } = await app.readModel();
    expect(nodes.size).toBe(2);
    expect(connections.size).toBe(1);
  });
});
