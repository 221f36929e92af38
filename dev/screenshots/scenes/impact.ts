import { createCanvasDriver } from '../../browser/canvasDriver';
import { openModel } from '../../browser/editorDriver';
import { waitForPanel } from '../../browser/panelDriver';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

export default [
  {
    name: 'impact',
    async run(app, captureState) {
      await openModel(app, createSampleModel(), { isReading: true });
      await createCanvasDriver(app).tapNode('Billing');
      await waitForPanel(app, 'Billing');
      await app.tapLabel('Show impact');
      await waitForPanel(app, 'If Billing goes');
      await captureState('affected');
      await app.tapLabel(/^Ship order, 2 steps/);
      await captureState('path');
      if (app.size === 'phone') await app.tapLabel('Direction and kinds');
      await app.tapLabel('What it needs');
      await captureState('needed');
      await app.tapLabel('Serving');
      await captureState('none');
      await app.tapLabel('Serving');
      await app.tapLabel('Save as a view');
      await app.waitForText('Saved as a view');
      await captureState('saved');
    },
  },
] satisfies Scene[];
