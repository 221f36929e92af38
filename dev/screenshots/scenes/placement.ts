import { applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { createCanvasDriver } from '../../browser/canvasDriver';
import {
  dragFromPalette,
  openInspector,
  openModel,
  openPaletteGroup,
  typeInlineText,
} from '../../browser/editorDriver';
import { openFind, selectRecords } from '../../browser/panelDriver';
import type { Scene } from '../scene';

const MODEL = applyOrThrow(
  buildModel({
    name: 'Web shop',
    elements: {
      Shop: { type: 'ApplicationComponent', x: 40, y: 40 },
      Billing: { type: 'ApplicationComponent', x: 260, y: 40 },
      Ledger: { type: 'ApplicationComponent', x: 480, y: 40 },
      Till: { type: 'ApplicationComponent', x: 40, y: 320 },
      Scale: { type: 'ApplicationComponent', x: 120, y: 360 },
      Order: 'DataObject',
    },
    relationships: [
      ['Shop', 'flow', 'Billing'],
      ['Shop', 'flow', 'Ledger'],
      ['Shop', 'access', 'Order'],
      ['Till', 'composition', 'Scale'],
      ['Scale', 'flow', 'Till'],
    ],
  }),
  [
    { type: 'deleteRecords', ids: ['Shop-flow-Ledger-connection', 'Order-node'] },
    { type: 'resizeNode', id: 'Till-node', bounds: { x: 40, y: 280, width: 300, height: 200 } },
  ],
);

export default [
  {
    name: 'placement',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, MODEL);
      await openFind(app, 'flow');
      await captureState('find');
      await app.tapLabel('Add Shop flows to Ledger to this view');
      await app.tapLabel('Close panel');
      await captureState('routed');
      await selectRecords(app, ['Shop-node']);
      await openInspector(app);
      await app.getByLabel('Add relationship').scrollIntoViewIfNeeded();
      await captureState('inspector');
    },
  },
  {
    name: 'placement-group',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, MODEL);
      const canvas = createCanvasDriver(app);
      const shop = await canvas.getNodePoint('Shop');
      const billing = await canvas.getNodePoint('Billing');
      await openPaletteGroup(app, 'Other');
      await app.getByLabel('Visual group').scrollIntoViewIfNeeded();
      await dragFromPalette(app, 'Visual group', { x: (shop.x + billing.x) / 2, y: shop.y });
      await typeInlineText(app, 'Sales');
      await captureState('dropped');
    },
  },
] satisfies Scene[];
