import type { Model } from '../../../src/model/records';
import { ELEMENT_DEFINITIONS, ELEMENT_TYPES } from '../../../src/notation/elementTypes';
import { buildModel } from '../../../test/support/modelBuilder';
import { createCanvasDriver } from '../../browser/canvasDriver';
import { openModel, tapToolbarAction } from '../../browser/editorDriver';
import { createNotationModel } from '../../notationModel';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

const GALLERY_COLUMN_COUNT = 8;

/** One element of each type, named after it. */
function buildTypeGallery(): Model {
  const entries = ELEMENT_TYPES.map((type, index) => {
    const x = (index % GALLERY_COLUMN_COUNT) * 160;
    const y = Math.floor(index / GALLERY_COLUMN_COUNT) * 80;
    return [ELEMENT_DEFINITIONS[type].label, { type, x, y }] as const;
  });
  return buildModel({ name: 'Element types', elements: Object.fromEntries(entries) });
}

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
  {
    name: 'canvas-types',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, buildTypeGallery(), { isReading: true });
      await createCanvasDriver(app).readSnapshot();
      await captureState('elements');
    },
  },
] satisfies Scene[];
