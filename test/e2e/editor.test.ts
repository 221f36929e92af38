import { expect } from 'expect';

import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import {
  dragFromPalette,
  openModel,
  pickRelationship,
  typeInlineText,
} from '../../dev/browser/editorDriver';
import { buildModel, buildModelOfSize } from '../support/modelBuilder';
import { testApp } from './support/appTest';

testApp(
  'check 2: a 26th element dragged onto a free canvas is refused',
  { tier: 'free', size: 'phone' },
  async (app) => {
    await openModel(app, buildModelOfSize(25));

    await dragFromPalette(app, 'Application component', { x: 200, y: 600 });

    await app.waitForText('A free canvas holds up to 25 elements.');
    expect((await app.readModel()).elements.size).toBe(25);
  },
);

testApp(
  'check 3: the picker offers assignment and no flow from an actor to a role',
  { tier: 'pro' },
  async (app) => {
    await openModel(
      app,
      buildModel({ elements: { Clerk: 'BusinessActor', Approver: 'BusinessRole' } }),
    );
    const canvas = createCanvasDriver(app);

    await canvas.tapNode('Clerk');
    await canvas.tapConnectHandle('Clerk');
    await app.waitForText('Tap the element to connect to');
    await canvas.tapNode('Approver');

    await app.waitForText('Assignment');
    expect(await app.page.getByText(/flow/i).filter({ visible: true }).count()).toBe(0);
    await pickRelationship(app, 'Assignment');
    expect([...(await app.readModel()).relationships.values()]).toMatchObject([
      { type: 'assignment', sourceId: 'Clerk', targetId: 'Approver' },
    ]);
  },
);

testApp(
  'check 5: a double-tap renames an element on the canvas and in the inspector',
  { tier: 'pro' },
  async (app) => {
    await openModel(app, buildModel({ elements: { Billing: 'ApplicationComponent' } }));

    await createCanvasDriver(app).doubleTapNode('Billing');
    await typeInlineText(app, 'Invoicing');

    expect((await app.readModel()).elements.get('Billing')?.name).toBe('Invoicing');
    expect(await app.getByLabel('Name').inputValue()).toBe('Invoicing');
  },
);
