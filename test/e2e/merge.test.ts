import { expect } from 'expect';

import { openModel, waitForEditor } from '../../dev/browser/editorDriver';
import { pickUpdateFile } from '../../dev/browser/exchangeDriver';
import { createSampleUpdate } from '../../dev/sampleUpdate';
import { findElementsByName } from '../../src/model/identity';
import { applyOrThrow, buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

testApp(
  'a phone takes one side of a conflict and declines an addition',
  { tier: 'pro', size: 'phone' },
  async (app) => {
    const { sent, returnedXml } = createSampleUpdate();
    await openModel(app, sent);
    await pickUpdateFile(app, 'update.xml', returnedXml);

    await app.tapLabel('Expand the list');
    await app.tapLabel('In the file: Shared services');
    await app.tapLabel(/^Accept: Payment gateway/);
    await app.tapLabel('Apply 2 changes');
    await waitForEditor(app);

    await waitUntil(async () => {
      const model = await app.readModel();
      expect(findElementsByName(model, 'Billing')[0].properties[0].value).toBe('Shared services');
      expect(model.elements.has('gateway')).toBe(false);
      expect(model.views.size).toBe(2);
    });
  },
);

testApp('the model checks merge duplicates into the chosen one', {}, async (app) => {
  const model = buildModel({
    elements: { CRM: 'ApplicationComponent', Copy: 'ApplicationComponent', Server: 'Node' },
    relationships: [['Server', 'serving', 'Copy']],
  });
  await openModel(
    app,
    applyOrThrow(model, [{ type: 'updateElement', id: 'Copy', fields: { name: 'CRM' } }]),
  );

  await app.tapLabel('Model checks');
  await app.tapLabel('Merge into one');
  await app.getByText(/^0 relationships/).tap();

  await waitUntil(async () => {
    const { elements, relationships } = await app.readModel();
    expect([...elements.keys()]).toEqual(['CRM', 'Server']);
    expect(relationships.get('Server-serving-Copy').targetId).toBe('CRM');
  });
});
