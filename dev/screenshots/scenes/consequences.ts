import { addViewCopy, applyOrThrow, buildModel } from '../../../test/support/modelBuilder';
import { openModel, tapInSheet, tapToolbarAction } from '../../browser/editorDriver';
import { expandPanel, openViewDetails, selectRecords } from '../../browser/panelDriver';
import type { Scene } from '../scene';

function createBakeryModel() {
  const model = buildModel({
    name: 'Bakery',
    elements: {
      Knead: { type: 'BusinessProcess', x: 40, y: 40 },
      Either: { type: 'OrJunction', x: 100, y: 160 },
      Bake: { type: 'BusinessProcess', x: 40, y: 240 },
      Chill: { type: 'BusinessProcess', x: 220, y: 240 },
      'Web shop': { type: 'ApplicationComponent', x: 220, y: 40 },
    },
    relationships: [
      ['Knead', 'triggering', 'Either'],
      ['Either', 'triggering', 'Bake'],
      ['Either', 'triggering', 'Chill'],
      ['Web shop', 'flow', 'Chill'],
    ],
  });
  return applyOrThrow(addViewCopy(model), [
    {
      type: 'updateElement',
      id: 'Knead',
      fields: { properties: [{ name: 'Owner', value: 'Night shift' }] },
    },
    {
      type: 'createRelationship',
      id: 'orders',
      relationshipType: 'flow',
      sourceId: 'Web shop',
      targetId: 'Chill',
      fields: { name: 'orders' },
    },
  ]);
}

export default [
  {
    name: 'consequences-inspector',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createBakeryModel());
      await openViewDetails(app, 'Main view');
      await expandPanel(app, 'Main view');
      await selectRecords(app, ['Knead-node']);
      await app.tapLabel('Change type');
      await tapInSheet(app, 'Business object');
      await app.waitForText('Change “Knead” to business object?');
      await captureState('type-change');
      await app.tapLabel('Cancel');

      await app.tapLabel('Add property');
      await app.getByLabel('Property name').fill('owner');
      await captureState('property-replaced');
      await app.tapLabel('Cancel');

      await selectRecords(app, ['Web shop-flow-Chill-connection']);
      await app.getByLabel('Name').fill('orders');
      await captureState('duplicate-name');
    },
  },
  {
    name: 'consequences-label',
    async run(app, captureState) {
      await openModel(app, createBakeryModel());
      await selectRecords(app, ['Web shop-flow-Chill-connection']);
      await app.tapLabel('Rename');
      await app.page.getByRole('textbox', { name: 'Edit name' }).fill('orders');
      await app.waitForText('Already connected that way');
      await captureState('duplicate');
    },
  },
  {
    name: 'consequences-voice',
    async run(app, captureState) {
      await openModel(app, createBakeryModel());
      await tapToolbarAction(app, 'Voice');
      await app
        .getByLabel('Transcript')
        .fill('Add app Web-shop. Delete chills. Change Knead to a business object.');
      await app.getByLabel('Transcript').blur();
      await app.waitForText('Check these names');
      await captureState('preview');
      await app.tapLabel('Build');
      await app.waitForText('Make these 2 changes?');
      await captureState('confirmation');
    },
  },
] satisfies Scene[];
