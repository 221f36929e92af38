import { expect } from 'expect';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { openModel, tapToolbarAction } from '../../dev/browser/editorDriver';
import { VELOCITY_WINDOW_MS } from '../../src/canvas/camera/momentum';
import { toCanvasPoint } from '../../src/canvas/camera/viewportMath';
import { buildJointModel, JOINT_CONNECTION_ID } from '../support/jointModel';
import { testApp, waitUntil } from './support/appTest';

testApp(
  'check 4: a dragged joint snaps to the grid, and a long press removes it',
  {},
  async (app) => {
    const canvas = createCanvasDriver(app);
    const readJoints = async () =>
      (await app.readModel()).connections.get(JOINT_CONNECTION_ID)?.joints;
    await openModel(app, buildJointModel());
    await canvas.tapConnection('Web shop', 'Billing');

    await canvas.dragBetween({ x: 200, y: 100 }, { x: 113, y: 47 });
    await waitUntil(async () => expect(await readJoints()).toEqual([{ x: 120, y: 40 }]));

    await app.touch.dispatchTouches('touchStart', [await canvas.toWindowPoint({ x: 120, y: 40 })]);
    await waitUntil(async () => expect(await readJoints()).toEqual([]));
    await app.touch.dispatchTouches('touchEnd', []);
  },
);

testApp('a dragged node lands on the grid', {}, async (app) => {
  await openModel(app, buildJointModel());

  await createCanvasDriver(app).dragNode('Billing', { x: -47, y: 113 });

  await waitUntil(async () =>
    expect((await app.readModel()).nodes.get('Billing-node')).toMatchObject({ x: 260, y: 320 }),
  );
});

testApp('one finger that rests before it lifts pans by exactly its movement', {}, async (app) => {
  const canvas = createCanvasDriver(app);
  await openModel(app, buildJointModel());
  const { viewport } = await canvas.readSnapshot();

  const start = { x: 400, y: 650 };
  await app.touch.dispatchTouches('touchStart', [start]);
  await app.touch.moveFingers([[start, { x: 600, y: 600 }]]);
  await setTimeout(2 * VELOCITY_WINDOW_MS);
  await app.touch.dispatchTouches('touchEnd', []);

  await waitUntil(async () =>
    expect((await canvas.readSnapshot()).viewport).toEqual({
      x: viewport.x - 200,
      y: viewport.y + 50,
      zoom: 1,
    }),
  );
});

testApp('a fast pan continues after the finger lifts', {}, async (app) => {
  const canvas = createCanvasDriver(app);
  await openModel(app, buildJointModel());
  const { viewport } = await canvas.readSnapshot();
  const startMs = Date.now();
  const systemClock = await app.page.evaluateHandle(() => Date.now);

  // The page's clock makes the speed 2.5 points per millisecond on any machine.
  await app.touch.dispatchTouches('touchStart', [{ x: 800, y: 650 }]);
  for (const [index, x] of [750, 700, 650, 600].entries()) {
    await app.page.evaluate(`Date.now = () => ${startMs + index * 20}`);
    await app.touch.dispatchTouches('touchMove', [{ x, y: 650 }]);
  }
  await app.touch.dispatchTouches('touchEnd', []);
  await systemClock.evaluate((now) => void (Date.now = now));

  await waitUntil(async () =>
    expect((await canvas.readSnapshot()).viewport.x).toBeGreaterThan(viewport.x + 200),
  );
});

testApp('a pinch zooms about the fingers', {}, async (app) => {
  const canvas = createCanvasDriver(app);
  await openModel(app, buildJointModel());
  const { viewport, origin } = await canvas.readSnapshot();
  const focus = { x: 560 - origin.x, y: 600 - origin.y };

  await app.touch.dragTwoFingers(
    [
      { x: 500, y: 600 },
      { x: 440, y: 600 },
    ],
    [
      { x: 620, y: 600 },
      { x: 680, y: 600 },
    ],
  );

  await app.waitForText('200%');
  expect(toCanvasPoint((await canvas.readSnapshot()).viewport, focus)).toEqual(
    toCanvasPoint(viewport, focus),
  );
});

testApp('the free tier shares the screen and the whole view as images', {}, async (app) => {
  await openModel(app, buildJointModel());

  for (const label of [/^Share screen/, /^Share whole view/]) {
    await tapToolbarAction(app, 'Share');
    await app.tapLabel('Picture');
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapLabel(label)]);
    const png = await readFile(await download.path());

    expect(download.suggestedFilename()).toBe('Untitled canvas.png');
    expect(png.toString('latin1', 1, 4)).toBe('PNG');
  }
});
