import { buildModel } from '../../../test/support/modelBuilder';
import { openModel, tapToolbarAction, typeInlineText } from '../../browser/editorDriver';
import { createSketchDriver, tapInTypeRow } from '../../browser/sketchDriver';
import { traceBox, traceEllipse, tracePath, traceScribble } from '../../sketchStrokes';
import type { Scene } from '../scene';

export default [
  {
    name: 'sketch',
    async run(app, captureState) {
      const isPhone = app.size === 'phone';
      const sketch = createSketchDriver(app, isPhone ? 'finger' : 'pen');
      const elements = {
        Billing: { type: 'ApplicationComponent', x: 100, y: 100 },
        CRM: { type: 'ApplicationComponent', x: 100, y: 340 },
      } as const;
      await openModel(app, buildModel({ name: 'Workshop', elements }));
      if (isPhone) await tapToolbarAction(app, 'Sketch');

      await sketch.drawStroke(traceBox({ x: 190, y: 220, width: 130, height: 60 }), () =>
        captureState('ink'),
      );
      await app.getByLabel('Edit name').waitFor();
      await captureState('box');
      await typeInlineText(app, 'Ledger');

      await sketch.drawStroke(tracePath({ x: 130, y: 130 }, { x: 130, y: 360 }));
      await tapInTypeRow(app, 'Realization');
      await captureState('connected');

      await sketch.drawStroke(traceScribble({ x: 200, y: 225, width: 110, height: 50 }));
      await app.waitForText('Removed from this view');
      await captureState('scribbled');

      await sketch.drawStroke(traceEllipse({ x: 20, y: 40, width: 300, height: 420 }));
      await app.getByLabel('Group').waitFor();
      await captureState('loop');
    },
  },
] satisfies Scene[];
