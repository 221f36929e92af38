import { expect } from 'expect';
import { strFromU8, unzipSync } from 'fflate';

import { createCanvasDriver } from '../../dev/browser/canvasDriver';
import {
  openInspector,
  openModel,
  tapToolbarAction,
  waitForEditor,
} from '../../dev/browser/editorDriver';
import {
  downloadExport,
  exportOpenCanvas,
  importAndOpen,
  pickImportFile,
  pickImportFiles,
} from '../../dev/browser/exchangeDriver';
import { openFind, openViews, waitForPanel } from '../../dev/browser/panelDriver';
import { exportModel } from '../../src/exchange/exportModel';
import { BAKERY_XML, BAKERY_ZIP, IMAGE_BYTES } from '../support/archiFiles';
import { buildChainModel, getPositionsByName, HARBOUR_XML } from '../support/exchangeFiles';
import { buildModelOfSize } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

testApp(
  'check 6: an export imports as a canvas with the same records and positions',
  { tier: 'pro' },
  async (app) => {
    const original = buildChainModel();
    await openModel(app, original);
    const { content } = await exportOpenCanvas(app);
    await app.tapLabel('Back');

    await pickImportFile(app, 'model.xml', content);
    await app.tapLabel(/^Add as a separate canvas/);
    await app.tapLabel('Open canvas');
    await waitForEditor(app);

    const imported = await app.readModel();
    expect(imported.canvas.id).not.toBe(original.canvas.id);
    expect(imported.elements.size).toBe(5);
    expect(imported.relationships.size).toBe(4);
    expect(getPositionsByName(imported)).toEqual(getPositionsByName(original));
  },
);

testApp(
  'an imported model is edited by touch, survives a reload and exports with only that change',
  { isMenuHidden: false },
  async (app) => {
    await app.tapLabel('Dev menu');
    await app.tapLabel('Pro');
    await app.tapLabel('Done');
    await importAndOpen(app, HARBOUR_XML);
    await app.tapLabel('Edit');
    await openViews(app);
    await app.tapLabel('Open view Hosting');
    await app.tapLabel('Close panel');

    await createCanvasDriver(app).dragNode('Berth planner', { x: 210, y: 0 });
    await waitUntil(async () =>
      expect((await app.readModel()).nodes.get('planner-2')?.x).toBe(280),
    );
    await tapToolbarAction(app, 'Save');
    await app.waitForText('Canvas saved');
    await app.reload();
    await app.tapLabel('Open Harbour');
    await waitForEditor(app);

    expect(await exportOpenCanvas(app)).toEqual({
      name: 'Harbour.xml',
      content: HARBOUR_XML.replace('x="70" y="20"', 'x="280" y="20"'),
    });
  },
);

testApp(
  'one element of an imported model is found, renamed and exported on a phone',
  { tier: 'pro', size: 'phone' },
  async (app) => {
    await importAndOpen(app, HARBOUR_XML);
    await app.tapLabel('Edit');
    await openFind(app, 'database');
    await app.tapLabel('Database, System software, Hosting');
    await openInspector(app);
    await waitForPanel(app, 'Database');

    await app.tapLabel('Name');
    await app.page.keyboard.press('End');
    await app.page.keyboard.type(' cluster');
    await app.tapLabel('Close panel');

    expect((await exportOpenCanvas(app)).content).toBe(
      HARBOUR_XML.replace('>Database<', '>Database cluster<'),
    );
  },
);

testApp(
  'the free tier says how many elements exceed 25, and adds no canvas',
  { tier: 'free' },
  async (app) => {
    await pickImportFile(app, 'large.xml', exportModel(buildModelOfSize(28)));

    await app.waitForText('This model is 3 elements over the limit of 25.');
    await app.tapLabel('Close');
    await app.waitForText('No canvases yet');
  },
);

testApp(
  'an Archi model with an image survives a reload and exports unchanged',
  { isMenuHidden: false },
  async (app) => {
    await app.tapLabel('Dev menu');
    await app.tapLabel('Pro');
    await app.tapLabel('Done');
    await importAndOpen(app, BAKERY_ZIP);
    await app.waitForText('Saved · 6 elements');
    await app.reload();
    await app.tapLabel('Open Bakery');
    await waitForEditor(app);

    const { name, bytes } = await downloadExport(app, /^Export for Archi/);

    const entries = unzipSync(bytes);
    expect({
      name,
      xml: strFromU8(entries['model.xml']),
      image: [...entries['images/loaf.png']],
    }).toEqual({
      name: 'Bakery.archimate',
      xml: BAKERY_XML,
      image: [...IMAGE_BYTES],
    });
  },
);

testApp('CSV files that are picked together become one canvas', { tier: 'free' }, async (app) => {
  await pickImportFiles(app, {
    'elements.csv': 'ID,Type,Name\na,BusinessActor,Baker\nb,BusinessRole,Oven keeper',
    'relations.csv': 'ID,Type,Source,Target\nr,AssignmentRelationship,a,b',
  });
  await app.waitForText('Model imported');

  expect((await app.readModel()).relationships.get('r').sourceId).toBe('a');
});
