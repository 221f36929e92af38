import { expect } from 'expect';

import { openGapPanel, openHeatMap } from '../../dev/browser/analysisDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { openModel } from '../../dev/browser/editorDriver';
import { createRoadmapModel } from '../../dev/roadmapModel';
import { getHeatMap } from '../../src/analysis/heatMaps/heatMap';
import { getViewElements } from '../../src/model/queries/viewElements';
import { testApp, waitUntil } from './support/appTest';

testApp('a category takes the colour that is tapped', { tier: 'pro' }, async (app) => {
  await openHeatMap(app, 'Lifecycle');

  await app.tapLabel('Colour of Phase out');
  await app.tapLabel('Purple fill');

  await waitUntil(async () => {
    const { model, viewId } = await createCanvasDriver(app).readSnapshot();
    expect(getHeatMap(model, viewId)?.cellsByNodeId.get('Billing-node')).toEqual({
      hex: '#b694f5',
    });
  });
});

testApp('phone: two plateaus are saved as a Gap', { tier: 'pro', size: 'phone' }, async (app) => {
  await openModel(app, createRoadmapModel(), { isReading: true });
  await openGapPanel(app);

  await app.tapLabel('Save as a Gap');

  await waitUntil(async () => {
    const { model, viewId } = await createCanvasDriver(app).readSnapshot();
    const names = getViewElements(model, viewId).map(({ name }) => name);
    expect(names.sort()).toEqual([
      'Billing',
      'Cloud ERP',
      'Ledger',
      'Mobile app',
      'Target 2028',
      'Today',
      'Today to Target 2028',
    ]);
  });
});
