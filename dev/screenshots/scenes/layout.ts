import type { Model } from '../../../src/model/records';
import { buildModel } from '../../../test/support/modelBuilder';
import { generateModel } from '../../benchmarks/generatedModel';
import { createCanvasDriver } from '../../browser/canvasDriver';
import { openModel, tapToolbarAction } from '../../browser/editorDriver';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

const PARTS_BY_WHOLE = {
  Retail: ['Sales', 'Supply', 'Finance'],
  Sales: ['Pricing', 'Promotions', 'Customer care', 'Online shop'],
  Supply: ['Purchasing', 'Warehousing', 'Delivery'],
  Finance: ['Accounting', 'Payroll'],
};

function buildCapabilityMap(): Model {
  const names = Object.entries(PARTS_BY_WHOLE).flat(2);
  return buildModel({
    elements: Object.fromEntries(names.map((name) => [name, 'Capability'] as const)),
    relationships: Object.entries(PARTS_BY_WHOLE).flatMap(([whole, parts]) =>
      parts.map((part) => [whole, 'composition', part] as const),
    ),
  });
}

export default [
  {
    name: 'layout-sample',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, createSampleModel());
      await tapToolbarAction(app, 'Auto-layout');
      await captureState('menu');
      await app.tapLabel('Grid');
      await captureState('grid');
      await tapToolbarAction(app, 'Auto-layout');
      await app.tapLabel('Layered');
      await captureState('layered');
      await createCanvasDriver(app).selectRectangle({ x: 40, y: 40 }, { x: 440, y: 380 });
      await tapToolbarAction(app, 'Auto-layout');
      await app.waitForText('Layered: selection only');
      await captureState('selection-menu');
    },
  },
  {
    name: 'layout-nested',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, buildCapabilityMap());
      await tapToolbarAction(app, 'Auto-layout');
      await app.tapLabel('Nested');
      await captureState('map');
    },
  },
  {
    name: 'layout-progress',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await openModel(app, generateModel({ elementCount: 3000 }));
      await tapToolbarAction(app, 'Auto-layout');
      await app.tapLabel('Layered');
      await app.waitForText('Laying out…');
      await captureState('running');
    },
  },
] satisfies Scene[];
