import { expect } from 'expect';

import { generateModel } from '../../dev/benchmarks/generatedModel';
import type { AppDriver } from '../../dev/browser/appDriver';
import { openModel, tapInSheet } from '../../dev/browser/editorDriver';
import { openTable, tapMenuItem } from '../../dev/browser/tableDriver';
import { createPortfolioModel } from '../../dev/portfolioModel';
import type { Model } from '../../src/model/records';
import { testApp, waitUntil } from './support/appTest';

async function openApplications(app: AppDriver): Promise<void> {
  await openModel(app, createPortfolioModel());
  await openTable(app, 'table Applications');
}

async function getBounds(app: AppDriver, label: string | RegExp) {
  const bounds = await app.getByLabel(label).boundingBox();
  if (!bounds) throw new Error(`label ${String(label)} has no bounding box`);
  return bounds;
}

/** The momentum of a drag varies, so a test cannot know which cell ends up at `point`. */
async function readCellAt(app: AppDriver, point) {
  const label = await app.page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y).closest('[aria-label]').ariaLabel,
    point,
  );
  const [rowName, columnName] = label.split(/ serves |:/);
  return { label, rowName, columnName };
}

/** 500 components and 500 processes, with a matrix of them. */
function createLargeModel(): Model {
  const model = generateModel({ elementCount: 1000, relationshipCount: 0, viewCount: 50 });
  const [sourceType, targetType] = ['ApplicationComponent', 'BusinessProcess'] as const;
  const elements = [...model.elements.values()].map((element, index) => {
    const fields =
      index < 500
        ? { type: sourceType, name: `App ${index}` }
        : { type: targetType, name: `Process ${index}` };
    return [element.id, { ...element, ...fields }] as const;
  });
  const types = { sourceType, relationshipType: 'serving', targetType } as const;
  const matrix = {
    id: 'm',
    name: 'Large',
    kind: 'matrix',
    ...types,
    isIndirectShown: true,
  } as const;
  return {
    ...model,
    canvas: { ...model.canvas, savedTables: [matrix] },
    elements: new Map(elements),
  };
}

testApp('a column is filled in by Return and a suggestion', {}, async (app) => {
  await openApplications(app);

  await app.tapLabel('Owner of Billing: Finance IT');
  await app.getByLabel('Edit Owner of Billing').fill('Treasury');
  await app.page.keyboard.press('Enter');
  await app.getByLabel('Edit Owner of CRM').fill('tre');
  await app.tapLabel('Use Treasury');

  await app.getByLabel('Owner of Billing: Treasury').waitFor();
  await app.getByLabel('Owner of CRM: Treasury').waitFor();
});

testApp('rows are added one after another', {}, async (app) => {
  await openApplications(app);

  await app.tapLabel('Add application component');
  await app.getByLabel('Name of the new application component').waitFor();
  await app.page.keyboard.type('Archive\nIntranet\n');

  await app.waitForText('13 rows · Cost 2,702,000');
});

testApp('a sorted table is still sorted after a reload', { tier: 'pro' }, async (app) => {
  await openApplications(app);

  await app.tapLabel('Cost column');
  await tapMenuItem(app, 'Sort descending');
  await app.tapLabel('Back to the view');
  await app.waitForText(/^Saved · /);
  await app.reload();

  const [, table] = (await app.readModel()).canvas.savedTables ?? [];
  expect(table).toMatchObject({ sortOrder: { column: { name: 'Cost' }, isDescending: true } });
});

testApp('several rows get a property, are merged, and go on a view', {}, async (app) => {
  await openApplications(app);
  await app.tapLabel('Select CRM');
  await app.tapLabel('Select HR portal');

  await app.tapLabel('Set property');
  await app.getByLabel('Property name').fill('Hosting');
  await app.getByLabel('Value').fill('Cloud');
  await app.tapLabel('Set');
  await app.getByLabel('Hosting of HR portal: Cloud').waitFor();

  await app.tapLabel('Merge');
  await tapMenuItem(app, 'Keep “CRM”');
  await app.page
    .getByRole('dialog')
    .getByLabel(/^Merge/)
    .tap();
  await app.waitForText(/^10 rows/);

  await app.tapLabel('Add to view');
  await tapMenuItem(app, 'New view');
  await app.tapLabel('Create');
  await waitUntil(async () => {
    const { nodes } = await app.readModel();
    const crmNodes = [...nodes.values()].filter(({ elementId }) => elementId === 'CRM');
    expect(new Set(crmNodes.map(({ viewId }) => viewId)).size).toBe(2);
  });
});

testApp('a matrix cell adds and removes its relationship', {}, async (app) => {
  await openModel(app, createPortfolioModel());
  await openTable(app, 'matrix Application support');

  await app.tapLabel('HR portal serves Hire staff: no');
  await app.tapLabel('HR portal serves Hire staff: direct');

  await app.waitForText('Deleted the relationship from HR portal to Hire staff');
  await app.getByLabel('HR portal serves Hire staff: no').waitFor();
});

testApp(
  'a large matrix renders what is visible, under fixed headers',
  { tier: 'pro' },
  async (app) => {
    await openModel(app, createLargeModel());
    await openTable(app, 'matrix Large');
    const rowHeader = await getBounds(app, /^App 9,/);
    const columnHeader = await getBounds(app, /^Process 506,/);
    const initialCell = await readCellAt(app, { x: 700, y: 400 });

    await app.touch.dragBetween({ x: 900, y: 500 }, { x: 600, y: 500 });
    await app.touch.dragBetween({ x: 700, y: 600 }, { x: 700, y: 400 });

    await waitUntil(async () => {
      const { label, rowName, columnName } = await readCellAt(app, { x: 700, y: 400 });
      const cell = await getBounds(app, label);
      expect(rowName).not.toBe(initialCell.rowName);
      expect(columnName).not.toBe(initialCell.columnName);
      expect(await getBounds(app, new RegExp(`^${rowName},`))).toMatchObject({
        x: rowHeader.x,
        y: cell.y,
      });
      expect(await getBounds(app, new RegExp(`^${columnName},`))).toMatchObject({
        x: cell.x,
        y: columnHeader.y,
      });
    });
    expect(await app.page.getByLabel(/ serves Process /).count()).toBeLessThan(400);
  },
);

testApp('a reader sorts a suggested table without changing the canvas', {}, async (app) => {
  const model = createPortfolioModel();
  await openModel(app, model, { isReading: true });
  await app.tapLabel('Browse');
  await app.tapLabel('Tables');

  await app.tapLabel('Open table Business processes');
  await app.tapLabel(/^Name column/);
  await tapMenuItem(app, 'Sort descending');

  await app.getByLabel('Name column, sorted descending').waitFor();
  expect((await app.readModel()).canvas.savedTables).toEqual(model.canvas.savedTables);
});

testApp('phone: a row is edited in its sheet', { size: 'phone' }, async (app) => {
  await openApplications(app);

  await app.tapLabel(/^Billing,/);
  await tapInSheet(app, 'Cost');
  await app.getByLabel('Cost').fill('40000');
  await app.tapLabel('Done');

  await app.waitForText('11 rows · Cost 2,502,000');
});
