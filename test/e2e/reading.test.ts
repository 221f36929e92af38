import { expect } from 'expect';

import { generateModel } from '../../dev/benchmarks/generatedModel';
import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import { openModel, waitForEditor } from '../../dev/browser/editorDriver';
import { importAndOpen } from '../../dev/browser/exchangeDriver';
import { openFind, waitForPanel } from '../../dev/browser/panelDriver';
import { createReviewModel } from '../../dev/reviewModel';
import { toCanvasBounds } from '../../src/canvas/camera/viewportMath';
import { exportModel } from '../../src/exchange/exportModel';
import { containsBounds } from '../../src/geometry/bounds';
import { buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

const WIDE_MODEL = buildModel({
  elements: { West: { type: 'Node', x: 0, y: 0 }, East: { type: 'Node', x: 9000, y: 3000 } },
});

async function openForReading(app: AppDriver, model = createReviewModel()) {
  await openModel(app, model, { isReading: true });
  return createCanvasDriver(app);
}

for (const size of ['landscape', 'phone'] as const) {
  const options = { tier: 'pro', size } as const;

  testApp(`${size}: a drag on a shape of an imported canvas pans`, options, async (app) => {
    await importAndOpen(app, exportModel(createReviewModel()));
    const canvas = createCanvasDriver(app);
    const before = await canvas.readSnapshot();

    await canvas.dragNode('Portal', { x: 100, y: 0 });

    await waitUntil(async () => {
      const after = await canvas.readSnapshot();
      expect(after.viewport.x).toBeLessThan(before.viewport.x - 50);
      expect(after.model).toEqual(before.model);
    });
  });

  testApp(`${size}: a reader's tap shows details without fields`, options, async (app) => {
    const canvas = await openForReading(app);

    await canvas.tapNode('Ledger');

    await app.getByLabel('Status: Retiring').waitFor();
    expect(await app.page.getByRole('textbox').filter({ visible: true }).count()).toBe(0);
  });

  testApp(`${size}: back and forward retrace a followed link`, options, async (app) => {
    const canvas = await openForReading(app);
    const { viewId: startViewId } = await canvas.readSnapshot();
    const waitForView = (viewId: string) =>
      waitUntil(async () => expect((await canvas.readSnapshot()).viewId).toBe(viewId));

    await canvas.tapAt({ x: 330, y: 470 });
    await waitForView('hosting');
    await app.tapLabel('Previous view');
    await waitForView(startViewId);
    await app.tapLabel('Next view');
    await waitForView('hosting');
  });

  testApp(`${size}: a view that needs less than 25% opens whole`, options, async (app) => {
    const canvas = await openForReading(app, WIDE_MODEL);

    const { viewport, visibleArea } = await canvas.readSnapshot();

    const content = { x: 0, y: 0, width: 9140, height: 3060 };
    expect(containsBounds(toCanvasBounds(viewport, visibleArea), content)).toBe(true);
  });

  testApp(`${size}: the minimap shows until the view fits again`, options, async (app) => {
    const canvas = await openForReading(app, WIDE_MODEL);
    await canvas.dragBetween({ x: 6000, y: 1000 }, { x: 3000, y: 1000 });
    await app.getByLabel('Minimap').waitFor();

    await app.tapLabel('Zoom to fit');

    await app.getByLabel('Minimap').waitFor({ state: 'detached' });
  });

  testApp(`${size}: an imported canvas reopens for editing once edited`, options, async (app) => {
    await importAndOpen(app, exportModel(createReviewModel()));
    await app.tapLabel('Edit');
    await app.tapLabel('Back');

    await app.tapLabel('Open Claims review');

    await waitForEditor(app);
    await app.getByLabel('Undo').waitFor();
  });

  testApp(`${size}: folding the palette gives the diagram its room`, options, async (app) => {
    await openModel(app, createReviewModel());
    const canvas = createCanvasDriver(app);
    const getArea = async () => {
      const { width, height } = (await canvas.readSnapshot()).visibleArea;
      return width * height;
    };
    const unfoldedArea = await getArea();

    await app.tapLabel('Fold the palette');

    await waitUntil(async () => expect(await getArea()).toBeGreaterThan(unfoldedArea));
  });

  testApp(`${size}: Find opens again at the result that was visited`, options, async (app) => {
    await openForReading(app, generateModel({ elementCount: 120, viewCount: 60 }));
    await openFind(app, 'View');
    const result = app.getByLabel('View 25, View');
    await result.scrollIntoViewIfNeeded();
    await result.tap();
    if (size !== 'phone') await app.tapLabel('Close panel');
    await result.waitFor({ state: 'detached' });

    await app.tapLabel('Find');

    await waitForPanel(app, 'Find');
    await waitUntil(async () => {
      const bounds = await result.boundingBox();
      expect(bounds?.y).toBeGreaterThan(100);
      expect(bounds?.y).toBeLessThan(830);
    });
  });
}

testApp('a tap on the minimap moves the camera there', { tier: 'pro' }, async (app) => {
  const canvas = await openForReading(app, WIDE_MODEL);
  await app.tapLabel(/^Zoom, /);
  await app.tapLabel('100%');
  const center = await app.getCenterOf(app.getByLabel('Minimap'));

  await app.touch.tapAt({ ...center, x: center.x + 55 }, 1);

  await waitUntil(async () =>
    expect((await canvas.readSnapshot()).viewport.x).toBeGreaterThan(7000),
  );
});

testApp('the inspector shows only while something is selected', { tier: 'pro' }, async (app) => {
  await openModel(app, createReviewModel());
  const canvas = createCanvasDriver(app);
  await canvas.tapNode('Ledger');
  await app.getByLabel('Name').waitFor();

  await canvas.tapAt({ x: -100, y: 20 });

  await app.getByLabel('Name').waitFor({ state: 'detached' });
});
