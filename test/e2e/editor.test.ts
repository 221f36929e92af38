import { expect } from 'expect';

import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import {
  dragFromPalette,
  openModel,
  pickRelationship,
  typeInlineText,
} from '../../dev/browser/editorDriver';
import { buildModel, buildModelOfSize } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

const LABEL_SIZE = { width: 100, height: 30 };

/** The pixels that the canvas draws around the centre of the node. */
async function captureNodeLabel(app: AppDriver, name: string): Promise<string> {
  const { x, y } = await createCanvasDriver(app).getNodePoint(name);
  const clip = { x: x - LABEL_SIZE.width / 2, y: y - LABEL_SIZE.height / 2, ...LABEL_SIZE };
  return (await app.page.screenshot({ clip })).toString('base64');
}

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
    const canvas = createCanvasDriver(app);
    await openModel(
      app,
      buildModel({ name: 'Expected', elements: { Invoicing: 'ApplicationComponent' } }),
    );
    await canvas.tapNode('Invoicing');
    await app.getByLabel('Rename').waitFor();
    const expectedLabel = await captureNodeLabel(app, 'Invoicing');
    await app.tapLabel('Back');
    await app.page.getByLabel('Undo').waitFor({ state: 'detached' });
    await openModel(app, buildModel({ elements: { Billing: 'ApplicationComponent' } }));

    await canvas.doubleTapNode('Billing');
    await typeInlineText(app, 'Invoicing');

    await waitUntil(async () =>
      expect(await captureNodeLabel(app, 'Invoicing')).toBe(expectedLabel),
    );
    expect(await app.getByLabel('Name').inputValue()).toBe('Invoicing');
  },
);

testApp('a slow tap on a palette tile adds its element', { size: 'phone' }, async (app) => {
  await openModel(app, buildModel());

  await app.touch.longPressAt(await app.getCenterOf(app.getByLabel('Application component')));

  await app.waitForText('Not saved · 1 of 25');
});

testApp('a name suggestion replaces a new element on a phone', { size: 'phone' }, async (app) => {
  await openModel(app, buildModel({ elements: { Billing: 'ApplicationComponent' } }));
  await app.tapLabel('Application component');
  await app.getByLabel('Edit name').fill('Bill');

  await app.tapLabel('Use existing Billing');

  await app.waitForText('Not saved · 1 of 25');
});
