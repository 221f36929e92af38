import type { AppDriver } from '../../browser/appDriver';
import { openModel, tapInSheet, waitForSheet } from '../../browser/editorDriver';
import { openViews } from '../../browser/panelDriver';
import { openTable, tapMenuItem } from '../../browser/tableDriver';
import { createPortfolioModel } from '../../portfolioModel';
import type { Scene } from '../scene';

async function selectRows(app: AppDriver): Promise<void> {
  if (app.size !== 'phone') {
    await app.tapLabel('Select Billing');
    return app.tapLabel('Select Ledger');
  }
  await app.tapLabel(/^Billing,/);
  await tapInSheet(app, 'Select');
  await app.tapLabel(/^Ledger,/);
}

export default [
  {
    name: 'tables-table',
    async run(app, captureState) {
      await openModel(app, createPortfolioModel());
      await openTable(app, 'table Applications');
      await captureState('filled');
      if (app.size === 'phone') {
        await app.tapLabel(/^CRM,/);
        await tapInSheet(app, 'Lifecycle');
      } else await app.tapLabel('Lifecycle of CRM: Active');
      await app.getByLabel('Use Planned').waitFor();
      await captureState('editing');
      await app.tapLabel('Done');
      await selectRows(app);
      await captureState('several');
      await app.tapLabel('Clear selection');
      await app.tapLabel('Filter');
      await tapMenuItem(app, 'Owner');
      await tapInSheet(app, 'Logistics');
      await captureState('filter');
      await app.tapLabel('Show 3 rows');
      await app.tapLabel('Add application component');
      await captureState('filtered');
      await app.tapLabel(/^Types:/);
      await waitForSheet(app, 'Search types');
      await captureState('types');
      await tapInSheet(app, 'Capability, 0 elements');
      await app.waitForText('No capabilities yet');
      await captureState('empty');
    },
  },
  {
    name: 'tables-matrix',
    async run(app, captureState) {
      await openModel(app, createPortfolioModel());
      await openViews(app);
      await app.tapLabel('Tables');
      await captureState('browse');
      await app.tapLabel('Open matrix Application support');
      if (app.size !== 'phone') await app.tapLabel('Close panel');
      const indirectCell = app.getByLabel('Ledger serves Chase late payers: indirect');
      await indirectCell.tap({ trial: true });
      await captureState('filled');
      await indirectCell.tap();
      await waitForSheet(app, 'Add as a direct relationship');
      await captureState('path');
      await app.tapLabel('Done');
      await app.tapLabel(/^Columns:/);
      await tapInSheet(app, 'Capability, 0 elements');
      await app.waitForText('No capabilities yet');
      await captureState('empty');
    },
  },
] satisfies Scene[];
