import { createEmptyModel } from '../../../src/model/defaults';
import { TABLE_NAMES } from '../../../src/model/records';
import { buildStarterModel } from '../../../src/model/templates/starterModel';
import { TEMPLATES } from '../../../src/model/templates/templates';
import type { Automation } from '../../AutomationBridge';
import { createSampleModel } from '../../sampleModel';
import type { Scene } from '../scene';

declare const lintel: Automation;

const LONG_NAME = 'Zielarchitektur für die konzernweite Auftragsabwicklung – Целевая архитектура';

export default [
  {
    name: 'library-free',
    async run(app, captureState) {
      await app.waitForText('No canvases yet');
      await captureState('empty');
      await app.addCanvas(createSampleModel());
      await app.addCanvas(createEmptyModel({ name: LONG_NAME }));
      await captureState('notice');
      await app.tapLabel('New canvas');
      await app.waitForText('Pro coming soon');
      await captureState('upgrade');
      await app.tapLabel('Restore');
      await app.waitForText('Nothing to restore');
      await captureState('nothing-to-restore');
    },
  },
  {
    name: 'library-pro',
    options: { tier: 'pro' },
    async run(app, captureState) {
      for (const template of TEMPLATES) await app.addCanvas(buildStarterModel(template));
      await app.addCanvas(createSampleModel());
      await captureState('filled');

      await app.tapLabel('Actions for Order to delivery');
      await captureState('menu');
      await app.tapLabel('Rename');
      await captureState('rename');
      await app.tapLabel('Cancel');
      await app.tapLabel('Actions for Order to delivery');
      await app.tapLabel('Delete');
      await captureState('delete');
      await app.tapLabel('Cancel');

      await app.getByLabel('Search').fill('warehouse');
      await captureState('no-match');
      await app.tapLabel('Clear search');
      await app.tapLabel('Pro tier');
      await captureState('upgrade');
      await app.tapLabel('Close');

      await app.setDevSettings({ isSaveFailing: true });
      await app.addCanvas(createEmptyModel());
      await captureState('storage-error');
      await app.setDevSettings({ isSaveFailing: false, tier: 'free' });
      await captureState('read-only');
    },
  },
  {
    name: 'library-damaged',
    options: { tier: 'pro' },
    async run(app, captureState) {
      await app.addCanvas(createSampleModel());
      // The rows are copied to a canvas that has no session, so that opening it reads them.
      await app.page.evaluate(async (tables) => {
        const { library, database } = lintel.stores;
        await library.getState().saveAllCanvases();
        await database.runTransaction(async (connection) => {
          await connection.execute(`
            INSERT INTO canvases (id, name, element_count, active_view_id, created_at, updated_at)
              SELECT 'damaged', 'Warehouse', element_count, active_view_id, 1, updated_at FROM canvases;
            INSERT INTO canvas_details
              SELECT 'damaged', json_set(data, '$.id', 'damaged', '$.name', 'Warehouse') FROM canvas_details`);
          for (const table of tables)
            await connection.execute(
              `INSERT INTO ${table} SELECT 'damaged', id, data FROM ${table}`,
            );
          await connection.execute(`
            UPDATE elements SET data = json_set(data, '$.type', 7) WHERE rowid = (SELECT max(rowid) FROM elements);
            UPDATE nodes SET data = json_set(data, '$.parentId', id)
              WHERE rowid = (SELECT min(rowid) FROM nodes WHERE canvas_id = 'damaged')`);
        });
        await library.getState().loadSummaries();
      }, TABLE_NAMES);
      await app.tapLabel('Open Warehouse');
      await app.tapLabel("Set aside: can't be read, 1");
      await captureState('report');
      await app.tapLabel('Make a repaired copy');
      await app.waitForText('Repaired copy created');
      await captureState('repaired');
    },
  },
  {
    name: 'library-faults',
    options: { tier: 'pro' },
    async run(app, captureState) {
      for (const status of ['loading', 'unreadable', 'newerVersion'] as const) {
        await app.page.evaluate((state) => lintel.stores.library.setState(state), { status });
        await captureState(status === 'newerVersion' ? 'newer-version' : status);
      }

      await app.setDevSettings({ tier: 'free' });
      await app.page.evaluate(() => {
        lintel.services.entitlement.restore = () => new Promise(() => undefined);
      });
      await app.tapLabel('Free tier');
      await app.tapLabel('Restore');
      await captureState('restoring');

      // An object is not a valid React child, so rendering this toast throws.
      await app.page.evaluate(() =>
        lintel.stores.feedback.getState().showToast({ tone: 'info', title: {} as string }),
      );
      await app.waitForText('Something went wrong');
      // The development build covers the page with a report of the error.
      await app.page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
      await captureState('error-screen');
      await app.tapLabel('Show log');
      await captureState('error-log');
      app.consoleErrors.length = 0;
    },
  },
] satisfies Scene[];
