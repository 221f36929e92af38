import { createCanvasDriver } from '../../browser/canvasDriver';
import { openModel, tapToolbarAction } from '../../browser/editorDriver';
import { createNotationModel } from '../../notationModel';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

export default [
  {
    name: 'canvas-gestures',
    options: { tier: 'pro' },
    async run(app, captureState) {
      const canvas = createCanvasDriver(app);
      await openModel(app, createSampleModel());
      await canvas.tapConnection('Cloud cluster', 'Billing');
      await captureState('connector-selected');

      await canvas.tapNode('Billing');
      await captureState('node-selected');

      const start = await canvas.getNodePoint('Order intake');
      const end = await canvas.getNodePoint('Order intake', { x: -220, y: 0 });
      await Promise.all([
        app.touch.dispatchTouches('touchStart', [start]),
        app.touch.moveFingers([[start, end]]),
      ]);
      await captureState('dragging');
      await app.touch.dispatchTouches('touchEnd', []);

      await tapToolbarAction(app, 'Share');
      await captureState('share-menu');
      await app.tapLabel('Picture');
      await captureState('picture-menu');
    },
  },
  {
    name: 'canvas-notation',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createNotationModel());
      await createCanvasDriver(app).readSnapshot();
      await captureState('figures');
    },
  },
] satisfies Scene[];
