import { writeWorkbook } from '../../../src/exchange/spreadsheets/write/writeSheet';
import { openModel, tapToolbarAction, waitForEditor } from '../../browser/editorDriver';
import { copyText, pickRowsFile, showPane } from '../../browser/rowDriver';
import { openTable, tapMenuItem } from '../../browser/tableDriver';
import { createPortfolioModel } from '../../portfolioModel';
import { APPLICATION_ROWS, joinRows } from '../../sampleRows';
import type { Scene } from '../scene';

export default [
  {
    name: 'rows',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await captureState('list');
      await copyText(app, 'Name\tOwner\nRoute planner\tLogistics\nReturns portal\tDigital');
      await app.tapLabel('Paste cells as a new canvas');
      await app.waitForText('2 new rows without a type');
      await captureState('no-type');
      await app.tapLabel('Choose a type');
      await app.tapLabel('Application component');
      await app.tapLabel('Import 2 rows');
      await waitForEditor(app);
      await captureState('new-canvas');
      await app.tapLabel('Back');

      await openModel(app, createPortfolioModel());
      await pickRowsFile(app, 'Legacy.csv', Buffer.from('Name\nCafé', 'latin1'));
      await app.waitForText("Can't import these rows");
      await captureState('refused-file');
      await app.tapLabel('Close');

      await pickRowsFile(app, 'Costs.csv', 'System;Cost\nBilling;95000');
      await app.getByLabel('Nothing to import').waitFor();
      await captureState('no-name-column');
      await app.tapLabel('Cancel');

      await pickRowsFile(app, 'Portfolio.xlsx', await writeWorkbook(APPLICATION_ROWS, 'Portfolio'));
      await app.waitForText('Route planner');
      await captureState('added');
      await app.tapLabel(/^Changed: /);
      await captureState('changed');
      await app.tapLabel(/^Refused: /);
      await captureState('refused-rows');
      await showPane(app, 'Columns');
      await app.tapLabel('Column Notes: Property');
      await captureState('columns');
      await tapMenuItem(app, 'Description');
      await app.tapLabel(/^Import \d rows/);
      await app.waitForText(/^Imported \d rows/);
      await captureState('applied');

      await pickRowsFile(app, 'Portfolio.csv', joinRows(APPLICATION_ROWS.slice(0, 5), ';'));
      await app.waitForText('Up to date');
      await captureState('up-to-date');
      await app.tapLabel('Cancel');

      await openTable(app, 'table Applications');
      await tapToolbarAction(app, 'Export');
      await captureState('export');
    },
  },
] satisfies Scene[];
