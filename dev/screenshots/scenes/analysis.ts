import { openGapPanel, openHeatMap } from '../../browser/analysisDriver';
import { openModel } from '../../browser/editorDriver';
import { createRoadmapModel } from '../../roadmapModel';
import type { Scene } from '../scene';

export default [
  {
    name: 'analysis-heat-map',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openHeatMap(app, 'Lifecycle');
      await app.tapLabel('Colour of Planned');
      await app.tapLabel('Purple fill');
      await captureState('categories');
      await app.tapLabel('Colour by: Lifecycle');
      await app.tapLabel('Cost');
      await app.tapLabel('Containers: Own value');
      await app.tapLabel('Sum of parts');
      await captureState('grades');
      await app.tapLabel('Close panel');
      await captureState('canvas');
    },
  },
  {
    name: 'analysis-gap',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createRoadmapModel(), { isReading: true });
      await openGapPanel(app);
      await captureState('plateaus');
      await app.tapLabel('Baseline: Today');
      await app.tapLabel(/^Main view/);
      await captureState('views');
      await app.tapLabel('Retired 0');
      await captureState('none');
      await app.tapLabel('Baseline: Main view');
      await app.tapLabel(/^To-be/);
      await app.tapLabel(/^Mobile app, /);
      await captureState('retired-on-target');
      await app.tapLabel('Baseline: To-be');
      await app.tapLabel(/^Today/);
      await app.tapLabel(/^Ledger, /);
      await captureState('retired');
      await app.tapLabel('Save as a Gap');
      await app.waitForText('Saved as a Gap');
      await captureState('saved');
    },
  },
] satisfies Scene[];
