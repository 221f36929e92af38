import { expect } from 'expect';

import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { openModel, tapToolbarAction, typeInlineText } from '../../dev/browser/editorDriver';
import { createSketchDriver, tapInTypeRow } from '../../dev/browser/sketchDriver';
import { traceBox, traceBoxSides, traceEllipse, tracePath } from '../../dev/sketchStrokes';
import { getConceptDisplayName } from '../../src/model/queries/queries';
import { buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

const BOX = { x: 100, y: 280, width: 140, height: 60 };
const CLERK_TO_BOX = tracePath({ x: 170, y: 130 }, { x: 170, y: 300 });
const PALM = { x: 1000, y: 650 };
const KNUCKLE = { x: 920, y: 600 };

function openClerkModel(app: AppDriver): Promise<void> {
  return openModel(
    app,
    buildModel({ elements: { Clerk: { type: 'BusinessActor', x: 100, y: 100 } } }),
  );
}

async function listRelationships(app: AppDriver): Promise<string[]> {
  const model = await app.readModel();
  return [...model.relationships.values()].map(({ sourceId, type, targetId }) =>
    [getConceptDisplayName(model, sourceId), type, getConceptDisplayName(model, targetId)].join(
      ' ',
    ),
  );
}

testApp('a pen sketches, connects and groups elements', { tier: 'free' }, async (app) => {
  const sketch = createSketchDriver(app, 'pen');
  await openClerkModel(app);

  await sketch.drawStrokes(traceBoxSides(BOX));
  await tapInTypeRow(app, 'Business process');
  await typeInlineText(app, 'Check claim');
  await sketch.drawStroke(CLERK_TO_BOX);
  await waitUntil(async () =>
    expect(await listRelationships(app)).toEqual(['Clerk assignment Check claim']),
  );

  await sketch.drawStroke(traceEllipse({ x: 20, y: 40, width: 300, height: 360 }));
  await app.tapLabel('Group');
  await typeInlineText(app, 'Intake');

  const nodes = [...(await app.readModel()).nodes.values()];
  const group = nodes.find(({ label }) => label === 'Intake');
  expect(nodes.filter(({ parentId }) => group && parentId === group.id)).toHaveLength(2);
});

testApp('a palm before or after the pen leaves the camera alone', { tier: 'pro' }, async (app) => {
  const canvas = createCanvasDriver(app);
  const sketch = createSketchDriver(app, 'pen');
  await openClerkModel(app);
  const { viewport } = await canvas.readSnapshot();

  async function restPalm() {
    await app.touch.dispatchTouches('touchStart', [PALM, KNUCKLE]);
    await app.touch.moveFingers([
      [PALM, { ...PALM, x: PALM.x + 25 }],
      [KNUCKLE, { ...KNUCKLE, x: KNUCKLE.x - 25 }],
    ]);
  }

  await restPalm();
  await sketch.drawStroke(traceBox(BOX));
  await app.touch.dispatchTouches('touchEnd', []);
  await typeInlineText(app, 'Manager');

  await sketch.drawStroke(CLERK_TO_BOX, restPalm);
  await app.touch.dispatchTouches('touchEnd', []);

  await waitUntil(async () =>
    expect(await listRelationships(app)).toEqual(['Clerk serving Manager']),
  );
  expect((await canvas.readSnapshot()).viewport).toEqual(viewport);
});

testApp('a finger draws on a phone while Sketch is on', { size: 'phone' }, async (app) => {
  await openClerkModel(app);
  await tapToolbarAction(app, 'Sketch');

  await createSketchDriver(app, 'finger').drawStroke(CLERK_TO_BOX);
  await typeInlineText(app, 'Approver');

  expect(await listRelationships(app)).toEqual(['Clerk assignment Approver']);

  await app.tapLabel('Undo');
  await waitUntil(async () => expect((await app.readModel()).elements.size).toBe(1));
});
