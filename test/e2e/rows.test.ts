import { expect } from 'expect';

import { openModel, waitForEditor } from '../../dev/browser/editorDriver';
import { pickImportFile } from '../../dev/browser/exchangeDriver';
import {
  copyText,
  downloadTable,
  openImportRowsMenu,
  pickRowsFile,
} from '../../dev/browser/rowDriver';
import { openTable, tapMenuItem } from '../../dev/browser/tableDriver';
import { createPortfolioModel } from '../../dev/portfolioModel';
import { writeWorkbook } from '../../src/exchange/spreadsheets/write/writeSheet';
import { findElementsByName } from '../../src/model/identity';
import { buildModel } from '../support/modelBuilder';
import { testApp, waitUntil } from './support/appTest';

testApp('a workbook from the list becomes a laid-out canvas', {}, async (app) => {
  const rows = [
    ['Source', 'Source type', 'Type', 'Target', 'Target type'],
    ['CRM', 'Application component', 'Serving', 'Sales', 'Business role'],
  ];
  await pickImportFile(app, 'Support.xlsx', await writeWorkbook(rows, 'Support'));

  await app.tapLabel('Import 1 row');
  await waitForEditor(app);

  const { canvas, nodes, connections } = await app.readModel();
  expect(canvas.name).toBe('Support');
  expect(nodes.size).toBe(2);
  expect(connections.size).toBe(1);
});

testApp(
  'a phone corrects a column of pasted cells, imports and undoes them',
  { size: 'phone' },
  async (app) => {
    await openModel(app, buildModel({ elements: { CRM: 'ApplicationComponent' } }));
    const readProperties = async () =>
      findElementsByName(await app.readModel(), 'CRM')[0].properties;
    await copyText(app, 'System\tOwner\ncrm\tSales');
    await openImportRowsMenu(app);
    await tapMenuItem(app, 'Paste cells');

    await app.tapLabel('Column System: Property');
    await tapMenuItem(app, 'Name');
    await app.tapLabel('Import 1 row');
    await app.waitForText('Imported 1 row');
    expect(await readProperties()).toEqual([{ name: 'Owner', value: 'Sales' }]);

    await app.getByText('Undo').tap();
    await waitUntil(async () => expect(await readProperties()).toEqual([]));
  },
);

testApp('an exported table comes back without a change', { tier: 'pro' }, async (app) => {
  await openModel(app, createPortfolioModel());
  await openTable(app, 'table Applications');
  const { name, bytes } = await downloadTable(app, 'Excel workbook');

  await pickRowsFile(app, name, bytes);

  await app.waitForText('Up to date');
  expect(name).toBe('Applications.xlsx');
});
