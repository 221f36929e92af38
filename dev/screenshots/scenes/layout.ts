import { generateModel } from '../../benchmarks/generatedModel';
import { createCanvasDriver } from '../../browser/canvasDriver';
import { openModel, tapToolbarAction } from '../../browser/editorDriver';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

export default [
  {
    name: 'layout-sample',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createSampleModel());
      await tapToolbarAction(app, 'Auto-layout');
      await captureState('menu');
      await app.tapLabel('Grid');
      await captureState('grid');
      await tapToolbarAction(app, 'Auto-layout');
      await app.tapLabel('Layered');
      await captureState('layered');
      await createCanvasDriver(app).selectRectangle({ x: 40, y: 40 }, { x: 440, y: 380 });
      await tapToolbarAction(app, 'Auto-layout');
      await app.waitForText('Layered: selection only');
      await captureState('selection-menu');
    },
  },
  {
    name: 'layout-progress',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, generateModel({ elementCount: 3000 }));
      await tapToolbarAction(app, 'Auto-layout');
      await app.tapLabel('Grid');
      await app.waitForText('Laying out…');
      await captureState('running');
    },
  },
] satisfies Scene[];
