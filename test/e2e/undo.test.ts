import { expect } from 'expect';

import type { Automation } from '../../dev/AutomationBridge';
import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { openModel } from '../../dev/browser/editorDriver';
import { toCanvasBounds } from '../../src/canvas/camera/viewportMath';
import { containsBounds } from '../../src/geometry/bounds';
import type { Command } from '../../src/model/commands/command';
import { buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

declare const lintel: Automation;

const MODEL = buildModel({ elements: { Billing: 'ApplicationComponent' } });

async function openAndExecute(app: AppDriver, commands: Command[]): Promise<void> {
  await openModel(app, MODEL);
  await createCanvasDriver(app).readSnapshot();
  await app.page.evaluate(
    async ({ canvasId, steps }) => {
      const editor = await lintel.stores.library.getState().openCanvas(canvasId);
      for (const command of steps) editor.getState().execute([command]);
    },
    { canvasId: MODEL.canvas.id, steps: commands },
  );
}

testApp('Undo of a move off screen brings the node into sight', { size: 'phone' }, async (app) => {
  const move: Command = { type: 'moveNodes', ids: ['Billing-node'], offset: { x: 0, y: 3000 } };
  await openAndExecute(app, [move, move]);

  await app.tapLabel('Undo');

  await waitUntil(async () => {
    const { model, viewport, visibleArea } = await createCanvasDriver(app).readSnapshot();
    const node = model.nodes.get('Billing-node');
    expect(node.y).toBe(3040);
    expect(containsBounds(toCanvasBounds(viewport, visibleArea), node)).toBe(true);
  });
});

testApp('Undo of a description names the change', { size: 'phone' }, async (app) => {
  await openAndExecute(app, [
    { type: 'updateElement', id: 'Billing', fields: { description: 'Bills' } },
  ]);

  await app.tapLabel('Undo');

  await app.waitForText('Undid editing “Billing”');
});
