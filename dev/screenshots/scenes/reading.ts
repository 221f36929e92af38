import { applyOrThrow } from '../../../test/support/modelBuilder';
import { createCanvasDriver } from '../../browser/canvasDriver';
import { openModel } from '../../browser/editorDriver';
import { openViews, waitForPanel } from '../../browser/panelDriver';
import { createReviewModel } from '../../reviewModel';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

const DESCRIPTION = `Books every payment and closes the month.

It is being replaced in three steps:
1. Freeze the chart of accounts
2. Move the open items, one subsidiary at a time
   - Netherlands first
3. Archive the rest`;

export default [
  {
    name: 'reading',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createSampleModel(), { isReading: true });
      await captureState('fitted');
      await createCanvasDriver(app).dragNode('Order intake', { x: 0, y: 380 });
      await app.getByLabel('Minimap').locator('img').waitFor({ state: 'attached' });
      await captureState('minimap');
      await app.tapLabel(/Canvas menu$/);
      await captureState('title-menu');
      await app.tapLabel('Canvas details');
      await waitForPanel(app, createSampleModel().canvas.name);
      await captureState('canvas-details');
    },
  },
  {
    name: 'reading-details',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const model = applyOrThrow(createReviewModel(), [
        { type: 'updateElement', id: 'Ledger', fields: { description: DESCRIPTION } },
      ]);
      await openModel(app, model, { isReading: true });
      await createCanvasDriver(app).tapNode('Ledger');
      await waitForPanel(app, 'Ledger');
      await captureState('element');
      if (app.size === 'phone') await app.tapLabel('Close panel');
      await openViews(app);
      await captureState('browse');
    },
  },
  {
    name: 'reading-off',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createReviewModel());
      await captureState('nothing-selected');
      if (app.size !== 'portrait') await app.tapLabel('Fold the palette');
      await createCanvasDriver(app).tapNode('Ledger');
      if (app.size === 'landscape') await waitForPanel(app, 'Ledger');
      await captureState('folded');
    },
  },
] satisfies Scene[];
