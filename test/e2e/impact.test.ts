import { expect } from 'expect';

import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { openModel } from '../../dev/browser/editorDriver';
import { waitForPanel } from '../../dev/browser/panelDriver';
import { createSampleModel } from '../../dev/sampleModel';
import { getViewElements } from '../../src/model/queries/viewElements';
import { testApp, waitUntil } from './support/appTest';

async function openImpact(app: AppDriver) {
  await openModel(app, createSampleModel(), { isReading: true });
  const canvas = createCanvasDriver(app);
  await canvas.tapNode('Billing');
  await waitForPanel(app, 'Billing');
  await app.tapLabel('Show impact');
  await waitForPanel(app, 'If Billing goes');
  return canvas;
}

testApp('a tap on an affected element shows its path', {}, async (app) => {
  const canvas = await openImpact(app);

  await canvas.tapNode('Ship order');

  await app.waitForText('2. Invoicing serves Ship order');
});

testApp('phone: an impact is saved as a view', { size: 'phone' }, async (app) => {
  const canvas = await openImpact(app);

  await app.tapLabel('Save as a view');

  await waitUntil(async () => {
    const { model, viewId } = await canvas.readSnapshot();
    const names = getViewElements(model, viewId).map(({ name }) => name);
    expect(names.sort()).toEqual(['Billing', 'Invoicing', 'Next-day delivery', 'Ship order']);
  });
});
