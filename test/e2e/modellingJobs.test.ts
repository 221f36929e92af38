import { expect } from 'expect';

import type { AppDriver } from '../../dev/browser/appDriver';
import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import {
  dragFromPalette,
  openPaletteGroup,
  pickRelationship,
  typeInlineText,
  waitForEditor,
} from '../../dev/browser/editorDriver';
import { tapInTypeRow } from '../../dev/browser/sketchDriver';
import { getCenter, translatePoint, type Point } from '../../src/geometry/bounds';
import { GROUP_SIZE } from '../../src/model/defaults';
import { getConceptDisplayName } from '../../src/model/queries/queries';
import type { Model } from '../../src/model/records';
import { testApp } from './support/appTest';

function listRelationships(model: Model): string[] {
  return [...model.relationships.values()].map(({ sourceId, type, targetId, name }) =>
    [getConceptDisplayName(model, sourceId), type, getConceptDisplayName(model, targetId), name]
      .join(' ')
      .trim(),
  );
}

async function findNodeCenter(app: AppDriver, name: string): Promise<Point> {
  const model = await app.readModel();
  const node = [...model.nodes.values()].find(
    ({ elementId = '' }) => model.elements.get(elementId)?.name === name,
  );
  if (!node) throw new Error(`no node shows an element named "${name}"`);
  return getCenter(node);
}

async function createCanvas(app: AppDriver): Promise<void> {
  await app.tapLabel('New canvas');
  await waitForEditor(app);
}

testApp('a layered course exercise on the free tier', { tier: 'free' }, async (app) => {
  const canvas = createCanvasDriver(app);
  await createCanvas(app);
  await app.waitForText('Start modelling');
  await openPaletteGroup(app, 'Business');
  await dragFromPalette(app, 'Business actor', { x: 520, y: 130 });
  await typeInlineText(app, 'Student');

  // Each layer costs one drag, the type and the typing. The stack is drawn against its arrows.
  let previousName = 'Student';
  for (const [typeLabel, relationshipLabel, name] of [
    ['Business service', 'Serving', 'Lending'],
    ['Business process', 'Realization', 'Lend a book'],
    ['Application service', 'Serving', 'Loan records'],
    ['Application component', 'Realization', 'Library system'],
    ['Node', 'Serving', 'Campus server'],
  ] as const) {
    const { x, y } = await findNodeCenter(app, previousName);
    await canvas.dragFromConnectHandle(previousName, { x, y: y + 100 });
    await tapInTypeRow(app, typeLabel);
    await tapInTypeRow(app, 'Reverse');
    await tapInTypeRow(app, relationshipLabel);
    await typeInlineText(app, name);
    previousName = name;
  }

  await app.waitForText(/^Not saved · 6 of 25/);
  await app.waitForText('No issues');
  expect(listRelationships(await app.readModel())).toEqual([
    'Lending serving Student',
    'Lend a book realization Lending',
    'Loan records serving Lend a book',
    'Library system realization Loan records',
    'Campus server serving Library system',
  ]);
});

const APPLICATIONS_BY_DOMAIN = {
  Sales: ['Web shop', 'CRM', 'Pricing', 'Campaigns', 'Call centre'],
  Logistics: ['Order hub', 'Warehouse', 'Routing', 'Tracking', 'Returns'],
  Finance: ['Billing', 'Ledger', 'Payments', 'Tax', 'Refunds'],
};
const FLOWS = [
  ['Web shop', 'Order hub', 'orders'],
  ['Order hub', 'Billing', 'shipments'],
  ['Returns', 'Refunds', 'credits'],
] as const;

testApp(
  'a 15-application landscape with domains and labelled flows',
  { tier: 'pro' },
  async (app) => {
    const canvas = createCanvasDriver(app);
    await createCanvas(app);
    await app.tapLabel('Got it');

    for (const [column, [domain, applications]] of Object.entries(
      APPLICATIONS_BY_DOMAIN,
    ).entries()) {
      await openPaletteGroup(app, 'Other');
      await dragFromPalette(app, 'Grouping', { x: 460 + column * 240, y: 200 });
      await typeInlineText(app, domain);
      // The third domain needs the inspector's room. Once closed, it stays closed.
      if (column === 0) await app.tapLabel('Close panel');
      const center = await findNodeCenter(app, domain);
      const origin = { x: center.x - GROUP_SIZE.width / 2, y: center.y - GROUP_SIZE.height / 2 };
      await canvas.dragBetween(
        translatePoint(origin, { x: GROUP_SIZE.width, y: GROUP_SIZE.height }),
        translatePoint(origin, { x: 180, y: 460 }),
      );

      await openPaletteGroup(app, 'Application');
      for (const [row, name] of applications.entries()) {
        const dropPoint = await canvas.toWindowPoint(
          translatePoint(origin, { x: 90, y: 70 + row * 80 }),
        );
        await dragFromPalette(app, 'Application component', dropPoint);
        await pickRelationship(app, 'Aggregation');
        await typeInlineText(app, name);
      }
    }
    for (const [source, target, label] of FLOWS) {
      await canvas.tapNode(source);
      await canvas.dragFromConnectHandle(source, target);
      await pickRelationship(app, 'Flow');
      await app.tapLabel('Rename');
      await typeInlineText(app, label);
    }

    await app.waitForText('Saved · 18 elements');
    await app.waitForText('No issues');
    expect(listRelationships(await app.readModel())).toEqual([
      ...Object.entries(APPLICATIONS_BY_DOMAIN).flatMap(([domain, applications]) =>
        applications.map((name) => `${domain} aggregation ${name}`),
      ),
      'Web shop flow Order hub orders',
      'Order hub flow Billing shipments',
      'Returns flow Refunds credits',
    ]);
  },
);
